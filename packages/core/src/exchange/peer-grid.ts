import { foldSearchText, parseSearchTerms } from '../connections/search-text';

/** A user id, or null where a bubble has left. */
type PeerGridCell = string | null;

/** The weight of a new sample once a signal has 1 / MIN_SAMPLE_WEIGHT samples. */
const MIN_SAMPLE_WEIGHT = 0.1;

/** Two rows of bubbles. */
const MIN_GAP_COUNT_TO_COMPACT = 6;

export interface SmoothedSignal {
  rssi: number;
  sampleCount: number;
}

/** The mean of the first samples, then an exponential moving average. */
export function smoothSignal(previous: SmoothedSignal | undefined, rssi: number): SmoothedSignal {
  if (!previous) return { rssi, sampleCount: 1 };
  const sampleCount = previous.sampleCount + 1;
  const weight = Math.max(1 / sampleCount, MIN_SAMPLE_WEIGHT);
  return { rssi: previous.rssi + weight * (rssi - previous.rssi), sampleCount };
}

/**
 * A user who stays in `userIds` keeps their cell, so no bubble moves under a finger. New users
 * take the first free cells, in the order of `userIds`. Only a grid of mostly gaps is compacted,
 * as after a walk to another room, because its bubbles could otherwise all lie below the screen.
 */
export function assignPeerGridCells(
  previousCells: readonly PeerGridCell[],
  userIds: readonly string[],
): PeerGridCell[] {
  const cells = previousCells.map((cell) => (cell && userIds.includes(cell) ? cell : null));
  for (const userId of userIds) {
    if (cells.includes(userId)) continue;
    const freeIndex = cells.indexOf(null);
    cells[freeIndex === -1 ? cells.length : freeIndex] = userId;
  }
  while (cells.at(-1) === null) cells.pop();

  const gapCount = cells.length - userIds.length;
  const isMostlyGaps = gapCount >= MIN_GAP_COUNT_TO_COMPACT && gapCount > userIds.length;
  return isMostlyGaps ? [...userIds] : cells;
}

/** Ignores case and accents. Every word of `query` must occur in `displayName`. */
export function matchesPeerName(displayName: string, query: string): boolean {
  const name = foldSearchText(displayName);
  return parseSearchTerms(query).every((term) => name.includes(term));
}
