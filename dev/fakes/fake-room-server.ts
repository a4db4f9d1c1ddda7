import {
  CodedError,
  type PresenceEntry,
  type PresenceProfile,
  type RoomDetails,
} from '@wellmet/core';
import type { Unsubscribe } from '@wellmet/mobile/src/client/services/subscription';
import { createEmitter } from './emitter';
import type { FakeBillingServer } from './fake-billing-server';
import type { FakeServerEnvironment } from './fake-environment';

type StoredRoom = RoomDetails & { ownerId: string };

/** The `rooms` collection in memory. Its methods bypass the rules, as the Admin SDK does. */
export interface FakeRoomServer {
  /** Denies everything that requires Pro. */
  isRefusing: boolean;
  /** Whether the rules let `userId` read and join rooms. */
  hasAccess(userId: string | null): boolean;
  getRoom(roomId: string): StoredRoom | undefined;
  saveRoom(room: RoomDetails, ownerId: string): void;
  getEntries(roomId: string): PresenceEntry[];
  saveEntry(roomId: string, profile: PresenceProfile): void;
  recordHeartbeat(roomId: string, userId: string): void;
  deleteEntry(roomId: string, userId: string): void;
  /** Deletes the user's entries and the rooms that the user owns. */
  deleteRoomPresence(userId: string): void;
  onEntriesChange(listener: (roomId: string) => void): Unsubscribe;
  getListenerCount(): number;
}

export function createFakeRoomServer(
  { clock }: FakeServerEnvironment,
  billing: FakeBillingServer,
): FakeRoomServer {
  const roomsById = new Map<string, StoredRoom>();
  const entriesByRoomId = new Map<string, Map<string, PresenceEntry>>();
  const changes = createEmitter<string>();

  const server: FakeRoomServer = {
    isRefusing: false,
    hasAccess: (userId) => !server.isRefusing && userId !== null && billing.hasPro(userId),
    getRoom: (roomId) => roomsById.get(roomId),
    saveRoom: (room, ownerId) => void roomsById.set(room.roomId, { ...room, ownerId }),
    getEntries: (roomId) => [...(entriesByRoomId.get(roomId)?.values() ?? [])],
    saveEntry(roomId, profile) {
      const entries = entriesByRoomId.get(roomId) ?? new Map<string, PresenceEntry>();
      entries.set(profile.userId, { ...profile, lastSeenAtMs: clock.getNowMs() });
      entriesByRoomId.set(roomId, entries);
      changes.emit(roomId);
    },
    recordHeartbeat(roomId, userId) {
      const entry = entriesByRoomId.get(roomId)?.get(userId);
      if (!entry) throw new CodedError('not-found', `roomId ${roomId} has no userId ${userId}`);
      server.saveEntry(roomId, entry);
    },
    deleteEntry(roomId, userId) {
      if (entriesByRoomId.get(roomId)?.delete(userId)) changes.emit(roomId);
    },
    deleteRoomPresence(userId) {
      for (const roomId of entriesByRoomId.keys()) server.deleteEntry(roomId, userId);
      for (const room of roomsById.values()) {
        if (room.ownerId === userId) roomsById.delete(room.roomId);
      }
    },
    onEntriesChange: changes.subscribe,
    getListenerCount: changes.getListenerCount,
  };
  return server;
}
