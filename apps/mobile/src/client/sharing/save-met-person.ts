import {
  deriveThemeId,
  mergeContact,
  toCardFields,
  type Connection,
  type Contact,
  type MetPersonForm,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { createCardSnapshot, createConnection } from '../connections/create-connection';
import { logMeetup } from '../connections/log-meetup';

/** Saves a person who took the user's card and gave none back. */
export function saveMetPerson(
  account: AccountContext,
  { displayName, notes }: MetPersonForm,
): Promise<Connection> {
  const card = { displayName, themeId: deriveThemeId(displayName), links: [], socials: [] };
  return createConnection(account, {
    cardSnapshot: createCardSnapshot(account, card),
    creationSource: 'manual',
    notes,
  });
}

export function saveScannedContact(account: AccountContext, contact: Contact): Promise<Connection> {
  return createConnection(account, {
    cardSnapshot: createCardSnapshot(account, toCardFields(contact)),
    creationSource: 'scan',
    notes: contact.notes,
  });
}

/** Adds the details that the connection lacks, then logs `meetup` if one is given. */
export async function mergeScannedContact(
  account: AccountContext,
  connectionId: string,
  contact: Contact,
  meetup?: { note: string },
): Promise<void> {
  await account.records.connections.update(connectionId, (connection) =>
    mergeContact(connection, contact),
  );
  if (meetup) await logMeetup(account, { connectionId, ...meetup });
}
