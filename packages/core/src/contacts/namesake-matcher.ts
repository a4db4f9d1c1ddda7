import type { Connection } from '../connections/connection';
import { convertConnectionToContact, type Contact } from './contact';
import { hasIdentifier } from './contact-matcher';
import { getNameKey } from './contact-name';

/** Matches by name, where one side has no email, phone or profile URL to compare. */
export function createNamesakeMatcher() {
  /** Null when several connections have the name. */
  const soleConnectionsByName = new Map<string, Connection | null>();
  const idsByFingerprint = new Map<string, string>();

  function addFingerprints(connection: Connection) {
    if (hasIdentifier(connection.cardSnapshot)) return;
    const contact = convertConnectionToContact(connection);
    idsByFingerprint.set(getFingerprint(contact), connection.id);
    idsByFingerprint.set(getFingerprint({ ...contact, metAt: undefined }), connection.id);
  }

  return {
    addExistingConnection(connection: Connection) {
      const nameKey = getNameKey(connection.cardSnapshot.displayName);
      soleConnectionsByName.set(nameKey, soleConnectionsByName.has(nameKey) ? null : connection);
      addFingerprints(connection);
    },

    /** Two entries of one file are one person only when they are identical. */
    addImportedConnection: addFingerprints,

    findIdenticalId(contact: Contact): string | undefined {
      return hasIdentifier(contact) ? undefined : idsByFingerprint.get(getFingerprint(contact));
    },

    /** The only existing connection with this name, unless its details contradict `contact`. */
    findNamesakeId(contact: Contact, nameKey: string): string | undefined {
      const namesake = soleConnectionsByName.get(nameKey);
      if (!namesake) return undefined;
      const card = namesake.cardSnapshot;
      const hasOtherCompany =
        card.company && contact.company && getNameKey(card.company) !== getNameKey(contact.company);
      const isComparable = hasIdentifier(card) && hasIdentifier(contact);
      return hasOtherCompany || isComparable ? undefined : namesake.id;
    },
  };
}

function getFingerprint(contact: Contact): string {
  const { displayName, headline, company, notes, metAt, metPlace, tags, links } = contact;
  const urls = links.map((link) => link.url);
  return [displayName, headline, company, notes, metAt, metPlace, ...tags, ...urls]
    .join('\0')
    .replace(/\s+/g, '');
}
