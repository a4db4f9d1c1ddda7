import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@wellmet/core';
import { createUniqueRoomId } from '@wellmet/dev/sample-data/seed-room';
import {
  cleanUpRooms,
  deleteUnchangedDocuments,
} from '@wellmet/functions/src/rooms/clean-up-rooms';
import { deleteRoomPresence } from '@wellmet/functions/src/rooms/delete-room-presence';
import { getFirestore } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';
import indexConfig from '../../firestore.indexes.json';

async function writeDocument(path: string, data: object) {
  const reference = getFirestore().doc(path);
  await reference.set(data);
  return reference;
}

function writeEntry({ userId = randomUUID(), roomId = createUniqueRoomId(), ageMs = 0 }) {
  const lastSeenAt = new Date(Date.now() - ageMs);
  return writeDocument(`rooms/${roomId}/present/${userId}`, { userId, lastSeenAt });
}

function writeRoom({ ownerId = randomUUID(), endedAgoMs = 0 }) {
  const endAt = new Date(Date.now() - endedAgoMs);
  return writeDocument(`rooms/${createUniqueRoomId()}`, { ownerId, endAt });
}

async function readExistence(references) {
  return (await getFirestore().getAll(...references)).map(({ exists }) => exists);
}

describe('cleanUpRooms', () => {
  it('deletes only the entries without a heartbeat for 2 hours', async () => {
    const entries = [
      await writeEntry({ ageMs: 115 * MINUTE_MS }),
      await writeEntry({ ageMs: 2 * HOUR_MS }),
    ];
    await cleanUpRooms.run({});
    expect(await readExistence(entries)).toEqual([true, false]);
  });

  it('deletes only the rooms that ended a day ago', async () => {
    const rooms = [
      await writeRoom({ endedAgoMs: 23 * HOUR_MS }),
      await writeRoom({ endedAgoMs: 24 * HOUR_MS }),
    ];
    await cleanUpRooms.run({});
    expect(await readExistence(rooms)).toEqual([true, false]);
  });

  it('keeps an entry whose heartbeat arrives during the cleanup', async () => {
    const entry = await writeEntry({ ageMs: 3 * HOUR_MS });
    const staleSnapshot = await entry.get();
    await entry.update({ lastSeenAt: new Date() });
    await deleteUnchangedDocuments([staleSnapshot]);
    expect(await readExistence([entry])).toEqual([true]);
  });
});

describe('deleteRoomPresence', () => {
  it('deletes the user’s entries in every room, and the user’s rooms', async () => {
    const userId = randomUUID();
    const references = [
      await writeEntry({ userId }),
      await writeEntry({ userId }),
      await writeRoom({ ownerId: userId }),
    ];
    await deleteRoomPresence(userId);
    expect(await readExistence(references)).toEqual([false, false, false]);
  });

  it('keeps another user’s entry in the user’s room', async () => {
    const ownerId = randomUUID();
    const entry = await writeEntry({ roomId: (await writeRoom({ ownerId })).id });
    await deleteRoomPresence(ownerId);
    expect(await readExistence([entry])).toEqual([true]);
  });
});

// The emulator runs a collection-group query without the index that production requires.
it.each(['lastSeenAt', 'userId'])(
  'declares a collection-group index on present.%s',
  (fieldPath) => {
    expect(indexConfig.fieldOverrides).toContainEqual({
      collectionGroup: 'present',
      fieldPath,
      indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }],
    });
  },
);
