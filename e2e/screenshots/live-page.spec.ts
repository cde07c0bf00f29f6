import type { Page } from '@playwright/test';
import { test } from '../support/fixtures';
import { setTextSize, waitForLiveMap } from '../support/live-page';
import {
  LIVE_PAGE_STATES,
  showLivePageState,
} from '../support/live-page-states';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const DESKTOP = { width: 1280, height: 800 };

const VARIANTS = [
  { name: 'light', viewport: PHONE, colorScheme: 'light', textSize: 100 },
  { name: 'large-text', viewport: PHONE, colorScheme: 'light', textSize: 200 },
  { name: 'small', viewport: SMALL_PHONE, colorScheme: 'light', textSize: 100 },
  {
    name: 'desktop-light',
    viewport: DESKTOP,
    colorScheme: 'light',
    textSize: 100,
  },
  {
    name: 'desktop-dark',
    viewport: DESKTOP,
    colorScheme: 'dark',
    textSize: 100,
  },
  { name: 'dark', viewport: PHONE, colorScheme: 'dark', textSize: 100 },
] as const;

async function waitForPaint(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    // A media change reaches the map after a render and its effect.
    for (let frameCount = 0; frameCount < 4; frameCount++) {
      await new Promise(requestAnimationFrame);
    }
  });
  await waitForLiveMap(page);
}

for (const stateName of Object.keys(LIVE_PAGE_STATES)) {
  test(`live page: ${stateName}`, async ({ page, account, devApi }) => {
    await showLivePageState({ page, account, devApi }, stateName);

    for (const { name, viewport, colorScheme, textSize } of VARIANTS) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await setTextSize(page, textSize);
      await waitForPaint(page);
      await page.screenshot({
        path: `screenshots/live-page-${stateName}.${name}.png`,
        fullPage: true,
      });
    }
  });
}
