import { createAdvertisementId, getErrorCode, MINUTE_MS } from '@wellmet/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountContext } from '../account/account-context';
import type { Unsubscribe } from '../services/subscription';
import { isIncoming, type OpenSessions } from './open-sessions';
import { isRadioReady, type RadioStatus } from './radio-status';

export const DISCOVERABLE_DURATION_MS = 30 * MINUTE_MS;

interface DiscoverableState {
  /** `timedOut` is off, except that the sessions already open may finish. */
  status: 'on' | 'off' | 'timedOut';
  expiresAtMs: number;
  /** A phone whose advertising is `unsupported` or `failed` can still scan others. */
  advertising: 'stopped' | 'starting' | 'active' | 'unsupported' | 'failed';
}

export interface DiscoverableMode {
  store: StoreApi<DiscoverableState>;
  /** Requests the Bluetooth permission if necessary, and stays off without it. */
  turnOn(): Promise<void>;
  turnOff(): void;
  /** Applies a missed timeout. Android runs no timers while a permission dialog stays open. */
  expireIfOverdue(): void;
  /** Advertises under a new id, which makes nearby phones fetch the preview again. */
  restartAdvertising(): void;
  stop(): void;
}

export function startDiscoverableMode(
  account: AccountContext,
  radio: RadioStatus,
  sessions: OpenSessions,
): DiscoverableMode {
  const { bluetoothPeripheral, clock, random } = account.services;
  const store = createStore<DiscoverableState>(() => ({
    status: 'off',
    expiresAtMs: 0,
    advertising: 'stopped',
  }));
  let advertisementId = '';
  let pendingStart: Promise<void> | undefined;
  let cancelExpiry: Unsubscribe | undefined;

  async function startAdvertising() {
    if (store.getState().status !== 'on' || !isRadioReady(radio.store.getState())) return;
    store.setState({ advertising: 'starting' });
    const start = bluetoothPeripheral.startAdvertising(advertisementId);
    pendingStart = start;
    try {
      await start;
      if (pendingStart === start) store.setState({ advertising: 'active' });
    } catch (error) {
      const advertising =
        getErrorCode(error) === 'advertisingUnsupported' ? 'unsupported' : 'failed';
      if (pendingStart === start) store.setState({ advertising });
    }
  }

  function restartAdvertising() {
    advertisementId = createAdvertisementId(random);
    void startAdvertising();
  }

  function markAdvertisingStopped(status: DiscoverableState['status']) {
    pendingStart = undefined;
    store.setState({ status, advertising: 'stopped' });
  }

  // If the radio fails to stop, the phone still discloses nothing: it answers no new session.
  function turnOff() {
    if (store.getState().status === 'off') return;
    cancelExpiry?.();
    markAdvertisingStopped('off');
    sessions.closeAll(isIncoming);
    bluetoothPeripheral.stop().catch(() => undefined);
  }

  function turnOffIfIdle() {
    if (store.getState().status === 'timedOut' && !sessions.hasAny(isIncoming)) turnOff();
  }

  function handleExpiry() {
    cancelExpiry?.();
    markAdvertisingStopped('timedOut');
    bluetoothPeripheral.stopAdvertising().catch(() => undefined);
    turnOffIfIdle();
  }

  const subscriptions = [
    sessions.store.subscribe(turnOffIfIdle),
    radio.store.subscribe((state, previous) => {
      if (!state.isInForeground) return turnOff();
      if (isRadioReady(state) === isRadioReady(previous)) return;
      if (isRadioReady(state)) void startAdvertising();
      else markAdvertisingStopped(store.getState().status);
    }),
    account.records.profiles.store.subscribe(({ values }, previous) => {
      const isCardEdited = values[0]?.version !== previous.values[0]?.version;
      if (isCardEdited && store.getState().status === 'on') restartAdvertising();
    }),
  ];

  return {
    store,
    turnOff,
    restartAdvertising,
    expireIfOverdue() {
      const { status, expiresAtMs } = store.getState();
      if (status === 'on' && clock.getNowMs() >= expiresAtMs) handleExpiry();
    },
    async turnOn() {
      await radio.requestBluetoothPermission();
      const { permission, isInForeground } = radio.store.getState();
      if (permission !== 'granted' || !isInForeground || store.getState().status === 'on') return;
      store.setState({ status: 'on', expiresAtMs: clock.getNowMs() + DISCOVERABLE_DURATION_MS });
      cancelExpiry = clock.scheduleTimeout(handleExpiry, DISCOVERABLE_DURATION_MS);
      restartAdvertising();
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      turnOff();
    },
  };
}
