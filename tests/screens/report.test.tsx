import { getConnectionId } from '@wellmet/core';
import { SAMPLE_ROOM_ID } from '@wellmet/dev/sample-data/sample-events';
import { EXPO_DAY, joinExpoRoom, launchAtExpoDay } from '../support/event-phone';
import { openScanConfirm } from '../support/exchange-actions';

async function openConnection() {
  const { world, ada } = await launchAtExpoDay();
  await ada.press('Connections');
  await ada.press('Ivo Tarn');
  return { world, ada };
}

async function reportSpam(phone) {
  await phone.press('Report');
  await phone.press('Spam');
  await phone.fill('Details (optional)', 'Sends adverts');
  await phone.press('Send report');
}

it('requires a reason', async () => {
  const { world, ada } = await openConnection();
  await ada.press('Report');
  await ada.press('Send report');
  expect(ada.screen.getByText('Choose a reason.')).toBeOnTheScreen();
  expect(world.server.reports.getCallCount()).toBe(0);
});

it('reports a connection offline, and sends the report when the network returns', async () => {
  const { world, ada } = await openConnection();
  await world.runAction(() => ada.fakes.networkStatus.setMode('offline'));
  await reportSpam(ada);
  expect(ada.screen.getByText('Report saved')).toBeOnTheScreen();

  await world.runAction(() => ada.fakes.networkStatus.setMode('online'));
  expect(world.server.reports.getReports()).toMatchObject([
    { reportedUserId: 'ivo', reason: 'spam', text: 'Sends adverts' },
  ]);
});

it('keeps the text when the report cannot be stored', async () => {
  const { ada } = await openConnection();
  ada.fakes.disk.remainingWriteCount = 0;
  await reportSpam(ada);
  expect(ada.screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
  expect(ada.screen.getByDisplayValue('Sends adverts')).toBeOnTheScreen();
});

it('reports from a room without blocking when the offer is declined', async () => {
  const { world, ada } = await launchAtExpoDay();
  world.server.rooms.saveEntry(SAMPLE_ROOM_ID, { userId: 'zoe', displayName: 'Zoë Weiss' });
  await joinExpoRoom(ada);
  await ada.press('Zoë Weiss');
  await reportSpam(ada);
  await ada.press('Not now');
  expect(world.server.reports.getReports()).toMatchObject([{ reportedUserId: 'zoe' }]);
  expect(ada.screen.getByRole('button', { name: 'Zoë Weiss' })).toBeOnTheScreen();
});

it('reports from a bubble and blocks when the offer is accepted', async () => {
  const { world, ada } = await launchAtExpoDay();
  await openScanConfirm(world, ada, await world.launchApp('Ben Lindqvist'), 'Ben Lindqvist');
  await ada.press('Report or block');
  await reportSpam(ada);
  await ada.press('Block');
  expect(world.server.reports.getReports()).toMatchObject([{ reportedUserId: 'ben' }]);
  expect(ada.screen.getByText('No one nearby yet')).toBeOnTheScreen();
});

it('reports from the blocked list without offering a block', async () => {
  const block = {
    id: getConnectionId('zoe'),
    peerUserId: 'zoe',
    displayName: 'Zoë Weiss',
    createdAt: EXPO_DAY.startAt,
  };
  const { ada } = await launchAtExpoDay({ records: { blocks: [block] } });
  await ada.press('Profile');
  await ada.press('Settings');
  await ada.press(/^Blocked/);
  await ada.press('Zoë Weiss');
  await reportSpam(ada);
  expect(ada.screen.getByText('Report sent. Thank you.')).toBeOnTheScreen();
  expect(ada.screen.queryByText('Not now')).toBeNull();
});
