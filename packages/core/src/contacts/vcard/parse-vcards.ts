import {
  createEmptyResult,
  createRefusal,
  MAX_CONTACTS_PER_FILE,
  quoteValue,
  type ContactFileResult,
} from '../contact-file-result';
import { runTaskToCompletion, scaleTaskProgress, type IncrementalTask } from '../incremental-task';
import { addRawContact, addSkippedContact } from '../validate-contact';
import { listIgnoredProperties, readVCardContact } from './vcard-contact';
import { parseVCardProperties } from './vcard-properties';

/** Concatenated files can leave a byte order mark before BEGIN, or END and BEGIN on one line. */
const BOUNDARY_PATTERN =
  /(?:^\s*|[\r\n])(?=[be\ufeff])(END: ?VCARD)?\ufeff?(BEGIN: ?VCARD)?[ \t]*(?=[\r\n]|$)/gi;
const SPLIT_PROGRESS = 0.1;

type CardText = { body: string } | { errorMessage: string };

const MISSING_BEGIN: CardText = { errorMessage: 'Its beginning is missing.' };
const MISSING_END: CardText = { errorMessage: 'It is cut off before its end.' };

/** Reads vCard 2.1, 3.0 and 4.0. Never throws; a malformed card gives an error and no contact. */
export function parseVCards(text: string): ContactFileResult {
  return runTaskToCompletion(parseVCardsIncrementally(text));
}

export function* parseVCardsIncrementally(text: string): IncrementalTask<ContactFileResult> {
  const cards = yield* scaleTaskProgress(splitCards(text), 0, SPLIT_PROGRESS);
  if (cards.length > MAX_CONTACTS_PER_FILE) return createRefusal('tooManyContacts');
  return yield* scaleTaskProgress(parseCards(cards), SPLIT_PROGRESS, 1);
}

/** Stops once the count exceeds MAX_CONTACTS_PER_FILE. */
function* splitCards(text: string): IncrementalTask<CardText[]> {
  const cards: CardText[] = [];
  let bodyIndex: number | undefined;
  for (const match of text.matchAll(BOUNDARY_PATTERN)) {
    const [boundary, endMarker, beginMarker] = match;
    if (endMarker) {
      cards.push(
        bodyIndex === undefined ? MISSING_BEGIN : { body: text.slice(bodyIndex, match.index) },
      );
      bodyIndex = undefined;
    }
    if (beginMarker) {
      if (bodyIndex !== undefined) cards.push(MISSING_END);
      bodyIndex = match.index + boundary.length;
    }
    if (cards.length > MAX_CONTACTS_PER_FILE) break;
    yield match.index / text.length;
  }
  if (bodyIndex !== undefined) cards.push(MISSING_END);
  return cards;
}

function* parseCards(cards: CardText[]): IncrementalTask<ContactFileResult> {
  const result = createEmptyResult();
  const ignoredFields = new Set<string>();
  for (const [index, card] of cards.entries()) {
    const location = `Card ${index + 1}`;
    const content = 'body' in card ? parseVCardProperties(card.body) : card;
    if ('errorMessage' in content) {
      addSkippedContact(result, location, content.errorMessage);
    } else if ('invalidLine' in content) {
      const cause = `It is damaged at the line ${quoteValue(content.invalidLine)}.`;
      addSkippedContact(result, location, cause);
    } else {
      addRawContact(result, location, readVCardContact(content.properties));
      for (const label of listIgnoredProperties(content.properties)) ignoredFields.add(label);
    }
    yield (index + 1) / cards.length;
  }
  return { ...result, ignoredFields: [...ignoredFields] };
}
