import { isEmailAddress, isPhoneNumber } from '../profile/contact-fields';
import { isWebUrl, normalizeWebUrl } from '../profile/web-url';

const MAX_URL_LENGTH = 4_096;
/** As in "555 0100 (work)". */
const TRAILING_LABEL_PATTERN = /\([a-z]+\)$/i;
/** Zero-width characters and direction marks, which address books put around numbers. */
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Accepts a number or a tel: URI. Returns undefined for anything else. */
export function parsePhone(text: string): string | undefined {
  // Data tools write a number that they took for a float as 4155550132.0.
  if (isPhoneNumber(text)) return text.replace(/^(\d{7,})\.0$/, '$1');
  const phone = text
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/^(tel:|')/i, '')
    .replace(/;ext=/i, ' x')
    .replace(TRAILING_LABEL_PATTERN, '')
    .trim();
  return isPhoneNumber(phone) ? phone : undefined;
}

/** Accepts an address, a mailto: URI or "Name <address>". Returns undefined for anything else. */
export function parseEmail(text: string): string | undefined {
  const email = text.replace(INVISIBLE_PATTERN, '').replace(/^mailto:|^[^<]*<|>$/gi, '');
  return isEmailAddress(email) ? email : undefined;
}

/** Accepts an http(s) URL or a bare domain. Returns undefined for anything else. */
export function parseLinkUrl(text: string): string | undefined {
  if (text.length > MAX_URL_LENGTH) return undefined;
  return text.startsWith('http') && isWebUrl(text) ? text : normalizeWebUrl(text);
}

/** Removes every C0 control character except tab, CR and LF. */
export function removeControlCharacters(text: string): string {
  return text.replace(/[^\t\r\n -\uffff]/g, '');
}
