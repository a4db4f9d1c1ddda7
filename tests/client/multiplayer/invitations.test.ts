import { MINUTE_MS } from '@wellmet/core';
import { blockUser } from '@wellmet/mobile/src/client/blocking/block-user';
import { beforeEach, describe, expect, it } from 'vitest';
import type { ClientPhone } from '../../support/exchange-world';
import {
  createMultiplayerWorld,
  DELIVERY_MS,
  getMatch,
  getMatchStatus,
  getReceivedInvitation,
  getSentStatus,
  getSession,
  INVITE_MS,
  invitePlayer,
} from '../../support/multiplayer-world';

let world: ReturnType<typeof createMultiplayerWorld>;
let ada: ClientPhone;
let ben: ClientPhone;

beforeEach(async () => {
  world = createMultiplayerWorld();
  ({ ada, ben } = await world.startPair());
});

/** Sends from Ada's phone what a faulty app would. */
async function sendRawInvite(fields: object) {
  const session = await world.settlePromise(ada.account.nearby.openSession('ben'));
  const invite = {
    type: 'gameInvite',
    userId: 'ada',
    displayName: 'Ada',
    themeId: 'lagoon',
    gameId: 'boxClaim',
    seed: 1,
  };
  await session.sendMessage({ ...invite, ...fields });
  await world.clock.advance(DELIVERY_MS);
}

async function declineNewInvitation() {
  await world.deliverInvitation(ada, ben);
  ben.account.multiplayer.incoming.declineInvitation('declined');
  await world.clock.advance(DELIVERY_MS);
}

describe('an invitation', () => {
  it('names its sender and game', async () => {
    await world.deliverInvitation(ada, ben);
    expect(getReceivedInvitation(ben)).toMatchObject({
      gameId: 'boxClaim',
      opponent: { userId: 'ada', displayName: 'Ada' },
    });
  });

  it('starts the same match on both phones when accepted', async () => {
    await world.startMatch(ada, ben, 'oddShapeDuel');
    expect(getMatch(ada)).toEqual(getMatch(ben));
  });

  it('reports a decline to its sender', async () => {
    await declineNewInvitation();
    expect(getSentStatus(ada)).toBe('declined');
  });

  it('leaves no link open after a decline', async () => {
    await declineNewInvitation();
    expect(ada.fakes.bluetooth.getLinkCount()).toBe(0);
  });

  it.each([500, INVITE_MS])('is removed when cancelled after %d ms', async (delayMs) => {
    invitePlayer(ada, ben);
    await world.clock.advance(delayMs);
    ada.account.multiplayer.outgoing.clearInvitation();
    await world.clock.advance(INVITE_MS);
    expect([getSentStatus(ada), getReceivedInvitation(ben)]).toEqual([undefined, undefined]);
  });

  it('ends as opponentLeft when the accept crosses a cancel', async () => {
    await world.deliverInvitation(ada, ben);
    ada.account.multiplayer.outgoing.clearInvitation();
    ben.account.multiplayer.incoming.acceptInvitation();
    await world.clock.advance(DELIVERY_MS);
    expect([ada, ben].map(getMatchStatus)).toEqual([undefined, 'opponentLeft']);
  });

  it('is still open after 29 s', async () => {
    await world.deliverInvitation(ada, ben);
    await world.clock.advance(29_000);
    expect(getReceivedInvitation(ben)).toBeDefined();
  });

  it('expires on both phones after 30 s', async () => {
    await world.deliverInvitation(ada, ben);
    await world.clock.advance(30_000);
    expect([getSentStatus(ada), getReceivedInvitation(ben)]).toEqual(['unanswered', undefined]);
  });

  it('is delivered after two failed connects', async () => {
    ada.fakes.bluetooth.failNextConnects('status133', 2);
    invitePlayer(ada, ben);
    await world.clock.advance(8_000);
    expect(getReceivedInvitation(ben)).toBeDefined();
  });

  it('fails after 12 s when the recipient is out of range', async () => {
    ben.fakes.bluetooth.setInRange(false);
    invitePlayer(ada, ben);
    await world.clock.advance(12_000);
    expect(getSentStatus(ada)).toBe('unreachable');
  });

  it.each([{ gameId: 'chess' }, { seed: -1 }, { displayName: 'A'.repeat(500) }])(
    'is not shown with invalid fields (case %#)',
    async (fields) => {
      await sendRawInvite(fields);
      expect(getReceivedInvitation(ben)).toBeUndefined();
    },
  );

  it.each(['startMatch', 'deliverInvitation'])('fails with status busy after %s', async (step) => {
    const cleo = await world.startDiscoverablePhone('Cleo');
    await world.clock.advance(8_000);
    await world[step](ada, ben);
    await world.deliverInvitation(cleo, ben);
    expect(getSentStatus(cleo)).toBe('busy');
  });
});

describe('two people who invite each other', () => {
  const cases = [0, 5, 50, 500, 1_550, 3_000].flatMap((delayMs) => [
    { firstUserId: 'ada', delayMs },
    { firstUserId: 'ben', delayMs },
  ]);

  it.each(cases)(
    'start one match when $firstUserId is first by $delayMs ms',
    async ({ firstUserId, delayMs }) => {
      const [first, second] = firstUserId === 'ada' ? [ada, ben] : [ben, ada];
      invitePlayer(first, second);
      await world.clock.advance(delayMs);
      invitePlayer(second, first);
      await world.clock.advance(MINUTE_MS);

      expect([ada, ben].map(getMatchStatus)).toEqual(['connected', 'connected']);
      expect([ada, ben].map((phone) => getSession(phone).ownRole).sort()).toEqual([
        'guest',
        'host',
      ]);
      expect(ada.fakes.bluetooth.getLinkCount()).toBe(1);
    },
  );

  it('keep one invitation, unanswered, when the games differ', async () => {
    invitePlayer(ada, ben, 'boxClaim');
    invitePlayer(ben, ada, 'oddShapeDuel');
    await world.clock.advance(10_000);
    expect([ada, ben].map(getSentStatus)).toEqual(['waiting', undefined]);
    expect(getReceivedInvitation(ben).gameId).toBe('boxClaim');
  });
});

describe('unsolicited invitations', () => {
  it('are not shown from a blocked user', async () => {
    await blockUser(ben.account, { peerUserId: 'ada', displayName: 'Ada' });
    await world.deliverInvitation(ada, ben);
    expect([getSentStatus(ada), getReceivedInvitation(ben)]).toEqual(['unreachable', undefined]);
  });

  it('are removed when their sender is blocked', async () => {
    await world.deliverInvitation(ada, ben);
    await blockUser(ben.account, { peerUserId: 'ada', displayName: 'Ada' });
    await world.clock.advance(0);
    expect(getReceivedInvitation(ben)).toBeUndefined();
  });

  it('stop after five from changing user ids', async () => {
    const shownUserIds = [];
    for (const userId of ['u1', 'u2', 'u3', 'u4', 'u5', 'u6']) {
      await sendRawInvite({ userId });
      shownUserIds.push(getReceivedInvitation(ben)?.opponent.userId);
    }
    expect(shownUserIds).toEqual(['u1', 'u2', 'u3', 'u4', 'u5', undefined]);
  });

  describe('after two declines', () => {
    beforeEach(async () => {
      await declineNewInvitation();
      await declineNewInvitation();
    });

    it('fail with status busy without being shown', async () => {
      await world.deliverInvitation(ada, ben);
      expect([getSentStatus(ada), getReceivedInvitation(ben)]).toEqual(['busy', undefined]);
    });

    it('are shown again 10 minutes later', async () => {
      await world.clock.advance(10 * MINUTE_MS);
      await world.deliverInvitation(ada, ben);
      expect(getReceivedInvitation(ben)).toBeDefined();
    });

    it('are shown again once the two have played', async () => {
      await world.startMatch(ben, ada);
      getSession(ben).leaveMatch();
      await world.deliverInvitation(ada, ben);
      expect(getReceivedInvitation(ben)).toBeDefined();
    });
  });
});
