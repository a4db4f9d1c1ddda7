import {
  SAVED_PEBBLE_PUZZLE,
  SAVED_STREAM_PUZZLE,
} from '@wellmet/mobile/src/client/games/saved-games';
import { launchArcade } from '../support/arcade-phone';

/** Moving the coral pebble from jar 2 to jar 1, then the teal one from jar 3 to jar 2, solves it. */
async function openPebbleSorting() {
  const game = { seed: 1, level: 1, history: [], jars: [[0, 1, 2], [4, 5, 6, 3], [7], []] };
  const ada = await launchArcade({ savedGame: SAVED_PEBBLE_PUZZLE, game, isPro: false });
  await ada.openGame('Pebble Sorting');
  return ada;
}

async function movePebbles(phone, fromNumber: number, toNumber: number) {
  await phone.press(new RegExp(`^Jar ${fromNumber}`));
  await phone.press(new RegExp(`^Jar ${toNumber}`));
}

it.each(['Box Claim', 'Odd Shape Duel', 'Chime Finder'])(
  'shows a free user the Paywall for %s',
  async (title) => {
    const ada = await launchArcade({ isPro: false });
    await ada.press(`${title}, needs Pro`);
    expect(ada.screen.getByRole('heading', { name: 'Wellmet Pro' })).toBeOnTheScreen();
  },
);

it('shows the next shelf on the tile once every jar was sorted', async () => {
  const ada = await openPebbleSorting();
  await movePebbles(ada, 2, 1);
  await movePebbles(ada, 3, 2);
  await ada.press('Next shelf');
  await ada.press('Back');
  expect(ada.screen.getByText('Shelf 2')).toBeOnTheScreen();
});

it('undoes a move that was made before a restart', async () => {
  const ada = await openPebbleSorting();
  await movePebbles(ada, 2, 4);
  await ada.world.advance(1_000);
  await ada.restart();
  await ada.press('Arcade');
  await ada.openGame('Pebble Sorting');
  await ada.press('Undo');
  expect(
    ada.screen.getByLabelText('Jar 2: from the top, coral, teal, teal, teal'),
  ).toBeOnTheScreen();
});

it('names a move as a hint', async () => {
  const ada = await openPebbleSorting();
  await ada.press('Show a hint');
  expect(ada.screen.getByText('Try moving from jar 2 to jar 1.')).toBeOnTheScreen();
});

it('plays a sound for each half of a move', async () => {
  const ada = await openPebbleSorting();
  await movePebbles(ada, 2, 4);
  expect(ada.fakes.audioPlayer.playedEffects).toEqual(['pebbleLifted', 'pebbleDropped']);
});

it('plays no sound while muted', async () => {
  const ada = await openPebbleSorting();
  await ada.press('Turn sound off');
  await movePebbles(ada, 2, 1);
  expect(ada.fakes.audioPlayer.playedEffects).toEqual([]);
});

it('plays no sound while the silent switch is on', async () => {
  const ada = await openPebbleSorting();
  ada.fakes.audioPlayer.isSilentSwitchOn = true;
  await movePebbles(ada, 2, 1);
  expect(ada.fakes.audioPlayer.playedEffects).toEqual([]);
});

it('reports a game that could not be saved', async () => {
  const ada = await openPebbleSorting();
  ada.fakes.disk.remainingWriteCount = 0;
  await ada.press('Pause');
  expect(ada.screen.getByText(/Your game wasn’t saved/)).toBeOnTheScreen();
});

it('tells a screen reader that a turn watered a flower', async () => {
  const tiles = [[1], [0, 2], [3]].map((sides) => ({ sides, quarterTurns: 0 }));
  const game = { seed: 1, level: 1, columnCount: 3, rowCount: 1, springIndex: 0, tiles };
  const ada = await launchArcade({ savedGame: SAVED_STREAM_PUZZLE, game, isPro: false });
  await ada.openGame('Turning Streams');
  await ada.press('Row 1, column 2: dry channel, open up and down');
  expect(ada.screen.getByLabelText('Row 1, column 3: wet flower, open left')).toBeOnTheScreen();
});
