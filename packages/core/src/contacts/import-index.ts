import type { Connection } from '../connections/connection';
import { convertConnectionToContact, type Contact } from './contact';
import { createContactMatcher, hasIdentifier, hasCompatibleName } from './contact-matcher';
import { getNameKey } from './contact-name';

/**
 * The account's connections as they will be once the contacts planned so far are saved. It extends
 * ContactMatcher with matching by name, for people without an email, phone or profile URL.
 */
export function createImportIndex() {
  const connectionsById = new Map<string, Connection>();
  const contactMatcher = createContactMatcher([]);
  const contactCountsByName = new Map<string, number>();
  /** Null when several existing connections have the name. */
  const existingIdsByName = new Map<string, string | null>();
  const idsByFingerprint = new Map<string, string>();

  function updateConnection(connection: Connection) {
    connectionsById.set(connection.id, connection);
    contactMatcher.addConnection(connection);
  }

  function addConnection(connection: Connection) {
    updateConnection(connection);
    if (hasIdentifier(connection.cardSnapshot)) return;
    const contact = convertConnectionToContact(connection);
    idsByFingerprint.set(getFingerprint(contact), connection.id);
    idsByFingerprint.set(getFingerprint({ ...contact, metAt: undefined }), connection.id);
  }

  function findIdenticalConnection(contact: Contact): Connection | undefined {
    if (hasIdentifier(contact)) return undefined;
    return connectionsById.get(idsByFingerprint.get(getFingerprint(contact)) ?? '');
  }

  /** The name must be unique both in the file and among the existing connections. */
  function findUniqueNameMatch(contact: Contact): Connection | undefined {
    if (existingIdsByName.size === 0) return undefined;
    const nameKey = getNameKey(contact.displayName);
    const nameMatch = connectionsById.get(existingIdsByName.get(nameKey) ?? '');
    if (!nameMatch || contactCountsByName.get(nameKey) !== 1) return undefined;
    return hasConflictingDetails(nameMatch, contact) ? undefined : nameMatch;
  }

  /** A couple can share an email. A file that lists both names shows that they are two people. */
  function isListedSeparately({ cardSnapshot }: Connection, contact: Contact): boolean {
    if (hasCompatibleName(cardSnapshot, contact)) return false;
    return contactCountsByName.has(getNameKey(cardSnapshot.displayName));
  }

  return {
    /** Call it for every contact of the file before `findCandidates`. */
    countContactName({ displayName }: Contact) {
      const nameKey = getNameKey(displayName);
      contactCountsByName.set(nameKey, (contactCountsByName.get(nameKey) ?? 0) + 1);
    },
    addExistingConnection(connection: Connection) {
      const nameKey = getNameKey(connection.cardSnapshot.displayName);
      existingIdsByName.set(nameKey, existingIdsByName.has(nameKey) ? null : connection.id);
      addConnection(connection);
    },
    addImportedConnection: addConnection,
    updateConnection,
    findCandidates(contact: Contact): Connection[] {
      const matches = contactMatcher
        .findMatches(contact)
        .filter((match) => !isListedSeparately(match, contact));
      const nameMatch = findIdenticalConnection(contact) ?? findUniqueNameMatch(contact);
      return nameMatch ? [...matches, nameMatch] : matches;
    },
  };
}

/** When both sides have identifiers, only a common one shows that they are one person. */
function hasConflictingDetails({ cardSnapshot: card }: Connection, contact: Contact): boolean {
  if (hasIdentifier(card) && hasIdentifier(contact)) return true;
  if (!card.company || !contact.company) return false;
  return getNameKey(card.company) !== getNameKey(contact.company);
}

function getFingerprint(contact: Contact): string {
  const { displayName, headline, company, notes, metAt, metPlace, tags, links } = contact;
  const urls = links.map((link) => link.url);
  return [displayName, headline, company, notes, metAt, metPlace, ...tags, ...urls]
    .join('\0')
    .replace(/\s+/g, '');
}
