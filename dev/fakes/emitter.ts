import type { Unsubscribe } from '@wellmet/mobile/src/client/services/subscription';

export interface Emitter<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
  emit(event: Event): void;
  getListenerCount(): number;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const subscriptions = new Set<{ listener(event: Event): void }>();
  return {
    subscribe(listener) {
      const subscription = { listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    emit: (event) => [...subscriptions].forEach(({ listener }) => listener(event)),
    getListenerCount: () => subscriptions.size,
  };
}
