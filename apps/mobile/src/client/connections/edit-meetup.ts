import { CodedError, findActiveEvent, mergeEdit, type Meetup } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { recordInteraction } from './record-interaction';

/** A meetup stays in its event, even a stopped one, unless `date` moves it outside the event. */
function getEventIdAt(account: AccountContext, meetup: Meetup, date: string): string | undefined {
  if (date === meetup.date) return meetup.eventId;
  const events = account.records.events.getAll();
  const event = events.find(({ id }) => id === meetup.eventId);
  if (event && event.startAt <= date && date < event.endAt) return event.id;
  return findActiveEvent(events, Date.parse(date))?.id;
}

/**
 * Keeps what sync has changed since the editor loaded `initial`. Rejects with `meetupDeleted` if
 * sync has deleted the record.
 */
export async function editMeetup(
  account: AccountContext,
  { id, date, note }: Pick<Meetup, 'id' | 'date' | 'note'>,
  initial?: Meetup,
): Promise<void> {
  const { meetups } = account.records;
  await meetups.update(id, (current) => {
    const fields = mergeEdit({ initial, edited: { date, note }, current });
    return { ...current, ...fields, eventId: getEventIdAt(account, current, fields.date) };
  });
  const meetup = meetups.get(id);
  if (!meetup) throw new CodedError('meetupDeleted', `meetup id ${id} does not exist`);
  await recordInteraction(account, meetup.connectionId, meetup.date);
}
