import { excludeStaleEntries, HOUR_MS } from '@wellmet/core';
import { SAMPLE_ROOM_ID } from '@wellmet/dev/sample-data/sample-events';
import { describe, expect, it, vi } from 'vitest';
import { createRoomWorld } from '../support/room-world';

const BEN = { userId: 'ben', displayName: 'Ben Lindqvist' };

async function createListenerWorld(options = {}) {
  const world = await createRoomWorld(options);
  await world.joinRoom();
  const states = [];
  return {
    ...world,
    states,
    getStatuses: () => states.map(({ status }) => status),
    watchRoom: () =>
      world.ada.account.liveRoom.watchRoom(SAMPLE_ROOM_ID, (state) => states.push(state)),
    /** `fault` is a network mode, "refusing", or "online" for none. */
    setFault(fault: string) {
      world.rooms.isRefusing = fault === 'refusing';
      world.ada.fakes.networkStatus.setMode(fault === 'refusing' ? 'online' : fault);
    },
  };
}

describe.each(['offline', 'hanging', 'refusing'])('a room that is %s', (fault) => {
  it('reports only the offline state, within 3 s', async () => {
    const { clock, setFault, watchRoom, getStatuses } = await createListenerWorld();
    setFault(fault);
    watchRoom();
    await clock.advance(2_999);
    expect(new Set(getStatuses())).toEqual(new Set(['offline']));
  });

  it('recovers by itself within 10 s', async () => {
    const { clock, setFault, watchRoom, getStatuses } = await createListenerWorld();
    setFault(fault);
    watchRoom();
    await clock.advance(HOUR_MS / 2);
    setFault('online');
    await clock.advance(10_000);
    expect(getStatuses().at(-1)).toBe('live');
  });

  it('reports nothing once the listener is stopped', async () => {
    const { clock, setFault, watchRoom, states } = await createListenerWorld();
    const stopWatching = watchRoom();
    await clock.advance(0);
    setFault(fault);
    await clock.advance(11_000);
    stopWatching();
    states.length = 0;
    setFault('online');
    await clock.advance(60_000);
    expect(states).toEqual([]);
  });
});

describe('a network that hangs while the room is live', () => {
  async function hangLiveRoom() {
    const world = await createListenerWorld();
    await world.runAction(world.watchRoom());
    world.setFault('hanging');
    await world.clock.advance(18_000);
    return world;
  }

  it('is reported as offline within 18 s', async () => {
    expect((await hangLiveRoom()).getStatuses()).toEqual(['live', 'offline']);
  });

  it('recovers without a change in the room', async () => {
    const { clock, setFault, getStatuses } = await hangLiveRoom();
    setFault('online');
    await clock.advance(10_000);
    expect(getStatuses().at(-1)).toBe('live');
  });
});

it('keeps one listener while a slow first snapshot loads', async () => {
  const { ada, clock, setFault, watchRoom } = await createListenerWorld();
  const watchEntries = vi.spyOn(ada.fakes.roomPresence, 'watchEntries');
  setFault('hanging');
  watchRoom();
  await clock.advance(60_000);
  expect(watchEntries).toHaveBeenCalledTimes(1);
});

it('restores the own entry when the room is seen without it', async () => {
  const { clock, rooms, watchRoom, getStatuses } = await createListenerWorld();
  rooms.deleteEntry(SAMPLE_ROOM_ID, 'ada');
  watchRoom();
  await clock.advance(10_000);
  expect(getStatuses().at(-1)).toBe('live');
});

it.each([-5, 0, 3])(
  'hides only the stale entry on a phone whose clock is off by %i h',
  async (hourCount) => {
    const { clock, rooms, runAction, watchRoom, states } = await createListenerWorld({
      clockOffsetMs: hourCount * HOUR_MS,
    });
    rooms.saveEntry(SAMPLE_ROOM_ID, { userId: 'cleo', displayName: 'Cleo Tanaka' });
    await clock.advance(HOUR_MS);
    rooms.saveEntry(SAMPLE_ROOM_ID, BEN);
    await clock.advance(HOUR_MS);
    await runAction(watchRoom());
    expect(excludeStaleEntries(states.at(-1).entries)).toMatchObject([{ userId: 'ada' }, BEN]);
  },
);
