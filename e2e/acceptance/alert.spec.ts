import type { TrustedPerson } from '../../src/core/api/api.types';
import { getHeading, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  getAlertButton,
  holdAlertButton,
  pauseTimers,
  skipToCheckIn,
  startJourney,
  waitForJourneyState,
} from '../support/journey-actions';

let person: TrustedPerson;

test.beforeEach(async ({ page, phone, account }) => {
  person = await account.addTrustedPerson();
  await page.clock.install();
  await phone.launch(account, { hasMap: false });
  await startJourney(page);
  await phone.skipTime(15);
});

test('Manual alert', async ({ page, account, inbox }) => {
  await getAlertButton(page).hover();
  await pauseTimers(page);

  await page.mouse.down();
  await page.clock.runFor(1000);
  await page.mouse.up();
  await page.clock.resume();

  await expect(getHeading(page, 'Your people were alerted')).toBeVisible();
  await waitForJourneyState(account, 'escalated');
  expect(await inbox.waitForText(person, 'alert')).toContain('may need help');
});

test('A hold of 999 ms sends no alert', async ({ page, phone, inbox }) => {
  await getAlertButton(page).hover();
  await pauseTimers(page);

  await page.mouse.down();
  await page.clock.runFor(999);
  await page.mouse.up();
  await page.clock.resume();
  await phone.skipTime(5);

  await expect(getAlertButton(page)).toContainText('Hold for a full second');
  expect(await inbox.listTexts(person, 'alert')).toEqual([]);
});

test('"I\'m safe" ends the alert and tells the recipients', async ({
  page,
  account,
  inbox,
}) => {
  await holdAlertButton(page);
  await inbox.waitForText(person, 'alert');

  await pressButton(page, "I'm safe, tell my people");

  expect(await inbox.waitForText(person, 'resolved')).toContain('safe');
  await waitForJourneyState(account, 'active');
});

test('A second tap straight after "I need help" does not end the alert', async ({
  page,
  phone,
  account,
}) => {
  await skipToCheckIn(page, phone, 330);
  await page.getByRole('button', { name: 'I need help' }).hover();
  await pauseTimers(page);

  await page.mouse.down();
  await page.mouse.up();
  await page.getByRole('button', { name: "I'm safe" }).click({ force: true });
  await page.clock.resume();
  await phone.skipTime(5);

  await waitForJourneyState(account, 'escalated');
});

test('Ten minutes without signal send the last position with its age', async ({
  phone,
  inbox,
}) => {
  await phone.update({ isOnline: false, hasGps: false });

  await phone.skipTime(10 * 60);

  expect(await inbox.waitForText(person, 'alert')).toMatch(
    /Last known location: .* 1\d min old/,
  );
});

test('An alert made offline offers SMS, and is sent on reconnection', async ({
  page,
  phone,
  inbox,
}) => {
  await phone.update({ isOnline: false });
  await holdAlertButton(page);
  await phone.skipTime(5);
  await pressButton(page, 'Text my location to my people');
  expect((await phone.getState()).openedApp).toEqual({
    title: `SMS to ${person.phoneE164}`,
    body: expect.stringContaining('may need help'),
  });
  expect(await inbox.listTexts(person, 'alert')).toEqual([]);

  await phone.update({ isOnline: true });

  await expect(getHeading(page, 'Your people were alerted')).toBeVisible();
  await expect.poll(() => inbox.listTexts(person, 'alert')).toHaveLength(1);
});
