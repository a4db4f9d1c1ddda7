import { getPhoneUrl } from '../profile/contact-fields';
import { parseSocialUrl, type Social } from '../profile/social-networks';
import { parseWebUrl } from '../profile/web-url';

/** The length of a number without its country and area codes. */
const SUBSCRIBER_DIGIT_COUNT = 7;

export function getEmailKey(email: string): string {
  return email.toLowerCase();
}

export function getSocialKey({ network, handle }: Social): string {
  return `${network}:${handle}`.toLowerCase();
}

/** Equal for two spellings of one URL. A profile URL has the key of its Social. */
export function getLinkKey(url: string): string {
  const social = parseSocialUrl(url);
  if (social) return getSocialKey(social);
  const parts = parseWebUrl(url);
  return parts ? parts.host + parts.resource.replace(/\/$/, '') : url;
}

/** Equal for numbers that `isSamePhone` accepts, and for some others. */
export function getPhoneIndexKey(phone: string): string {
  return splitPhone(phone).digits.slice(-SUBSCRIBER_DIGIT_COUNT);
}

/** True for two spellings of one number, such as "020 7946 0958" and "+44 20 7946 0958". */
export function isSamePhone(firstPhone: string, secondPhone: string): boolean {
  if (firstPhone === secondPhone) return true;
  const first = splitPhone(firstPhone);
  const second = splitPhone(secondPhone);
  if (first.extension !== second.extension) return false;
  if (Math.min(first.digits.length, second.digits.length) < SUBSCRIBER_DIGIT_COUNT) {
    return first.digits === second.digits;
  }
  return first.digits.endsWith(second.digits) || second.digits.endsWith(first.digits);
}

/** `digits` excludes the trunk prefix and the international call prefix. */
function splitPhone(phone: string): { digits: string; extension?: string } {
  const [number = '', extension] = getPhoneUrl(phone.replace('(0)', '')).split(',');
  return { digits: number.replace(/^tel:[+0]*/, ''), extension };
}
