import { toIsoDateTime, type Connection, type Meetup, type Reminder } from '@wellmet/core';
import { createSeededRandom } from '../fakes/seeded-random';

/** A scheduled reminder with only its required fields. */
export function buildReminder(
  connectionId: string,
  dueMs: number,
  overrides: Partial<Reminder> = {},
): Reminder {
  return {
    id: `${connectionId}-${dueMs}`,
    connectionId,
    dueAt: toIsoDateTime(dueMs),
    repeat: 'none',
    note: '',
    state: 'scheduled',
    ...overrides,
  };
}

/** Meetups with random people, each between the day that they were met and `nowMs`. */
export function createSampleMeetups(
  connections: readonly Connection[],
  count: number,
  nowMs: number,
): Meetup[] {
  const { getFraction, pickItem } = createSeededRandom('meetups');
  return Array.from({ length: count }, (_, index) => {
    const { id, metAt } = pickItem(connections);
    const date = toIsoDateTime(nowMs - getFraction() * (nowMs - Date.parse(metAt)));
    return { id: `meetup-${index}`, connectionId: id, date, note: '' };
  });
}
