import { randomUUID } from 'node:crypto';
import { DAY_MS, getAppAccountToken } from '@wellmet/core';
import { signTestTransaction } from '@wellmet/dev/billing/sign-test-transaction';
import { seedAccount } from '@wellmet/dev/sample-data/seed-account';
import { deletePurchaseData } from '@wellmet/functions/src/billing/delete-purchase-data';
import { hasPro } from '@wellmet/functions/src/billing/has-pro';
import { requestVerification } from '@wellmet/mobile/src/platform/billing/request-verification';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { decodeProtectedHeader, generateKeyPair, SignJWT } from 'jose';
import { describe, expect, it, vi } from 'vitest';
import { createEmulatorPhone } from './support/emulator-phone';

const EXPIRES_AT = '2098-01-01T00:00:00.000Z';
const YESTERDAY_MS = Date.now() - DAY_MS;

async function createUser() {
  const { services } = createEmulatorPhone();
  const { userId } = await seedAccount(services, {});
  const sendSigned = (...signedTransactions) =>
    requestVerification(services.cloudFunctions, signedTransactions);

  return {
    userId,
    billing: services.billing,
    entitlementReference: getFirestore().doc(`entitlements/${userId}`),
    sendSigned,
    sendTransaction: (transaction) => sendSigned(signTestTransaction(transaction)),
    /** A valid purchase by this user, not yet sent. */
    purchase: {
      bundleId: 'app.wellmet',
      productId: 'app.wellmet.pro.yearly',
      environment: 'Production',
      originalTransactionId: randomUUID(),
      appAccountToken: getAppAccountToken(userId),
      purchaseDate: YESTERDAY_MS - DAY_MS,
      signedDate: YESTERDAY_MS - DAY_MS,
      expiresDate: Date.parse(EXPIRES_AT),
    },
  };
}

async function createSubscriber() {
  const user = await createUser();
  await user.sendTransaction(user.purchase);
  return user;
}

const createRefund = (purchase) => ({
  ...purchase,
  revocationDate: YESTERDAY_MS,
  signedDate: YESTERDAY_MS,
});

const encodeSegment = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

async function signWithOtherKey(purchase) {
  const header = decodeProtectedHeader(signTestTransaction(purchase));
  const { privateKey } = await generateKeyPair('ES256');
  return new SignJWT(purchase).setProtectedHeader(header).sign(privateKey);
}

function extendAfterSigning(purchase) {
  const expired = signTestTransaction({ ...purchase, expiresDate: YESTERDAY_MS });
  const [header, , signature] = expired.split('.');
  return `${header}.${encodeSegment(purchase)}.${signature}`;
}

function removeSignature(purchase) {
  const header = { ...decodeProtectedHeader(signTestTransaction(purchase)), alg: 'none' };
  return `${encodeSegment(header)}.${encodeSegment(purchase)}.`;
}

const signWithFields = (fields) => (purchase) => signTestTransaction({ ...purchase, ...fields });

describe('a valid transaction', () => {
  it.each(['Production', 'Sandbox'])('grants Pro in the %s environment', async (environment) => {
    const ada = await createUser();
    const { entitlement } = await ada.sendTransaction({ ...ada.purchase, environment });
    expect(entitlement).toEqual({ pro: true, plan: 'yearly', expiresAt: EXPIRES_AT });
  });

  it('stores expiresAt as a Timestamp, which the rules compare', async () => {
    const ada = await createSubscriber();
    const snapshot = await ada.entitlementReference.get();
    expect(snapshot.get('expiresAt')).toEqual(Timestamp.fromDate(new Date(EXPIRES_AT)));
  });

  it('is recorded although the same request holds an invalid one', async () => {
    const ada = await createUser();
    const { outcomes } = await ada.sendSigned('invalid', signTestTransaction(ada.purchase));
    expect(outcomes).toEqual(['rejected', 'recorded']);
  });

  it('is not overwritten by an older one', async () => {
    const ada = await createSubscriber();
    const { entitlement } = await ada.sendTransaction({
      ...ada.purchase,
      purchaseDate: ada.purchase.purchaseDate - 365 * DAY_MS,
      expiresDate: ada.purchase.purchaseDate,
      signedDate: Date.now(),
    });
    expect(entitlement).toMatchObject({ pro: true, expiresAt: EXPIRES_AT });
  });
});

describe('grants nothing for a transaction', () => {
  it.each([
    ['that is forged with another key', signWithOtherKey],
    ['that was altered after signing', extendAfterSigning],
    ['that has no signature', removeSignature],
    ['of another app', signWithFields({ bundleId: 'com.example.other' })],
    ['of another product', signWithFields({ productId: 'app.wellmet.stickers' })],
    ['of the Xcode environment', signWithFields({ environment: 'Xcode' })],
  ])('%s', async (_description, signPurchase) => {
    const ada = await createUser();
    expect(await ada.sendSigned(await signPurchase(ada.purchase))).toMatchObject({
      outcomes: ['rejected'],
      entitlement: { pro: false },
    });
  });

  it.each([
    ['that has expired', { expiresDate: YESTERDAY_MS }],
    ['that was refunded', { revocationDate: YESTERDAY_MS }],
    ['that another account bought', { appAccountToken: randomUUID() }],
  ])('%s', async (_description, fields) => {
    const ada = await createUser();
    await ada.sendTransaction({ ...ada.purchase, ...fields });
    expect(await hasPro(ada.userId)).toBe(false);
  });

  it('that is sent again after its refund', async () => {
    const ada = await createSubscriber();
    await ada.sendTransaction(createRefund(ada.purchase));
    await ada.sendTransaction(ada.purchase);
    expect(await hasPro(ada.userId)).toBe(false);
  });
});

describe('one subscription has one owner', () => {
  it('when two accounts send a purchase without a token concurrently', async () => {
    const users = [await createUser(), await createUser()];
    const purchase = { ...users[0].purchase, appAccountToken: undefined };
    const responses = await Promise.all(users.map((user) => user.sendTransaction(purchase)));
    expect(responses.map(({ entitlement }) => entitlement.pro).sort()).toEqual([false, true]);
  });

  it('when a second account changes its plan', async () => {
    const ada = await createSubscriber();
    const ben = await createUser();
    await ben.sendTransaction({
      ...ben.purchase,
      originalTransactionId: ada.purchase.originalTransactionId,
      purchaseDate: YESTERDAY_MS,
    });
    expect([await hasPro(ada.userId), await hasPro(ben.userId)]).toEqual([false, true]);
  });
});

describe('after an account is deleted', () => {
  async function deleteUser(user) {
    await getAuth().deleteUser(user.userId);
    await deletePurchaseData(user.userId);
    return user;
  }

  it('its entitlement no longer exists', async () => {
    const ada = await deleteUser(await createSubscriber());
    expect((await ada.entitlementReference.get()).exists).toBe(false);
  });

  it('a new account restores its subscription', async () => {
    const ada = await deleteUser(await createSubscriber());
    const ben = await createUser();
    expect((await ben.sendTransaction(ada.purchase)).entitlement.pro).toBe(true);
  });

  it('its remaining ID token cannot claim the subscription back', async () => {
    const ada = await deleteUser(await createSubscriber());
    const ben = await createUser();
    await expect(ada.sendTransaction(ada.purchase)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    expect((await ben.sendTransaction(ada.purchase)).entitlement.pro).toBe(true);
  });

  it('its refund still applies', async () => {
    const ada = await createSubscriber();
    await ada.sendTransaction(createRefund(ada.purchase));
    await deleteUser(ada);
    const ben = await createUser();
    expect((await ben.sendTransaction(ada.purchase)).entitlement.pro).toBe(false);
  });
});

it('reports no Pro once the stored expiresAt has passed', async () => {
  const ada = await createSubscriber();
  await ada.entitlementReference.update({ expiresAt: Timestamp.fromMillis(YESTERDAY_MS) });
  expect(await hasPro(ada.userId)).toBe(false);
});

it('refuses a signed-out caller', async () => {
  await expect(createEmulatorPhone().services.billing.getEntitlement()).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

describe('the billing adapter', () => {
  it('buys a trial that ends with the entitlement', async () => {
    const entitlement = await (await createUser()).billing.purchase('yearly');
    expect(entitlement).toEqual({
      pro: true,
      plan: 'yearly',
      expiresAt: expect.any(String),
      trialEndsAt: entitlement.expiresAt,
    });
  });

  it('does not finish a transaction that the server rejects', async () => {
    const { billing } = await createUser();
    vi.spyOn(billing.store, 'getTransactions').mockResolvedValue([{ id: '1', jws: 'invalid' }]);
    const finishTransaction = vi.spyOn(billing.store, 'finishTransaction');
    await billing.getEntitlement();
    expect(finishTransaction).not.toHaveBeenCalled();
  });
});
