import { DAY_MS, HOUR_MS } from '@wellmet/core';
import { EventDetailScreen } from '@wellmet/mobile/src/app/components/views/events/EventDetailScreen';
import { parse } from 'csv-parse/sync';
import { EXPO_BANNER_LABEL, launchAtExpoDay, NOW_MS } from '../support/event-phone';
import { swapCardsOnScreen } from '../support/exchange-actions';

const EXPO_FIELDS = { eventId: 'expo-day', tags: ['Expo Day'], metPlace: 'Expo Day' };

async function openEditor() {
  const { world, ada } = await launchAtExpoDay({ records: {} });
  await ada.press('Event Mode');
  await ada.press('New event');
  await ada.fill('Event name', 'Expo Day');
  return { world, ada };
}

async function openDirectory() {
  const { world, ada } = await launchAtExpoDay();
  await ada.press(EXPO_BANNER_LABEL);
  return { world, ada };
}

describe('the event editor', () => {
  it('schedules an event whose banner appears and disappears by the clock', async () => {
    const { world, ada } = await openEditor();
    await ada.press(/^End time/);
    await ada.pickDateTime(new Date(NOW_MS + HOUR_MS));
    await ada.press(/^Start time/);
    await ada.pickDateTime(new Date(NOW_MS + 2 * HOUR_MS));
    await ada.press('Schedule event');
    await ada.restart();

    const visibilities = [];
    for (const durationMs of [2 * HOUR_MS - 1, 1, HOUR_MS - 1, 1]) {
      await world.advance(durationMs);
      visibilities.push(ada.screen.queryByLabelText(EXPO_BANNER_LABEL) !== null);
    }
    expect(visibilities).toEqual([false, true, true, false]);
  });

  it('leads from a started event to Home in one tap', async () => {
    const { ada } = await openEditor();
    await ada.press('Start event');
    await ada.press('Find people nearby');
    expect(ada.screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
  });

  it('shows no error when a later start moves the end', async () => {
    const { ada } = await openEditor();
    await ada.press(/^Start date/);
    await ada.pickDateTime(new Date(NOW_MS + 60 * DAY_MS));
    expect(ada.screen.queryByRole('alert')).toBeNull();
  });

  it('refuses an end before the start', async () => {
    const { ada } = await openEditor();
    await ada.press(/^End date/);
    await ada.pickDateTime(new Date(NOW_MS - DAY_MS));
    await ada.press('Start event');
    expect(ada.screen.getByText('Pick an end that is after the start.')).toBeOnTheScreen();
    expect(await ada.readRecords('events')).toEqual([]);
  });

  it('keeps the input when the save fails', async () => {
    const { ada } = await openEditor();
    ada.fakes.disk.remainingWriteCount = 0;
    await ada.press('Start event');
    expect(ada.screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
    expect(ada.screen.getByDisplayValue('Expo Day')).toBeOnTheScreen();
  });
});

describe('during an event', () => {
  it('tags an exchange on the phone that shows the code', async () => {
    const { world, ada } = await launchAtExpoDay();
    await swapCardsOnScreen(world, await world.launchApp('Ben Lindqvist'), ada, 'Ada Okafor');
    expect(await ada.readRecords('connections')).toContainEqual(
      expect.objectContaining({ ...EXPO_FIELDS, peerUserId: 'ben' }),
    );
  });

  it('tags a scanned contact', async () => {
    const { ada } = await launchAtExpoDay();
    await ada.press('Scan a code');
    await ada.scanText('BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Uma Rossi\r\nEND:VCARD');
    await ada.press(/^Save/);
    expect(await ada.readRecords('connections')).toContainEqual(
      expect.objectContaining({ ...EXPO_FIELDS, creationSource: 'scan' }),
    );
  });

  it('a second event pauses the first', async () => {
    const { ada } = await launchAtExpoDay();
    await ada.press('Event Mode');
    await ada.press('New event');
    expect(ada.screen.getByText('Overlaps Expo Day')).toBeOnTheScreen();
    await ada.fill('Event name', 'Lunch');
    await ada.press('Start event');
    await ada.press('Back');
    expect(ada.screen.getByLabelText('Expo Day')).toHaveTextContent(/Paused for another event/);
  });
});

describe('the directory', () => {
  it('searches the notes of its people', async () => {
    const { ada } = await openDirectory();
    await ada.fill('Search directory', 'glacier');
    expect(ada.screen.getByText('Ivo Tarn')).toBeOnTheScreen();
    expect(ada.screen.queryByText('Maya Chen')).toBeNull();
  });

  it('sets a reminder for each selected person', async () => {
    const { ada } = await openDirectory();
    await ada.press('Follow up');
    await ada.press('Select all');
    await ada.press('Set reminder');
    await ada.press('Save reminder');
    expect(await ada.readRecords('reminders')).toHaveLength(2);
  });
});

it('deleting an event keeps its people and their tags', async () => {
  const { ada } = await openDirectory();
  const connections = await ada.readRecords('connections');
  await ada.press('Event options');
  await ada.press('Delete event');
  await ada.press('Delete event');
  expect(ada.screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
  expect(await ada.readRecords('events')).toEqual([]);
  expect(await ada.readRecords('connections')).toEqual(connections);
});

it('offers a way back from an event whose record is missing', async () => {
  const { world, ada } = await openDirectory();
  const { navigation } = ada.screen.UNSAFE_getByType(EventDetailScreen).props;
  await world.runAction(() => navigation.setParams({ eventId: 'deleted' }));
  await ada.press('Go back');
  expect(ada.screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
});

it('Event Mode opens the Paywall for a free user', async () => {
  const { ada } = await launchAtExpoDay({ isPro: false, records: {} });
  await ada.press('Event Mode');
  expect(ada.screen.getByRole('heading', { name: 'Wellmet Pro' })).toBeOnTheScreen();
});

describe('after Pro has lapsed', () => {
  async function openEventsWithoutPro() {
    const { world, ada } = await launchAtExpoDay();
    await world.runAction(ada.fakes.billing.store.expireSubscription);
    await ada.press('Event Mode');
    return ada;
  }

  it('a running event can be stopped, and stays listed', async () => {
    const ada = await openEventsWithoutPro();
    await ada.press('Expo Day');
    await ada.press('Stop event');
    await ada.press('Stop event');
    await ada.press('Back');
    expect(ada.screen.getByLabelText('Expo Day')).toHaveTextContent(/Ended today/);
  });

  it('the export has only the event’s people, with their tags', async () => {
    const ada = await openEventsWithoutPro();
    await ada.press('Expo Day');
    await ada.press('Export');
    await ada.press('Export 2 people');
    const [file] = ada.fakes.shareSheet.sharedFiles;
    expect(parse(Buffer.from(file.bytes), { bom: true, columns: true })).toMatchObject([
      { name: 'Ivo Tarn', tags: 'Expo Day' },
      { name: 'Maya Chen', tags: 'Expo Day' },
    ]);
  });

  it.each([
    ['New event', []],
    ['Join with a room code', []],
    ['Edit event', ['Expo Day', 'Event options']],
    ['Join room', ['Expo Day', 'Live room']],
    ['Set reminder', ['Expo Day', 'Follow up', 'Ivo Tarn']],
  ])('"%s" opens the Paywall', async (label, precedingLabels) => {
    const ada = await openEventsWithoutPro();
    for (const precedingLabel of precedingLabels) await ada.press(precedingLabel);
    await ada.press(label);
    expect(ada.screen.getByRole('heading', { name: 'Wellmet Pro' })).toBeOnTheScreen();
  });
});
