import { HOUR_MS } from '@wellmet/core';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { buildEvent, SAMPLE_ROOM_ID } from '@wellmet/dev/sample-data/sample-events';
import { createAppWorld } from './app-world';

export const NOW_MS = Date.parse('2027-03-10T12:00:00Z');
export const EXPO_DAY = buildEvent('Expo Day', NOW_MS - HOUR_MS, { roomId: SAMPLE_ROOM_ID });
export const EXPO_BANNER_LABEL = 'Event Mode is on: Expo Day';

const MET_AT_EXPO = { eventId: EXPO_DAY.id, tags: ['Expo Day'] };
const CONNECTIONS = [
  buildConnection('Ivo Tarn', { ...MET_AT_EXPO, peerUserId: 'ivo', notes: 'Maps glaciers' }),
  buildConnection('Maya Chen', MET_AT_EXPO),
  buildConnection('Noor Haddad'),
];

/** Ada, a Pro user, on Home during Expo Day. She met Ivo and Maya there, and Noor elsewhere. */
export async function launchAtExpoDay(options = {}) {
  const world = createAppWorld({ startMs: NOW_MS });
  const records = { events: [EXPO_DAY], connections: CONNECTIONS };
  const ada = await world.launchApp('Ada Okafor', { isPro: true, records, ...options });
  return { world, ada };
}

/** From Home. */
export async function joinExpoRoom(phone) {
  await phone.press(EXPO_BANNER_LABEL);
  await phone.press('Live room');
  await phone.press('Join room');
}
