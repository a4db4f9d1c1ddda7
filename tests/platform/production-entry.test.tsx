import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { createFakePhone } from '@wellmet/dev/fakes/fake-phone';
import { createFakeWorld } from '@wellmet/dev/fakes/fake-world';
import { createVirtualClock } from '@wellmet/dev/fakes/virtual-clock';
import { seedAccount } from '@wellmet/dev/sample-data/seed-account';
import { readExampleEnvironment } from '@wellmet/dev/scripts/example-environment';
import { readProductionConfig } from '@wellmet/mobile/src/platform/production-config';
import { registerRootComponent } from 'expo';

// Only native modules are replaced; every adapter and the Firebase SDK are the real ones.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  isRunningInExpoGo: () => false,
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'undetermined' }),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure() {} },
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('@wellmet/mobile/modules/gatt-server', () => ({
  requireGattServer: () => ({
    getPermission: async () => ({ status: 'undetermined' }),
    stopAdvertising: async () => {},
    stopPeripheral: async () => {},
    addListener: () => ({ remove() {} }),
  }),
}));
jest.mock('@wellmet/mobile/modules/store-purchases', () => ({
  requireStorePurchases: () => ({ addListener: () => ({ remove() {} }) }),
}));

let ProductionApp;

beforeAll(() => {
  Object.assign(process.env, readExampleEnvironment());
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  jest.requireActual('@wellmet/mobile');
  [[ProductionApp]] = jest.mocked(registerRootComponent).mock.calls;
});

beforeEach(async () => {
  Object.assign(process.env, readExampleEnvironment());
  await AsyncStorage.clear();
});

it('starts at Sign-in on a new phone', async () => {
  render(<ProductionApp />);
  expect(await screen.findByText('Sign in with Apple', {}, { timeout: 30_000 })).toBeOnTheScreen();
});

it('opens a stored account at Home without a network', async () => {
  const phone = createFakePhone(createFakeWorld(createVirtualClock()), {
    login: { id: 'ada', displayName: 'Ada' },
  });
  await seedAccount(phone, {});
  await AsyncStorage.multiSet([...phone.disk.entries]);

  render(<ProductionApp />);

  expect(await screen.findByRole('tab', { name: 'Home' }, { timeout: 30_000 })).toBeSelected();
});

it('names a missing variable', () => {
  delete process.env.EXPO_PUBLIC_INVITE_PAGE_URL;
  expect(readProductionConfig).toThrow('EXPO_PUBLIC_INVITE_PAGE_URL');
});
