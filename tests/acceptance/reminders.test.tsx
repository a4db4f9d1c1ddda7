import { DAY_MS, HOUR_MS, toIsoDateTime } from '@wellmet/core';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { createAppWorld } from '../support/app-world';

const START_MS = Date.parse('2027-01-11T10:00');

async function openConnections(isPro: boolean, connections = [buildConnection('Ben Lindqvist')]) {
  const world = createAppWorld({ startMs: START_MS });
  const ada = await world.launchApp('Ada Okafor', { isPro, records: { connections } });
  await ada.press('Connections');
  return { world, ada };
}

it('check 5: a free user who taps "Set reminder" sees the Paywall', async () => {
  const { ada } = await openConnections(false);
  await ada.press('Ben Lindqvist');
  await ada.press('Set reminder');
  expect(ada.screen.getByRole('heading', { name: 'Wellmet Pro' })).toBeOnTheScreen();
});

it('check 6: a reminder set for tomorrow fires a notification and becomes fired', async () => {
  const { world, ada } = await openConnections(true);
  const { deliveryLog } = ada.fakes.localNotifications;
  await ada.press('Ben Lindqvist');
  await ada.press('Set reminder');
  await ada.press('Tomorrow');
  await ada.press('Save reminder');

  await world.advance(23 * HOUR_MS - 1);
  expect(deliveryLog).toEqual([]);
  expect(await ada.readRecords('reminders')).toMatchObject([{ state: 'scheduled' }]);

  await world.advance(1);
  expect(deliveryLog).toMatchObject([{ title: 'Follow up with Ben Lindqvist' }]);
  expect(await ada.readRecords('reminders')).toMatchObject([{ state: 'fired' }]);
});

it('check 7: a connection with no interaction for 31 days appears in Follow up', async () => {
  const buildPerson = (displayName: string, elapsedDays: number) =>
    buildConnection(displayName, {
      metAt: toIsoDateTime(START_MS - 365 * DAY_MS),
      lastInteractionAt: toIsoDateTime(START_MS - elapsedDays * DAY_MS),
    });
  const { ada } = await openConnections(true, [
    buildPerson('Ben Lindqvist', 31),
    buildPerson('Cleo Tanaka', 29),
  ]);
  await ada.press('Insights');
  expect(ada.screen.getByRole('heading', { name: 'Follow up' })).toBeOnTheScreen();
  expect(ada.screen.getByRole('button', { name: 'Ben Lindqvist' })).toHaveTextContent(
    /Quiet for 31 days/,
  );
  expect(ada.screen.queryByText('Cleo Tanaka')).toBeNull();
});
