import { seedAcquaintances } from '../../browser/seed-acquaintances';
import { buildPlace } from '../../sample-data/sample-places';
import type { Scenario } from '../scenario';

export const scenario: Scenario = {
  phoneCount: 2,
  async run({ getPhone, capture }) {
    const [ada, ben] = [getPhone(0), getPhone(1)];
    const place = buildPlace('Jardim da Estrela', {
      category: 'outdoors',
      note: 'Quiet before nine.',
    });
    await seedAcquaintances(ada, ben, { places: [place] });

    await ada.press('Places');
    await ada.press(place.name);
    await capture(ada, 'place');
    await ada.press('Share');
    await ada.fill('Message (optional)', 'Get a coffee at the kiosk and sit by the pond.');
    await capture(ada, 'message');
    await ada.press('Show code');
    await capture(ada, 'code');

    await ben.press('Scan a code');
    await ben.waitForText('Added to Want to go');
    await capture(ben, 'received');
    await ben.press('See my places');
    await capture(ben, 'want-to-go');

    await ada.press('Back');
    await ada.fill('Message (optional)', 'Jazz on Sundays.');
    await ada.press('Show code');
    await ben.press('Scan a code');
    await ben.waitForText('Already in Want to go');
    await capture(ben, 'already-saved');
  },
};
