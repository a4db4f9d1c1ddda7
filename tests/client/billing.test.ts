import { describe, expect, it, vi } from 'vitest';
import { createClientWorld } from '../support/client-world';

/** The production billing code over the fake store, with no background refresh. */
async function createBilling() {
  const world = createClientWorld();
  const { account, fakes } = await world.startPhone('Ada Okafor');
  account.close();
  const { billing, auth, networkStatus: network } = fakes;
  const { store } = billing;

  return {
    world,
    billing,
    store,
    signIn: (sub: string) => auth.signIn({ provider: 'google', idToken: JSON.stringify({ sub }) }),
    signOut: auth.signOut,
    readFinishedFlags: async () => (await store.readHistory()).map((entry) => entry.isFinished),
    /** Loses the network between the payment and its verification. Resolves with the error. */
    async purchaseWithoutConfirmation() {
      const { purchaseProduct } = store;
      vi.spyOn(store, 'purchaseProduct').mockImplementationOnce((...args) =>
        purchaseProduct(...args).finally(() => network.setMode('offline')),
      );
      const error = await billing.purchase('monthly').catch((cause) => cause);
      network.setMode('online');
      return error;
    },
  };
}

describe('getPlans', () => {
  it('returns the store’s prices, with a trial on the yearly plan', async () => {
    const { billing } = await createBilling();
    expect(await billing.getPlans()).toEqual([
      { id: 'yearly', price: 39.99, displayPrice: '$39.99', freeTrial: { count: 7, unit: 'day' } },
      { id: 'monthly', price: 4.99, displayPrice: '$4.99' },
    ]);
  });

  it('rejects when the store knows neither product', async () => {
    const { billing, store } = await createBilling();
    vi.spyOn(store, 'getProducts').mockResolvedValue([]);
    await expect(billing.getPlans()).rejects.toMatchObject({ code: 'storeFailed' });
  });
});

describe('purchase', () => {
  it('starts the yearly plan with a 7-day trial', async () => {
    const { billing } = await createBilling();
    expect(await billing.purchase('yearly')).toEqual({
      pro: true,
      plan: 'yearly',
      trialEndsAt: '2027-03-17T12:00:00.000Z',
      expiresAt: '2027-03-17T12:00:00.000Z',
    });
  });

  it('finishes the transaction', async () => {
    const { billing, readFinishedFlags } = await createBilling();
    await billing.purchase('monthly');
    expect(await readFinishedFlags()).toEqual([true]);
  });

  it.each(['cancelled', 'pending', 'notAllowed', 'storeFailed'])(
    'leaves the user free after the outcome %s',
    async (code) => {
      const { billing, store } = await createBilling();
      store.purchaseOutcome = code;
      await expect(billing.purchase('monthly')).rejects.toMatchObject({ code });
      expect(await billing.getEntitlement()).toEqual({ pro: false });
    },
  );

  it('charges nothing when the server refuses the session', async () => {
    const { billing, store, signOut } = await createBilling();
    await signOut();
    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(await store.readHistory()).toEqual([]);
  });

  it('charges nothing when the account got Pro on another phone', async () => {
    const { world, billing, store } = await createBilling();
    await world.startPhone('Ada Okafor', { isPro: true });
    await billing.purchase('monthly');
    expect(await store.readHistory()).toEqual([]);
  });
});

describe('a payment that the server did not record', () => {
  it('rejects with unconfirmed', async () => {
    const { purchaseWithoutConfirmation } = await createBilling();
    expect(await purchaseWithoutConfirmation()).toMatchObject({ code: 'unconfirmed' });
  });

  it('stays unfinished', async () => {
    const { purchaseWithoutConfirmation, readFinishedFlags } = await createBilling();
    await purchaseWithoutConfirmation();
    expect(await readFinishedFlags()).toEqual([false]);
  });

  it('is sent by the next getEntitlement', async () => {
    const { billing, purchaseWithoutConfirmation } = await createBilling();
    await purchaseWithoutConfirmation();
    expect(await billing.getEntitlement()).toMatchObject({ pro: true });
  });

  it('is completed, not repeated, by a second purchase', async () => {
    const { billing, purchaseWithoutConfirmation, readFinishedFlags } = await createBilling();
    await purchaseWithoutConfirmation();
    await billing.purchase('monthly');
    expect(await readFinishedFlags()).toEqual([true]);
  });
});

it('sends more unfinished renewals than one request holds', async () => {
  const { billing, store, readFinishedFlags } = await createBilling();
  await billing.purchase('monthly');
  for (let count = 0; count < 25; count += 1) await store.renewSubscription();
  await billing.getEntitlement();
  expect(await readFinishedFlags()).toEqual(Array(26).fill(true));
});

describe('a second Wellmet account on the same Apple Account', () => {
  async function switchAccountAfterPurchase() {
    const context = await createBilling();
    await context.billing.purchase('monthly');
    await context.signIn('ben');
    return context;
  }

  it('cannot restore the subscription', async () => {
    const { billing } = await switchAccountAfterPurchase();
    await expect(billing.restore()).rejects.toMatchObject({ code: 'otherAccount' });
  });

  it('cannot buy while the subscription is active', async () => {
    const { billing } = await switchAccountAfterPurchase();
    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'otherAccount' });
  });

  it('can buy after the subscription expired', async () => {
    const { billing, store } = await switchAccountAfterPurchase();
    await store.expireSubscription();
    expect(await billing.purchase('yearly')).toMatchObject({ pro: true, plan: 'yearly' });
  });

  it('can restore the subscription after the first account was deleted', async () => {
    const { world, billing } = await switchAccountAfterPurchase();
    world.server.billing.deletePurchaseData('ada');
    expect(await billing.restore()).toMatchObject({ pro: true, plan: 'monthly' });
  });
});
