import { seedAcquaintances } from '../../browser/seed-acquaintances';
import { SHORT_CARD } from '../../sample-data/sample-cards';
import { buildConnection, createSampleConnections } from '../../sample-data/sample-connections';
import type { Scenario } from '../scenario';

const REASON =
  'He mapped our whole orchard in a weekend and found the drainage problem that three consultants missed. You two should talk about field tools.';

export const scenario: Scenario = {
  phoneCount: 3,
  async run({ getPhone, capture }) {
    const [ada, ben, cleo] = [getPhone(0), getPhone(1), getPhone(2)];
    const ivo = buildConnection('Ivo Tarn', { card: SHORT_CARD });
    const others = createSampleConnections(3, Date.parse(ivo.metAt));
    await seedAcquaintances(ada, ben, { connections: [ivo, ...others] });
    await cleo.seed();

    await ada.press('Connections');
    await ada.press('Ivo Tarn');
    await ada.press('Recommend');
    await capture(ada, 'form');
    await ada.fill('Reason', REASON);
    await ada.press('Pick who gets it');
    await capture(ada, 'target');
    await ada.press('Ben Lindqvist');
    await ada.scrollToText('Send to');
    await capture(ada, 'form-complete');
    await ada.press('Show code');
    await capture(ada, 'code');

    await cleo.press('Scan a code');
    await cleo.waitForText('This code is meant for someone else');
    await capture(cleo, 'wrong-target');
    await ben.press('Scan a code');
    await ben.waitForText('Vouches for Ivo Tarn');
    await capture(ben, 'scanned');
    await ben.press('Keep recommendation');
    await capture(ben, 'received-list');
    await ben.press('Ivo Tarn. From Ada Okafor');
    await ben.scrollToText('Delete');
    await capture(ben, 'received-actions');
    await ben.press('I’ve met them');
    await capture(ben, 'link');

    await ada.press('Done');
    await ada.scrollToText('Recommendations');
    await capture(ada, 'on-connection');
    await ada.press('Back');
    await ada.press('Recommendations');
    await capture(ada, 'sent-list');
    await ada.press('Ivo Tarn. To Ben Lindqvist');
    await capture(ada, 'sent');
    await ada.press('Back');
    await ada.press('Received');
    await capture(ada, 'received-empty');
  },
};
