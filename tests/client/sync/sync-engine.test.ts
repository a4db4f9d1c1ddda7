import { DAY_MS, getRecordKey } from '@wellmet/core';
import { createSampleConnections } from '@wellmet/dev/sample-data/sample-connections';
import { deleteConnections } from '@wellmet/mobile/src/client/connections/delete-connections';
import { saveConnectionPhoto } from '@wellmet/mobile/src/client/exchange/connection-photo';
import { getOwnProfile, getThumbnailName } from '@wellmet/mobile/src/client/profile/own-profile';
import { getSyncState } from '@wellmet/mobile/src/client/sync/sync-state';
import { describe, expect, it, vi } from 'vitest';
import {
  BEN_ID,
  buildBen,
  buildJpeg,
  createSyncWorld,
  editBen,
  enableSync,
  getBen,
  syncPhones,
} from '../../support/sync-world';

const BEN_KEY = getRecordKey('connections', BEN_ID);

async function startAda(seed = {}) {
  const world = createSyncWorld();
  const ada = await world.startPhone('Ada', { records: { connections: [buildBen()] }, ...seed });
  const getCloudNotes = () => JSON.parse(world.getCloudCopy().recordsByKey.get(BEN_KEY).json).notes;
  return { world, ada, getCloudNotes };
}

async function startSyncedAda(seed?) {
  const result = await startAda(seed);
  await enableSync(result.ada);
  return result;
}

async function restorePhone(world) {
  const phone = await world.startEmptyPhone();
  await enableSync(phone);
  return phone;
}

const getActivity = (phone) => phone.account.syncEngine.store.getState();

describe('uploading', () => {
  it('sends a burst of edits as one write', async () => {
    const { world, ada } = await startSyncedAda();
    const writeRecords = vi.spyOn(ada.fakes.cloudRecords, 'writeRecords');
    for (const notes of ['L', 'Li', 'Likes']) await editBen(ada, { notes });
    await world.clock.advance(DAY_MS);
    expect(writeRecords.mock.calls.flatMap(([, writes]) => writes)).toMatchObject([
      { key: BEN_KEY, photo: undefined, cardReader: undefined },
    ]);
  });

  it('has no timer while idle', async () => {
    const { world, ada } = await startAda();
    const timerCount = world.clock.getTimerCount();
    await enableSync(ada);
    await world.clock.advance(DAY_MS);
    expect(world.clock.getTimerCount()).toBe(timerCount);
  });

  it.each([
    ['at launch', (phone) => phone.restart()],
    ['on foreground', ({ fakes }) => fakes.appLifecycle.setState('active')],
    ['on going to the background', ({ fakes }) => fakes.appLifecycle.setState('background')],
    ['on reconnect', ({ fakes }) => ['offline', 'online'].forEach(fakes.networkStatus.setMode)],
  ])('sends a pending edit %s', async (_name, triggerSync) => {
    const { world, ada, getCloudNotes } = await startSyncedAda();
    await editBen(ada, { notes: 'Likes tea.' });
    await triggerSync(ada);
    await world.clock.advance(0);
    expect(getCloudNotes()).toBe('Likes tea.');
  });

  it('retries after a timeout', async () => {
    const { world, ada, getCloudNotes } = await startSyncedAda();
    ada.fakes.networkStatus.setMode('hanging');
    await editBen(ada, { notes: 'Likes tea.' });
    await world.clock.advance(65_000);
    expect(getActivity(ada)).toMatchObject({ errorCode: 'unavailable', pendingCount: 1 });
    ada.fakes.networkStatus.setMode('online');
    await world.clock.advance(10_000);
    expect(getCloudNotes()).toBe('Likes tea.');
  });

  it.each([
    ['sync is turned off', ({ account }) => account.syncEngine.disableSync()],
    ['the account is closed', ({ account }) => account.close()],
  ])('sends no further batch once %s', async (_name, interruptSync) => {
    const connections = createSampleConnections(400, Date.now());
    const { world, ada } = await startAda({ records: { connections } });
    ada.fakes.cloudRecords.interceptNextWrite = (commit) => {
      commit();
      return interruptSync(ada);
    };
    await enableSync(ada);
    await world.clock.advance(DAY_MS);
    expect(world.getCloudCopy().recordsByKey.size).toBe(166);
  });

  it('sends the edits made while sync was off when it is turned on again', async () => {
    const { ada, getCloudNotes } = await startSyncedAda();
    await ada.account.syncEngine.disableSync();
    await editBen(ada, { notes: 'Likes tea.' });
    await enableSync(ada);
    expect(getCloudNotes()).toBe('Likes tea.');
  });
});

describe('removing the cloud copy', () => {
  async function removeCloudCopy({ account }) {
    await account.syncEngine.disableSync();
    await account.syncEngine.removeCloudCopy();
  }

  it('turns sync off on the other phone, which uploads nothing', async () => {
    const { world, ada } = await startSyncedAda();
    const second = await restorePhone(world);
    await removeCloudCopy(ada);
    await editBen(second, { notes: 'Likes tea.' });
    await world.clock.advance(DAY_MS);
    expect(world.getCloudCopy()).toBeUndefined();
    expect(getSyncState(second.account)).toMatchObject({
      isEnabled: false,
      wasCloudCopyRemoved: true,
    });
  });

  it('uploads everything again when sync is turned back on', async () => {
    const { world, ada } = await startSyncedAda();
    await removeCloudCopy(ada);
    await enableSync(ada);
    expect(getBen(await restorePhone(world))).toEqual(buildBen());
  });
});

describe('restoring', () => {
  it('stores the profile only after all other records', async () => {
    const connections = createSampleConnections(7, Date.now());
    const { world } = await startSyncedAda({ records: { connections } });
    const second = await world.startEmptyPhone();
    second.fakes.cloudRecords.pageSize = 3;
    const { records } = second.account;
    const connectionCounts = [];
    records.profiles.store.subscribe(() =>
      connectionCounts.push(records.connections.getAll().length),
    );
    await enableSync(second);
    expect(connectionCounts).toEqual([7]);
  });

  it('writes nothing to the server', async () => {
    const { world } = await startSyncedAda();
    await restorePhone(world);
    const documents = [...world.getCloudCopy().recordsByKey.values()];
    expect(documents.map(({ revision }) => revision)).toEqual([1, 1]);
  });

  it('copies the own photo with its thumbnail', async () => {
    const photo = { photoBytes: buildJpeg(1), thumbnailBytes: buildJpeg(2) };
    const { world } = await startSyncedAda({ photo });
    const { account } = await restorePhone(world);
    const { photoUri } = getOwnProfile(account);
    expect({
      photoBytes: await account.photos.readPhoto(photoUri),
      thumbnailBytes: await account.photos.readPhoto(getThumbnailName(photoUri)),
    }).toEqual(photo);
  });
});

describe('a connection’s photo', () => {
  async function startWithPhoto() {
    const { world, ada } = await startAda();
    await saveConnectionPhoto(ada.account, BEN_ID, buildJpeg(1));
    await enableSync(ada);
    return { world, ada, second: await restorePhone(world) };
  }

  it('is replaced on the other phone', async () => {
    const { ada, second } = await startWithPhoto();
    await saveConnectionPhoto(ada.account, BEN_ID, buildJpeg(2));
    await syncPhones(ada, second);
    expect([...second.fakes.disk.files.values()]).toEqual([buildJpeg(2)]);
  });

  it('arrives at the next launch after its download failed', async () => {
    const { ada, second } = await startWithPhoto();
    await saveConnectionPhoto(ada.account, BEN_ID, buildJpeg(2));
    vi.spyOn(second.fakes.cloudRecords, 'fetchPhoto').mockRejectedValueOnce(new Error('outage'));
    await syncPhones(ada, second);
    await second.restart();
    expect([...second.fakes.disk.files.values()]).toEqual([buildJpeg(2)]);
  });

  it('is deleted everywhere with the connection', async () => {
    const { world, ada, second } = await startWithPhoto();
    await deleteConnections(ada.account, [BEN_ID]);
    await syncPhones(ada, second);
    expect([world.getCloudCopy().photosByKey.size, second.fakes.disk.files.size]).toEqual([0, 0]);
  });

  it('is not sent again with a note edit', async () => {
    const { ada } = await startWithPhoto();
    const writeRecords = vi.spyOn(ada.fakes.cloudRecords, 'writeRecords');
    await editBen(ada, { notes: 'Likes tea.' });
    await syncPhones(ada);
    expect(writeRecords.mock.lastCall[1]).toMatchObject([{ key: BEN_KEY, photo: undefined }]);
  });
});

describe('a record from a newer version of the app', () => {
  function writeFromNewerApp(world, value) {
    const target = { userId: 'ada', epoch: world.getCloudCopy().epoch, deviceId: 'newer' };
    const write = { key: BEN_KEY, json: JSON.stringify(value), revision: 2, writeId: 'write' };
    world.server.records.commitWrites(target, [write]);
  }

  it('keeps its unknown fields through a merge', async () => {
    const { world, ada } = await startSyncedAda();
    writeFromNewerApp(world, buildBen({ pronouns: 'he/him' }));
    await editBen(ada, { notes: 'Likes tea.' });
    await syncPhones(ada);
    expect(getBen(await restorePhone(world))).toMatchObject({
      pronouns: 'he/him',
      notes: 'Likes tea.',
    });
  });

  it('is unchanged on both sides if it cannot be parsed', async () => {
    const { world, ada, getCloudNotes } = await startSyncedAda();
    writeFromNewerApp(world, buildBen({ notes: ['Rich text'] }));
    await editBen(ada, { notes: 'Likes tea.' });
    await syncPhones(ada);
    expect([getCloudNotes(), getBen(ada).notes]).toEqual([['Rich text'], 'Likes tea.']);
  });

  it('is listed in unreadableKeys if it cannot be parsed', async () => {
    const { world, ada } = await startSyncedAda();
    writeFromNewerApp(world, buildBen({ notes: ['Rich text'] }));
    await syncPhones(ada);
    expect(getSyncState(ada.account).unreadableKeys).toEqual([BEN_KEY]);
  });
});
