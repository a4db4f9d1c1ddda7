import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BluetoothState } from '../services/bluetooth-central';
import type { Permission, PermissionStatus } from '../services/permission';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/subscription';

/** Android can deliver a permission's result just before it reports the app as active again. */
const DIALOG_DISMISSAL_MS = 1_000;

interface RadioState {
  /** Undefined until read. */
  permission?: PermissionStatus;
  /** `unknown` until permission is granted. */
  bluetoothState: BluetoothState;
  isInForeground: boolean;
}

/** Whether this phone can use Bluetooth now. */
export interface RadioStatus {
  store: StoreApi<RadioState>;
  /**
   * Requests any permission. Android reports the app state `background` while the system dialog
   * is open; during this call that does not count as leaving the app.
   */
  requestPermission(permission: Permission): Promise<PermissionStatus>;
  requestBluetoothPermission(): Promise<PermissionStatus>;
  stop(): void;
}

export function isRadioReady({ permission, bluetoothState, isInForeground }: RadioState): boolean {
  return permission === 'granted' && bluetoothState === 'poweredOn' && isInForeground;
}

export function startRadioStatus({ appLifecycle, bluetoothCentral, clock }: Services): RadioStatus {
  const store = createStore<RadioState>(() => ({
    bluetoothState: 'unknown',
    isInForeground: appLifecycle.getState() !== 'background',
  }));
  let unsubscribeFromBluetooth: Unsubscribe | undefined;
  let openDialogCount = 0;
  let isStopped = false;

  function setPermission(permission: PermissionStatus) {
    if (isStopped) return;
    store.setState({ permission });
    if (permission !== 'granted') return;
    unsubscribeFromBluetooth ??= bluetoothCentral.onStateChange((bluetoothState) =>
      store.setState({ bluetoothState }),
    );
  }

  function readPermission() {
    bluetoothCentral.getPermission().then(setPermission, () => setPermission('undetermined'));
  }

  function updateForeground() {
    if (isStopped || openDialogCount > 0) return;
    store.setState({ isInForeground: appLifecycle.getState() !== 'background' });
  }

  async function requestPermission(permission: Permission) {
    openDialogCount += 1;
    try {
      return await permission.requestPermission();
    } finally {
      openDialogCount -= 1;
      if (appLifecycle.getState() !== 'background') updateForeground();
      else clock.scheduleTimeout(updateForeground, DIALOG_DISMISSAL_MS);
    }
  }

  const unsubscribeFromLifecycle = appLifecycle.onStateChange((appState) => {
    updateForeground();
    if (appState === 'active') readPermission();
  });
  readPermission();

  return {
    store,
    requestPermission,
    async requestBluetoothPermission() {
      let permission = await bluetoothCentral.getPermission();
      // Android can pause the app for a request, even if the permission is already granted.
      if (permission !== 'granted') permission = await requestPermission(bluetoothCentral);
      setPermission(permission);
      return permission;
    },
    stop() {
      isStopped = true;
      unsubscribeFromLifecycle();
      unsubscribeFromBluetooth?.();
      // A workflow that outlives the account must not start the radio again.
      store.setState({ isInForeground: false });
    },
  };
}
