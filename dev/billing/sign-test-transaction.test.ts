import { APPLE_ROOT_CERTIFICATE } from '@wellmet/functions/src/billing/apple-root-certificate';
import { verifySignedTransaction } from '@wellmet/functions/src/billing/verify-signed-transaction';
import appJson from '@wellmet/mobile/app.json';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import testCertificates from './test-certificates.json';

const TRANSACTION = {
  bundleId: appJson.expo.ios.bundleIdentifier,
  productId: 'app.wellmet.pro.monthly',
  environment: 'Sandbox',
  originalTransactionId: '1',
  purchaseDate: Date.parse('2027-03-01'),
  signedDate: Date.parse('2027-03-01'),
  expiresDate: Date.parse('2027-04-01'),
};

describe('a transaction for the app’s bundle id, signed without WebCrypto as on Hermes', () => {
  let signedTransaction: string;

  beforeAll(async () => {
    vi.stubGlobal('crypto', undefined);
    // @noble/curves looks for WebCrypto when it is imported.
    const { signTestTransaction } = await import('./sign-test-transaction');
    signedTransaction = signTestTransaction(TRANSACTION);
    vi.unstubAllGlobals();
  });

  it('is accepted under the test root', async () => {
    const transaction = await verifySignedTransaction(signedTransaction, testCertificates.root);
    expect(transaction).toEqual(TRANSACTION);
  });

  it('is rejected under the deployed root', async () => {
    await expect(
      verifySignedTransaction(signedTransaction, APPLE_ROOT_CERTIFICATE),
    ).rejects.toThrow('is not signed by CN=Apple Root CA - G3');
  });
});
