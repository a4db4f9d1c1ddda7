import { CARD_CHANGES } from '@wellmet/mobile/src/client/exchange/card-notices';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createExchangeWorld,
  createPhoto,
  editOwnCard,
  getConnections,
  getMeetups,
  getSavedCard,
  readSavedPhoto,
  type ClientPhone,
} from '../../support/exchange-world';

let world: ReturnType<typeof createExchangeWorld>;
let ada: ClientPhone;
let ben: ClientPhone;
beforeEach(async () => {
  world = createExchangeWorld();
  ({ ada, ben } = await world.startConnectedPair({ ben: { photo: createPhoto(2) } }));
});

const getChangedFields = () =>
  ada.account.localValues.get(CARD_CHANGES).flatMap(({ fieldNames }) => fieldNames);

async function editBensCard(fields: object, photo?) {
  await editOwnCard(ben, fields, photo);
  await world.clock.advance(10_000);
}

describe('card refresh', () => {
  it('fetches a newer card at a later contact, with no code on screen', async () => {
    await ada.restart();
    await ben.restart();
    await editOwnCard(ben, { headline: 'Founder' });
    await ada.account.nearby.discoverable.turnOn();
    await ben.account.nearby.discoverable.turnOn();
    await world.clock.advance(10_000);
    expect(getSavedCard(ada).headline).toBe('Founder');
  });

  it('counts as no meetup or interaction', async () => {
    const { lastInteractionAt } = getConnections(ada)[0];
    await editBensCard({ headline: 'Founder' });
    expect(getConnections(ada)).toMatchObject([
      { lastInteractionAt, cardSnapshot: { version: 2 } },
    ]);
    expect([...getMeetups(ada), ...getMeetups(ben)]).toEqual([]);
  });

  it('collects the changed fields across updates and restarts', async () => {
    await editBensCard({ headline: 'Founder' });
    await editBensCard({ emails: ['ben@example.com'] }, createPhoto(3));
    await ada.restart();
    expect(getChangedFields()).toEqual(['headline', 'emails', 'photo']);
  });

  it('shows no notice when a save changed nothing', async () => {
    await editBensCard({ emails: [] });
    expect(getSavedCard(ada).version).toBe(2);
    expect(getChangedFields()).toEqual([]);
  });

  it('keeps the photo when only text changed', async () => {
    await editBensCard({ headline: 'Founder' });
    expect(await readSavedPhoto(ada)).toEqual(createPhoto(2).photoBytes);
  });

  it('replaces the file of a changed photo', async () => {
    await editBensCard({}, createPhoto(3));
    expect([...ada.fakes.disk.files.values()]).toEqual([createPhoto(3).photoBytes]);
  });

  it('deletes a photo that its owner removed', async () => {
    await editBensCard({}, null);
    expect(getSavedCard(ada).photoUri).toBeUndefined();
    expect(ada.fakes.disk.files.size).toBe(0);
  });

  it('gives no update to someone whom the owner has deleted', async () => {
    await ben.account.records.connections.delete(getConnections(ben)[0].id);
    await editBensCard({ headline: 'Founder' });
    expect(getSavedCard(ada).version).toBe(1);
  });

  it('gives no update to a phone that only claims a connection’s user id', async () => {
    const records = { connections: [...getConnections(ada)] };
    const impostor = await world.startDiscoverablePhone('Ada Impostor', { records });
    await editBensCard({ headline: 'Founder' });
    await world.clock.advance(10_000);
    expect([ada, impostor].map((phone) => getSavedCard(phone).version)).toEqual([2, 1]);
  });

  it('uses no link while every card is current', async () => {
    const capture = world.radio.startCapture();
    await world.clock.advance(120_000);
    expect(capture).toEqual([]);
  });
});
