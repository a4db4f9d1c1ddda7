import type { Scenario } from '../scenario';

export const scenario: Scenario = {
  phoneCount: 1,
  async run({ getPhone, capture }) {
    const ada = getPhone(0);
    await ada.waitForText('Wellmet');
    await capture(ada, 'sign-in');
    await ada.press('I am 18 or older');
    await ada.setNetworkMode('offline');
    await ada.press('Sign in with Apple');
    await capture(ada, 'sign-in-offline');
    await ada.setNetworkMode('online');
    await ada.press('Sign in with Apple');

    await ada.fill('Headline', 'Robotics engineer');
    await ada.fill('Company', 'Northwind Labs');
    await ada.frame
      .getByText('AO', { exact: true })
      .evaluate((element) => element.scrollIntoView(false));
    await capture(ada, 'setup');
    await ada.fill('Personal message', 'Ask me about robots that pick strawberries.');
    await ada.press('Add email');
    await ada.fill('Email', 'ada@example.com');
    await ada.press('Add social');
    await capture(ada, 'add-social');
    await ada.press('LinkedIn');
    await ada.fill('LinkedIn', 'https://www.linkedin.com/in/ada-okafor/');
    await ada.press('Add link');
    await ada.fill('Link', 'ftp://example.com');
    await ada.press('Save');
    await capture(ada, 'invalid-link');
    await ada.fill('Link', 'example.com');
    await ada.press('Lagoon');
    await capture(ada, 'theme');
    await ada.press('Afterglow');
    await ada.press('Save');
    await ada.press('Profile');

    await ada.seed({ hasPhoto: true });
    await ada.press('Profile');
    await capture(ada, 'profile');
    await ada.press('Edit card');
    await ada.fill('Name', 'Maximiliana Wolfeschlegelstein-Hausenberger 山田 🚀');
    await capture(ada, 'long-name');
    await ada.press('Back');
    await capture(ada, 'discard');
    await ada.press('Discard');
    await ada.press('Settings');
    await capture(ada, 'settings');
    await ada.scrollToText('Privacy and safety');
    await capture(ada, 'settings-end');
  },
};
