import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import {
  addThreePeople,
  changePermissions,
  cancelJourney,
  DESTINATION,
  skipToCheckIn,
  startJourney,
} from '../support/journey-actions';
import {
  captureJourneyState,
  failRequests,
  suspendRequests,
} from '../support/journey-screenshots';
import { captureState } from '../support/screenshots';

const HISTORY_ROW = new RegExp(DESTINATION);

test('A walk with a check-in', async ({ page, phone, account }) => {
  await addThreePeople(account);
  await phone.launch(account);
  await startJourney(page);
  await changePermissions(page, phone, { camera: 'blocked' });
  await pressButton(page, 'Back to Home');
  await skipToCheckIn(page, phone, 330);
  await pressButton(page, "I'm OK");
  await pressButton(page, 'Open journey');
  await pressButton(page, "I've arrived");
  await pressButton(page, 'Done');
  await pressButton(page, HISTORY_ROW);
  await captureJourneyState(page, 'detail', 'You arrived');

  await pressButton(page, 'Delete journey');
  await captureJourneyState(page, 'detail-delete', 'Delete this journey?');

  await pressButton(page, 'Keep it');
  await pressButton(page, 'Back');
  await phone.update({ isOnline: false });
  await pressButton(page, HISTORY_ROW);
  await captureJourneyState(page, 'detail-offline', "You're offline");

  await failRequests(page, '**/journeys/*');
  await phone.skipTime(1);
  await phone.update({ isOnline: true });
  await captureJourneyState(page, 'detail-error', "Couldn't load this journey");

  await suspendRequests(page, '**/journeys/*');
  await pressButton(page, 'Retry');
  await page.getByRole('progressbar').first().waitFor();
  await captureState(page, 'detail-loading');
});

test('A ride with every other event, and its expiry', async ({
  page,
  phone,
  account,
  devApi,
}) => {
  const { phoneE164 } = await account.addTrustedPerson();
  await devApi.setDeliveryStatus(phoneE164, 'whatsapp', 'failed');
  await phone.launch(account, { hasMap: false });
  await startJourney(page, 'Taxi');
  await phone.update({ hasGps: false });
  const path = `/journeys/${(await account.api.get('/journeys/current')).data.id}`;
  await account.api.put(`${path}/vehicle`, {
    plate: '4821 KLM',
    description: 'White Toyota',
  });
  await account.api.post(`${path}/checkin`, {
    sequenceNumber: 1,
    reason: 'offRoute',
    outcome: 'help',
  });
  await account.api.post(`${path}/alert/resolve`, {});
  await account.api.post(`${path}/checkin`, {
    sequenceNumber: 2,
    reason: 'overdue',
    outcome: 'pending',
  });
  await phone.skipTime(65);
  await pressButton(page, "I'm safe, tell my people");
  await phone.skipTime(620);
  await captureJourneyState(page, 'active-alerted-no-signal', 'without signal');

  await cancelJourney(page);
  await pressButton(page, HISTORY_ROW);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await page.getByText('You cancelled the journey').scrollIntoViewIfNeeded();
  await captureJourneyState(page, 'detail-events', 'You cancelled the journey');

  // Advancing the clock by 30 days would also expire the journeys of other tests.
  const { data: journey } = await account.api.get(path);
  await page.route(`**${path}`, route =>
    route.fulfill({
      json: {
        ...journey,
        destination: null,
        routeGeometry: [],
        isPositionDataExpired: true,
      },
    }),
  );
  await pressButton(page, 'Back');
  await pressButton(page, HISTORY_ROW);
  await captureJourneyState(page, 'detail-expired', 'The map has been deleted');
});
