import { DAY_MS } from '@wellmet/core';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { buildReminder } from '@wellmet/dev/sample-data/sample-reminders';
import { createAppWorld } from '../support/app-world';

const BEN = buildConnection('Ben Lindqvist');

async function launchAda() {
  const world = createAppWorld();
  const reminders = [buildReminder(BEN.id, world.clock.getNowMs() + DAY_MS)];
  const ada = await world.launchApp('Ada Okafor', {
    isPro: true,
    records: { connections: [BEN], reminders },
  });
  return { world, ada };
}

async function openSettingsRow(phone, name: string) {
  await phone.press('Profile');
  await phone.press('Settings');
  await phone.press(name);
}

describe('Sign out', () => {
  async function signOut(phone) {
    await openSettingsRow(phone, 'Sign out');
    await phone.press('Sign out');
  }

  async function signIn(phone) {
    await phone.press('I am 18 or older');
    await phone.press('Sign in with Apple');
  }

  it('keeps the data for the next sign-in', async () => {
    const { ada } = await launchAda();
    await signOut(ada);
    await signIn(ada);
    await ada.press('Connections');
    expect(ada.screen.getByText('Ben Lindqvist')).toBeOnTheScreen();
  });

  it('hides the data from another account', async () => {
    const { ada } = await launchAda();
    await signOut(ada);
    ada.fakes.platformSignIn.login = { id: 'cleo', displayName: 'Cleo Tanaka' };
    await signIn(ada);
    await ada.press('Save');
    await ada.press('Connections');
    expect(ada.screen.getByText('Your first tap starts here')).toBeOnTheScreen();
  });

  it('stops reminders and requests', async () => {
    const { world, ada } = await launchAda();
    await signOut(ada);
    const requestCount = ada.fakes.networkStatus.getRequestCount();
    await world.advance(2 * DAY_MS);
    await world.runAction(() => ada.fakes.appLifecycle.setState('active'));
    expect(ada.fakes.localNotifications.deliveryLog).toEqual([]);
    expect(ada.fakes.networkStatus.getRequestCount()).toBe(requestCount);
  });

  it('stops Bluetooth advertising', async () => {
    const { world, ada } = await launchAda();
    const cleo = await world.launchApp('Cleo Tanaka');
    for (const phone of [ada, cleo]) await phone.press(/^Discoverable/);
    await world.advance(5_000);
    expect(cleo.screen.getByRole('button', { name: /Ada Okafor/ })).toBeOnTheScreen();
    await signOut(ada);
    await world.advance(60_000);
    expect(cleo.screen.getByText('No one nearby yet')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  async function requestDeletion({ typedText = 'delete ', configure = (_fakes) => {} } = {}) {
    const { world, ada } = await launchAda();
    await openSettingsRow(ada, 'Delete all data');
    await ada.fill('Type DELETE to confirm', typedText);
    await world.runAction(() => void configure(ada.fakes));
    await ada.press('Delete everything');
    return ada;
  }
  const goOffline = (fakes) => fakes.networkStatus.setMode('offline');

  it('does nothing until the word is typed', async () => {
    const ada = await requestDeletion({ typedText: 'DELET' });
    expect(await ada.readRecords('connections')).toEqual([BEN]);
  });

  it('confirms the deletion, then returns to Sign-in', async () => {
    const ada = await requestDeletion();
    expect(ada.screen.getByText('Your data is deleted')).toBeOnTheScreen();
    await ada.press('Done');
    expect(ada.screen.getByText('I am 18 or older')).toBeOnTheScreen();
  });

  it('tells an Apple user that Apple will ask for a sign-in', async () => {
    const { ada } = await launchAda();
    ada.fakes.auth.isAppleUser = () => true;
    await openSettingsRow(ada, 'Delete all data');
    expect(ada.screen.getByText('Apple asks you to sign in')).toBeOnTheScreen();
  });

  it('says that nothing was deleted when offline', async () => {
    const ada = await requestDeletion({ configure: goOffline });
    expect(ada.screen.getByText('Nothing was deleted')).toBeOnTheScreen();
    expect(await ada.readRecords('connections')).toEqual([BEN]);
  });

  it('can clear only the phone, and says what may remain', async () => {
    const ada = await requestDeletion({ configure: goOffline });
    await ada.press('Clear only this phone');
    await ada.press('Clear this phone');
    expect(ada.screen.getByText(/may still be on Wellmet’s servers/)).toBeOnTheScreen();
    expect(ada.fakes.disk.entries.size).toBe(0);
  });

  it('says at the next launch that it was interrupted', async () => {
    const ada = await requestDeletion({
      configure: (fakes) => fakes.networkStatus.setMode('hanging'),
    });
    await ada.restart();
    expect(ada.screen.getByText('Deleting didn’t finish')).toBeOnTheScreen();
  });
});

it('says on the Privacy screen that the cloud copy is not end-to-end encrypted', async () => {
  const { ada } = await launchAda();
  await openSettingsRow(ada, 'Privacy');
  expect(ada.screen.getByText(/isn’t end-to-end encrypted/)).toBeOnTheScreen();
});
