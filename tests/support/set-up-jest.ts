import { Dimensions } from 'react-native';

// React captures a stack for each element, and Jest's limit of 100 frames slows every render.
Error.stackTraceLimit = 10;

// React Native's mock reports fontScale 2.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// Hermes has no Buffer. If @exodus/bytes finds Node's while it loads, it takes Expo's UTF-8-only
// TextDecoder for Node's and throws.
const nodeBuffer = globalThis.Buffer;
Reflect.deleteProperty(globalThis, 'Buffer');
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

// Jest has no layout engine; with rows of height 0, FlashList renders every item.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 375, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 375, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 375, height: 80 }),
}));

// The app's own timers run on the virtual clock. This holds those of libraries, which would
// otherwise render at arbitrary points of a test.
beforeAll(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
});

afterEach(() => jest.clearAllMocks());
