import { HOUR_MS } from '@wellmet/core';
import { createSampleConnections } from '../../sample-data/sample-connections';
import { buildEvent } from '../../sample-data/sample-events';
import { seedRoom } from '../../sample-data/seed-room';
import type { Scenario } from '../scenario';

export const scenario: Scenario = {
  phoneCount: 2,
  async run({ getPhone, capture }) {
    const [ada, ben] = [getPhone(0), getPhone(1)];
    const event = buildEvent('Expo Day', Date.now() - HOUR_MS);
    const crowd = createSampleConnections(40, Date.now());
    const connections = crowd.slice(0, 14).map((person) => ({
      ...person,
      eventId: event.id,
      metAt: event.startAt,
      metPlace: event.name,
    }));
    await ada.seed({ isPro: true, hasPhoto: true, records: { events: [event], connections } });
    await ben.seed({ isPro: true, hasPhoto: true, card: { themeId: 'lagoon' } });

    await ada.press(/^Event Mode is on/);
    await ada.press('Live room');
    await capture(ada, 'prompt');
    await ada.press('Open a live room');
    await ada.waitForText('No one else is here yet');
    await capture(ada, 'alone');
    await ada.press('Show room code');
    await capture(ada, 'code');
    const code = await ada.frame.getByText(/^\w{5}-\w{5}$/).innerText();

    await ben.press('Event Mode');
    await ben.press('Join with a room code');
    await ben.fill('Room code', 'aaaaa-bbbbb');
    await ben.press('Find room');
    await ben.waitForText(/^No room has that code/);
    await capture(ben, 'code-not-found');
    await ben.press('Scan the code instead');
    await ben.waitForText('Join room');
    await capture(ben, 'scanned');
    await ben.press('Join room');
    await ben.waitForText('Ada Okafor');
    await capture(ben, 'joined');
    await ben.press('Back');
    await ben.press('Back');
    await capture(ben, 'home-banner');

    await seedRoom(code.replace('-', ''), [
      ...crowd.map(({ id, peerUserId = id, cardSnapshot: { displayName } }) => ({
        userId: peerUserId,
        displayName,
      })),
      { userId: 'long-name', displayName: 'Alexandra Wolfeschlegelstein-Hausenberger 山田 🚀' },
    ]);
    await ada.press('Back');
    await ada.waitForText(/^Alexandra/);
    await capture(ada, 'crowd');
    await ada.press(/^Alexandra/);
    await capture(ada, 'person-menu');
    await ada.press('Report');
    await ada.press('Send report');
    await capture(ada, 'report-without-reason');
    await ada.press('Spam');
    await ada.fill('Details (optional)', 'Keeps sending links to a crypto scheme.');
    await ada.scrollToText('Details (optional)');
    await capture(ada, 'report');
    await ada.press('Send report');
    await ada.waitForText('Not now');
    await capture(ada, 'report-block-offer');
    await ada.press('Not now');

    await ada.setNetworkMode('offline');
    await ada.waitForText('Offline — directory still available');
    await capture(ada, 'offline');
    await ada.setNetworkMode('online');
    await ada.fill('Search room', 'ben');
    await capture(ada, 'search-after-recovery');
  },
};
