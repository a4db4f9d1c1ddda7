import { fillHallAround } from '../../browser/world-driver';
import { createSampleConnections } from '../../sample-data/sample-connections';
import type { Scenario } from '../scenario';

export const scenario: Scenario = {
  phoneCount: 1,
  async run({ getPhone, capture }) {
    const ada = getPhone(0);
    const connections = createSampleConnections(2, Date.now(), 'hall').slice(1);
    await ada.seed({ hasPhoto: true, records: { connections } });
    await ada.press(/^Discoverable/);
    await fillHallAround(ada, 5);
    await capture(ada, 'five');
    await fillHallAround(ada, 60);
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
