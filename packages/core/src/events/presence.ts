import type { Block } from '../blocks/block';
import { HOUR_MS, MINUTE_MS } from '../common';
import type { Connection } from '../connections/connection';
import { foldSearchText, parseSearchTerms } from '../connections/search-text';

/** Every open listener is billed for each heartbeat. */
export const PRESENCE_HEARTBEAT_INTERVAL_MS = 15 * MINUTE_MS;
/** Long enough for a talk or a meal, because a backgrounded app sends no heartbeat. */
export const PRESENCE_MAX_AGE_MS = 2 * HOUR_MS;

export interface PresenceProfile {
  userId: string;
  displayName: string;
  /** A JPEG in THUMBNAIL_FORMAT. */
  photo?: Uint8Array;
}

export interface PresenceEntry extends PresenceProfile {
  /** The last heartbeat, in server time. */
  lastSeenAtMs: number;
}

export interface RoomAttendee extends PresenceProfile {
  /** `displayName` without case and accents. */
  nameKey: string;
  /** Defined when the user has already met this person. */
  connection?: Connection;
}

/**
 * Measures age from the newest heartbeat, so the phone's clock has no effect. `entries` includes
 * the viewer's own, which keeps that reference within one heartbeat interval of the server's time.
 */
export function excludeStaleEntries(entries: readonly PresenceEntry[]): PresenceEntry[] {
  const newestMs = entries.reduce((maxMs, entry) => Math.max(maxMs, entry.lastSeenAtMs), 0);
  return entries.filter((entry) => newestMs - entry.lastSeenAtMs < PRESENCE_MAX_AGE_MS);
}

interface RoomViewer {
  userId: string;
  blocks: readonly Block[];
  connectionsByUserId: ReadonlyMap<string | undefined, Connection>;
}

/** The other people in a room, by name, without stale entries and blocked users. */
export function listRoomAttendees(
  entries: readonly PresenceEntry[],
  viewer: RoomViewer,
): RoomAttendee[] {
  const hiddenUserIds = new Set([viewer.userId, ...viewer.blocks.map((block) => block.peerUserId)]);
  return excludeStaleEntries(entries)
    .filter(({ userId }) => !hiddenUserIds.has(userId))
    .map(({ userId, displayName, photo }) => ({
      userId,
      displayName,
      photo,
      nameKey: foldSearchText(displayName),
      connection: viewer.connectionsByUserId.get(userId),
    }))
    .sort(compareAttendees);
}

function compareAttendees(first: RoomAttendee, second: RoomAttendee): number {
  if (first.nameKey === second.nameKey) return first.userId < second.userId ? -1 : 1;
  return first.nameKey < second.nameKey ? -1 : 1;
}

export function searchRoomAttendees(
  attendees: readonly RoomAttendee[],
  query: string,
): RoomAttendee[] {
  const terms = parseSearchTerms(query);
  return attendees.filter(({ nameKey }) => terms.every((term) => nameKey.includes(term)));
}
