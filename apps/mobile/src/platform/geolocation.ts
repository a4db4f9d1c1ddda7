import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  LocationAccuracy,
  requestForegroundPermissionsAsync,
  type LocationOptions,
} from 'expo-location';
import { Platform } from 'react-native';
import type { Geolocation } from '../client/services/geolocation';
import { toPermissionStatus } from './expo-permission';

const FIX_OPTIONS: LocationOptions = {
  // The default, Balanced, aims for only 100 m.
  accuracy: LocationAccuracy.High,
  // Android takes this as the maximum age of a cached fix.
  timeInterval: 0,
  // Android otherwise asks to turn on network location, and fails on a refusal although GPS works.
  mayShowUserSettingsDialog: false,
};

export function createGeolocation(): Geolocation {
  return {
    getPermission: async () => toPermissionStatus(await getForegroundPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await requestForegroundPermissionsAsync()),
    isEnabled: hasServicesEnabledAsync,
    async hasPrecisePermission() {
      const { granted, ios, android } = await getForegroundPermissionsAsync();
      return granted && ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
    },
    async readFix() {
      const { coords, timestamp } = await getCurrentPositionAsync(FIX_OPTIONS);
      return {
        lat: coords.latitude,
        lng: coords.longitude,
        // An invalid fix has a negative accuracy on iOS; Android reports an unknown one as 0.
        accuracyMeters: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
        // iOS may return a cached fix. Android's is new, and its timestamp may be satellite time,
        // which is not comparable with the phone's clock.
        ageMs: Platform.OS === 'android' ? 0 : Date.now() - timestamp,
      };
    },
  };
}
