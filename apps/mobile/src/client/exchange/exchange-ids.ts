import { MINUTE_MS } from '@wellmet/core';
import type { Services } from '../services/services';

/** A new scan this soon after a failed one belongs to the same meeting. */
const UNFINISHED_MAX_AGE_MS = 5 * MINUTE_MS;

/**
 * Gives one meeting one `exchangeId`: also when the user scans again after a failure that the
 * issuer did not see, and when two people scan each other at the same time.
 */
export interface ExchangeIds {
  /** The id for the scanner's packet. */
  startOutgoing(peerUserId: string): string;
  /** The id under which the scanner saves the issuer's response. */
  finishOutgoing(peerUserId: string, responseId: string): string;
  /** The id under which the issuer saves the scanner's packet, and with which it responds. */
  resolveIncoming(peerUserId: string, packetId: string): string;
}

export function createExchangeIds({ clock, random }: Services): ExchangeIds {
  const unfinishedByUserId = new Map<string, { exchangeId: string; startedAtMs: number }>();
  /** Each peer's exchange id that crossed an unfinished one of this phone, with that id. */
  const ownIdsByPeerId = new Map<string, string>();

  function findUnfinishedId(peerUserId: string): string | undefined {
    const unfinished = unfinishedByUserId.get(peerUserId);
    const isRecent =
      unfinished && clock.getNowMs() - unfinished.startedAtMs < UNFINISHED_MAX_AGE_MS;
    return isRecent ? unfinished.exchangeId : undefined;
  }

  return {
    startOutgoing(peerUserId) {
      const exchangeId = findUnfinishedId(peerUserId) ?? random.createUuid();
      unfinishedByUserId.set(peerUserId, { exchangeId, startedAtMs: clock.getNowMs() });
      return exchangeId;
    },
    finishOutgoing(peerUserId, responseId) {
      unfinishedByUserId.delete(peerUserId);
      return ownIdsByPeerId.get(responseId) ?? responseId;
    },
    resolveIncoming(peerUserId, packetId) {
      const ownId = ownIdsByPeerId.get(packetId) ?? findUnfinishedId(peerUserId);
      if (ownId) ownIdsByPeerId.set(packetId, ownId);
      return ownId ?? packetId;
    },
  };
}
