import { createHash } from 'node:crypto';
import { createInviteLink, parseInviteLink, type CardFields } from '@wellmet/core';
import { HttpsError } from 'firebase-functions/https';

export const PASS_LINK_LIFETIME_SECONDS = 300;

/** What a pass shows, in either wallet. */
export interface PassContent {
  userId: string;
  card: CardFields;
  /** The text of the pass's QR code. */
  inviteLink: string;
}

/** Rebuilds the link on `invitePageUrl`, so that a signed pass never points to another site. */
export function createPassContent(
  userId: string,
  requestedLink: string,
  invitePageUrl: string,
): PassContent {
  const invite = parseInviteLink(requestedLink);
  if (invite?.type !== 'card') {
    throw new HttpsError('invalid-argument', 'inviteLink does not hold a valid card');
  }
  return { userId, card: invite.card, inviteLink: createInviteLink(invitePageUrl, invite.card) };
}

/** A stable 96-bit id that does not reveal `text`. */
export function derivePassId(text: string): string {
  return createHash('sha256').update(text).digest('base64url').slice(0, 16);
}
