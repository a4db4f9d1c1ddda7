import {
  getAppAccountToken,
  getTransactionOutcome,
  verifyPurchasesRequestSchema,
  type StoreTransaction,
  type TransactionOutcome,
  type VerifyPurchasesResponse,
} from '@wellmet/core';
import { getAuth } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { createCallable } from '../common/callable';
import { deletePurchaseData } from './delete-purchase-data';
import { readEntitlement, updateEntitlement } from './entitlements';
import { recordTransaction } from './record-transaction';
import { verifySignedTransaction } from './verify-signed-transaction';

async function processTransaction(
  signedTransaction: string,
  senderToken: string,
  trustedRoot: string,
): Promise<TransactionOutcome> {
  let transaction: StoreTransaction;
  try {
    transaction = await verifySignedTransaction(signedTransaction, trustedRoot);
  } catch (error) {
    warn(`rejected a signed transaction: ${error}`);
    return 'rejected';
  }
  const subscription = await recordTransaction(transaction, senderToken);
  return getTransactionOutcome(subscription, senderToken, Date.now());
}

/**
 * An ID token outlives its account, and a subscription owned by a deleted account could never be
 * restored. Checking after the writes also covers a deletion that runs during this request.
 */
async function rollBackIfUserDeleted(userId: string) {
  const { users } = await getAuth().getUsers([{ uid: userId }]);
  if (users.length > 0) return;
  await deletePurchaseData(userId);
  throw new HttpsError('unauthenticated', `userId ${userId} was deleted`);
}

/**
 * The callable function that records the store's signed transactions and responds with the caller's
 * entitlement. `trustedRoot` is a base64 DER certificate.
 */
export function createVerifyPurchases(trustedRoot: string) {
  return createCallable(
    verifyPurchasesRequestSchema,
    async (userId, { signedTransactions }): Promise<VerifyPurchasesResponse> => {
      const appAccountToken = getAppAccountToken(userId);
      const outcomes: TransactionOutcome[] = [];
      for (const signedTransaction of signedTransactions) {
        outcomes.push(await processTransaction(signedTransaction, appAccountToken, trustedRoot));
      }
      if (outcomes.some((outcome) => outcome !== 'rejected')) {
        await updateEntitlement(userId);
        await rollBackIfUserDeleted(userId);
      }
      return { entitlement: await readEntitlement(userId), outcomes, appAccountToken };
    },
  );
}
