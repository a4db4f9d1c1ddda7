import { startOfDay } from 'date-fns/startOfDay';
import { HOUR_MS, toIsoDateTime } from '../common';
import type { Connection } from './connection';
import type { Meetup } from './meetup';

/** An evening often ends after midnight, so a day's entries are listed for this long after it. */
const AFTER_MIDNIGHT_GRACE_MS = 4 * HOUR_MS;

export interface EveningNoteEntry {
  connection: Connection;
  /** When the user met this person today. */
  seenAt: string;
}

/** The people met today who have no note yet, in the order in which the user met them. */
export function getEveningNoteEntries(
  connections: readonly Connection[],
  meetups: readonly Meetup[],
  nowMs: number,
): EveningNoteEntry[] {
  const dayStart = toIsoDateTime(startOfDay(nowMs - AFTER_MIDNIGHT_GRACE_MS).getTime());
  const meetupDateByConnectionId = new Map(
    meetups
      .filter(({ date, note }) => date >= dayStart && note === '')
      .map(({ connectionId, date }) => [connectionId, date]),
  );

  const entries: EveningNoteEntry[] = [];
  for (const connection of connections) {
    const isNew = connection.metAt >= dayStart && connection.creationSource !== 'import';
    const seenAt = isNew ? connection.metAt : meetupDateByConnectionId.get(connection.id);
    if (seenAt && connection.notes.trim() === '') entries.push({ connection, seenAt });
  }
  return entries.sort((first, second) => Date.parse(first.seenAt) - Date.parse(second.seenAt));
}
