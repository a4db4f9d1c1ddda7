import type { Scenario } from '../scenario';

export const scenario: Scenario = {
  phoneCount: 1,
  async run({ getPhone, capture }) {
    const ada = getPhone(0);
    await ada.seed();
    await ada.press('Profile');
    await ada.press('Settings');
    await capture(ada, 'settings-free');

    await ada.setNetworkMode('offline');
    await ada.press(/^Get Pro/);
    await capture(ada, 'paywall-offline');
    await ada.setNetworkMode('online');
    await ada.waitForText('Monthly');
    await capture(ada, 'paywall');
    await ada.scrollToText('Terms of use');
    await capture(ada, 'paywall-terms');

    await ada.scrollToText('Make every hello count');
    await ada.handle.evaluate(({ services }) => {
      services.billing.store.purchaseOutcome = 'pending';
    });
    await ada.press('Start 7-day free trial');
    await ada.waitForText('Waiting for approval');
    await capture(ada, 'paywall-pending');
    await ada.handle.evaluate(({ services }) => services.billing.store.approvePendingPurchase());
    await ada.frame.getByText('Pro is on. Thank you!').click();
    await capture(ada, 'settings-trial');

    await ada.handle.evaluate(({ services }) => services.billing.store.renewSubscription());
    await ada.waitForText(/^Renews/);
    await capture(ada, 'settings-renewing');
    await ada.handle.evaluate(({ services }) => services.billing.store.expireSubscription());
    await ada.waitForText(/^Pro ended/);
    await capture(ada, 'settings-lapsed');

    await ada.press('Back');
    await ada.press('Connections');
    await ada.press('Insights');
    await ada.press(/^Monthly/);
    await capture(ada, 'paywall-feature');
    await ada.handle.evaluate(({ services }) => {
      services.billing.store.purchaseOutcome = 'purchased';
    });
    await ada.press('Subscribe monthly');
    await ada.waitForText('Pro is on. Thank you!');
    await capture(ada, 'purchased');
    await ada.handle.evaluate(({ services }) => services.billing.store.refundSubscription());

    await ada.handle.evaluate(({ services }) => services.billing.setPlatform('android'));
    await ada.seed();
    await ada.press('Profile');
    await ada.press('Settings');
    await ada.press(/^Get Pro/);
    await capture(ada, 'paywall-android');
  },
};
