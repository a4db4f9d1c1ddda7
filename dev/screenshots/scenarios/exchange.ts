import { jumpClock } from '../../browser/world-driver';
import type { Scenario } from '../scenario';

const LONG_NAME = 'Maximiliana Wolfeschlegelstein-Hausenberger 山田 🚀';

export const scenario: Scenario = {
  phoneCount: 2,
  async run({ page, getPhone, capture }) {
    const ada = getPhone(0);
    const ben = getPhone(1);
    await ada.handle.evaluate(({ fakes }) => {
      fakes.bluetoothCentral.permission.status = 'undetermined';
    });
    await ada.seed({ hasPhoto: true, card: { headline: 'Robotics engineer' } });
    await ben.seed({
      hasPhoto: true,
      card: { themeId: 'lagoon', headline: 'Product designer', emails: ['ben@example.com'] },
    });

    await capture(ada, 'home-off');
    await ada.press(/^Discoverable/);
    await capture(ada, 'permission');
    await ada.press('Continue');
    await capture(ada, 'home-searching');
    await ben.press(/^Discoverable/);
    await ada.waitForText('1 person nearby');
    await capture(ada, 'one-bubble');

    await ada.press('Ben Lindqvist');
    await capture(ada, 'scan-confirm');
    await ada.scanText('https://example.com/menu');
    await capture(ada, 'foreign-code');
    await ben.press('Show my code');
    await ben.waitForText('Just swapped');
    await ben.frame.getByRole('alert').getByTestId('avatar-photo').waitFor();
    await capture(ben, 'card-arrived');
    await capture(ada, 'connection');
    await ada.press('Back');

    await ada.press('Scan a code');
    await ada.waitForText('You get their card, and they get yours.');
    await capture(ada, 'scanned-exchange');
    await ada.press('Swap cards with Ben Lindqvist');
    await ada.waitForText('Product designer');

    await ben.seed({ card: { headline: 'Head of design', company: 'Fjord Studio' } });
    await ben.press('Turn on and show my code');
    await capture(ben, 'my-code');
    await ada.waitForText(/^Card updated/);
    await capture(ada, 'card-updated');
    await ben.handle.evaluate(({ fakes }) => fakes.bluetooth.setPoweredOn(false));
    await capture(ben, 'code-bluetooth-off');
    await ben.press('Back');
    await capture(ben, 'home-bluetooth-off');

    // A reinstall: the same account with a new identity key.
    await ben.handle.evaluate(({ fakes: { bluetooth, disk } }) => {
      bluetooth.setPoweredOn(true);
      for (const key of [...disk.entries.keys()]) {
        if (key.includes('/identities/')) disk.entries.delete(key);
      }
    });
    await ben.seed();
    await ben.press('Turn on and show my code');
    await ada.press('Back');
    await ada.press('Ben Lindqvist, already a connection');
    await ada.waitForText('Is this the same person?');
    await capture(ada, 'key-change');
    await ada.press('Review new card');
    await capture(ada, 'key-change-review');
    await ada.press('Replace saved card');

    await ada.press('Block');
    await capture(ada, 'block');
    await ada.press('Block');
    await ada.waitForText('Ben Lindqvist is blocked');
    await ada.seed();
    await ada.press('Profile');
    await ada.press('Settings');
    await ada.press(/^Blocked people/);
    await capture(ada, 'blocked-people');
    await ada.press(/^Ben Lindqvist/);
    await capture(ada, 'blocked-menu');
    await ada.press('Unblock');
    await capture(ada, 'blocked-empty');

    await ben.seed({ card: { displayName: LONG_NAME } });
    await ben.press(/^Discoverable/);
    await ada.seed();
    await ada.press('Turn on and show my code');
    await ada.press('Invite');
    await ada.press('Back');
    await ada.waitForText(LONG_NAME);
    await capture(ada, 'long-name-bubble');
    await ben.handle.evaluate(({ fakes }) => fakes.bluetooth.setInRange(false));
    await ada.press(`${LONG_NAME}, already a connection`);
    await ben.press('Show my code');
    await ada.waitForText('Swapping cards…');
    await capture(ada, 'swapping');
    await jumpClock(page, 15_000);
    await capture(ada, 'timeout');
  },
};
