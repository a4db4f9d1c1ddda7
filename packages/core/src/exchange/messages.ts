import { z } from 'zod';
import { countCharacters } from '../common';
import { receivedProfileSchema, type Profile } from '../profile/profile';
import { PROFILE_LIMITS } from '../profile/profile-limits';
import { photoIdSchema } from './peer-photo';
import { NearbyProtocolError } from './protocol-error';
import { nonceSchema, peerUserIdSchema, publicKeySchema } from './wire-fields';

const MAX_THEME_ID_LENGTH = 50;

const bytesSchema = z.custom<Uint8Array>((value) => ArrayBuffer.isView(value));

/** The first message of every session names its sender, so that a block can be enforced. */
export const sessionRequestSchema = z.looseObject({ type: z.string(), userId: peerUserIdSchema });

export const imageMessageSchema = z.object({ type: z.literal('image'), bytes: bytesSchema });
export const encryptedMessageSchema = z.object({
  type: z.literal('encrypted'),
  bytes: bytesSchema,
});

export const previewRequestSchema = z.object({
  type: z.literal('previewRequest'),
  userId: peerUserIdSchema,
});

export const previewResponseSchema = z.object({
  type: z.literal('previewResponse'),
  userId: peerUserIdSchema,
  displayName: z
    .string()
    .trim()
    .min(1)
    .refine((name) => countCharacters(name) <= PROFILE_LIMITS.displayNameLength),
  themeId: z.string().max(MAX_THEME_ID_LENGTH),
  profileVersion: z.int().positive(),
  photoId: photoIdSchema.optional(),
});
export type PreviewResponse = z.infer<typeof previewResponseSchema>;

export const handshakeSchema = z.object({
  type: z.literal('handshake'),
  userId: peerUserIdSchema,
  identityPublicKey: publicKeySchema,
  ephemeralPublicKey: publicKeySchema,
});
export type Handshake = z.infer<typeof handshakeSchema>;

// The messages below travel only inside the secure channel. `profile` is validated separately, by
// `parsePeerProfile`, so that an invalid profile has an error code of its own.

export const exchangePacketSchema = z.object({
  type: z.literal('exchangePacket'),
  userId: peerUserIdSchema,
  nonce: nonceSchema,
  exchangeId: z.uuid(),
  profile: z.unknown(),
  profileVersion: z.int().positive(),
  photoId: photoIdSchema.optional(),
});
export type ExchangePacket = z.infer<typeof exchangePacketSchema>;

/** The issuer decrypted the packet but did not save it. */
export const exchangeFailedSchema = z.object({
  type: z.literal('exchangeFailed'),
  reason: z.string(),
});

export const cardRequestSchema = z.object({ type: z.literal('cardRequest') });

export const cardResponseSchema = exchangePacketSchema
  .pick({ profile: true, profileVersion: true, photoId: true })
  .extend({ type: z.literal('cardResponse') });

/** Without `photoId`, the sender needs no photo and gets no response. */
export const photoRequestSchema = z.object({
  type: z.literal('photoRequest'),
  photoId: photoIdSchema.optional(),
});

export const sessionEndSchema = z.object({ type: z.literal('sessionEnd') });

/** Throws the code `invalidProfile` unless `profile` is within the card limits. */
export function parsePeerProfile({
  profile,
  profileVersion,
}: Pick<ExchangePacket, 'profile' | 'profileVersion'>): Profile {
  // `parse` inside `try`, because measuring a deeply nested profile overflows the stack.
  try {
    return receivedProfileSchema.refine(({ version }) => version === profileVersion).parse(profile);
  } catch (cause) {
    throw new NearbyProtocolError(
      'invalidProfile',
      `profile with profileVersion ${profileVersion} is invalid`,
      { cause },
    );
  }
}
