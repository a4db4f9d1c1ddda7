import type { Clock } from '@wellmet/mobile/src/client/services/clock';
import type { Services } from '@wellmet/mobile/src/client/services/services';
import type { TestLogin } from '../emulators/test-logins';
import { createSimulatedBluetooth } from '../radio/simulated-bluetooth';
import { createFakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeAudioPlayer } from './fake-audio-player';
import { createFakeAuth, createFakePlatformSignIn } from './fake-auth';
import { createFakeBilling } from './fake-billing';
import { createFakeCloudFunctions } from './fake-cloud-functions';
import { createFakeCloudRecords } from './fake-cloud-records';
import { createFakeDeviceContacts } from './fake-device-contacts';
import type { FakeEnvironment } from './fake-environment';
import { createFakeFilePicker } from './fake-file-picker';
import { createFakeGeolocation } from './fake-geolocation';
import { createFakeInstallation } from './fake-installation';
import { createFakeLinking } from './fake-linking';
import { createFakeLocalNotifications } from './fake-local-notifications';
import { createFakeMotionSensor } from './fake-motion-sensor';
import { createFakeDateTimeInput, createFakeQrScanner } from './fake-native-views';
import { createFakeNetwork } from './fake-network';
import { createFakePermission } from './fake-permission';
import { createFakePhotoLibrary } from './fake-photo-library';
import { createFakePush } from './fake-push';
import { createFakeRoomPresence } from './fake-room-presence';
import { createFakeShareSheet } from './fake-share-sheet';
import {
  createFakeDisk,
  createFakeFileStorage,
  createFakeKeyValueStorage,
  type FakeDisk,
} from './fake-storage';
import type { FakeWorld } from './fake-world';
import { createSeededRandom } from './seeded-random';

export interface FakePhoneOptions {
  login: TestLogin;
  /** How far this phone's clock is ahead of the world's. */
  clockOffsetMs?: number;
  disk?: FakeDisk;
}

/** Every service as a fake, each with the controls that a test needs. Pass it to <App>. */
export function createFakePhone(
  world: FakeWorld,
  { login, clockOffsetMs = 0, disk = createFakeDisk() }: FakePhoneOptions,
) {
  const clock: Clock = {
    getNowMs: () => Math.floor(world.clock.getNowMs()) + clockOffsetMs,
    scheduleTimeout: world.clock.scheduleTimeout,
  };
  const network = createFakeNetwork();
  const appLifecycle = createFakeAppLifecycle();
  const auth = createFakeAuth(network);
  const environment: FakeEnvironment = { clock, network, appLifecycle, getUserId: auth.getUserId };
  const cloudFunctions = createFakeCloudFunctions(world.server, environment);
  const bluetooth = createSimulatedBluetooth(world.radio);
  const qrScanner = createFakeQrScanner();
  const dateTimeInput = createFakeDateTimeInput();

  const services = {
    clock,
    random: createSeededRandom(world.random.createUuid()),
    keyValueStorage: createFakeKeyValueStorage(disk),
    fileStorage: createFakeFileStorage(disk),
    installation: createFakeInstallation(),
    appLifecycle,
    networkStatus: network,
    bluetoothCentral: bluetooth.central,
    bluetoothPeripheral: bluetooth.peripheral,
    cameraPermission: createFakePermission(),
    photoLibrary: createFakePhotoLibrary(),
    localNotifications: createFakeLocalNotifications(environment),
    geolocation: createFakeGeolocation(environment),
    deviceContacts: createFakeDeviceContacts(),
    filePicker: createFakeFilePicker(),
    shareSheet: createFakeShareSheet(),
    linking: createFakeLinking(),
    motionSensor: createFakeMotionSensor(environment),
    audioPlayer: createFakeAudioPlayer(),
    QrScanner: qrScanner.Component,
    DateTimeInput: dateTimeInput.Component,
    platformSignIn: createFakePlatformSignIn(login),
    auth,
    cloudFunctions,
    cloudRecords: createFakeCloudRecords(world.server.records, environment),
    roomPresence: createFakeRoomPresence(world.server.rooms, environment),
    billing: createFakeBilling(cloudFunctions, environment),
    push: createFakePush(cloudFunctions),
    invitePageUrl: 'https://invite.example.com/',
  } satisfies Services;

  return { ...services, disk, bluetooth, qrScanner, dateTimeInput };
}

export type FakePhone = ReturnType<typeof createFakePhone>;
