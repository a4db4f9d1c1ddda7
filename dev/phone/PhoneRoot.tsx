import AsyncStorage from '@react-native-async-storage/async-storage';
import { App } from '@wellmet/mobile/src/app/App';
import { createDeviceServices } from '@wellmet/mobile/src/platform/device-services';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { Alert } from 'react-native';
import { connectToEmulators, createEmulatorServices } from '../emulators/emulator-services';
import { createTestCredential, TEST_LOGINS, type TestLogin } from '../emulators/test-logins';

function chooseTestLogin(): Promise<TestLogin> {
  return new Promise((resolve) => {
    const buttons = TEST_LOGINS.map((login) => ({
      text: login.displayName,
      onPress: () => resolve(login),
    }));
    Alert.alert('Test login', 'Choose a different one on each phone.', buttons);
  });
}

// The emulators run on the computer that serves the bundle.
const host = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const firebase = connectToEmulators({ host, persistence: getReactNativePersistence(AsyncStorage) });
const services = createEmulatorServices(firebase, host, createDeviceServices(), {
  providers: ['google'],
  requestCredential: async (provider) => createTestCredential(await chooseTestLogin(), provider),
});

/** The development app on a phone: the real device services, and the Firebase emulators. */
export function PhoneRoot() {
  return <App services={services} />;
}
