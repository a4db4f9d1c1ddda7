import { defineConfig } from 'vitest/config';

const TIMEOUTS = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{apps,packages,dev}/**/*.test.ts', 'tests/core/*.test.ts'],
          ...TIMEOUTS,
        },
      },
      { test: { name: 'client', include: ['tests/client/**/*.test.ts'], ...TIMEOUTS } },
      { test: { name: 'build', include: ['tests/build/**/*.test.ts'], ...TIMEOUTS } },
      {
        test: {
          name: 'firebase',
          include: ['tests/firebase/**/*.test.ts'],
          setupFiles: ['tests/firebase/support/set-emulator-environment.ts'],
          fileParallelism: false,
          ...TIMEOUTS,
        },
      },
      {
        test: {
          name: 'browser',
          include: ['tests/browser/**/*.test.ts'],
          fileParallelism: false,
          testTimeout: 180_000,
          hookTimeout: 180_000,
        },
      },
    ],
  },
});
