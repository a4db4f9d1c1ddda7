import { useIsFocused } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { LAST_QR_MODE, type QrMode } from '../../../../client/sharing/sharing-preferences';
import { useLocalValue } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { IconButton } from '../../ui/buttons/IconButton';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { KeepAwake } from '../../ui/elements/KeepAwake';
import { Screen } from '../../ui/layout/Screen';
import { ExchangeCodePanel } from '../exchange/ExchangeCodePanel';
import { CardCodePanel } from './CardCodePanel';

const MODE_OPTIONS = [
  { value: 'exchange', label: 'Swap' },
  { value: 'invite', label: 'Invite' },
  { value: 'vcard', label: 'Contact' },
] as const;

export function MyQrScreen({ navigation, route }: ScreenProps<'MyQr'>) {
  const isFocused = useIsFocused();
  const { localValues } = useAccount();
  const lastMode = useLocalValue(LAST_QR_MODE);
  const mode = route.params?.mode ?? lastMode;

  function selectMode(newMode: QrMode) {
    navigation.setParams({ mode: newMode });
    // If storage is full the code still shows; only the choice is not remembered.
    localValues.set(LAST_QR_MODE, newMode).catch(() => undefined);
  }

  return (
    <Screen
      title="My QR"
      headerRight={
        <IconButton
          icon={ScanLine}
          label="Scan their code"
          onPress={() => navigation.replace('Scanner')}
        />
      }
      footer={
        mode !== 'exchange' && (
          <Button
            label="Add who you met"
            icon={UserRoundPlus}
            onPress={() => navigation.navigate('MetPerson')}
          />
        )
      }
    >
      {isFocused && <KeepAwake />}
      <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={selectMode} />
      {mode === 'exchange' ? (
        <ExchangeCodePanel onShowContactCode={() => selectMode('vcard')} />
      ) : (
        <CardCodePanel mode={mode} onShowContactCode={() => selectMode('vcard')} />
      )}
    </Screen>
  );
}
