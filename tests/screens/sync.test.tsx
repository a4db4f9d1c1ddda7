import { createRecoveredRecord, DAY_MS } from '@wellmet/core';
import {
  buildConnection,
  createSampleConnections,
} from '@wellmet/dev/sample-data/sample-connections';
import { buildReminder } from '@wellmet/dev/sample-data/sample-reminders';
import { createAppWorld } from '../support/app-world';

const BEN = buildConnection('Ben Lindqvist', { peerUserId: 'ben', notes: 'Likes tea.' });
const SYNC_SWITCH = /^Sync this phone/;

async function launchAda(options = {}) {
  const world = createAppWorld();
  const ada = await world.launchApp('Ada Okafor', { records: { connections: [BEN] }, ...options });
  return { world, ada, hasCloudCopy: () => world.server.records.copiesByUserId.has('ada') };
}

async function openSyncScreen(phone) {
  await phone.press('Profile');
  await phone.press('Settings');
  await phone.press(/^Cloud sync/);
}

async function launchSyncedAda(options?) {
  const result = await launchAda(options);
  await openSyncScreen(result.ada);
  await result.ada.press(SYNC_SWITCH);
  return result;
}

describe('the sync offer', () => {
  async function openConnections(connectionCount: number, recoveredRecords = []) {
    const connections = createSampleConnections(connectionCount, Date.parse('2027-03-01'));
    const { ada } = await launchAda({ records: { connections, recoveredRecords } });
    await ada.press('Connections');
    return ada;
  }

  it('is absent with four connections', async () => {
    const ada = await openConnections(4);
    expect(ada.screen.queryByText('Keep your notes safe')).toBeNull();
  });

  it('is absent while a recovered item is shown', async () => {
    const ada = await openConnections(5, [createRecoveredRecord('connections', BEN)]);
    expect(ada.screen.queryByText('Keep your notes safe')).toBeNull();
  });

  it('leads to the switch, still off, with five connections', async () => {
    const ada = await openConnections(5);
    await ada.press('Set up sync');
    expect(ada.screen.getByRole('switch', { name: SYNC_SWITCH })).not.toBeChecked();
  });

  it('does not return once declined', async () => {
    const ada = await openConnections(5);
    await ada.press('Not now');
    await ada.restart();
    await ada.press('Connections');
    expect(ada.screen.queryByText('Keep your notes safe')).toBeNull();
  });
});

describe('the Cloud sync screen', () => {
  it('says that turning on needs a connection', async () => {
    const { ada } = await launchSyncedAda({
      configure: (fakes) => fakes.networkStatus.setMode('offline'),
    });
    expect(ada.screen.getByText('Turning on sync needs a connection.')).toBeOnTheScreen();
  });

  it('shows the progress of an upload', async () => {
    const { ada } = await launchSyncedAda({
      configure: ({ cloudRecords }) =>
        (cloudRecords.interceptNextWrite = () => new Promise(() => {})),
    });
    expect(ada.screen.getByText('Sent 0 of 2 items')).toBeOnTheScreen();
  });

  it('shows what is waiting after a failure', async () => {
    const { ada } = await launchSyncedAda({
      configure: ({ cloudRecords }) =>
        (cloudRecords.interceptNextWrite = () => Promise.reject(new Error('outage'))),
    });
    expect(ada.screen.getByText('Couldn’t sync')).toBeOnTheScreen();
    expect(ada.screen.getByText('2 changes waiting')).toBeOnTheScreen();
  });

  it('shows the last sync in Settings', async () => {
    const { ada } = await launchSyncedAda();
    await ada.press('Back');
    expect(ada.screen.getByText(/^Last sync: Today/)).toBeOnTheScreen();
  });

  it.each([
    ['Remove cloud copy', false],
    ['Keep it', true],
  ])('honours "%s" after turning off', async (answer, isCopyExpected) => {
    const { ada, hasCloudCopy } = await launchSyncedAda();
    await ada.press(SYNC_SWITCH);
    await ada.press(answer);
    expect(hasCloudCopy()).toBe(isCopyExpected);
    expect(ada.screen.queryByText('You have a cloud copy') !== null).toBe(isCopyExpected);
  });
});

describe('a new phone', () => {
  async function signInOnNewPhone(configure?) {
    const reminders = [buildReminder(BEN.id, Date.parse('2027-03-10T12:00:00Z') + DAY_MS)];
    const { world, ada } = await launchSyncedAda({ records: { connections: [BEN], reminders } });
    await ada.close();
    const phone = await world.launchApp('Ada Okafor', { isSignedOut: true, configure });
    await phone.press('I am 18 or older');
    await phone.press('Sign in with Apple');
    return { world, phone };
  }

  it('restores the connections without Profile Setup', async () => {
    const { phone } = await signInOnNewPhone();
    await phone.press('Restore my data');
    await phone.press('Connections');
    expect(phone.screen.getByText('Ben Lindqvist')).toBeOnTheScreen();
  });

  it('asks for permission and schedules the restored reminders', async () => {
    const { world, phone } = await signInOnNewPhone(({ localNotifications }) => {
      localNotifications.permission.status = 'undetermined';
    });
    await phone.press('Restore my data');
    await world.advance(DAY_MS);
    expect(JSON.stringify(phone.fakes.localNotifications.deliveryLog)).toContain('Ben Lindqvist');
  });

  it('continues a failed restore with Try again', async () => {
    const { phone } = await signInOnNewPhone(({ cloudRecords }) => {
      jest.spyOn(cloudRecords, 'fetchChanges').mockRejectedValue(new Error('outage'));
    });
    await phone.press('Restore my data');
    phone.fakes.cloudRecords.fetchChanges.mockRestore();
    await phone.press('Try again');
    expect(await phone.readRecords('connections')).toEqual([BEN]);
  });

  it('goes to Profile Setup when the user declines', async () => {
    const { phone } = await signInOnNewPhone();
    await phone.press('Not now');
    expect(phone.screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  it('waits 1.5 s for a slow server, and keeps typed text under its late offer', async () => {
    let respond;
    const { world, phone } = await signInOnNewPhone(({ cloudRecords }) => {
      cloudRecords.fetchEpoch = () => new Promise((resolve) => (respond = resolve));
    });
    await world.advance(1_500);
    await phone.fill('Headline', 'Founder');
    await world.runAction(() => respond('epoch'));
    await phone.press('Not now');
    expect(phone.screen.getByLabelText('Headline')).toHaveDisplayValue('Founder');
  });
});

it('refreshes a card when its connection is opened', async () => {
  const { ada } = await launchSyncedAda();
  const card = { ...BEN.cardSnapshot, message: 'Now in Lisbon', version: 2 };
  ada.fakes.cloudRecords.fetchCard = async () => ({ json: JSON.stringify(card) });
  await ada.press('Back');
  await ada.press('Back');
  await ada.press('Connections');
  await ada.press(/^Ben Lindqvist/);
  expect(ada.screen.getByText(/Now in Lisbon/)).toBeOnTheScreen();
});

it('restores a recovered connection from the notice on Connections', async () => {
  const recoveredRecords = [createRecoveredRecord('connections', BEN)];
  const { ada } = await launchAda({ records: { recoveredRecords } });
  await ada.press('Connections');
  await ada.press('Review');
  await ada.press('Restore: Ben Lindqvist');
  expect(await ada.readRecords('connections')).toEqual([BEN]);
});
