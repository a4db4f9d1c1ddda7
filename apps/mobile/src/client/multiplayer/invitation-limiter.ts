import { MINUTE_MS } from '@wellmet/core';
import type { Clock } from '../services/clock';

const WINDOW_MS = 10 * MINUTE_MS;
const MAX_COUNT_PER_SENDER = 2;
/** A sender's `userId` is not authenticated, so a limit per sender alone could be evaded. */
const MAX_TOTAL_COUNT = 5;

/** Limits how often invitations that the user does not accept can interrupt them. */
interface InvitationLimiter {
  /** Counts the invitation and returns true, unless it exceeds a limit. */
  admitInvitation(senderUserId: string): boolean;
  /** Call this when the user chooses to play with the sender. */
  resetSender(senderUserId: string): void;
}

export function createInvitationLimiter(clock: Clock): InvitationLimiter {
  let entries: { senderUserId: string; receivedAtMs: number }[] = [];

  return {
    admitInvitation(senderUserId) {
      const nowMs = clock.getNowMs();
      entries = entries.filter(({ receivedAtMs }) => nowMs - receivedAtMs < WINDOW_MS);
      const senderCount = entries.filter((entry) => entry.senderUserId === senderUserId).length;
      if (senderCount >= MAX_COUNT_PER_SENDER || entries.length >= MAX_TOTAL_COUNT) return false;
      entries.push({ senderUserId, receivedAtMs: nowMs });
      return true;
    },
    resetSender(senderUserId) {
      entries = entries.filter((entry) => entry.senderUserId !== senderUserId);
    },
  };
}
