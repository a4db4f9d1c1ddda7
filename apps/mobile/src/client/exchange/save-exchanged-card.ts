import { CodedError, getConnectionId, toIsoDateTime } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { isUserBlocked } from '../blocking/is-user-blocked';
import { createConnection } from '../connections/create-connection';
import { logMeetup } from '../connections/log-meetup';
import { applyNewerCard, type PeerCard } from './apply-newer-card';
import { saveKeyChange } from './key-change';

export interface ExchangedCard extends PeerCard {
  peerUserId: string;
  peerPublicKey: string;
  exchangeId: string;
}

export interface ExchangeResult {
  connectionId: string;
  /** `duplicate`: this `exchangeId` was saved before, and has arrived again after a dropped link. */
  outcome: 'created' | 'metAgain' | 'needsConsent' | 'duplicate';
}

/** Idempotent per `exchangeId`. Calls must not overlap. */
export async function saveExchangedCard(
  account: AccountContext,
  card: ExchangedCard,
): Promise<ExchangeResult> {
  const { peerUserId, peerPublicKey, exchangeId, profile } = card;
  if (isUserBlocked(account, peerUserId)) {
    throw new CodedError('peerBlocked', `peerUserId ${peerUserId} is blocked`);
  }
  const connectionId = getConnectionId(peerUserId);
  const connection = account.records.connections.get(connectionId);

  if (!connection) {
    await createConnection(account, {
      creationSource: 'exchange',
      cardSnapshot: profile,
      peerUserId,
      peerPublicKey,
      exchangeId,
    });
    return { connectionId, outcome: 'created' };
  }

  // A user id is only a claim. Without the stored key, nothing shows that it is the same person.
  if (connection.peerPublicKey !== peerPublicKey) {
    const receivedAt = toIsoDateTime(account.services.clock.getNowMs());
    await saveKeyChange(account, { connectionId, exchangeId, receivedAt, peerPublicKey, profile });
    return { connectionId, outcome: 'needsConsent' };
  }

  await applyNewerCard(account, connectionId, card);
  if (connection.exchangeId === exchangeId) return { connectionId, outcome: 'duplicate' };
  const outcome = account.records.meetups.get(exchangeId) ? 'duplicate' : 'metAgain';
  await logMeetup(account, { id: exchangeId, connectionId });
  return { connectionId, outcome };
}
