import type { AppLifecycle, AppState } from '@wellmet/mobile/src/client/services/app-lifecycle';
import { createEmitter } from './emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: AppState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<AppState>();
  let state: AppState = 'active';
  return {
    getState: () => state,
    onStateChange: changes.subscribe,
    setState(newState) {
      state = newState;
      changes.emit(state);
    },
  };
}
