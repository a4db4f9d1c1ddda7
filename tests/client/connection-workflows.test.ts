import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { deleteConnections } from '@wellmet/mobile/src/client/connections/delete-connections';
import { editMeetup } from '@wellmet/mobile/src/client/connections/edit-meetup';
import { logFollowUp } from '@wellmet/mobile/src/client/connections/log-follow-up';
import { logMeetup } from '@wellmet/mobile/src/client/connections/log-meetup';
import { tagConnections } from '@wellmet/mobile/src/client/connections/tag-connections';
import { describe, expect, it } from 'vitest';
import { createClientWorld } from '../support/client-world';

const NOW = '2027-03-10T12:00:00.000Z';
const ben = buildConnection('Ben', { card: { photoUri: 'ben.jpg' } });
const event = {
  id: 'expo',
  name: 'Expo Day',
  startAt: '2027-03-10T08:00:00.000Z',
  endAt: '2027-03-10T18:00:00.000Z',
  active: true,
};

function startPhone(records = {}) {
  return createClientWorld().startPhone('Ada', { records: { connections: [ben], ...records } });
}

describe('deleteConnections', () => {
  async function startPhoneWithRecords() {
    const reminder = { dueAt: '2027-04-01T09:00:00.000Z', repeat: 'none', state: 'scheduled' };
    const phone = await startPhone({
      connections: [ben, buildConnection('Cleo')],
      meetups: ['ben', 'cleo'].map((id) => ({ id, connectionId: id, date: NOW, note: '' })),
      reminders: ['ben', 'cleo'].map((id) => ({ ...reminder, id, connectionId: id, note: '' })),
    });
    await phone.account.photos.writePhoto('ben.jpg', new Uint8Array(4));
    return phone;
  }

  it.each(['connections', 'meetups', 'reminders'])('deletes only their %s', async (name) => {
    const { account } = await startPhoneWithRecords();
    await deleteConnections(account, ['ben']);
    expect(account.records[name].getAll()).toMatchObject([{ id: 'cleo' }]);
  });

  it('deletes the photo', async () => {
    const { account } = await startPhoneWithRecords();
    await deleteConnections(account, ['ben']);
    expect(account.photos.hasPhoto('ben.jpg')).toBe(false);
  });

  it('keeps the connection while any of its records remain', async () => {
    const { account, fakes } = await startPhoneWithRecords();
    fakes.disk.remainingWriteCount = 1;
    await expect(deleteConnections(account, ['ben'])).rejects.toThrow();
    expect(account.records.connections.get('ben')).toEqual(ben);
  });
});

describe('tagConnections', () => {
  it('uses the spelling that another connection has', async () => {
    const cleo = buildConnection('Cleo', { tags: ['Investor'] });
    const { account } = await startPhone({ connections: [ben, cleo] });
    await tagConnections(account, ['ben'], 'investor ');
    expect(account.records.connections.get('ben').tags).toEqual(['Investor']);
  });

  it('counts the connections that already have 20 tags', async () => {
    const tags = Array.from({ length: 20 }, (_, index) => `Tag ${index}`);
    const { account } = await startPhone({ connections: [ben, buildConnection('Cleo', { tags })] });
    expect(await tagConnections(account, ['ben', 'cleo'], 'Press')).toEqual({ skippedCount: 1 });
  });
});

describe('meetups', () => {
  it('does not move lastInteractionAt back for an older meetup', async () => {
    const { account } = await startPhone();
    await logMeetup(account, { connectionId: 'ben' });
    await logMeetup(account, { connectionId: 'ben', date: '2027-02-01T10:00:00.000Z' });
    expect(account.records.connections.get('ben').lastInteractionAt).toBe(NOW);
  });

  it.each([
    ['2027-03-10T09:00:00.000Z', 'expo'],
    ['2027-03-09T09:00:00.000Z', undefined],
  ])('moving a meetup of a stopped event to %s gives eventId %s', async (date, expectedId) => {
    const meetup = { id: 'm', connectionId: 'ben', date: NOW, note: '', eventId: 'expo' };
    const { account } = await startPhone({
      events: [{ ...event, active: false }],
      meetups: [meetup],
    });
    await editMeetup(account, { ...meetup, date });
    expect(account.records.meetups.get('m').eventId).toBe(expectedId);
  });

  it('keeps a follow-up out of the active event', async () => {
    const { account } = await startPhone({ events: [event] });
    await logFollowUp(account, 'ben', 'Followed up by email');
    expect(account.records.meetups.getAll().map(({ eventId }) => eventId)).toEqual([undefined]);
  });
});

it('loads 600 connections with 5,000-character notes after a restart', async () => {
  const connections = Array.from({ length: 600 }, (_, index) =>
    buildConnection(`Person ${index}`, { notes: 'é'.repeat(5_000) }),
  );
  const phone = await startPhone({ connections });
  await phone.restart();
  expect(phone.account.records.connections.getAll()).toEqual(connections);
});
