import { generatePhoneNumber } from '../support/account';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { captureState } from '../support/screenshots';
import { NEW_PHONE_PERMISSIONS, signIn } from '../support/sign-in';

const PERMISSION_STEPS = ['location', 'always', 'notifications', 'camera'];

test('every step', async ({ page, phone, devApi }) => {
  await phone.launchSignedOut({ permissions: NEW_PHONE_PERMISSIONS });
  await signIn(page, devApi, generatePhoneNumber());
  await page.getByLabel('Your name').fill('Maya');
  await captureState(page, 'onboarding-name');
  await pressButton(page, 'Continue');

  for (const step of PERMISSION_STEPS) {
    await expect(page.getByText('Next, choose')).toBeVisible();
    await captureState(page, `onboarding-${step}`);

    await phone.update({ promptAnswer: 'denied' });
    await pressButton(page, 'Continue');
    await expect(
      page.getByRole('button', { name: 'Ask me again' }),
    ).toBeEnabled();
    await captureState(page, `onboarding-${step}-denied`);

    await phone.update({ promptAnswer: 'blocked' });
    await pressButton(page, 'Ask me again');
    await expect(
      page.getByRole('button', { name: 'Open Settings' }),
    ).toBeEnabled();
    await captureState(page, `onboarding-${step}-blocked`);
    await pressButton(page, 'Open Settings');
  }

  await expect(page.getByRole('checkbox')).toBeVisible();
  await captureState(page, 'onboarding-disclaimer');
  await page.getByRole('checkbox').check();
  await captureState(page, 'onboarding-disclaimer-acknowledged');
});

test('approximate and already granted', async ({ page, phone, devApi }) => {
  await phone.launchSignedOut({
    permissions: {
      ...NEW_PHONE_PERMISSIONS,
      location: 'granted',
      backgroundLocation: 'granted',
    },
  });
  await signIn(page, devApi, generatePhoneNumber());
  await page.getByLabel('Your name').fill('Maya');
  await pressButton(page, 'Continue');
  await expect(page.getByText('only approximate')).toBeVisible();
  await captureState(page, 'onboarding-location-approximate');

  await pressButton(page, 'Not now');
  await captureState(page, 'onboarding-always-granted');
});
