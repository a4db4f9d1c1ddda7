import { DAY_MS, getConnectionId } from '@wellmet/core';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  countRecords,
  createExchangeWorld,
  createPhoto,
  editOwnCard,
  getCode,
  getConnections,
  getSavedCard,
  readSavedPhoto,
} from '../../support/exchange-world';

let world: ReturnType<typeof createExchangeWorld>;
beforeEach(() => {
  world = createExchangeWorld();
});

describe('an exchange', () => {
  it('saves each card and identity key on the other phone', async () => {
    const { ada, ben } = await world.startPair({ ben: { card: { emails: ['ben@example.com'] } } });
    expect(await world.swapCards(ada, ben)).toBe('created');
    expect(getConnections(ada)).toMatchObject([
      {
        id: getConnectionId('ben'),
        creationSource: 'exchange',
        peerPublicKey: getCode(ben).identityPublicKey,
        cardSnapshot: { displayName: 'Ben', emails: ['ben@example.com'] },
      },
    ]);
    expect(getConnections(ben)).toMatchObject([
      { peerPublicKey: getCode(ada).identityPublicKey, cardSnapshot: { displayName: 'Ada' } },
    ]);
  });

  it('takes under 150 ms once the link is prepared', async () => {
    const { ada, ben } = await world.startPair();
    const scanCode = world.tapBubble(ada, ben);
    await world.clock.advance(2_000);
    scanCode();
    await world.clock.advance(150);
    expect(getConnections(ada)).toHaveLength(1);
  });

  it('logs one meetup on each phone when it is repeated', async () => {
    const { ada, ben } = await world.startConnectedPair();
    expect(await world.swapCards(ben, ada)).toBe('metAgain');
    expect(countRecords(ada)).toEqual({ connections: 1, meetups: 1 });
    expect(countRecords(ben)).toEqual({ connections: 1, meetups: 1 });
  });

  it('updates the card and keeps the notes when it is repeated', async () => {
    const { ada, ben } = await world.startConnectedPair();
    await ben.account.records.connections.save({ ...getConnections(ben)[0], notes: 'Robots' });
    ada.account.nearby.discoverable.turnOff();
    await editOwnCard(ada, { headline: 'Founder' });
    await world.swapCards(ada, ben);
    expect(getConnections(ben)).toMatchObject([
      { notes: 'Robots', cardSnapshot: { headline: 'Founder' } },
    ]);
  });

  it('never replaces a card with a lower version', async () => {
    const { ada, ben } = await world.startConnectedPair();
    const cardSnapshot = { ...getSavedCard(ada), version: 5, headline: 'From his other phone' };
    await ada.account.records.connections.save({ ...getConnections(ada)[0], cardSnapshot });
    await world.swapCards(ada, ben);
    expect(getSavedCard(ada).headline).toBe('From his other phone');
  });

  it.each([DAY_MS, -DAY_MS])('succeeds with clocks %i ms apart', async (clockOffsetMs) => {
    const { ada, ben } = await world.startPair({ ben: { clockOffsetMs } });
    expect(await world.swapCards(ada, ben)).toBe('created');
  });

  it('does not make the scanner discoverable', async () => {
    const ben = await world.startDiscoverablePhone('Ben');
    const ada = await world.startPhone('Ada');
    expect(await world.swapCards(ada, ben)).toBe('created');
    expect(ada.fakes.bluetooth.getAdvertisementId()).toBeUndefined();
  });

  it('closes the prepared link when the user leaves', async () => {
    const { ada, ben } = await world.startPair();
    const exchange = ada.account.nearby.prepareExchange('ben');
    await world.clock.advanceUntil(() => ben.fakes.bluetooth.getLinkCount() === 1, 2_000);
    exchange.close();
    expect(ben.fakes.bluetooth.getLinkCount()).toBe(0);
  });

  it('frees a prepared link after 60 s', async () => {
    const { ada, ben } = await world.startPair();
    world.tapBubble(ada, ben);
    await world.clock.advance(61_000);
    expect(ben.fakes.bluetooth.getLinkCount()).toBe(0);
  });

  it('reconnects for a scan more than 60 s after the tap', async () => {
    const { ada, ben } = await world.startPair();
    const scanCode = world.tapBubble(ada, ben);
    await world.clock.advance(61_000);
    expect(await world.settlePromise(scanCode())).toBe('created');
  });
});

describe('an exchange that is prepared before its peer has a bubble', () => {
  async function searchForBen() {
    const ben = await world.startDiscoverablePhone('Ben', { photo: createPhoto(2) });
    const ada = await world.startPhone('Ada');
    const exchange = ada.account.nearby.prepareExchange(ben.userId);
    await world.clock.advance(10_000);
    return { ada, ben, exchange };
  }

  it('lets the thumbnail arrive', async () => {
    const { ada } = await searchForBen();
    const [peer] = ada.account.nearby.discovery.store.getState().peers;
    expect(peer.thumbnailDataUri).toBeDefined();
  });

  it('connects before the user confirms it', async () => {
    const { ada, ben, exchange } = await searchForBen();
    void exchange.confirmExchange(getCode(ben));
    await world.clock.advance(150);
    expect(getConnections(ada)).toHaveLength(1);
  });
});

describe('the photos', () => {
  const withPhotos = { ada: { photo: createPhoto(1) }, ben: { photo: createPhoto(2) } };

  it.each([23, 185, 517])('follow the cards at MTU %i', async (mtu) => {
    world.radio.settings.mtu = mtu;
    const { ada, ben } = await world.startPair(withPhotos);
    await world.swapCards(ada, ben);
    await world.clock.advanceUntil(() => ada.fakes.bluetooth.getLinkCount() === 0, 20_000);
    expect(await readSavedPhoto(ada)).toEqual(createPhoto(2).photoBytes);
    expect(await readSavedPhoto(ben)).toEqual(createPhoto(1).photoBytes);
  });

  it('are fetched at the next contact after a dropped link', async () => {
    const { ada, ben } = await world.startPair(withPhotos);
    await world.swapCards(ada, ben);
    ada.fakes.bluetooth.killApp();
    await ada.restart();
    expect(await readSavedPhoto(ada)).toBeNull();

    await world.showCode(ada);
    await world.clock.advance(20_000);
    expect(await readSavedPhoto(ada)).toEqual(createPhoto(2).photoBytes);
    expect(await readSavedPhoto(ben)).toEqual(createPhoto(1).photoBytes);
  });

  it('are not sent again in a repeated exchange', async () => {
    const { ada, ben } = await world.startConnectedPair(withPhotos);
    const capture = world.radio.startCapture();
    await world.swapCards(ada, ben);
    await world.clock.advance(5_000);
    expect(capture.reduce((byteCount, { bytes }) => byteCount + bytes.length, 0)).toBeLessThan(
      2_000,
    );
  });
});

describe('the exchange code', () => {
  it('is replaced after 60 s', async () => {
    const ben = await world.startDiscoverablePhone('Ben');
    const { nonce } = getCode(ben);
    await world.clock.advance(59_999);
    expect(getCode(ben).nonce).toBe(nonce);
    await world.clock.advance(1);
    expect(getCode(ben).nonce).not.toBe(nonce);
  });

  it.each([
    [119_000, 'created'],
    [120_000, 'requestRejected'],
  ])('at the age of %i ms, after My QR closed, gives %s', async (ageMs, expectedOutcome) => {
    const ada = await world.startDiscoverablePhone('Ada');
    const ben = await world.startPhone('Ben');
    const hideCode = await world.showCode(ben);
    const payload = getCode(ben);
    hideCode();
    await world.clock.advance(ageMs - 2_000);
    const scanCode = world.tapBubble(ada, ben);
    await world.clock.advance(2_000);
    expect(await world.settlePromise(scanCode(payload))).toBe(expectedOutcome);
  });

  it('is not issued while My QR is closed', async () => {
    const { account } = await world.startPhone('Ben');
    await account.nearby.discoverable.turnOn();
    await world.clock.advance(1_000);
    expect(account.nearby.codes.getValidNonces()).toEqual([]);
  });

  it('is invalid once discoverable mode has been off', async () => {
    const { ada, ben } = await world.startPair();
    const payload = getCode(ben);
    ben.account.nearby.discoverable.turnOff();
    await world.showCode(ben);
    expect(await world.swapCards(ada, ben, payload)).toBe('requestRejected');
  });

  it('is withdrawn while Bluetooth is off', async () => {
    const ben = await world.startDiscoverablePhone('Ben');
    ben.fakes.bluetooth.setPoweredOn(false);
    expect(getCode(ben)).toBeUndefined();
  });
});

describe('the identity key', () => {
  it('does not exist before its first use', async () => {
    const ada = await world.startPhone('Ada');
    expect(ada.account.records.identities.getAll()).toEqual([]);
  });

  it('survives a restart', async () => {
    const ben = await world.startDiscoverablePhone('Ben');
    const { identityPublicKey } = getCode(ben);
    await ben.restart();
    await world.showCode(ben);
    expect(getCode(ben).identityPublicKey).toBe(identityPublicKey);
  });

  it('is the oldest one when sync delivers a second', async () => {
    const oldPhone = await world.startDiscoverablePhone('Ben');
    await world.clock.advance(1_000);
    const newPhone = await world.startDiscoverablePhone('Ben');
    await newPhone.account.records.identities.saveMany(
      oldPhone.account.records.identities.getAll(),
    );
    await world.clock.advance(0);
    expect(getCode(newPhone).identityPublicKey).toBe(getCode(oldPhone).identityPublicKey);
  });
});
