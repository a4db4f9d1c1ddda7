import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { getConnectionId } from '../connections/connection';
import { peerUserIdSchema } from '../exchange/wire-fields';
import { createTextFieldSchema } from '../profile/profile-form';
import { PROFILE_LIMITS } from '../profile/profile-limits';
import { isWebUrl } from '../profile/web-url';
import { recommendationFormSchema, type Recommendation } from './recommendation';

/** Keeps the largest payload within the part count of the QR envelope. */
export const MAX_SUBJECT_URL_LENGTH = 300;
const MAX_IDENTIFIER_LENGTH = 100;
/** Part of the stored format: changing it changes every recommendation's id. */
const RECOMMENDATION_ID_NAMESPACE = 'd47a1e93-5c08-4b6f-8e21-93b0c6f4a5d7';

const nameSchema = createTextFieldSchema(PROFILE_LIMITS.displayNameLength).min(1);
const identifierSchema = createTextFieldSchema(MAX_IDENTIFIER_LENGTH);
const linkSchema = z.object({
  label: createTextFieldSchema(PROFILE_LIMITS.linkLabelLength),
  url: z.string().max(MAX_SUBJECT_URL_LENGTH).refine(isWebUrl),
});
const socialSchema = z.object({ network: identifierSchema, handle: identifierSchema });

/** The content of a recommendation's QR code. Parsing removes every other field. */
export const recommendationPayloadSchema = z.object({
  type: z.literal('recommendation'),
  fromUserId: peerUserIdSchema,
  fromName: nameSchema,
  toUserId: peerUserIdSchema,
  /** Absent for a person without the app. */
  subjectUserId: peerUserIdSchema.optional(),
  subjectCard: z.object({
    displayName: nameSchema,
    headline: createTextFieldSchema(PROFILE_LIMITS.headlineLength).optional(),
    company: createTextFieldSchema(PROFILE_LIMITS.companyLength).optional(),
    themeId: identifierSchema,
    links: z.array(linkSchema).max(PROFILE_LIMITS.linkCount),
    socials: z.array(socialSchema).max(PROFILE_LIMITS.socialCount),
  }),
  reason: recommendationFormSchema.shape.reason,
});
export type RecommendationPayload = z.infer<typeof recommendationPayloadSchema>;

/**
 * A hash of who vouches for whom, to whom and why. A code therefore carries no record id: scanning
 * it twice gives one record, and no code can replace a different recommendation.
 */
export function getRecommendationId(payload: RecommendationPayload): string {
  const { displayName, headline, company } = payload.subjectCard;
  const subject = payload.subjectUserId ?? [displayName, headline, company];
  return createUuidV5(
    JSON.stringify([payload.fromUserId, payload.toUserId, subject, payload.reason]),
    RECOMMENDATION_ID_NAMESPACE,
  );
}

/** The record of `payload`. Its connection ids also match connections that are created later. */
export function createRecommendation(
  payload: RecommendationPayload,
  { direction, createdAt }: Pick<Recommendation, 'direction' | 'createdAt'>,
): Recommendation {
  const { subjectUserId, subjectCard, fromUserId, fromName, reason } = payload;
  return {
    id: getRecommendationId(payload),
    subjectConnectionId: subjectUserId && getConnectionId(subjectUserId),
    subjectUserId,
    subjectCard,
    toConnectionId: getConnectionId(payload.toUserId),
    fromUserId,
    fromName,
    reason,
    createdAt,
    direction,
  };
}
