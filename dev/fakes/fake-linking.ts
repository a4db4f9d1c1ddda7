import type { Linking } from '@wellmet/mobile/src/client/services/linking';
import { createEmitter } from './emitter';

const APP_SETTINGS_URL = 'app-settings:';

export interface FakeLinking extends Linking {
  openedUrls: string[];
  initialUrl: string | null;
  /** Delivers a link to the running app. */
  receiveUrl(url: string): void;
}

export function createFakeLinking(): FakeLinking {
  const incomingUrls = createEmitter<string>();
  const linking: FakeLinking = {
    openedUrls: [],
    initialUrl: null,
    receiveUrl: incomingUrls.emit,
    onUrl: incomingUrls.subscribe,
    getInitialUrl: async () => linking.initialUrl,
    openUrl: async (url) => void linking.openedUrls.push(url),
    openAppSettings: () => linking.openUrl(APP_SETTINGS_URL),
  };
  return linking;
}
