import { getFirestore } from 'firebase-admin/firestore';
import { getEntitlementCollection, queryOwnedSubscriptions } from './collections';

/**
 * Deletes the user's entitlement and lets another account restore the user's subscriptions.
 * Their records stay, without an owner, so that a refunded transaction cannot be sent again.
 *
 * Call it after deleting the Auth user: until then, a phone can claim the subscriptions back.
 */
export async function deletePurchaseData(userId: string): Promise<void> {
  await getFirestore().runTransaction(async (firestoreTransaction) => {
    const subscriptions = await firestoreTransaction.get(queryOwnedSubscriptions(userId));
    for (const { ref } of subscriptions.docs)
      firestoreTransaction.update(ref, { ownerToken: null });
    firestoreTransaction.delete(getEntitlementCollection().doc(userId));
  });
}
