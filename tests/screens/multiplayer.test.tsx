import { fireEvent } from '@testing-library/react-native';
import { findOddLabel } from '@wellmet/dev/browser/find-odd-label';
import { Keyboard } from 'react-native';
import { createAppWorld } from '../support/app-world';
import { DISCOVERY_MS } from '../support/exchange-actions';
import { DELIVERY_MS, INVITE_MS } from '../support/multiplayer-world';

const COUNTDOWN_MS = 1_800;
const REVEAL_MS = 1_800;

let world: ReturnType<typeof createAppWorld>;
let ada: Awaited<ReturnType<typeof world.launchApp>>;
let ben: typeof ada;

/** Ada ends on the pairing list, and Ben on Home. */
async function openPairing(gameTitle = 'Box Claim', benOptions = { isPro: true }) {
  world = createAppWorld();
  ada = await world.launchApp('Ada Okafor', { isPro: true });
  ben = await world.launchApp('Ben Lindqvist', benOptions);
  await ben.press(/^Discoverable/);
  await ada.press('Arcade');
  await ada.press(gameTitle);
  await ada.press('Find players');
  await world.advance(DISCOVERY_MS);
}

async function inviteBen() {
  await ada.press('Invite Ben Lindqvist');
  await world.advance(INVITE_MS);
}

/** Also delivers the resulting messages. Skips the checks of `press`, which are slow on a board. */
async function pressControl(phone: typeof ada, label: string | RegExp) {
  const [control] = phone.screen.getAllByLabelText(label, { includeHiddenElements: true });
  await world.runAction(() => fireEvent.press(control));
  await world.advance(DELIVERY_MS);
}

async function startGame(gameTitle: string) {
  await openPairing(gameTitle);
  await inviteBen();
  await pressControl(ben, 'Play');
  const nativeEvent = { layout: { width: 343, height: 480 } };
  for (const { screen } of [ada, ben]) {
    await world.runAction(() =>
      fireEvent(screen.getByTestId('game-board'), 'layout', { nativeEvent }),
    );
  }
}

function readShapeLabels(phone: typeof ada): string[] {
  return phone.screen.getAllByLabelText(/^Row \d/).map(({ props }) => props.accessibilityLabel);
}

it('shows the name filter from the first player, so that later players move no row', async () => {
  await openPairing();
  expect(ada.screen.getByLabelText('Filter by name')).toBeOnTheScreen();
});

describe('an invitation', () => {
  it('leaves the keyboard open when it arrives', async () => {
    await openPairing();
    await ada.press('Invite Ben Lindqvist');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await world.advance(INVITE_MS);
    expect(ben.screen.getByText('wants to play Box Claim')).toBeOnTheScreen();
    expect(dismissKeyboard).not.toHaveBeenCalled();
  });

  it('tells its sender about a decline', async () => {
    await openPairing();
    await inviteBen();
    await pressControl(ben, 'Not now');
    expect(ada.screen.getByText('Ben said not now')).toBeOnTheScreen();
  });

  it('lets its recipient block the sender, who then leaves the pairing list', async () => {
    await openPairing();
    await ben.press('Arcade');
    await ben.press('Box Claim');
    await inviteBen();
    await ben.press('Block or report');
    await ben.press('Block');
    await ben.press('Block');
    expect(ben.screen.queryByText('Ada Okafor')).toBeNull();
    expect(ben.screen.getByText('Looking for players…')).toBeOnTheScreen();
  });
});

describe('a free user who accepts', () => {
  beforeEach(async () => {
    await openPairing('Box Claim', { isPro: false });
    await inviteBen();
    await pressControl(ben, 'Play');
  });

  it('sees the Paywall instead of the game', () => {
    expect(ben.screen.getByRole('heading', { name: 'Wellmet Pro' })).toBeOnTheScreen();
  });

  it('is shown to the sender as needing Pro', () => {
    expect(ada.screen.getByText('Ben needs Pro to play')).toBeOnTheScreen();
  });

  it('invites the sender back after subscribing', async () => {
    await ben.press('Start 7-day free trial');
    await world.advance(INVITE_MS);
    await ada.press('Play');
    expect(ada.screen.getByText('Your turn')).toBeOnTheScreen();
  });
});

describe('Box Claim', () => {
  beforeEach(() => startGame('Box Claim'));

  async function drawAllLines() {
    for (let moveCount = 0; moveCount < 49; moveCount += 1) {
      await pressControl(ada.screen.queryByText('Your turn') ? ada : ben, /line: free$/);
    }
  }

  it('is played to the same result on both phones', async () => {
    await drawAllLines();
    expect(ada.screen.getByText('You win!')).toBeOnTheScreen();
    expect(ben.screen.getByText('Ada wins')).toBeOnTheScreen();
    for (const { screen } of [ada, ben]) expect(screen.getByText('12 to 8')).toBeOnTheScreen();
  });

  it('clears the board for a rematch', async () => {
    await drawAllLines();
    await pressControl(ben, 'Rematch');
    await pressControl(ada, 'Accept rematch');
    expect(ben.screen.getByText('20 boxes left')).toBeOnTheScreen();
  });

  it('shows "Opponent left" after the other player confirms leaving', async () => {
    await ben.press('Back');
    await pressControl(ben, 'Leave game');
    expect(ada.screen.getByRole('heading', { name: 'Opponent left' })).toBeOnTheScreen();
  });

  it('replaces an ended game with a newly accepted one', async () => {
    await world.runAction(ada.fakes.bluetooth.dropLinks);
    await ada.press('Done');
    await inviteBen();
    await pressControl(ben, 'Play');
    expect(ben.screen.getByText('Your turn')).toBeOnTheScreen();
    expect(ada.screen.getByText('Ben’s turn')).toBeOnTheScreen();
  });
});

describe('Odd Shape Duel', () => {
  beforeEach(async () => {
    await startGame('Odd Shape Duel');
    await world.advance(COUNTDOWN_MS);
  });

  async function finishDuel() {
    for (const phone of [ada, ben, ben, ada, ben, ben, ben, ben, ben]) {
      await pressControl(phone, findOddLabel(readShapeLabels(phone)));
      await world.advance(REVEAL_MS + COUNTDOWN_MS);
    }
  }

  it('starts again from round 1 after a rematch', async () => {
    await finishDuel();
    await pressControl(ada, 'Rematch');
    await pressControl(ben, 'Accept rematch');
    await world.advance(COUNTDOWN_MS);
    await pressControl(ada, findOddLabel(readShapeLabels(ada)));
    expect(ben.screen.getByText('Round 1 · first to 7')).toBeOnTheScreen();
    expect(ben.screen.getByLabelText('Ada: 1')).toBeOnTheScreen();
  });

  it('is played to the same result on both phones', async () => {
    await finishDuel();
    expect(ben.screen.getByText('You win!')).toBeOnTheScreen();
    expect(ada.screen.getByText('Ben wins')).toBeOnTheScreen();
    for (const { screen } of [ada, ben]) expect(screen.getByText('7 to 2')).toBeOnTheScreen();
  });

  it('allows no second try after a wrong tap', async () => {
    const labels = readShapeLabels(ada);
    const oddLabel = findOddLabel(labels);
    await pressControl(
      ada,
      labels.find((label) => label !== oddLabel),
    );
    await pressControl(ada, oddLabel);
    expect(ada.screen.getByText('Not that one')).toBeOnTheScreen();
  });

  it('plays a different sound on each phone for a point', async () => {
    await pressControl(ada, findOddLabel(readShapeLabels(ada)));
    const lastEffects = [ada, ben].map(({ fakes }) => fakes.audioPlayer.playedEffects.at(-1));
    expect(lastEffects).toEqual(['pointWon', 'pointLost']);
  });

  it('starts no round while a system dialog covers the game', async () => {
    await world.runAction(() => ada.fakes.appLifecycle.setState('inactive'));
    await pressControl(ben, findOddLabel(readShapeLabels(ben)));
    await world.advance(REVEAL_MS + COUNTDOWN_MS);
    expect(ben.screen.getByText(/^Round 2/)).toBeOnTheScreen();
    expect(ada.screen.getByText(/^Round 1/)).toBeOnTheScreen();
  });

  it('shows "Opponent left" after 5 s without a heartbeat', async () => {
    ben.fakes.bluetooth.setStalled(true);
    await world.advance(5_000);
    expect(ada.screen.getByRole('heading', { name: 'Opponent left' })).toBeOnTheScreen();
  });
});
