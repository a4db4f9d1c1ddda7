import type { Radio } from '../radio';
import type { SimulatedBluetooth } from '../simulated-bluetooth';
import type { PhonePlatform } from './ble-plx-values';

export interface DoubleOptions {
  radio: Radio;
  bluetooth: SimulatedBluetooth;
  platform: PhonePlatform;
  /** Decides the format of the advertisements that this phone receives. */
  peerPlatform: PhonePlatform;
  /** The MTU that the server assumes. Android's assumes 23 until it gets `onMtuChanged`. */
  serverMtu?: number;
}
