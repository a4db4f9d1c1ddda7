import type { Unsubscribe } from './subscription';

export interface NetworkStatus {
  /** True means that a network is attached, not that requests succeed: each needs a timeout. */
  isOnline(): boolean;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
