import {
  isAcceptablePeerPhoto,
  roomDetailsSchema,
  THUMBNAIL_FORMAT,
  type PresenceEntry,
  type RoomDetails,
} from '@wellmet/core';
import {
  Bytes,
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  onSnapshot,
  serverTimestamp,
  setDoc,
  updateDoc,
  type DocumentSnapshot,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase/firestore';
import { ROOM_REQUEST_TIMEOUT_MS, type RoomPresence } from '../../client/services/room-presence';
import type { FirebaseClients } from './firebase-clients';
import { awaitRequest } from './request-timeout';

// firestore.rules enforces both document shapes.
interface RoomDocument {
  name: string;
  startAt: Timestamp;
  endAt: Timestamp;
}

interface EntryDocument {
  displayName: string;
  photo?: Bytes;
  /** Null in the user's own entry while a write to it is pending. */
  lastSeenAt: Timestamp | null;
}

function parseRoom(snapshot: DocumentSnapshot): RoomDetails | undefined {
  if (!snapshot.exists()) return undefined;
  const { name, startAt, endAt } = snapshot.data() as RoomDocument;
  return roomDetailsSchema.safeParse({
    roomId: snapshot.id,
    name,
    startAt: startAt.toDate().toISOString(),
    endAt: endAt.toDate().toISOString(),
  }).data;
}

function parseEntry(snapshot: QueryDocumentSnapshot): PresenceEntry | undefined {
  const entry = snapshot.data() as EntryDocument;
  if (!entry.lastSeenAt) return undefined;
  const photo = entry.photo?.toUint8Array();
  return {
    userId: snapshot.id,
    displayName: entry.displayName,
    photo: photo && isAcceptablePeerPhoto(photo, THUMBNAIL_FORMAT) ? photo : undefined,
    lastSeenAtMs: entry.lastSeenAt.toMillis(),
  };
}

function awaitRoomRequest<Result>(request: Promise<Result>): Promise<Result> {
  return awaitRequest(request, ROOM_REQUEST_TIMEOUT_MS);
}

export function createRoomPresence({ firestore }: FirebaseClients): RoomPresence {
  const getRoomReference = (roomId: string) => doc(firestore, 'rooms', roomId);
  const getEntryCollection = (roomId: string) => collection(getRoomReference(roomId), 'present');

  return {
    async saveRoom({ roomId, name, startAt, endAt }, ownerId) {
      const room = { ownerId, name, startAt: new Date(startAt), endAt: new Date(endAt) };
      await awaitRoomRequest(setDoc(getRoomReference(roomId), room));
    },
    async readRoom(roomId) {
      return parseRoom(await awaitRoomRequest(getDocFromServer(getRoomReference(roomId))));
    },
    async saveEntry(roomId, { userId, displayName, photo }) {
      const entry = {
        userId,
        displayName,
        photo: photo && Bytes.fromUint8Array(photo),
        joinedAt: serverTimestamp(),
        lastSeenAt: serverTimestamp(),
      };
      await awaitRoomRequest(setDoc(doc(getEntryCollection(roomId), userId), entry));
    },
    async sendHeartbeat(roomId, userId) {
      const changes = { lastSeenAt: serverTimestamp() };
      await awaitRoomRequest(updateDoc(doc(getEntryCollection(roomId), userId), changes));
    },
    async deleteEntry(roomId, userId) {
      await awaitRoomRequest(deleteDoc(doc(getEntryCollection(roomId), userId)));
    },
    watchEntries(roomId, { onEntries, onRefused }) {
      // Only changed documents are parsed, so one heartbeat does not decode every photo again.
      const entriesByUserId = new Map<string, PresenceEntry>();
      return onSnapshot(
        getEntryCollection(roomId),
        { includeMetadataChanges: true },
        (snapshot) => {
          for (const change of snapshot.docChanges()) {
            const entry = change.type === 'removed' ? undefined : parseEntry(change.doc);
            if (entry) entriesByUserId.set(entry.userId, entry);
            else entriesByUserId.delete(change.doc.id);
          }
          if (snapshot.metadata.fromCache) return onEntries(undefined);
          // A local write raises a snapshot even on a hanging network.
          if (!snapshot.metadata.hasPendingWrites) onEntries([...entriesByUserId.values()]);
        },
        onRefused,
      );
    },
  };
}
