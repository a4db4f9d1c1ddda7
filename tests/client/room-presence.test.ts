import { HOUR_MS, MINUTE_MS } from '@wellmet/core';
import { createFakeJpeg } from '@wellmet/dev/fakes/fake-photo-library';
import { SHORT_CARD } from '@wellmet/dev/sample-data/sample-cards';
import { createEvent, stopEvent, updateEvent } from '@wellmet/mobile/src/client/events/edit-event';
import {
  fetchRoom,
  joinEventRoom,
  setJoinedRoom,
} from '@wellmet/mobile/src/client/events/room-membership';
import { saveOwnProfile } from '@wellmet/mobile/src/client/profile/own-profile';
import { describe, expect, it, vi } from 'vitest';
import { createRoomWorld } from '../support/room-world';

async function createJoinedWorld(options = {}) {
  const world = await createRoomWorld(options);
  await world.joinRoom();
  return world;
}

describe('joining', () => {
  it('publishes nothing until the user chooses to join', async () => {
    const { clock, getEntries } = await createRoomWorld();
    await clock.advance(HOUR_MS);
    expect(getEntries()).toEqual([]);
  });

  it('publishes only the name and the thumbnail', async () => {
    const photo = { photoBytes: createFakeJpeg(9_000), thumbnailBytes: createFakeJpeg(900) };
    const { clock, getEntries } = await createJoinedWorld({ photo });
    expect(getEntries()).toEqual([
      {
        userId: 'ada',
        displayName: 'Ada Okafor',
        photo: photo.thumbnailBytes,
        lastSeenAtMs: clock.getNowMs(),
      },
    ]);
  });

  it('publishes a changed name', async () => {
    const { ada, runAction, getEntries } = await createJoinedWorld();
    await runAction(saveOwnProfile(ada.account, SHORT_CARD));
    expect(getEntries()).toMatchObject([{ displayName: 'Ivo Tarn' }]);
  });

  it('completes when the network returns', async () => {
    const { ada, runAction, joinRoom, getEntries } = await createRoomWorld();
    ada.fakes.networkStatus.setMode('offline');
    await joinRoom();
    await runAction(ada.fakes.networkStatus.setMode('online'));
    expect(getEntries()).toHaveLength(1);
  });

  it('leaves the previous room', async () => {
    const { ada, rooms, runAction, getEntries } = await createJoinedWorld();
    const [event] = ada.account.records.events.getAll();
    await ada.account.records.events.save({ ...event, id: 'other', roomId: 'AAAAAAAAAA' });
    await runAction(joinEventRoom(ada.account, 'other'));
    expect([getEntries().length, rooms.getEntries('AAAAAAAAAA').length]).toEqual([0, 1]);
  });

  it('works again after leaving', async () => {
    const { ada, joinRoom, getEntries } = await createJoinedWorld();
    await ada.account.liveRoom.leaveRoom();
    await joinRoom();
    expect(getEntries()).toHaveLength(1);
  });
});

describe('the heartbeat', () => {
  it('is sent 4 times an hour, however often the app is reopened', async () => {
    const { ada, clock } = await createJoinedWorld();
    const sendHeartbeat = vi.spyOn(ada.fakes.roomPresence, 'sendHeartbeat');
    for (let minute = 0; minute < 60; minute += 1) {
      ada.fakes.appLifecycle.setState('background');
      ada.fakes.appLifecycle.setState('active');
      await clock.advance(MINUTE_MS);
    }
    expect(sendHeartbeat).toHaveBeenCalledTimes(4);
  });

  it('is not sent in the background', async () => {
    const { ada, clock, getEntries } = await createJoinedWorld();
    const joinedAtMs = clock.getNowMs();
    ada.fakes.appLifecycle.setState('background');
    await clock.advance(HOUR_MS);
    expect(getEntries()).toMatchObject([{ lastSeenAtMs: joinedAtMs }]);
  });

  it('is sent on return to the foreground', async () => {
    const { ada, clock, runAction, getEntries } = await createJoinedWorld();
    ada.fakes.appLifecycle.setState('background');
    await clock.advance(HOUR_MS);
    await runAction(ada.fakes.appLifecycle.setState('active'));
    expect(getEntries()).toMatchObject([{ lastSeenAtMs: clock.getNowMs() }]);
  });

  it('restores an entry that was deleted on the server', async () => {
    const { rooms, clock, getEntries } = await createJoinedWorld();
    rooms.deleteRoomPresence('ada');
    await clock.advance(16 * MINUTE_MS);
    expect(getEntries()).toHaveLength(1);
  });

  it('leaves no timer after the account closes', async () => {
    const { ada, clock } = await createJoinedWorld();
    ada.account.close();
    expect(clock.getTimerCount()).toBe(0);
  });
});

describe('the entry is deleted', () => {
  it.each([
    ['the user leaves', ({ ada }) => ada.account.liveRoom.leaveRoom()],
    ['the event is stopped', ({ ada, event }) => stopEvent(ada.account, event.id)],
    ['the event is deleted', ({ ada, event }) => ada.account.records.events.delete(event.id)],
    ['the event ends', ({ clock }) => clock.advance(7 * HOUR_MS)],
    ['Pro expires', ({ ada }) => ada.fakes.billing.store.expireSubscription()],
  ])('when %s', async (_cause, endMembership) => {
    const world = await createJoinedWorld();
    await world.runAction(endMembership(world));
    expect(world.getEntries()).toEqual([]);
  });

  it('after a restart, when the user left offline', async () => {
    const { ada, runAction, getEntries } = await createJoinedWorld();
    ada.fakes.networkStatus.setMode('offline');
    await setJoinedRoom(ada.account, undefined);
    await ada.restart();
    await runAction(ada.fakes.networkStatus.setMode('online'));
    expect(getEntries()).toEqual([]);
  });
});

it('leaveRoom resolves with false after 2 s on a hanging network', async () => {
  const { ada, clock } = await createJoinedWorld();
  ada.fakes.networkStatus.setMode('hanging');
  const result = ada.account.liveRoom.leaveRoom();
  await clock.advance(2_000);
  expect(await result).toBe(false);
});

describe('a room that the user opens', () => {
  async function openRoom() {
    const { ada, event, runAction } = await createRoomWorld();
    const fields = { name: 'Party', startAt: event.startAt, endAt: event.endAt };
    const eventId = await createEvent(ada.account, fields);
    await runAction(joinEventRoom(ada.account, eventId));
    return {
      ada,
      runAction,
      fields,
      eventId,
      roomId: ada.account.records.events.get(eventId).roomId,
    };
  }

  it('is found by its code', async () => {
    const { ada, fields, roomId } = await openRoom();
    expect(await fetchRoom(ada.account, roomId)).toEqual({ ...fields, roomId });
  });

  it('follows an edit of its event', async () => {
    const { ada, runAction, fields, eventId, roomId } = await openRoom();
    await runAction(updateEvent(ada.account, eventId, { ...fields, name: 'Gala' }));
    expect((await fetchRoom(ada.account, roomId)).name).toBe('Gala');
  });
});
