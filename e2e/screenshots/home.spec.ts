import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import {
  addThreePeople,
  cancelJourney,
  holdAlertButton,
  startJourney,
} from '../support/journey-actions';
import {
  captureJourneyState,
  failRequests,
  suspendRequests,
} from '../support/journey-screenshots';

test('Home of a new traveller', async ({ page, phone, account }) => {
  await suspendRequests(page, '**/journeys');
  await phone.launch(account);
  await captureJourneyState(page, 'home-loading', 'Recent journeys');

  await failRequests(page, '**/journeys');
  await phone.relaunch();
  await captureJourneyState(page, 'home-error', "Couldn't load your journeys");

  await page.unrouteAll();
  await phone.relaunch();
  await captureJourneyState(page, 'home-empty', 'No journeys yet');

  await phone.update({ isOnline: false });
  await phone.relaunch();
  await captureJourneyState(page, 'home-offline', "You're offline");
});

test('Home with history', async ({ page, phone, account, devApi }) => {
  const { testPhoneNumber: phoneNumber } = await devApi.getEnvironment();
  await account.api.post('/auth/code', { phoneNumber });
  await phone.launch({
    ...account,
    phoneNumber,
    requestSignInCode: () => devApi.getSignInCode(phoneNumber),
  });
  await captureJourneyState(page, 'home-history', 'Arrived');

  await pressButton(page, 'Start journey');
  await captureJourneyState(page, 'new-journey-suggestions', /\d yd/);
});

test('Home during a journey', async ({ page, phone, account }) => {
  await addThreePeople(account);
  await phone.launch(account, { movement: 'followRoute' });
  await startJourney(page);
  await pressButton(page, 'Back to Home');
  await phone.skipTime(240);
  await captureJourneyState(page, 'home-journey', 'Journey in progress');

  await pressButton(page, 'Open journey');
  await holdAlertButton(page);
  await pressButton(page, 'Back to Home');
  await captureJourneyState(page, 'home-alert', 'Your people were alerted');

  await phone.update({ isOnline: false });
  await pressButton(page, 'Open journey');
  await cancelJourney(page);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureJourneyState(page, 'home-unsent', 'Cancellation not sent yet');
});
