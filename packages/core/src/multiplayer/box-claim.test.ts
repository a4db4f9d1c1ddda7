import { assert, expect, it } from 'vitest';
import { createGameRandom } from '../games/game-random';
import { BOX_GRID_LINES, createBoxClaim, drawBoxLine, type BoxClaim } from './box-claim';

/** The sides of the first two boxes. Line 25 is between them. */
const FIRST_BOX_OUTER_LINES = [0, 4, 24];
const SECOND_BOX_OUTER_LINES = [1, 5, 26];
const SHARED_LINE = 25;

/** The host starts, and each line is drawn by the player whose turn it is. */
function drawLines(lineIndexes: number[]): BoxClaim {
  return lineIndexes.reduce((game, lineIndex) => {
    const nextGame = drawBoxLine(game, game.currentPlayer, lineIndex);
    assert(nextGame, `lineIndex ${lineIndex} was rejected`);
    return nextGame;
  }, createBoxClaim('host'));
}

it('passes the turn after a line that closes no box', () => {
  expect(drawLines([0]).currentPlayer).toBe('guest');
});

it('gives a box to the player who draws its fourth side', () => {
  expect(drawLines([...FIRST_BOX_OUTER_LINES, SHARED_LINE]).boxOwners[0]).toBe('guest');
});

it('gives another turn for closing a box', () => {
  expect(drawLines([...FIRST_BOX_OUTER_LINES, SHARED_LINE]).currentPlayer).toBe('guest');
});

it('scores both boxes that one line closes', () => {
  const game = drawLines([...FIRST_BOX_OUTER_LINES, ...SECOND_BOX_OUTER_LINES, SHARED_LINE]);
  expect(game.scores).toEqual({ host: 2, guest: 0 });
});

it('rejects a line out of turn', () => {
  expect(drawBoxLine(drawLines([0]), 'host', 1)).toBeNull();
});

it('rejects a line that is already drawn', () => {
  expect(drawBoxLine(drawLines([0]), 'guest', 0)).toBeNull();
});

it.each([-1, 0.5, 49])('rejects lineIndex %d', (lineIndex) => {
  expect(drawBoxLine(createBoxClaim('host'), 'host', lineIndex)).toBeNull();
});

it('finishes with 20 claimed boxes, in each of 200 random line orders', () => {
  for (let seed = 0; seed < 200; seed += 1) {
    const { isFinished, scores } = drawLines(
      createGameRandom(seed, 1).shuffleItems([...BOX_GRID_LINES.keys()]),
    );
    expect([isFinished, scores.host + scores.guest]).toEqual([true, 20]);
  }
});
