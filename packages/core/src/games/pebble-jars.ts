export const JAR_CAPACITY = 4;

/** Pebble ids from the bottom up. Each run of JAR_CAPACITY consecutive ids shares a colour. */
export type PebbleJar = readonly number[];

export interface PebbleMove {
  fromIndex: number;
  toIndex: number;
}

export function getPebbleColorIndex(pebbleId: number): number {
  return Math.floor(pebbleId / JAR_CAPACITY);
}

function getTopColorIndex(jar: PebbleJar): number | undefined {
  const pebbleId = jar.at(-1);
  return pebbleId === undefined ? undefined : getPebbleColorIndex(pebbleId);
}

/** How many pebbles of one colour lie together at the top of `jar`. */
export function getTopRunLength(jar: PebbleJar): number {
  const colorIndex = getTopColorIndex(jar);
  return (
    jar.length - 1 - jar.findLastIndex((pebbleId) => getPebbleColorIndex(pebbleId) !== colorIndex)
  );
}

export function isJarSorted(jar: PebbleJar): boolean {
  return getTopRunLength(jar) === JAR_CAPACITY;
}

export function canLiftFromJar(jar: PebbleJar): boolean {
  return jar.length > 0 && !isJarSorted(jar);
}

/** The top run moves, as far as it fits, into an empty jar or onto its own colour. 0 is illegal. */
export function countMovablePebbles(
  jars: readonly PebbleJar[],
  { fromIndex, toIndex }: PebbleMove,
): number {
  const source = jars[fromIndex];
  const target = jars[toIndex];
  if (!source || !target || fromIndex === toIndex) return 0;
  if (target.length > 0 && getTopColorIndex(target) !== getTopColorIndex(source)) return 0;
  if (!canLiftFromJar(source)) return 0;
  return Math.min(getTopRunLength(source), JAR_CAPACITY - target.length);
}

/** Moves `count` pebbles one by one, without checking the rules. */
export function transferPebbles(
  jars: readonly PebbleJar[],
  { fromIndex, toIndex }: PebbleMove,
  count: number,
): PebbleJar[] {
  const movedIds = (jars[fromIndex] ?? []).slice(-count).reverse();
  return jars.map((jar, index) => {
    if (index === fromIndex) return jar.slice(0, -count);
    return index === toIndex ? [...jar, ...movedIds] : jar;
  });
}
