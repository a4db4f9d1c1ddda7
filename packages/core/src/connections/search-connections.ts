import type { Connection } from './connection';
import { foldSearchText, parseSearchTerms } from './search-text';

interface SearchEntry {
  connection: Connection;
  /** Every searchable field, folded, starting with the name. */
  text: string;
  nameLength: number;
}

interface SearchResult {
  foldedQuery: string;
  /** In the order of the searched list. */
  entries: SearchEntry[];
  /** Matches by name first. */
  connections: Connection[];
}

/** Records are immutable, so an edit invalidates only the entry of the edited connection. */
const searchEntries = new WeakMap<Connection, SearchEntry>();

function getSearchEntry(connection: Connection): SearchEntry {
  const cachedEntry = searchEntries.get(connection);
  if (cachedEntry) return cachedEntry;
  const { cardSnapshot: card, tags, metPlace, notes } = connection;
  const fields = [card.displayName, card.headline, card.company, ...tags, metPlace, notes];
  const text = foldSearchText(fields.join('\n'));
  const entry = { connection, text, nameLength: text.indexOf('\n') };
  searchEntries.set(connection, entry);
  return entry;
}

/** Optional: does ahead of time the work that the first search of `connections` would do. */
export function indexConnections(connections: readonly Connection[]): void {
  connections.forEach(getSearchEntry);
}

function matchEntries(candidates: readonly SearchEntry[], foldedQuery: string): SearchResult {
  // A longer term matches fewer entries, so testing it first ends most comparisons early.
  const terms = parseSearchTerms(foldedQuery).sort((first, second) => second.length - first.length);
  const nameMatches: Connection[] = [];
  const otherMatches: Connection[] = [];
  const entries = candidates.filter(({ connection, text, nameLength }) => {
    let isNameMatch = false;
    // Without a JIT compiler, `for…of` would allocate an iterator per entry.
    for (let termIndex = 0; termIndex < terms.length; termIndex += 1) {
      const matchIndex = text.indexOf(terms[termIndex] ?? '');
      if (matchIndex < 0) return false;
      if (matchIndex < nameLength) isNameMatch = true;
    }
    (isNameMatch ? nameMatches : otherMatches).push(connection);
    return true;
  });
  return { foldedQuery, entries, connections: nameMatches.concat(otherMatches) };
}

/**
 * `searchConnections` for a query that is being typed: another character searches only the
 * previous matches, and a backspace returns an earlier result.
 */
export function createConnectionSearch(connections: readonly Connection[]) {
  /** Each result's query is a prefix of the next one's. */
  let prefixResults: SearchResult[] = [];

  return function getMatches(query: string): Connection[] {
    const foldedQuery = foldSearchText(query).trim();
    if (foldedQuery === '') return [...connections];
    prefixResults = prefixResults.filter((result) => foldedQuery.startsWith(result.foldedQuery));
    const previous = prefixResults.at(-1);
    if (previous?.foldedQuery === foldedQuery) return previous.connections;
    const result = matchEntries(previous?.entries ?? connections.map(getSearchEntry), foldedQuery);
    prefixResults.push(result);
    return result.connections;
  };
}

/**
 * The connections that contain every word of `query` in their name, headline, company, tags,
 * `metPlace` or notes. Matches by name come first; otherwise the order is preserved.
 */
export function searchConnections(connections: readonly Connection[], query: string): Connection[] {
  return createConnectionSearch(connections)(query);
}
