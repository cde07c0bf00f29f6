import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  addThreePeople,
  cancelJourney,
  planJourney,
  startJourney,
  submitJourney,
} from '../support/journey-actions';

test('STOP opt-out', async ({ page, phone, account, inbox, devApi }) => {
  const [mum, jo] = await addThreePeople(account);
  await phone.launch(account, { hasMap: false });
  await startJourney(page);
  await inbox.waitForText(jo, 'start');
  await cancelJourney(page);

  await devApi.sendReply(jo.phoneE164, 'whatsapp', 'STOP');
  await planJourney(page);
  await expect(
    page.getByRole('checkbox', { name: 'Jo Opted out' }),
  ).toBeDisabled();
  await submitJourney(page);
  await phone.skipTime(5);

  expect(await inbox.listTexts(mum, 'start')).toHaveLength(2);
  expect(await inbox.listTexts(jo, 'start')).toHaveLength(1);
});

test("The SMS fallback shows on the recipient's row", async ({
  page,
  phone,
  account,
  devApi,
}) => {
  const { phoneE164 } = await account.addTrustedPerson();
  await devApi.setDeliveryStatus(phoneE164, 'whatsapp', 'failed');
  await phone.launch(account, { hasMap: false });

  await startJourney(page);
  await phone.skipTime(15);
  await pressButton(page, /^Delivery details/);

  await expect(page.getByRole('listitem')).toHaveText(
    /WhatsApp failed, sent by SMS.*Delivered/,
  );
  await expect(page.getByRole('listitem')).toBeInViewport();
});

test('A banner asks for direct contact when every recipient fails', async ({
  page,
  phone,
  account,
  devApi,
}) => {
  for (const { phoneE164 } of await addThreePeople(account)) {
    await devApi.setDeliveryStatus(phoneE164, 'whatsapp', 'failed');
    await devApi.setDeliveryStatus(phoneE164, 'sms', 'failed');
  }
  await phone.launch(account, { hasMap: false });

  await startJourney(page);
  await phone.skipTime(15);

  await expect(page.getByRole('alert')).toContainText('Contact them directly');
});
