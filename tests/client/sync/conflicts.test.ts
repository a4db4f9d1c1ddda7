import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { deleteConnections } from '@wellmet/mobile/src/client/connections/delete-connections';
import { logMeetup } from '@wellmet/mobile/src/client/connections/log-meetup';
import { mergeConnections } from '@wellmet/mobile/src/client/connections/merge-connections';
import { setTextDraft } from '@wellmet/mobile/src/client/connections/text-drafts';
import { restoreRecoveredRecord } from '@wellmet/mobile/src/client/sync/restore-recovered-record';
import { describe, expect, it } from 'vitest';
import {
  BEN_ID,
  buildBen,
  createSyncWorld,
  delayNextWrite,
  editBen,
  getBen,
  loseNextResponse,
  syncPhones,
} from '../../support/sync-world';

async function startPhones(connections = [buildBen({ notes: 'Met at the expo.' })]) {
  const world = createSyncWorld();
  return { world, ...(await world.startSyncedPhones({ records: { connections } })) };
}

const deleteBen = (phone) => deleteConnections(phone.account, [BEN_ID]);
const meetBen = (phone, notes) => phone.account.records.connections.save(buildBen({ notes }));
const getRecovered = (phone) => phone.account.records.recoveredRecords.getAll();

describe('concurrent edits', () => {
  it('keeps edits to different fields', async () => {
    const { first, second } = await startPhones();
    await editBen(first, { tags: ['Investor'] });
    await editBen(second, { notes: 'Likes tea.' });
    await syncPhones(first, second, first);
    expect(getBen(first)).toMatchObject({ tags: ['Investor'], notes: 'Likes tea.' });
  });

  it('keeps both texts of a note', async () => {
    const { first, second } = await startPhones();
    await editBen(first, { notes: 'Has a dog.' });
    await editBen(second, { notes: 'Likes tea.' });
    await syncPhones(first, second, first);
    expect(getBen(first).notes).toBe('Has a dog.\n\nLikes tea.');
  });

  it('makes one connection of a person met on both phones', async () => {
    const { first, second } = await startPhones([]);
    await meetBen(first, 'Has a dog.');
    await meetBen(second, 'Likes tea.');
    await syncPhones(first, second, first);
    expect(first.account.records.connections.getAll()).toMatchObject([
      { notes: 'Has a dog.\n\nLikes tea.' },
    ]);
  });

  it('merges a write that arrives between its download and its upload', async () => {
    const { first, second } = await startPhones();
    await editBen(first, { tags: ['Investor'] });
    await editBen(second, { tags: ['Speaker'] });
    first.fakes.cloudRecords.interceptNextWrite = (commit) => syncPhones(second).then(commit);
    await syncPhones(first, second);
    expect(getBen(second).tags).toEqual(['Speaker', 'Investor']);
  });

  it('sends an edit that was made during an upload', async () => {
    const { world, first, second } = await startPhones();
    await editBen(first, { notes: 'Draft' });
    first.fakes.cloudRecords.interceptNextWrite = (commit) =>
      editBen(first, { notes: 'Final' }).then(commit);
    await world.clock.advance(10_000);
    await syncPhones(second);
    expect(getBen(second).notes).toBe('Final');
  });
});

describe('a lost response', () => {
  it('does not duplicate a note that is edited again', async () => {
    const { first, second } = await startPhones();
    await editBen(first, { notes: 'Likes tee.' });
    loseNextResponse(first);
    await syncPhones(first);
    await editBen(first, { notes: 'Likes tea.' });
    await first.restart();
    await syncPhones(second);
    expect(getBen(second).notes).toBe('Likes tea.');
  });

  it('keeps a tag removed, after the other phone has built on the lost write', async () => {
    const { first, second } = await startPhones();
    await editBen(first, { tags: ['Typo'] });
    loseNextResponse(first);
    await syncPhones(first, second);
    await editBen(second, { tags: ['Typo', 'Speaker'] });
    await editBen(first, { tags: [] });
    await syncPhones(second, first);
    expect(getBen(first).tags).toEqual(['Speaker']);
  });

  it('does not bring back a new connection that is then deleted', async () => {
    const { first, second } = await startPhones([]);
    await meetBen(first, '');
    loseNextResponse(first);
    await syncPhones(first, second);
    await deleteBen(first);
    await syncPhones(first, second);
    expect([getBen(first), getBen(second)]).toEqual([undefined, undefined]);
  });

  it('leaves no text in the tombstone', async () => {
    const { first } = await startPhones();
    await editBen(first, { notes: 'A secret' });
    loseNextResponse(first);
    await syncPhones(first);
    await deleteBen(first);
    expect([...first.fakes.disk.entries.values()].join()).not.toMatch(/secret|Lindqvist/);
  });

  it('rejects a delayed creation that arrives after the deletion', async () => {
    const { first } = await startPhones([]);
    await meetBen(first, '');
    const deliverWrite = delayNextWrite(first);
    await syncPhones(first);
    await deleteBen(first);
    await syncPhones(first);
    expect(deliverWrite).toThrow(/revision 1/);
  });
});

describe.each([
  ['the deleting phone', (first, second) => [first, second, first]],
  ['the editing phone', (first, second) => [second, first, second]],
])('a deletion against a concurrent change, when %s syncs first', (_name, getOrder) => {
  async function runConflict(makeChange) {
    const { first, second } = await startPhones();
    await deleteBen(first);
    await makeChange(second);
    await syncPhones(...getOrder(first, second));
    return { first, second };
  }
  const editNotes = (phone) => editBen(phone, { notes: 'Likes tea.' });

  it('deletes the connection on both phones', async () => {
    const { first, second } = await runConflict(editNotes);
    expect([getBen(first), getBen(second)]).toEqual([undefined, undefined]);
  });

  it('recovers the edited note on both phones', async () => {
    const { first, second } = await runConflict(editNotes);
    const expected = [{ value: { notes: 'Likes tea.' } }];
    expect([getRecovered(first), getRecovered(second)]).toMatchObject([expected, expected]);
  });

  it('recovers the note of a new meetup', async () => {
    const { first } = await runConflict(({ account }) =>
      logMeetup(account, { connectionId: BEN_ID, note: 'Coffee in Lisbon' }),
    );
    expect(getRecovered(first)).toMatchObject([{ value: { note: 'Coffee in Lisbon' } }]);
  });

  it('recovers a person who was met again without a note', async () => {
    const { first } = await runConflict(({ account }) =>
      editBen({ account }, { lastInteractionAt: '2027-03-01T10:00:00.000Z' }),
    );
    expect(getRecovered(first)).toMatchObject([{ value: { id: BEN_ID } }]);
  });

  it('recovers a draft that was too long to save', async () => {
    const text = 'a'.repeat(5_001);
    const { second } = await runConflict(({ account }) =>
      setTextDraft(account, BEN_ID, 'notes', { baseText: '', text }),
    );
    expect(getRecovered(second)).toMatchObject([{ value: { notes: text } }]);
  });

  it('recovers nothing for a change without text', async () => {
    const { first } = await runConflict((phone) => editBen(phone, { isFollowUpMuted: true }));
    expect(getRecovered(first)).toEqual([]);
  });

  it('restores the recovered connection on both phones', async () => {
    const { first, second } = await runConflict(editNotes);
    await restoreRecoveredRecord(first.account, getRecovered(first)[0]);
    await syncPhones(first, second);
    expect([getBen(second).notes, getRecovered(second)]).toEqual(['Likes tea.', []]);
  });

  it('keeps a person whom the other phone deleted too and then met again', async () => {
    const { first } = await runConflict(async (phone) => {
      await deleteBen(phone);
      await meetBen(phone, 'Met again.');
    });
    expect(getBen(first).notes).toBe('Met again.');
  });
});

describe('a deletion', () => {
  it('of a record that was never uploaded keeps the other phone’s record', async () => {
    const { first, second } = await startPhones([]);
    await meetBen(second, 'Likes tea.');
    await meetBen(first, 'By mistake');
    await deleteBen(first);
    await syncPhones(second, first, second);
    expect([getBen(first).notes, getBen(second).notes]).toEqual(['Likes tea.', 'Likes tea.']);
  });

  it('keeps the old notes deleted when the person is met again before the next sync', async () => {
    const { first, second } = await startPhones();
    await editBen(second, { isFollowUpMuted: true });
    await deleteBen(first);
    await meetBen(first, 'Met again.');
    await syncPhones(second, first, second);
    expect(getBen(second).notes).toBe('Met again.');
  });

  it('leaves no personal data on the server', async () => {
    const { world, first } = await startPhones();
    await deleteBen(first);
    await syncPhones(first);
    const documents = [...world.getCloudCopy().recordsByKey.values()];
    expect(JSON.stringify(documents)).not.toMatch(/expo|Lindqvist/);
  });

  it('by a merge of two connections keeps the moved meetups', async () => {
    const { first, second } = await startPhones([buildBen(), buildConnection('Benny')]);
    await logMeetup(first.account, { id: 'lunch', connectionId: 'benny', note: 'Lunch' });
    await syncPhones(first, second);
    await mergeConnections(first.account, { targetId: BEN_ID, sourceId: 'benny' });
    await syncPhones(first, second);
    expect(second.account.records.meetups.get('lunch').connectionId).toBe(BEN_ID);
  });
});
