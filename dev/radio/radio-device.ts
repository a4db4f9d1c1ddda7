import type { BluetoothLink } from '@wellmet/mobile/src/client/services/bluetooth-central';
import { createEmitter, type Emitter } from '../fakes/emitter';
import { createFakePermission, type FakePermission } from '../fakes/fake-permission';

export type ConnectFault = 'status133' | 'timeout';

export interface RadioConnection {
  central: RadioDevice;
  peripheral: RadioDevice;
  disconnect(): void;
}

/** The state of one phone's Bluetooth hardware, which its central and peripheral share. */
export interface RadioDevice extends FakePermission {
  deviceId: string;
  /** Defined while the phone advertises. */
  advertisementId?: string;
  distanceMeters: number;
  isInRange: boolean;
  isPoweredOn: boolean;
  isStalled: boolean;
  isAdvertisingSupported: boolean;
  areLocationServicesOn: boolean;
  /** Each connect that this phone starts consumes the first entry. */
  connectFaults: ConnectFault[];
  /** The number of frames after which this phone loses a link. */
  framesUntilDrop?: number;
  connections: Set<RadioConnection>;
  /** Emits after `isPoweredOn` or `isStalled` changed. */
  changes: Emitter<void>;
  appKills: Emitter<void>;
  incomingLinks: Emitter<BluetoothLink>;
  /** Copies into this phone's realm: in the preview, `instanceof` fails across iframes. */
  copyFrame(frame: Uint8Array): Uint8Array;
}

export function createRadioDevice(deviceId: string): RadioDevice {
  return {
    ...createFakePermission(),
    deviceId,
    distanceMeters: 1,
    isInRange: true,
    isPoweredOn: true,
    isStalled: false,
    isAdvertisingSupported: true,
    areLocationServicesOn: true,
    connectFaults: [],
    connections: new Set(),
    changes: createEmitter(),
    appKills: createEmitter(),
    incomingLinks: createEmitter(),
    copyFrame: (frame) => Uint8Array.from(frame),
  };
}

export function getDeviceState(device: RadioDevice): 'unauthorized' | 'poweredOn' | 'poweredOff' {
  if (device.permission.status !== 'granted') return 'unauthorized';
  return device.isPoweredOn ? 'poweredOn' : 'poweredOff';
}

/** A central can discover or connect to a peripheral only while it receives its advertisements. */
export function canReceiveAdvertisement(central: RadioDevice, peripheral: RadioDevice): boolean {
  return (
    peripheral !== central &&
    peripheral.advertisementId !== undefined &&
    central.isInRange &&
    peripheral.isInRange
  );
}
