import { randomUUID } from 'node:crypto';
import { getAppAccountToken } from '@wellmet/core';
import { deleteAllData } from '@wellmet/mobile/src/client/account-deletion/delete-all-data';
import { getSyncState } from '@wellmet/mobile/src/client/sync/sync-state';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { expect, it } from 'vitest';
import { buildBen, buildJpeg, editBen, enableSync, syncPhones } from '../support/sync-world';
import { findPathsWithText, startEmulatorAccount } from './support/emulator-account';
import { createEmulatorPhone } from './support/emulator-phone';

const FUNCTION_NAMES = ['createCloudCopy', 'removeCloudCopy', 'deleteAccount'];

async function startSyncedUser(seed = {}) {
  const photo = { photoBytes: buildJpeg(1), thumbnailBytes: buildJpeg(2) };
  const phone = await startEmulatorAccount({
    photo,
    records: { connections: [buildBen()] },
    ...seed,
  });
  await enableSync(phone);
  return phone;
}

/** The second phone of an account that the first phone has just deleted. Its ID token is valid. */
async function startPhoneOfDeletedAccount() {
  const first = await startSyncedUser();
  const second = await startEmulatorAccount(undefined, first.loginId);
  await enableSync(second);
  await deleteAllData(first.account, first.session);
  return second;
}

it('leaves the user id only in reports', async () => {
  const { account, session, services, userId } = await startSyncedUser({ isPro: true });
  const report = { id: randomUUID(), reportedUserId: 'mallory', reason: 'spam', text: '' };
  await services.cloudFunctions.callFunction('submitReport', report);
  const room = getFirestore().collection('rooms').doc();
  await room.set({ ownerId: userId });
  await room.collection('present').doc(userId).set({ userId });
  expect(await findPathsWithText(userId)).toHaveLength(11);

  await deleteAllData(account, session);
  expect(await findPathsWithText(userId)).toEqual([`reports/${report.id}`]);
});

it('deletes only the user’s cardReaders document from another user’s cloud copy', async () => {
  const { account, session, userId } = await startEmulatorAccount({});
  const connection = buildBen({ peerUserId: userId });
  const peer = await startSyncedUser({ records: { connections: [connection] } });
  await deleteAllData(account, session);
  expect(await findPathsWithText(userId)).toEqual([
    `users/${peer.userId}/records/connections.${connection.id}`,
  ]);
});

it('deletes the Auth user', async () => {
  const { account, session, userId } = await startEmulatorAccount({});
  await deleteAllData(account, session);
  await expect(getAuth().getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('releases the purchase', async () => {
  const { account, session, userId } = await startEmulatorAccount({ isPro: true });
  const owned = getFirestore()
    .collection('subscriptions')
    .where('ownerToken', '==', getAppAccountToken(userId));
  const countBefore = (await owned.get()).size;
  await deleteAllData(account, session);
  expect([countBefore, (await owned.get()).size]).toEqual([1, 0]);
});

it('rejects a write that was delayed past the deletion', async () => {
  const { account, services, userId } = await startPhoneOfDeletedAccount();
  const target = { userId, ...getSyncState(account).cloudCopy };
  const write = { key: 'places.cafe', json: '{}', revision: 1, writeId: 'write' };
  await expect(services.cloudRecords.writeRecords(target, [write])).rejects.toMatchObject({
    code: 'rejected',
  });
});

it('keeps the second phone from uploading its edits', async () => {
  const second = await startPhoneOfDeletedAccount();
  await editBen(second, { notes: 'Likes tea.' });
  await syncPhones(second);
  expect(await findPathsWithText(second.userId)).toEqual([]);
});

it('keeps the second phone from turning sync on again', async () => {
  const { account, userId } = await startPhoneOfDeletedAccount();
  await expect(account.syncEngine.enableSync()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await findPathsWithText(userId)).toEqual([]);
});

it('succeeds when repeated, as after a lost response', async () => {
  const { account, session } = await startPhoneOfDeletedAccount();
  await deleteAllData(account, session);
  expect(session.store.getState()).toEqual({ status: 'erased', scope: 'everywhere' });
});

it.each(FUNCTION_NAMES)('rejects %s for a signed-out caller', async (name) => {
  const { cloudFunctions } = createEmulatorPhone().services;
  await expect(cloudFunctions.callFunction(name, { userId: 'ada' })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

it.each(FUNCTION_NAMES)('rejects %s for another user id', async (name) => {
  const { cloudFunctions } = (await startEmulatorAccount()).services;
  await expect(cloudFunctions.callFunction(name, { userId: 'ben' })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
