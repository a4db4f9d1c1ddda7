import type { DeviceServices } from '../client/services/services';
import { createAppLifecycle } from './app-lifecycle';
import { createAudioPlayer } from './audio-player';
import { createBluetoothCentral } from './bluetooth/bluetooth-central';
import { createBluetoothPeripheral } from './bluetooth/bluetooth-peripheral';
import { createCameraPermission } from './camera-permission';
import { CameraQrScanner } from './CameraQrScanner';
import { createDeviceContacts } from './device-contacts';
import { createFilePicker } from './file-picker';
import { createFileStorage } from './file-storage';
import { createGeolocation } from './geolocation';
import { createInstallation } from './installation';
import { createKeyValueStorage } from './key-value-storage';
import { createLinking } from './linking';
import { createLocalNotifications } from './local-notifications';
import { createMotionSensor } from './motion-sensor';
import { createNetworkStatus } from './network-status';
import { createPhotoLibrary } from './photo-library';
import { createRandomSource } from './random-source';
import { createShareSheet } from './share-sheet';
import { createSystemClock } from './system-clock';
import { SystemDateTimeInput } from './SystemDateTimeInput';

export function createDeviceServices(): DeviceServices {
  return {
    clock: createSystemClock(),
    random: createRandomSource(),
    keyValueStorage: createKeyValueStorage(),
    fileStorage: createFileStorage(),
    installation: createInstallation(),
    appLifecycle: createAppLifecycle(),
    networkStatus: createNetworkStatus(),
    bluetoothCentral: createBluetoothCentral(),
    bluetoothPeripheral: createBluetoothPeripheral(),
    cameraPermission: createCameraPermission(),
    photoLibrary: createPhotoLibrary(),
    localNotifications: createLocalNotifications(),
    geolocation: createGeolocation(),
    deviceContacts: createDeviceContacts(),
    filePicker: createFilePicker(),
    shareSheet: createShareSheet(),
    linking: createLinking(),
    motionSensor: createMotionSensor(),
    audioPlayer: createAudioPlayer(),
    QrScanner: CameraQrScanner,
    DateTimeInput: SystemDateTimeInput,
  };
}
