// The invite page bundles this file, so it uses zod's small build and imports by file path.
import * as z from 'zod/mini';
import { countCharacters } from '../common/text';
import { isEmailAddress, isPhoneNumber } from '../profile/contact-fields';
import type { CardFields } from '../profile/profile';
import { PROFILE_LIMITS } from '../profile/profile-limits';
import { isWebUrl } from '../profile/web-url';
import { decodeCompressedJson, encodeCompressedJson } from '../qr/compressed-json';

// A link is "<page URL>#card=<compressed JSON>&v=<version>". The version comes last because
// messaging apps drop a trailing "-" or "_" from a link.
const INVITE_VERSION = 1;
const FRAGMENT_PATTERN = /^(?:https?|wellmet):\/\/[^\s#]*#card=([^&]*)(?:&v=(\d+))?/i;

/** Stands for the page URL in a link that opens the installed app from the invite page. */
export const INVITE_APP_URL = 'wellmet://invite';

function createTextSchema(maxLength: number) {
  return z.string().check(z.refine((text) => countCharacters(text) <= maxLength));
}

function createListSchema<Item extends z.ZodMiniType>(itemSchema: Item, maxCount: number) {
  return z.optional(z.array(itemSchema).check(z.maxLength(maxCount)));
}

/** One-letter keys and tuples leave more of a code for the card. */
const inviteJsonSchema = z.object({
  n: createTextSchema(PROFILE_LIMITS.displayNameLength).check(z.regex(/\S/)),
  t: z.string(),
  h: z.optional(createTextSchema(PROFILE_LIMITS.headlineLength)),
  c: z.optional(createTextSchema(PROFILE_LIMITS.companyLength)),
  m: z.optional(createTextSchema(PROFILE_LIMITS.messageLength)),
  e: createListSchema(z.string().check(z.refine(isEmailAddress)), PROFILE_LIMITS.emailCount),
  p: createListSchema(z.string().check(z.refine(isPhoneNumber)), PROFILE_LIMITS.phoneCount),
  s: createListSchema(z.tuple([z.string(), z.string()]), PROFILE_LIMITS.socialCount),
  l: createListSchema(
    z.tuple([
      createTextSchema(PROFILE_LIMITS.linkLabelLength),
      z.string().check(z.refine(isWebUrl)),
    ]),
    PROFILE_LIMITS.linkCount,
  ),
});

type ParsedInviteLink =
  { type: 'card'; card: CardFields } | { type: 'damaged' } | { type: 'newerVersion' };

function omitIfEmpty<Item>(items: Item[] | undefined): Item[] | undefined {
  return items?.length ? items : undefined;
}

/** The card is in the fragment, which a browser never sends to the server. */
export function createInviteLink(pageUrl: string, card: CardFields): string {
  const json: z.input<typeof inviteJsonSchema> = {
    n: card.displayName,
    t: card.themeId,
    h: card.headline,
    c: card.company,
    m: card.message,
    e: omitIfEmpty(card.emails),
    p: omitIfEmpty(card.phones),
    s: omitIfEmpty(card.socials.map(({ network, handle }) => [network, handle])),
    l: omitIfEmpty(card.links.map(({ label, url }) => [label, url])),
  };
  return `${pageUrl}#card=${encodeCompressedJson(json)}&v=${INVITE_VERSION}`;
}

/** Returns undefined when `url` is not an invite link. */
export function parseInviteLink(url: string): ParsedInviteLink | undefined {
  const [, data, version = INVITE_VERSION] = FRAGMENT_PATTERN.exec(url) ?? [];
  if (data === undefined) return undefined;
  if (Number(version) > INVITE_VERSION) return { type: 'newerVersion' };

  const json = inviteJsonSchema.safeParse(decodeCompressedJson(data)).data;
  if (!json) return { type: 'damaged' };
  const card = {
    displayName: json.n,
    themeId: json.t,
    headline: json.h,
    company: json.c,
    message: json.m,
    emails: json.e ?? [],
    phones: json.p ?? [],
    socials: (json.s ?? []).map(([network, handle]) => ({ network, handle })),
    links: (json.l ?? []).map(([label, linkUrl]) => ({ label, url: linkUrl })),
  };
  return { type: 'card', card };
}
