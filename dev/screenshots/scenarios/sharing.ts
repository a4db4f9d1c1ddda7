import { createInviteLink, formatCardVCard } from '@wellmet/core';
import { LONG_CARD, SHORT_CARD } from '../../sample-data/sample-cards';
import type { Scenario } from '../scenario';

export const scenario: Scenario = {
  phoneCount: 1,
  async run({ getPhone, capture }) {
    const ada = getPhone(0);
    await ada.seed({ card: LONG_CARD, hasPhoto: true });
    await ada.press('Profile');
    await capture(ada, 'profile');
    await ada.press('Share');
    await capture(ada, 'share');
    await ada.press('Close');
    await ada.scrollToText('Add to Wallet');
    await capture(ada, 'actions');
    await ada.press('Add to Wallet');
    await capture(ada, 'wallet');
    await ada.press('Close');

    await ada.press('My QR');
    await ada.press('Invite');
    await capture(ada, 'invite-code');
    await ada.setNetworkMode('offline');
    await capture(ada, 'invite-offline');
    await ada.press('No signal? Use Contact');
    await capture(ada, 'contact-code');
    await ada.press(/^What you share/);
    await ada.press(/^Company/);
    await capture(ada, 'fields');
    await ada.scrollToText('Done');
    await capture(ada, 'fields-end');
    await ada.press('Done');
    await ada.press('Add who you met');
    await ada.fill('Name', 'Mei from the robotics stand');
    await capture(ada, 'who-you-met');
    await ada.press('Save connection');
    await capture(ada, 'who-you-met-saved');
    await ada.frame.getByText(/^You met/).waitFor({ state: 'hidden' });

    await ada.handle.evaluate(({ fakes }) => (fakes.cameraPermission.permission.status = 'denied'));
    await ada.press('Scan their code');
    await capture(ada, 'scanner-denied');
    await ada.press('Allow camera');
    await capture(ada, 'scanner');
    await ada.scanText('WIFI:S:Lobby;;');
    await capture(ada, 'scanner-unknown');
    await ada.scanText('https://example.com/mei');
    await capture(ada, 'scanner-link');
    await ada.scanText('https://www.linkedin.com/in/mei-chen?utm_source=share');
    await capture(ada, 'profile-link');
    await ada.press('Back');

    await ada.handle.evaluate(
      ({ fakes }, url) => fakes.linking.receiveUrl(url),
      createInviteLink('https://invite.example.com/', SHORT_CARD),
    );
    await capture(ada, 'invite-link');
    await ada.press('Save connection');
    await ada.frame.getByText('Their card').waitFor({ state: 'hidden' });
    await ada.press('Back');
    await ada.press('My QR');
    await ada.press('Scan their code');
    await ada.press('Turn flashlight on');
    await ada.scanText(formatCardVCard(SHORT_CARD));
    await capture(ada, 'duplicate');
  },
};
