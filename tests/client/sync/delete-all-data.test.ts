import { CodedError, DAY_MS } from '@wellmet/core';
import { buildReminder } from '@wellmet/dev/sample-data/sample-reminders';
import { seedAccount } from '@wellmet/dev/sample-data/seed-account';
import { deleteAllData } from '@wellmet/mobile/src/client/account-deletion/delete-all-data';
import { authenticateUser } from '@wellmet/mobile/src/client/session/authenticate-user';
import { createSession } from '@wellmet/mobile/src/client/session/session';
import { describe, expect, it, vi } from 'vitest';
import { createNamedPhone } from '../../support/phone-options';
import { BEN_ID, buildBen, buildJpeg, createSyncWorld, getBen } from '../../support/sync-world';

const NOTHING = { keys: [], files: [], sharedFiles: [], notifications: [], serverUserId: null };

async function startSession() {
  const world = createSyncWorld();
  const { fakes } = createNamedPhone(world, 'Ada');
  await seedAccount(fakes, {
    isPro: true,
    photo: { photoBytes: buildJpeg(1), thumbnailBytes: buildJpeg(2) },
    records: {
      connections: [buildBen()],
      reminders: [buildReminder(BEN_ID, world.clock.getNowMs() + DAY_MS)],
    },
  });
  await fakes.shareSheet.shareFile({
    fileName: 'export.csv',
    mimeType: 'text/csv',
    bytes: buildJpeg(3),
  });
  const session = createSession(fakes);
  await session.reload();
  await world.clock.advance(0);
  return { world, fakes, session, account: session.store.getState().account };
}

function listPhoneData({ disk, shareSheet, localNotifications, auth }) {
  return {
    keys: [...disk.entries.keys()],
    files: [...disk.files.keys()],
    sharedFiles: [...shareSheet.cachedFileNames],
    notifications: localNotifications.store.getState().pending,
    serverUserId: auth.getUserId(),
  };
}

describe('when the server confirms', () => {
  it('leaves nothing on the phone', async () => {
    const { world, fakes, session, account } = await startSession();
    expect(Object.values(listPhoneData(fakes)).map(({ length }) => length)).not.toContain(0);
    await deleteAllData(account, session);
    await world.clock.advance(0);
    expect(listPhoneData(fakes)).toEqual(NOTHING);
  });

  it('keeps the data of another account', async () => {
    const { fakes, session, account } = await startSession();
    fakes.disk.entries.set('accounts/adam/formatVersion', '1');
    await deleteAllData(account, session);
    expect(listPhoneData(fakes).keys).toEqual(['accounts/adam/formatVersion']);
  });

  it('keeps an account that was opened during the request', async () => {
    const { world, fakes, session, account } = await startSession();
    fakes.platformSignIn.login = { id: 'cleo', displayName: 'Cleo' };
    world.server.functionHandlers.set('deleteAccount', () => session.signIn('google'));
    await deleteAllData(account, session);
    expect(session.store.getState().account.userId).toBe('cleo');
  });

  it('rejects a write that outlives the account', async () => {
    const { session, account } = await startSession();
    await deleteAllData(account, session);
    await expect(account.records.connections.save(buildBen())).rejects.toMatchObject({
      code: 'accountClosed',
    });
  });

  it('works on a full disk', async () => {
    const { fakes, session, account } = await startSession();
    fakes.disk.remainingWriteCount = 0;
    await deleteAllData(account, session);
    expect(listPhoneData(fakes)).toEqual(NOTHING);
  });

  describe.each([
    ['keyValueStorage', 'deleteKeys'],
    ['fileStorage', 'deleteDirectory'],
    ['shareSheet', 'deleteSharedFiles'],
    ['localNotifications', 'clearAll'],
    ['auth', 'signOut'],
  ])('and %s.%s fails', (serviceName, methodName) => {
    async function interruptDeletion() {
      const { fakes, session, account } = await startSession();
      vi.spyOn(fakes[serviceName], methodName).mockRejectedValueOnce(new Error('crash'));
      await deleteAllData(account, session);
      return { fakes, session };
    }

    it('reports no success', async () => {
      const { session } = await interruptDeletion();
      expect(session.store.getState()).toEqual({ status: 'failed', cause: 'erasureFailed' });
    });

    it('finishes at the next launch', async () => {
      const { fakes } = await interruptDeletion();
      await createSession(fakes).reload();
      expect(listPhoneData(fakes)).toEqual(NOTHING);
    });
  });
});

describe('when the server does not confirm', () => {
  it('rejects with unreachable after 15 s on a hanging network', async () => {
    const { world, fakes, session, account } = await startSession();
    fakes.networkStatus.setMode('hanging');
    const errorCode = deleteAllData(account, session).catch(({ code }) => code);
    await world.clock.advance(15_000);
    expect(await errorCode).toBe('unreachable');
  });

  it('keeps the phone’s data', async () => {
    const { world, session, account } = await startSession();
    world.server.functionHandlers.set('deleteAccount', () => {
      throw new CodedError('unavailable', 'the function crashed');
    });
    await expect(deleteAllData(account, session)).rejects.toMatchObject({ code: 'unavailable' });
    await session.reload();
    expect(getBen(session.store.getState())).toEqual(buildBen());
  });
});

describe('the Sign in with Apple token', () => {
  const CREDENTIAL = { provider: 'apple', idToken: 'token', authorizationCode: 'code' };
  const rejectRequest = () => Promise.reject(new Error('refused'));

  async function startProviderSession(provider: string) {
    const { world, fakes, session, account } = await startSession();
    await authenticateUser(fakes, provider);
    return {
      world,
      fakes,
      session,
      deleteData: () => deleteAllData(account, session),
      requestCredential: vi
        .spyOn(fakes.platformSignIn, 'requestCredential')
        .mockResolvedValue(CREDENTIAL),
      revokeAppleToken: vi.spyOn(fakes.auth, 'revokeAppleToken'),
    };
  }

  it('is revoked before the account is deleted', async () => {
    const { world, deleteData, revokeAppleToken } = await startProviderSession('apple');
    const deleteAccount = vi.fn();
    world.server.functionHandlers.set('deleteAccount', deleteAccount);
    await deleteData();
    expect(revokeAppleToken).toHaveBeenCalledExactlyOnceWith('code');
    expect(revokeAppleToken).toHaveBeenCalledBefore(deleteAccount);
  });

  it('is not requested from a Google user', async () => {
    const { deleteData, requestCredential } = await startProviderSession('google');
    await deleteData();
    expect(requestCredential).not.toHaveBeenCalled();
  });

  it('is not requested offline', async () => {
    const { fakes, deleteData, requestCredential } = await startProviderSession('apple');
    fakes.networkStatus.setMode('offline');
    await expect(deleteData()).rejects.toMatchObject({ code: 'unreachable' });
    expect(requestCredential).not.toHaveBeenCalled();
  });

  it.each([
    ['requestCredential', 'is cancelled', async () => null],
    ['requestCredential', 'rejects', rejectRequest],
    ['revokeAppleToken', 'rejects', rejectRequest],
    ['revokeAppleToken', 'hangs', () => new Promise(() => {})],
  ])('does not prevent the deletion when %s %s', async (methodName, _result, implementation) => {
    const context = await startProviderSession('apple');
    context[methodName].mockImplementation(implementation);
    await Promise.all([context.deleteData(), context.world.clock.advance(10_000)]);
    expect(context.session.store.getState()).toEqual({ status: 'erased', scope: 'everywhere' });
  });
});
