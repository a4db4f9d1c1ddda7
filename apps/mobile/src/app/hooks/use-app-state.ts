import { useSyncExternalStore } from 'react';
import type { AppState } from '../../client/services/app-lifecycle';
import { useServices } from '../providers/contexts';

export function useAppState(): AppState {
  const { appLifecycle } = useServices();
  return useSyncExternalStore(appLifecycle.onStateChange, appLifecycle.getState);
}
