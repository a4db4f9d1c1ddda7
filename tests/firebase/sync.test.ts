import { getConnectionId } from '@wellmet/core';
import {
  buildConnection,
  createSampleConnections,
} from '@wellmet/dev/sample-data/sample-connections';
import { buildReminder } from '@wellmet/dev/sample-data/sample-reminders';
import { deleteCloudCopy } from '@wellmet/functions/src/sync/cloud-copy';
import { blockUser, unblockUser } from '@wellmet/mobile/src/client/blocking/block-user';
import { deleteConnections } from '@wellmet/mobile/src/client/connections/delete-connections';
import { logMeetup } from '@wellmet/mobile/src/client/connections/log-meetup';
import { saveConnectionPhoto } from '@wellmet/mobile/src/client/exchange/connection-photo';
import { getOrCreateIdentity } from '@wellmet/mobile/src/client/exchange/own-identity';
import { getOwnProfile, saveOwnProfile } from '@wellmet/mobile/src/client/profile/own-profile';
import { callAccountFunction } from '@wellmet/mobile/src/client/sync/call-account-function';
import { getSyncState } from '@wellmet/mobile/src/client/sync/sync-state';
import { getFirestore } from 'firebase-admin/firestore';
import { describe, expect, it, vi } from 'vitest';
import {
  BEN_ID,
  buildBen,
  buildJpeg,
  editBen,
  enableSync,
  getBen,
  readAllValues,
  syncPhones,
} from '../support/sync-world';
import { findPathsWithText, startEmulatorAccount } from './support/emulator-account';

const PHOTO = { photoBytes: buildJpeg(1), thumbnailBytes: buildJpeg(2) };

async function startSyncedPhones(connections = [buildBen({ notes: 'Met at the expo.' })]) {
  const first = await startEmulatorAccount({ records: { connections } });
  const second = await startEmulatorAccount(undefined, first.loginId);
  await enableSync(first, second);
  return { first, second };
}

/** Writes every kind of record and photo, and fires each trigger of a sync. */
async function simulateFullDay({ account, fakes }) {
  const { records } = account;
  const now = new Date().toISOString();
  await saveOwnProfile(account, { ...getOwnProfile(account), headline: 'Founder' }, PHOTO);
  await getOrCreateIdentity(account);
  await records.events.save({ id: 'expo', name: 'Expo', startAt: now, endAt: now, active: false });
  await records.connections.save(buildBen({ notes: 'Likes tea 🍵' }));
  await saveConnectionPhoto(account, BEN_ID, buildJpeg(3));
  await logMeetup(account, { connectionId: BEN_ID, note: 'Lunch' });
  await records.reminders.save(buildReminder(BEN_ID, Date.now() + 86_400_000));
  await records.places.save({
    id: 'cafe',
    name: 'Café',
    category: 'coffee',
    note: '',
    lat: 38.7,
    lng: -9.1,
    status: 'been',
  });
  await records.recommendations.save({
    id: 'intro',
    subjectConnectionId: BEN_ID,
    toConnectionId: 'cleo',
    reason: 'Kind',
    createdAt: now,
    direction: 'sent',
  });
  await blockUser(account, { peerUserId: 'mallory', displayName: 'Mallory' });
  await account.syncEngine.refreshCard(BEN_ID);
  ['background', 'active'].forEach(fakes.appLifecycle.setState);
  ['offline', 'online'].forEach(fakes.networkStatus.setMode);
  await account.syncEngine.syncNow();
}

describe('the cloud copy', () => {
  it('stays empty through a full day with sync off', async () => {
    const ada = await startEmulatorAccount({});
    await simulateFullDay(ada);
    expect(await findPathsWithText(ada.userId)).toEqual([]);
  });

  it('restores every record and photo on a new phone', async () => {
    const first = await startEmulatorAccount({});
    await enableSync(first);
    await simulateFullDay(first);
    const second = await startEmulatorAccount(undefined, first.loginId);
    await enableSync(second);
    expect(readAllValues(second)).toEqual(readAllValues(first));
    expect(second.fakes.disk.files).toEqual(first.fakes.disk.files);
  });

  it('restores across pages that end inside one upload batch', async () => {
    const { second } = await startSyncedPhones(createSampleConnections(340, Date.now()));
    expect(second.account.records.connections.getAll()).toHaveLength(340);
  });

  it('returns only what another phone changed since the last sync', async () => {
    const { first, second } = await startSyncedPhones([buildBen(), buildConnection('Cleo')]);
    await second.account.records.connections.delete('cleo');
    await syncPhones(second);
    await editBen(first, { notes: 'Likes tea.' });
    const fetchChanges = vi.spyOn(second.services.cloudRecords, 'fetchChanges');
    await syncPhones(first, second);
    const records = fetchChanges.mock.settledResults.flatMap(({ value }) => value.records);
    expect(records).toMatchObject([{ key: `connections.${BEN_ID}` }]);
  });

  it('returns a third phone’s write that committed after one with a later updatedAt', async () => {
    const { first, second } = await startSyncedPhones();
    const records = getFirestore().collection(`users/${first.userId}/records`);
    const fetchedDocument = (await records.doc(`connections.${BEN_ID}`).get()).data();
    await records.doc('connections.cleo').set({
      ...fetchedDocument,
      json: JSON.stringify(buildConnection('Cleo')),
      deviceId: 'third',
      updatedAt: new Date(fetchedDocument.updatedAt.toMillis() - 1),
    });
    await syncPhones(second);
    expect(second.account.records.connections.get('cleo')).toBeDefined();
  });

  it('returns the writes of new phones whose deviceId sorts before, between or after known ones', async () => {
    const { account, services, userId } = await startEmulatorAccount();
    const { cloudRecords } = services;
    const { epoch } = await callAccountFunction(account, 'createCloudCopy');
    const getTarget = (deviceId) => ({ userId, epoch, deviceId });
    async function writeRecords(deviceIds, keyPrefix) {
      for (const deviceId of deviceIds) {
        const write = { key: keyPrefix + deviceId, json: '{}', revision: 1, writeId: 'write' };
        await cloudRecords.writeRecords(getTarget(deviceId), [write]);
      }
    }
    await writeRecords(['b', 'd'], 'old.');
    const { cursor } = await cloudRecords.fetchChanges(getTarget('d'), undefined);
    await writeRecords(['a', 'b', 'c', 'd', 'e'], 'new.');
    const { records } = await cloudRecords.fetchChanges(getTarget('d'), cursor);
    expect(records.map(({ key }) => key)).toEqual(['new.a', 'new.b', 'new.c', 'new.e']);
  });

  it('is removed completely, and the second phone does not bring it back', async () => {
    const { first, second } = await startSyncedPhones();
    await simulateFullDay(first);
    await first.account.syncEngine.disableSync();
    await first.account.syncEngine.removeCloudCopy();
    await simulateFullDay(second);
    expect(await findPathsWithText(first.userId)).toEqual([]);
  });
});

describe('after a removal that failed halfway', () => {
  async function interruptRemoval() {
    const { first } = await startSyncedPhones();
    vi.spyOn(getFirestore(), 'recursiveDelete').mockRejectedValueOnce(new Error('timeout'));
    await expect(deleteCloudCopy(first.userId)).rejects.toThrow('timeout');
    return first;
  }

  it('the copy is still found, so that the user can remove it again', async () => {
    const { services, userId } = await interruptRemoval();
    expect(await services.cloudRecords.fetchEpoch(userId)).not.toBeNull();
  });

  it('a phone turns sync off', async () => {
    const phone = await interruptRemoval();
    await syncPhones(phone);
    expect(getSyncState(phone.account).isEnabled).toBe(false);
  });

  it('turning on sync starts an empty copy', async () => {
    const { loginId, userId } = await interruptRemoval();
    await enableSync(await startEmulatorAccount(undefined, loginId));
    expect(await findPathsWithText(userId)).toEqual([`users/${userId}`]);
  });
});

describe('two phones', () => {
  it('keep both texts of a conflicting note, and edits to other fields', async () => {
    const { first, second } = await startSyncedPhones();
    await editBen(first, { notes: 'Has a dog.', tags: ['Investor'] });
    await editBen(second, { notes: 'Likes tea.', metPlace: 'Lisbon' });
    await syncPhones(first, second, first);
    const expected = { notes: 'Has a dog.\n\nLikes tea.', tags: ['Investor'], metPlace: 'Lisbon' };
    expect([getBen(first), getBen(second)]).toMatchObject([expected, expected]);
  });

  it('make one connection of a person whom both upload at the same time', async () => {
    const { first, second } = await startSyncedPhones([]);
    await first.account.records.connections.save(buildBen({ tags: ['Investor'] }));
    await second.account.records.connections.save(buildBen({ tags: ['Speaker'] }));
    await Promise.all([syncPhones(first), syncPhones(second)]);
    await syncPhones(first, second, first);
    expect([...getBen(first).tags].sort()).toEqual(['Investor', 'Speaker']);
  });

  it('keep a deletion, and recover the note that was edited concurrently', async () => {
    const { first, second } = await startSyncedPhones();
    await deleteConnections(first.account, [BEN_ID]);
    first.fakes.networkStatus.setMode('offline');
    await editBen(second, { notes: 'Likes tea.' });
    await syncPhones(second);
    first.fakes.networkStatus.setMode('online');
    await syncPhones(first, second);
    expect(getBen(second)).toBeUndefined();
    expect(second.account.records.recoveredRecords.getAll()).toMatchObject([
      { value: { notes: 'Likes tea.' } },
    ]);
  });

  it('recognise a write whose response was lost, after the other phone has built on it', async () => {
    const { first, second } = await startSyncedPhones();
    const { cloudRecords } = first.services;
    const { writeRecords } = cloudRecords;
    vi.spyOn(cloudRecords, 'writeRecords').mockImplementationOnce(async (...args) => {
      await writeRecords(...args);
      first.fakes.networkStatus.setMode('offline');
      throw new Error('the response was lost');
    });
    await editBen(first, { notes: 'Likes tee.' });
    await syncPhones(first, second);
    await editBen(second, { tags: ['Speaker'] });
    await syncPhones(second);
    await editBen(first, { notes: 'Likes tea.' });
    first.fakes.networkStatus.setMode('online');
    await syncPhones(first);
    expect(getBen(first)).toMatchObject({ notes: 'Likes tea.', tags: ['Speaker'] });
  });
});

describe('a card', () => {
  async function startConnectedUsers() {
    const owner = await startEmulatorAccount({});
    const reader = await startEmulatorAccount({
      records: { connections: [buildConnection('Ada', { peerUserId: owner.userId })] },
    });
    await owner.account.records.connections.save(buildBen({ peerUserId: reader.userId }));
    await enableSync(owner, reader);
    const fetchCard = () => reader.services.cloudRecords.fetchCard(owner.userId);
    return { owner, reader, fetchCard };
  }
  const blockReader = (account, peerUserId) =>
    blockUser(account, { peerUserId, displayName: 'Ben' });

  it('reaches a connection with its new photo', async () => {
    const { owner, reader } = await startConnectedUsers();
    await saveOwnProfile(
      owner.account,
      { ...getOwnProfile(owner.account), company: 'Tessel' },
      PHOTO,
    );
    await syncPhones(owner, reader);
    const [{ cardSnapshot }] = reader.account.records.connections.getAll();
    expect(cardSnapshot.company).toBe('Tessel');
    expect(await reader.account.photos.readPhoto(cardSnapshot.photoUri)).toEqual(PHOTO.photoBytes);
  });

  it.each([
    ['a block', blockReader],
    ['a deletion', (account, userId) => deleteConnections(account, [getConnectionId(userId)])],
    ['turning sync off', (account) => account.syncEngine.disableSync()],
  ])('is no longer readable after %s', async (_name, endAccess) => {
    const { owner, reader, fetchCard } = await startConnectedUsers();
    await endAccess(owner.account, reader.userId);
    await syncPhones(owner);
    expect(await fetchCard()).toBeNull();
  });

  it('is readable again after an unblock', async () => {
    const { owner, reader, fetchCard } = await startConnectedUsers();
    await blockReader(owner.account, reader.userId);
    await syncPhones(owner);
    await unblockUser(owner.account, reader.userId);
    await syncPhones(owner);
    expect((await fetchCard()).json).toContain('Ada Okafor');
  });
});
