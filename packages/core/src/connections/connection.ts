import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { dateTimeSchema } from '../common';
import { profileSchema, type CardFields } from '../profile';

export const MAX_NOTES_LENGTH = 5_000;
export const MAX_MET_PLACE_LENGTH = 100;

/** Part of the stored format: changing it changes every connection's id. */
const CONNECTION_ID_NAMESPACE = '8f0c5d1e-6b7a-4c39-9e52-3d41a7b6c980';

export const connectionSchema = z.looseObject({
  id: z.string(),
  /** Absent for a person without the app. */
  peerUserId: z.string().optional(),
  peerPublicKey: z.string().optional(),
  exchangeId: z.string().optional(),
  creationSource: z.enum(['exchange', 'scan', 'manual', 'import']).optional(),
  cardSnapshot: profileSchema,
  metAt: dateTimeSchema,
  metPlace: z.string().optional(),
  eventId: z.string().optional(),
  notes: z.string(),
  tags: z.array(z.string()),
  lastInteractionAt: dateTimeSchema,
  createdAt: dateTimeSchema,
  blocked: z.boolean(),
  isFollowUpMuted: z.boolean().optional(),
});
export type Connection = z.infer<typeof connectionSchema>;

/** Deterministic, so two phones of one account create the same record for `peerUserId`. */
export function getConnectionId(peerUserId: string): string {
  return createUuidV5(peerUserId, CONNECTION_ID_NAMESPACE);
}

/** False for a person imported without a date, whose `metAt` is the time of the import. */
export function hasMeetingDate({ creationSource, metAt, createdAt }: Connection): boolean {
  return creationSource !== 'import' || metAt !== createdAt;
}

/** "Robotics engineer · Northwind Labs" */
export function formatCardRole(card: Pick<CardFields, 'headline' | 'company'>): string {
  return [card.headline, card.company].filter(Boolean).join(' · ');
}
