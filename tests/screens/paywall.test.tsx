import { DAY_MS, SECOND_MS } from '@wellmet/core';
import { createAppWorld } from '../support/app-world';

const START_TRIAL = 'Start 7-day free trial';
const LOCAL_NOON_MS = Date.parse('2027-03-10T12:00:00');

async function launchAda(options, controlNames) {
  const world = createAppWorld({ startMs: LOCAL_NOON_MS });
  const ada = await world.launchApp('Ada Okafor', options);
  for (const name of controlNames) await ada.press(name);
  return { world, ada, store: ada.fakes.billing.store, network: ada.fakes.networkStatus };
}

const openInsights = (options = {}) => launchAda(options, ['Connections', 'Insights']);
const openSettings = (options = {}) => launchAda(options, ['Profile', 'Settings']);

/** The first heading of a screen is the one in its header. */
const getScreenTitle = (phone) => phone.screen.getAllByRole('heading')[0].props.children;

describe('the Pro gate', () => {
  it('lets a Pro user through offline', async () => {
    const { ada } = await openInsights({
      isPro: true,
      configure: (fakes) => fakes.networkStatus.setMode('offline'),
    });
    expect(getScreenTitle(ada)).toBe('Insights');
  });

  it('opens the Paywall on the tapped feature for a free user', async () => {
    const { ada } = await openInsights();
    expect(getScreenTitle(ada)).toBe('Wellmet Pro');
    expect(ada.screen.getByRole('heading', { name: 'Insights' })).toBeOnTheScreen();
  });

  it('runs the action after a purchase', async () => {
    const { ada } = await openInsights();
    await ada.press(START_TRIAL);
    expect(getScreenTitle(ada)).toBe('Insights');
  });

  it('runs the action when a pending purchase is approved', async () => {
    const { world, ada, store } = await openInsights();
    store.purchaseOutcome = 'pending';
    await ada.press(START_TRIAL);
    expect(ada.screen.getByText('Waiting for approval')).toBeOnTheScreen();
    await world.runAction(store.approvePendingPurchase);
    expect(getScreenTitle(ada)).toBe('Insights');
  });

  it('discards the action when the Paywall is closed', async () => {
    const { ada } = await openInsights();
    for (const name of ['Close', 'Profile', 'Settings', /Get Pro/]) await ada.press(name);
    await ada.press(START_TRIAL);
    expect(getScreenTitle(ada)).toBe('Settings');
  });
});

describe('the Paywall', () => {
  it.each([
    [/^Yearly/, '7 days free, then $39.99 a year. Renews automatically until you cancel.'],
    [/^Monthly/, '$4.99 a month. Renews automatically until you cancel.'],
  ])('states the terms of the plan %s', async (planName, expected) => {
    const { ada } = await openInsights();
    await ada.press(planName);
    expect(ada.screen.getByText(expected)).toBeOnTheScreen();
  });

  it('promises no trial to an ineligible user', async () => {
    const { ada } = await openInsights({
      configure: (fakes) => (fakes.billing.store.isTrialOffered = false),
    });
    expect(ada.screen.getByRole('button', { name: 'Subscribe yearly' })).toBeOnTheScreen();
    expect(ada.screen.queryByText(/days free/)).toBeNull();
  });

  it('shows no error after a cancelled purchase', async () => {
    const { ada, store } = await openInsights();
    store.purchaseOutcome = 'cancelled';
    await ada.press(START_TRIAL);
    expect(getScreenTitle(ada)).toBe('Wellmet Pro');
    expect(ada.screen.queryByRole('alert')).toBeNull();
  });

  it('reports a failed purchase', async () => {
    const { ada, store } = await openInsights();
    store.purchaseOutcome = 'storeFailed';
    await ada.press(START_TRIAL);
    expect(ada.screen.getByText(/App Store couldn’t complete that/)).toBeOnTheScreen();
  });

  it('replaces the buy button when the connection drops after payment', async () => {
    const { ada, store, network } = await openInsights();
    const { purchaseProduct } = store;
    store.purchaseProduct = (...args) =>
      purchaseProduct(...args).finally(() => network.setMode('offline'));
    await ada.press(START_TRIAL);
    expect(ada.screen.getByText('Confirming your purchase')).toBeOnTheScreen();
  });

  it('needs a connection, and loads the plans once there is one', async () => {
    const { world, ada, network } = await openInsights({
      configure: (fakes) => fakes.networkStatus.setMode('offline'),
    });
    expect(ada.screen.getByText('Subscribing needs a connection')).toBeOnTheScreen();
    await world.runAction(() => network.setMode('online'));
    expect(ada.screen.getByRole('button', { name: START_TRIAL })).toBeOnTheScreen();
  });

  it('offers a retry after the store times out', async () => {
    const { world, ada, network } = await openInsights({
      configure: (fakes) => fakes.networkStatus.setMode('hanging'),
    });
    await world.advance(15 * SECOND_MS);
    network.setMode('online');
    await ada.press('Try again');
    expect(ada.screen.getByRole('button', { name: START_TRIAL })).toBeOnTheScreen();
  });
});

describe('on Android', () => {
  const configure = (fakes) => fakes.billing.setPlatform('android');

  it('the Paywall says that purchases are not available', async () => {
    const { ada } = await openInsights({ configure });
    expect(ada.screen.getByText('Purchases aren’t available on Android')).toBeOnTheScreen();
  });

  it('a subscription from an iPhone is honoured', async () => {
    const { world, ada } = await openInsights({ configure });
    await world.launchApp('Ada Okafor', { isPro: true });
    await ada.press('Restore purchases');
    expect(getScreenTitle(ada)).toBe('Insights');
  });
});

describe('Settings', () => {
  it('shows the plan and its renewal date', async () => {
    const { ada } = await openSettings({ isPro: true });
    expect(ada.screen.getByText('Pro Yearly')).toBeOnTheScreen();
    expect(ada.screen.getByText('Renews Mar 9, 2028 unless canceled')).toBeOnTheScreen();
  });

  it('shows the end of a trial', async () => {
    const { ada } = await openSettings();
    await ada.press(/Get Pro/);
    await ada.press(START_TRIAL);
    expect(ada.screen.getByText('Free trial ends Mar 17, 2027')).toBeOnTheScreen();
  });

  it.each([
    ['online', 'Pro ended Mar 9, 2028'],
    ['offline', 'Go online by Mar 12, 2028 to confirm your renewal'],
  ])('%s, one day after expiry, shows "%s"', async (mode, expected) => {
    const { world, ada, network } = await openSettings({ isPro: true });
    await world.runAction(() => network.setMode(mode));
    world.clock.jump(366 * DAY_MS);
    await world.advance(0);
    expect(ada.screen.getByText(expected)).toBeOnTheScreen();
  });

  it('opens the store’s subscription page', async () => {
    const { ada } = await openSettings({ isPro: true });
    await ada.press(/Manage or cancel/);
    expect(ada.fakes.linking.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions']);
  });

  it('says when there is nothing to restore', async () => {
    const { ada } = await openSettings();
    await ada.press('Restore purchases');
    expect(ada.screen.getByText('There’s no active subscription to restore.')).toBeOnTheScreen();
  });
});
