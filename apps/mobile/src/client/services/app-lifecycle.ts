import type { Unsubscribe } from './subscription';

/** `inactive` is iOS only: a system dialog, the app switcher or Control Center covers the app. */
export type AppState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppState;
  onStateChange(listener: (state: AppState) => void): Unsubscribe;
}
