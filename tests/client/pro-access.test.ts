import { CodedError, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@wellmet/core';
import { describe, expect, it, vi } from 'vitest';
import { createClientWorld } from '../support/client-world';

const YEAR_MS = 365 * DAY_MS;

async function startAda(options = {}) {
  const world = createClientWorld();
  const ada = await world.startPhone('Ada Okafor', options);
  return {
    world,
    ada,
    store: ada.fakes.billing.store,
    network: ada.fakes.networkStatus,
    isPro: () => ada.account.proAccess.store.getState().isPro,
  };
}

describe('the cached entitlement', () => {
  it('grants Pro after an offline launch', async () => {
    const { ada, network, isPro } = await startAda();
    await ada.account.proAccess.purchasePlan('monthly');
    network.setMode('offline');
    await ada.restart();
    expect(isPro()).toBe(true);
  });

  it('does not bring back a refunded subscription after an offline launch', async () => {
    const { world, ada, store, network, isPro } = await startAda({ isPro: true });
    await store.refundSubscription();
    await world.clock.advance(0);
    network.setMode('offline');
    await ada.restart();
    expect(isPro()).toBe(false);
  });

  it('is not needed for a purchase on a full disk', async () => {
    const { ada, isPro } = await startAda();
    ada.fakes.disk.remainingWriteCount = 0;
    await ada.account.proAccess.purchasePlan('monthly');
    expect(isPro()).toBe(true);
  });

  it('does not take the entitlement of another user’s server session', async () => {
    const { world, ada, isPro } = await startAda();
    await world.startPhone('Ben Lindqvist', { isPro: true });
    await world.clock.advance(HOUR_MS);
    await ada.fakes.auth.signIn({ provider: 'google', idToken: JSON.stringify({ sub: 'ben' }) });
    await world.clock.advance(0);
    expect(isPro()).toBe(false);
  });
});

describe('expiry', () => {
  it('keeps Pro until the last millisecond of the period', async () => {
    const { world, isPro } = await startAda({ isPro: true });
    await world.clock.advance(YEAR_MS - 1);
    expect(isPro()).toBe(true);
  });

  it('has no grace period while the server responds', async () => {
    const { world, isPro } = await startAda({ isPro: true });
    await world.clock.advance(YEAR_MS);
    expect(isPro()).toBe(false);
  });

  it.each([
    ['offline', 3 * DAY_MS - 1, true],
    ['offline', 3 * DAY_MS, false],
    ['hanging', 3 * DAY_MS - 1, true],
    ['hanging', 3 * DAY_MS, false],
  ])('%s, %i ms after expiresAt, isPro is %s', async (mode, elapsedMs, expected) => {
    const { world, network, isPro } = await startAda({ isPro: true });
    network.setMode(mode);
    await world.clock.advance(YEAR_MS + elapsedMs);
    expect(isPro()).toBe(expected);
  });

  it('ends the grace period on reconnection', async () => {
    const { world, network, isPro } = await startAda({ isPro: true });
    network.setMode('offline');
    await world.clock.advance(YEAR_MS + HOUR_MS);
    network.setMode('online');
    await world.clock.advance(0);
    expect(isPro()).toBe(false);
  });

  it('asks again when the phone’s clock reaches expiresAt before the server’s', async () => {
    const { world, ada, isPro } = await startAda({ clockOffsetMs: MINUTE_MS });
    await world.startPhone('Ada Okafor', { isPro: true });
    await ada.account.proAccess.restorePurchases();
    await world.clock.advance(YEAR_MS + 5 * MINUTE_MS);
    expect(isPro()).toBe(false);
  });

  it('is noticed on foreground, when no timer ran during suspension', async () => {
    const { world, ada, network, isPro } = await startAda({ isPro: true });
    network.setMode('offline');
    world.clock.jump(YEAR_MS + 4 * DAY_MS);
    ada.fakes.appLifecycle.setState('active');
    expect(isPro()).toBe(false);
  });
});

describe('store updates', () => {
  it('keeps Pro without a gap across a renewal', async () => {
    const { world, ada, store } = await startAda({ isPro: true });
    const isProValues = [];
    ada.account.proAccess.store.subscribe(({ isPro }) => isProValues.push(isPro));
    await store.renewSubscription();
    await world.clock.advance(YEAR_MS + 10 * DAY_MS);
    expect(isProValues).toEqual([true]);
  });

  it('sends a renewal at the next launch', async () => {
    const { world, ada, store } = await startAda({ isPro: true });
    ada.account.close();
    await world.clock.advance(YEAR_MS + 10 * DAY_MS);
    await store.renewSubscription();
    await ada.restart();
    expect(world.server.billing.hasPro('ada')).toBe(true);
  });

  it('sends a refund that arrived offline on reconnection', async () => {
    const { world, store, network, isPro } = await startAda({ isPro: true });
    network.setMode('offline');
    await store.refundSubscription();
    await world.clock.advance(SECOND_MS);
    network.setMode('online');
    await world.clock.advance(0);
    expect(isPro()).toBe(false);
  });
});

describe('refresh on foreground', () => {
  it.each([
    [HOUR_MS - 1, 0],
    [HOUR_MS, 1],
  ])('%i ms after the last response makes %i requests', async (elapsedMs, expectedCount) => {
    const { world, ada } = await startAda();
    const getEntitlement = vi.spyOn(ada.fakes.billing, 'getEntitlement');
    await world.clock.advance(elapsedMs);
    ada.fakes.appLifecycle.setState('active');
    await world.clock.advance(0);
    expect(getEntitlement).toHaveBeenCalledTimes(expectedCount);
  });

  it('repeats a failed request', async () => {
    const { world, ada, store, isPro } = await startAda({ isPro: true });
    vi.spyOn(ada.fakes.billing, 'getEntitlement').mockRejectedValueOnce(
      new CodedError('unavailable', 'HTTP status 503'),
    );
    await store.refundSubscription();
    await world.clock.advance(SECOND_MS);
    ada.fakes.appLifecycle.setState('active');
    await world.clock.advance(0);
    expect(isPro()).toBe(false);
  });
});

it('leaves no timer when a response arrives after the account closed', async () => {
  const { world, ada } = await startAda();
  const purchase = ada.account.proAccess.purchasePlan('monthly');
  ada.account.close();
  await purchase;
  expect(world.clock.getTimerCount()).toBe(0);
});
