import { CodedError, DAY_MS } from '@wellmet/core';
import { buildReminder } from '@wellmet/dev/sample-data/sample-reminders';
import { seedAccount } from '@wellmet/dev/sample-data/seed-account';
import { deleteAllData } from '@wellmet/mobile/src/client/account-deletion/delete-all-data';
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

  it('spares an account that was opened during the request', async () => {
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
  it('gives up on a hanging network after 15 s', async () => {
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
