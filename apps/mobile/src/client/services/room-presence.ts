import type { PresenceEntry, PresenceProfile, RoomDetails } from '@wellmet/core';
import type { Unsubscribe } from './subscription';

export const ROOM_REQUEST_TIMEOUT_MS = 8_000;

export interface PresenceListener {
  /** The room's entries as the server has them, or undefined while only a cached copy is known. */
  onEntries(entries: readonly PresenceEntry[] | undefined): void;
  /** The server refused the listener, which has ended. */
  onRefused(): void;
}

/**
 * A request rejects with the code `permission-denied`, or with `unavailable` after at most
 * ROOM_REQUEST_TIMEOUT_MS. A write that timed out can still be applied later, in call order.
 */
export interface RoomPresence {
  saveRoom(room: RoomDetails, ownerId: string): Promise<void>;
  /** Resolves with undefined when the server has no such room. */
  readRoom(roomId: string): Promise<RoomDetails | undefined>;
  saveEntry(roomId: string, profile: PresenceProfile): Promise<void>;
  /** Rejects when the entry does not exist. */
  sendHeartbeat(roomId: string, userId: string): Promise<void>;
  deleteEntry(roomId: string, userId: string): Promise<void>;
  /** Reconnects by itself. On a hanging network it reports nothing. */
  watchEntries(roomId: string, listener: PresenceListener): Unsubscribe;
}
