import { defineConfig } from 'vitest/config';

// Not at the root, where it would run once more than the projects need.
const DATABASE_SETUP = 'test/support/global-setup.ts';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 20 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{src,dev,test,live-page}/**/*.test.{ts,tsx}'],
          exclude: ['test/{gateway,faults}/**'],
          globalSetup: [DATABASE_SETUP],
          // Each test has its own app and database, so files can share loaded modules.
          isolate: false,
        },
      },
      {
        extends: true,
        test: {
          name: 'gateway',
          include: ['test/gateway/**/*.test.ts'],
          globalSetup: [DATABASE_SETUP],
        },
      },
      {
        extends: true,
        test: {
          name: 'faults',
          include: ['test/faults/**/*.test.ts'],
          globalSetup: [DATABASE_SETUP, 'test/faults/build-server.ts'],
          testTimeout: 300_000,
          expect: { poll: { timeout: 180_000, interval: 50 } },
          fileParallelism: false,
        },
      },
    ],
  },
});
