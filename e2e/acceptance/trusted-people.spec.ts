import type { Page } from '@playwright/test';
import { getHeading, openTab, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

async function submitNewPerson(page: Page, name: string, phoneNumber: string) {
  await openTab(page, 'People');
  await pressButton(page, 'Add a person');
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Phone number').fill(phoneNumber);
  await page.getByRole('radio', { name: 'WhatsApp' }).click();
  await pressButton(page, 'Save');
}

test('Add a trusted person', async ({ page, phone, account }) => {
  await phone.launch(account);

  await submitNewPerson(page, 'Jo', '+34 612 34 56 78');

  await expect(page.getByRole('button', { name: /^Jo,/ })).toHaveText(
    /WhatsApp · \+34\s••••\s5678.*Active/,
  );
});

test('Invalid number', async ({ page, phone, account }) => {
  await phone.launch(account);

  await submitNewPerson(page, 'Jo', '12ab');

  await expect(page.getByRole('alert')).toContainText('Use digits only');
  expect((await account.api.get('/trusted-people')).data).toEqual({
    trustedPeople: [],
  });
});

test('A duplicate number is refused in any spelling', async ({
  page,
  phone,
  account,
}) => {
  const { phoneE164 } = await account.addTrustedPerson('Jo');
  await phone.launch(account);

  await submitNewPerson(page, 'Joanna', phoneE164.replace('+44', '0044 (0)'));

  await expect(page.getByRole('alert')).toContainText(
    'You already added someone with that number',
  );
});

test('An edited person shows in the list', async ({ page, phone, account }) => {
  await account.addTrustedPerson('Jo');
  await phone.launch(account);
  await openTab(page, 'People');

  await pressButton(page, /^Jo,/);
  await page.getByLabel('Name', { exact: true }).fill('Joanna');
  await page.getByRole('radio', { name: 'SMS' }).click();
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: /^Joanna, SMS/ }),
  ).toBeVisible();
});

test('A person is deleted after a confirmation', async ({
  page,
  phone,
  account,
}) => {
  await account.addTrustedPerson('Jo');
  await phone.launch(account);
  await openTab(page, 'People');

  await pressButton(page, /^Jo,/);
  await pressButton(page, 'Remove person');
  await pressButton(page, 'Remove');

  await expect(getHeading(page, 'Add someone you trust')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Closing an unsaved form asks each time', async ({
  page,
  phone,
  account,
}) => {
  await phone.launch(account);
  await openTab(page, 'People');
  await pressButton(page, 'Add a person');
  await page.getByLabel('Name', { exact: true }).fill('Jo');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await expect(getHeading(page, 'Trusted people')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
