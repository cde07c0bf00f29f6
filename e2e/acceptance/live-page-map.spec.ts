import type { Page } from '@playwright/test';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { expectLiveStatus, refreshLivePage } from '../support/live-page';
import { showLivePageState } from '../support/live-page-states';
import {
  type SharedJourney,
  startSharedJourney,
} from '../support/shared-journey';

function getRecenterButton(page: Page) {
  return page.getByRole('button', { name: 'Recentre' });
}

function getDestinationBox(page: Page) {
  return page.locator('.destination-marker').boundingBox();
}

async function panMap(page: Page) {
  await page.mouse.move(200, 150);
  await page.mouse.down();
  await page.mouse.move(120, 220, { steps: 3 });
  await expect(getRecenterButton(page)).toBeVisible();
  await page.mouse.up();
}

async function showNextPosition(page: Page, journey: SharedJourney) {
  await journey.moveTo(0.55, { accuracyM: 90 });
  const map = page.locator('.maplibregl-map');
  const previousStyle = await map.getAttribute('style');
  await refreshLivePage(page);
  // The style attribute holds the diameter of the accuracy circle.
  await expect(map).not.toHaveAttribute('style', previousStyle!);
}

test('the status renders while the map is still downloading', async ({
  page,
  account,
  devApi,
}) => {
  const { shareUrl } = await startSharedJourney(account, devApi);
  await page.route('**/assets/live-map*', () => {});

  await page.goto(shareUrl);

  await expect(page.getByRole('status')).toContainText('On the way');
  await expect(page.getByText('Loading the map')).toBeVisible();
});

test('the camera follows a new position', async ({ page, account, devApi }) => {
  const journey = await showLivePageState({ page, account, devApi }, 'walking');
  const initialBox = await getDestinationBox(page);

  await showNextPosition(page, journey);

  expect(await getDestinationBox(page)).not.toEqual(initialBox);
});

test('a panned map stays in place when a new position arrives', async ({
  page,
  account,
  devApi,
}) => {
  const journey = await showLivePageState({ page, account, devApi }, 'walking');
  await panMap(page);
  const pannedBox = await getDestinationBox(page);

  await showNextPosition(page, journey);

  expect(await getDestinationBox(page)).toEqual(pannedBox);
});

test('"Recentre" returns the camera to the journey', async ({
  page,
  account,
  devApi,
}) => {
  await showLivePageState({ page, account, devApi }, 'walking');
  const initialBox = await getDestinationBox(page);
  await panMap(page);

  await pressButton(page, 'Recentre');

  await expect.poll(() => getDestinationBox(page)).toEqual(initialBox);
});

test('an alert recentres a panned map', async ({ page, account, devApi }) => {
  const journey = await showLivePageState({ page, account, devApi }, 'walking');
  await panMap(page);

  await journey.sendCommand('alert');
  await expectLiveStatus(page, 'Alert');

  await expect(getRecenterButton(page)).toBeHidden();
  await expect(page.locator('.position-marker.is-alerting')).toBeInViewport();
});

for (const [title, reducedMotion, expectedCount] of [
  ['the marker is animated to a new position', 'no-preference', 1],
  ['the marker is not animated under reduced motion', 'reduce', 0],
] as const) {
  test(title, async ({ page, context, account, devApi }) => {
    const journey = await showLivePageState(
      { page, account, devApi },
      'walking',
    );
    await page.emulateMedia({ reducedMotion });
    const session = await context.newCDPSession(page);
    await session.send('Animation.setPlaybackRate', { playbackRate: 0 });

    await showNextPosition(page, journey);

    const animationCount = await page
      .locator('.position-marker')
      .evaluate(marker => marker.getAnimations().length);
    expect(animationCount).toBe(expectedCount);
  });
}

for (const stateName of ['outside-region', 'no-webgl']) {
  test(`"Open in Maps" links to the shown coordinates in the state ${stateName}`, async ({
    page,
    account,
    devApi,
  }) => {
    await showLivePageState({ page, account, devApi }, stateName);

    const coordinates = await page.getByText(/^-?\d+\.\d{5}, /).innerText();
    const url = await page
      .getByRole('link', { name: 'Open in Maps' })
      .getAttribute('href');

    expect(url).toContain(coordinates.replace(' ', ''));
  });
}

for (const urlPattern of ['**/map/config', '**/map/styles/*']) {
  test(`the map recovers from a failed request for ${urlPattern}`, async ({
    page,
    account,
    devApi,
  }) => {
    await page.route(urlPattern, route => route.abort());
    await showLivePageState({ page, account, devApi }, 'walking');
    await expect(page.getByText("Can't show the map")).toBeVisible();

    await page.unroute(urlPattern);
    await refreshLivePage(page);

    await expect(page.getByText('OpenStreetMap contributors')).toBeVisible();
  });
}
