import { findActiveEvent, type Meetup } from '@wellmet/core';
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

export async function editMeetup(
  account: AccountContext,
  { id, connectionId, date, note }: Pick<Meetup, 'id' | 'connectionId' | 'date' | 'note'>,
): Promise<void> {
  await account.records.meetups.update(id, (meetup) => ({
    ...meetup,
    date,
    note,
    eventId: getEventIdAt(account, meetup, date),
  }));
  await recordInteraction(account, connectionId, date);
}
