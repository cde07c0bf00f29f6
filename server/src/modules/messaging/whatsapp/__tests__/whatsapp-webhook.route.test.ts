import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildMessagingApp } from '../../../../../test/support/messaging-app.ts';
import { PROVIDER_CREDENTIALS } from '../../../../../test/support/provider-credentials.ts';
import {
  buildWhatsAppAcceptance,
  buildWhatsAppWebhook,
} from '../../../../../test/support/whatsapp-stub.ts';
import { REPLY_TEXTS } from '../../../../domain/index.ts';

const PHONE_E164 = '+15550100001';

function buildStopMessage(overrides = {}) {
  return {
    id: `wamid.${randomUUID()}`,
    from: PHONE_E164.slice(1),
    timestamp: '1799000000',
    type: 'text',
    text: { body: 'STOP' },
    ...overrides,
  };
}

function buildStopWebhook(overrides = {}) {
  return buildWhatsAppWebhook({ messages: [buildStopMessage(overrides)] });
}

describe('the subscription check', () => {
  const buildUrl = (token: string) =>
    `/webhooks/whatsapp?hub.mode=subscribe&hub.challenge=0012345&hub.verify_token=${token}`;

  it('answers with the bare challenge', async () => {
    const { app } = await buildMessagingApp();

    expect(
      await app.inject(buildUrl(PROVIDER_CREDENTIALS.WHATSAPP_VERIFY_TOKEN)),
    ).toMatchObject({ statusCode: 200, body: '0012345' });
  });

  it('refuses a wrong token', async () => {
    const { app } = await buildMessagingApp();

    expect((await app.inject(buildUrl('wrong-token'))).statusCode).toBe(401);
  });
});

describe('the signature', () => {
  const json = { 'content-type': 'application/json' };

  it.each([
    ['missing', 401, () => json],
    ['malformed', 401, () => ({ ...json, 'x-hub-signature-256': 'sha256=00' })],
    [
      'made with another secret',
      401,
      (value: object) => buildWhatsAppWebhook(value, 'another-secret').headers,
    ],
    ['made for another body', 401, () => buildWhatsAppWebhook({}).headers],
    ['missing from a text body', 415, () => ({ 'content-type': 'text/plain' })],
  ])(
    'when %s gives %i and changes nothing',
    async (_description, statusCode, buildHeaders) => {
      const {
        app,
        whatsApp,
        createRecipient,
        listOutboxRows,
        listOptedOutNumbers,
      } = await buildMessagingApp();
      await (
        await createRecipient('whatsapp', PHONE_E164)
      ).sendMessages('start');
      const rowsBefore = await listOutboxRows();
      const value = {
        messages: [buildStopMessage()],
        statuses: [
          {
            status: 'failed',
            biz_opaque_callback_data: whatsApp.messages[0]?.id,
          },
        ],
      };

      const response = await app.inject({
        ...buildWhatsAppWebhook(value),
        headers: buildHeaders(value),
      });

      expect(response.statusCode).toBe(statusCode);
      expect(await listOutboxRows()).toEqual(rowsBefore);
      expect(await listOptedOutNumbers()).toEqual([]);
    },
  );
});

it("accepts a notification above Fastify's default body limit", async () => {
  const { app } = await buildMessagingApp();

  const response = await app.inject(
    buildWhatsAppWebhook({ padding: 'é'.repeat(1_400_000) }),
  );

  expect(response.statusCode).toBe(200);
});

describe('STOP', () => {
  it('is confirmed once, as free text, when its webhook is repeated', async () => {
    const { app, messaging, whatsApp } = await buildMessagingApp();
    const webhook = buildStopWebhook();

    await app.inject(webhook);
    await app.inject(webhook);
    await messaging.drain();

    expect(whatsApp.messages).toMatchObject([
      { to: PHONE_E164, templateName: null, text: REPLY_TEXTS.stop },
    ]);
  });

  it('is read from a quick-reply button', async () => {
    const { app, listOptedOutNumbers } = await buildMessagingApp();

    await app.inject(
      buildStopWebhook({
        type: 'button',
        text: undefined,
        button: { text: 'Stop', payload: 'stop' },
      }),
    );

    expect(await listOptedOutNumbers()).toEqual([PHONE_E164]);
  });

  it('does not undo a START with a later timestamp', async () => {
    const { app, listOptedOutNumbers } = await buildMessagingApp();

    await app.inject(
      buildStopWebhook({ timestamp: '1799000001', text: { body: 'START' } }),
    );
    await app.inject(buildStopWebhook({ timestamp: '1799000000' }));

    expect(await listOptedOutNumbers()).toEqual([]);
  });

  it("is ignored when it was sent to the business account's other number", async () => {
    const { app, listOptedOutNumbers } = await buildMessagingApp();

    await app.inject(
      buildWhatsAppWebhook({
        metadata: { phone_number_id: '999' },
        messages: [buildStopMessage()],
      }),
    );

    expect(await listOptedOutNumbers()).toEqual([]);
  });

  it.each([
    ['5215512345678', '+525512345678'],
    ['525512345678', '+5215512345678'],
    ['551187654321', '+5511987654321'],
    ['5511987654321', '+551187654321'],
    ['5491123456789', '+541123456789'],
  ])(
    'from %s stops messages to its other spelling %s',
    async (from, phoneE164) => {
      const { app, createRecipient } = await buildMessagingApp();
      const recipient = await createRecipient('whatsapp', phoneE164);

      await app.inject(buildStopWebhook({ from }));
      await recipient.sendMessages('start');

      expect(await recipient.getStatus()).toMatchObject({ status: 'optedOut' });
    },
  );

  it('is matched on the wa_id of an earlier send', async () => {
    const { app, whatsApp, createRecipient, listOptedOutNumbers } =
      await buildMessagingApp();
    whatsApp.setBehavior(buildWhatsAppAcceptance('22507080910'));
    await (
      await createRecipient('whatsapp', '+2250707080910')
    ).sendMessages('start');

    await app.inject(buildStopWebhook({ from: '22507080910' }));

    expect(await listOptedOutNumbers()).toContain('+2250707080910');
  });

  it('is matched on the user id of an earlier status when it has no number', async () => {
    const { app, whatsApp, createRecipient, listOptedOutNumbers } =
      await buildMessagingApp();
    await (await createRecipient('whatsapp', PHONE_E164)).sendMessages('start');
    const status = {
      status: 'delivered',
      biz_opaque_callback_data: whatsApp.messages[0]?.id,
      recipient_user_id: 'US.1234567890',
    };
    await app.inject(buildWhatsAppWebhook({ statuses: [status] }));

    await app.inject(
      buildStopWebhook({ from: undefined, from_user_id: 'US.1234567890' }),
    );

    expect(await listOptedOutNumbers()).toEqual([PHONE_E164]);
  });
});
