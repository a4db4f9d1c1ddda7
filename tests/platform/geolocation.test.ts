import { createGeolocation } from '@wellmet/mobile/src/platform/geolocation';
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  LocationAccuracy,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const NOW_MS = 1_800_000_000_000;

function readFix({ accuracy = 12, timestamp = NOW_MS } = {}) {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  const coords = { latitude: 38.7, longitude: -9.1, accuracy };
  jest.mocked(getCurrentPositionAsync).mockResolvedValue({ coords, timestamp });
  return createGeolocation().readFix();
}

afterEach(() => jest.restoreAllMocks());

it('requests one new fix of high accuracy, with no settings dialog', async () => {
  await readFix();
  expect(jest.mocked(getCurrentPositionAsync).mock.calls).toEqual([
    [{ accuracy: LocationAccuracy.High, timeInterval: 0, mayShowUserSettingsDialog: false }],
  ]);
});

it('reports the age of a cached fix on iOS', async () => {
  expect(await readFix({ timestamp: NOW_MS - 60_000 })).toEqual({
    lat: 38.7,
    lng: -9.1,
    accuracyMeters: 12,
    ageMs: 60_000,
  });
});

it('ignores a difference between satellite time and the clock on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(await readFix({ timestamp: NOW_MS - 60_000 })).toMatchObject({ ageMs: 0 });
});

it.each([null, -1, 0])('reports the accuracy %s as unknown', async (accuracy) => {
  expect(await readFix({ accuracy })).toMatchObject({ accuracyMeters: null });
});

it.each([
  [{ granted: true, ios: { scope: 'whenInUse', accuracy: 'full' } }, true],
  [{ granted: true, ios: { scope: 'whenInUse', accuracy: 'reduced' } }, false],
  [{ granted: false, ios: { scope: 'none', accuracy: 'full' } }, false],
  [{ granted: true, android: { accuracy: 'fine' } }, true],
  [{ granted: true, android: { accuracy: 'coarse' } }, false],
  [{ granted: false, android: { accuracy: 'none' } }, false],
])('reports the permission %j as precise: %s', async (response, expected) => {
  jest.mocked(getForegroundPermissionsAsync).mockResolvedValue(response);
  expect(await createGeolocation().hasPrecisePermission()).toBe(expected);
});

it('reports a permanent refusal as blocked', async () => {
  const response = { granted: false, status: 'denied', canAskAgain: false };
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue(response);
  expect(await createGeolocation().requestPermission()).toBe('blocked');
});
