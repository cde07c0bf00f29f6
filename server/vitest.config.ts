import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 20 } },
    globalSetup: ['test/support/global-setup.ts'],
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{src,dev,test,live-page}/**/*.test.{ts,tsx}'],
          exclude: ['test/{gateway,faults}/**'],
        },
      },
      {
        extends: true,
        test: { name: 'gateway', include: ['test/gateway/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'faults',
          include: ['test/faults/**/*.test.ts'],
          fileParallelism: false,
        },
      },
    ],
  },
});
