import { generatePhoneNumber } from '../support/account';
import { getHeading, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  enterCode,
  enterWrongCode,
  NEW_PHONE_PERMISSIONS,
  requestCode,
  signIn,
} from '../support/sign-in';

test('A returning traveller signs in to Home', async ({
  page,
  phone,
  account,
  devApi,
}) => {
  await phone.launchSignedOut();

  await signIn(page, devApi, account.phoneNumber);

  await expect(
    page.getByRole('button', { name: 'Start journey' }),
  ).toBeVisible();
});

test('A new traveller goes through Onboarding to Trusted People', async ({
  page,
  phone,
  devApi,
}) => {
  await phone.launchSignedOut({ permissions: NEW_PHONE_PERMISSIONS });
  await signIn(page, devApi, generatePhoneNumber());

  await page.getByLabel('Your name').fill('Maya');
  for (let stepNumber = 2; stepNumber <= 6; stepNumber++) {
    await pressButton(page, 'Continue');
    await expect(page.getByLabel(`Step ${stepNumber} of 6`)).toBeVisible();
  }
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await pressButton(page, 'Choose my people');

  await expect(getHeading(page, 'Trusted people')).toBeVisible();
  expect(Object.values((await phone.getState()).permissions)).not.toContain(
    'denied',
  );
});

test('A new code signs in after five wrong ones', async ({
  page,
  phone,
  account,
  devApi,
}) => {
  await phone.launchSignedOut();
  const code = await requestCode(page, devApi, account.phoneNumber);
  for (let tryCount = 0; tryCount < 5; tryCount++) {
    await enterWrongCode(page, code);
  }
  await expect(page.getByRole('alert')).toContainText('Too many wrong codes');

  await pressButton(page, 'Send a new code');
  await expect(page.getByLabel('6-digit code')).toBeEditable();
  await enterCode(page, await devApi.getSignInCode(account.phoneNumber));

  await expect(
    page.getByRole('button', { name: 'Start journey' }),
  ).toBeVisible();
});

test('The session survives an offline restart', async ({
  page,
  phone,
  account,
}) => {
  await phone.launch(account);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await phone.update({ isOnline: false });
  await phone.relaunch();

  await expect(
    page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
});
