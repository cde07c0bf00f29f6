import { syncStateChanged } from '../../src/modules/sync/store/sync.slice';
import { openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { captureState } from '../support/screenshots';

test('splash', async ({ page, phone }) => {
  await phone.launchSignedOut();
  await expect(page.getByLabel('Your phone number')).toBeVisible();
  // The browser's storage is read too quickly for a screenshot.
  await page.evaluate(
    action => window.preview.services.store.dispatch(action),
    syncStateChanged({ isRestored: false }),
  );
  await captureState(page, 'app-splash');
});

test('crash', async ({ page, phone, account }) => {
  await account.api.patch('/me', {
    homePlace: { lat: 51.5, lng: -0.12, label: 'Home', formatted: 'London' },
  });
  await phone.launch(account);
  await openTab(page, 'Home');
  await page.evaluate(() => {
    window.preview.services.adapters.MapView = () => {
      throw new Error('MapView failed');
    };
  });
  // The change of theme renders the map again.
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('button', { name: 'Restart' })).toBeVisible();
  await page.emulateMedia({ colorScheme: 'light' });
  await captureState(page, 'app-crash');
});
