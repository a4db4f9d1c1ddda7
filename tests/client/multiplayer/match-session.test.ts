import { BOX_GRID_LINES, gameInviteSchema, MINUTE_MS } from '@wellmet/core';
import { blockUser } from '@wellmet/mobile/src/client/blocking/block-user';
import { createDuelRounds } from '@wellmet/mobile/src/client/multiplayer/duel-rounds';
import { beforeEach, describe, expect, it } from 'vitest';
import type { ClientPhone } from '../../support/exchange-world';
import {
  createMultiplayerWorld,
  DELIVERY_MS,
  getMatch,
  getMatchStatus,
  getSession,
} from '../../support/multiplayer-world';

let world: ReturnType<typeof createMultiplayerWorld>;
let ada: ClientPhone;
let ben: ClientPhone;

beforeEach(async () => {
  world = createMultiplayerWorld();
  ({ ada, ben } = await world.startPair());
});

describe('a match', () => {
  beforeEach(() => world.startMatch(ada, ben));

  it('stays connected without moves, beyond the end of discoverable mode', async () => {
    await world.clock.advance(31 * MINUTE_MS);
    expect([ada, ben].map(getMatchStatus)).toEqual(['connected', 'connected']);
  });

  it.each([
    ['leaves', () => getSession(ben).leaveMatch()],
    ['goes out of range', () => ben.fakes.bluetooth.setInRange(false)],
    ['switches to another app', () => ben.fakes.appLifecycle.setState('background')],
    ['signs out', () => ben.account.close()],
    ['blocks the user', () => blockUser(ben.account, { peerUserId: 'ada', displayName: 'Ada' })],
  ])('ends within 5 s, without a winner, when the opponent %s', async (_description, endMatch) => {
    await endMatch();
    await world.clock.advance(5_000);
    expect(getSession(ada).store.getState()).toMatchObject({
      status: 'opponentLeft',
      match: { winCounts: { host: 0, guest: 0 } },
    });
  });

  it('ends 5 s after the last message on a stalled link', async () => {
    ben.fakes.bluetooth.setStalled(true);
    const elapsedMs = await world.clock.advanceUntil(
      () => getMatchStatus(ada) === 'opponentLeft',
      MINUTE_MS,
    );
    expect(elapsedMs).toBe(5_000);
  });

  it('sends no move that is out of turn', async () => {
    getSession(ada).submitAction({ type: 'drawLine', lineIndex: 0 });
    await world.clock.advance(DELIVERY_MS);
    expect([getMatchStatus(ben), getMatch(ben).game.lastLineIndex]).toEqual(['connected', null]);
  });
});

describe('a faulty guest', () => {
  const drawLine = (lineIndex: unknown) => ({ type: 'drawLine', lineIndex });

  it.each([
    ['two moves in one turn', [drawLine(0), drawLine(1)]],
    ['a line outside the board', [drawLine(49)]],
    ['a line index that is not a number', [drawLine('0')]],
    ['a move of the other game', [{ type: 'reportTap', roundIndex: 0, tap: null }]],
    ['a rematch request during the game', [{ type: 'requestRematch' }]],
  ])('ends the match by sending %s', async (_description, actions) => {
    ben.account.nearby.handleSessions(gameInviteSchema, async (session) => {
      await session.sendMessage({ type: 'gameAccept' });
      for (const action of actions) await session.sendMessage({ type: 'gameAction', action });
      await session.closed;
    });
    await world.deliverInvitation(ada, ben);
    expect(getMatchStatus(ada)).toBe('opponentLeft');
  });
});

describe('a rematch', () => {
  async function requestRematch(...phones: ClientPhone[]) {
    for (const phone of phones) getSession(phone).submitAction({ type: 'requestRematch' });
    await world.clock.advance(DELIVERY_MS);
  }

  beforeEach(async () => {
    await world.startMatch(ada, ben);
    for (const lineIndex of BOX_GRID_LINES.keys()) {
      const phone = getMatch(ada).game.currentPlayer === 'host' ? ada : ben;
      getSession(phone).submitAction({ type: 'drawLine', lineIndex });
      await world.clock.advance(DELIVERY_MS);
    }
  });

  it('does not start on one request', async () => {
    await requestRematch(ada, ada);
    expect(getMatch(ben)).toMatchObject({ gameIndex: 0, rematchRequester: 'host' });
  });

  it('starts once when the two requests cross', async () => {
    await requestRematch(ada, ben);
    expect([ada, ben].map((phone) => getMatch(phone).gameIndex)).toEqual([1, 1]);
  });

  it('gives the host the first move', async () => {
    await requestRematch(ada, ben);
    expect(getMatch(ben).game.currentPlayer).toBe('host');
  });

  it('keeps the win counts', async () => {
    await requestRematch(ada, ben);
    expect(getMatch(ben).winCounts).toEqual({ host: 1, guest: 0 });
  });
});

describe('duel rounds', () => {
  const COUNTDOWN_MS = 1_800;
  let rounds: ReturnType<typeof createDuelRounds>;
  let stopRounds: () => void;

  async function readDeliveredTaps() {
    await world.clock.advance(DELIVERY_MS);
    return getMatch(ben).game.round.taps;
  }

  beforeEach(async () => {
    await world.startMatch(ada, ben, 'oddShapeDuel');
    rounds = createDuelRounds(world.clock, getSession(ada));
    stopRounds = rounds.startRounds();
  });

  it('ignore a tap during the countdown', async () => {
    rounds.tapCell(3);
    expect(await readDeliveredTaps()).toEqual({});
  });

  it('report only the first tap, timed from the end of the countdown', async () => {
    await world.clock.advance(COUNTDOWN_MS + 640);
    rounds.tapCell(3);
    rounds.tapCell(4);
    expect(await readDeliveredTaps()).toEqual({ host: { cellIndex: 3, reactionMs: 640 } });
  });

  it('report no tap after 15 s', async () => {
    await world.clock.advance(COUNTDOWN_MS + 15_000);
    expect(await readDeliveredTaps()).toEqual({ host: null });
  });

  it('report no tap when stopped with the grid on screen', async () => {
    await world.clock.advance(COUNTDOWN_MS);
    stopRounds();
    expect(await readDeliveredTaps()).toEqual({ host: null });
  });

  it('continue with the next round after one was scored while they were stopped', async () => {
    await world.clock.advance(COUNTDOWN_MS);
    stopRounds();
    getSession(ben).submitAction({ type: 'reportTap', roundIndex: 0, tap: null });
    await world.clock.advance(DELIVERY_MS);
    rounds.startRounds();
    await world.clock.advance(5_000);
    expect(rounds.store.getState()).toMatchObject({ phase: 'search', round: { index: 1 } });
  });

  it('show no grid while stopped', async () => {
    stopRounds();
    await world.clock.advance(MINUTE_MS);
    expect(rounds.store.getState().phase).toBe('countdown');
  });
});
