import { EVENT_NAME, type WeekendContext } from './weekend-context';

export async function exportConnections({ ada, capture }: WeekendContext) {
  await ada.press('Profile');
  await ada.press('Settings');
  await capture(ada, 'settings');
  await ada.press('Export');
  await ada.press('Export 30 people');
  await capture(ada, 'export');
  await ada.press('Back');
}

export async function moveToNewPhone({ ada, newPhone, capture }: WeekendContext) {
  await ada.setNetworkMode('online');
  await ada.press(/^Cloud sync/);
  await ada.press(/^Sync this phone/);
  await ada.waitForText('Up to date');
  await capture(ada, 'synced');

  const login = await ada.handle.evaluate(({ fakes }) => fakes.platformSignIn.login);
  await newPhone.handle.evaluate(({ fakes }, value) => (fakes.platformSignIn.login = value), login);
  await newPhone.press('I am 18 or older');
  await newPhone.press('Sign in with Apple');
  await newPhone.press('Restore my data');
  await newPhone.press('Connections');
  await newPhone.frame.getByPlaceholder('Search 30 people').waitFor();
  await capture(newPhone, 'restored-connections');
  await newPhone.press('Home');
  await newPhone.press('Event Mode');
  await newPhone.waitForText(EVENT_NAME);
  await capture(newPhone, 'restored-event');
  await newPhone.press('Back');
}

export async function deleteAllData({ ada, newPhone, capture }: WeekendContext) {
  await newPhone.press('Profile');
  await newPhone.press('Settings');
  await capture(newPhone, 'restored-settings');
  await newPhone.press('Delete all data');
  await newPhone.fill('Type DELETE to confirm', 'DELETE');
  await newPhone.press('Delete everything');
  await newPhone.waitForText('Your data is deleted');
  await capture(newPhone, 'deleted');
  await newPhone.press('Done');
  await newPhone.waitForText('I am 18 or older');
  await ada.press('Sync now');
  await ada.waitForText(/^Sync (has stopped|is paused)/);
  await capture(ada, 'old-phone');
}
