import { truncateCharacters } from '../contacts/contact-file-result';
import { getPhoneIndexKey } from '../contacts/contact-keys';
import { getCardTheme } from '../profile/card-themes';
import type { CardFields } from '../profile/profile';
import { PROFILE_LIMITS } from '../profile/profile-limits';
import { getSocialUrl } from '../profile/social-networks';
import { isWebUrl } from '../profile/web-url';
import type { SubjectCard } from './recommendation';
import { MAX_SUBJECT_URL_LENGTH } from './recommendation-payload';

const FALLBACK_NAME = 'Unnamed contact';
/** Does not match a handle in a path, as in "example.social/@ada.okafor". */
const EMBEDDED_EMAIL_PATTERN = /[^\s/=(](@|%40)[\w-]+\.[a-z]/i;
const INTERNATIONAL_PHONE_PATTERN = /(\+|%2B)\d([ ().-]{0,2}\d){7}/i;
const WHATSAPP_PHONE_PATTERN = /\b(wa\.me\/|whatsapp\.com\/send\/?\?phone=)\d/i;
const PHONE_SEPARATOR_PATTERN = /%20|[\s()./\u2010-\u2015-]/g;

function containsPhoneOrEmail(text: string, { phones = [], emails = [] }: CardFields): boolean {
  const compactText = text.replace(PHONE_SEPARATOR_PATTERN, '');
  return (
    EMBEDDED_EMAIL_PATTERN.test(text) ||
    INTERNATIONAL_PHONE_PATTERN.test(text) ||
    WHATSAPP_PHONE_PATTERN.test(text) ||
    emails.some((email) => text.toLowerCase().includes(email.toLowerCase())) ||
    // A placeholder number such as "000" has an empty key, which every text includes.
    phones.some((phone) => compactText.includes(getPhoneIndexKey(phone) || phone))
  );
}

/**
 * What a recommendation passes on of `card`, within the limits of the payload. A field that holds
 * a phone number or an email is omitted too: an import names a nameless contact by one of them.
 */
export function createSubjectCard(card: CardFields): SubjectCard {
  const isPublic = (text: string) => !containsPhoneOrEmail(text, card);

  function getPublicText(text: string | undefined, maxLength: number): string | undefined {
    if (text === undefined || !isPublic(text)) return undefined;
    return truncateCharacters(text.trim(), maxLength).trim() || undefined;
  }

  return {
    displayName: getPublicText(card.displayName, PROFILE_LIMITS.displayNameLength) ?? FALLBACK_NAME,
    headline: getPublicText(card.headline, PROFILE_LIMITS.headlineLength),
    company: getPublicText(card.company, PROFILE_LIMITS.companyLength),
    themeId: getCardTheme(card.themeId).id,
    links: card.links
      .filter(({ url }) => url.length <= MAX_SUBJECT_URL_LENGTH && isWebUrl(url) && isPublic(url))
      .slice(0, PROFILE_LIMITS.linkCount)
      .map(({ label, url }) => ({
        label: getPublicText(label, PROFILE_LIMITS.linkLabelLength) ?? '',
        url,
      })),
    socials: card.socials
      .filter((social) => getSocialUrl(social) !== undefined && isPublic(social.handle))
      .slice(0, PROFILE_LIMITS.socialCount)
      .map(({ network, handle }) => ({ network, handle })),
  };
}
