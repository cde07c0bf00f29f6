import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { setTextSize } from '../support/live-page';
import {
  LIVE_PAGE_STATES,
  showLivePageState,
} from '../support/live-page-states';

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Lists the elements that are wider than the window, or narrower than their content. */
function findClippedElements(page: Page) {
  return page
    .locator(':is(main, .map-placeholder) :is(h1, p, li, dt, dd, a, button)')
    .evaluateAll(elements =>
      elements
        .filter(element => {
          const { left, right } = element.getBoundingClientRect();
          return (
            left < 0 ||
            right > window.innerWidth ||
            element.scrollWidth > element.clientWidth + 1
          );
        })
        .map(element => element.outerHTML),
    );
}

for (const stateName of Object.keys(LIVE_PAGE_STATES)) {
  test(`the live page is accessible in the state ${stateName}`, async ({
    page,
    account,
    devApi,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await showLivePageState({ page, account, devApi }, stateName);

    expect.soft(await findSeriousViolations(page), 'light').toEqual([]);
    expect.soft(await findClippedElements(page), '100% text').toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    await setTextSize(page, 200);

    expect.soft(await findSeriousViolations(page), 'dark').toEqual([]);
    expect.soft(await findClippedElements(page), '200% text').toEqual([]);
  });
}
