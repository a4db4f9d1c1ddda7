import { randomBytes } from 'node:crypto';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { createRoomId, ROOM_ID_LENGTH, type PresenceProfile } from '@wellmet/core';
import { Bytes, doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../emulators/emulator-config';

export function createUniqueRoomId(): string {
  return createRoomId(randomBytes(ROOM_ID_LENGTH));
}

/** Adds people who have no account to a room on the emulator. Runs in Node. */
export async function seedRoom(roomId: string, profiles: PresenceProfile[]): Promise<void> {
  const environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore },
  });
  await environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    for (const { userId, displayName, photo } of profiles) {
      batch.set(doc(firestore, 'rooms', roomId, 'present', userId), {
        userId,
        displayName,
        ...(photo && { photo: Bytes.fromUint8Array(photo) }),
        joinedAt: serverTimestamp(),
        lastSeenAt: serverTimestamp(),
      });
    }
    return batch.commit();
  });
  await environment.cleanup();
}
