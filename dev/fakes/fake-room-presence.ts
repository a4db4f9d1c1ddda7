import { CodedError, toRoomDetails } from '@wellmet/core';
import {
  ROOM_REQUEST_TIMEOUT_MS,
  type PresenceListener,
  type RoomPresence,
} from '@wellmet/mobile/src/client/services/room-presence';
import type { Unsubscribe } from '@wellmet/mobile/src/client/services/subscription';
import { sendFakeRequest } from './fake-cloud-functions';
import type { FakeEnvironment } from './fake-environment';
import type { FakeRoomServer } from './fake-room-server';

const RECONNECT_DELAY_MS = 1_000;

/** Unlike Firestore, it discards a write that timed out. */
export function createFakeRoomPresence(
  server: FakeRoomServer,
  environment: FakeEnvironment,
): RoomPresence {
  const { clock, network, getUserId } = environment;
  const isOwner = (userId: string) => userId === getUserId();
  const hasAccess = () => server.hasAccess(getUserId());

  async function sendRequest(isAllowed: boolean) {
    await sendFakeRequest(environment, ROOM_REQUEST_TIMEOUT_MS);
    if (!isAllowed) throw new CodedError('permission-denied', `denied for userId ${getUserId()}`);
  }

  function watchEntries(roomId: string, { onEntries, onRefused }: PresenceListener): Unsubscribe {
    let cancelTimer = clock.scheduleTimeout(sendSnapshot, 0);
    const subscriptions = [
      network.onChange(sendSnapshot),
      server.onEntriesChange((changedRoomId) => {
        if (changedRoomId === roomId) sendSnapshot();
      }),
    ];

    function stopWatching() {
      cancelTimer();
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    }

    function sendSnapshot() {
      if (subscriptions.length === 0) return;
      cancelTimer();
      if (network.getMode() === 'hanging') {
        cancelTimer = clock.scheduleTimeout(sendSnapshot, RECONNECT_DELAY_MS);
      } else if (network.getMode() === 'offline') {
        onEntries(undefined);
      } else if (hasAccess()) {
        onEntries(server.getEntries(roomId));
      } else {
        stopWatching();
        onRefused();
      }
    }

    return stopWatching;
  }

  return {
    async saveRoom(room, ownerId) {
      const storedOwnerId = server.getRoom(room.roomId)?.ownerId ?? ownerId;
      await sendRequest(hasAccess() && isOwner(ownerId) && isOwner(storedOwnerId));
      server.saveRoom(room, ownerId);
    },
    async readRoom(roomId) {
      await sendRequest(hasAccess());
      const room = server.getRoom(roomId);
      return room && toRoomDetails(roomId, room);
    },
    async saveEntry(roomId, profile) {
      await sendRequest(hasAccess() && isOwner(profile.userId));
      server.saveEntry(roomId, profile);
    },
    async sendHeartbeat(roomId, userId) {
      await sendRequest(hasAccess() && isOwner(userId));
      server.recordHeartbeat(roomId, userId);
    },
    async deleteEntry(roomId, userId) {
      await sendRequest(isOwner(userId));
      server.deleteEntry(roomId, userId);
    },
    watchEntries,
  };
}
