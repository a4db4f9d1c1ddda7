import { formatCardRole, type Connection } from './connection';
import { foldSearchText, parseSearchTerms } from './search-text';

/** In UTF-16 code units. Short enough that the match is visible on a 320-point screen. */
const LEADING_CONTEXT_LENGTH = 12;
const EXCERPT_LENGTH = 120;

export interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

interface SearchExcerpt {
  /** `role` is the headline and company. */
  field: 'role' | 'tags' | 'metPlace' | 'notes';
  segments: ExcerptSegment[];
}

/** The text that shows why `connection` matches `query`. A word found in the name needs none. */
export function getSearchExcerpts(connection: Connection, query: string): SearchExcerpt[] {
  if (query === '') return [];
  const terms = parseSearchTerms(query);
  const foldedName = foldSearchText(connection.cardSnapshot.displayName);
  let remainingTerms = terms.filter((term) => !foldedName.includes(term));
  const fields = [
    ['role', formatCardRole(connection.cardSnapshot)],
    ['tags', connection.tags.join(', ')],
    ['metPlace', connection.metPlace ?? ''],
    ['notes', connection.notes],
  ] as const;

  const excerpts: SearchExcerpt[] = [];
  for (const [field, text] of fields) {
    if (remainingTerms.length === 0) break;
    const foldedText = foldSearchText(text);
    const ranges = remainingTerms
      .filter((term) => foldedText.includes(term))
      .map((term) => {
        const foldedStart = foldedText.indexOf(term);
        const start = getSourceIndex(text, foldedStart);
        return { start, end: Math.max(start + 1, getSourceIndex(text, foldedStart + term.length)) };
      })
      .sort((first, second) => first.start - second.start);
    if (ranges.length > 0) excerpts.push({ field, segments: createSegments(text, ranges) });
    remainingTerms = remainingTerms.filter((term) => !foldedText.includes(term));
  }
  return excerpts;
}

/** Maps an index in the folded text back to `text` by binary search: folding changes lengths. */
function getSourceIndex(text: string, foldedIndex: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldSearchText(text.slice(0, middle)).length <= foldedIndex) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** `ranges` are sorted by `start` and may overlap. */
function createSegments(text: string, ranges: { start: number; end: number }[]): ExcerptSegment[] {
  const segments: ExcerptSegment[] = [];
  let index = 0;
  for (const { start, end } of ranges) {
    if (end <= index) continue;
    segments.push(
      { text: shortenLeadingContext(text.slice(index, start)), isMatch: false },
      { text: text.slice(Math.max(index, start), end), isMatch: true },
    );
    index = end;
  }
  segments.push({ text: text.slice(index, index + EXCERPT_LENGTH), isMatch: false });
  return segments
    .filter((segment) => segment.text !== '')
    .map((segment) => ({ ...segment, text: segment.text.replace(/\s+/g, ' ') }));
}

/** Keeps the end of `text`, from a word boundary if it has one, and never half a surrogate pair. */
function shortenLeadingContext(text: string): string {
  if (text.length <= LEADING_CONTEXT_LENGTH) return text;
  return `…${text.slice(-LEADING_CONTEXT_LENGTH).replace(/^\S*\s+|^[\udc00-\udfff]/, '')}`;
}
