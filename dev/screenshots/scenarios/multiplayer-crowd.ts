import type { Scenario } from '../scenario';

export const scenario: Scenario = {
  phoneCount: 1,
  async run({ page, getPhone, capture }) {
    const ada = getPhone(0);
    await ada.seed({ isPro: true });
    await ada.press('Arcade');
    await ada.press('Odd Shape Duel');
    await capture(ada, 'introduction');
    await ada.press('Find players');
    await page.getByLabel('Other people nearby').selectOption('60');
    await ada.frame
      .getByText(/^\d\d people nearby$/)
      .last()
      .waitFor({ timeout: 120_000 });
    await capture(ada, 'players');
    await ada.fill('Filter by name', 'xyz');
    await capture(ada, 'no-match');
    await ada.fill('Filter by name', 'a');
    await capture(ada, 'filtered');

    await ada.press(/^Invite /);
    await ada.handle.evaluate(({ fakes }) => fakes.bluetooth.setPoweredOn(false));
    await ada.waitForText(/^Couldn’t reach/);
    await capture(ada, 'unreachable');
    await ada.press('Close');
    await capture(ada, 'bluetooth-off');
  },
};
