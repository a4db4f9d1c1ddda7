import { handshakeSchema, previewRequestSchema } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { isUserBlocked } from '../blocking/is-user-blocked';
import { answerHandshake } from '../exchange/answer-handshake';
import { startNoticeCleanup } from '../exchange/card-notices';
import { createExchangeCodes, type ExchangeCodes } from '../exchange/exchange-codes';
import type { ExchangeContext, IncomingExchange } from '../exchange/exchange-context';
import { createExchangeRecorder } from '../exchange/exchange-recorder';
import { createOutgoingCardReader } from '../exchange/outgoing-card';
import { prepareExchange, type PreparedExchange } from '../exchange/prepare-exchange';
import type { Unsubscribe } from '../services/subscription';
import { startDiscoverableMode, type DiscoverableMode } from './discoverable-mode';
import { startDiscovery, type Discovery } from './discovery';
import { startIncomingSessions, type IncomingSessions } from './incoming-sessions';
import type { MessageSession } from './message-session';
import { openPeerSession } from './open-peer-session';
import { createOpenSessions } from './open-sessions';
import { sendPreview } from './previews';
import { startRadioStatus, type RadioStatus } from './radio-status';

/** Everything that this phone does over Bluetooth. docs/exchange-protocol.md has the protocol. */
export interface Nearby extends Pick<IncomingSessions, 'handleSessions'> {
  radio: RadioStatus;
  discoverable: DiscoverableMode;
  discovery: Discovery;
  codes: ExchangeCodes;
  prepareExchange(peerUserId: string): PreparedExchange;
  onIncomingExchange(listener: (exchange: IncomingExchange) => void): Unsubscribe;
  /**
   * Connects to a peer from `discovery`. The first message must be sent at once, with a `type` that
   * the peer handles and the own `userId`. The session is not encrypted. It outlives discoverable
   * mode's timeout, and closes on a block, in the background or when `signal` is aborted. Rejects
   * with the code `peerBlocked`, or with one for which `isLinkError` holds.
   */
  openSession(peerUserId: string, signal?: AbortSignal): Promise<MessageSession>;
  stop(): void;
}

export function startNearby(account: AccountContext): Nearby {
  const sessions = createOpenSessions();
  const radio = startRadioStatus(account.services);
  const discoverable = startDiscoverableMode(account, radio, sessions);
  const discovery = startDiscovery(account, radio, sessions);
  const incomingSessions = startIncomingSessions(account, discoverable, sessions);
  const codes = createExchangeCodes(account, discoverable);
  const exchangeListeners = new Set<(exchange: IncomingExchange) => void>();

  const context: ExchangeContext = {
    account,
    radio,
    discovery,
    sessions,
    codes,
    recorder: createExchangeRecorder(account),
    readOutgoingCard: createOutgoingCardReader(account),
    reportIncomingExchange: (exchange) =>
      exchangeListeners.forEach((listener) => listener(exchange)),
  };

  incomingSessions.handleSessions(previewRequestSchema, async (session) =>
    sendPreview(session, account.userId, await context.readOutgoingCard()),
  );
  incomingSessions.handleSessions(handshakeSchema, (session, handshake) =>
    answerHandshake(context, session, handshake),
  );

  const subscriptions = [
    startNoticeCleanup(account),
    scanWhileDiscoverable(discoverable, discovery),
    account.records.blocks.store.subscribe(() =>
      sessions.closeAll(
        ({ peerUserId }) => peerUserId !== undefined && isUserBlocked(account, peerUserId),
      ),
    ),
    radio.store.subscribe(({ isInForeground }) => {
      if (!isInForeground) sessions.closeAll();
    }),
  ];

  return {
    radio,
    discoverable,
    discovery,
    codes,
    handleSessions: incomingSessions.handleSessions,
    prepareExchange: (peerUserId) => prepareExchange(context, peerUserId),
    openSession: (peerUserId, signal) => openPeerSession(context, peerUserId, signal),
    onIncomingExchange(listener) {
      exchangeListeners.add(listener);
      return () => void exchangeListeners.delete(listener);
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      for (const task of [codes, incomingSessions, discovery, discoverable, radio]) task.stop();
      sessions.closeAll();
    },
  };
}

function scanWhileDiscoverable(discoverable: DiscoverableMode, discovery: Discovery): Unsubscribe {
  let releaseScan: Unsubscribe | undefined;
  return discoverable.store.subscribe(({ status }, previous) => {
    if (status === previous.status) return;
    if (status === 'on') releaseScan = discovery.scan.retain();
    else releaseScan?.();
  });
}
