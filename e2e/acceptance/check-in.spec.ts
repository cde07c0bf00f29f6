import type { TrustedPerson } from '../../src/core/api/api.types';
import { getHeading, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  getAlertButton,
  skipToCheckIn,
  startJourney,
  startShortWalk,
  waitForJourneyState,
} from '../support/journey-actions';
import { openLivePage } from '../support/live-page';

let person: TrustedPerson;

test.beforeEach(async ({ phone, account }) => {
  person = await account.addTrustedPerson();
  await phone.launch(account, { hasMap: false });
});

test('Check-in after a stop', async ({
  page,
  context,
  phone,
  account,
  inbox,
}) => {
  await startJourney(page);

  await phone.skipTime(5 * 60 + 20);
  await expect(getHeading(page, 'Are you OK?')).toBeVisible();
  expect((await phone.getState()).ring).not.toBeNull();
  await waitForJourneyState(account, 'checkInPending');
  await pressButton(page, "I'm OK");

  await waitForJourneyState(account, 'active');
  const livePage = await openLivePage(
    context,
    await inbox.waitForShareLink(person),
  );
  await expect(livePage.getByText('On the way', { exact: true })).toBeVisible();
  expect(await inbox.listTexts(person, 'alert')).toEqual([]);
});

test('Missed check-in', async ({ page, context, phone, inbox }) => {
  await startJourney(page);
  await skipToCheckIn(page, phone, 330);

  await phone.skipTime(60);

  const { position } = await phone.getState();
  const alertText = await inbox.waitForText(person, 'alert');
  expect(alertText).toContain('may need help');
  expect(alertText).toContain(
    `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`,
  );
  const livePage = await openLivePage(
    context,
    await inbox.waitForShareLink(person),
  );
  await expect(livePage.getByText(/^Alert/)).toBeVisible();
});

test('An off-route check-in does not ring again after "I\'m OK"', async ({
  page,
  phone,
  inbox,
}) => {
  await startJourney(page);
  await phone.update({ movement: 'leaveRoute' });
  await skipToCheckIn(page, phone, 600);
  await expect(page.getByText("You've left your route")).toBeVisible();

  await phone.update({ movement: 'standStill' });
  await pressButton(page, "I'm OK");
  await phone.skipTime(4 * 60);

  await expect(getAlertButton(page)).toBeVisible();
  expect(await inbox.listTexts(person, 'alert')).toEqual([]);
});

test('A traveller who stops near the destination gets an overdue check-in', async ({
  page,
  phone,
}) => {
  await startShortWalk(page, phone);

  await skipToCheckIn(page, phone, 25 * 60);

  await expect(page.getByText('longer than expected')).toBeVisible();
});

test('A ringing check-in survives a restart of the app', async ({
  page,
  phone,
}) => {
  await startJourney(page);
  await skipToCheckIn(page, phone, 330);

  await phone.relaunch();

  await expect(getHeading(page, 'Are you OK?')).toBeVisible();
  await pressButton(page, "I'm OK");
  await expect.poll(async () => (await phone.getState()).ring).toBeNull();
});
