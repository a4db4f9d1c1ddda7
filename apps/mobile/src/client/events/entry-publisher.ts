import { PRESENCE_HEARTBEAT_INTERVAL_MS, PRESENCE_MAX_AGE_MS, type Profile } from '@wellmet/core';
import { deepEqual } from 'fast-equals';
import type { AccountContext } from '../account/account-context';
import { getThumbnailName } from '../profile/own-profile';

type EntryContent = { roomId: string } & Pick<Profile, 'displayName' | 'photoUri'>;

interface EntryPublisher {
  /** Writes the entry or its heartbeat if either is due. Resolves with the next heartbeat's time. */
  publishEntry(roomId: string, profile: Profile): Promise<number>;
  /** Makes the next `publishEntry` write the whole entry. */
  invalidateEntry(): void;
}

export function createEntryPublisher({ userId, photos, services }: AccountContext): EntryPublisher {
  const { clock, roomPresence } = services;
  let lastWrite: { content: EntryContent; writtenAtMs: number } | undefined;

  /** Infinity unless the server is known to have `content`, or if the clock was set back. */
  function getEntryAgeMs(content: EntryContent): number {
    if (!lastWrite || !deepEqual(lastWrite.content, content)) return Infinity;
    const ageMs = clock.getNowMs() - lastWrite.writtenAtMs;
    return ageMs < 0 ? Infinity : ageMs;
  }

  async function saveEntry({ roomId, displayName, photoUri }: EntryContent) {
    const photo = photoUri ? await photos.readPhoto(getThumbnailName(photoUri)) : null;
    await roomPresence.saveEntry(roomId, { userId, displayName, photo: photo ?? undefined });
  }

  return {
    async publishEntry(roomId, { displayName, photoUri }) {
      const content = { roomId, displayName, photoUri };
      const ageMs = getEntryAgeMs(content);
      if (!lastWrite || ageMs >= PRESENCE_HEARTBEAT_INTERVAL_MS) {
        // After a failure the entry may not exist, so the retry must write all of it.
        lastWrite = undefined;
        if (ageMs < PRESENCE_MAX_AGE_MS) await roomPresence.sendHeartbeat(roomId, userId);
        else await saveEntry(content);
        lastWrite = { content, writtenAtMs: clock.getNowMs() };
      }
      return lastWrite.writtenAtMs + PRESENCE_HEARTBEAT_INTERVAL_MS;
    },
    invalidateEntry() {
      lastWrite = undefined;
    },
  };
}
