// The invite page bundles this file, so it imports neither zod nor ical.js.
import { toBase64 } from '@exodus/bytes/base64.js';
import type { Link } from '../../profile/profile';
import { getSocialUrl, type Social } from '../../profile/social-networks';
import type { PartialContact } from '../contact';
import { splitDisplayName } from '../contact-name';
import { removeControlCharacters } from '../contact-values';
import { formatSocialText } from '../social-text';

export const VCARD_MIME_TYPE = 'text/vcard';

const LINE_END = '\r\n';
const MAX_LINE_BYTES = 75;

/**
 * Writes one vCard 3.0 with every field that `contact` has, so the caller omits what is private.
 * Other apps show `notes`, but ignore `message`, `themeId`, `metAt` and `metPlace`.
 */
export function formatVCard(
  contact: PartialContact,
  { photoBytes }: { photoBytes?: Uint8Array | null } = {},
): string {
  const { displayName, phones = [], emails = [], links = [], socials = [], tags = [] } = contact;
  const { givenName, familyName } = splitDisplayName(displayName);
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${escapeText(familyName)};${escapeText(givenName)};;;`,
    `FN:${escapeText(displayName)}`,
    ...formatTextProperty('ORG', contact.company),
    ...formatTextProperty('TITLE', contact.headline),
    ...phones.map((phone) => `TEL:${escapeLineBreaks(phone)}`),
    ...emails.map((email) => `EMAIL:${escapeText(email)}`),
    ...links.flatMap(formatLink),
    ...socials.map(formatSocial),
    ...formatTextProperty('NOTE', contact.notes),
    ...(tags.length > 0 ? [`CATEGORIES:${tags.map(escapeText).join(',')}`] : []),
    ...formatTextProperty('X-WELLMET-MESSAGE', contact.message),
    ...formatTextProperty('X-WELLMET-THEME', contact.themeId),
    ...formatTextProperty('X-WELLMET-MET-AT', contact.metAt),
    ...formatTextProperty('X-WELLMET-MET-PLACE', contact.metPlace),
    ...(photoBytes ? [`PHOTO;ENCODING=b;TYPE=JPEG:${toBase64(photoBytes)}`] : []),
    'END:VCARD',
  ];
  return lines.map(foldLine).join(LINE_END) + LINE_END;
}

function formatTextProperty(name: string, text: string | undefined): string[] {
  return text ? [`${name}:${escapeText(text)}`] : [];
}

/** The label uses Apple's grouped form, which Google Contacts also reads. */
function formatLink({ label, url }: Link, index: number): string[] {
  const urlLine = `URL:${escapeLineBreaks(url)}`;
  if (!label) return [urlLine];
  const group = `item${index + 1}`;
  return [`${group}.${urlLine}`, `${group}.X-ABLabel:${escapeText(label)}`];
}

/** Written as URL, because Android ignores X-SOCIALPROFILE. */
function formatSocial(social: Social): string {
  const url = getSocialUrl(social);
  if (url) return `URL;X-SOCIAL=${social.network}:${url}`;
  return `X-WELLMET-SOCIAL:${escapeText(formatSocialText(social))}`;
}

/** For URL and TEL values, in which commas and semicolons are literal. */
function escapeLineBreaks(value: string): string {
  return removeControlCharacters(value)
    .replace(/\\/g, '\\\\')
    .replace(/\r\n?|\n/g, '\\n');
}

function escapeText(text: string): string {
  return escapeLineBreaks(text).replace(/[,;]/g, '\\$&');
}

/** Folds at MAX_LINE_BYTES of UTF-8, never inside a character. */
function foldLine(line: string): string {
  if (line.length <= MAX_LINE_BYTES && !/[^ -~]/.test(line)) return line;
  const segments: string[] = [];
  let startIndex = 0;
  let lineBytes = 0;
  for (let index = 0; index < line.length; index += 1) {
    const characterBytes = getUtf8Length(line.charCodeAt(index));
    if (lineBytes + characterBytes > MAX_LINE_BYTES) {
      segments.push(line.slice(startIndex, index));
      startIndex = index;
      lineBytes = ' '.length;
    }
    lineBytes += characterBytes;
  }
  return [...segments, line.slice(startIndex)].join(`${LINE_END} `);
}

/** A surrogate pair's four bytes are counted at its first code unit. */
function getUtf8Length(codeUnit: number): number {
  if (codeUnit < 0x80) return 1;
  if (codeUnit < 0x800) return 2;
  if (codeUnit < 0xd800 || codeUnit > 0xdfff) return 3;
  return codeUnit < 0xdc00 ? 4 : 0;
}
