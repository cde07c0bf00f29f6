import { expect, it } from 'vitest';
import {
  buildMessagingApp,
  listKinds,
} from '../../../../../test/support/messaging-app.ts';
import { MAX_SENDS_PER_CHANNEL } from '../dispatcher.ts';

it('dispatches an alert ahead of a backlog of older messages', async () => {
  const { messaging, kannel, createRecipient, enqueueBacklog } =
    await buildMessagingApp();
  await enqueueBacklog('sms', 'start', MAX_SENDS_PER_CHANNEL + 20);
  await (await createRecipient('sms')).enqueueMessages('alert');
  kannel.setBehavior('hang');

  messaging.dispatcher.start();

  await expect.poll(() => kannel.attempts).toHaveLength(MAX_SENDS_PER_CHANNEL);
  expect(listKinds(kannel.attempts)).toContain('alert');
});

it("sends one recipient's messages in order", async () => {
  const { kannel, createRecipient } = await buildMessagingApp();
  const recipient = await createRecipient('sms');

  await recipient.sendMessages('alert', 'resolved', 'arrived');

  expect(listKinds(kannel.messages)).toEqual(['alert', 'resolved', 'arrived']);
});

it('holds a resolution back while its alert waits for a retry', async () => {
  const { kannel, createRecipient, advanceTime } = await buildMessagingApp();
  const recipient = await createRecipient('sms');
  kannel.setBehavior('fail');
  await recipient.sendMessages('alert');
  kannel.setBehavior('accept');

  await recipient.sendMessages('resolved');
  await advanceTime(1000);

  expect(listKinds(kannel.messages)).toEqual(['alert', 'resolved']);
});

it('does not hold an alert back for an unsent start message', async () => {
  const { kannel, createRecipient } = await buildMessagingApp();
  const recipient = await createRecipient('sms');
  kannel.setBehavior('fail');
  await recipient.sendMessages('start');
  kannel.setBehavior('accept');

  await recipient.sendMessages('alert');

  expect(listKinds(kannel.messages)).toEqual(['alert']);
});

it('cancels an unsent resolution when a new alert is enqueued', async () => {
  const { kannel, createRecipient } = await buildMessagingApp();
  const recipient = await createRecipient('sms');
  await recipient.sendMessages('alert');
  await recipient.enqueueMessages('resolved');

  await recipient.sendMessages('alert');

  expect(listKinds(kannel.messages)).toEqual(['alert', 'alert']);
});

async function enqueueAlertDuringResolution() {
  const server = await buildMessagingApp();
  const recipient = await server.createRecipient('whatsapp');
  const { completion } = await server.startHangingAttempt(
    recipient,
    'resolved',
  );
  await recipient.enqueueMessages('alert');
  return { ...server, recipient, completion };
}

it('holds a new alert back while a resolution is with the provider', async () => {
  const { whatsApp, createSecondProcess, completion } =
    await enqueueAlertDuringResolution();

  await (await createSecondProcess()).drain();
  const kindsWhileHanging = listKinds(whatsApp.attempts);
  whatsApp.setBehavior('accept');
  await completion;

  expect(kindsWhileHanging).toEqual(['resolved']);
  expect(listKinds(whatsApp.messages)).toEqual(['resolved', 'alert']);
});

it('never retries a resolution that was cancelled during its attempt', async () => {
  const { whatsApp, kannel, completion, advanceTime } =
    await enqueueAlertDuringResolution();
  whatsApp.setBehavior('fail');
  await completion;
  whatsApp.setBehavior('accept');

  await advanceTime(15_000);

  expect(listKinds([...whatsApp.messages, ...kannel.messages])).toEqual([
    'alert',
  ]);
});

it("shows the status of a recipient's latest message", async () => {
  const { whatsApp, createRecipient, postStatuses } = await buildMessagingApp();
  const recipient = await createRecipient('whatsapp');
  await recipient.sendMessages('start');
  await recipient.sendMessages('alert');

  await postStatuses(whatsApp.messages[0], 'delivered');

  expect(await recipient.getStatus()).toMatchObject({
    kind: 'alert',
    status: 'sent',
  });
});
