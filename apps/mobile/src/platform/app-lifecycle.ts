import { AppState as NativeAppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, AppState } from '../client/services/app-lifecycle';

function toAppState(status: AppStateStatus): AppState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    getState: () => toAppState(NativeAppState.currentState),
    onStateChange(listener) {
      const subscription = NativeAppState.addEventListener('change', (status) =>
        listener(toAppState(status)),
      );
      return () => subscription.remove();
    },
  };
}
