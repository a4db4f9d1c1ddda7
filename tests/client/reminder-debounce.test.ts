import { HOUR_MS, SECOND_MS } from '@wellmet/core';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { buildReminder } from '@wellmet/dev/sample-data/sample-reminders';
import { expect, it, vi } from 'vitest';
import { INES, START_MS, startReminderPhone } from '../support/reminder-phone';

const startWithReminder = () =>
  startReminderPhone({ reminders: [buildReminder(INES.id, START_MS + HOUR_MS)] });

it('applies a change of name without the debounce when the app leaves the foreground', async () => {
  const { clock, phone, notifications } = await startWithReminder();
  await phone.account.records.connections.save(buildConnection('Ines Silva', { id: INES.id }));
  phone.fakes.appLifecycle.setState('background');
  await clock.advance(0);
  expect(await notifications.getPending()).toMatchObject([{ title: 'Follow up with Ines Silva' }]);
});

it('reconciles once for consecutive changes of connections', async () => {
  const { clock, phone, notifications } = await startWithReminder();
  const getPending = vi.spyOn(notifications, 'getPending');
  for (const displayName of ['Ben', 'Cleo']) {
    await phone.account.records.connections.save(buildConnection(displayName));
    await clock.advance(0);
  }
  await clock.advance(SECOND_MS);
  expect(getPending).toHaveBeenCalledOnce();
});
