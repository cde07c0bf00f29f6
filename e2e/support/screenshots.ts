import { expect, type Page } from '@playwright/test';
import { runWithLargeText } from './large-text';
import {
  findInaccessibleControls,
  findOverflowingTexts,
} from './layout-checks';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

/** Waits until no element has moved for several frames, as a sheet does after a resize. */
async function waitForStableLayout(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    let previousLayout = '';
    for (let stableFrameCount = 0; stableFrameCount < 5;) {
      await new Promise(requestAnimationFrame);
      const layout = [...document.querySelectorAll('[dir="auto"]')]
        .map(element => Math.round(element.getBoundingClientRect().top))
        .join();
      stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  });
  await expect(
    page.locator('.maplibregl-map[aria-busy="true"]:visible'),
  ).toHaveCount(0);
}

async function checkLayout(page: Page, name: string) {
  await waitForStableLayout(page);
  expect
    .soft(await findOverflowingTexts(page), `overflowing texts in ${name}`)
    .toEqual([]);
  expect
    .soft(
      await findInaccessibleControls(page),
      `inaccessible controls in ${name}`,
    )
    .toEqual([]);
}

async function saveScreenshot(page: Page, fileName: string) {
  await checkLayout(page, fileName);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

/**
 * Writes `screenshots/NAME.light.png`, `.dark.png`, `.large-text.png`,
 * `.small.png` (320×568) and `.large.png` (430×932). Checks the texts and
 * controls of each.
 */
export async function captureState(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  await saveScreenshot(page, `${name}.light`);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${name}.dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  await runWithLargeText(page, () =>
    saveScreenshot(page, `${name}.large-text`),
  );
  await page.setViewportSize(SMALL_VIEWPORT);
  await saveScreenshot(page, `${name}.small`);
  await runWithLargeText(page, () =>
    checkLayout(page, `${name}, small with large text`),
  );
  await page.setViewportSize(LARGE_VIEWPORT);
  await saveScreenshot(page, `${name}.large`);
  await page.setViewportSize(viewport);
}
