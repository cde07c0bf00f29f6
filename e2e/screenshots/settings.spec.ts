import { openTab, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { startRemoteJourney } from '../support/remote-journey';
import { captureState } from '../support/screenshots';
import { NEW_PHONE_PERMISSIONS } from '../support/sign-in';

test.beforeEach(async ({ page, phone, account, devApi }) => {
  const { startLocation } = await devApi.getEnvironment();
  await account.api.patch('/me', {
    selfieDefault: true,
    homePlace: {
      ...startLocation,
      label: '12 Lantern Street',
      formatted: 'Old Town',
    },
  });
  await phone.launch(account);
  await openTab(page, 'Settings');
});

test('overview', async ({ page, phone }) => {
  await captureState(page, 'settings');

  await pressButton(page, /Test the check-in ring/);
  await captureState(page, 'settings-test-ring');

  await phone.update({ isOnline: false });
  await phone.relaunch();
  await openTab(page, 'Settings');
  await expect(
    page.getByText('Changes to your profile need a connection'),
  ).toBeVisible();
  await captureState(page, 'settings-offline');
});

test('missing permissions', async ({ page, phone }) => {
  await phone.update({
    permissions: {
      ...NEW_PHONE_PERMISSIONS,
      location: 'granted',
      notifications: 'blocked',
    },
  });
  await phone.relaunch();
  await openTab(page, 'Settings');
  await page
    .getByRole('heading', { name: 'Permissions' })
    .evaluate(heading => heading.scrollIntoView());
  await captureState(page, 'settings-permissions');
});

test('name and privacy', async ({ page }) => {
  await pressButton(page, /Edit your name/);
  await captureState(page, 'settings-name');

  await pressButton(page, 'Close');
  await pressButton(page, 'Privacy and map credits');
  await captureState(page, 'settings-privacy');
});

test('Home place search', async ({ page }) => {
  await pressButton(page, /Home place/);
  await pressButton(page, 'Change Home place');
  await expect(page.getByLabel('Search for a place')).toBeVisible();
  await captureState(page, 'settings-home-place-search');
});

for (const [name, row] of [
  ['home-place', /Home place/],
  ['sign-out', 'Sign out'],
  ['delete-account', 'Delete account'],
] as const) {
  test(`${name} sheet`, async ({ page }) => {
    await pressButton(page, row);
    await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
    await captureState(page, `settings-${name}`);
  });
}

test('deletion during a journey', async ({ page, account }) => {
  await startRemoteJourney(page, account);
  await pressButton(page, 'Delete account');
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
  await captureState(page, 'settings-delete-account-open-journey');
});

test('sign-out during an alert', async ({ page, account }) => {
  await startRemoteJourney(page, account);
  await page.evaluate(() => window.preview.services.journey.sendAlert());
  await pressButton(page, 'Back to Home');
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('alert is still on');
  await captureState(page, 'settings-sign-out-alert');
});
