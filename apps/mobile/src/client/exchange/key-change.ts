import type { AccountContext } from '../account/account-context';
import { logMeetup } from '../connections/log-meetup';
import { KEY_CHANGES, type KeyChange } from './card-notices';

/** Holds the card until the user accepts or dismisses it. */
export function saveKeyChange(account: AccountContext, keyChange: KeyChange): Promise<void> {
  return account.localValues.update(KEY_CHANGES, (keyChanges) => [
    ...keyChanges.filter(({ connectionId }) => connectionId !== keyChange.connectionId),
    keyChange,
  ]);
}

/**
 * Trusts the new key and takes its card whatever its version: a reinstall counts from 1 again. The
 * saved photo belonged to the old key; the new one is fetched at the next contact.
 */
export async function acceptKeyChange(
  account: AccountContext,
  keyChange: KeyChange,
): Promise<void> {
  const { connectionId, exchangeId, peerPublicKey, profile, receivedAt } = keyChange;
  const saved = account.records.connections.get(connectionId);
  if (saved) {
    await account.records.connections.update(connectionId, (connection) => ({
      ...connection,
      peerPublicKey,
      cardSnapshot: profile,
    }));
    if (saved.cardSnapshot.photoUri) await account.photos.deletePhoto(saved.cardSnapshot.photoUri);
    await logMeetup(account, { id: exchangeId, connectionId, date: receivedAt });
  }
  await dismissKeyChange(account, keyChange);
}

export function dismissKeyChange(account: AccountContext, keyChange: KeyChange): Promise<void> {
  return account.localValues.update(KEY_CHANGES, (keyChanges) =>
    keyChanges.filter(({ exchangeId }) => exchangeId !== keyChange.exchangeId),
  );
}
