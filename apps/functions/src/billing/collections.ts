import { getAppAccountToken } from '@wellmet/core';
import { getFirestore } from 'firebase-admin/firestore';

/** By user id. Derived from the subscriptions, in a form that the security rules can check. */
export function getEntitlementCollection() {
  return getFirestore().collection('entitlements');
}

/** By `getStoreSubscriptionId`. No client can read it. */
export function getSubscriptionCollection() {
  return getFirestore().collection('subscriptions');
}

export function queryOwnedSubscriptions(userId: string) {
  return getSubscriptionCollection().where('ownerToken', '==', getAppAccountToken(userId));
}
