import { getConnectionId, getErrorCode, MINUTE_MS } from '@wellmet/core';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { blockUser, unblockUser } from '@wellmet/mobile/src/client/blocking/block-user';
import { deleteConnections } from '@wellmet/mobile/src/client/connections/delete-connections';
import { logMeetup } from '@wellmet/mobile/src/client/connections/log-meetup';
import { saveConnectionPhoto } from '@wellmet/mobile/src/client/exchange/connection-photo';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildJpeg,
  createSyncWorld,
  delayNextWrite,
  loseNextResponse,
  readAllValues,
  syncPhones,
} from '../../support/sync-world';

const PEER_USER_IDS = ['ben', 'cleo', 'dev'];
/** Seeded once and never met again, so a deletion of this person must be final. */
const NEVER_MET_AGAIN = 'dev';
const TOKEN_PATTERN = /<\d+>/g;

const findTokens = (value: unknown) => JSON.stringify(value ?? null).match(TOKEN_PATTERN) ?? [];

/** Each user edit writes one unique token, and lists in `erasedTokens` those that it removes. */
const USER_EDITS = {
  async meet({ records, id, peerUserId, token }) {
    if (records.connections.get(id) || peerUserId === NEVER_MET_AGAIN) return;
    await records.connections.save(buildConnection(peerUserId, { peerUserId, notes: token }));
  },
  appendNote: ({ editConnection, token }) =>
    editConnection(({ notes }) => ({ notes: `${notes} ${token}` })),
  prependLine: ({ editConnection, token }) =>
    editConnection(({ notes }) => ({ notes: `${token}\n${notes}` })),
  replaceNote: ({ editConnection, token, erasedTokens }) =>
    editConnection(({ notes }) => {
      erasedTokens.push(...findTokens(notes));
      return { notes: token };
    }),
  addTag: ({ editConnection, token }) =>
    editConnection(({ tags }) => ({ tags: [...tags, `tag ${token.slice(1, -1)}`] })),
  async logMeetup({ account, records, id, token }) {
    if (records.connections.get(id)) await logMeetup(account, { connectionId: id, note: token });
  },
  replacePhoto: ({ account, id, amount }) => saveConnectionPhoto(account, id, buildJpeg(amount)),
  block: ({ account, peerUserId }) => blockUser(account, { peerUserId, displayName: peerUserId }),
  unblock: ({ account, peerUserId }) => unblockUser(account, peerUserId),
  async delete({ account, records, id, erasedTokens, deletedIds }) {
    if (!records.connections.get(id)) return;
    const meetups = records.meetups.getAll().filter(({ connectionId }) => connectionId === id);
    erasedTokens.push(...findTokens([records.connections.get(id), meetups]));
    await deleteConnections(account, [id]);
    deletedIds.add(id);
  },
};

const EVENTS = {
  sync: ({ account }) => void account.syncEngine.syncNow(),
  wait: ({ world, amount }) => world.clock.advance(amount * 10_000),
  goOffline: ({ phone }) => phone.fakes.networkStatus.setMode('offline'),
  goOnline: ({ phone }) => phone.fakes.networkStatus.setMode('online'),
  async hangOneSync({ world, phone, account }) {
    phone.fakes.networkStatus.setMode('hanging');
    void account.syncEngine.syncNow();
    await world.clock.advance(0);
    phone.fakes.networkStatus.setMode('online');
  },
  restart: ({ phone }) => phone.restart(),
  async crashDuringSync({ world, phone, account, amount }) {
    phone.fakes.disk.remainingWriteCount = amount;
    void account.syncEngine.syncNow();
    await world.clock.advance(0);
    phone.fakes.disk.remainingWriteCount = Infinity;
    await phone.restart();
  },
  loseResponse({ phone, account }) {
    loseNextResponse(phone);
    void account.syncEngine.syncNow();
  },
  delayWrite({ phone, account, delayedWrites }) {
    delayedWrites.push(delayNextWrite(phone));
    void account.syncEngine.syncNow();
  },
  deliverDelayedWrite({ delayedWrites }) {
    try {
      delayedWrites.shift()?.();
    } catch (error) {
      if (getErrorCode(error) !== 'rejected') throw error;
    }
  },
};

const STEPS = { ...USER_EDITS, ...EVENTS };
const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(STEPS), 'sync', 'meet', 'appendNote', 'goOnline'),
    phoneIndex: fc.nat(1),
    peerUserId: fc.constantFrom(...PEER_USER_IDS),
    amount: fc.nat(6),
  }),
  { maxLength: 80, size: 'max' },
);

async function runSteps(steps) {
  const world = createSyncWorld();
  const connections = ['ben', NEVER_MET_AGAIN].map((id) => buildConnection(id, { peerUserId: id }));
  const phones = Object.values(await world.startSyncedPhones({ records: { connections } }));
  phones[1].fakes.cloudRecords.pageSize = 2;
  const history = { writtenTokens: [], erasedTokens: [], deletedIds: new Set(), delayedWrites: [] };

  for (const [index, step] of steps.entries()) {
    const phone = phones[step.phoneIndex];
    const { account } = phone;
    const { records } = account;
    const id = getConnectionId(step.peerUserId);
    const token = `<${index}>`;
    const editConnection = (getChanges) =>
      records.connections.update(id, (value) => ({ ...value, ...getChanges(value) }));
    const context = { ...history, ...step, world, phone, account, records, id, token };
    await STEPS[step.name]({ ...context, editConnection });
    if (findTokens(readAllValues(phone)).includes(token)) history.writtenTokens.push(token);
    await world.clock.advance(0);
  }

  for (const { fakes } of phones) {
    fakes.cloudRecords.interceptNextWrite = undefined;
    fakes.networkStatus.setMode('online');
  }
  await world.clock.advance(2 * MINUTE_MS);
  await syncPhones(...phones, ...phones);
  return { ...history, world, phones };
}

function checkProperty(seed: number, verifyResult: (result) => void) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) =>
    verifyResult(await runSteps(steps)),
  );
  return fc.assert(property, { seed, numRuns: 100 });
}

it('leaves two phones with equal records and nothing pending', () =>
  checkProperty(1, ({ phones }) => {
    expect(readAllValues(phones[0])).toEqual(readAllValues(phones[1]));
    for (const { account } of phones)
      expect(account.syncEngine.store.getState()).toMatchObject({
        pendingCount: 0,
        errorCode: undefined,
      });
  }));

it('loses no note text that the user did not erase', () =>
  checkProperty(2, ({ phones, writtenTokens, erasedTokens }) => {
    const accountedTokens = new Set([...findTokens(readAllValues(phones[0])), ...erasedTokens]);
    expect(writtenTokens.filter((token) => !accountedTokens.has(token))).toEqual([]);
  }));

it('never brings back a deleted connection', () =>
  checkProperty(3, ({ phones, deletedIds }) => {
    const id = getConnectionId(NEVER_MET_AGAIN);
    expect(id in readAllValues(phones[0]).connections).toBe(!deletedIds.has(id));
  }));

it('grants card access to exactly the unblocked connections', () =>
  checkProperty(4, ({ world, phones }) => {
    const { connections, blocks } = readAllValues(phones[0]);
    const unblockedIds = Object.keys(connections).filter((id) => !(id in blocks));
    expect([...world.getCloudCopy().readersByConnectionId.keys()].sort()).toEqual(
      unblockedIds.sort(),
    );
  }));

it('leaves both phones with the photo of every connection', () =>
  checkProperty(5, ({ phones }) => {
    for (const { account } of phones) {
      const photoNames = account.records.connections
        .getAll()
        .flatMap(({ cardSnapshot }) => cardSnapshot.photoUri ?? []);
      expect(photoNames.filter((name) => !account.photos.hasPhoto(name))).toEqual([]);
    }
  }));
