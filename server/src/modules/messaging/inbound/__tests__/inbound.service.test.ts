import { expect, it } from 'vitest';
import { buildMessagingApp } from '../../../../../test/support/messaging-app.ts';
import { DAY_MS, REPLY_TEXTS } from '../../../../domain/index.ts';

const PHONE_E164 = '+15550100001';

async function buildAppWithInbound() {
  const server = await buildMessagingApp();
  return {
    ...server,
    listSmsTexts: () => server.kannel.messages.map(message => message.text),
    async receiveSms(text: string, overrides = {}) {
      await server.messaging.receiveMessage({
        from: PHONE_E164,
        channel: 'sms',
        text,
        ...overrides,
      });
      await server.messaging.drain();
    },
  };
}

it('applies STOP to a message that is already queued on the other channel', async () => {
  const { whatsApp, createRecipient, receiveSms } = await buildAppWithInbound();
  const recipient = await createRecipient('whatsapp', PHONE_E164);
  await recipient.enqueueMessages('alert');

  await receiveSms('STOP');

  expect(whatsApp.attempts).toEqual([]);
  expect(await recipient.getStatus()).toMatchObject({ status: 'optedOut' });
});

it('applies STOP to the SMS fallback of an earlier alert', async () => {
  const { createRecipient, receiveSms, advanceTime, listSmsTexts } =
    await buildAppWithInbound();
  await (await createRecipient('whatsapp', PHONE_E164)).sendMessages('alert');

  await receiveSms('STOP');
  await advanceTime(30_000);

  expect(listSmsTexts()).toEqual([REPLY_TEXTS.stop]);
});

it('sends messages again after START', async () => {
  const { createRecipient, receiveSms } = await buildAppWithInbound();
  const recipient = await createRecipient('sms', PHONE_E164);
  await receiveSms('STOP');

  await receiveSms('START');
  await recipient.sendMessages('alert');

  expect(await recipient.getStatus()).toMatchObject({ status: 'sent' });
});

it('lets START undo a STOP that was dated in the future', async () => {
  const { receiveSms, listOptedOutNumbers } = await buildAppWithInbound();
  await receiveSms('STOP', { sentAt: new Date('2099-01-01') });

  await receiveSms('START');

  expect(await listOptedOutNumbers()).toEqual([]);
});

it('sends a sign-in code to a number that has opted out', async () => {
  const { messaging, receiveSms, listSmsTexts } = await buildAppWithInbound();
  await receiveSms('STOP');

  messaging.sendSignInCode(PHONE_E164, '482913');
  await messaging.drain();

  expect(listSmsTexts().at(-1)).toContain('482913');
});

it('replies to each keyword', async () => {
  const { receiveSms, listSmsTexts } = await buildAppWithInbound();

  for (const text of ['STOP', 'HELP', 'START']) {
    await receiveSms(text);
  }

  expect(listSmsTexts()).toEqual([
    REPLY_TEXTS.stop,
    REPLY_TEXTS.help,
    REPLY_TEXTS.start,
  ]);
});

it.each([
  [DAY_MS - 1, 1],
  [DAY_MS, 2],
])(
  'replies to two other messages %i ms apart %i time(s)',
  async (intervalMs, replyCount) => {
    const { receiveSms, advanceTime, listSmsTexts } =
      await buildAppWithInbound();

    await receiveSms('Are you OK?');
    await advanceTime(intervalMs);
    await receiveSms('which bus stop?');

    expect(listSmsTexts()).toEqual(Array(replyCount).fill(REPLY_TEXTS.other));
  },
);

it('applies STOP without a reply after 20 keywords in a day', async () => {
  const { receiveSms, listSmsTexts, listOptedOutNumbers } =
    await buildAppWithInbound();
  for (let index = 0; index < 20; index++) {
    await receiveSms('HELP');
  }

  await receiveSms('STOP');

  expect(listSmsTexts()).toHaveLength(20);
  expect(await listOptedOutNumbers()).toEqual([PHONE_E164]);
});

it.each(['12345', 'Carrier', '+15550100001 +15550100002'])(
  'ignores the sender %j',
  async from => {
    const { receiveSms, listSmsTexts, listOptedOutNumbers } =
      await buildAppWithInbound();

    await receiveSms('STOP', { from });

    expect(listSmsTexts()).toEqual([]);
    expect(await listOptedOutNumbers()).toEqual([]);
  },
);

it('erases a reply once it is sent', async () => {
  const { receiveSms, listOutboxRows } = await buildAppWithInbound();

  await receiveSms('HELP');

  expect(await listOutboxRows()).toEqual([]);
});
