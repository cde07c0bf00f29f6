import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { addThreePeople, startJourney } from '../support/journey-actions';
import { captureJourneyState } from '../support/journey-screenshots';

test.beforeEach(async ({ page, phone, account }) => {
  await addThreePeople(account);
  await phone.launch(account);
  await startJourney(page);
});

test('A journey after a reinstall', async ({ page, phone, account }) => {
  await expect
    .poll(async () => (await account.api.get('/journeys/current')).data)
    .toMatchObject({ hasPosition: true });
  await page.addInitScript(() => localStorage.clear());
  await phone.launch(account);
  await captureJourneyState(page, 'home-other-phone', 'Share from this phone');

  await pressButton(page, 'Open journey');
  await captureJourneyState(page, 'active-other-phone', 'Cancel journey');
});

test('A session that expires during a journey', async ({ page }) => {
  await page.route('**/journeys/*/points', route =>
    route.continue({
      headers: {
        ...route.request().headers(),
        authorization: 'Bearer revoked',
      },
    }),
  );
  await captureJourneyState(
    page,
    'sign-in-during-journey',
    'You were signed out',
  );
});
