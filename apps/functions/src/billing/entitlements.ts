import {
  deriveEntitlement,
  FREE_ENTITLEMENT,
  getAppAccountToken,
  storeSubscriptionSchema,
  type Entitlement,
  type PlanId,
} from '@wellmet/core';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { getEntitlementCollection, queryOwnedSubscriptions } from './collections';

interface EntitlementDocument {
  /** As of the last write. Nothing rewrites it at expiry, so also compare `expiresAt`. */
  pro: boolean;
  plan: PlanId;
  expiresAt: Timestamp;
  trialEndsAt?: Timestamp;
  appAccountToken: string;
}

export async function readEntitlement(userId: string): Promise<Entitlement> {
  const snapshot = await getEntitlementCollection().doc(userId).get();
  if (!snapshot.exists) return FREE_ENTITLEMENT;
  const { pro, plan, expiresAt, trialEndsAt } = snapshot.data() as EntitlementDocument;
  return {
    pro: pro && Date.now() < expiresAt.toMillis(),
    plan,
    expiresAt: expiresAt.toDate().toISOString(),
    ...(trialEndsAt && { trialEndsAt: trialEndsAt.toDate().toISOString() }),
  };
}

/** Derives the user's entitlement from the subscriptions that the user owns now. Idempotent. */
export async function updateEntitlement(userId: string): Promise<void> {
  const reference = getEntitlementCollection().doc(userId);
  await getFirestore().runTransaction(async (firestoreTransaction) => {
    const subscriptions = await firestoreTransaction.get(queryOwnedSubscriptions(userId));
    const transactions = subscriptions.docs.map(
      (snapshot) => storeSubscriptionSchema.parse(snapshot.data()).latestTransaction,
    );
    const { pro, plan, expiresAt, trialEndsAt } = deriveEntitlement(transactions, Date.now());
    if (!plan || !expiresAt) return firestoreTransaction.delete(reference);

    return firestoreTransaction.set(reference, {
      pro,
      plan,
      expiresAt: Timestamp.fromDate(new Date(expiresAt)),
      ...(trialEndsAt && { trialEndsAt: Timestamp.fromDate(new Date(trialEndsAt)) }),
      appAccountToken: getAppAccountToken(userId),
    } satisfies EntitlementDocument);
  });
}

/** Does nothing for an account without an entitlement; its own next request creates one. */
export async function updateEntitlementByToken(appAccountToken: string): Promise<void> {
  const query = getEntitlementCollection().where('appAccountToken', '==', appAccountToken);
  const [snapshot] = (await query.get()).docs;
  if (snapshot) await updateEntitlement(snapshot.id);
}
