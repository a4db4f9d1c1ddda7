import type { PhoneDriver } from '../../browser/phone-driver';
import { EVENT_NAME, type WeekendContext } from './weekend-context';

export function resetPermissions({ handle }: PhoneDriver) {
  return handle.evaluate(({ fakes }) => {
    const { bluetoothCentral, cameraPermission, deviceContacts, geolocation, localNotifications } =
      fakes;
    for (const fake of [
      bluetoothCentral,
      cameraPermission,
      deviceContacts,
      geolocation,
      localNotifications,
    ]) {
      fake.permission.status = 'undetermined';
    }
  });
}

export async function setUpCard({ ada, capture }: WeekendContext) {
  await ada.press('I am 18 or older');
  await ada.press('Sign in with Apple');
  await ada.waitForText('Your card');
  await capture(ada, 'card-setup');
  await ada.fill('Headline', 'Robotics engineer');
  await ada.press('Add email');
  await ada.fill('Email', 'ada@example.com');
  await ada.press('Save');
  await capture(ada, 'first-home');
}

export async function startTrial({ ada, capture }: WeekendContext) {
  await ada.press('Event Mode');
  await ada.waitForText('Monthly');
  await capture(ada, 'paywall');
  await ada.press('Start 7-day free trial');
  await ada.waitForText('Going to an event?');
  await capture(ada, 'trial-started');
}

export async function startEventOffline({ ada, capture }: WeekendContext) {
  await ada.setNetworkMode('offline');
  await ada.press('New event');
  await ada.fill('Event name', EVENT_NAME);
  await ada.press('Start event');
  await capture(ada, 'event-started');
  await ada.press('Live room');
  await ada.waitForText('Offline — directory still available');
  await capture(ada, 'room-offline');
  await ada.press('Find people nearby');
}
