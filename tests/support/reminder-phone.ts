import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { ARE_NUDGES_ENABLED } from '@wellmet/mobile/src/client/reminders/nudge-settings';
import { createClientWorld } from './client-world';

/** In the local time zone. */
export const START_MS = Date.parse('2027-01-11T10:00');
export const INES = buildConnection('Ines', { metAt: new Date(START_MS).toISOString() });

/** A running phone whose only connection is INES, unless `records` gives others. */
export async function startReminderPhone(
  records = {},
  { isPro = true, areNudgesEnabled = false } = {},
) {
  const world = createClientWorld({ startMs: START_MS });
  const phone = await world.startPhone('Ada Okafor', {
    isPro,
    records: { connections: [INES], ...records },
  });
  await phone.account.localValues.set(ARE_NUDGES_ENABLED, areNudgesEnabled);
  await world.clock.advance(0);

  async function returnToForeground() {
    phone.fakes.appLifecycle.setState('background');
    phone.fakes.appLifecycle.setState('active');
    await world.clock.advance(0);
  }

  return { ...world, phone, notifications: phone.fakes.localNotifications, returnToForeground };
}
