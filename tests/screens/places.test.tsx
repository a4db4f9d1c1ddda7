import { createPlacePayload, encodeWellmetQr, getConnectionId } from '@wellmet/core';
import { GOOD_RECEPTION } from '@wellmet/dev/fakes/fake-geolocation';
import {
  buildPlace,
  buildReceivedPlace,
  getPositionNorthOfStart,
} from '@wellmet/dev/sample-data/sample-places';
import { createAppWorld } from '../support/app-world';
import { readQrParts, scanCodes, showPlaceCode, submitTagForm } from '../support/place-actions';

const LUMEN = buildPlace('Café Lumen');
const GARDEN = buildPlace('Garden', { category: 'outdoors', note: 'Quiet before nine' });
const ROOFTOP = buildReceivedPlace('Rooftop', getPositionNorthOfStart(100));
const [LUMEN_CODE] = encodeWellmetQr(
  createPlacePayload(LUMEN, { fromUserId: 'cleo', fromName: 'Cleo Tanaka', message: '' }),
);

async function openPlaces(places = [], records = {}) {
  const world = createAppWorld();
  const ada = await world.launchApp('Ada Okafor', { records: { places, ...records } });
  await ada.press('Places');
  return { world, ada };
}

describe('Tag Here', () => {
  it.each([
    [{ isEnabled: false }, 'Location is turned off'],
    [{ isPrecise: false }, 'Precise location needed'],
    [{ accuracyMeters: 101 }, 'The signal is too weak'],
    [{ delayMs: 60_000 }, 'Finding you took too long'],
  ])('reports %j as %j, and a retry saves what was typed', async (state, title) => {
    const { world, ada } = await openPlaces();
    ada.fakes.geolocation.setState(state);
    await submitTagForm(ada, 'Kiosk', 'Cash only');
    await world.advance(15_000);
    expect(ada.screen.getByText(title)).toBeOnTheScreen();
    expect(await ada.readRecords('places')).toEqual([]);

    ada.fakes.geolocation.setState(GOOD_RECEPTION);
    await ada.press('Try again');
    expect(await ada.readRecords('places')).toMatchObject([{ name: 'Kiosk', note: 'Cash only' }]);
  });

  it('reads no location without a name', async () => {
    const { ada } = await openPlaces();
    await submitTagForm(ada, ' ');
    expect(ada.screen.getByText('Enter the name of the place.')).toBeOnTheScreen();
    expect(ada.fakes.geolocation.getReadCount()).toBe(0);
  });

  it('saves nothing when the form is discarded before the fix arrives', async () => {
    const { world, ada } = await openPlaces();
    ada.fakes.geolocation.setState({ delayMs: 5_000 });
    await submitTagForm(ada, 'Kiosk');
    await ada.press('Back');
    await ada.press('Discard');
    await world.advance(5_000);
    expect(await ada.readRecords('places')).toEqual([]);
  });

  it('saves a different place without reading the location again', async () => {
    const { ada } = await openPlaces([ROOFTOP]);
    await submitTagForm(ada, 'Kiosk');
    await ada.press('This is a different place');
    expect(await ada.readRecords('places')).toMatchObject([
      { name: 'Rooftop', status: 'wantToGo' },
      { name: 'Kiosk', status: 'been' },
    ]);
    expect(ada.fakes.geolocation.getReadCount()).toBe(1);
  });

  it('moves only the chosen one of several places in range', async () => {
    const { ada } = await openPlaces([ROOFTOP, buildReceivedPlace('Bakery')]);
    await submitTagForm(ada, 'Roof');
    await ada.press(/^Rooftop/);
    expect(await ada.readRecords('places')).toMatchObject([
      { name: 'Rooftop', status: 'been' },
      { name: 'Bakery', status: 'wantToGo' },
    ]);
  });

  it('shows each new place although a filter was set', async () => {
    const { ada } = await openPlaces([LUMEN, GARDEN]);
    for (const name of ['Kiosk', 'Bakery']) {
      await ada.press('Outdoors');
      await submitTagForm(ada, name);
      expect(ada.screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });
});

describe('the list', () => {
  it('filters by category', async () => {
    const { ada } = await openPlaces([LUMEN, GARDEN]);
    await ada.press('Outdoors');
    expect(ada.screen.getByText(/^(Garden|Café Lumen)$/)).toHaveTextContent('Garden');
  });

  it('searches notes', async () => {
    const { ada } = await openPlaces([LUMEN, GARDEN]);
    await ada.fill('Search places', 'quiet');
    expect(ada.screen.getByText(/^(Garden|Café Lumen)$/)).toHaveTextContent('Garden');
  });

  it('names a sender who is no longer a connection', async () => {
    const { ada } = await openPlaces([ROOFTOP]);
    await ada.press('Want to go');
    expect(ada.screen.getByText('Café · From Cleo Tanaka')).toBeOnTheScreen();
  });

  it('stays on Want to go after a scan and a visit to another tab', async () => {
    const { ada } = await openPlaces();
    await scanCodes(ada, [LUMEN_CODE]);
    await ada.press('See my places');
    await ada.press('Home');
    await ada.press('Places');
    expect(ada.screen.getByRole('tab', { name: 'Want to go' })).toBeSelected();
  });
});

describe('a place', () => {
  it('shows an edit in the list', async () => {
    const { ada } = await openPlaces([LUMEN]);
    await ada.press('Café Lumen');
    await ada.press('Edit place');
    await ada.fill('Name', 'Lumen Bakery');
    await ada.press('Food');
    await ada.press('Save');
    await ada.press('Back');
    expect(ada.screen.getByRole('button', { name: 'Lumen Bakery' })).toHaveTextContent(/Food/);
  });

  it('is deleted after a confirmation', async () => {
    const { ada } = await openPlaces([LUMEN]);
    await ada.press('Café Lumen');
    await ada.press('Delete');
    expect(await ada.readRecords('places')).toHaveLength(1);
    await ada.press('Delete');
    expect(await ada.readRecords('places')).toEqual([]);
  });

  it('opens in the maps app', async () => {
    const { ada } = await openPlaces([GARDEN]);
    await ada.press('Garden');
    await ada.press('Open in Maps');
    expect(ada.fakes.linking.openedUrls).toEqual([
      'https://maps.apple.com/?ll=38.7076,-9.1365&q=Garden',
    ]);
  });

  it('moves to Been by "I’m here" only once the user is in range', async () => {
    const { ada } = await openPlaces([ROOFTOP]);
    ada.fakes.geolocation.setState(getPositionNorthOfStart(2_500));
    await ada.press('Want to go');
    await ada.press('Rooftop');
    await ada.press('I’m here');
    expect(ada.screen.getByText('You’re 2.4 km away')).toBeOnTheScreen();
    expect(await ada.readRecords('places')).toMatchObject([{ status: 'wantToGo' }]);

    ada.fakes.geolocation.setState(getPositionNorthOfStart(0));
    await ada.press('Try again');
    expect(await ada.readRecords('places')).toMatchObject([{ status: 'been' }]);
  });
});

describe('sharing', () => {
  it('shows a free user the Paywall', async () => {
    const { ada } = await openPlaces([LUMEN]);
    await ada.press('Café Lumen');
    await ada.press('Share');
    expect(ada.screen.getByRole('heading', { name: 'Wellmet Pro' })).toBeOnTheScreen();
  });

  it('tags, shares and receives with one location read and no network request', async () => {
    const world = createAppWorld();
    const ada = await world.launchApp('Ada Okafor', { isPro: true });
    const ben = await world.launchApp('Ben Lindqvist');
    const getRequestCounts = () =>
      [ada, ben].map(({ fakes }) => fakes.networkStatus.getRequestCount());
    const launchRequestCounts = getRequestCounts();

    await submitTagForm(ada, 'Kiosk');
    await showPlaceCode(ada, 'Kiosk', 'Cash only');
    await scanCodes(ben, await readQrParts(world, ada));
    await world.advance(60_000);
    expect(ben.screen.getByText('Added to Want to go')).toBeOnTheScreen();
    expect(getRequestCounts()).toEqual(launchRequestCounts);
    expect([ada, ben].map(({ fakes }) => fakes.geolocation.getReadCount())).toEqual([1, 0]);
  });

  it('says that a scanned place is already in Been', async () => {
    const { ada } = await openPlaces([LUMEN]);
    await scanCodes(ada, [LUMEN_CODE]);
    expect(ada.screen.getByText('Already in Been')).toBeOnTheScreen();
  });

  it('retries a scanned place that a full disk refused', async () => {
    const { ada } = await openPlaces();
    ada.fakes.disk.remainingWriteCount = 0;
    await scanCodes(ada, [LUMEN_CODE]);
    ada.fakes.disk.remainingWriteCount = Infinity;
    await ada.press('Try again');
    expect(ada.screen.getByText('Added to Want to go')).toBeOnTheScreen();
  });

  it.each([
    ['This code is from someone you blocked', LUMEN_CODE],
    ['That code is damaged', LUMEN_CODE.slice(0, -5)],
    ['Update Wellmet to read this', LUMEN_CODE.replace('wellmet:1', 'wellmet:2')],
  ])('says %j and saves nothing', async (message, code) => {
    const block = {
      id: getConnectionId('cleo'),
      peerUserId: 'cleo',
      displayName: 'Cleo Tanaka',
      createdAt: '2027-01-04T10:00:00.000Z',
    };
    const { ada } = await openPlaces([], { blocks: [block] });
    await scanCodes(ada, [code]);
    expect(ada.screen.getByText(message)).toBeOnTheScreen();
    expect(await ada.readRecords('places')).toEqual([]);
  });
});
