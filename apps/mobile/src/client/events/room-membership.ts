import {
  buildRoomEvent,
  CodedError,
  createRoomId,
  ROOM_ID_LENGTH,
  type RoomDetails,
} from '@wellmet/core';
import { z } from 'zod';
import type { AccountContext } from '../account/account-context';
import { defineLocalValue } from '../storage/local-values';

/** What the user has chosen on this phone. The live room task applies it to the server. */
export const ROOM_MEMBERSHIP = defineLocalValue(
  'roomMembership',
  z.object({
    joinedRoomId: z.string().optional(),
    /** The rooms from which the user's entry has yet to be deleted. */
    leftRoomIds: z.array(z.string()),
  }),
  { leftRoomIds: [] },
);

/** Leaves the current room, and joins `roomId` if it is defined. Works offline. */
export function setJoinedRoom(account: AccountContext, roomId: string | undefined): Promise<void> {
  return account.localValues.update(ROOM_MEMBERSHIP, ({ joinedRoomId, leftRoomIds }) => ({
    joinedRoomId: roomId,
    leftRoomIds: leftRoomIds.concat(joinedRoomId ?? []).filter((id) => id !== roomId),
  }));
}

/** Creates the event's room first if it has none. */
export async function joinEventRoom(account: AccountContext, eventId: string): Promise<void> {
  const { events } = account.records;
  await events.update(eventId, (event) => {
    if (event.roomId) return event;
    const roomId = createRoomId(account.services.random.getRandomBytes(ROOM_ID_LENGTH));
    return { ...event, roomId, isRoomOwner: true };
  });
  await setJoinedRoom(account, events.get(eventId)?.roomId);
}

/** Sets up the event of a scanned or typed room, without joining. Resolves with the event's id. */
export async function saveRoomEvent(account: AccountContext, room: RoomDetails): Promise<string> {
  const { events } = account.records;
  const event = buildRoomEvent(events.getAll(), room, account.services.clock.getNowMs());
  await events.save(event);
  return event.id;
}

/** Rejects with `roomNotFound`, or as RoomPresence does. */
export async function fetchRoom(
  { services }: AccountContext,
  roomId: string,
): Promise<RoomDetails> {
  if (!services.networkStatus.isOnline())
    throw new CodedError('unavailable', `no network to read roomId ${roomId}`);
  const room = await services.roomPresence.readRoom(roomId);
  if (!room) throw new CodedError('roomNotFound', `the server has no roomId ${roomId}`);
  return room;
}
