import { z } from 'zod';
import { dateTimeSchema } from '../common';
import { profileSchema } from '../profile/profile';
import { createTextFieldSchema } from '../profile/profile-form';

const MAX_REASON_LENGTH = 500;

const subjectCardSchema = profileSchema.pick({
  displayName: true,
  headline: true,
  company: true,
  themeId: true,
  links: true,
  socials: true,
});
/** The public part of a recommended person's card. */
export type SubjectCard = z.infer<typeof subjectCardSchema>;

/**
 * The sender vouches for the subject to the target. The record copies the subject's card and the
 * other names, so it stays readable without any of the three as a connection.
 */
export const recommendationSchema = z.looseObject({
  id: z.string(),
  /** Absent in a received recommendation of a person without the app, until the user links it. */
  subjectConnectionId: z.string().optional(),
  /** The user has chosen or rejected the subject's connection, so cards are no longer matched. */
  isLinkManual: z.boolean().optional(),
  subjectUserId: z.string().optional(),
  subjectCard: subjectCardSchema.optional(),
  /** In a received recommendation, the id of the user's own profile. */
  toConnectionId: z.string(),
  /** Only in a sent recommendation. */
  toName: z.string().optional(),
  fromUserId: z.string().optional(),
  fromName: z.string().optional(),
  reason: z.string(),
  createdAt: dateTimeSchema,
  direction: z.enum(['sent', 'received']),
});
export type Recommendation = z.infer<typeof recommendationSchema>;

export const recommendationFormSchema = z.object({
  reason: createTextFieldSchema(MAX_REASON_LENGTH).min(1, 'Say why you vouch for them.'),
});

/** Newest first. */
export function sortRecommendations(recommendations: readonly Recommendation[]): Recommendation[] {
  return [...recommendations].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
