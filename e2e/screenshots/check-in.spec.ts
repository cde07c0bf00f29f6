import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import {
  addThreePeople,
  skipToCheckIn,
  startJourney,
  startShortWalk,
} from '../support/journey-actions';
import { captureJourneyState } from '../support/journey-screenshots';

test.beforeEach(async ({ page, phone, account }) => {
  // Without the push socket, the server's deadline cannot end a paused countdown.
  await page.routeWebSocket('**/push', () => {});
  await addThreePeople(account);
  await phone.launch(account, { hasMap: false });
});

test('A missed check-in after a stop', async ({ page, phone }) => {
  await startJourney(page);
  await skipToCheckIn(page, phone, 330);
  await phone.skipTime(15);
  await captureJourneyState(page, 'check-in-stop', "You haven't moved");

  await phone.skipTime(
    parseInt(await page.getByRole('timer').innerText(), 10) - 10,
  );
  await captureJourneyState(
    page,
    'check-in-last-seconds',
    "We're about to send",
  );

  await phone.skipTime(15);
  await captureJourneyState(page, 'check-in-missed', "You didn't answer, so");
});

test('An offline check-in off the route', async ({ page, phone }) => {
  await startJourney(page, 'Taxi');
  await phone.update({ movement: 'leaveRoute' });
  await skipToCheckIn(page, phone, 600);
  await captureJourneyState(
    page,
    'check-in-off-route',
    "You've left your route",
  );

  await phone.update({ isOnline: false });
  await captureJourneyState(page, 'check-in-offline', "You're offline");

  await phone.skipTime(70);
  await captureJourneyState(
    page,
    'check-in-missed-offline',
    'Alert not sent yet',
  );

  await pressButton(page, 'Call them');
  await captureJourneyState(page, 'check-in-call', 'Who do you want to call?');
});

test('An overdue check-in', async ({ page, phone }) => {
  await startShortWalk(page, phone);
  await skipToCheckIn(page, phone, 1500);
  await captureJourneyState(page, 'check-in-overdue', 'longer than expected');
});
