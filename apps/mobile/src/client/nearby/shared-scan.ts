import { getErrorCode } from '@wellmet/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Advertisement } from '../services/bluetooth-central';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/subscription';
import { isRadioReady, type RadioStatus } from './radio-status';

/** Android silently ignores an app's sixth scan start in 30 s. */
const MIN_START_INTERVAL_MS = 6_500;

export interface ScanState {
  /** True while the scan runs and is retained. */
  isActive: boolean;
  failure?: 'locationServicesOff' | 'scanFailed';
}

/** The one Bluetooth scan, shared by discoverable mode and exchanges. */
export interface SharedScan {
  store: StoreApi<ScanState>;
  /** Scans whenever the radio is ready, until the result is called. */
  retain(): Unsubscribe;
  /** Starts a failed scan again. */
  retry(): void;
  stop(): void;
}

export function createSharedScan(
  { bluetoothCentral, clock }: Services,
  radio: RadioStatus,
  onAdvertisement: (advertisement: Advertisement) => void,
): SharedScan {
  const store = createStore<ScanState>(() => ({ isActive: false }));
  const retainers = new Set<symbol>();
  let runningScan: { startedAtMs: number; stop: Unsubscribe } | undefined;
  let cancelDelayedStop: Unsubscribe | undefined;

  function stopScan(failure?: ScanState['failure']) {
    cancelDelayedStop?.();
    runningScan?.stop();
    runningScan = undefined;
    store.setState({ isActive: false, failure });
  }

  function handleScanError(error: Error) {
    stopScan(getErrorCode(error) === 'locationServicesOff' ? 'locationServicesOff' : 'scanFailed');
  }

  function updateScan() {
    cancelDelayedStop?.();
    if (!isRadioReady(radio.store.getState())) return stopScan();
    store.setState({ isActive: retainers.size > 0, failure: undefined });
    if (retainers.size > 0) {
      runningScan ??= {
        startedAtMs: clock.getNowMs(),
        stop: bluetoothCentral.startScan(onAdvertisement, handleScanError),
      };
    } else if (runningScan) {
      const remainingMs = runningScan.startedAtMs + MIN_START_INTERVAL_MS - clock.getNowMs();
      cancelDelayedStop = clock.scheduleTimeout(stopScan, Math.max(0, remainingMs));
    }
  }

  const unsubscribeFromRadio = radio.store.subscribe(updateScan);

  return {
    store,
    retry: updateScan,
    retain() {
      const retainer = Symbol();
      retainers.add(retainer);
      updateScan();
      return () => {
        if (retainers.delete(retainer)) updateScan();
      };
    },
    stop() {
      unsubscribeFromRadio();
      retainers.clear();
      stopScan();
    },
  };
}
