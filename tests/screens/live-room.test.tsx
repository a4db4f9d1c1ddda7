import { DAY_MS, encodeWellmetQr, toRoomDetails } from '@wellmet/core';
import { SAMPLE_ROOM_ID } from '@wellmet/dev/sample-data/sample-events';
import { EXPO_BANNER_LABEL, EXPO_DAY, joinExpoRoom, launchAtExpoDay } from '../support/event-phone';

const [ROOM_QR_CODE] = encodeWellmetQr({
  type: 'room',
  ...toRoomDetails(SAMPLE_ROOM_ID, EXPO_DAY),
});

/** Ivo is a connection of Ada's, and Zoë is not. */
async function launchWithAttendees(options = {}) {
  const { world, ada } = await launchAtExpoDay(options);
  const { rooms } = world.server;
  rooms.saveEntry(SAMPLE_ROOM_ID, { userId: 'ivo', displayName: 'Ivo Tarn' });
  rooms.saveEntry(SAMPLE_ROOM_ID, { userId: 'zoe', displayName: 'Zoë Weiss' });
  const getUserIds = () => rooms.getEntries(SAMPLE_ROOM_ID).map(({ userId }) => userId);
  return { world, ada, rooms, getUserIds };
}

async function typeRoomCode(phone, code: string) {
  await phone.press('Join with a room code');
  await phone.fill('Room code', code);
  await phone.press('Find room');
}

describe('a typed code', () => {
  it('in lower case joins the room that another user opened, and sets up its event', async () => {
    const { world, ada } = await launchAtExpoDay({
      records: { events: [{ ...EXPO_DAY, roomId: undefined }] },
    });
    const ben = await world.launchApp('Ben Lindqvist', { isPro: true });
    await ada.press(EXPO_BANNER_LABEL);
    await ada.press('Live room');
    await ada.press('Open a live room');
    await ada.press('Show room code');

    await ben.press('Event Mode');
    await typeRoomCode(ben, ada.screen.getByText(/^\w{5}-\w{5}$/).props.children.toLowerCase());
    await ben.press('Join room');

    const { name, startAt, endAt } = EXPO_DAY;
    expect(ben.screen.getByText('Ada Okafor')).toBeOnTheScreen();
    expect(await ben.readRecords('events')).toMatchObject([{ name, startAt, endAt }]);
  });

  it('adds the room to the user’s own event of that name', async () => {
    const { ada, rooms } = await launchWithAttendees({
      records: { events: [{ ...EXPO_DAY, roomId: undefined }] },
    });
    rooms.saveRoom(toRoomDetails(SAMPLE_ROOM_ID, EXPO_DAY), 'zoe');
    await ada.press(EXPO_BANNER_LABEL);
    await ada.press('Live room');
    await typeRoomCode(ada, SAMPLE_ROOM_ID);
    await ada.press('Join room');
    expect(ada.screen.getByText('Zoë Weiss')).toBeOnTheScreen();
    expect(await ada.readRecords('events')).toEqual([EXPO_DAY]);
  });

  it('that is unknown shows an error', async () => {
    const { ada } = await launchAtExpoDay();
    await ada.press('Event Mode');
    await typeRoomCode(ada, 'aaaaa bbbbb');
    expect(ada.screen.getByText(/^No room has that code/)).toBeOnTheScreen();
  });
});

describe('a scanned code', () => {
  async function scanRoomCode(options = {}) {
    const context = await launchWithAttendees({ records: {}, ...options });
    await context.ada.press('Scan a code');
    await context.ada.scanText(ROOM_QR_CODE);
    return context;
  }

  it('can set up the event without making the user visible', async () => {
    const { ada, getUserIds } = await scanRoomCode();
    expect(ada.screen.getByText('Your name and photo become visible')).toBeOnTheScreen();
    await ada.press('Add event without joining');
    expect(await ada.readRecords('events')).toMatchObject([{ name: 'Expo Day' }]);
    expect(getUserIds()).not.toContain('ada');
  });

  it('takes a free user through the Paywall into the room', async () => {
    const { ada } = await scanRoomCode({ isPro: false });
    await ada.press('Join room');
    expect(ada.screen.getByRole('heading', { name: 'Wellmet Pro' })).toBeOnTheScreen();
    await ada.press('Start 7-day free trial');
    expect(ada.screen.getByText('Zoë Weiss')).toBeOnTheScreen();
  });

  it('of a past event cannot be joined', async () => {
    const { ada } = await scanRoomCode({ clockOffsetMs: DAY_MS });
    expect(ada.screen.getByText('Expo Day has ended')).toBeOnTheScreen();
    expect(ada.screen.queryByText('Join room')).toBeNull();
  });
});

describe('the room', () => {
  it('marks only the people already met', async () => {
    const { ada } = await launchWithAttendees();
    await joinExpoRoom(ada);
    expect(ada.screen.getByLabelText('Ivo Tarn, already met')).toHaveTextContent(/Met$/);
    expect(ada.screen.getByLabelText('Zoë Weiss')).not.toHaveTextContent(/Met$/);
  });

  it('hides a person who is blocked from it', async () => {
    const { ada } = await launchWithAttendees();
    await joinExpoRoom(ada);
    await ada.press('Zoë Weiss');
    await ada.press('Block');
    await ada.press('Block');
    expect(ada.screen.queryByText('Zoë Weiss')).toBeNull();
  });

  it('no longer lists a user who leaves', async () => {
    const { ada, getUserIds } = await launchWithAttendees();
    await joinExpoRoom(ada);
    await ada.press('Leave room');
    expect(ada.screen.getByText('You left the room')).toBeOnTheScreen();
    expect(getUserIds()).toEqual(['ivo', 'zoe']);
  });

  it('has a listener only while it is on screen', async () => {
    const { world, ada, rooms } = await launchWithAttendees();
    const setAppState = (state) => world.runAction(() => ada.fakes.appLifecycle.setState(state));
    const listenerCounts = [];
    for (const runStep of [
      () => joinExpoRoom(ada),
      () => setAppState('background'),
      () => setAppState('active'),
      () => ada.press('Room code'),
      () => ada.press('Back'),
      () => ada.press('Directory'),
    ]) {
      await runStep();
      listenerCounts.push(rooms.getListenerCount());
    }
    expect(listenerCounts).toEqual([1, 0, 1, 0, 1, 0]);
  });

  it('shows the directory within 3 s on a hanging network, until it recovers', async () => {
    const { world, ada } = await launchWithAttendees();
    ada.fakes.networkStatus.setMode('hanging');
    await joinExpoRoom(ada);
    await world.advance(2_999);
    expect(ada.screen.getByText('Offline — directory still available')).toBeOnTheScreen();
    expect(ada.screen.getByText('Maya Chen')).toBeOnTheScreen();

    ada.fakes.networkStatus.setMode('online');
    await world.advance(10_000);
    expect(ada.screen.getByText('Zoë Weiss')).toBeOnTheScreen();
  });
});
