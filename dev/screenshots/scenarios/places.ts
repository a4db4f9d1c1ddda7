import type { PhoneDriver } from '../../browser/phone-driver';
import { GOOD_RECEPTION, type FakeLocationState } from '../../fakes/fake-geolocation';
import {
  buildPlace,
  buildReceivedPlace,
  getPositionNorthOfStart,
} from '../../sample-data/sample-places';
import type { Scenario } from '../scenario';

const LONG_NAME = 'Livraria e Cafetaria do Miradouro de São Pedro de Alcântara 本屋 📚 مكتبة';
const PLACES = [
  buildPlace('Jardim da Estrela', { category: 'outdoors', note: 'Quiet before nine.' }),
  buildPlace('Taberna do Mar', { category: 'food', note: 'Sardine nigiri. Book ahead.' }),
  buildPlace('Tile Museum', { category: 'culture' }),
  buildPlace(LONG_NAME, { category: 'shop' }),
  buildReceivedPlace('Café Lumen', getPositionNorthOfStart(40)),
  buildReceivedPlace('Rooftop at the Arch', {
    ...getPositionNorthOfStart(120),
    category: 'drinks',
  }),
  buildReceivedPlace('Second Home', { ...getPositionNorthOfStart(2_400), category: 'work' }),
];

function setReception(phone: PhoneDriver, changes: Partial<FakeLocationState>) {
  return phone.handle.evaluate(({ fakes }, state) => fakes.geolocation.setState(state), {
    ...GOOD_RECEPTION,
    ...changes,
  });
}

export const scenario: Scenario = {
  phoneCount: 1,
  async run({ getPhone, capture }) {
    const ada = getPhone(0);
    await ada.seed();
    await ada.press('Places');
    await capture(ada, 'been-empty');
    await ada.press('Want to go');
    await capture(ada, 'want-to-go-empty');

    await ada.seed({ records: { places: PLACES } });
    await ada.press('Places');
    await capture(ada, 'been');
    await ada.fill('Search places', 'zzz');
    await capture(ada, 'no-results');
    await ada.fill('Search places', 'alcantara');
    await ada.press(LONG_NAME);
    await capture(ada, 'long-name');
    await ada.press('Edit place');
    await capture(ada, 'editor');
    await ada.press('Back');
    await ada.press('Back');
    await ada.press('Clear search');

    await ada.press('Want to go');
    await capture(ada, 'want-to-go');
    await ada.press('Second Home');
    await capture(ada, 'not-visited');
    await ada.press('I’m here');
    await capture(ada, 'out-of-range');
    await ada.press('Not now');
    await ada.press('Back');

    await ada.press('Tag Here');
    await capture(ada, 'tag-here');
    await ada.fill('Name', 'Lumen');
    await ada.press('Café');
    await ada.fill('Private note', 'The cardamom bun is worth the queue.');
    await setReception(ada, { accuracyMeters: 250, delayMs: 3_000 });
    await ada.press('Tag this place');
    await capture(ada, 'checking');
    await ada.waitForText('The signal is too weak');
    await capture(ada, 'poor-fix');
    await setReception(ada, {});
    await ada.press('Try again');
    await capture(ada, 'several-in-range');
    await ada.press(/^Café Lumen/);
    await ada.press('Café Lumen');
    await capture(ada, 'visited');
    await ada.scrollToText('Your private note');
    await capture(ada, 'visited-actions');

    await ada.seed();
    await ada.press('Places');
    await ada.press('Tag Here');
    await ada.fill('Name', 'Rooftop');
    await ada.press('Tag this place');
    await capture(ada, 'moved-to-been');

    await ada.seed();
    await ada.handle.evaluate(({ fakes }) => {
      fakes.geolocation.permission.status = 'blocked';
    });
    await ada.press('Places');
    await ada.press('Tag Here');
    await capture(ada, 'permission-banner');
    await ada.fill('Name', 'Kiosk');
    await ada.press('Tag this place');
    await capture(ada, 'permission-denied');
  },
};
