// Inherited by the workers, so that expected dates and times do not depend on the computer.
Object.assign(process.env, { TZ: 'UTC', LC_ALL: 'en_US.UTF-8' });

const BABEL_TRANSFORM = [
  'babel-jest',
  { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform: 'ios' } },
];

/** Prefixes of the packages that are published as Flow, JSX or worklets. */
const BABEL_PACKAGES = ['react-native', '@react-native', 'expo', '@expo', '@shopify/flash-list'];
/** Prefixes of the packages that are published as plain ES modules. */
const ES_MODULE_PACKAGES = [
  '@react-navigation',
  'standard-navigation',
  '@noble',
  '@exodus',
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
  transform: {
    [`/node_modules/(${ES_MODULE_PACKAGES.join('|')})/.*\\.m?js$`]:
      '<rootDir>/tests/support/esbuild-transformer.js',
    '\\.[jt]sx?$': BABEL_TRANSFORM,
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${[...BABEL_PACKAGES, ...ES_MODULE_PACKAGES].join('|')}))`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // Jest's default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  testTimeout: 180_000,
};
