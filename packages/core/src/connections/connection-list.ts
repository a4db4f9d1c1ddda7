import type { Block } from '../blocks/block';
import type { Profile } from '../profile/profile';
import type { Connection } from './connection';
import type { Meetup } from './meetup';
import { foldSearchText } from './search-text';
import { getTagKey } from './tags';

export const CONNECTION_SORT_ORDERS = ['recent', 'name'] as const;
export type ConnectionSortOrder = (typeof CONNECTION_SORT_ORDERS)[number];

const nameSortKeys = new WeakMap<Profile, string>();

/** Compared with `<`, because `localeCompare` is too slow on Hermes for thousands of names. */
function getNameSortKey({ cardSnapshot }: Connection): string {
  let key = nameSortKeys.get(cardSnapshot);
  if (key === undefined) {
    key = foldSearchText(cardSnapshot.displayName);
    nameSortKeys.set(cardSnapshot, key);
  }
  return key;
}

/** `recent` puts the latest `lastInteractionAt` first; `name` ignores case and accents. */
export function sortConnections(
  connections: readonly Connection[],
  order: ConnectionSortOrder,
): Connection[] {
  const direction = order === 'name' ? 1 : -1;
  return connections
    .map((connection) => ({
      connection,
      key: order === 'name' ? getNameSortKey(connection) : connection.lastInteractionAt,
    }))
    .sort(({ key: first }, { key: second }) => {
      if (first < second) return -direction;
      return first > second ? direction : 0;
    })
    .map(({ connection }) => connection);
}

export function excludeBlockedConnections(
  connections: readonly Connection[],
  blocks: readonly Block[],
): Connection[] {
  const blockedUserIds = new Set<string | undefined>(blocks.map((block) => block.peerUserId));
  return connections.filter(
    (connection) => !connection.blocked && !blockedUserIds.has(connection.peerUserId),
  );
}

export function filterConnectionsByTag(
  connections: readonly Connection[],
  tag: string,
): Connection[] {
  const key = getTagKey(tag);
  const allSpellings = new Set(connections.flatMap((connection) => connection.tags));
  const spellings = [...allSpellings].filter((spelling) => getTagKey(spelling) === key);
  return connections.filter(({ tags }) => spellings.some((spelling) => tags.includes(spelling)));
}

/** The people first met at the event, and those met again there. */
export function filterConnectionsByEvent(
  connections: readonly Connection[],
  meetups: readonly Meetup[],
  eventId: string,
): Connection[] {
  const metAgainIds = new Set(
    meetups.filter((meetup) => meetup.eventId === eventId).map((meetup) => meetup.connectionId),
  );
  return connections.filter(
    (connection) => connection.eventId === eventId || metAgainIds.has(connection.id),
  );
}
