import { createStore, type StoreApi } from 'zustand/vanilla';

export interface OpenSession {
  direction: 'incoming' | 'outgoing';
  /** Undefined until an incoming session's first message names its sender. */
  peerUserId?: string;
  close(): void;
}

/** The sessions that a block, the app's state or the end of discoverable mode can close. */
export interface OpenSessions {
  store: StoreApi<readonly OpenSession[]>;
  add(session: OpenSession): void;
  remove(session: OpenSession): void;
  hasAny(isMatch: (session: OpenSession) => boolean): boolean;
  closeAll(isMatch?: (session: OpenSession) => boolean): void;
}

export const isIncoming = (session: OpenSession) => session.direction === 'incoming';
export const isOutgoing = (session: OpenSession) => session.direction === 'outgoing';

export function createOpenSessions(): OpenSessions {
  const store = createStore<readonly OpenSession[]>(() => []);
  return {
    store,
    add: (session) => store.setState((sessions) => [...sessions, session], true),
    remove: (session) =>
      store.setState((sessions) => sessions.filter((other) => other !== session), true),
    hasAny: (isMatch) => store.getState().some(isMatch),
    closeAll(isMatch = () => true) {
      for (const session of store.getState().filter(isMatch)) session.close();
    },
  };
}
