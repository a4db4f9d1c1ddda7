import { storeTransactionSchema, type StoreTransaction } from '@wellmet/core';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { verifyCertificateChain } from './certificate-chain';

const headerSchema = z.object({ x5c: z.tuple([z.string(), z.string(), z.string()]) });

/** Rejects unless the store signed `signedTransaction` for one of this app's products. */
export async function verifySignedTransaction(
  signedTransaction: string,
  trustedRoot: string,
): Promise<StoreTransaction> {
  // The third certificate is the sender's copy of the root, which is never trusted.
  const [leaf, intermediate] = headerSchema.parse(decodeProtectedHeader(signedTransaction)).x5c;
  const transaction = storeTransactionSchema.parse(decodeJwt(signedTransaction));
  const { publicKey } = verifyCertificateChain(
    { leaf, intermediate, root: trustedRoot },
    transaction.signedDate,
  );
  await compactVerify(signedTransaction, publicKey, { algorithms: ['ES256'] });
  return transaction;
}
