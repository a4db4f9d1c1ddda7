import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { QrScannerProps } from '../client/services/qr-scanner';

export function CameraQrScanner({ isTorchOn, onScan, onError }: QrScannerProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android, `data` is a display value: of a vCard, only the name.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onError}
    />
  );
}
