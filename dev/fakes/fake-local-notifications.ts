import { DAY_MS, type LocalNotification } from '@wellmet/core';
import type {
  LocalNotifications,
  NotificationAction,
  NotificationResponse,
} from '@wellmet/mobile/src/client/services/local-notifications';
import type { Unsubscribe } from '@wellmet/mobile/src/client/services/subscription';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createEmitter } from './emitter';
import type { FakeEnvironment } from './fake-environment';
import { createFakePermission, type FakePermission } from './fake-permission';

/** iOS keeps the earliest of the pending notifications and silently discards the rest. */
const MAX_PENDING_COUNT = 64;
const MAX_TIMER_DELAY_MS = 24 * DAY_MS;

interface NotificationCentre {
  /** Earliest first. */
  pending: LocalNotification[];
  delivered: LocalNotification[];
}

export interface FakeLocalNotifications extends LocalNotifications, FakePermission {
  store: StoreApi<NotificationCentre>;
  /** Every notification that has been shown, in order. */
  deliveryLog: LocalNotification[];
  /** How late each notification arrives, as with Android's inexact alarms. */
  deliveryDelayMs: number;
  /** Taps a delivered notification or one of its buttons. The app need not be running. */
  pressNotification(id: string, action?: NotificationAction): void;
}

/** Belongs to the phone, not to the app, so it keeps delivering while the app is closed. */
export function createFakeLocalNotifications({ clock }: FakeEnvironment): FakeLocalNotifications {
  const store = createStore<NotificationCentre>(() => ({ pending: [], delivered: [] }));
  const responses = createEmitter<NotificationResponse>();
  let unhandledResponse: NotificationResponse | undefined;
  let cancelTimer: Unsubscribe | undefined;

  const getRemainingMs = ({ fireAtMs }: LocalNotification) =>
    fireAtMs + fake.deliveryDelayMs - clock.getNowMs();

  function setPending(notifications: LocalNotification[]) {
    const pending = notifications
      .sort((first, second) => first.fireAtMs - second.fireAtMs)
      .slice(0, MAX_PENDING_COUNT);
    store.setState({ pending });
    cancelTimer?.();
    if (!pending[0]) return;
    const delayMs = Math.min(getRemainingMs(pending[0]), MAX_TIMER_DELAY_MS);
    cancelTimer = clock.scheduleTimeout(deliverDueNotifications, delayMs);
  }

  function deliverDueNotifications() {
    const { pending } = store.getState();
    const dueNotifications = pending.filter((notification) => getRemainingMs(notification) <= 0);
    setPending(pending.slice(dueNotifications.length));
    dueNotifications.forEach(deliverNotification);
  }

  function deliverNotification(notification: LocalNotification) {
    if (fake.permission.status !== 'granted') return;
    fake.deliveryLog.push(notification);
    store.setState(({ delivered }) => ({
      delivered: [...omitId(delivered, notification.id), notification],
    }));
  }

  function removeDelivered(id: string) {
    store.setState(({ delivered }) => ({ delivered: omitId(delivered, id) }));
  }

  const fake: FakeLocalNotifications = {
    ...createFakePermission(),
    store,
    deliveryLog: [],
    deliveryDelayMs: 0,
    getPending: async () => store.getState().pending,
    getDelivered: async () => store.getState().delivered,
    async scheduleNotification(notification) {
      if (notification.fireAtMs <= clock.getNowMs()) return;
      setPending([...omitId(store.getState().pending, notification.id), notification]);
    },
    showNotification: async (notification) => deliverNotification(notification),
    cancelPending: async (id) => setPending(omitId(store.getState().pending, id)),
    dismissDelivered: async (id) => removeDelivered(id),
    async clearAll() {
      setPending([]);
      store.setState({ delivered: [] });
      unhandledResponse = undefined;
    },
    onResponse(listener) {
      const response = unhandledResponse;
      unhandledResponse = undefined;
      if (response) listener(response);
      return responses.subscribe(listener);
    },
    pressNotification(id, action = 'open') {
      const notification = store.getState().delivered.find((delivered) => delivered.id === id);
      if (!notification) throw new Error(`no delivered notification has id ${id}`);
      if (action !== 'open' && notification.kind !== 'reminder')
        throw new Error(`a notification of kind ${notification.kind} has no action ${action}`);
      // Android removes a notification on a tap, but not when one of its buttons is pressed.
      if (action === 'open') removeDelivered(id);
      if (responses.getListenerCount() > 0) responses.emit({ notification, action });
      else unhandledResponse = { notification, action };
    },
  };
  return fake;
}

function omitId(notifications: LocalNotification[], id: string): LocalNotification[] {
  return notifications.filter((notification) => notification.id !== id);
}
