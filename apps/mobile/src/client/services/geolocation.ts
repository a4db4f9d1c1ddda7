import type { LocationFix } from '@wellmet/core';
import type { Permission } from './permission';

/** Foreground location, one fix at a time. */
export interface Geolocation extends Permission {
  /** The phone's own location switch. */
  isEnabled(): Promise<boolean>;
  /** False when the user allows only an approximate location, or none. */
  hasPrecisePermission(): Promise<boolean>;
  /** Has no timeout. Rejects when the platform gives up. */
  readFix(): Promise<LocationFix>;
}
