import {
  createChimeNight,
  createPebblePuzzle,
  createPond,
  createSandGarden,
  createStreamPuzzle,
  getFieldDirection,
  getPointOnCircle,
  solvePebbleJars,
  TILE_SIDE_COUNT,
  type FieldPoint,
} from '@wellmet/core';
import {
  SAVED_CHIME_NIGHT,
  SAVED_PEBBLE_PUZZLE,
  SAVED_POND,
  SAVED_SAND_GARDEN,
  SAVED_STREAM_PUZZLE,
} from '@wellmet/mobile/src/client/games/saved-games';
import { dragOnField, storeGames } from '../../browser/game-driver';
import type { PhoneDriver } from '../../browser/phone-driver';
import type { Scenario } from '../scenario';

type Capture = (name: string) => Promise<void>;

const SEED = 7;
const GARDEN = createSandGarden(SEED, 3);
const PEBBLE_PUZZLE = createPebblePuzzle(SEED, 13);
const STREAM_PUZZLE = createStreamPuzzle(SEED, 10);
const NIGHT = createChimeNight(SEED, 2);
const POND = createPondInProgress();

/** Every pad but the first has its leaf, and the first leaf floats one ripple from its pad. */
function createPondInProgress() {
  const pond = createPond(SEED, 6);
  const leaves = pond.leaves.map((leaf, index) => {
    const pad = pond.pads[index];
    if (index > 0 || !pad) return { ...leaf, padIndex: index };
    const direction = getFieldDirection(pad, leaf);
    return { ...leaf, x: pad.x + direction.x * 70, y: pad.y + direction.y * 70 };
  });
  return { ...pond, leaves };
}

async function playSandRaking(phone: PhoneDriver, capture: Capture) {
  const rakeThrough = (points: FieldPoint[]) => dragOnField(phone, points, { rimWidth: 9 });
  await capture('sand-new');
  const wave = Array.from({ length: 28 }, (_, index) => ({
    x: 180 + 130 * Math.sin(index / 3),
    y: index * 20,
  }));
  await rakeThrough(wave);
  for (const stone of GARDEN.stones) await rakeThrough(stone.markers);
  await capture('sand-raked');
  for (const leaf of GARDEN.leaves) await rakeThrough([leaf]);
  await capture('sand-complete');
  await phone.press('Next garden');
}

async function playPondRings(phone: PhoneDriver, capture: Capture) {
  const [pad] = POND.pads;
  const [leaf] = POND.leaves;
  if (!pad || !leaf) throw new Error('POND has no pad or no leaf');
  const tapPoint = getPointOnCircle(leaf, 35, Math.atan2(leaf.y - pad.y, leaf.x - pad.x));
  await dragOnField(phone, [tapPoint]);
  await dragOnField(phone, [tapPoint]);
  await capture('pond-ripple');
  await phone.waitForText('Next pond');
  await capture('pond-complete');
  await phone.press('Next pond');
  await capture('pond-new');
  await phone.press('Pause');
  await capture('paused');
  await phone.press('Resume');
}

async function playPebbleSorting(phone: PhoneDriver, capture: Capture) {
  const pressJar = (jarIndex: number) => phone.press(new RegExp(`^Jar ${jarIndex + 1}\\b`));
  for (const [index, move] of (solvePebbleJars(PEBBLE_PUZZLE.jars) ?? []).entries()) {
    await pressJar(move.fromIndex);
    if (index === 14) await capture('pebbles-lifted');
    await pressJar(move.toIndex);
  }
  await capture('pebbles-complete');
  await phone.press('Next shelf');
  await phone.press('Show a hint');
  await capture('pebbles-hint');
}

async function playTurningStreams(phone: PhoneDriver, capture: Capture) {
  const tileButtons = phone.frame.getByRole('button', { name: /^Row / });
  for (const [index, tile] of STREAM_PUZZLE.tiles.entries()) {
    const turnCount = (TILE_SIDE_COUNT - tile.quarterTurns) % TILE_SIDE_COUNT;
    for (let turnIndex = 0; turnIndex < turnCount; turnIndex += 1)
      await tileButtons.nth(index).click();
    if (index === 30) await capture('streams-flowing');
  }
  await capture('streams-complete');
  await phone.press('Next meadow');
  await capture('streams-new');
}

async function playChimeFinder(phone: PhoneDriver, capture: Capture) {
  const setRoll = (rollDegrees: number) =>
    phone.handle.evaluate(
      ({ fakes }, degrees) => void (fakes.motionSensor.rollDegrees = degrees),
      rollDegrees,
    );
  await capture('chimes-prompt');
  await phone.press('Start listening');
  await capture('chimes-new');
  await setRoll(-12);
  await capture('chimes-tilted');
  await setRoll(0);
  for (const [index, chime] of NIGHT.chimes.entries()) {
    await dragOnField(phone, [chime], {
      waitBeforeRelease: () => phone.waitForText(new RegExp(` ${index + 1} of `)),
    });
    if (index === 1) await capture('chimes-found');
  }
  await capture('chimes-complete');
}

const PLAYERS_BY_TITLE = {
  'Sand Raking': playSandRaking,
  'Pond Rings': playPondRings,
  'Pebble Sorting': playPebbleSorting,
  'Turning Streams': playTurningStreams,
  'Chime Finder': playChimeFinder,
};

export const scenario: Scenario = {
  phoneCount: 1,
  async run({ getPhone, capture }) {
    const ada = getPhone(0);
    await ada.seed();
    await ada.press('Arcade');
    await capture(ada, 'tiles');
    await ada.scrollToText('With someone nearby');
    await capture(ada, 'locked-tiles');

    await storeGames(ada, {
      [SAVED_SAND_GARDEN.localValue.name]: GARDEN,
      [SAVED_POND.localValue.name]: POND,
      [SAVED_PEBBLE_PUZZLE.localValue.name]: PEBBLE_PUZZLE,
      [SAVED_STREAM_PUZZLE.localValue.name]: STREAM_PUZZLE,
      [SAVED_CHIME_NIGHT.localValue.name]: NIGHT,
    });
    await ada.seed({ isPro: true });
    await ada.press('Arcade');
    for (const [title, playGame] of Object.entries(PLAYERS_BY_TITLE)) {
      await ada.press(title);
      await playGame(ada, (name) => capture(ada, name));
      await ada.press('Back');
    }
  },
};
