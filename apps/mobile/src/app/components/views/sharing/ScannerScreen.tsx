import { StackActions } from '@react-navigation/native';
import { createLinkPayload } from '@wellmet/core';
import { selectionAsync } from 'expo-haptics';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { QR_ROUTES } from '../../../navigation/qr-routes';
import type { ScreenProps } from '../../../navigation/route-params';
import { IconButton } from '../../ui/buttons/IconButton';
import { CameraScanner } from '../../ui/elements/CameraScanner';
import { Screen } from '../../ui/layout/Screen';
import { useIdentifierIndex } from '../connections/use-identifier-index';
import { ScanStatusPanel } from './ScanStatusPanel';
import { useCodeReader } from './use-code-reader';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>) {
  useIdentifierIndex();
  const { status, readCode, acceptPayload } = useCodeReader((payload) => {
    void selectionAsync();
    navigation.dispatch(StackActions.replace(QR_ROUTES[payload.type], { payload }));
  });

  return (
    <Screen
      title="Scan a code"
      headerRight={
        <IconButton icon={QrCodeIcon} label="My QR" onPress={() => navigation.replace('MyQr')} />
      }
    >
      <CameraScanner onScan={readCode}>
        <ScanStatusPanel
          status={status}
          onSaveLink={(url) => acceptPayload(createLinkPayload(url))}
        />
      </CameraScanner>
    </Screen>
  );
}
