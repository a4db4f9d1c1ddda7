import type { GravityVector } from '@wellmet/core';
import type { Unsubscribe } from './subscription';

export interface MotionSensor {
  isAvailable(): Promise<boolean>;
  /** The sensor runs only while it has a listener. */
  watchGravity(intervalMs: number, listener: (gravity: GravityVector) => void): Unsubscribe;
}
