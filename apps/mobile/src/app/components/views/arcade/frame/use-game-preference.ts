import type { LocalValue } from '../../../../../client/storage/local-values';
import { useAsyncAction } from '../../../../hooks/use-async-action';
import { useLocalValue } from '../../../../hooks/use-records';
import { useAccount } from '../../../../providers/contexts';

export function useGamePreference(
  preference: LocalValue<boolean>,
): [isOn: boolean, togglePreference: () => void] {
  const { localValues } = useAccount();
  const toggleAction = useAsyncAction(() => localValues.update(preference, (isOn) => !isOn));
  return [useLocalValue(preference), toggleAction.run];
}
