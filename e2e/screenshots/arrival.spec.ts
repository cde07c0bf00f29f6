import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import {
  addThreePeople,
  changePermissions,
  startJourney,
} from '../support/journey-actions';
import {
  captureJourneyState,
  suspendRequests,
} from '../support/journey-screenshots';

test.beforeEach(async ({ page, phone, account }) => {
  await addThreePeople(account);
  await account.api.patch('/me', { selfieDefault: false });
  await phone.launch(account, { hasMap: false });
  await startJourney(page);
});

test('Taking a selfie', async ({ page }) => {
  await pressButton(page, "I've arrived");
  await captureJourneyState(page, 'arrival-selfie-off', 'Add a selfie');

  await pressButton(page, 'Add a selfie');
  await captureJourneyState(page, 'arrival-camera', 'Front camera');

  await pressButton(page, 'Take a selfie');
  await captureJourneyState(page, 'arrival-review', 'Send selfie');
});

test('Uploading a selfie', async ({ page, phone }) => {
  await pressButton(page, "I've arrived");
  await pressButton(page, 'Add a selfie');
  await pressButton(page, 'Take a selfie');
  await phone.update({ isOnline: false });
  await pressButton(page, 'Send selfie');
  await captureJourneyState(
    page,
    'arrival-upload-failed',
    "The selfie didn't send",
  );

  await phone.update({ isOnline: true });
  await suspendRequests(page, '**/selfie');
  await pressButton(page, 'Try again');
  await captureJourneyState(page, 'arrival-uploading', 'Sending…');
});

test('Arrival without the camera or a connection', async ({ page, phone }) => {
  await changePermissions(page, phone, { camera: 'blocked' });
  await phone.update({ isOnline: false });
  await pressButton(page, "I've arrived");
  await captureJourneyState(page, 'arrival-sending', 'Telling your people…');

  await phone.skipTime(5);
  await captureJourneyState(page, 'arrival-unsent', 'Arrival not sent yet');

  await phone.update({ isOnline: true });
  await captureJourneyState(page, 'arrival-told', 'Your people were told');
});
