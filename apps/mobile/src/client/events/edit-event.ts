import { applyEventRename, toIsoDateTime, type EventFields } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

/** Resolves with the new event's id. */
export async function createEvent(account: AccountContext, fields: EventFields): Promise<string> {
  const id = account.services.random.createUuid();
  await account.records.events.save({ id, ...fields, active: true });
  return id;
}

/** A new name is applied to the people first met at the event. A new end restarts a stopped event. */
export async function updateEvent(
  account: AccountContext,
  eventId: string,
  fields: EventFields,
): Promise<void> {
  const { connections, events } = account.records;
  const oldName = events.get(eventId)?.name;
  // The event is written last, so a retry after a failed write still knows the old name.
  if (oldName !== undefined && oldName !== fields.name) {
    const connectionIds = connections
      .getAll()
      .filter((connection) => connection.eventId === eventId)
      .map(({ id }) => id);
    await connections.updateMany(connectionIds, (connection) =>
      applyEventRename(connection, oldName, fields.name),
    );
  }
  await events.update(eventId, (event) => ({
    ...event,
    ...fields,
    active: event.active || fields.endAt !== event.endAt,
  }));
}

export function stopEvent(account: AccountContext, eventId: string): Promise<void> {
  const nowMs = account.services.clock.getNowMs();
  return account.records.events.update(eventId, (event) => ({
    ...event,
    endAt: toIsoDateTime(Math.min(nowMs, Date.parse(event.endAt))),
    active: false,
  }));
}
