import { getConnectionId } from '@wellmet/core';
import { blockUser, unblockUser } from '@wellmet/mobile/src/client/blocking/block-user';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createExchangeWorld,
  editOwnCard,
  getBubbleNames,
  getConnections,
  getMeetups,
  getSavedCard,
  type ClientPhone,
} from '../../support/exchange-world';

let world: ReturnType<typeof createExchangeWorld>;
let ada: ClientPhone;
let ben: ClientPhone;
beforeEach(async () => {
  world = createExchangeWorld();
  ({ ada, ben } = await world.startConnectedPair());
});

const blockBen = () => blockUser(ada.account, { peerUserId: 'ben', displayName: 'Ben' });

describe('a block', () => {
  it('removes the bubble at once', async () => {
    await blockBen();
    expect(getBubbleNames(ada)).toEqual([]);
  });

  it('marks the connection and keeps its card', async () => {
    await blockBen();
    expect(getConnections(ada)).toMatchObject([
      { blocked: true, cardSnapshot: { displayName: 'Ben' } },
    ]);
  });

  it('withholds the preview from the blocked user', async () => {
    await blockBen();
    await ben.restart();
    await world.showCode(ben);
    await world.clock.advance(10_000);
    expect(getBubbleNames(ben)).toEqual([]);
  });

  it('answers their exchange as it answers an expired code', async () => {
    await blockBen();
    expect(await world.swapCards(ben, ada)).toBe('requestRejected');
    expect([...getMeetups(ada), ...getMeetups(ben)]).toEqual([]);
  });

  it('refuses an exchange whose link was open before the block', async () => {
    const scanCode = world.tapBubble(ben, ada);
    await world.clock.advance(2_000);
    await blockBen();
    expect(await world.settlePromise(scanCode())).toBe('requestRejected');
  });

  it('sends nothing when the user scans their code', async () => {
    await blockBen();
    const capture = world.radio.startCapture();
    expect(await world.swapCards(ada, ben)).toBe('peerBlocked');
    expect(capture).toEqual([]);
  });

  it('stops card refresh in both directions', async () => {
    await blockBen();
    await editOwnCard(ada, { headline: 'Founder' });
    await editOwnCard(ben, { headline: 'Designer' });
    await world.clock.advance(20_000);
    expect([getSavedCard(ada).version, getSavedCard(ben).version]).toEqual([1, 1]);
  });

  it('survives deleting the connection and a restart', async () => {
    await blockBen();
    await ada.account.records.connections.delete(getConnectionId('ben'));
    await ada.restart();
    await world.showCode(ada);
    expect(await world.swapCards(ben, ada)).toBe('requestRejected');
  });

  it('holds when the app is killed after its first write', async () => {
    ada.fakes.disk.remainingWriteCount = 1;
    await expect(blockBen()).rejects.toMatchObject({ code: 'storageFailed' });
    await ada.restart();
    await world.showCode(ada);
    expect(await world.swapCards(ben, ada)).toBe('requestRejected');
  });
});

describe('unblocking', () => {
  beforeEach(async () => {
    await blockBen();
    await unblockUser(ada.account, 'ben');
  });

  it('restores the bubble', () => {
    expect(getBubbleNames(ada)).toEqual(['Ben']);
  });

  it('restores the connection', () => {
    expect(getConnections(ada)).toMatchObject([{ blocked: false }]);
  });

  it('allows an exchange', async () => {
    expect(await world.swapCards(ben, ada)).toBe('metAgain');
  });
});
