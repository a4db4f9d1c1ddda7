// Inherited by the workers, so that expected dates and times do not depend on the computer.
Object.assign(process.env, { TZ: 'UTC', LC_ALL: 'en_US.UTF-8' });

const BABEL_TRANSFORM = [
  'babel-jest',
  { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform: 'ios' } },
];

/** Prefixes of the packages that are published as ES modules, Flow or JSX. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@noble',
  '@exodus',
  '@shopify/flash-list',
  'lucide-react-native',
  'firebase',
  '@firebase',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/tests/{acceptance,screens,platform}/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(apps/[^/]+|dev/functions)/dist', '<rootDir>/.cache'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/set-up-jest.ts'],
  transform: { '\\.[jt]sx?$': BABEL_TRANSFORM, '\\.mjs$': BABEL_TRANSFORM },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // Jest's default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  testTimeout: 180_000,
};
