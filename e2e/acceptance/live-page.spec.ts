import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { expectLiveStatus } from '../support/live-page';
import {
  showLivePageState,
  STATE_URL_PATTERN,
} from '../support/live-page-states';
import { startSharedJourney } from '../support/shared-journey';

test('an alert reaches the live region within one poll interval', async ({
  page,
  account,
  devApi,
}) => {
  await page.clock.install();
  const journey = await showLivePageState(
    { page, account, devApi },
    'outside-region',
  );
  const liveRegion = await page.getByRole('status').elementHandle();

  await journey.sendCommand('alert');
  await page.clock.fastForward(10_000);

  await expect
    .poll(() => liveRegion?.textContent())
    .toContain('Maya may need help');
});

test('the page refreshes when the viewer returns to its tab', async ({
  page,
  account,
  devApi,
}) => {
  await page.clock.install();
  const journey = await showLivePageState(
    { page, account, devApi },
    'outside-region',
  );
  const lastScheduledPoll = page.waitForResponse(STATE_URL_PATTERN);
  await page.clock.pauseAt(Date.now() + 60_000);
  await lastScheduledPoll;

  await journey.sendCommand('alert');

  await expectLiveStatus(page, 'Alert');
});

test('the tab title and icon follow the state', async ({
  page,
  account,
  devApi,
}) => {
  const journey = await showLivePageState(
    { page, account, devApi },
    'outside-region',
  );
  await expect(page).toHaveTitle('On the way · Maya is heading home');

  await journey.sendCommand('alert');
  await expectLiveStatus(page, 'Alert');

  await expect(page).toHaveTitle('Alert · Maya may need help');
  await expect(page.locator('link[rel="icon"]')).toHaveAttribute(
    'href',
    /DC2626/,
  );
});

test('an open page keeps nothing of a journey that ends', async ({
  page,
  account,
  devApi,
}) => {
  const journey = await showLivePageState(
    { page, account, devApi },
    'alert-off-route',
  );

  await journey.sendCommand('cancel');
  await expectLiveStatus(page, 'Journey ended');

  await expect(page.locator('body')).toHaveText('Journey ended');
  await expect(page).toHaveTitle('Journey ended');
  await expect(page.locator('canvas, a')).toHaveCount(0);
});

test('an alert stays on the page while the server fails', async ({
  page,
  account,
  devApi,
}) => {
  await showLivePageState({ page, account, devApi }, 'no-webgl');

  await page.route(STATE_URL_PATTERN, route => route.fulfill({ status: 502 }));

  await expectLiveStatus(page, /Maya may need help.*This page isn't updating/);
});

test('"Try again" loads the journey after a failed first poll', async ({
  page,
  account,
  devApi,
}) => {
  await page.clock.install();
  await showLivePageState({ page, account, devApi }, 'unreachable');
  const lastScheduledPoll = page.waitForEvent('requestfailed');
  await page.clock.pauseAt(Date.now() + 60_000);
  await lastScheduledPoll;
  await page.unroute(STATE_URL_PATTERN);

  await pressButton(page, 'Try again');

  await expect(page.getByRole('status')).toContainText('On the way');
});

test("a position's age ignores the viewer's wrong clock", async ({
  page,
  account,
  devApi,
}) => {
  await page.clock.setSystemTime('2001-01-01');

  await showLivePageState({ page, account, devApi }, 'stale-position');

  await expect(page.getByText(/^Updated \d min ago$/)).toBeVisible();
});

test('an alert offers a call to the traveller', async ({
  page,
  account,
  devApi,
}) => {
  await showLivePageState({ page, account, devApi }, 'no-webgl');

  await expect(page.getByRole('link', { name: 'Call Maya' })).toHaveAttribute(
    'href',
    `tel:${account.phoneNumber}`,
  );
});

test('an alert says when its position is stale', async ({
  page,
  account,
  devApi,
}) => {
  await showLivePageState({ page, account, devApi }, 'alert-no-signal');

  await expect(page.getByText('Maya may have moved since then')).toBeVisible();
});

test('the coordinates can be copied', async ({
  page,
  context,
  account,
  devApi,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await showLivePageState({ page, account, devApi }, 'outside-region');

  await pressButton(page, 'Copy coordinates');

  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^-41\.\d{5}, 174\.\d{5}$/,
  );
});

test('markup in a name stays text', async ({ page, account, devApi }) => {
  const { shareUrl } = await startSharedJourney(account, devApi, {
    travellerName: '<b>Maya</b>',
    destination: { label: '<i>Fish &amp; Chips</i>' },
  });

  await page.goto(shareUrl);

  await expect(page.getByRole('heading')).toHaveText(
    '<b>Maya</b> is heading to <i>Fish &amp; Chips</i>',
  );
});

test('the page and its map request nothing from another origin', async ({
  page,
  account,
  devApi,
  serverUrl,
}) => {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await showLivePageState({ page, account, devApi }, 'alert-off-route');

  expect([...origins]).toEqual([serverUrl]);
});

test('the page breaks no rule of its content security policy', async ({
  page,
  account,
  devApi,
}) => {
  await showLivePageState({ page, account, devApi }, 'taxi');

  const errors = (await page.consoleMessages()).filter(
    message => message.type() === 'error',
  );
  expect(errors.map(message => message.text())).toEqual([]);
});

test.describe('for a viewer in New York', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/New_York' });

  test.beforeEach(({ page, account, devApi }) =>
    showLivePageState({ page, account, devApi }, 'outside-region'),
  );

  test('times and distances follow the locale', async ({ page }) => {
    await expect(page.getByRole('definition')).toHaveText([
      /^\d+:\d\d\s[AP]M$/,
      /^0\.\d mi$/,
      '64%',
    ]);
  });

  test("the page says that its times are the traveller's", async ({ page }) => {
    await expect(page.getByText('Times are local to Maya')).toBeVisible();
  });
});
