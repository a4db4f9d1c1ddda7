import type { PresenceEntry } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import type { Unsubscribe } from '../services/subscription';

/** Leaves time to render the offline message within 3 s of opening the room. */
const CONNECT_TIMEOUT_MS = 2_500;
const CHECK_INTERVAL_MS = 10_000;

/** A room is `live` while the server confirms its entries and the user's own is among them. */
export type RoomState =
  { status: 'offline' } | { status: 'live'; entries: readonly PresenceEntry[] };

interface RoomListener {
  onState(state: RoomState): void;
  onOwnEntryMissing(): void;
}

/** Reports a first state within CONNECT_TIMEOUT_MS, and reconnects until it is stopped. */
export function watchRoom(
  account: AccountContext,
  roomId: string,
  listener: RoomListener,
): Unsubscribe {
  const { networkStatus } = account.services;
  let disconnect: Unsubscribe | undefined;

  // Without a network there is no listener, so the SDK accumulates no reconnection backoff.
  function applyNetworkStatus(isOnline: boolean) {
    disconnect?.();
    if (isOnline) disconnect = connectToRoom(account, roomId, listener);
    else listener.onState({ status: 'offline' });
  }

  const unsubscribe = networkStatus.onChange(applyNetworkStatus);
  applyNetworkStatus(networkStatus.isOnline());

  return () => {
    unsubscribe();
    disconnect?.();
  };
}

function connectToRoom(
  { userId, services: { clock, roomPresence } }: AccountContext,
  roomId: string,
  { onState, onOwnEntryMissing }: RoomListener,
): Unsubscribe {
  /** Undefined while the server has not confirmed them. */
  let entries: readonly PresenceEntry[] | undefined;
  /** Undefined after a refusal. */
  let stopListening: Unsubscribe | undefined;
  let cancelConnectTimeout: Unsubscribe | undefined;
  let cancelCheck = clock.scheduleTimeout(checkConnection, CHECK_INTERVAL_MS);
  let isStopped = false;

  const hasOwnEntry = () => entries?.some((entry) => entry.userId === userId);

  function reportOffline() {
    if (!isStopped) onState({ status: 'offline' });
  }

  // The listener outlives the timeout, so a large room still loads on a slow network.
  function reportEntries() {
    if (isStopped) return;
    if (entries && hasOwnEntry()) {
      cancelConnectTimeout?.();
      cancelConnectTimeout = undefined;
      onState({ status: 'live', entries });
    } else {
      cancelConnectTimeout ??= clock.scheduleTimeout(reportOffline, CONNECT_TIMEOUT_MS);
    }
  }

  function startListening() {
    stopListening = roomPresence.watchEntries(roomId, {
      onEntries(newEntries) {
        entries = newEntries;
        reportEntries();
      },
      onRefused() {
        entries = undefined;
        stopListening = undefined;
        reportOffline();
      },
    });
  }

  function checkConnection() {
    cancelCheck = clock.scheduleTimeout(checkConnection, CHECK_INTERVAL_MS);
    if (!stopListening) return startListening();
    if (!entries) return;
    if (!hasOwnEntry()) return onOwnEntryMissing();
    // A listener on a hanging network is silent, so only a request with a timeout detects the hang.
    roomPresence.readRoom(roomId).then(reportEntries, reportOffline);
  }

  startListening();
  reportEntries();

  return () => {
    isStopped = true;
    cancelCheck();
    cancelConnectTimeout?.();
    stopListening?.();
  };
}
