import { CodedError } from '@wellmet/core';
import type { GattServerEvents } from '@wellmet/mobile/modules/gatt-server';
import type { BluetoothLink } from '@wellmet/mobile/src/client/services/bluetooth-central';
import { getMaxFrameBytes } from '@wellmet/mobile/src/platform/bluetooth/gatt-profile';
import type { GattServer } from '@wellmet/mobile/src/platform/bluetooth/gatt-server-peripheral';
import { createEmitter, type Emitter } from '../../fakes/emitter';
import { SUBSCRIBE_MS } from '../link-model';
import type { DoubleOptions } from './double-options';

type EventEmitters = { [Name in keyof GattServerEvents]: Emitter<GattServerEvents[Name]> };

/** The gatt-server module on the simulator. A central's first writes precede its `onSubscribe`. */
export function createGattServerDouble({
  radio,
  bluetooth,
  serverMtu,
}: DoubleOptions): GattServer & { events: EventEmitters } {
  const { central, peripheral } = bluetooth;
  const subscribers = new Map<string, BluetoothLink>();
  const events: EventEmitters = {
    onSubscribe: createEmitter(),
    onFrame: createEmitter(),
    onUnsubscribe: createEmitter(),
    onStateChange: createEmitter(),
  };

  peripheral.onLink((link) => {
    const centralId = `central-${radio.createId()}`;
    const maxFrameBytes = serverMtu ? getMaxFrameBytes(serverMtu) : link.maxFrameBytes;
    const cancelSubscription = radio.clock.scheduleTimeout(() => {
      subscribers.set(centralId, link);
      events.onSubscribe.emit({ centralId, maxFrameBytes });
    }, SUBSCRIBE_MS);
    link.onFrame((bytes) => events.onFrame.emit({ centralId, bytes }));
    link.onClose(() => {
      cancelSubscription();
      // Deferred, so that a power-off removes the subscriber first and emits no onUnsubscribe.
      void Promise.resolve().then(() => {
        if (subscribers.delete(centralId)) events.onUnsubscribe.emit({ centralId });
      });
    });
  });

  central.onStateChange((state) => {
    const isPoweredOn = state === 'poweredOn';
    if (!isPoweredOn) subscribers.clear();
    events.onStateChange.emit({ isPoweredOn });
  });

  return {
    events,
    addListener: (eventName, listener) => ({ remove: events[eventName].subscribe(listener) }),
    startPeripheral: ({ advertisementId }) => peripheral.startAdvertising(advertisementId),
    stopAdvertising: peripheral.stopAdvertising,
    stopPeripheral() {
      subscribers.clear();
      return peripheral.stop();
    },
    async sendFrame(centralId, bytes) {
      const link = subscribers.get(centralId);
      if (!link) throw new CodedError('disconnected', `centralId ${centralId} is not subscribed`);
      await link.sendFrame(bytes);
    },
  };
}
