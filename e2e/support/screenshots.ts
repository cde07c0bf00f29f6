import { expect, type Page } from '@playwright/test';

const SMALL_VIEWPORT = { width: 320, height: 568 };

async function saveScreenshot(page: Page, fileName: string) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
  await expect(
    page.locator('.maplibregl-map[aria-busy="true"]:visible'),
  ).toHaveCount(0);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

/** Writes `screenshots/NAME.light.png`, `.dark.png` and, at 320×568, `.small.png`. */
export async function captureState(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  await saveScreenshot(page, `${name}.light`);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${name}.dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(SMALL_VIEWPORT);
  await saveScreenshot(page, `${name}.small`);
  await page.setViewportSize(viewport);
}
