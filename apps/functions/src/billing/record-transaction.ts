import {
  applyStoreTransaction,
  getStoreSubscriptionId,
  storeSubscriptionSchema,
  type StoreSubscription,
  type StoreTransaction,
} from '@wellmet/core';
import { getFirestore } from 'firebase-admin/firestore';
import { getSubscriptionCollection } from './collections';
import { updateEntitlementByToken } from './entitlements';

/** Stores a verified transaction. The caller updates the sender's entitlement afterwards. */
export async function recordTransaction(
  transaction: StoreTransaction,
  senderToken: string,
): Promise<StoreSubscription> {
  const reference = getSubscriptionCollection().doc(getStoreSubscriptionId(transaction));
  const { previous, current } = await getFirestore().runTransaction(
    async (firestoreTransaction) => {
      const snapshot = await firestoreTransaction.get(reference);
      const stored = storeSubscriptionSchema.optional().parse(snapshot.data());
      const updated = applyStoreTransaction(stored, transaction, senderToken);
      firestoreTransaction.set(reference, updated);
      return { previous: stored, current: updated };
    },
  );

  // Wellmet accounts can share an Apple Account, so this may renew or end another account's Pro.
  for (const ownerToken of new Set([previous?.ownerToken, current.ownerToken])) {
    if (ownerToken && ownerToken !== senderToken) await updateEntitlementByToken(ownerToken);
  }
  return current;
}
