import { getErrorCode } from '@wellmet/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Advertisement } from '../services/bluetooth-central';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/subscription';
import { isRadioReady, type RadioStatus } from './radio-status';

interface ScanState {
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
  { bluetoothCentral }: Services,
  radio: RadioStatus,
  onAdvertisement: (advertisement: Advertisement) => void,
): SharedScan {
  const store = createStore<ScanState>(() => ({ isActive: false }));
  const retainers = new Set<symbol>();
  let endScan: Unsubscribe | undefined;

  function stopScan(failure?: ScanState['failure']) {
    endScan?.();
    endScan = undefined;
    store.setState({ isActive: false, failure });
  }

  function handleScanError(error: Error) {
    stopScan(getErrorCode(error) === 'locationServicesOff' ? 'locationServicesOff' : 'scanFailed');
  }

  function updateScan() {
    if (retainers.size === 0 || !isRadioReady(radio.store.getState())) return stopScan();
    endScan ??= bluetoothCentral.startScan(onAdvertisement, handleScanError);
    store.setState({ isActive: true, failure: undefined });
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
