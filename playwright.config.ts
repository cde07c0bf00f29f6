import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  // Each worker has its own server, since a test can advance the server's clock.
  workers: 2,
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
      // Without a GPU, software compositing is faster. Phones do not hint fonts.
      args: ['--disable-gpu-compositing', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
});
