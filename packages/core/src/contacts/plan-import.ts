import type { Connection } from '../connections/connection';
import { toCardFields, type Contact } from './contact';
import type { ContactFileError } from './contact-file-result';
import { createImportIndex } from './import-index';
import type { IncrementalTask } from './incremental-task';
import { getMergeResult, removeRepeatedDetails } from './merge-contact';

export interface ImportPlan {
  newConnections: Connection[];
  /** The contacts that add something to an existing connection, by that connection's id. */
  additionsById: Map<string, Contact[]>;
  /** The number of existing connections that the file matches, with or without an addition. */
  matchedCount: number;
  /** The number of contacts that repeat a person from earlier in the file. */
  repeatedCount: number;
  /** The values that exceed a limit of the matched connection. */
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
    index.countContactName(contact);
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

/** Insights ignores an imported connection until its `lastInteractionAt` passes `createdAt`. */
function createImportedConnection(contact: Contact, { now, createId }: ImportContext): Connection {
  const id = createId();
  const metAt = contact.metAt ?? now;
  const card = toCardFields({ ...contact, ...removeRepeatedDetails(contact) });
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
