import { hasEventEnded, type EventRecord } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { startUploadTask, type UploadTask } from '../async/upload-task';
import type { ProAccess } from '../billing/pro-access';
import { getOwnProfile } from '../profile/own-profile';
import type { Unsubscribe } from '../services/subscription';
import { createEntryPublisher } from './entry-publisher';
import { ROOM_MEMBERSHIP, setJoinedRoom } from './room-membership';

interface OwnPresence extends UploadTask {
  /** Writes the whole entry again, after the server was seen without it. */
  restoreEntry(): void;
}

/** Keeps the user's entry in the joined room, and in no other, until the event or Pro ends. */
export function startOwnPresence(account: AccountContext, proAccess: ProAccess): OwnPresence {
  const { localValues, records, userId } = account;
  const { clock, roomPresence } = account.services;
  const publisher = createEntryPublisher(account);
  let cancelTimer: Unsubscribe | undefined;
  let isStopped = false;

  /** Undefined when the user may no longer be in the room. */
  function findJoinableEvent(roomId: string): EventRecord | undefined {
    if (!proAccess.store.getState().isPro) return undefined;
    return records.events
      .getAll()
      .find((event) => event.roomId === roomId && !hasEventEnded(event, clock.getNowMs()));
  }

  async function deleteLeftEntries() {
    for (const roomId of localValues.get(ROOM_MEMBERSHIP).leftRoomIds) {
      publisher.invalidateEntry();
      await roomPresence.deleteEntry(roomId, userId);
      await localValues.update(ROOM_MEMBERSHIP, (membership) => ({
        ...membership,
        leftRoomIds: membership.leftRoomIds.filter((id) => id !== roomId),
      }));
    }
  }

  async function updateJoinedEntry() {
    const { joinedRoomId } = localValues.get(ROOM_MEMBERSHIP);
    const profile = getOwnProfile(account);
    if (!joinedRoomId || !profile) return;
    const event = findJoinableEvent(joinedRoomId);
    if (!event) return setJoinedRoom(account, undefined);

    const nextHeartbeatMs = await publisher.publishEntry(joinedRoomId, profile);
    const delayMs = Math.min(nextHeartbeatMs, Date.parse(event.endAt)) - clock.getNowMs();
    if (!isStopped) cancelTimer = clock.scheduleTimeout(uploadTask.run, delayMs);
  }

  const uploadTask = startUploadTask(account, async () => {
    cancelTimer?.();
    await deleteLeftEntries();
    await updateJoinedEntry();
  });
  const subscriptions = [
    localValues.getStore(ROOM_MEMBERSHIP).subscribe(uploadTask.run),
    records.events.store.subscribe(uploadTask.run),
    records.profiles.store.subscribe(uploadTask.run),
    proAccess.store.subscribe(uploadTask.run),
  ];

  return {
    run: uploadTask.run,
    restoreEntry() {
      publisher.invalidateEntry();
      void uploadTask.run();
    },
    stop() {
      isStopped = true;
      cancelTimer?.();
      uploadTask.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
