import { CodedError } from '@wellmet/core';
import type { NetworkStatus } from '@wellmet/mobile/src/client/services/network-status';
import { createEmitter } from './emitter';

/** `hanging`: a network is attached, but no request gets a response. */
export type NetworkMode = 'online' | 'offline' | 'hanging';

export interface FakeNetwork extends NetworkStatus {
  getMode(): NetworkMode;
  setMode(mode: NetworkMode): void;
  /** Resolves online, rejects with `unavailable` offline, and never settles while hanging. */
  sendRequest(): Promise<void>;
  getRequestCount(): number;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let mode: NetworkMode = 'online';
  let requestCount = 0;
  const isOnline = () => mode !== 'offline';

  return {
    isOnline,
    onChange: changes.subscribe,
    getMode: () => mode,
    getRequestCount: () => requestCount,
    setMode(newMode) {
      const wasOnline = isOnline();
      mode = newMode;
      if (isOnline() !== wasOnline) changes.emit(isOnline());
    },
    async sendRequest() {
      requestCount += 1;
      if (mode === 'offline') throw new CodedError('unavailable', 'network mode is offline');
      if (mode === 'hanging') await new Promise(() => {});
    },
  };
}
