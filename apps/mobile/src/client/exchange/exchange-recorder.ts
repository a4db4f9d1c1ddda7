import { getConnectionId, MINUTE_MS } from '@wellmet/core';
import { z } from 'zod';
import type { AccountContext } from '../account/account-context';
import { createSerialQueue } from '../async/serial-queue';
import { defineLocalValue } from '../storage/local-values';
import { saveExchangedCard, type ExchangedCard, type ExchangeResult } from './save-exchanged-card';

/** A new scan this soon after a failed one belongs to the same meeting. */
const UNFINISHED_MAX_AGE_MS = 5 * MINUTE_MS;

/** The scans whose response this phone has not saved, although the issuer may have saved its card. */
const UNFINISHED_EXCHANGES = defineLocalValue(
  'unfinishedExchanges',
  z.array(z.object({ connectionId: z.string(), exchangeId: z.string(), startedAtMs: z.number() })),
  [],
);

/**
 * Saves exchanges one at a time, and gives one meeting one `exchangeId`: also when the user scans
 * again after a failure or a crash, and when two people scan each other at the same time.
 */
export interface ExchangeRecorder {
  /** Resolves with the `exchangeId` for the scanner's packet. */
  startOutgoing(peerUserId: string): Promise<string>;
  /** Saves the issuer's response. */
  finishOutgoing(card: ExchangedCard): Promise<ExchangeResult>;
  /** Saves a scanner's packet. The result holds the `exchangeId` for the response. */
  saveIncoming(card: ExchangedCard): Promise<ExchangeResult & { exchangeId: string }>;
}

export function createExchangeRecorder(account: AccountContext): ExchangeRecorder {
  const { localValues } = account;
  const { clock, random } = account.services;
  const enqueue = createSerialQueue();
  /** Maps a peer's `exchangeId` to the id of this phone's own scan, where the two overlapped. */
  const mergedIds = new Map<string, string>();

  function getUnfinished() {
    return localValues
      .get(UNFINISHED_EXCHANGES)
      .filter(
        ({ startedAtMs }) => Math.abs(clock.getNowMs() - startedAtMs) < UNFINISHED_MAX_AGE_MS,
      );
  }

  function findUnfinishedId(peerUserId: string) {
    const connectionId = getConnectionId(peerUserId);
    return getUnfinished().find((exchange) => exchange.connectionId === connectionId)?.exchangeId;
  }

  function setUnfinishedId(peerUserId: string, exchangeId: string | undefined) {
    const connectionId = getConnectionId(peerUserId);
    const exchanges = getUnfinished().filter((exchange) => exchange.connectionId !== connectionId);
    if (exchangeId) exchanges.push({ connectionId, exchangeId, startedAtMs: clock.getNowMs() });
    return localValues.set(UNFINISHED_EXCHANGES, exchanges);
  }

  return {
    startOutgoing: (peerUserId) =>
      enqueue(async () => {
        const exchangeId = findUnfinishedId(peerUserId) ?? random.createUuid();
        await setUnfinishedId(peerUserId, exchangeId);
        return exchangeId;
      }),
    finishOutgoing: (card) =>
      enqueue(async () => {
        const exchangeId = mergedIds.get(card.exchangeId) ?? card.exchangeId;
        const result = await saveExchangedCard(account, { ...card, exchangeId });
        // The card is saved, and an entry that cannot be deleted expires.
        await setUnfinishedId(card.peerUserId, undefined).catch(() => undefined);
        return result;
      }),
    saveIncoming: (card) =>
      enqueue(async () => {
        const ownId = mergedIds.get(card.exchangeId) ?? findUnfinishedId(card.peerUserId);
        if (ownId) mergedIds.set(card.exchangeId, ownId);
        const exchangeId = ownId ?? card.exchangeId;
        return { ...(await saveExchangedCard(account, { ...card, exchangeId })), exchangeId };
      }),
  };
}
