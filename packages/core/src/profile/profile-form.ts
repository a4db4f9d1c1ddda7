import { z } from 'zod';
import { countCharacters, countUtf8Bytes } from '../common';
import { DEFAULT_CARD_THEME } from './card-themes';
import { isEmailAddress, isPhoneNumber } from './contact-fields';
import type { CardFields } from './profile';
import { PROFILE_LIMITS } from './profile-limits';
import { normalizeSocialHandle } from './social-networks';
import { normalizeWebUrl } from './web-url';

/** Reserved in the profile's JSON for `id`, `photoUri`, `version` and `updatedAt`. */
const METADATA_BYTES = 200;

/** A trimmed text field whose error message states `maxLength` and the current length. */
export function createTextFieldSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, {
      error: ({ input }) =>
        `Use ${maxLength.toLocaleString('en-US')} characters or fewer. ` +
        `This has ${countCharacters(String(input)).toLocaleString('en-US')}.`,
    });
}

/** A field that may stay empty. `normalize` returns undefined to reject the text. */
function createNormalizedFieldSchema(
  normalize: (text: string) => string | undefined,
  message: string,
) {
  return z.string().transform((input, context) => {
    // Text copied from a contacts app carries invisible direction marks.
    const text = input.replace(/\p{Cf}/gu, '').trim();
    const value = text === '' ? '' : normalize(text);
    if (value === undefined) context.addIssue({ code: 'custom', message });
    return value ?? z.NEVER;
  });
}

const linkFieldSchema = z
  .object({
    label: createTextFieldSchema(PROFILE_LIMITS.linkLabelLength),
    url: createNormalizedFieldSchema(
      normalizeWebUrl,
      'Enter a web address, like example.com. Only http and https links work.',
    ),
  })
  .refine((link) => link.url !== '' || link.label === '', {
    path: ['url'],
    error: 'Add the web address for this link.',
  });

const socialFieldSchema = z
  .object({ network: z.string(), handle: z.string().trim() })
  .transform((social, context) => {
    const handle = social.handle && normalizeSocialHandle(social.network, social.handle);
    if (handle !== undefined) return { network: social.network, handle };
    context.addIssue({
      code: 'custom',
      path: ['handle'],
      message: 'Enter the username, or paste the link to the profile.',
    });
    return z.NEVER;
  });

const phoneFieldSchema = createNormalizedFieldSchema(
  (text) => (isPhoneNumber(text) ? text : undefined),
  'Enter a phone number, like +1 415 555 0132.',
);

const emailFieldSchema = createNormalizedFieldSchema(
  (text) => (isEmailAddress(text) ? text : undefined),
  'Enter an email address, like ada@example.com.',
);

/**
 * The form for any card. Phones and emails are wrapped in objects because react-hook-form's
 * field arrays do not hold primitives. Empty rows are dropped.
 */
export const cardFormSchema = z
  .object({
    displayName: createTextFieldSchema(PROFILE_LIMITS.displayNameLength).min(1, 'Enter a name.'),
    headline: createTextFieldSchema(PROFILE_LIMITS.headlineLength),
    company: createTextFieldSchema(PROFILE_LIMITS.companyLength),
    message: createTextFieldSchema(PROFILE_LIMITS.messageLength),
    themeId: z.string(),
    links: z
      .array(linkFieldSchema)
      .max(PROFILE_LIMITS.linkCount, `A card holds up to ${PROFILE_LIMITS.linkCount} links.`),
    socials: z.array(socialFieldSchema),
    phones: z.array(z.object({ value: phoneFieldSchema })),
    emails: z.array(z.object({ value: emailFieldSchema })),
  })
  .transform((form): CardFields => ({
    displayName: form.displayName,
    headline: form.headline || undefined,
    company: form.company || undefined,
    message: form.message || undefined,
    themeId: form.themeId,
    links: form.links.filter((link) => link.url !== ''),
    socials: form.socials.filter((social) => social.handle !== ''),
    phones: form.phones.map((phone) => phone.value).filter(Boolean),
    emails: form.emails.map((email) => email.value).filter(Boolean),
  }));
export type CardFormValues = z.input<typeof cardFormSchema>;

/** The user's own card must fit the exchange protocol's profile limit. */
export function isCardWithinSizeLimit(card: CardFields): boolean {
  return countUtf8Bytes(JSON.stringify(card)) + METADATA_BYTES <= PROFILE_LIMITS.jsonBytes;
}

export function toCardFormValues(card: Partial<CardFields>): CardFormValues {
  return {
    displayName: card.displayName ?? '',
    headline: card.headline ?? '',
    company: card.company ?? '',
    message: card.message ?? '',
    themeId: card.themeId ?? DEFAULT_CARD_THEME.id,
    links: card.links ?? [],
    socials: card.socials ?? [],
    phones: (card.phones ?? []).map((value) => ({ value })),
    emails: (card.emails ?? []).map((value) => ({ value })),
  };
}
