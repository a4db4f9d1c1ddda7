import { getPositionNorthOfStart } from '@wellmet/dev/sample-data/sample-places';
import { createAppWorld } from '../support/app-world';
import { readQrParts, scanCodes, showPlaceCode, submitTagForm } from '../support/place-actions';

it('check 8: with location denied, Tag Here shows the prompt message and saves no place', async () => {
  const ada = await createAppWorld().launchApp('Ada Okafor');
  Object.assign(ada.fakes.geolocation.permission, { status: 'denied', answer: 'denied' });
  await ada.press('Places');
  await ada.press('Tag Here');
  expect(ada.screen.getByText('Location needed once to confirm')).toBeOnTheScreen();

  await ada.fill('Name', 'Café Lumen');
  await ada.press('Tag this place');
  expect(
    ada.screen.getByRole('heading', { name: 'Location needed once to confirm' }),
  ).toBeOnTheScreen();
  expect(await ada.readRecords('places')).toEqual([]);
});

it('check 9: tagging within 150 m of a received place moves it from Want to go to Been', async () => {
  const world = createAppWorld();
  const ada = await world.launchApp('Ada Okafor', { isPro: true });
  const ben = await world.launchApp('Ben Lindqvist');
  await submitTagForm(ada, 'Café Lumen', 'Private to Ada');
  await showPlaceCode(ada, 'Café Lumen', 'Try the buns.');
  await scanCodes(ben, await readQrParts(world, ada));
  await ben.press('See my places');
  expect(ben.screen.getByRole('tab', { name: 'Want to go' })).toBeSelected();
  expect(ben.screen.getByRole('button', { name: 'Café Lumen' })).toBeOnTheScreen();

  ben.fakes.geolocation.setState(getPositionNorthOfStart(149));
  await submitTagForm(ben, 'Lumen', 'Cash only');
  await ben.press('Done');
  expect(ben.screen.getByRole('tab', { name: 'Been' })).toBeSelected();
  expect(ben.screen.getByRole('button', { name: 'Café Lumen' })).toBeOnTheScreen();
  expect(await ben.readRecords('places')).toMatchObject([
    {
      status: 'been',
      sharedByName: 'Ada Okafor',
      sharedMessage: 'Try the buns.',
      note: 'Cash only',
    },
  ]);
});
