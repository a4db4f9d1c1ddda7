import { MINUTE_MS, NearbyProtocolError, type ExchangePayload } from '@wellmet/core';
import { awaitWithTimeout } from '../async/timeout';
import type { MessageSession } from '../nearby/message-session';
import { openPeerSession } from '../nearby/open-peer-session';
import { retryOnLinkError } from '../nearby/retry-on-link-error';
import type { ExchangeContext } from './exchange-context';
import { requestExchange } from './request-exchange';
import type { ExchangeResult } from './save-exchanged-card';
import { initiateHandshake, type CompletedHandshake } from './secure-session';

/** A link that waits for the scan occupies one of the issuer's 7. A later scan reconnects. */
export const PREPARED_LINK_TIMEOUT_MS = MINUTE_MS;
const EXCHANGE_TIMEOUT_MS = 15_000;

/** An exchange with one person that waits for the scan of their code. */
export interface PreparedExchange {
  /**
   * Swaps cards, and reconnects after a link error for up to 15 s. It can be called again after a
   * rejection. Rejects with a NearbyProtocolError, or with the code `timeout`, `cancelled`,
   * `peerBlocked`, `cardRefused`, `storageFailed` or `peerStorageFailed`.
   */
  confirmExchange(payload: ExchangePayload): Promise<ExchangeResult>;
  /** Always call this when done. The photos of a successful exchange continue. */
  close(): void;
}

/** A link that is being opened. Aborting `controller` closes it and every later retry. */
interface LinkAttempt {
  controller: AbortController;
  handshake: Promise<CompletedHandshake>;
}

/** Connects and completes the handshake while the user aims the camera. */
export function prepareExchange(context: ExchangeContext, peerUserId: string): PreparedExchange {
  const { clock } = context.account.services;
  const releaseScan = context.discovery.scan.retain();
  let attempt = findPeer() ? startAttempt() : undefined;
  const unsubscribeFromPeers = context.discovery.store.subscribe(connectAfterPreview);
  const cancelIdleTimeout = clock.scheduleTimeout(abortAttempt, PREPARED_LINK_TIMEOUT_MS);

  function findPeer() {
    return context.discovery.store.getState().peers.find(({ userId }) => userId === peerUserId);
  }

  /** For a peer that had no bubble yet. An earlier connect would cancel its thumbnail. */
  function connectAfterPreview() {
    const peer = findPeer();
    if (peer && (!peer.photoId || peer.thumbnailDataUri)) attempt ??= startAttempt();
  }

  function stopPreparing() {
    unsubscribeFromPeers();
    cancelIdleTimeout();
  }

  async function openChannel(signal: AbortSignal): Promise<CompletedHandshake> {
    const session = await openPeerSession(context, peerUserId, signal);
    return closeOnFailure(session, initiateHandshake(context.account, session));
  }

  function startAttempt(): LinkAttempt {
    const controller = new AbortController();
    const { signal } = controller;
    const handshake = retryOnLinkError(clock, signal, () => openChannel(signal));
    // A failure before the scan is reported after it, by `confirmExchange`.
    handshake.catch(() => undefined);
    return { controller, handshake };
  }

  function abortAttempt() {
    stopPreparing();
    attempt?.controller.abort();
    attempt = undefined;
  }

  async function swapCards(
    { controller: { signal }, handshake }: LinkAttempt,
    payload: ExchangePayload,
  ) {
    const exchangeId = await context.recorder.startOutgoing(peerUserId);
    return retryOnLinkError(clock, signal, async (retryCount) => {
      const channel = await (retryCount === 0 ? handshake : openChannel(signal));
      return closeOnFailure(
        channel.session,
        requestExchange(context, channel, payload, exchangeId),
      );
    });
  }

  return {
    async confirmExchange(payload) {
      if (payload.userId !== peerUserId) {
        throw new NearbyProtocolError(
          'codeMismatch',
          `scanned userId ${payload.userId} differs from peerUserId ${peerUserId}`,
        );
      }
      stopPreparing();
      attempt ??= startAttempt();
      try {
        const result = await awaitWithTimeout(
          clock,
          swapCards(attempt, payload),
          EXCHANGE_TIMEOUT_MS,
        );
        attempt = undefined;
        return result;
      } catch (error) {
        abortAttempt();
        throw error;
      }
    },
    close() {
      abortAttempt();
      releaseScan();
    },
  };
}

async function closeOnFailure<Result>(session: MessageSession, result: Promise<Result>) {
  try {
    return await result;
  } catch (error) {
    session.close();
    throw error;
  }
}
