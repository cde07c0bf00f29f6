import { getHeading, openTab, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { LONG_NAMES } from '../support/long-names';
import { captureState } from '../support/screenshots';

test('adding', async ({ page, phone, account }) => {
  await phone.launch(account);
  await openTab(page, 'People');
  await expect(getHeading(page, 'Add someone you trust')).toBeVisible();
  await captureState(page, 'people-empty');

  await pressButton(page, 'Add a person');
  await captureState(page, 'people-add');

  await page.getByLabel('Phone number').fill('12ab');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureState(page, 'people-add-invalid');

  await page.getByLabel('Name', { exact: true }).fill('Jo');
  await page.getByLabel('Phone number').fill(account.phoneNumber);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('your own number');
  await captureState(page, 'people-add-own-number');

  await page.getByLabel('Phone number').fill('0034 612342210');
  await captureState(page, 'people-add-valid');

  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
  await captureState(page, 'people-discard');

  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await expect(page.getByText('1 of 10 people')).toBeVisible();
  await captureState(page, 'people-added');

  await pressButton(page, 'Add a person');
  await page.getByLabel('Name', { exact: true }).fill('Joanna');
  await page.getByLabel('Phone number').fill('+34 612 342 210');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('already');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureState(page, 'people-add-duplicate');
});

test('list and editing', async ({ page, phone, account, devApi }) => {
  await account.addTrustedPerson('Mum');
  await account.addTrustedPerson('Jo');
  await account.addTrustedPerson('Sam', 'sms');
  const { phoneE164 } = await account.addTrustedPerson('Alex', 'sms');
  await devApi.sendReply(phoneE164, 'sms', 'STOP');
  await phone.launch(account);
  await openTab(page, 'People');
  await expect(page.getByText('Alex replied STOP')).toBeVisible();
  await captureState(page, 'people-list');

  await pressButton(page, /^Alex,/);
  await captureState(page, 'people-edit-opted-out');

  await pressButton(page, 'Close');
  await pressButton(page, /^Sam,/);
  await captureState(page, 'people-edit');

  await pressButton(page, 'Remove person');
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
  await captureState(page, 'people-delete');

  await phone.update({ isOnline: false });
  await pressButton(page, 'Keep');
  await pressButton(page, 'Close');
  await expect(page.getByText('This list may be out of date')).toBeVisible();
  await captureState(page, 'people-outdated');
});

test('ten long names', async ({ page, phone, account }) => {
  for (const name of LONG_NAMES) {
    await account.addTrustedPerson(name);
  }
  await phone.launch(account);
  await openTab(page, 'People');
  await expect(page.getByText('Your list is full')).toBeVisible();
  await captureState(page, 'people-ten');
});

test('loading and failures', async ({ page, phone, account, serverUrl }) => {
  const listUrl = `${serverUrl}/trusted-people`;
  await page.route(listUrl, route => route.fulfill({ status: 502 }));
  await phone.launch(account);
  await openTab(page, 'People');
  await expect(getHeading(page, "Couldn't load your people")).toBeVisible();
  await captureState(page, 'people-error');

  await page.route(listUrl, route => route.abort());
  await pressButton(page, 'Retry');
  await expect(getHeading(page, "You're offline")).toBeVisible();
  await captureState(page, 'people-offline');

  await page.route(listUrl, () => {});
  await pressButton(page, 'Retry');
  await expect(
    page.getByRole('progressbar', { name: 'Loading your people' }),
  ).toBeVisible();
  await captureState(page, 'people-loading');
});
