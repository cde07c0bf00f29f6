import { type BrowserContext, expect, type Page } from '@playwright/test';

/** Opens `shareUrl` in a new tab, and waits for its first state. */
export async function openLivePage(context: BrowserContext, shareUrl: string) {
  const livePage = await context.newPage();
  await livePage.goto(shareUrl);
  await expect(livePage.getByRole('status')).not.toContainText('Loading');
  return livePage;
}

/** Polls at once, as the page does when the viewer returns to its tab. */
export function refreshLivePage(livePage: Page) {
  return livePage.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}

/** Refreshes `livePage` and expects `text` in its status, heading or notices. */
export async function expectLiveStatus(livePage: Page, text: string | RegExp) {
  await refreshLivePage(livePage);
  await expect(livePage.getByRole('status')).toContainText(text);
}

/** Resolves once the map is drawn, or the page has settled on showing none. */
export function waitForLiveMap(livePage: Page) {
  return expect(livePage.locator('[aria-busy="true"]')).toHaveCount(0);
}

/** Has the effect of the browser's font size setting. */
export function setTextSize(livePage: Page, percentage: number) {
  return livePage.evaluate(
    fontSize =>
      document.documentElement.style.setProperty('font-size', fontSize),
    `${percentage}%`,
  );
}
