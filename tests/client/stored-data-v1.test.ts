import { COLLECTION_NAMES, getConnectionId } from '@wellmet/core';
import { createFakePhone } from '@wellmet/dev/fakes/fake-phone';
import { createFakeWorld } from '@wellmet/dev/fakes/fake-world';
import { createVirtualClock } from '@wellmet/dev/fakes/virtual-clock';
import { createSession } from '@wellmet/mobile/src/client/session/session';
import { LAST_QR_MODE } from '@wellmet/mobile/src/client/sharing/sharing-preferences';
import { SYNC_STATE } from '@wellmet/mobile/src/client/sync/sync-state';
import { beforeAll, expect, it } from 'vitest';
// Written by the app in format version 1. Never edit it: a later format adds a migration.
import fixture from '../fixtures/stored-data-v1.json';

const BEN_USER_ID = 'AVFKeQ2BkuBhOsfjCpdOukrQzvgB';

let account;

beforeAll(async () => {
  const world = createFakeWorld(createVirtualClock(Date.parse('2027-01-12T12:00:00Z')));
  const phone = createFakePhone(world, { login: { id: 'ada', displayName: 'Ada' } });
  phone.networkStatus.setMode('offline');
  for (const [key, value] of Object.entries(fixture.entries)) {
    phone.disk.entries.set(key, JSON.stringify(value));
  }
  for (const [path, base64] of Object.entries(fixture.files)) {
    phone.disk.files.set(path, Buffer.from(base64, 'base64'));
  }
  const session = createSession(phone);
  await session.reload();
  ({ account } = session.store.getState());
});

it('loads every record but the tombstone', () => {
  const counts = COLLECTION_NAMES.map((name) => [name, account.records[name].getAll().length]);
  expect(Object.fromEntries(counts)).toMatchObject({
    profiles: 1,
    identities: 1,
    blocks: 1,
    events: 1,
    connections: 5,
    meetups: 1,
    reminders: 1,
    recommendations: 1,
    places: 1,
  });
});

it.each(COLLECTION_NAMES)('keeps every field of %s', (name) => {
  const storedRecords = Object.entries(fixture.entries)
    .filter(([key]) => key.includes(`/records/${name}/`))
    .map(([, record]) => record);
  expect([...account.records[name].store.getState().recordsById.values()]).toMatchObject(
    storedRecords,
  );
});

it('finds a connection by the id derived from its peerUserId', () => {
  expect(account.records.connections.get(getConnectionId(BEN_USER_ID)).notes).toBe(
    'Wants the slides from the gripper talk.',
  );
});

it('finds a connection’s photo', () => {
  const { photoUri } = account.records.connections.get(getConnectionId(BEN_USER_ID)).cardSnapshot;
  expect(account.photos.hasPhoto(photoUri)).toBe(true);
});

it('keeps Pro from the cached entitlement', () => {
  expect(account.proAccess.store.getState().isPro).toBe(true);
});

it('keeps sync on', () => {
  expect(account.localValues.get(SYNC_STATE).isEnabled).toBe(true);
});

it('keeps a preference', () => {
  expect(account.localValues.get(LAST_QR_MODE)).toBe('vcard');
});
