/** Epoch milliseconds in ascending order. */
type SortedTimes = Float64Array;

export function sortTimes(timesMs: readonly number[]): SortedTimes {
  return new Float64Array(timesMs).sort();
}

/** Counts the times at or before `limitMs`, by binary search. */
export function countTimesUntil(times: SortedTimes, limitMs: number): number {
  let lowIndex = 0;
  let highIndex = times.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if ((times[middleIndex] ?? Infinity) <= limitMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
