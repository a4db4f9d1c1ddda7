import { createSampleConnections } from '../../sample-data/sample-connections';
import type { Scenario } from '../scenario';

export const scenario: Scenario = {
  phoneCount: 1,
  async run({ page, getPhone, capture }) {
    const ada = getPhone(0);

    /** A preview takes 1.7 s of link time, so the clock runs fast while the hall fills. */
    async function fillHall(phoneCount: number) {
      await page.getByLabel('Other people nearby').selectOption(String(phoneCount));
      const timer = await page.evaluate(() =>
        window.setInterval(() => window.previewHost.world.clock.jump(200), 20),
      );
      const lastBubble = ada.frame.getByTestId('peer-bubble').nth(phoneCount - 1);
      await lastBubble.waitFor({ timeout: 120_000 });
      await page.evaluate((timerId) => window.clearInterval(timerId), timer);
    }

    const connections = createSampleConnections(2, Date.now(), 'hall').slice(1);
    await ada.seed({ hasPhoto: true, records: { connections } });
    await ada.press(/^Discoverable/);
    await fillHall(5);
    await capture(ada, 'five');
    await fillHall(60);
    await capture(ada, 'sixty');
    const bubble = ada.frame.getByTestId('peer-bubble').nth(13);
    await bubble.scrollIntoViewIfNeeded();
    await capture(ada, 'sixty-scrolled');
    await bubble.click({ delay: 1_000 });
    await capture(ada, 'bubble-menu');
    await ada.press('Close');
    await ada.fill('Filter by name', 'ma');
    await capture(ada, 'filtered');
    await ada.fill('Filter by name', 'xyz');
    await capture(ada, 'no-match');
  },
};
