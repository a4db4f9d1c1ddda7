import { CodedError, COLLECTION_NAMES, getConnectionId, MINUTE_MS } from '@wellmet/core';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { startAccount } from '@wellmet/mobile/src/client/account/account';
import { loadAccountContext } from '@wellmet/mobile/src/client/account/account-context';
import { authenticateUser } from '@wellmet/mobile/src/client/session/authenticate-user';
import { createClientWorld } from './client-world';
import { createNamedPhone, type PhoneOptions } from './phone-options';

export const BEN_ID = getConnectionId('ben');

export const buildBen = (overrides = {}) =>
  buildConnection('Ben Lindqvist', { peerUserId: 'ben', ...overrides });

/** Bytes that pass the JPEG check and differ by `marker`. */
export const buildJpeg = (marker: number) => Uint8Array.of(0xff, 0xd8, 0xff, marker);

export const getBen = (phone) => phone.account.records.connections.get(BEN_ID);

export const editBen = (phone, changes: object) =>
  phone.account.records.connections.update(BEN_ID, (ben) => ({ ...ben, ...changes }));

/** Runs one sync on each phone, in the given order. */
export async function syncPhones(...phones) {
  for (const phone of phones) await phone.account.syncEngine.syncNow();
}

export async function enableSync(...phones) {
  for (const phone of phones) {
    await phone.account.syncEngine.enableSync();
    await phone.account.syncEngine.syncNow();
  }
}

/** Every value of the phone as stored, by collection name and id. */
export function readAllValues({ account }) {
  const entries = COLLECTION_NAMES.map((name) => [
    name,
    Object.fromEntries(account.records[name].getAll().map((value) => [value.id, value])),
  ]);
  return JSON.parse(JSON.stringify(Object.fromEntries(entries)));
}

/** The server applies the phone's next write, and the phone gets no response. */
export function loseNextResponse({ fakes }) {
  fakes.cloudRecords.interceptNextWrite = (commit) => {
    commit();
    throw new CodedError('unavailable', 'the response was lost');
  };
}

/** The phone's next write times out. The result delivers it to the server, which may reject it. */
export function delayNextWrite({ fakes }): () => void {
  let delayedCommit;
  fakes.cloudRecords.interceptNextWrite = (commit) => {
    delayedCommit = commit;
    throw new CodedError('unavailable', 'the request timed out');
  };
  return () => delayedCommit?.();
}

export function createSyncWorld(options?: { seed?: number }) {
  const world = createClientWorld(options);

  /** A phone of Ada's with empty storage, before Profile Setup. */
  async function startEmptyPhone(phoneOptions?: PhoneOptions) {
    const { userId, fakes } = createNamedPhone(world, 'Ada Okafor', phoneOptions);
    await authenticateUser(fakes, 'google');
    const openAccount = async () => startAccount(await loadAccountContext(fakes, userId));
    const phone = {
      fakes,
      account: await openAccount(),
      async restart() {
        phone.account.close();
        phone.account = await openAccount();
        await world.clock.advance(0);
      },
    };
    return phone;
  }

  /** Two synced phones of Ada's. The second phone's clock is a year behind. */
  async function startSyncedPhones(seed: PhoneOptions = {}) {
    const first = await world.startPhone('Ada Okafor', seed);
    const second = await startEmptyPhone({ clockOffsetMs: -525_600 * MINUTE_MS });
    await enableSync(first, second);
    return { first, second };
  }

  return {
    ...world,
    startEmptyPhone,
    startSyncedPhones,
    getCloudCopy: (userId = 'ada') => world.server.records.copiesByUserId.get(userId),
  };
}
