import type { Connection } from './connection';
import { foldSearchText, parseSearchTerms } from './search-text';

interface SearchEntry {
  /** Every searchable field, folded, starting with the name. */
  text: string;
  nameLength: number;
}

/** Records are immutable, so an edit invalidates only the entry of the edited connection. */
const searchEntries = new WeakMap<Connection, SearchEntry>();

function createSearchEntry(connection: Connection): SearchEntry {
  const { cardSnapshot: card, tags, metPlace, notes } = connection;
  const fields = [card.displayName, card.headline, card.company, ...tags, metPlace, notes];
  const text = foldSearchText(fields.join('\n'));
  const entry = { text, nameLength: text.indexOf('\n') };
  searchEntries.set(connection, entry);
  return entry;
}

/** Optional: does ahead of time the work that the first search of `connections` would do. */
export function indexConnections(connections: readonly Connection[]): void {
  for (const connection of connections) {
    if (!searchEntries.has(connection)) createSearchEntry(connection);
  }
}

/**
 * The connections that contain every word of `query` in their name, headline, company, tags,
 * `metPlace` or notes. Matches by name come first; otherwise the order is preserved.
 */
export function searchConnections(connections: readonly Connection[], query: string): Connection[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [...connections];

  const nameMatches: Connection[] = [];
  const otherMatches: Connection[] = [];
  connections.forEach((connection) => {
    const { text, nameLength } = searchEntries.get(connection) ?? createSearchEntry(connection);
    let isNameMatch = false;
    for (const term of terms) {
      const matchIndex = text.indexOf(term);
      if (matchIndex < 0) return;
      if (matchIndex < nameLength) isNameMatch = true;
    }
    (isNameMatch ? nameMatches : otherMatches).push(connection);
  });
  return nameMatches.concat(otherMatches);
}
