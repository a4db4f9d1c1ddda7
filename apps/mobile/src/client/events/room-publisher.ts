import { hasEventEnded, toRoomDetails, type RoomDetails } from '@wellmet/core';
import { deepEqual } from 'fast-equals';
import type { AccountContext } from '../account/account-context';
import { startUploadTask } from '../async/upload-task';
import type { ProAccess } from '../billing/pro-access';
import type { Unsubscribe } from '../services/subscription';

/** Keeps the name and times of the user's own rooms on the server, where a typed code finds them. */
export function startRoomPublisher(account: AccountContext, proAccess: ProAccess): Unsubscribe {
  const { clock, roomPresence } = account.services;
  const publishedRoomsById = new Map<string, RoomDetails>();

  const uploadTask = startUploadTask(account, async () => {
    if (!proAccess.store.getState().isPro) return;
    for (const event of account.records.events.getAll()) {
      if (!event.roomId || !event.isRoomOwner || hasEventEnded(event, clock.getNowMs())) continue;
      const room = toRoomDetails(event.roomId, event);
      if (deepEqual(room, publishedRoomsById.get(room.roomId))) continue;
      // A write that times out can still be applied, so the previous value is no longer known.
      publishedRoomsById.delete(room.roomId);
      await roomPresence.saveRoom(room, account.userId);
      publishedRoomsById.set(room.roomId, room);
    }
  });
  const subscriptions = [
    uploadTask.stop,
    account.records.events.store.subscribe(uploadTask.run),
    proAccess.store.subscribe(uploadTask.run),
  ];

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
