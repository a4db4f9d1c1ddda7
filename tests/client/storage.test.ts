import { createFakePhone } from '@wellmet/dev/fakes/fake-phone';
import { createFakeWorld } from '@wellmet/dev/fakes/fake-world';
import { createVirtualClock } from '@wellmet/dev/fakes/virtual-clock';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { loadAccountContext } from '@wellmet/mobile/src/client/account/account-context';
import { defineLocalValue } from '@wellmet/mobile/src/client/storage/local-values';
import { readMigratedEntries } from '@wellmet/mobile/src/client/storage/migrations';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';

const BEN = buildConnection('Ben');
const BEN_KEY = 'accounts/ada/records/connections/ben';

async function openStorage() {
  const phone = createFakePhone(createFakeWorld(createVirtualClock()), {
    login: { id: 'ada', displayName: 'Ada' },
  });
  const loadAccount = (userId = 'ada') => loadAccountContext(phone, userId);
  const account = await loadAccount();
  return { disk: phone.disk, loadAccount, account, connections: account.records.connections };
}

function writeSyncedRecord(connections, value) {
  return connections.writeRecords(() => [
    [value.id, { value, baseValue: null, serverRevision: 3, isPending: false, isDeleted: false }],
  ]);
}

describe('a collection', () => {
  it('loads 600 connections with 5,000-character notes after a restart', async () => {
    const { connections, loadAccount } = await openStorage();
    const saved = Array.from({ length: 600 }, (_, index) =>
      buildConnection(`Person ${index}`, { notes: 'é'.repeat(5_000) }),
    );
    await connections.saveMany(saved);
    expect((await loadAccount()).records.connections.getAll()).toEqual(saved);
  });

  it('is hidden from a user id that is a prefix of its owner’s', async () => {
    const { connections, loadAccount } = await openStorage();
    await connections.save(BEN);
    expect((await loadAccount('ad')).records.connections.getAll()).toEqual([]);
  });

  it('keeps both of two concurrent edits', async () => {
    const { connections } = await openStorage();
    await connections.save(BEN);
    await Promise.all([
      connections.update('ben', (value) => ({ ...value, notes: 'robotics' })),
      connections.update('ben', (value) => ({ ...value, tags: ['Lisbon'] })),
    ]);
    expect(connections.get('ben')).toMatchObject({ notes: 'robotics', tags: ['Lisbon'] });
  });

  it('does not publish a value whose write failed', async () => {
    const { connections, disk } = await openStorage();
    disk.remainingWriteCount = 0;
    await expect(connections.save(BEN)).rejects.toMatchObject({ code: 'storageFailed' });
    expect(connections.getAll()).toEqual([]);
  });

  it('preserves unknown fields through a load and an edit', async () => {
    const { connections, loadAccount, disk } = await openStorage();
    await connections.save(buildConnection('Ben', { birthday: '03-10', card: { pronouns: 'he' } }));
    await (
      await loadAccount()
    ).records.connections.update('ben', (value) => ({ ...value, notes: 'x' }));
    expect(JSON.parse(disk.entries.get(BEN_KEY)).value).toMatchObject({
      birthday: '03-10',
      cardSnapshot: { pronouns: 'he' },
    });
  });

  it('keeps the synced value as baseValue across several edits', async () => {
    const { connections, disk } = await openStorage();
    await writeSyncedRecord(connections, BEN);
    await connections.save({ ...BEN, notes: 'first' });
    await connections.save({ ...BEN, notes: 'second' });
    expect(JSON.parse(disk.entries.get(BEN_KEY))).toMatchObject({
      baseValue: { notes: '' },
      serverRevision: 3,
      isPending: true,
    });
  });

  it('stores a tombstone without personal data', async () => {
    const { connections, disk } = await openStorage();
    await writeSyncedRecord(connections, BEN);
    await connections.delete('ben');
    expect(JSON.parse(disk.entries.get(BEN_KEY))).toEqual({
      value: null,
      baseValue: null,
      serverRevision: 3,
      isPending: true,
      isDeleted: true,
    });
  });

  it('rejects a write after the storage is closed', async () => {
    const { account, connections } = await openStorage();
    account.storage.close();
    await expect(connections.save(BEN)).rejects.toMatchObject({ code: 'accountClosed' });
  });
});

describe.each(['{"value":', '{"value":{"id":"ben"}}'])('the unreadable record %s', (text) => {
  it('is counted while the other records load', async () => {
    const { connections, disk, loadAccount } = await openStorage();
    await connections.save(buildConnection('Cleo'));
    disk.entries.set(BEN_KEY, text);
    const reloaded = (await loadAccount()).records.connections;
    expect([reloaded.getAll().length, reloaded.unreadableCount]).toEqual([1, 1]);
  });

  it('is copied aside before a record with its id is saved', async () => {
    const { disk, loadAccount } = await openStorage();
    disk.entries.set(BEN_KEY, text);
    await (await loadAccount()).records.connections.save(BEN);
    expect(disk.entries.get('accounts/ada/unreadable/connections/ben')).toBe(text);
  });
});

describe('format versions', () => {
  const appendToLog = (suffix) => (entries) => [
    ['log', (new Map(entries).get('log') ?? '') + suffix],
  ];

  it('runs each migration once, in order', async () => {
    const { account } = await openStorage();
    const migrations = [appendToLog('a'), appendToLog('b')];
    await readMigratedEntries(account.storage, migrations);
    expect(Object.fromEntries(await readMigratedEntries(account.storage, migrations))).toEqual({
      formatVersion: '3',
      log: 'ab',
    });
  });

  it('keeps the old version when a migration’s write fails', async () => {
    const { account, disk } = await openStorage();
    disk.remainingWriteCount = 0;
    await expect(readMigratedEntries(account.storage, [appendToLog('a')])).rejects.toMatchObject({
      code: 'storageFailed',
    });
    expect(disk.entries.get('accounts/ada/formatVersion')).toBe('1');
  });

  it('refuses a newer version and leaves it untouched', async () => {
    const { disk, loadAccount } = await openStorage();
    disk.entries.set('accounts/ada/formatVersion', '2');
    await expect(loadAccount()).rejects.toMatchObject({ code: 'newerFormat' });
    expect([...disk.entries]).toEqual([['accounts/ada/formatVersion', '2']]);
  });
});

describe('a local value', () => {
  const VOLUME = defineLocalValue('volume', z.number(), 5);

  it('survives a restart', async () => {
    const { account, loadAccount } = await openStorage();
    await account.localValues.set(VOLUME, 9);
    expect((await loadAccount()).localValues.get(VOLUME)).toBe(9);
  });

  it('has its default while the stored text is invalid', async () => {
    const { disk, loadAccount } = await openStorage();
    disk.entries.set('accounts/ada/local/volume', '"loud"');
    expect((await loadAccount()).localValues.get(VOLUME)).toBe(5);
  });
});

it.each(['../../ben/photos/a.jpg', 'https://tracker.example/a.jpg', ''])(
  'gives no URI for the photo name %j',
  async (photoName) => {
    const { account } = await openStorage();
    expect(account.photos.getPhotoUri(photoName)).toBeUndefined();
  },
);
