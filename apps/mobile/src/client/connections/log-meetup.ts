import { findActiveEvent, toIsoDateTime, type Meetup } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { recordInteraction } from './record-interaction';

type NewMeetup = Pick<Meetup, 'connectionId'> & Partial<Pick<Meetup, 'id' | 'date' | 'note'>>;

/** `date` defaults to now. Calling it again with the same `id` adds no second meetup. */
export async function logMeetup(account: AccountContext, fields: NewMeetup): Promise<void> {
  const { clock, random } = account.services;
  const {
    connectionId,
    id = random.createUuid(),
    date = toIsoDateTime(clock.getNowMs()),
    note = '',
  } = fields;
  if (!account.records.meetups.get(id)) {
    const event = findActiveEvent(account.records.events.getAll(), Date.parse(date));
    await account.records.meetups.save({ id, connectionId, date, note, eventId: event?.id });
  }
  await recordInteraction(account, connectionId, date);
}
