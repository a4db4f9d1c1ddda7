import type { BluetoothLink } from './bluetooth-central';
import type { Unsubscribe } from './subscription';

/**
 * Calls take effect in call order, awaited or not. Switching Bluetooth off acts as `stop`; call
 * `startAdvertising` again once it is on.
 */
export interface BluetoothPeripheral {
  /** Publishes the service if necessary and advertises it, replacing any earlier id. */
  startAdvertising(advertisementId: string): Promise<void>;
  /** Open links stay open. */
  stopAdvertising(): Promise<void>;
  /** Stops advertising, removes the service and closes every link. A central may not be told. */
  stop(): Promise<void>;
  /** Reports each central's link before its first frame; attach listeners synchronously. */
  onLink(listener: (link: BluetoothLink) => void): Unsubscribe;
}
