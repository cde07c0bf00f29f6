import { describe, expect, it } from 'vitest';
import { buildContent } from '../../../../../test/support/message-content.factory.ts';
import {
  buildMessagingApp,
  listKinds,
} from '../../../../../test/support/messaging-app.ts';
import { buildWhatsAppError } from '../../../../../test/support/whatsapp-stub.ts';

async function buildAppWithRecipient() {
  const server = await buildMessagingApp();
  return { ...server, recipient: await server.createRecipient('whatsapp') };
}

describe('for a number that is not on WhatsApp', () => {
  async function buildAppWithRefusal() {
    const server = await buildAppWithRecipient();
    server.whatsApp.setBehavior(buildWhatsAppError(131026));
    return server;
  }

  it('shows the fallback on the recipient', async () => {
    const { recipient } = await buildAppWithRefusal();

    await recipient.sendMessages('start');

    expect(await recipient.getStatus()).toEqual({
      kind: 'start',
      status: 'sent',
      hasSmsFallback: true,
    });
  });

  it('stays on SMS for later messages', async () => {
    const { whatsApp, kannel, recipient } = await buildAppWithRefusal();
    await recipient.sendMessages('start');

    await recipient.sendMessages('arrived');

    expect(listKinds(whatsApp.attempts)).toEqual(['start']);
    expect(listKinds(kannel.messages)).toEqual(['start', 'arrived']);
  });

  it('moves the messages that are already queued to SMS, in order', async () => {
    const { whatsApp, kannel, recipient } = await buildAppWithRefusal();

    await recipient.sendMessages('alert', 'resolved', 'arrived');

    expect(listKinds(whatsApp.attempts)).toEqual(['alert']);
    expect(listKinds(kannel.messages)).toEqual([
      'alert',
      'resolved',
      'arrived',
    ]);
  });

  it('fails the message when the SMS fails too', async () => {
    const { kannel, recipient } = await buildAppWithRefusal();
    kannel.setBehavior({ status: 400, body: 'Number(s) has/have been denied' });

    await recipient.sendMessages('alert');

    expect(await recipient.getStatus()).toEqual({
      kind: 'alert',
      status: 'failed',
      hasSmsFallback: true,
    });
  });

  it('adds a messageFailed event for each channel that fails', async () => {
    const { kannel, recipient, listFailureEvents } =
      await buildAppWithRefusal();
    kannel.setBehavior({ status: 400, body: 'Number(s) has/have been denied' });

    await recipient.sendMessages('alert');

    expect(await listFailureEvents()).toEqual([
      { recipientName: 'Sam', channel: 'whatsapp', messageKind: 'alert' },
      { recipientName: 'Sam', channel: 'sms', messageKind: 'alert' },
    ]);
  });
});

it('falls back after the third transient WhatsApp failure', async () => {
  const { whatsApp, kannel, recipient, advanceTime } =
    await buildAppWithRecipient();
  whatsApp.setBehavior('fail');
  await recipient.sendMessages('start');

  await advanceTime(1000);
  expect(kannel.messages).toHaveLength(0);
  await advanceTime(2000);
  expect(kannel.messages).toHaveLength(1);
});

it('does not send a failed resolution by SMS after a newer alert', async () => {
  const { whatsApp, kannel, recipient, postStatuses } =
    await buildAppWithRecipient();
  await recipient.sendMessages('resolved');
  await recipient.sendMessages('alert');

  await postStatuses(whatsApp.messages[0], 'failed');

  expect(kannel.messages).toEqual([]);
});

describe('the 30 s delivery deadline', () => {
  it.each([
    [29_999, []],
    [30_000, ['alert']],
  ])('after %i ms sends by SMS: %j', async (durationMs, expectedKinds) => {
    const { kannel, recipient, advanceTime } = await buildAppWithRecipient();
    await recipient.sendMessages('alert');

    await advanceTime(durationMs);

    expect(listKinds(kannel.messages)).toEqual(expectedKinds);
  });

  it('sends one SMS with two processes', async () => {
    const { kannel, recipient, advanceTime, createSecondProcess } =
      await buildAppWithRecipient();
    const secondProcess = await createSecondProcess();
    await recipient.sendMessages('alert');

    await Promise.all([advanceTime(30_000), secondProcess.drain()]);
    await advanceTime(30_000);

    expect(kannel.messages).toHaveLength(1);
  });

  it('does not apply to a delivered alert', async () => {
    const { whatsApp, kannel, recipient, advanceTime, postStatuses } =
      await buildAppWithRecipient();
    await recipient.sendMessages('alert');
    await postStatuses(whatsApp.messages[0], 'delivered');

    await advanceTime(30_000);

    expect(kannel.messages).toEqual([]);
  });

  it('does not apply to other kinds', async () => {
    const { kannel, recipient, advanceTime } = await buildAppWithRecipient();
    await recipient.sendMessages('start');

    await advanceTime(30_000);

    expect(kannel.messages).toEqual([]);
  });

  it('does not apply to an alert that a resolution has superseded', async () => {
    const { kannel, recipient, advanceTime } = await buildAppWithRecipient();
    await recipient.sendMessages('alert');
    await recipient.sendMessages('resolved');

    await advanceTime(30_000);

    expect(kannel.messages).toEqual([]);
  });

  it('passes to the ended message of a journey cancelled during its alert', async () => {
    const { kannel, recipient, advanceTime } = await buildAppWithRecipient();
    await recipient.sendMessages('alert');
    await recipient.sendMessages(
      buildContent('ended', { hasUnresolvedAlert: true }),
    );

    await advanceTime(30_000);

    expect(kannel.messages).toMatchObject([
      { text: expect.stringContaining('may still need help') },
    ]);
  });

  it('is not postponed by a second alert, whose text the SMS carries', async () => {
    const { kannel, recipient, advanceTime } = await buildAppWithRecipient();
    await recipient.sendMessages('alert');
    await advanceTime(20_000);
    await recipient.sendMessages(buildContent('alert', { cause: 'manual' }));

    await advanceTime(10_000);

    expect(kannel.messages).toMatchObject([
      { text: expect.stringContaining('pressed the alert button') },
    ]);
  });
});
