import { getSyncState } from '@wellmet/mobile/src/client/sync/sync-state';
import { describe, expect, it } from 'vitest';
import {
  BEN_ID,
  buildBen,
  createSyncWorld,
  editBen,
  getBen,
  loseNextResponse,
  readAllValues,
  syncPhones,
} from '../../support/sync-world';

const getDeviceId = ({ account }) => getSyncState(account).cloudCopy.deviceId;

async function startOriginalPhone() {
  const world = createSyncWorld();
  const records = { connections: [buildBen({ notes: 'Likes tea.' })] };
  const { first: original } = await world.startSyncedPhones({ records });

  /** A later installation that starts with the original's storage, as after a transfer. */
  async function startCopiedPhone() {
    const copy = await world.startEmptyPhone();
    copy.fakes.installation.installedAtMs += 1;
    copy.fakes.disk.entries = new Map(original.fakes.disk.entries);
    await copy.restart();
    return copy;
  }

  return { world, original, startCopiedPhone };
}

describe('a phone with a copy of another phone’s storage', () => {
  it('receives the original’s edit', async () => {
    const { original, startCopiedPhone } = await startOriginalPhone();
    const copy = await startCopiedPhone();
    await editBen(original, { notes: 'Likes coffee.' });
    await syncPhones(original, copy);
    expect(getBen(copy).notes).toBe('Likes coffee.');
  });

  it('sends its edit to the original', async () => {
    const { original, startCopiedPhone } = await startOriginalPhone();
    const copy = await startCopiedPhone();
    await editBen(copy, { notes: 'Likes coffee.' });
    await syncPhones(copy, original);
    expect(getBen(original).notes).toBe('Likes coffee.');
  });

  it('receives a deletion from between the transfer and its first sync', async () => {
    const { world, original } = await startOriginalPhone();
    const copy = await world.startEmptyPhone();
    copy.fakes.installation.installedAtMs += 1;
    copy.fakes.disk.entries = new Map(original.fakes.disk.entries);
    await original.account.records.connections.delete(BEN_ID);
    await syncPhones(original);
    await copy.restart();
    await syncPhones(copy);
    expect(readAllValues(copy)).toEqual(readAllValues(original));
  });

  it('does not duplicate an edit that was unsent at the transfer', async () => {
    const { original, startCopiedPhone } = await startOriginalPhone();
    await editBen(original, { notes: 'Likes tea.\nHas a dog.' });
    const copy = await startCopiedPhone();
    await editBen(original, { notes: 'Likes tea.\nHas a dog.\nSails.' });
    await syncPhones(copy, original, copy);
    expect(getBen(copy).notes).toBe('Likes tea.\nHas a dog.\nSails.');
  });

  it('keeps its new deviceId after a restart', async () => {
    const { startCopiedPhone } = await startOriginalPhone();
    const copy = await startCopiedPhone();
    await syncPhones(copy);
    const deviceId = getDeviceId(copy);
    await copy.restart();
    await syncPhones(copy);
    expect(getDeviceId(copy)).toBe(deviceId);
  });
});

describe('a phone whose installation time changes without a transfer', () => {
  it('writes no record under its new deviceId', async () => {
    const { world, original } = await startOriginalPhone();
    const previousDeviceId = getDeviceId(original);
    const documents = new Map(world.getCloudCopy().recordsByKey);
    original.fakes.installation.installedAtMs += 1;
    await syncPhones(original);
    expect(getDeviceId(original)).not.toBe(previousDeviceId);
    expect(world.getCloudCopy().recordsByKey).toEqual(documents);
  });

  it('recognizes its earlier write whose response was lost', async () => {
    const { original } = await startOriginalPhone();
    await editBen(original, { notes: 'Likes coffee.' });
    loseNextResponse(original);
    await syncPhones(original);
    await editBen(original, { notes: 'Likes cocoa.' });
    original.fakes.installation.installedAtMs += 1;
    await syncPhones(original);
    expect(getBen(original).notes).toBe('Likes cocoa.');
  });
});
