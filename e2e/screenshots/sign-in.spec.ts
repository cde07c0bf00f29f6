import { generatePhoneNumber } from '../support/account';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { captureState } from '../support/screenshots';
import { enterCode, enterWrongCode, requestCode } from '../support/sign-in';

test('phone number', async ({ page, phone }) => {
  await phone.launchSignedOut();
  await expect(page.getByLabel('Your phone number')).toBeVisible();
  await captureState(page, 'sign-in-number');

  await page.getByLabel('Your phone number').fill('07700 900123');
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'sign-in-invalid-number');
});

test('code', async ({ page, phone, devApi }) => {
  await phone.launchSignedOut();
  const code = await requestCode(page, devApi, generatePhoneNumber());
  await enterCode(page, code.slice(0, 3));
  await captureState(page, 'sign-in-code');

  await enterWrongCode(page, code);
  await captureState(page, 'sign-in-wrong-code');

  for (let tryCount = 1; tryCount < 5; tryCount++) {
    await enterWrongCode(page, code);
  }
  await expect(page.getByRole('alert')).toContainText('Too many');
  await captureState(page, 'sign-in-too-many-tries');
});

test('expired code', async ({ page, phone, devApi }) => {
  await phone.launchSignedOut();
  const code = await requestCode(page, devApi, generatePhoneNumber());
  await devApi.advanceClock(600);
  await enterCode(page, code);
  await expect(page.getByRole('alert')).toContainText('expired');
  await captureState(page, 'sign-in-expired-code');
});

test('expired session', async ({ page, phone, account }) => {
  await phone.launch(account);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await account.api.delete('/me');
  await phone.relaunch();
  await expect(page.getByText('You were signed out')).toBeVisible();
  await captureState(page, 'sign-in-expired-session');
});
