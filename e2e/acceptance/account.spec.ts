import { openTab, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/sign-in';
import { startRemoteJourney } from '../support/remote-journey';

test.beforeEach(async ({ page, phone, account }) => {
  await phone.launch(account);
  await openTab(page, 'Settings');
});

test('A sign-out lasts across a restart', async ({ page, phone }) => {
  await pressButton(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(page.getByLabel('Your phone number')).toBeVisible();

  await phone.relaunch();

  await expect(page.getByLabel('Your phone number')).toBeVisible();
});

test("A deleted account's number signs in as a new traveller", async ({
  page,
  account,
  devApi,
}) => {
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete everything');

  await signIn(page, devApi, account.phoneNumber);

  await expect(page.getByLabel('Your name')).toBeEmpty();
});

test('Deleting an account during a journey tells the recipients that it ended', async ({
  page,
  account,
  inbox,
}) => {
  const recipient = await startRemoteJourney(page, account);

  await pressButton(page, 'Delete account');
  await pressButton(page, 'End journey and delete account');

  await expect(page.getByLabel('Your phone number')).toBeVisible();
  expect(await inbox.waitForText(recipient, 'ended')).toContain('Maya');
});
