import type { Contact } from './contact';

export const MAX_CONTACT_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_CONTACTS_PER_FILE = 50_000;

const MAX_QUOTED_LENGTH = 40;

export interface ContactFileError {
  /** What was rejected: the whole file, one row or card, or one value of a contact. */
  scope: 'file' | 'contact' | 'value';
  /** User text that names the row or card and the cause. */
  message: string;
}

export interface ContactFileResult {
  contacts: Contact[];
  errors: ContactFileError[];
  /** The names of the columns and properties that hold data which a Contact has no field for. */
  ignoredFields: string[];
}

export const CONTACT_FILE_REFUSALS = {
  tooLarge: 'This file is larger than 50 MB. Export your contacts in smaller groups.',
  tooManyContacts: 'This file has more than 50,000 contacts. Split it into smaller files.',
  empty: 'This file has no contacts in it.',
  archive:
    'This is a workbook or a ZIP archive. Save the sheet as CSV, or unzip the archive, and choose that file.',
  unbalancedQuotes:
    'Too many rows have a misplaced quotation mark. Open the file in a spreadsheet and save it as CSV again.',
  unknownFormat:
    'This isn’t a contact file. Choose a vCard, or a CSV file with column names such as Name, Email and Phone.',
};

export function createEmptyResult(): ContactFileResult {
  return { contacts: [], errors: [], ignoredFields: [] };
}

export function createRefusal(reason: keyof typeof CONTACT_FILE_REFUSALS): ContactFileResult {
  const message = CONTACT_FILE_REFUSALS[reason];
  return { ...createEmptyResult(), errors: [{ scope: 'file', message }] };
}

/** Returns the first `maxLength` code points of `text`. */
export function truncateCharacters(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A code point has at most two UTF-16 units.
  return Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('');
}

/** Formats a value from a file for an error message. */
export function quoteValue(value: string): string {
  const excerpt = truncateCharacters(value, MAX_QUOTED_LENGTH);
  return `“${excerpt.replace(/\s+/g, ' ')}${excerpt === value ? '' : '…'}”`;
}
