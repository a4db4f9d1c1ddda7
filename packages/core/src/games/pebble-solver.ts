import {
  canLiftFromJar,
  countMovablePebbles,
  getPebbleColorIndex,
  getTopRunLength,
  transferPebbles,
  type PebbleJar,
  type PebbleMove,
} from './pebble-jars';

/** Bounds the search time. */
const MAX_VISITED_COUNT = 2_000;

/** Arrangements that differ only in the order of their jars share a key. */
function getArrangementKey(jars: readonly PebbleJar[]): string {
  return jars
    .map((jar) => jar.map(getPebbleColorIndex).join(''))
    .sort()
    .join();
}

/**
 * The moves of a whole run that join it to another run or uncover another colour, longest result
 * first. None can be reversed by another, so consecutive hints never form a cycle.
 */
function listProductiveMoves(jars: readonly PebbleJar[]) {
  const candidates: { move: PebbleMove; count: number; score: number }[] = [];
  jars.forEach((source, fromIndex) => {
    if (!canLiftFromJar(source)) return;
    const count = getTopRunLength(source);
    jars.forEach((target, toIndex) => {
      const move = { fromIndex, toIndex };
      if (target.length === 0 && count === source.length) return;
      if (countMovablePebbles(jars, move) !== count) return;
      candidates.push({
        move,
        count,
        score: target.length === 0 ? 0 : count + getTopRunLength(target),
      });
    });
  });
  return candidates.sort((first, second) => second.score - first.score);
}

/** Depth-first search. Returns null when it finds no sequence of moves that sorts `initialJars`. */
export function solvePebbleJars(initialJars: readonly PebbleJar[]): PebbleMove[] | null {
  const visitedKeys = new Set<string>();

  function findSolution(jars: readonly PebbleJar[]): PebbleMove[] | null {
    if (!jars.some(canLiftFromJar)) return [];
    const key = getArrangementKey(jars);
    if (visitedKeys.has(key) || visitedKeys.size >= MAX_VISITED_COUNT) return null;
    visitedKeys.add(key);

    for (const { move, count } of listProductiveMoves(jars)) {
      const remainingMoves = findSolution(transferPebbles(jars, move, count));
      if (remainingMoves) return [move, ...remainingMoves];
    }
    return null;
  }

  return findSolution(initialJars);
}
