import { HOUR_MS } from '@wellmet/core';
import { buildEvent, SAMPLE_ROOM_ID } from '@wellmet/dev/sample-data/sample-events';
import { setJoinedRoom } from '@wellmet/mobile/src/client/events/room-membership';
import { createClientWorld } from './client-world';
import type { PhoneOptions } from './phone-options';

/** Ada, a Pro user, at an event that has a room and ends in 7 hours. She has not joined. */
export async function createRoomWorld(options: PhoneOptions = {}) {
  const world = createClientWorld();
  const event = buildEvent('Expo Day', world.clock.getNowMs() - HOUR_MS, {
    roomId: SAMPLE_ROOM_ID,
  });
  const ada = await world.startPhone('Ada Okafor', {
    isPro: true,
    records: { events: [event] },
    ...options,
  });

  /** Waits for `action`, then for the background tasks that it started. */
  async function runAction(action: unknown) {
    await action;
    await world.clock.advance(0);
  }

  return {
    clock: world.clock,
    rooms: world.server.rooms,
    event,
    ada,
    runAction,
    joinRoom: () => runAction(setJoinedRoom(ada.account, SAMPLE_ROOM_ID)),
    getEntries: () => world.server.rooms.getEntries(SAMPLE_ROOM_ID),
  };
}
