import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import {
  flushAutosaves,
  hasUnsavedText,
  type TextAutosave,
} from '../../../../client/connections/text-autosave';
import { useConfirm } from '../../../providers/ConfirmProvider';

/**
 * Saves before the screen is removed, and asks only if that fails. It is a component and not a
 * hook so that typing does not render the whole screen.
 */
export function AutosaveGuard({ autosaves }: { autosaves: readonly TextAutosave[] }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isUnsaved = useSyncExternalStore(
    (listener) => {
      const subscriptions = autosaves.map(({ store }) => store.subscribe(listener));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    () => autosaves.some(({ store }) => hasUnsavedText(store.getState())),
  );

  usePreventRemove(isUnsaved, async ({ data }) => {
    if (!(await flushAutosaves(autosaves))) {
      const isDiscarded = await requestConfirmation({
        title: 'Leave without saving?',
        message: 'What you typed couldn’t be saved. Free up some space on your phone to keep it.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isDiscarded) return;
      autosaves.forEach((autosave) => autosave.discardText());
    }
    navigation.dispatch(data.action);
  });

  return null;
}
