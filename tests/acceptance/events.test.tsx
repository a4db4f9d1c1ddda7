import { createAppWorld } from '../support/app-world';
import { EXPO_BANNER_LABEL, joinExpoRoom, launchAtExpoDay } from '../support/event-phone';
import { swapCardsOnScreen } from '../support/exchange-actions';

it('check 4: an exchange during Event Mode is tagged "Expo Day" and listed in the directory', async () => {
  const world = createAppWorld();
  const ada = await world.launchApp('Ada Okafor', { isPro: true });
  const ben = await world.launchApp('Ben Lindqvist');
  await ada.press('Event Mode');
  await ada.press('New event');
  await ada.fill('Event name', 'Expo Day');
  await ada.press('Start event');
  await ada.press('Back');
  await ada.press('Back');

  await swapCardsOnScreen(world, ada, ben, 'Ben Lindqvist');

  expect(await ada.readRecords('connections')).toMatchObject([
    { peerUserId: 'ben', tags: ['Expo Day'] },
  ]);
  expect(await ben.readRecords('connections')).toMatchObject([{ peerUserId: 'ada', tags: [] }]);
  await ada.press('Back');
  await ada.press('Event Mode');
  await ada.press('Expo Day');
  expect(ada.screen.getByRole('tab', { name: 'Directory' })).toBeSelected();
  expect(ada.screen.getByText('Ben Lindqvist')).toBeOnTheScreen();
});

it('check 12: in airplane mode the room shows the offline message and the directory', async () => {
  const { ada } = await launchAtExpoDay();
  await joinExpoRoom(ada);
  await ada.close();
  ada.fakes.networkStatus.setMode('offline');
  await ada.open();

  await ada.press(EXPO_BANNER_LABEL);
  await ada.press('Live room');

  expect(ada.screen.getByText('Offline — directory still available')).toBeOnTheScreen();
  expect(ada.screen.getByText('Ivo Tarn')).toBeOnTheScreen();
  expect(ada.screen.getByText('Maya Chen')).toBeOnTheScreen();
  expect(ada.screen.queryByText('Noor Haddad')).toBeNull();
});
