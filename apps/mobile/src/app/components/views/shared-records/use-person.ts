import type { Connection, Profile } from '@wellmet/core';
import { useRecord } from '../../../hooks/use-records';

/** A person whom a record names, and who may have been deleted or never met. */
export interface PersonReference {
  connectionId: string | undefined;
  savedName: string | undefined;
}

interface Person {
  connection: Connection | undefined;
  card: Pick<Profile, 'displayName'> & Partial<Pick<Profile, 'themeId' | 'photoUri'>>;
}

/** Prefers the connection's current card to the saved name. */
export function usePerson({ connectionId, savedName = 'Someone' }: PersonReference): Person {
  const connection = useRecord('connections', connectionId);
  return { connection, card: connection?.cardSnapshot ?? { displayName: savedName } };
}
