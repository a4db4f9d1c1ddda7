import { MAX_MET_PLACE_LENGTH, MAX_NOTES_LENGTH } from '../connections/connection';
import { addTags, MAX_TAG_LENGTH } from '../connections/tags';
import { CARD_THEMES } from '../profile/card-themes';
import type { Link } from '../profile/profile';
import { PROFILE_LIMITS } from '../profile/profile-limits';
import type { Contact } from './contact';
import { parseContactDate, type DateOrder } from './contact-date';
import { quoteValue, truncateCharacters, type ContactFileResult } from './contact-file-result';
import { parseEmail, parseLinkUrl, parsePhone, removeControlCharacters } from './contact-values';
import { describeExcess, LIST_LIMITS, TAG_LIMIT, type ListLimit } from './list-limits';
import { parseSocialText } from './social-text';

/** Google and Android put every contact in this group. */
const DEFAULT_GROUP_PATTERN = /^my ?contacts$/i;
/** An empty string, a separator row of punctuation, or a spreadsheet's total row. */
const NON_NAME_PATTERN = /^([\s#*.=_`~-]*|total:?( ?\d+( \w+)?)?)$/i;
const DAY_NUMBER_PATTERN = /^\d{5}([.,]\d+)?$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;

/** The unvalidated text of one row or card. An absent value is an empty string. */
export interface RawContact {
  /** True for Wellmet's own export, whose whitespace and tags must not be normalized. */
  isVerbatim: boolean;
  name: string;
  headline: string;
  company: string;
  message: string;
  themeId: string;
  links: Link[];
  socials: string[];
  phones: string[];
  emails: string[];
  tags: string[];
  notes: string;
  metAt: string;
  dateOrder?: DateOrder;
  metPlace: string;
}

type ReportProblem = (problem: string) => void;

/** Adds the valid part of `raw` to `result`, and an error that names `location` for the rest. */
export function addRawContact(result: ContactFileResult, location: string, raw: RawContact) {
  const problems: string[] = [];
  const contact = validateContact(raw, (problem) => problems.push(problem));
  if (contact.displayName === '') {
    const cause = ['It has no name, email, company or phone number.', ...problems].join(' ');
    addSkippedContact(result, location, cause);
    return;
  }
  result.contacts.push(contact);
  for (const problem of problems) {
    const message = `${location} (${contact.displayName}): ${problem}`;
    result.errors.push({ scope: 'value', message });
  }
}

export function addSkippedContact(result: ContactFileResult, location: string, cause: string) {
  result.errors.push({ scope: 'contact', message: `${location}: ${cause}` });
}

function validateContact(raw: RawContact, report: ReportProblem): Contact {
  function readText(text: string, fieldName: string, maxLength: number) {
    if (text.trim() === '') return undefined;
    const fullText = raw.isVerbatim ? text : removeControlCharacters(text).normalize().trim();
    const keptText = truncateCharacters(fullText, maxLength);
    if (keptText === fullText) return fullText;
    report(`The ${fieldName} is cut to ${maxLength.toLocaleString('en-US')} characters.`);
    return keptText.trimEnd();
  }

  function readLine(text: string, fieldName: string, maxLength: number) {
    return readText(raw.isVerbatim ? text : text.replace(/\s+/g, ' '), fieldName, maxLength);
  }

  const phones = readPhones(raw.phones, report);
  const emails = readEmails(raw.emails, report);
  const company = readLine(raw.company, 'company', PROFILE_LIMITS.companyLength);
  const hasName = raw.isVerbatim ? raw.name.trim() !== '' : !NON_NAME_PATTERN.test(raw.name.trim());
  const name = hasName ? raw.name : (emails[0] ?? company ?? phones[0] ?? '');
  const tags = (raw.isVerbatim ? raw.tags : removeSystemGroups(raw.tags)).map(
    (tag) => readLine(tag, 'tag', MAX_TAG_LENGTH) ?? '',
  );
  return {
    displayName: readLine(name, 'name', PROFILE_LIMITS.displayNameLength) ?? '',
    headline: readLine(raw.headline, 'job title', PROFILE_LIMITS.headlineLength),
    company,
    message: readText(raw.message, 'message', PROFILE_LIMITS.messageLength),
    themeId: CARD_THEMES.find((theme) => theme.id === raw.themeId)?.id,
    links: readLinks(raw.links, report),
    socials: readSocials(raw.socials, report),
    phones,
    emails,
    tags: readTags(tags, report),
    notes: readText(raw.notes, 'note', MAX_NOTES_LENGTH),
    metAt: readDate(raw.metAt.trim(), raw.dateOrder, report),
    metPlace: readLine(raw.metPlace, 'place', MAX_MET_PLACE_LENGTH),
  };
}

interface ListRules<Value> {
  parse(text: string, index: number): Value | undefined;
  /** Completes a sentence that starts with the rejected text. */
  describeInvalid(text: string): string;
  limit: ListLimit;
}

function readList<Value>(texts: string[], report: ReportProblem, rules: ListRules<Value>) {
  const values: Value[] = [];
  texts.forEach((untrimmedText, index) => {
    const text = untrimmedText.trim();
    if (text === '') return;
    const value = rules.parse(text, index);
    if (value === undefined) report(`${quoteValue(text)} ${rules.describeInvalid(text)}`);
    else if (values.length < rules.limit.maxCount) values.push(value);
    else report(describeExcess(text, rules.limit));
  });
  return values;
}

function readPhones(texts: string[], report: ReportProblem) {
  return readList(texts, report, {
    parse: parsePhone,
    describeInvalid: (text) =>
      SCIENTIFIC_NOTATION_PATTERN.test(text)
        ? 'is a phone number that a spreadsheet rounded. Format its column as text.'
        : 'isn’t a phone number.',
    limit: LIST_LIMITS.phones,
  });
}

function readEmails(texts: string[], report: ReportProblem) {
  return readList(texts, report, {
    parse: parseEmail,
    describeInvalid: () => 'isn’t an email address.',
    limit: LIST_LIMITS.emails,
  });
}

function readLinks(links: Link[], report: ReportProblem) {
  const urls = links.map((link) => link.url);
  return readList(urls, report, {
    parse(text, index) {
      const url = parseLinkUrl(text);
      const label = truncateCharacters(links[index]?.label ?? '', PROFILE_LIMITS.linkLabelLength);
      return url === undefined ? undefined : { label, url };
    },
    describeInvalid: () => 'isn’t a web address.',
    limit: LIST_LIMITS.links,
  });
}

function readSocials(texts: string[], report: ReportProblem) {
  return readList(texts, report, {
    parse: parseSocialText,
    describeInvalid: () => 'isn’t a social profile.',
    limit: LIST_LIMITS.socials,
  });
}

function readTags(texts: string[], report: ReportProblem): string[] {
  const { tags, rejectedTags } = addTags([], texts);
  for (const tag of rejectedTags) report(describeExcess(tag, TAG_LIMIT));
  return tags;
}

/** Google marks its own groups with "* ", as in "* starred". */
function removeSystemGroups(tags: string[]): string[] {
  return tags
    .map((tag) => tag.trim().replace(/^\* /, ''))
    .filter((tag) => !DEFAULT_GROUP_PATTERN.test(tag));
}

function readDate(text: string, order: DateOrder | undefined, report: ReportProblem) {
  if (text === '') return undefined;
  const date = parseContactDate(text, order);
  if (date.status === 'valid') return date.dateTime;
  report(`The date ${quoteValue(text)} ${describeDateProblem(text, date.status)}`);
  return undefined;
}

function describeDateProblem(text: string, status: 'ambiguous' | 'invalid'): string {
  // Spreadsheets count days from 1900 or from 1904, and a CSV file does not say which.
  if (DAY_NUMBER_PATTERN.test(text)) return 'is a day number. Format its column as a date.';
  return status === 'ambiguous'
    ? 'is ambiguous: the day or the month could come first. Write it like 2024-03-25.'
    : 'can’t be read. Write it like 2024-03-25.';
}
