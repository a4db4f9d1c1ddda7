import {
  addTags,
  findActiveEvent,
  getConnectionId,
  toIsoDateTime,
  type CardFields,
  type Connection,
  type Profile,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

type NewConnection = Required<Pick<Connection, 'cardSnapshot' | 'creationSource'>> &
  Partial<
    Pick<Connection, 'peerUserId' | 'peerPublicKey' | 'exchangeId' | 'notes' | 'tags' | 'metPlace'>
  >;

/** Saves a person whom the user has just met, under the active event if there is one. */
export async function createConnection(
  account: AccountContext,
  fields: NewConnection,
): Promise<Connection> {
  const { clock, random } = account.services;
  const now = toIsoDateTime(clock.getNowMs());
  const event = findActiveEvent(account.records.events.getAll(), clock.getNowMs());
  const connection: Connection = {
    ...fields,
    id: fields.peerUserId ? getConnectionId(fields.peerUserId) : random.createUuid(),
    metAt: now,
    metPlace: fields.metPlace || event?.name,
    eventId: event?.id,
    notes: fields.notes ?? '',
    tags: addTags(fields.tags ?? [], event ? [event.name] : []).tags,
    lastInteractionAt: now,
    createdAt: now,
    blocked: false,
  };
  await account.records.connections.save(connection);
  return connection;
}

/** The `cardSnapshot` of a person without the app. */
export function createCardSnapshot(account: AccountContext, card: CardFields): Profile {
  const { clock, random } = account.services;
  return {
    ...card,
    id: random.createUuid(),
    version: 1,
    updatedAt: toIsoDateTime(clock.getNowMs()),
  };
}
