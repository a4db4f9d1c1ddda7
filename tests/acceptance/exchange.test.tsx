import { createAppWorld } from '../support/app-world';
import { DISCOVERY_MS, openScanConfirm, swapCardsOnScreen } from '../support/exchange-actions';

async function launchPair() {
  const world = createAppWorld();
  const ada = await world.launchApp('Ada Okafor');
  const ben = await world.launchApp('Ben Lindqvist');
  return { world, ada, ben };
}

it('check 1: two discoverable phones list each other within 5 s of a tap and a scan', async () => {
  const { world, ada, ben } = await launchPair();
  await ada.press(/^Discoverable/);
  await ben.press('Turn on and show my code');
  await world.advance(DISCOVERY_MS);

  await ada.press('Ben Lindqvist');
  await ada.scanText(ben.readQrCode());
  await world.advance(5_000);

  for (const phone of [ada, ben]) {
    await phone.press('Back');
    await phone.press('Connections');
  }
  expect(ada.screen.getByText('Ben Lindqvist')).toBeOnTheScreen();
  expect(ben.screen.getByText('Ada Okafor')).toBeOnTheScreen();
  expect(await ada.readRecords('connections')).toMatchObject([{ peerUserId: 'ben' }]);
  expect(await ben.readRecords('connections')).toMatchObject([{ peerUserId: 'ada' }]);
});

it('check 2: another person’s code is refused and creates no connection', async () => {
  const { world, ada, ben } = await launchPair();
  const cleo = await world.launchApp('Cleo Tanaka');
  await cleo.press('Turn on and show my code');
  await openScanConfirm(world, ada, ben, 'Ben Lindqvist');

  await ada.scanText(cleo.readQrCode());
  await world.advance(5_000);

  expect(ada.screen.getByText("Code doesn't match this person")).toBeOnTheScreen();
  for (const phone of [ada, ben, cleo]) expect(await phone.readRecords('connections')).toEqual([]);
});

it('check 3: a repeated exchange adds one meetup and no connection', async () => {
  const { world, ada, ben } = await launchPair();
  await swapCardsOnScreen(world, ada, ben, 'Ben Lindqvist');
  await ada.press('Back');
  await ben.press('Back');

  await swapCardsOnScreen(world, ada, ben, 'Ben Lindqvist, already a connection');

  for (const phone of [ada, ben]) {
    expect(await phone.readRecords('connections')).toHaveLength(1);
    expect(await phone.readRecords('meetups')).toHaveLength(1);
  }
});

it('check 11: a blocked person’s bubble disappears and their exchange fails', async () => {
  const { world, ada, ben } = await launchPair();
  await ada.press(/^Discoverable/);
  await ben.press(/^Discoverable/);
  await world.advance(DISCOVERY_MS);

  await ada.press('Ben Lindqvist');
  await ada.press('Report or block');
  await ada.press('Block');
  await ada.press('Block');
  expect(ada.screen.queryByText('Ben Lindqvist')).toBeNull();
  expect(ada.screen.getByText('No one nearby yet')).toBeOnTheScreen();

  await swapCardsOnScreen(world, ben, ada, 'Ada Okafor');
  expect(ben.screen.getByText('That code has expired')).toBeOnTheScreen();
  for (const phone of [ada, ben]) expect(await phone.readRecords('connections')).toEqual([]);
});
