import type { Connection } from '../connections/connection';
import { toCardFields, type Contact } from './contact';
import type { ContactFileError } from './contact-file-result';
import { createContactMatcher, isSameName } from './contact-matcher';
import { getNameKey } from './contact-name';
import type { IncrementalTask } from './incremental-task';
import { getMergeResult, removeRepeatedDetails } from './merge-contact';
import { createNamesakeMatcher } from './namesake-matcher';

export interface ImportPlan {
  newConnections: Connection[];
  /** The contacts that add something to an existing connection, by that connection's id. */
  additionsById: Map<string, Contact[]>;
  /** The number of existing connections that the file matches, with or without an addition. */
  matchedCount: number;
  /** The number of contacts that repeat a person from earlier in the file. */
  repeatedCount: number;
  /** The values that a matched connection has no room for. */
  errors: ContactFileError[];
}

interface ImportContext {
  /** An ISO 8601 datetime. */
  now: string;
  createId(): string;
}

/** Decides, without saving, which of `contacts` are new and which extend one of `connections`. */
export function* planImport(
  contacts: readonly Contact[],
  connections: readonly Connection[],
  context: ImportContext,
): IncrementalTask<ImportPlan> {
  const stepCount = connections.length + contacts.length;
  const index = createImportIndex();
  for (const contact of contacts) {
    index.countFileName(contact);
    yield 0;
  }
  for (const [connectionIndex, connection] of connections.entries()) {
    index.addExistingConnection(connection);
    yield connectionIndex / stepCount;
  }

  const newConnectionsById = new Map<string, Connection>();
  const additionsById = new Map<string, Contact[]>();
  const matchedIds = new Set<string>();
  const errors: ContactFileError[] = [];

  function planContact(contact: Contact) {
    const merges = index
      .findCandidates(contact)
      .map((match) => ({ match, ...getMergeResult(match, contact) }));
    // Preferring the match that already holds the contact makes a second import add nothing.
    const merge = merges.find(({ match, connection }) => connection === match) ?? merges[0];
    if (!merge) {
      const connection = createImportedConnection(contact, context);
      newConnectionsById.set(connection.id, connection);
      index.addImportedConnection(connection);
      return;
    }

    const { match, connection, problems } = merge;
    for (const problem of problems) {
      errors.push({ scope: 'value', message: `${contact.displayName}: ${problem}` });
    }
    const isNew = newConnectionsById.has(match.id);
    if (!isNew) matchedIds.add(match.id);
    if (connection === match) return;
    index.updateConnection(connection);
    if (isNew) newConnectionsById.set(match.id, connection);
    else additionsById.set(match.id, [...(additionsById.get(match.id) ?? []), contact]);
  }

  for (const [contactIndex, contact] of contacts.entries()) {
    planContact(contact);
    yield (connections.length + contactIndex + 1) / stepCount;
  }
  return {
    newConnections: [...newConnectionsById.values()],
    additionsById,
    matchedCount: matchedIds.size,
    repeatedCount: contacts.length - newConnectionsById.size - matchedIds.size,
    errors,
  };
}

/** The account's connections as they will be once the contacts planned so far are saved. */
function createImportIndex() {
  const connectionsById = new Map<string, Connection>();
  const fileNameCounts = new Map<string, number>();
  const contactMatcher = createContactMatcher([]);
  const namesakeMatcher = createNamesakeMatcher();

  function updateConnection(connection: Connection) {
    connectionsById.set(connection.id, connection);
    contactMatcher.addConnection(connection);
  }

  /** A couple can share an email. A file that lists both names shows that they are two people. */
  function isListedSeparately({ cardSnapshot }: Connection, contact: Contact): boolean {
    return (
      !isSameName(cardSnapshot, contact) && fileNameCounts.has(getNameKey(cardSnapshot.displayName))
    );
  }

  return {
    updateConnection,
    countFileName({ displayName }: Contact) {
      const nameKey = getNameKey(displayName);
      fileNameCounts.set(nameKey, (fileNameCounts.get(nameKey) ?? 0) + 1);
    },
    addExistingConnection(connection: Connection) {
      updateConnection(connection);
      namesakeMatcher.addExistingConnection(connection);
    },
    addImportedConnection(connection: Connection) {
      updateConnection(connection);
      namesakeMatcher.addImportedConnection(connection);
    },
    findCandidates(contact: Contact): Connection[] {
      const nameKey = getNameKey(contact.displayName);
      const isNameUnique = fileNameCounts.get(nameKey) === 1;
      const id =
        namesakeMatcher.findIdenticalId(contact) ??
        (isNameUnique ? namesakeMatcher.findNamesakeId(contact, nameKey) : undefined);
      const namesake = id === undefined ? undefined : connectionsById.get(id);
      const matches = contactMatcher
        .findMatches(contact)
        .filter((match) => !isListedSeparately(match, contact));
      return namesake ? [...matches, namesake] : matches;
    },
  };
}

/** Insights ignores an imported connection until its `lastInteractionAt` passes `createdAt`. */
function createImportedConnection(contact: Contact, { now, createId }: ImportContext): Connection {
  const id = createId();
  const metAt = contact.metAt ?? now;
  const card = { ...toCardFields(contact), ...removeRepeatedDetails(contact) };
  return {
    id,
    creationSource: 'import',
    cardSnapshot: { ...card, id, version: 1, updatedAt: now },
    metAt,
    metPlace: contact.metPlace,
    notes: contact.notes ?? '',
    tags: contact.tags,
    lastInteractionAt: metAt < now ? metAt : now,
    createdAt: now,
    blocked: false,
  };
}
