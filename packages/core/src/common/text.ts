/** One instance, because `toLocaleString` builds a formatter on every call. */
const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** Counts Unicode code points, the unit of every user-facing length limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** `formatCount(1200, 'person', 'people')` returns "1,200 people". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}

/** Returns undefined for invalid JSON, so that the caller's schema rejects it like any bad value. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
