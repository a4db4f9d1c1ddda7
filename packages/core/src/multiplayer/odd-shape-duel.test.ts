import { assert, expect, it } from 'vitest';
import {
  createDuelTap,
  createOddShapeDuel,
  getDuelDeadlineMs,
  reportDuelTap,
  type DuelTap,
  type OddShapeDuel,
} from './odd-shape-duel';
import type { PlayerRole } from './players';

const NEW_DUEL = createOddShapeDuel(1);
const WRONG_TAP = { cellIndex: (NEW_DUEL.round.grid.oddCellIndex + 1) % 12, reactionMs: 100 };

function createCorrectTap(reactionMs: number, duel = NEW_DUEL): DuelTap {
  return { cellIndex: duel.round.grid.oddCellIndex, reactionMs };
}

function applyTap(duel: OddShapeDuel, player: PlayerRole, tap: DuelTap | null): OddShapeDuel {
  const nextDuel = reportDuelTap(duel, player, { roundIndex: duel.round.index, tap });
  assert(nextDuel, `the report of player ${player} was rejected`);
  return nextDuel;
}

function playRound(hostTap: DuelTap | null, guestTap: DuelTap | null, duel = NEW_DUEL) {
  return applyTap(applyTap(duel, 'host', hostTap), 'guest', guestTap);
}

function winRoundsAsHost(roundCount: number): OddShapeDuel {
  let duel = NEW_DUEL;
  while (duel.round.index < roundCount) duel = playRound(createCorrectTap(500, duel), null, duel);
  return duel;
}

it.each([
  { hostMs: 500, guestMs: 531, expectedScores: { host: 1, guest: 0 } },
  { hostMs: 500, guestMs: 530, expectedScores: { host: 0, guest: 0 } },
  { hostMs: 530, guestMs: 500, expectedScores: { host: 0, guest: 0 } },
  { hostMs: 531, guestMs: 500, expectedScores: { host: 0, guest: 1 } },
])(
  'scores $hostMs ms against $guestMs ms as $expectedScores',
  ({ hostMs, guestMs, expectedScores }) => {
    expect(playRound(createCorrectTap(hostMs), createCorrectTap(guestMs)).scores).toEqual(
      expectedScores,
    );
  },
);

it('gives the point to a slow correct tap over a fast wrong one', () => {
  expect(playRound(WRONG_TAP, createCorrectTap(9_000)).scores).toEqual({ host: 0, guest: 1 });
});

it('gives no point when neither player taps the odd shape', () => {
  expect(playRound(WRONG_TAP, null).scores).toEqual({ host: 0, guest: 0 });
});

it('reaches the same state whichever report comes first', () => {
  const [hostTap, guestTap] = [createCorrectTap(700), createCorrectTap(400)];
  const guestFirst = applyTap(applyTap(NEW_DUEL, 'guest', guestTap), 'host', hostTap);
  expect(guestFirst).toEqual(playRound(hostTap, guestTap));
});

it('finishes at 7 points', () => {
  expect([6, 7].map((roundCount) => winRoundsAsHost(roundCount).isFinished)).toEqual([false, true]);
});

it.each([
  ['a second report for one round', applyTap(NEW_DUEL, 'host', null), 0, null],
  ['a report for a later round', NEW_DUEL, 1, null],
  ['a tap outside the grid', NEW_DUEL, 0, { cellIndex: 12, reactionMs: 500 }],
  ['a report after the last round', winRoundsAsHost(7), 7, null],
])('rejects %s', (_description, duel, roundIndex, tap) => {
  expect(reportDuelTap(duel, 'host', { roundIndex, tap })).toBeNull();
});

it('sets the deadline just past the tie margin of a correct tap', () => {
  expect(getDuelDeadlineMs(applyTap(NEW_DUEL, 'host', createCorrectTap(500)).round, 'guest')).toBe(
    531,
  );
});

it('keeps the 15 s deadline after a wrong tap', () => {
  expect(getDuelDeadlineMs(applyTap(NEW_DUEL, 'host', WRONG_TAP).round, 'guest')).toBe(15_000);
});

it('clamps a reaction time to the range that the peer accepts', () => {
  expect([-40, 15_200].map((elapsedMs) => createDuelTap(0, elapsedMs).reactionMs)).toEqual([
    0, 15_000,
  ]);
});
