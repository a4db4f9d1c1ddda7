import { z } from 'zod';
import { previewResponseSchema } from '../exchange/messages';
import { duelTapSchema } from './odd-shape-duel';

// docs/game-protocol.md describes these messages.

const gameIdSchema = z.enum(['boxClaim', 'oddShapeDuel']);
export type TwoPlayerGameId = z.infer<typeof gameIdSchema>;

/** The first message of a game session. */
export const gameInviteSchema = previewResponseSchema
  .pick({ userId: true, displayName: true, themeId: true })
  .extend({ type: z.literal('gameInvite'), gameId: gameIdSchema, seed: z.uint32() });
export type GameInviteMessage = z.infer<typeof gameInviteSchema>;

const matchActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('drawLine'), lineIndex: z.int().nonnegative() }),
  z.object({
    type: z.literal('reportTap'),
    roundIndex: z.int().nonnegative(),
    tap: duelTapSchema.nullable(),
  }),
  z.object({ type: z.literal('requestRematch') }),
]);
export type MatchAction = z.infer<typeof matchActionSchema>;

/** Every message that can follow the invitation. */
export const gameMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('gameAccept') }),
  z.object({
    type: z.literal('gameDecline'),
    reason: z.enum(['declined', 'needsPro', 'unanswered']),
  }),
  z.object({ type: z.literal('gameBusy') }),
  z.object({ type: z.literal('gameCancel') }),
  z.object({ type: z.literal('gameAction'), action: matchActionSchema }),
  z.object({ type: z.literal('gameLeave') }),
  z.object({ type: z.literal('gameHeartbeat') }),
]);
export type GameMessage = z.infer<typeof gameMessageSchema>;
export type GameDeclineReason = Extract<GameMessage, { type: 'gameDecline' }>['reason'];
