import {
  buildConnection,
  createSampleConnections,
} from '@wellmet/dev/sample-data/sample-connections';
import { blockUser } from '@wellmet/mobile/src/client/blocking/block-user';
import { getOwnProfile, saveOwnProfile } from '@wellmet/mobile/src/client/profile/own-profile';
import { expect, it, vi } from 'vitest';
import {
  BEN_ID,
  buildBen,
  buildJpeg,
  createSyncWorld,
  enableSync,
  getBen,
  syncPhones,
} from '../../support/sync-world';

async function startConnectedUsers() {
  const world = createSyncWorld();
  const ada = await world.startPhone('Ada', { records: { connections: [buildBen()] } });
  const ben = await world.startPhone('Ben', {
    records: { connections: [buildConnection('Ada', { peerUserId: 'ada' })] },
  });
  await enableSync(ada, ben);
  return { world, ada, ben };
}

async function publishCard(phone, changes, photo?) {
  await saveOwnProfile(phone.account, { ...getOwnProfile(phone.account), ...changes }, photo);
  await syncPhones(phone);
}

it('applies a newer card at the next sync', async () => {
  const { ada, ben } = await startConnectedUsers();
  await publishCard(ben, { company: 'Tessel' });
  await syncPhones(ada);
  expect(getBen(ada).cardSnapshot).toMatchObject({ company: 'Tessel', version: 2 });
});

it('fetches the photo of a newer card', async () => {
  const { ada, ben } = await startConnectedUsers();
  await publishCard(ben, {}, { photoBytes: buildJpeg(1), thumbnailBytes: buildJpeg(2) });
  await ada.account.syncEngine.refreshCard(BEN_ID);
  const { photoUri } = getBen(ada).cardSnapshot;
  expect(await ada.account.photos.readPhoto(photoUri)).toEqual(buildJpeg(1));
});

it('ignores a card that fails validation', async () => {
  const { ada, ben } = await startConnectedUsers();
  await publishCard(ben, { links: [{ label: '', url: 'ftp://example.com' }] });
  await syncPhones(ada);
  expect(getBen(ada).cardSnapshot.version).toBe(1);
});

it('requests no card while sync is off', async () => {
  const { ada } = await startConnectedUsers();
  await ada.account.syncEngine.disableSync();
  const fetchCard = vi.spyOn(ada.fakes.cloudRecords, 'fetchCard');
  await ada.account.syncEngine.refreshCard(BEN_ID);
  expect(fetchCard).not.toHaveBeenCalled();
});

it('withdraws the card on reconnect after sync was turned off offline', async () => {
  const { world, ben } = await startConnectedUsers();
  ben.fakes.networkStatus.setMode('offline');
  await ben.account.syncEngine.disableSync();
  await ben.restart();
  ben.fakes.networkStatus.setMode('online');
  await world.clock.advance(0);
  expect(world.getCloudCopy('ben').card).toBeUndefined();
});

it('checks 20 different cards at each sync', async () => {
  const connections = createSampleConnections(50, Date.now());
  const ada = await createSyncWorld().startPhone('Ada', { records: { connections } });
  await enableSync(ada);
  const fetchCard = vi.spyOn(ada.fakes.cloudRecords, 'fetchCard');
  await syncPhones(ada, ada);
  const peerUserIds = fetchCard.mock.calls.flat().filter((userId) => userId !== 'ada');
  expect([peerUserIds.length, new Set(peerUserIds).size]).toEqual([40, 40]);
});

it('ends the access of a person whom one phone blocked while the other met them', async () => {
  const world = createSyncWorld();
  const { first, second } = await world.startSyncedPhones();
  await blockUser(first.account, { peerUserId: 'ben', displayName: 'Ben' });
  await second.account.records.connections.save(buildBen());
  second.fakes.cloudRecords.interceptNextWrite = (commit) => syncPhones(first).then(commit);
  await syncPhones(second, second);
  expect(world.getCloudCopy().readersByConnectionId.size).toBe(0);
});

it('grants nothing to a user id that is not a valid document id', async () => {
  const world = createSyncWorld();
  const connections = [buildConnection('Mallory', { peerUserId: 'a/b' })];
  await world.startSyncedPhones({ records: { connections } });
  expect(world.getCloudCopy().readersByConnectionId.size).toBe(0);
});
