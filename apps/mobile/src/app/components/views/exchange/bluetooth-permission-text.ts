import { Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** Names the permission as the system's dialog and Settings do. */
export function describeBluetoothPermission(): string {
  if (Platform.OS !== 'android') return 'Allow Bluetooth to find people and swap cards.';
  if (Platform.Version >= ANDROID_12_API_LEVEL) {
    return 'Allow Nearby devices to find people and swap cards.';
  }
  return 'Allow Location to use Bluetooth on this Android version. Swapping doesn’t read where you are.';
}
