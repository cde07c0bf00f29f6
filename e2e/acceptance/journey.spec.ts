import { getHeading, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  cancelJourney,
  DESTINATION,
  dragMap,
  fillVehicle,
  startJourney,
  submitJourney,
} from '../support/journey-actions';
import { openLivePage } from '../support/live-page';
import { STATE_URL_PATTERN } from '../support/live-page-states';

test('Empty trusted list', async ({ page, phone, account }) => {
  await phone.launch(account, { hasMap: false });

  await pressButton(page, 'Start journey');

  await expect(getHeading(page, 'Add someone you trust')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Start', exact: true }),
  ).toBeDisabled();
});

test('Start a journey', async ({ page, context, phone, account, inbox }) => {
  const person = await account.addTrustedPerson();
  await phone.launch(account, { hasMap: false });

  await startJourney(page);

  expect(await inbox.waitForText(person, 'start')).toContain(DESTINATION);
  const livePage = await openLivePage(
    context,
    await inbox.waitForShareLink(person),
  );
  await expect(livePage.getByText('On the way', { exact: true })).toBeVisible();
});

test('Vehicle details', async ({ page, context, phone, account, inbox }) => {
  const person = await account.addTrustedPerson();
  await phone.launch(account, { hasMap: false });
  await startJourney(page, 'Taxi');
  const livePage = await openLivePage(
    context,
    await inbox.waitForShareLink(person),
  );

  await pressButton(page, /Edit vehicle/);
  await fillVehicle(page);
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: '4821 KLM' })).toBeVisible();
  const nextPoll = await livePage.waitForRequest(STATE_URL_PATTERN);
  await nextPoll.response();
  await livePage.route(STATE_URL_PATTERN, route => route.abort());

  await expect(livePage.getByText('4821 KLM')).toBeVisible();
  await expect(livePage.getByText('White Toyota')).toBeVisible();
});

test('Dragging the sheet up reveals the share button', async ({
  page,
  phone,
  account,
}) => {
  await account.addTrustedPerson();
  await phone.launch(account, { hasMap: false });
  await startJourney(page);

  await page.getByRole('progressbar', { name: 'Journey progress' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 400, { steps: 10 });
  await page.mouse.up();

  await expect(
    page.getByRole('button', { name: 'Share live link' }),
  ).toBeInViewport({ ratio: 1 });
});

test('Delete a journey', async ({ page, context, phone, account, inbox }) => {
  const person = await account.addTrustedPerson();
  await phone.launch(account, { hasMap: false });
  await startJourney(page);
  const shareLink = await inbox.waitForShareLink(person);
  await cancelJourney(page);

  await pressButton(page, new RegExp(DESTINATION));
  await pressButton(page, 'Delete journey');
  await pressButton(page, 'Delete');

  await expect(getHeading(page, 'No journeys yet')).toBeVisible();
  expect((await account.api.get('/journeys')).data).toEqual({ journeys: [] });
  await expect(
    getHeading(await openLivePage(context, shareLink), 'Journey ended'),
  ).toBeVisible();
});

test('A journey to a dropped pin works far outside the region', async ({
  page,
  context,
  phone,
  account,
  inbox,
}) => {
  const person = await account.addTrustedPerson();
  await account.api.patch('/me', { selfieDefault: false });
  await phone.launch(account, { position: { lat: -41.29, lng: 174.78 } });

  await pressButton(page, 'Start journey');
  await pressButton(page, 'Choose on the map');
  await expect(
    page.getByRole('button', { name: 'Use this place' }),
  ).toBeEnabled();
  await Promise.all([
    page.waitForResponse(
      response =>
        response.url().endsWith('/places/reverse') &&
        response.request().postDataJSON()?.lat > -41.29,
    ),
    dragMap(page),
  ]);
  await pressButton(page, 'Use this place');
  await submitJourney(page);
  await expect(page.getByText('No route for this journey')).toBeVisible();

  await phone.skipTime(15);
  const livePage = await openLivePage(
    context,
    await inbox.waitForShareLink(person),
  );
  await expect(livePage.getByText('-41.29000, 174.78000')).toBeVisible();

  await pressButton(page, 'Back to Home');
  await phone.update({ movement: 'followRoute' });
  await phone.skipTime(600);
  await expect(getHeading(page, 'Your people were told')).toBeVisible();
  await expect(getHeading(livePage, 'Journey ended')).toBeVisible();
});
