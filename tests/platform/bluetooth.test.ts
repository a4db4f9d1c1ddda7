import { createBluetoothCentral } from '@wellmet/mobile/src/platform/bluetooth/bluetooth-central';
import { createBluetoothPeripheral } from '@wellmet/mobile/src/platform/bluetooth/bluetooth-peripheral';
import { SERVICE_UUID } from '@wellmet/mobile/src/platform/bluetooth/gatt-profile';
import { BLE_ERROR_CODES } from '@wellmet/dev/radio/doubles/ble-plx-values';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { BleErrorCode, BleManager } from 'react-native-ble-plx';

// ble-plx's own JavaScript runs in these tests; only the two native modules are mocked.
const mockGattServer = { getPermission: jest.fn(), addListener: jest.fn() };
jest.mock('@wellmet/mobile/modules/gatt-server', () => ({
  requireGattServer: () => mockGattServer,
}));
jest.mock('react-native-ble-plx', () => {
  jest.requireActual('react-native').NativeModules.BlePlx = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    destroyClient: jest.fn(),
    state: jest.fn(),
    startDeviceScan: jest.fn(),
    stopDeviceScan: jest.fn(),
    connectToDevice: jest.fn(),
    cancelDeviceConnection: jest.fn(),
    cancelTransaction: jest.fn(),
    readRSSIForDevice: jest.fn(),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async (id) => ({ id, mtu: 185 })),
    servicesForDevice: jest.fn(),
    monitorCharacteristicForDevice: jest.fn(() => new Promise(() => {})),
    writeCharacteristicForDevice: jest.fn(),
  };
  return jest.requireActual('react-native-ble-plx');
});

const { BlePlx } = NativeModules;

function openLink() {
  BlePlx.servicesForDevice.mockResolvedValue([{ uuid: SERVICE_UUID }]);
  return createBluetoothCentral().connect('device-1').link;
}

// BleManager is a singleton.
afterEach(() => new BleManager().destroy());

it('creates no native client at launch, which would show the iOS dialog', async () => {
  mockGattServer.getPermission.mockResolvedValue({ status: 'undetermined' });
  createBluetoothPeripheral();
  await createBluetoothCentral().getPermission();
  expect(BlePlx.createClient).not.toHaveBeenCalled();
});

it('reports a denial that cannot be asked again as blocked', async () => {
  mockGattServer.getPermission.mockResolvedValue({ status: 'denied', canAskAgain: false });
  expect(await createBluetoothCentral().getPermission()).toBe('blocked');
});

it.each([
  ['PoweredOn', 'poweredOn'],
  ['Resetting', 'poweredOff'],
  ['Unauthorized', 'unauthorized'],
])('reports the native state %s as %s', async (nativeState, expected) => {
  BlePlx.state.mockResolvedValue(nativeState);
  const state = await new Promise((resolve) => createBluetoothCentral().onStateChange(resolve));
  expect(state).toBe(expected);
});

it('translates the error of a native scan event', () => {
  const onError = jest.fn();
  createBluetoothCentral().startScan(jest.fn(), onError);
  DeviceEventEmitter.emit('ScanEvent', ['{"errorCode":601}', null]);
  expect(onError.mock.calls[0][0].code).toBe('locationServicesOff');
});

it('sends a frame as a base64 write without response', async () => {
  await (await openLink()).sendFrame(Uint8Array.of(251, 255));
  const [, , , value, withResponse] = BlePlx.writeCharacteristicForDevice.mock.calls[0];
  expect({ value, withResponse }).toEqual({ value: '+/8=', withResponse: false });
});

it('receives a native notification as bytes', async () => {
  const frames: number[][] = [];
  (await openLink()).onFrame((frame) => frames.push([...frame]));
  const transactionId = BlePlx.monitorCharacteristicForDevice.mock.calls[0][3];
  DeviceEventEmitter.emit('ReadEvent', [null, { value: '+/8=' }, transactionId]);
  expect(frames).toEqual([[251, 255]]);
});

it('has the same error codes in the BleManager double as in the library', () => {
  expect(BleErrorCode).toMatchObject(BLE_ERROR_CODES);
});
