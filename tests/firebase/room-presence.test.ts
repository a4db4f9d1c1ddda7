import { setTimeout } from 'node:timers/promises';
import { HOUR_MS, toRoomDetails } from '@wellmet/core';
import { EMULATOR_PORTS } from '@wellmet/dev/emulators/emulator-config';
import { createFakeJpeg } from '@wellmet/dev/fakes/fake-photo-library';
import { buildEvent } from '@wellmet/dev/sample-data/sample-events';
import { seedAccount } from '@wellmet/dev/sample-data/seed-account';
import { createUniqueRoomId, seedRoom } from '@wellmet/dev/sample-data/seed-room';
import { startAccount } from '@wellmet/mobile/src/client/account/account';
import { setJoinedRoom } from '@wellmet/mobile/src/client/events/room-membership';
import { getFirestore } from 'firebase-admin/firestore';
import { waitForPendingWrites } from 'firebase/firestore';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createEmulatorPhone } from './support/emulator-phone';
import { startFaultProxy } from './support/fault-proxy';

const WAIT_OPTIONS = { timeout: 45_000, interval: 20 };
const BEN = { userId: 'ben', displayName: 'Ben Lindqvist' };

/** A running Pro account whose Firestore traffic passes through a proxy. */
async function startAttendee() {
  const proxy = await startFaultProxy(EMULATOR_PORTS.firestore);
  const { services, firebase } = createEmulatorPhone({ ports: { firestore: proxy.port } });
  const roomId = createUniqueRoomId();
  const event = buildEvent('Expo Day', Date.now() - HOUR_MS, { roomId });
  const account = startAccount(
    await seedAccount(services, { isPro: true, records: { events: [event] } }),
  );
  onTestFinished(account.close);
  const states = [];

  return {
    proxy,
    firebase,
    account,
    roomPresence: services.roomPresence,
    roomId,
    event,
    states,
    readOwnEntry: () => getFirestore().doc(`rooms/${roomId}/present/${account.userId}`).get(),
    pollState: () => expect.poll(() => states.at(-1), WAIT_OPTIONS),
    async openRoom() {
      await setJoinedRoom(account, roomId);
      onTestFinished(account.liveRoom.watchRoom(roomId, (state) => states.push(state)));
    },
  };
}

describe('the Firestore adapter', () => {
  it('reports another user’s new entry with its photo', async () => {
    const [ada, ben] = [await startAttendee(), await startAttendee()];
    const profile = { ...BEN, userId: ben.account.userId, photo: createFakeJpeg(3_072) };
    await ada.openRoom();

    await ben.roomPresence.saveEntry(ada.roomId, profile);
    await ada.pollState().toHaveProperty('entries.length', 2);
    expect(ada.states.at(-1).entries).toContainEqual({
      ...profile,
      lastSeenAtMs: expect.any(Number),
    });
  });

  it('reports the deletion of another user’s entry', async () => {
    const [ada, ben] = [await startAttendee(), await startAttendee()];
    const { userId } = ben.account;
    await ben.roomPresence.saveEntry(ada.roomId, { ...BEN, userId });
    await ada.openRoom();
    await ada.pollState().toHaveProperty('entries.length', 2);

    await ben.roomPresence.deleteEntry(ada.roomId, userId);
    await ada.pollState().toMatchObject({ entries: [{ userId: ada.account.userId }] });
  });

  it('drops a photo that is not a JPEG', async () => {
    const { roomId, openRoom, pollState, states } = await startAttendee();
    await seedRoom(roomId, [{ ...BEN, photo: new TextEncoder().encode('<svg/>') }]);
    await openRoom();
    await pollState().toHaveProperty('entries.length', 2);
    expect(states.at(-1).entries.filter(({ photo }) => photo)).toEqual([]);
  });

  it('advances only lastSeenAt with a heartbeat', async () => {
    const { account, roomPresence, roomId, readOwnEntry } = await startAttendee();
    await roomPresence.saveEntry(roomId, { userId: account.userId, displayName: 'Ada' });
    const { joinedAt } = (await readOwnEntry()).data();
    await roomPresence.sendHeartbeat(roomId, account.userId);
    const entry = (await readOwnEntry()).data();
    expect(entry.joinedAt).toEqual(joinedAt);
    expect(entry.lastSeenAt.toMillis()).toBeGreaterThan(joinedAt.toMillis());
  });

  it('reads a room that another user saved', async () => {
    const [ada, ben] = [await startAttendee(), await startAttendee()];
    const room = toRoomDetails(ada.roomId, ada.event);
    await ada.roomPresence.saveRoom(room, ada.account.userId);
    expect(await ben.roomPresence.readRoom(ada.roomId)).toEqual(room);
  });

  it('resolves with undefined for an unknown room', async () => {
    const { roomPresence, roomId } = await startAttendee();
    expect(await roomPresence.readRoom(roomId)).toBeUndefined();
  });

  it('rejects with unavailable when it cannot tell whether a room exists', async () => {
    const { proxy, roomPresence, roomId } = await startAttendee();
    proxy.setMode('refusing');
    await expect(roomPresence.readRoom(roomId)).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('does not report a cached empty snapshot as an empty room', async () => {
    const { proxy, roomPresence, roomId } = await startAttendee();
    const onEntries = vi.fn();
    proxy.setMode('refusing');
    onTestFinished(roomPresence.watchEntries(roomId, { onEntries, onRefused: vi.fn() }));
    await expect.poll(() => onEntries.mock.calls, WAIT_OPTIONS).toEqual([[undefined]]);
  });
});

describe.each(['refusing', 'hanging'])('behind a proxy that is %s', (mode) => {
  it('the room is offline within 3 s of opening, and live once the proxy forwards', async () => {
    const { proxy, roomId, openRoom, pollState, states } = await startAttendee();
    await seedRoom(roomId, [BEN]);
    proxy.setMode(mode);
    await openRoom();
    await setTimeout(3_000);
    expect(states).toEqual([{ status: 'offline' }]);

    proxy.setMode('forwarding');
    await pollState().toHaveProperty('entries.length', 2);
  });

  it('a queued join does not outlast a later leave', async () => {
    const { proxy, firebase, account, roomId, readOwnEntry } = await startAttendee();
    const saveEntry = vi.spyOn(account.services.roomPresence, 'saveEntry');
    proxy.setMode(mode);
    await setJoinedRoom(account, roomId);
    await expect.poll(() => saveEntry).toHaveBeenCalled();
    await setJoinedRoom(account, undefined);

    proxy.setMode('forwarding');
    await expect.poll(account.liveRoom.leaveRoom, WAIT_OPTIONS).toBe(true);
    await waitForPendingWrites(firebase.firestore);
    expect((await readOwnEntry()).exists).toBe(false);
  });
});

it('a heartbeat on a hanging network is reported only once the server confirms it', async () => {
  const { proxy, account, roomPresence, roomId, openRoom, pollState, states } =
    await startAttendee();
  await openRoom();
  await pollState().toHaveProperty('status', 'live');
  proxy.setMode('hanging');
  await setTimeout(200);
  states.length = 0;

  const heartbeat = roomPresence.sendHeartbeat(roomId, account.userId);
  await setTimeout(200);
  expect(states).toEqual([]);

  proxy.setMode('forwarding');
  await heartbeat;
  await pollState().toMatchObject({ entries: [{ userId: account.userId }] });
});

it('a live room goes offline when its connection is reset', async () => {
  const { proxy, openRoom, pollState } = await startAttendee();
  await openRoom();
  await pollState().toHaveProperty('status', 'live');
  proxy.setMode('refusing');
  await pollState().toEqual({ status: 'offline' });
});

it('a room that the rules refuse is offline', async () => {
  const { account, openRoom, pollState } = await startAttendee();
  // The first refresh would write the entitlement again.
  await account.proAccess.restorePurchases();
  await getFirestore().doc(`entitlements/${account.userId}`).delete();
  await openRoom();
  await pollState().toEqual({ status: 'offline' });
});
