import { getConnectionId, type Place } from '@wellmet/core';
import {
  buildPlace,
  buildReceivedPlace,
  getPositionNorthOfStart,
} from '@wellmet/dev/sample-data/sample-places';
import {
  movePlaceToBeen,
  saveAsDifferentPlace,
  tagPlace,
} from '@wellmet/mobile/src/client/places/tag-place';
import { verifyLocation } from '@wellmet/mobile/src/client/places/verify-location';
import { describe, expect, it } from 'vitest';
import { createClientWorld } from '../support/client-world';

const NOW = '2027-01-07T12:00:00.000Z';
const FIELDS = { name: 'Kiosk', category: 'drinks', note: 'Cash only' };

async function startAda(places: Place[] = []) {
  const world = createClientWorld({ startMs: Date.parse(NOW) });
  const { account, fakes } = await world.startPhone('Ada Okafor', { records: { places } });
  return {
    world,
    account,
    fakes,
    getPlaces: account.records.places.getAll,
    tagHere: async () => tagPlace(account, FIELDS, await verifyLocation(account)),
  };
}

describe('verifyLocation', () => {
  it.each([{ accuracyMeters: 100 }, { ageMs: 30_000 }])('accepts a fix with %j', async (state) => {
    const { account, fakes } = await startAda();
    fakes.geolocation.setState(state);
    expect(await verifyLocation(account)).toEqual({ lat: 38.7076, lng: -9.1365, verifiedAt: NOW });
  });

  it.each([
    [{ accuracyMeters: 100.1 }, 'fixInaccurate', 1],
    [{ accuracyMeters: null }, 'fixInaccurate', 1],
    [{ ageMs: 30_001 }, 'fixStale', 1],
    [{ hasSignal: false }, 'fixUnavailable', 1],
    [{ isPrecise: false }, 'locationApproximate', 0],
    [{ isEnabled: false }, 'locationOff', 0],
  ])('rejects %j with %s after %d reads', async (state, code, readCount) => {
    const { account, fakes } = await startAda();
    fakes.geolocation.setState(state);
    await expect(verifyLocation(account)).rejects.toMatchObject({ code });
    expect(fakes.geolocation.getReadCount()).toBe(readCount);
  });

  it('requests an undetermined permission', async () => {
    const { account, fakes } = await startAda();
    fakes.geolocation.permission.status = 'undetermined';
    await verifyLocation(account);
    expect(fakes.geolocation.permission.dialogCount).toBe(1);
  });

  it('reports locationOff when iOS also reports the permission as blocked', async () => {
    const { account, fakes } = await startAda();
    fakes.geolocation.permission.status = 'blocked';
    fakes.geolocation.setState({ isEnabled: false });
    await expect(verifyLocation(account)).rejects.toMatchObject({ code: 'locationOff' });
  });

  it.each([
    [14_999, { lat: 38.7076 }],
    [15_001, { code: 'fixTimeout' }],
  ])('settles a read of %d ms within 15 s as %j', async (delayMs, expected) => {
    const { world, account, fakes } = await startAda();
    fakes.geolocation.setState({ delayMs });
    const result = verifyLocation(account).catch((error) => error);
    await world.clock.advance(15_000);
    expect(await result).toMatchObject(expected);
  });

  it('rejects a fix that arrives after a suspension, before the timeout has run', async () => {
    const { world, account, fakes } = await startAda();
    fakes.geolocation.setState({ delayMs: 2_000 });
    const result = verifyLocation(account).catch((error) => error);
    await world.clock.advance(1_000);
    fakes.clock.getNowMs = () => world.clock.getNowMs() + 600_000;
    await world.clock.advance(1_000);
    expect(await result).toMatchObject({ code: 'fixTimeout' });
  });

  it('rejects a fix that arrives in the background', async () => {
    const { world, account, fakes } = await startAda();
    fakes.geolocation.setState({ delayMs: 2_000 });
    const result = verifyLocation(account).catch((error) => error);
    await world.clock.advance(1_000);
    fakes.appLifecycle.setState('background');
    await world.clock.advance(1_000);
    expect(await result).toMatchObject({ code: 'fixInterrupted' });
  });
});

describe('tagPlace', () => {
  const lumen = buildReceivedPlace('Café Lumen', {
    ...getPositionNorthOfStart(149),
    note: 'Closed on Mondays',
  });
  const rooftop = buildReceivedPlace('Rooftop', getPositionNorthOfStart(20));

  it('saves a new place in Been at the fix', async () => {
    const { tagHere, getPlaces } = await startAda();
    await tagHere();
    expect(getPlaces()).toMatchObject([
      { ...FIELDS, status: 'been', lat: 38.7076, lng: -9.1365, verifiedAt: NOW },
    ]);
  });

  it('moves a Want to go place 149 m away to Been with its sender and every note', async () => {
    const { tagHere, getPlaces } = await startAda([lumen]);
    await tagHere();
    expect(getPlaces()).toMatchObject([
      {
        name: 'Café Lumen',
        status: 'been',
        verifiedAt: NOW,
        sharedByConnectionId: getConnectionId('cleo'),
        sharedMessage: 'Ask for the table by the window.',
        note: 'Closed on Mondays\n\nCash only',
      },
    ]);
  });

  it.each([
    ['a Want to go place 151 m away', { ...lumen, ...getPositionNorthOfStart(151) }],
    ['a Want to go place without coordinates', { ...lumen, lat: undefined, lng: undefined }],
    ['a Been place in range', buildPlace('Bakery')],
  ])('leaves %s unchanged', async (_description, place) => {
    const { tagHere, getPlaces } = await startAda([place]);
    await tagHere();
    expect(getPlaces()).toEqual([place, expect.objectContaining(FIELDS)]);
  });

  it('saves nothing while several places are in range', async () => {
    const { tagHere, getPlaces } = await startAda([lumen, rooftop]);
    expect(await tagHere()).toMatchObject({ type: 'ambiguous', candidates: [rooftop, lumen] });
    expect(getPlaces()).toEqual([lumen, rooftop]);
  });

  it('reverts the move for a different place', async () => {
    const { account, tagHere, getPlaces } = await startAda([lumen]);
    await saveAsDifferentPlace(account, await tagHere());
    expect(getPlaces()).toEqual([lumen, expect.objectContaining(FIELDS)]);
  });

  it('completes an interrupted revert without a duplicate', async () => {
    const { account, fakes, tagHere, getPlaces } = await startAda([lumen]);
    const result = await tagHere();
    fakes.disk.remainingWriteCount = 1;
    await expect(saveAsDifferentPlace(account, result)).rejects.toThrow();
    fakes.disk.remainingWriteCount = Infinity;
    await saveAsDifferentPlace(account, result);
    expect(getPlaces()).toEqual([lumen, expect.objectContaining(FIELDS)]);
  });

  it('rejects the choice of a place that was deleted meanwhile', async () => {
    const { account, tagHere } = await startAda([lumen, rooftop]);
    const { draft } = await tagHere();
    await account.records.places.delete(lumen.id);
    await expect(movePlaceToBeen(account, lumen.id, draft)).rejects.toMatchObject({
      code: 'placeDeleted',
    });
  });
});
