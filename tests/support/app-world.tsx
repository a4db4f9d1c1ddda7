import { act, render, screen, within } from '@testing-library/react-native';
import type { FakePhone } from '@wellmet/dev/fakes/fake-phone';
import { createFakeWorld } from '@wellmet/dev/fakes/fake-world';
import { createVirtualClock } from '@wellmet/dev/fakes/virtual-clock';
import { seedAccount } from '@wellmet/dev/sample-data/seed-account';
import { App } from '@wellmet/mobile/src/app/App';
import { loadAccountContext } from '@wellmet/mobile/src/client/account/account-context';
import { View } from 'react-native';
import { createNamedPhone, type PhoneOptions } from './phone-options';
import { createUserActions } from './user-actions';

interface AppOptions extends PhoneOptions {
  /** Starts at Sign-in, with empty storage. */
  isSignedOut?: boolean;
  /** Runs after seeding and before launch. */
  configure?(fakes: FakePhone): unknown;
}

/** Whole apps, side by side in one React tree, on one virtual clock, radio and server. */
export function createAppWorld({ startMs }: { startMs?: number } = {}) {
  const world = createFakeWorld(createVirtualClock(startMs));
  const elements = [];
  const { rerender } = render(<View />);

  /** Runs `action`, then lets promises, due timers and renders finish. */
  async function runAction(action: () => unknown) {
    await act(async () => void (await action()));
    await advance(0);
  }

  async function advance(durationMs: number) {
    await act(() => world.clock.advance(durationMs));
    // Effects of the renders above may have started more work.
    await act(() => world.clock.advance(0));
  }

  function setElement(index: number, element) {
    elements[index] = element;
    return runAction(() => rerender(<View>{[...elements]}</View>));
  }

  async function launchApp(displayName: string, options: AppOptions = {}) {
    const { userId, fakes } = createNamedPhone(world, displayName, options);
    const index = elements.push(null) - 1;
    const testID = `phone-${index}`;
    const getScreen = () => within(screen.getByTestId(testID));
    const open = () =>
      setElement(
        index,
        <View key={testID} testID={testID}>
          <App services={fakes} />
        </View>,
      );
    const close = () => setElement(index, null);

    if (!options.isSignedOut) await seedAccount(fakes, options);
    await options.configure?.(fakes);
    await open();

    return {
      userId,
      fakes,
      /** Testing Library's queries, limited to this phone. */
      get screen() {
        return getScreen();
      },
      ...createUserActions(fakes, getScreen, runAction),
      open,
      close,
      async restart() {
        await close();
        await open();
      },
      /** Reads a collection from storage, as the next launch would. */
      async readRecords(collectionName) {
        return (await loadAccountContext(fakes, userId)).records[collectionName].getAll();
      },
    };
  }

  return { ...world, launchApp, advance, runAction };
}
