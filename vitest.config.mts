import { defineConfig } from 'vitest/config';

// Inherited by the workers. A test of another time zone sets its own.
process.env.TZ = 'UTC';

const TIMEOUTS = { testTimeout: 120_000, hookTimeout: 120_000 };

/** These files share imported modules, which hold no state. Importing takes longer than testing. */
const IN_MEMORY = { ...TIMEOUTS, isolate: false };
/** These files share one set of servers. */
const ON_SERVERS = { ...TIMEOUTS, fileParallelism: false };

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      {
        test: {
          ...IN_MEMORY,
          name: 'unit',
          include: ['{apps,packages,dev}/**/*.test.ts', 'tests/core/*.test.ts'],
        },
      },
      { test: { ...IN_MEMORY, name: 'client', include: ['tests/client/**/*.test.ts'] } },
      { test: { ...IN_MEMORY, name: 'build', include: ['tests/build/**/*.test.ts'] } },
      {
        test: {
          ...ON_SERVERS,
          name: 'firebase',
          include: ['tests/firebase/**/*.test.ts'],
          setupFiles: ['tests/firebase/support/set-emulator-environment.ts'],
        },
      },
      // The first test waits for Metro to build the bundle.
      {
        test: {
          ...ON_SERVERS,
          name: 'browser',
          include: ['tests/browser/**/*.test.ts'],
          testTimeout: 360_000,
          hookTimeout: 360_000,
        },
      },
    ],
  },
});
