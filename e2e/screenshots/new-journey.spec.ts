import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import {
  addThreePeople,
  changePermissions,
  DESTINATION,
  fillVehicle,
  planJourney,
} from '../support/journey-actions';
import {
  captureJourneyState,
  failRequests,
  suspendRequests,
} from '../support/journey-screenshots';

test('New Journey without people', async ({ page, phone, account }) => {
  await phone.launch(account);
  await pressButton(page, 'Start journey');
  await captureJourneyState(
    page,
    'new-journey-no-people',
    'Add someone you trust',
  );
});

test('Destination search', async ({ page, phone, account }) => {
  await account.addTrustedPerson();
  await phone.launch(account);
  await pressButton(page, 'Start journey');
  await page.getByLabel('Search for a place').fill('larkhaven');
  await captureJourneyState(page, 'new-journey-results', DESTINATION);

  await page.getByLabel('Search for a place').fill('qqqqxx');
  await captureJourneyState(page, 'new-journey-no-results', 'No places found');

  await phone.update({ isOnline: false });
  await page.getByLabel('Search for a place').fill('library');
  await captureJourneyState(
    page,
    'new-journey-search-offline',
    "You're offline",
  );

  await failRequests(page, '**/places/search');
  await phone.update({ isOnline: true });
  await page.getByLabel('Search for a place').fill('station');
  await captureJourneyState(
    page,
    'new-journey-search-error',
    "Search isn't working",
  );

  await pressButton(page, 'Choose on the map');
  await captureJourneyState(page, 'new-journey-pin', 'Larkhaven');
});

test('New Journey form', async ({ page, phone, account, devApi }) => {
  const people = await addThreePeople(account);
  await devApi.sendReply(
    (await account.addTrustedPerson('Alex')).phoneE164,
    'sms',
    'STOP',
  );
  await phone.launch(account);
  await planJourney(page);
  await captureJourneyState(page, 'new-journey-route', /arrive\s\d/);

  await page.getByRole('radio', { name: 'Transit' }).click();
  await captureJourneyState(page, 'new-journey-transit', /About\s\d/);

  await page.getByRole('radio', { name: 'Taxi' }).click();
  await captureJourneyState(page, 'new-journey-taxi', /arrive\s\d/);

  await pressButton(page, /Add the vehicle/);
  await fillVehicle(page);
  await captureJourneyState(page, 'new-journey-vehicle', /arrive\s\d/);

  for (const { name } of people) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureJourneyState(
    page,
    'new-journey-nobody-selected',
    'Choose at least one person',
  );
});

test('Starting', async ({ page, phone, account }) => {
  await addThreePeople(account);
  await phone.launch(account);
  await planJourney(page);
  await phone.update({ isOnline: false });
  await pressButton(page, /^Start and tell/);
  await captureJourneyState(page, 'new-journey-offline', "Can't start offline");

  await phone.update({ isOnline: true });
  await suspendRequests(page, '**/journeys');
  await pressButton(page, /^Start and tell/);
  await captureJourneyState(page, 'new-journey-starting', 'Starting…');
});

test('New Journey warnings', async ({ page, phone, account }) => {
  const { data } = await account.api.post('/places/search', {
    query: DESTINATION,
  });
  await account.addTrustedPerson();
  await phone.launch(account, { batteryLevel: 0.12, position: data.places[0] });
  await pressButton(page, 'Start journey');
  await changePermissions(page, phone, {
    preciseLocation: 'denied',
    backgroundLocation: 'denied',
    notifications: 'blocked',
  });
  await pressButton(page, 'Close');
  await planJourney(page);
  await page
    .getByText('Your location is only approximate')
    .scrollIntoViewIfNeeded();
  await captureJourneyState(
    page,
    'new-journey-permissions',
    'Notifications are off',
  );

  await pressButton(page, 'Review');
  await captureJourneyState(
    page,
    'new-journey-warning-details',
    'Use precise location',
  );

  await pressButton(page, 'Done');
  await page.getByText("You're already there").scrollIntoViewIfNeeded();
  await captureJourneyState(
    page,
    'new-journey-warnings',
    "You're already there",
  );

  await pressButton(page, 'Close');
  await changePermissions(page, phone, {
    location: 'denied',
    notifications: 'granted',
  });
  await planJourney(page);
  await captureJourneyState(page, 'new-journey-no-location', 'Location is off');
});
