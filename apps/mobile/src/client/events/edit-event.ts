import {
  applyEventRename,
  CodedError,
  mergeEventEdit,
  toIsoDateTime,
  type EventFields,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

/** Resolves with the new event's id. */
export async function createEvent(account: AccountContext, fields: EventFields): Promise<string> {
  const id = account.services.random.createUuid();
  await account.records.events.save({ id, ...fields, active: true });
  return id;
}

/**
 * A new name is applied to the people first met at the event. A new end restarts a stopped event.
 * Keeps what sync has changed since the editor loaded `initial`. Rejects with `eventDeleted` if
 * sync has deleted the record.
 */
export async function updateEvent(
  account: AccountContext,
  eventId: string,
  edited: EventFields,
  initial?: EventFields,
): Promise<void> {
  const { connections, events } = account.records;
  const oldEvent = events.get(eventId);
  const { name } = oldEvent ? mergeEventEdit({ initial, edited, current: oldEvent }) : edited;
  // The event is written last, so a retry after a failed write still knows the old name.
  if (oldEvent && oldEvent.name !== name) {
    const connectionIds = connections
      .getAll()
      .filter((connection) => connection.eventId === eventId)
      .map(({ id }) => id);
    await connections.updateMany(connectionIds, (connection) =>
      applyEventRename(connection, oldEvent.name, name),
    );
  }
  await events.update(eventId, (current) => {
    const fields = mergeEventEdit({ initial, edited, current });
    return { ...current, ...fields, active: current.active || fields.endAt !== current.endAt };
  });
  if (!events.get(eventId))
    throw new CodedError('eventDeleted', `eventId ${eventId} does not exist`);
}

export function stopEvent(account: AccountContext, eventId: string): Promise<void> {
  const nowMs = account.services.clock.getNowMs();
  return account.records.events.update(eventId, (event) => ({
    ...event,
    endAt: toIsoDateTime(Math.min(nowMs, Date.parse(event.endAt))),
    active: false,
  }));
}
