import {
  canLiftFromJar,
  countMovablePebbles,
  getPebbleColorIndex,
  getTopRunLength,
  transferPebbles,
  type PebbleJar,
  type PebbleMove,
} from './pebble-jars';

interface SearchNode {
  jars: readonly PebbleJar[];
  /** The moves from the initial arrangement to `jars`. */
  moves: PebbleMove[];
}

/** Arrangements that differ only in the order of their jars share a key. */
function getArrangementKey(jars: readonly PebbleJar[]): string {
  return jars
    .map((jar) => jar.map(getPebbleColorIndex).join(''))
    .sort()
    .join();
}

/** Sorted so that the move that forms the longest run is last. */
function listLegalMoves(jars: readonly PebbleJar[]) {
  const candidates: { move: PebbleMove; count: number; isSplit: boolean; score: number }[] = [];
  jars.forEach((source, fromIndex) => {
    if (!canLiftFromJar(source)) return;
    jars.forEach((target, toIndex) => {
      const move = { fromIndex, toIndex };
      const count = countMovablePebbles(jars, move);
      if (count === 0) return;
      const score = target.length === 0 ? 0 : count + getTopRunLength(target);
      candidates.push({ move, count, isSplit: count < getTopRunLength(source), score });
    });
  });
  return candidates.sort((first, second) => second.score - first.score).reverse();
}

/**
 * Returns null only if no sequence of legal moves sorts `initialJars`.
 *
 * A 0-1 breadth-first search for the solution that splits the fewest runs. Every cycle of moves
 * contains a split, so hints from consecutive solutions never form one.
 */
export function solvePebbleJars(initialJars: readonly PebbleJar[]): PebbleMove[] | null {
  const visitedKeys = new Set<string>();
  const deque: SearchNode[] = [{ jars: initialJars, moves: [] }];

  for (let node = deque.pop(); node; node = deque.pop()) {
    const { jars, moves } = node;
    if (!jars.some(canLiftFromJar)) return moves;
    const key = getArrangementKey(jars);
    if (visitedKeys.has(key)) continue;
    visitedKeys.add(key);

    for (const { move, count, isSplit } of listLegalMoves(jars)) {
      const nextNode = { jars: transferPebbles(jars, move, count), moves: [...moves, move] };
      if (isSplit) deque.unshift(nextNode);
      else deque.push(nextNode);
    }
  }
  return null;
}
