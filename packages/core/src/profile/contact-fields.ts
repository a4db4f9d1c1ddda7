const MAX_EMAIL_LENGTH = 254;
const MAX_PHONE_LENGTH = 40;
const MIN_PHONE_DIGIT_COUNT = 3;
const EMAIL_PATTERN = /^[^\s@<>,;:"\\]+@[^\s@<>,;:"\\/?#.]+(\.[^\s@<>,;:"\\/?#.]+)+$/;
const PHONE_PATTERN = /^(\(?\+?[\d ()./\u00a0\u2010-\u2015-]+)(?:(?:ext\.?|x|[,;#]) ?(\d+))?$/i;

export function isEmailAddress(text: string): boolean {
  return text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text);
}

/** Accepts national and international numbers with the usual separators and an extension. */
export function isPhoneNumber(text: string): boolean {
  if (text.length > MAX_PHONE_LENGTH || !PHONE_PATTERN.test(text)) return false;
  return text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT;
}

/** Percent-encodes `email`, so that it cannot add headers such as "?bcc=". */
export function getEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}

/** An extension follows a comma, which both platforms' diallers treat as a pause. */
export function getPhoneUrl(phone: string): string {
  const [, number = phone, extension] = PHONE_PATTERN.exec(phone) ?? [];
  const url = `tel:${number.replace(/[^\d+]/g, '')}`;
  return extension === undefined ? url : `${url},${extension}`;
}
