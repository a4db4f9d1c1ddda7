import type { AppLifecycle } from './app-lifecycle';
import type { AudioPlayer } from './audio-player';
import type { Auth } from './auth';
import type { Billing } from './billing';
import type { BluetoothCentral } from './bluetooth-central';
import type { BluetoothPeripheral } from './bluetooth-peripheral';
import type { Clock } from './clock';
import type { CloudFunctions } from './cloud-functions';
import type { CloudRecords } from './cloud-records';
import type { DateTimeInput } from './date-time-input';
import type { DeviceContacts } from './device-contacts';
import type { FilePicker } from './file-picker';
import type { FileStorage } from './file-storage';
import type { Geolocation } from './geolocation';
import type { Installation } from './installation';
import type { KeyValueStorage } from './key-value-storage';
import type { Linking } from './linking';
import type { LocalNotifications } from './local-notifications';
import type { MotionSensor } from './motion-sensor';
import type { NetworkStatus } from './network-status';
import type { Permission } from './permission';
import type { PhotoLibrary } from './photo-library';
import type { PlatformSignIn } from './platform-sign-in';
import type { Push } from './push';
import type { QrScanner } from './qr-scanner';
import type { RandomSource } from './random-source';
import type { RoomPresence } from './room-presence';
import type { ShareSheet } from './share-sheet';

/** What the phone itself provides. */
export interface DeviceServices {
  clock: Clock;
  random: RandomSource;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  installation: Installation;
  appLifecycle: AppLifecycle;
  networkStatus: NetworkStatus;
  bluetoothCentral: BluetoothCentral;
  bluetoothPeripheral: BluetoothPeripheral;
  cameraPermission: Permission;
  photoLibrary: PhotoLibrary;
  localNotifications: LocalNotifications;
  geolocation: Geolocation;
  deviceContacts: DeviceContacts;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  linking: Linking;
  motionSensor: MotionSensor;
  audioPlayer: AudioPlayer;
  QrScanner: QrScanner;
  DateTimeInput: DateTimeInput;
}

export interface FirebaseServices {
  auth: Auth;
  cloudFunctions: CloudFunctions;
  cloudRecords: CloudRecords;
  roomPresence: RoomPresence;
}

/** Everything that the app needs from outside. An entry point builds it and passes it to <App>. */
export interface Services extends DeviceServices, FirebaseServices {
  platformSignIn: PlatformSignIn;
  billing: Billing;
  push: Push;
  /** The URL of the invite page, without a fragment. */
  invitePageUrl: string;
}
