import type { AccountContext } from '../account/account-context';
import { awaitWithTimeout } from '../async/timeout';
import type { ProAccess } from '../billing/pro-access';
import type { Unsubscribe } from '../services/subscription';
import { startOwnPresence } from './own-presence';
import { ROOM_MEMBERSHIP, setJoinedRoom } from './room-membership';
import { startRoomPublisher } from './room-publisher';
import { watchRoom, type RoomState } from './watch-room';

const LEAVE_TIMEOUT_MS = 2_000;

export interface LiveRoom {
  /** Every change in the room is a billed read, so watch it only while it is on screen. */
  watchRoom(roomId: string, onState: (state: RoomState) => void): Unsubscribe;
  /** Never rejects. Resolves with whether the server deleted the entry within LEAVE_TIMEOUT_MS. */
  leaveRoom(): Promise<boolean>;
  stop(): void;
}

export function startLiveRoom(account: AccountContext, proAccess: ProAccess): LiveRoom {
  const stopRoomPublisher = startRoomPublisher(account, proAccess);
  const ownPresence = startOwnPresence(account, proAccess);

  function hasEntry(): boolean {
    const { joinedRoomId, leftRoomIds } = account.localValues.get(ROOM_MEMBERSHIP);
    return joinedRoomId !== undefined || leftRoomIds.length > 0;
  }

  return {
    watchRoom: (roomId, onState) =>
      watchRoom(account, roomId, { onState, onOwnEntryMissing: ownPresence.restoreEntry }),
    async leaveRoom() {
      if (!hasEntry()) return true;
      try {
        await setJoinedRoom(account, undefined);
        await awaitWithTimeout(account.services.clock, ownPresence.run(), LEAVE_TIMEOUT_MS);
      } catch {
        // A retry deletes the entry or, after a sign-out, the scheduled cleanup does.
      }
      return !hasEntry();
    },
    stop() {
      ownPresence.stop();
      stopRoomPublisher();
    },
  };
}
