import { DAY_MS } from '../common';
import type { Connection } from '../connections/connection';

export const FOLLOW_UP_AFTER_DAYS = 30;

/** Ignores muting. An imported person qualifies only after an interaction since the import. */
export function canNeedFollowUp(connection: Connection): boolean {
  if (connection.creationSource !== 'import') return true;
  return Date.parse(connection.lastInteractionAt) > Date.parse(connection.createdAt);
}

export function getFollowUpDueMs(connection: Connection): number {
  return Date.parse(connection.lastInteractionAt) + FOLLOW_UP_AFTER_DAYS * DAY_MS;
}

/** The people with no interaction for 30 days, muted ones included, oldest interaction first. */
export function findFollowUps(connections: readonly Connection[], nowMs: number): Connection[] {
  return connections
    .filter(canNeedFollowUp)
    .map((connection) => ({ connection, dueMs: getFollowUpDueMs(connection) }))
    .filter(({ dueMs }) => dueMs <= nowMs)
    .sort((first, second) => first.dueMs - second.dueMs)
    .map(({ connection }) => connection);
}
