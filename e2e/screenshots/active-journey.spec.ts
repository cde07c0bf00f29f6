import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import {
  addThreePeople,
  changePermissions,
  dragMap,
  fillVehicle,
  getAlertButton,
  holdAlertButton,
  pauseTimers,
  planJourney,
  selectDestination,
  startJourney,
  submitJourney,
} from '../support/journey-actions';
import { captureJourneyState } from '../support/journey-screenshots';
import { LONG_NAMES } from '../support/long-names';

test('A walk with an alert', async ({ page, phone, account, devApi }) => {
  const [, jo, sam] = await addThreePeople(account);
  await devApi.setDeliveryStatus(jo.phoneE164, 'whatsapp', 'failed');
  await phone.launch(account, { movement: 'followRoute' });
  await planJourney(page);
  await phone.update({ hasGps: false });
  await submitJourney(page);
  await captureJourneyState(page, 'active-waiting-for-gps', 'Waiting for GPS…');

  await phone.update({ hasGps: true });
  // On Home no map is drawn for each of the skipped fixes.
  await pressButton(page, 'Back to Home');
  await phone.skipTime(300);
  await pressButton(page, 'Open journey');
  await captureJourneyState(
    page,
    'active-moving',
    'Link delivered to everyone',
  );

  await pressButton(page, /^Delivery details/);
  await captureJourneyState(
    page,
    'active-expanded',
    'WhatsApp failed, sent by SMS',
  );

  await pressButton(page, /^Delivery details/);
  await pressButton(page, 'Cancel journey');
  await captureJourneyState(page, 'active-cancel', 'Cancel this journey?');

  await pressButton(page, 'Keep sharing');
  await devApi.setDeliveryStatus(sam.phoneE164, 'sms', 'sent');
  await holdAlertButton(page);
  await phone.skipTime(15);
  await captureJourneyState(page, 'active-alerted', 'Your people were alerted');
});

test('Holding the alert button', async ({ page, phone, account }) => {
  await addThreePeople(account);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.clock.install();
  await phone.launch(account);
  await startJourney(page);
  await dragMap(page);
  await captureJourneyState(
    page,
    'active-panned',
    'Link delivered to everyone',
  );

  await getAlertButton(page).hover();
  await pauseTimers(page);
  await page.mouse.down();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.clock.runFor(450);
    await page.screenshot({
      path: `screenshots/active-holding.${colorScheme}.png`,
    });
  }
});

test('A taxi ride that goes offline', async ({ page, phone, account }) => {
  await addThreePeople(account);
  await phone.launch(account);
  await startJourney(page, 'Taxi');
  await pressButton(page, /Edit vehicle/);
  await fillVehicle(page);
  await captureJourneyState(page, 'vehicle-form', 'Vehicle details');

  await pressButton(page, 'Save');
  await captureJourneyState(page, 'active-vehicle', '4821 KLM');

  await phone.update({ isOnline: false });
  await phone.skipTime(15);
  await captureJourneyState(
    page,
    'active-offline',
    'your route is being saved',
  );

  await holdAlertButton(page);
  await phone.skipTime(5);
  await captureJourneyState(page, 'active-alert-unsent', 'Alert not sent yet');

  await pressButton(page, 'Call them');
  await captureJourneyState(page, 'active-call', 'Who do you want to call?');

  await pressButton(page, 'Call Mum');
  const { data: journey } = await account.api.get('/journeys/current');
  await account.api.post(`/journeys/${journey.id}/cancel`, {});
  await phone.update({ isOnline: true });
  await captureJourneyState(page, 'alert-rejected', 'Your alert was not sent');
});

test('Failed messages and a revoked permission', async ({
  page,
  phone,
  account,
  devApi,
}) => {
  const { phoneE164 } = await account.addTrustedPerson('Sam', 'sms');
  await devApi.setDeliveryStatus(phoneE164, 'sms', 'failed');
  await phone.launch(account);
  await startJourney(page);
  await phone.skipTime(15);
  await captureJourneyState(
    page,
    'active-all-failed',
    "We couldn't reach your people",
  );

  await changePermissions(page, phone, { location: 'blocked' });
  await captureJourneyState(page, 'active-location-revoked', 'Location is off');
});

test('A journey without a route', async ({ page, phone, account }) => {
  await addThreePeople(account);
  await phone.launch(account);
  await pressButton(page, 'Start journey');
  await selectDestination(page, 'Whitby');
  await page.getByRole('radio', { name: 'Ride' }).click();
  await captureJourneyState(
    page,
    'new-journey-no-route',
    'No route for this journey',
  );

  await submitJourney(page);
  await phone.skipTime(15);
  await captureJourneyState(
    page,
    'active-no-route',
    'No route for this journey',
  );
});

test('A build without a map', async ({ page, phone, account }) => {
  await addThreePeople(account);
  await phone.launch(account, { hasMap: false });
  await startJourney(page);
  await phone.skipTime(15);
  await captureJourneyState(page, 'active-no-map', /within \d/);
});

test('Ten long names', async ({ page, phone, account }) => {
  for (const name of LONG_NAMES) {
    await account.addTrustedPerson(name);
  }
  await phone.launch(account);
  await planJourney(page);
  await page.getByRole('checkbox').nth(4).scrollIntoViewIfNeeded();
  await captureJourneyState(page, 'new-journey-long-names', /arrive\s\d/);

  await submitJourney(page);
  await pressButton(page, /^Delivery details/);
  await phone.skipTime(15);
  await captureJourneyState(
    page,
    'active-long-names',
    'Link delivered to everyone',
  );
});
