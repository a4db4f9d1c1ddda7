import { createPlacePayload, getConnectionId, type Place } from '@wellmet/core';
import { buildPlace, getPositionNorthOfStart } from '@wellmet/dev/sample-data/sample-places';
import { blockUser } from '@wellmet/mobile/src/client/blocking/block-user';
import { addMessageToNote, receivePlace } from '@wellmet/mobile/src/client/places/receive-place';
import { updatePlace } from '@wellmet/mobile/src/client/places/update-place';
import { expect, it } from 'vitest';
import { createClientWorld } from '../support/client-world';

const LUMEN = buildPlace('Café Lumen');
const SENDER = { fromUserId: 'ada', fromName: 'Ada Okafor', message: 'Try the buns.' };
const PAYLOAD = createPlacePayload(LUMEN, SENDER);

async function startAccount(places: Place[] = []) {
  const { account } = await createClientWorld().startPhone('Ben', { records: { places } });
  return { account, getPlaces: account.records.places.getAll };
}

it('adds the place to Want to go, unvisited, with its sender and message', async () => {
  const { account, getPlaces } = await startAccount();
  await receivePlace(account, PAYLOAD);
  expect(getPlaces()).toMatchObject([
    {
      name: 'Café Lumen',
      status: 'wantToGo',
      note: '',
      sharedByConnectionId: getConnectionId('ada'),
      sharedMessage: 'Try the buns.',
    },
  ]);
  expect(getPlaces()[0].verifiedAt).toBeUndefined();
});

it('adds one place for two simultaneous scans', async () => {
  const { account, getPlaces } = await startAccount();
  await Promise.all([receivePlace(account, PAYLOAD), receivePlace(account, PAYLOAD)]);
  expect(getPlaces()).toHaveLength(1);
});

it('changes nothing on a second scan after a rename and a visit', async () => {
  const { account, getPlaces } = await startAccount();
  const { placeId } = await receivePlace(account, PAYLOAD);
  await updatePlace(account, placeId, (place) => ({ ...place, name: 'Buns', status: 'been' }));
  expect(await receivePlace(account, PAYLOAD)).toEqual({ placeId, isNew: false });
  expect(getPlaces()).toMatchObject([{ name: 'Buns', status: 'been' }]);
});

it('recognises a place that the user tagged nearby under the same name', async () => {
  const ownPlace = buildPlace('cafe lumen', { id: 'own', ...getPositionNorthOfStart(60) });
  const { account, getPlaces } = await startAccount([ownPlace]);
  await receivePlace(account, PAYLOAD);
  expect(getPlaces()).toEqual([ownPlace]);
});

it('recognises a place that returns to its first tagger under another name', async () => {
  const recipient = await startAccount();
  await receivePlace(recipient.account, PAYLOAD);
  const payload = createPlacePayload(
    { ...LUMEN, ...recipient.getPlaces()[0], name: 'Buns' },
    SENDER,
  );
  const tagger = await startAccount([LUMEN]);
  expect(await receivePlace(tagger.account, payload)).toEqual({ placeId: LUMEN.id, isNew: false });
});

it.each([
  ['another name at the same position', buildPlace('Bakery')],
  ['the same name 2 km away', { ...LUMEN, id: 'own', ...getPositionNorthOfStart(2_000) }],
  ['the id that the code claims', buildPlace('Home', { id: LUMEN.id, lat: 59.3, lng: 18.1 })],
])('adds the place beside one with %s', async (_description, ownPlace) => {
  const { account, getPlaces } = await startAccount([ownPlace]);
  await receivePlace(account, PAYLOAD);
  expect(getPlaces()).toEqual([ownPlace, expect.objectContaining({ status: 'wantToGo' })]);
});

it.each(['../profiles/own', '__proto__', '.', '\ud83d'])(
  'stores the originId %j under a UUID',
  async (originId) => {
    const { account } = await startAccount();
    const { placeId } = await receivePlace(account, { ...PAYLOAD, originId });
    expect(placeId).toMatch(/^[0-9a-f-]{36}$/);
  },
);

it('adds a deleted place again', async () => {
  const { account, getPlaces } = await startAccount();
  await account.records.places.delete((await receivePlace(account, PAYLOAD)).placeId);
  await receivePlace(account, PAYLOAD);
  expect(getPlaces()).toHaveLength(1);
});

it('refuses a place from a blocked person', async () => {
  const { account, getPlaces } = await startAccount();
  await blockUser(account, { peerUserId: 'ada', displayName: 'Ada Okafor' });
  await expect(receivePlace(account, PAYLOAD)).rejects.toMatchObject({ code: 'senderBlocked' });
  expect(getPlaces()).toEqual([]);
});

it('appends the message of a known place to its note', async () => {
  const { account, getPlaces } = await startAccount([{ ...LUMEN, note: 'Cash only' }]);
  await addMessageToNote(account, LUMEN.id, PAYLOAD);
  expect(getPlaces()[0].note).toBe('Cash only\n\nAda Okafor: Try the buns.');
});
