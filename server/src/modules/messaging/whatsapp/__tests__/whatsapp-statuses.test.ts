import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildMessagingApp } from '../../../../../test/support/messaging-app.ts';
import { buildWhatsAppWebhook } from '../../../../../test/support/whatsapp-stub.ts';
import { DAY_MS } from '../../../../domain/index.ts';

async function sendStartMessage() {
  const server = await buildMessagingApp();
  const recipient = await server.createRecipient('whatsapp');
  await recipient.sendMessages('start');
  return { ...server, recipient, message: server.whatsApp.messages[0] };
}

it.each([
  [['sent', 'delivered'], 'delivered', 0],
  [['read'], 'delivered', 0],
  [['delivered', 'sent'], 'delivered', 0],
  [['delivered', 'delivered'], 'delivered', 0],
  [['delivered', 'failed'], 'delivered', 0],
  [['deleted'], 'sent', 0],
  [['sent', 'failed', 'failed'], 'sent', 1],
  [['failed', 'sent', 'failed'], 'sent', 1],
  [['failed', 'delivered'], 'delivered', 1],
])(
  '%j gives the status %s and %i SMS',
  async (statuses, expectedStatus, smsCount) => {
    const { kannel, recipient, message, postStatuses } =
      await sendStartMessage();

    await postStatuses(message, ...statuses);

    expect(await recipient.getStatus()).toMatchObject({
      status: expectedStatus,
    });
    expect(kannel.messages).toHaveLength(smsCount);
  },
);

it('gives one SMS and one event for the same failure posted in parallel', async () => {
  const { kannel, message, postStatuses, listFailureEvents } =
    await sendStartMessage();

  await Promise.all([1, 2, 3, 4].map(() => postStatuses(message, 'failed')));

  expect(kannel.messages).toHaveLength(1);
  expect(await listFailureEvents()).toHaveLength(1);
});

it.each([
  [131026, 'recipient', 40],
  [999999, 'recipient', 40],
  [131042, 'operator', 50],
])(
  'logs the failure %i, of the class %s, at level %i',
  async (code, errorClass, level) => {
    const { app, context, message } = await sendStartMessage();
    const status = {
      status: 'failed',
      biz_opaque_callback_data: message?.id,
      errors: [{ code }],
    };

    await app.inject(buildWhatsAppWebhook({ statuses: [status] }));

    expect(context.logLines.map(line => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ level, errorClass, error: `whatsapp:${code}` }),
    );
  },
);

it('counts a template fault that a failed status reports', async () => {
  const { app, context, message } = await sendStartMessage();
  const status = {
    status: 'failed',
    biz_opaque_callback_data: message?.id,
    errors: [{ code: 132015 }],
  };

  await app.inject(buildWhatsAppWebhook({ statuses: [status] }));

  expect(await context.metricsRegistry.metrics()).toContain(
    'waylight_delivery_failures_total{channel="whatsapp",result="operator"} 1',
  );
});

it('applies a status that arrives days late', async () => {
  const { recipient, message, postStatuses, advanceTime } =
    await sendStartMessage();
  await advanceTime(3 * DAY_MS);

  await postStatuses(message, 'delivered');

  expect(await recipient.getStatus()).toMatchObject({ status: 'delivered' });
});

it('sends no SMS for a failure that arrives after the message has expired', async () => {
  const { kannel, message, postStatuses, advanceTime } =
    await sendStartMessage();
  await advanceTime(DAY_MS);

  await postStatuses(message, 'failed');

  expect(kannel.messages).toEqual([]);
});

describe('a status that arrives before the reply to the send request', () => {
  async function postEarlyStatus(
    status: string,
    behavior: 'accept' | 'disconnect',
  ) {
    const server = await buildMessagingApp();
    const recipient = await server.createRecipient('whatsapp');
    const { completion } = await server.startHangingAttempt(recipient, 'start');
    await server.app.inject(
      buildWhatsAppWebhook({
        statuses: [
          { status, biz_opaque_callback_data: server.whatsApp.attempts[0]?.id },
        ],
      }),
    );
    server.whatsApp.setBehavior(behavior);
    await completion;
    return { ...server, recipient };
  }

  it('is not lowered by that reply', async () => {
    const { recipient } = await postEarlyStatus('delivered', 'accept');

    expect(await recipient.getStatus()).toMatchObject({ status: 'delivered' });
  });

  it('gives one SMS when it is a failure', async () => {
    const { kannel } = await postEarlyStatus('failed', 'accept');

    expect(kannel.messages).toHaveLength(1);
  });

  it('prevents a retry when that reply is lost', async () => {
    const { whatsApp, advanceTime } = await postEarlyStatus(
      'sent',
      'disconnect',
    );

    await advanceTime(DAY_MS);

    expect(whatsApp.attempts).toHaveLength(1);
  });
});

it('applies a status among unknown and foreign ones', async () => {
  const { app, recipient, message } = await sendStartMessage();
  const statuses = [randomUUID(), 'not-a-uuid', undefined, message?.id].map(
    id => ({ status: 'delivered', biz_opaque_callback_data: id }),
  );

  const response = await app.inject(buildWhatsAppWebhook({ statuses }));

  expect(response.statusCode).toBe(200);
  expect(await recipient.getStatus()).toMatchObject({ status: 'delivered' });
});
