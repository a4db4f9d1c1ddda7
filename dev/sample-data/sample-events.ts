import { HOUR_MS, toIsoDateTime, type EventRecord } from '@wellmet/core';

export const SAMPLE_ROOM_ID = '7GQ4MX2KD9';

/** An event of 8 hours, unless `durationMs` is given. The id defaults to the name in kebab case. */
export function buildEvent(
  name: string,
  startMs: number,
  { durationMs = 8 * HOUR_MS, ...overrides }: Partial<EventRecord> & { durationMs?: number } = {},
): EventRecord {
  return {
    id: name.toLowerCase().replace(/\s+/g, '-'),
    name,
    startAt: toIsoDateTime(startMs),
    endAt: toIsoDateTime(startMs + durationMs),
    active: true,
    ...overrides,
  };
}
