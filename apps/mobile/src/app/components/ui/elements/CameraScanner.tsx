import { useIsFocused } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePermission } from '../../../hooks/use-permission';
import { useServices } from '../../../providers/contexts';
import { colors, radii, spacing } from '../../../theme';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { EmptyState } from './EmptyState';
import { Viewfinder } from './Viewfinder';

interface CameraScannerProps {
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
  /** Shown below the preview, and not in the permission and failure states. */
  children?: ReactNode;
}

/** The camera with its permission states and torch. It fills the free height of a <Screen>. */
export function CameraScanner({ onScan, children }: CameraScannerProps) {
  const { cameraPermission, linking, QrScanner } = useServices();
  const { status, requestPermission } = usePermission(cameraPermission);
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (status === 'undetermined') {
    return (
      <EmptyState
        icon={Camera}
        title="Scan with your camera"
        message="Wellmet only reads the code. It takes no photos or video."
      >
        <Button label="Continue" onPress={requestPermission} />
      </EmptyState>
    );
  }
  if (status === 'denied' || status === 'blocked') {
    return (
      <EmptyState
        icon={CameraOff}
        title="Camera access is off"
        message="Wellmet needs the camera to scan a code."
      >
        {status === 'denied' ? (
          <Button label="Allow camera" onPress={requestPermission} />
        ) : (
          <Button label="Open Settings" onPress={linking.openAppSettings} />
        )}
      </EmptyState>
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon={CameraOff}
        title="The camera didn’t start"
        message="Close other apps that use the camera, then try again."
      >
        <Button label="Try again" onPress={() => setHasFailed(false)} />
      </EmptyState>
    );
  }
  return (
    <>
      <View style={styles.camera}>
        <View style={StyleSheet.absoluteFill}>
          {status === 'granted' && isFocused && (
            <QrScanner isTorchOn={isTorchOn} onScan={onScan} onError={() => setHasFailed(true)} />
          )}
        </View>
        <Viewfinder />
        <View style={styles.torch}>
          <IconButton
            icon={Flashlight}
            label={isTorchOn ? 'Turn flashlight off' : 'Turn flashlight on'}
            isActive={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  camera: {
    flexGrow: 1,
    minHeight: 220,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  torch: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
