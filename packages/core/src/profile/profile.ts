import { z } from 'zod';
import { countCharacters, countUtf8Bytes, dateTimeSchema } from '../common';
import { isEmailAddress, isPhoneNumber } from './contact-fields';
import { PROFILE_LIMITS } from './profile-limits';
import { isWebUrl } from './web-url';

export const linkSchema = z.looseObject({ label: z.string(), url: z.string() });
export type Link = z.infer<typeof linkSchema>;

/** The stored shape. It has no limits, so that changing a limit never makes a record unreadable. */
export const profileSchema = z.looseObject({
  id: z.string(),
  displayName: z.string(),
  headline: z.string().optional(),
  company: z.string().optional(),
  message: z.string().optional(),
  /** A file name in the account's photo directory. Never trust a value from another phone. */
  photoUri: z.string().optional(),
  themeId: z.string(),
  links: z.array(linkSchema),
  socials: z.array(z.looseObject({ network: z.string(), handle: z.string() })),
  phones: z.array(z.string()).optional(),
  emails: z.array(z.string()).optional(),
  version: z.number(),
  updatedAt: dateTimeSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** What a card displays, without the record's identity, version and photo. */
export type CardFields = Pick<
  Profile,
  | 'displayName'
  | 'headline'
  | 'company'
  | 'message'
  | 'themeId'
  | 'links'
  | 'socials'
  | 'phones'
  | 'emails'
>;

/** A profile from another user: enforces the limits and removes the sender's `photoUri`. */
export const receivedProfileSchema = profileSchema
  .extend({
    displayName: z
      .string()
      .trim()
      .min(1)
      .refine((name) => countCharacters(name) <= PROFILE_LIMITS.displayNameLength),
    links: z
      .array(linkSchema.extend({ url: z.string().refine(isWebUrl) }))
      .max(PROFILE_LIMITS.linkCount),
    phones: z.array(z.string().refine(isPhoneNumber)).optional(),
    emails: z.array(z.string().refine(isEmailAddress)).optional(),
    version: z.int().positive(),
  })
  .transform(({ photoUri: _photoUri, ...profile }): Profile => profile)
  .refine((profile) => countUtf8Bytes(JSON.stringify(profile)) <= PROFILE_LIMITS.jsonBytes);
