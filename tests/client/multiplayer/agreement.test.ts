import {
  createGameRandom,
  HOUR_MS,
  MINUTE_MS,
  type GameRandom,
  type TwoPlayerGameId,
} from '@wellmet/core';
import { createDuelRounds } from '@wellmet/mobile/src/client/multiplayer/duel-rounds';
import { expect, it } from 'vitest';
import type { ClientPhone } from '../../support/exchange-world';
import { createMultiplayerWorld, getMatch, getSession } from '../../support/multiplayer-world';

const SEEDS = Array.from({ length: 25 }, (_, index) => index + 1);
const MAX_LATENCY_MS = 1_500;
const MIN_MTU = 23;

/** Ada hosts. Frames are delayed by 0 to MAX_LATENCY_MS, and Ben's clock is an hour ahead. */
async function startDelayedMatch(seed: number, gameId: TwoPlayerGameId) {
  const world = createMultiplayerWorld(seed);
  const random = createGameRandom(seed, 1);
  const { ada, ben } = await world.startPair({ ben: { clockOffsetMs: HOUR_MS } });
  world.radio.settings.hasJitter = true;
  if (seed % 2 === 0) world.radio.settings.mtu = MIN_MTU;
  await world.startMatch(ada, ben, gameId);

  function deliverHeldFrames() {
    ben.fakes.bluetooth.setStalled(false);
    ben.fakes.bluetooth.setStalled(true);
    world.clock.scheduleTimeout(deliverHeldFrames, random.getInteger(1, MAX_LATENCY_MS));
  }
  deliverHeldFrames();

  const isFinished = () => [ada, ben].every((phone) => getMatch(phone).game.isFinished);
  return {
    ada,
    ben,
    random,
    finishMatch: () => world.clock.advanceUntil(isFinished, 20 * MINUTE_MS),
  };
}

/** Taps a random free line at random times, also out of turn. */
function startBoxPlayer(phone: ClientPhone, random: GameRandom) {
  const { lineOwners } = getMatch(phone).game;
  const [lineIndex] = random.shuffleItems(
    [...lineOwners.keys()].filter((index) => !lineOwners[index]),
  );
  if (lineIndex === undefined) return;
  getSession(phone).submitAction({ type: 'drawLine', lineIndex });
  phone.fakes.clock.scheduleTimeout(() => startBoxPlayer(phone, random), random.getInteger(1, 600));
}

function startDuelPlayer(
  phone: ClientPhone,
  chooseTap: (roundIndex: number) => { reactionMs: number; isWrong?: boolean },
) {
  const { clock } = phone.fakes;
  const rounds = createDuelRounds(clock, getSession(phone));
  let cancelTap: (() => void) | undefined;
  rounds.store.subscribe(({ phase, round: { index, grid } }) => {
    cancelTap?.();
    if (phase !== 'search') return;
    const { reactionMs, isWrong } = chooseTap(index);
    const cellIndex = (grid.oddCellIndex + (isWrong ? 1 : 0)) % grid.cells.length;
    cancelTap = clock.scheduleTimeout(() => rounds.tapCell(cellIndex), reactionMs);
  });
  rounds.startRounds();
}

it.each(SEEDS)('ends Box Claim in the same state on both phones (seed %d)', async (seed) => {
  const { ada, ben, random, finishMatch } = await startDelayedMatch(seed, 'boxClaim');
  startBoxPlayer(ada, random);
  startBoxPlayer(ben, random);
  await finishMatch();
  expect(getMatch(ada)).toEqual(getMatch(ben));
});

it.each(SEEDS)('ends Odd Shape Duel in the same state on both phones (seed %d)', async (seed) => {
  const { ada, ben, random, finishMatch } = await startDelayedMatch(seed, 'oddShapeDuel');
  const chooseTap = () => ({
    reactionMs: random.getInteger(500, 800),
    isWrong: random.getInteger(1, 5) === 1,
  });
  startDuelPlayer(ada, chooseTap);
  startDuelPlayer(ben, chooseTap);
  await finishMatch();
  expect(getMatch(ada)).toEqual(getMatch(ben));
});

it.each(SEEDS)('scores Odd Shape Duel by reaction times alone (seed %d)', async (seed) => {
  const { ada, ben, finishMatch } = await startDelayedMatch(seed, 'oddShapeDuel');
  // In turn, Ben wins by 31 ms, ties twice at 30 ms and loses by 31 ms.
  const benReactionsMs = [569, 570, 630, 631];
  startDuelPlayer(ada, () => ({ reactionMs: 600 }));
  startDuelPlayer(ben, (roundIndex) => ({ reactionMs: benReactionsMs[roundIndex % 4] }));
  await finishMatch();
  expect(getMatch(ada).game).toMatchObject({
    scores: { host: 6, guest: 7 },
    previousRound: { index: 24 },
  });
});
