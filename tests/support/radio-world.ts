import { getErrorCode } from '@wellmet/core';
import { createSeededRandom } from '@wellmet/dev/fakes/seeded-random';
import { createVirtualClock } from '@wellmet/dev/fakes/virtual-clock';
import type { PhonePlatform } from '@wellmet/dev/radio/doubles/ble-plx-values';
import { createRadio } from '@wellmet/dev/radio/radio';
import { createSimulatedBluetooth } from '@wellmet/dev/radio/simulated-bluetooth';
import type {
  Advertisement,
  BluetoothCentral,
  BluetoothLink,
} from '@wellmet/mobile/src/client/services/bluetooth-central';
import type { BluetoothPeripheral } from '@wellmet/mobile/src/client/services/bluetooth-peripheral';
import { createBluetoothAdapters } from './bluetooth-adapters';

/** Has both characters in which base64url differs from base64. */
export const ADVERTISEMENT_ID = 'Ab-_09xZ';

interface RadioPhone {
  central: BluetoothCentral;
  peripheral: BluetoothPeripheral;
  getDeviceId(): string;
}

export function recordLink(link: BluetoothLink) {
  const record = { ...link, frames: [] as number[][], closeCount: 0 };
  link.onFrame((frame) => record.frames.push([...frame]));
  link.onClose(() => (record.closeCount += 1));
  return record;
}

export function recordIncomingLinks({ peripheral }: RadioPhone) {
  const links: ReturnType<typeof recordLink>[] = [];
  peripheral.onLink((link) => links.push(recordLink(link)));
  return links;
}

export function recordScan({ central }: RadioPhone) {
  const advertisements: Advertisement[] = [];
  const errorCodes: unknown[] = [];
  const stop = central.startScan(
    (advertisement) => advertisements.push(advertisement),
    (error) => errorCodes.push(getErrorCode(error)),
  );
  return { advertisements, errorCodes, stop };
}

/** Phones that have only Bluetooth, on one virtual clock that starts at 0. */
export function createRadioWorld(seed = 1) {
  const clock = createVirtualClock(0);
  const radio = createRadio(clock, createSeededRandom(seed));

  const createSimulatedPhone = () => createSimulatedBluetooth(radio);

  function createAdapterPhone(platform: PhonePlatform, peerPlatform = platform) {
    const bluetooth = createSimulatedPhone();
    const adapters = createBluetoothAdapters({ radio, bluetooth, platform, peerPlatform });
    return { ...bluetooth, ...adapters };
  }

  /** Advances the clock until `promise` settles. */
  async function waitForResult<Result>(promise: Promise<Result>): Promise<Result> {
    let isSettled = false;
    void Promise.allSettled([promise]).then(() => (isSettled = true));
    await clock.advanceUntil(() => isSettled, 60_000);
    return promise;
  }

  function connectPhones(central: RadioPhone, peripheral: RadioPhone) {
    return waitForResult(central.central.connect(peripheral.getDeviceId()).link);
  }

  /** Resolves with both ends once the subscription is active. */
  async function openLink(central: RadioPhone, peripheral: RadioPhone) {
    const incomingLinks = recordIncomingLinks(peripheral);
    const centralLink = recordLink(await connectPhones(central, peripheral));
    await clock.advance(60);
    return { centralLink, peripheralLink: incomingLinks[0] };
  }

  return {
    clock,
    radio,
    createSimulatedPhone,
    createAdapterPhone,
    waitForResult,
    connectPhones,
    openLink,
  };
}
