import { act, fireEvent } from '@testing-library/react-native';
import { loadAccountContext } from '@wellmet/mobile/src/client/account/account-context';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createAppWorld } from './app-world';

/** The board is 360 by 540 points, so a touch in points is also in field units. */
const FIELD_LAYOUT = { width: 360, height: 540 };

/** A phone on the Arcade tab, with `game` saved as `savedGame`. */
export async function launchArcade({ savedGame, game, isPro = true } = {}) {
  const world = createAppWorld();
  const loadLocalValues = async (fakes) => (await loadAccountContext(fakes, 'ada')).localValues;
  const phone = await world.launchApp('Ada Okafor', {
    isPro,
    async configure(fakes) {
      if (game) await (await loadLocalValues(fakes)).set(savedGame.localValue, game);
    },
  });
  await phone.press('Arcade');

  return Object.assign(phone, {
    world,
    async openGame(title: string, layout = FIELD_LAYOUT) {
      await phone.press(title);
      await world.runAction(() =>
        fireEvent(phone.screen.getByTestId('game-board'), 'layout', { nativeEvent: { layout } }),
      );
    },
    /** Sends one event, so that a test can hold a finger down; `fireGestureHandler` always lifts it. */
    sendGestureEvent: (
      testId: string,
      callbackName: 'onBegin' | 'onUpdate' | 'onFinalize',
      event = {},
    ) =>
      world.runAction(() =>
        getByGestureTestId(testId).handlers[callbackName]({ velocityX: 0, velocityY: 0, ...event }),
      ),
    /** Needs Jest's fake timers. */
    advanceFrames: (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs)),
    setAppState: (state) => world.runAction(() => phone.fakes.appLifecycle.setState(state)),
    /** What the next launch would restore. */
    readSavedGame: async () => (await loadLocalValues(phone.fakes)).get(savedGame.localValue),
  });
}
