import type { BluetoothLink } from '@wellmet/mobile/src/client/services/bluetooth-central';
import { getMaxFrameBytes } from '@wellmet/mobile/src/platform/bluetooth/gatt-profile';
import { createLinkEndpoint } from '@wellmet/mobile/src/platform/bluetooth/link-endpoint';
import { MTU_EXCHANGE_MS, SERVICE_DISCOVERY_MS, SUBSCRIBE_MS } from './link-model';
import type { CapturedFrame, Radio } from './radio';
import type { RadioConnection, RadioDevice } from './radio-device';
import { createTransmitQueue } from './transmit-queue';

type DropCounter = Pick<RadioDevice, 'framesUntilDrop'>;

function createRandomDropCounter({ random, settings }: Radio): DropCounter {
  if (random.getFraction() >= settings.linkDropRate) return {};
  return { framesUntilDrop: random.getIndex(settings.linkDropMaxFrameCount + 1) };
}

/**
 * Occupies a link slot on both phones and returns the central's link, which is usable once
 * `onDiscovered` is called. The subscription becomes active SUBSCRIBE_MS after that call: writes
 * can overtake it, and notifications wait for it.
 */
export function openConnection(
  radio: Radio,
  central: RadioDevice,
  peripheral: RadioDevice,
  onDiscovered: (link: BluetoothLink) => void,
): BluetoothLink {
  const { clock } = radio;
  const linkId = radio.createId();
  const maxFrameBytes = getMaxFrameBytes(radio.settings.mtu);
  const dropCounters = [createRandomDropCounter(radio), central, peripheral];
  const undeliveredFrames: CapturedFrame[] = [];
  const writes = createTransmitQueue(clock, (frame) => handleFrame('central', frame));
  const notifications = createTransmitQueue(clock, (frame) => handleFrame('peripheral', frame));
  const centralEndpoint = createLinkEndpoint(clock, {
    maxFrameBytes,
    transmitFrame: writes.enqueueFrame,
  });
  const peripheralEndpoint = createLinkEndpoint(clock, {
    maxFrameBytes,
    transmitFrame: notifications.enqueueFrame,
  });
  const connection: RadioConnection = {
    central,
    peripheral,
    disconnect: centralEndpoint.link.close,
  };
  const cleanups = [
    writes.stop,
    notifications.stop,
    central.changes.subscribe(deliverFrames),
    peripheral.changes.subscribe(deliverFrames),
    clock.scheduleTimeout(finishDiscovery, MTU_EXCHANGE_MS + SERVICE_DISCOVERY_MS),
  ];

  function finishDiscovery() {
    cleanups.push(clock.scheduleTimeout(notifications.start, SUBSCRIBE_MS));
    writes.start();
    peripheral.incomingLinks.emit(peripheralEndpoint.link);
    onDiscovered(centralEndpoint.link);
  }

  function deliverFrames() {
    if (central.isStalled || peripheral.isStalled) return;
    for (const { sender, bytes } of undeliveredFrames.splice(0)) {
      if (sender === 'central') peripheralEndpoint.receiveFrame(peripheral.copyFrame(bytes));
      else centralEndpoint.receiveFrame(central.copyFrame(bytes));
    }
  }

  function dropIfDue(): boolean {
    const dueCounter = dropCounters.find(({ framesUntilDrop }) => framesUntilDrop === 0);
    if (!dueCounter) return false;
    dueCounter.framesUntilDrop = undefined;
    connection.disconnect();
    return true;
  }

  function handleFrame(sender: CapturedFrame['sender'], bytes: Uint8Array) {
    if (dropIfDue()) return;
    for (const counter of dropCounters) {
      if (counter.framesUntilDrop !== undefined) counter.framesUntilDrop -= 1;
    }
    const frame = { linkId, sender, atMs: clock.getNowMs(), bytes };
    radio.frames.emit(frame);
    undeliveredFrames.push(frame);
    deliverFrames();
    dropIfDue();
  }

  function releaseConnection() {
    cleanups.forEach((cleanup) => cleanup());
    central.connections.delete(connection);
    peripheral.connections.delete(connection);
    peripheralEndpoint.link.close();
  }

  centralEndpoint.link.onClose(releaseConnection);
  central.connections.add(connection);
  peripheral.connections.add(connection);
  return centralEndpoint.link;
}
