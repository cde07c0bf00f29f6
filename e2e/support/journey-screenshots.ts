import { expect, type Page } from '@playwright/test';
import { captureState } from './screenshots';

const CLOCK_ROUTE = '**/dev/clock/advance';

/** Waits for `text`, then captures the state with the simulator paused, so that all its pictures agree. */
export async function captureJourneyState(
  page: Page,
  name: string,
  text: string | RegExp,
) {
  await expect(
    page.getByText(text).filter({ visible: true }).last(),
  ).toBeVisible();
  await page.route(CLOCK_ROUTE, route => route.abort());
  await captureState(page, name);
  await page.unroute(CLOCK_ROUTE);
}

/** Answers matching requests with status 502 until `page.unrouteAll`. */
export async function failRequests(page: Page, urlPattern: string) {
  await page.route(urlPattern, route => route.fulfill({ status: 502 }));
}

/** Leaves matching requests unanswered until `page.unrouteAll`. */
export async function suspendRequests(page: Page, urlPattern: string) {
  await page.route(urlPattern, () => {});
}
