import { createChimeNight, createPond, createSandGarden } from '@wellmet/core';
import {
  SAVED_CHIME_NIGHT,
  SAVED_POND,
  SAVED_SAND_GARDEN,
} from '@wellmet/mobile/src/client/games/saved-games';
import { ChimeFinderScreen } from '@wellmet/mobile/src/app/components/views/arcade/chime-finder/ChimeFinderScreen';
import { impactAsync } from 'expo-haptics';
import { launchArcade } from '../support/arcade-phone';

/** Called for each React commit inside a game's screen. */
const mockOnCommit = jest.fn();

jest.mock('@wellmet/mobile/src/app/components/views/arcade/screens', () => {
  const { Profiler } = jest.requireActual('react');
  const { ARCADE_SCREENS } = jest.requireActual(
    '@wellmet/mobile/src/app/components/views/arcade/screens',
  );
  const profiledEntries = Object.entries(ARCADE_SCREENS).map(([name, GameScreen]) => [
    name,
    (screenProps) => (
      <Profiler id={name} onRender={mockOnCommit}>
        <GameScreen {...screenProps} />
      </Profiler>
    ),
  ]);
  return { ARCADE_SCREENS: Object.fromEntries(profiledEntries) };
});

async function openSandRaking() {
  const game = {
    ...createSandGarden(1, 1),
    stones: [],
    leaves: [{ x: 300, y: 500, radius: 15, isSwept: false }],
  };
  const ada = await launchArcade({ savedGame: SAVED_SAND_GARDEN, game, isPro: false });
  await ada.openGame('Sand Raking', { width: 378, height: 558 });
  return ada;
}

/** One leaf, which a tap at (110, 270) pushes onto the one pad. */
async function openPondRings() {
  const pond = createPond(1, 1);
  const game = {
    ...pond,
    pads: [{ x: 200, y: 270, radius: 30 }],
    leaves: [{ ...pond.leaves[0], x: 140, y: 270 }],
  };
  const ada = await launchArcade({ savedGame: SAVED_POND, game, isPro: false });
  await ada.openGame('Pond Rings');
  return ada;
}

/** One chime, far to the right of the firefly. */
async function openChimeFinder({ hasAccelerometer = true } = {}) {
  const game = {
    ...createChimeNight(1, 1),
    firefly: { x: 60, y: 270 },
    chimes: [{ x: 320, y: 270, radius: 20 }],
  };
  const ada = await launchArcade({ savedGame: SAVED_CHIME_NIGHT, game });
  ada.fakes.motionSensor.hasAccelerometer = hasAccelerometer;
  await ada.openGame('Chime Finder');
  await ada.press('Start listening');
  await ada.world.advance(500);
  return ada;
}

async function tiltPhoneRight(phone) {
  phone.fakes.motionSensor.rollDegrees = 25;
  await phone.world.advance(100);
}

/** As when a tapped notification opens a screen over the game. */
function coverChimeFinder(phone) {
  const { navigation } = phone.screen.UNSAFE_getByType(ChimeFinderScreen).props;
  return phone.world.runAction(() => navigation.navigate('ProfileEdit'));
}

describe('Sand Raking', () => {
  it('draws a furrow without a render while the finger is down', async () => {
    const ada = await openSandRaking();
    mockOnCommit.mockClear();
    for (let x = 9; x <= 279; x += 9) await ada.sendGestureEvent('rake', 'onUpdate', { x, y: 20 });
    expect(mockOnCommit).not.toHaveBeenCalled();
    await ada.sendGestureEvent('rake', 'onFinalize');
    await ada.press('Pause');
    expect((await ada.readSavedGame()).furrows[0].points).toHaveLength(31);
  });

  it('plays the raking loop only while the finger moves', async () => {
    const ada = await openSandRaking();
    await ada.sendGestureEvent('rake', 'onUpdate', { x: 20, y: 20, velocityX: 700 });
    expect(ada.fakes.audioPlayer.getLoopVolume('raking')).toBe(1);
    await ada.world.advance(120);
    expect(ada.fakes.audioPlayer.getLoopVolume('raking')).toBe(0);
  });

  it('turns off the swipe-back gesture', async () => {
    const ada = await openSandRaking();
    const nativeScreens = ada.screen.UNSAFE_getAllByType('RNSScreen');
    expect(nativeScreens.at(-1).props.gestureEnabled).toBe(false);
  });
});

describe('Pond Rings', () => {
  it('blooms a pad when a tap pushes a leaf onto it', async () => {
    const ada = await openPondRings();
    await ada.sendGestureEvent('pond', 'onBegin', { x: 110, y: 270 });
    await ada.advanceFrames(2_000);
    expect(ada.screen.getByText('Pond 1 · 1 of 1 in bloom')).toBeOnTheScreen();
  });

  it('simulates a second of frames without a render', async () => {
    const ada = await openPondRings();
    mockOnCommit.mockClear();
    await ada.sendGestureEvent('pond', 'onBegin', { x: 170, y: 270 });
    await ada.advanceFrames(1_100);
    expect(mockOnCommit).not.toHaveBeenCalled();
    await ada.press('Pause');
    expect((await ada.readSavedGame()).elapsedSeconds).toBeGreaterThan(1);
  });

  it('stays paused after the background state until the user resumes', async () => {
    const ada = await openPondRings();
    await ada.advanceFrames(1_000);
    await ada.setAppState('background');
    await ada.setAppState('active');
    await ada.advanceFrames(3_000);
    await ada.press('Resume');
    await ada.advanceFrames(1_000);
    await ada.press('Back');
    expect((await ada.readSavedGame()).elapsedSeconds).toBeCloseTo(2, 0);
  });
});

describe('Chime Finder', () => {
  it('ignores the silent switch', async () => {
    const ada = await openChimeFinder();
    ada.fakes.audioPlayer.isSilentSwitchOn = true;
    await ada.advanceFrames(300);
    expect(ada.fakes.audioPlayer.getLoopVolume('chimeRight')).toBeGreaterThan(0);
  });

  it('pans a chime on the right to the right channel', async () => {
    const ada = await openChimeFinder();
    await ada.advanceFrames(300);
    expect(['chimeLeft', 'chimeRight'].map(ada.fakes.audioPlayer.getLoopVolume)).toEqual([
      expect.closeTo(0),
      expect.closeTo(0.27),
    ]);
  });

  it('moves the firefly by tilt without a render', async () => {
    const ada = await openChimeFinder();
    mockOnCommit.mockClear();
    await tiltPhoneRight(ada);
    await ada.advanceFrames(1_000);
    expect(mockOnCommit).not.toHaveBeenCalled();
    await ada.press('Pause');
    expect((await ada.readSavedGame()).firefly.x).toBeGreaterThan(160);
  });

  it('is playable by touch on a phone without an accelerometer', async () => {
    const ada = await openChimeFinder({ hasAccelerometer: false });
    await ada.sendGestureEvent('night-sky', 'onBegin', { x: 320, y: 270 });
    await ada.advanceFrames(3_000);
    expect(ada.screen.getByText('You found every chime tonight.')).toBeOnTheScreen();
  });

  it('pulses the haptic aid until the guide is turned off', async () => {
    const ada = await openChimeFinder();
    await ada.advanceFrames(2_500);
    await ada.press('Turn guide off');
    await ada.advanceFrames(2_500);
    expect(impactAsync).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['in the background', (phone) => phone.setAppState('background')],
    ['under another screen', coverChimeFinder],
    ['after leaving', (phone) => phone.press('Back')],
  ])('stops the sensor and the sound %s', async (_, interruptGame) => {
    const ada = await openChimeFinder();
    await ada.advanceFrames(300);
    await interruptGame(ada);
    expect(ada.fakes.motionSensor.getListenerCount()).toBe(0);
    expect(ada.fakes.audioPlayer.getLoopVolume('chimeRight')).toBe(0);
  });
});
