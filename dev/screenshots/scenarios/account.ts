import type { Scenario } from '../scenario';

export const scenario: Scenario = {
  phoneCount: 1,
  async run({ getPhone, capture }) {
    const ada = getPhone(0);
    await ada.seed();
    await ada.press('Profile');
    await ada.press('Settings');
    await ada.scrollToText('Account');
    await capture(ada, 'settings');
    await ada.press('Privacy');
    await capture(ada, 'privacy');
    await ada.scrollToText('To Wellmet’s servers');
    await capture(ada, 'privacy-servers');
    await ada.press('Back');
    await ada.press('Sign out');
    await capture(ada, 'sign-out');
    await ada.press('Cancel');

    await ada.press('Delete all data');
    await capture(ada, 'delete');
    await ada.fill('Type DELETE to confirm', 'DELETE');
    await capture(ada, 'delete-confirmed');
    await ada.setNetworkMode('offline');
    await ada.press('Delete everything');
    await capture(ada, 'delete-offline');
    await ada.press('Go back');
    await ada.setNetworkMode('online');
    await ada.press('Delete everything');
    await ada.waitForText('Your data is deleted');
    await capture(ada, 'deleted');
  },
};
