import { addEventListener, getInitialURL, openSettings, openURL } from 'expo-linking';
import type { Linking } from '../client/services/linking';

export function createLinking(): Linking {
  return {
    async openUrl(url) {
      await openURL(url);
    },
    openAppSettings: openSettings,
    getInitialUrl: getInitialURL,
    onUrl(listener) {
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
