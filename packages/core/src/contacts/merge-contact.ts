import { countCharacters } from '../common/text';
import { hasMeetingDate, MAX_NOTES_LENGTH, type Connection } from '../connections/connection';
import { addTags } from '../connections/tags';
import type { Profile } from '../profile/profile';
import type { PartialContact } from './contact';
import { quoteValue } from './contact-file-result';
import { getEmailKey, getLinkKey, getSocialKey, isSamePhone } from './contact-keys';
import { describeExcess, LIST_LIMITS, TAG_LIMIT } from './list-limits';
import { formatSocialText } from './social-text';

interface MergeResult {
  connection: Connection;
  /** User text for each missing value that exceeds a limit. */
  problems: string[];
}

type MissingDetails = ReturnType<typeof findMissingDetails>;

/**
 * Adds what `connection` lacks and overwrites nothing. Returns `connection` itself when there is
 * nothing to add.
 */
export function mergeContact(connection: Connection, contact: PartialContact): Connection {
  return getMergeResult(connection, contact).connection;
}

export function getMergeResult(connection: Connection, contact: PartialContact): MergeResult {
  const problems: string[] = [];
  const missingDetails = findMissingDetails(connection.cardSnapshot, contact);
  const detailTexts = formatDetails(missingDetails);
  let { cardSnapshot } = connection;
  let notes = appendNote(connection.notes, contact.notes ?? '', '\n\n', problems);

  if (connection.peerUserId) {
    // The peer's next card replaces the snapshot, so details added to it would be lost.
    for (const text of detailTexts) notes = appendNote(notes, text, '\n', problems);
  } else if (detailTexts.length > 0) {
    cardSnapshot = addDetails(cardSnapshot, missingDetails, problems);
  }

  const { tags, rejectedTags } = addTags(connection.tags, contact.tags ?? []);
  problems.push(...rejectedTags.map((tag) => describeExcess(tag, TAG_LIMIT)));
  const metPlace = connection.metPlace || contact.metPlace || connection.metPlace;
  const metAt = hasMeetingDate(connection) ? connection.metAt : (contact.metAt ?? connection.metAt);

  const isChanged =
    cardSnapshot !== connection.cardSnapshot ||
    notes !== connection.notes ||
    tags.length !== connection.tags.length ||
    metPlace !== connection.metPlace ||
    metAt !== connection.metAt;
  return {
    connection: isChanged
      ? { ...connection, cardSnapshot, notes, tags, metPlace, metAt }
      : connection,
    problems,
  };
}

/** Address books repeat one number or address under several labels. */
export function removeRepeatedDetails({ phones = [], emails = [] }: PartialContact) {
  const emailKeys = emails.map(getEmailKey);
  return {
    phones: phones.filter(
      (phone, index) => phones.findIndex((other) => isSamePhone(phone, other)) === index,
    ),
    emails: emails.filter((email, index) => emailKeys.indexOf(getEmailKey(email)) === index),
  };
}

export function findMissingDetails(card: PartialContact, contact: PartialContact) {
  const { links = [], socials = [] } = contact;
  const { phones, emails } = removeRepeatedDetails(contact);
  const knownKeys = new Set([
    ...(card.emails ?? []).map(getEmailKey),
    ...(card.links ?? []).map((link) => getLinkKey(link.url)),
    ...(card.socials ?? []).map(getSocialKey),
  ]);
  return {
    headline: card.headline ? undefined : contact.headline,
    company: card.company ? undefined : contact.company,
    message: card.message ? undefined : contact.message,
    phones: phones.filter((phone) => !card.phones?.some((known) => isSamePhone(phone, known))),
    emails: emails.filter((email) => !knownKeys.has(getEmailKey(email))),
    links: links.filter((link) => !knownKeys.has(getLinkKey(link.url))),
    socials: socials.filter((social) => !knownKeys.has(getSocialKey(social))),
  };
}

function formatDetails(details: MissingDetails): string[] {
  const { headline = '', company = '', message = '', phones, emails, links, socials } = details;
  const urls = [...links.map((link) => link.url), ...socials.map(formatSocialText)];
  return [headline, company, message, ...phones, ...emails, ...urls].filter(Boolean);
}

/** Returns `card` itself when none of `details` fits. */
function addDetails(card: Profile, details: MissingDetails, problems: string[]): Profile {
  function takeWithinLimit<Value>(
    field: keyof typeof LIST_LIMITS,
    values: Value[],
    formatValue: (value: Value) => string = String,
  ): Value[] {
    const freeCount = Math.max(0, LIST_LIMITS[field].maxCount - (card[field]?.length ?? 0));
    for (const value of values.slice(freeCount)) {
      problems.push(describeExcess(formatValue(value), LIST_LIMITS[field]));
    }
    return values.slice(0, freeCount);
  }

  const phones = takeWithinLimit('phones', details.phones);
  const emails = takeWithinLimit('emails', details.emails);
  const links = takeWithinLimit('links', details.links, (link) => link.url);
  const socials = takeWithinLimit('socials', details.socials, formatSocialText);
  if (formatDetails({ ...details, phones, emails, links, socials }).length === 0) return card;
  return {
    ...card,
    headline: card.headline || details.headline,
    company: card.company || details.company,
    message: card.message || details.message,
    phones: [...(card.phones ?? []), ...phones],
    emails: [...(card.emails ?? []), ...emails],
    links: [...card.links, ...links],
    socials: [...card.socials, ...socials],
  };
}

function appendNote(notes: string, addition: string, separator: string, problems: string[]) {
  if (containsText(notes, addition)) return notes;
  const combinedNotes = notes === '' ? addition : notes + separator + addition;
  if (countCharacters(combinedNotes) <= MAX_NOTES_LENGTH) return combinedNotes;
  problems.push(`${quoteValue(addition)} doesn’t fit in your notes about this person.`);
  return notes;
}

function containsText(notes: string, text: string): boolean {
  return notes.includes(text) || collapseWhitespace(notes).includes(collapseWhitespace(text));
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
