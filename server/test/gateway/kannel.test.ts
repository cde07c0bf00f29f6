import { expect, it } from 'vitest';
import {
  MAX_NAME_LENGTH,
  MAX_PLACE_LABEL_LENGTH,
  REPLY_TEXTS,
  renderMessage,
  renderSignInCode,
} from '../../src/domain/index.ts';
import { buildContent } from '../support/message-content.factory.ts';
import { buildMessagingApp } from '../support/messaging-app.ts';
import { findFreePorts, startKannelGateway } from './kannel-gateway.ts';

const PHONE_E164 = '+15550100001';

async function startAppWithGateway(providerSettings = {}) {
  const ports = await findFreePorts();
  const server = await buildMessagingApp({
    providerSettings: {
      KANNEL_URL: `http://127.0.0.1:${ports.sendsms}`,
      KANNEL_CALLBACK_URL: `http://127.0.0.1:${ports.app}`,
      ...providerSettings,
    },
  });
  await server.app.listen({ host: '127.0.0.1', port: ports.app });
  const gateway = await startKannelGateway(ports);
  const recipient = await server.createRecipient('sms', PHONE_E164);
  server.messaging.dispatcher.start();
  return { ...server, gateway, recipient };
}

it('sends a sign-in code as one GSM-7 segment', async () => {
  const { messaging, gateway } = await startAppWithGateway();

  messaging.sendSignInCode(PHONE_E164, '482913');

  await expect.poll(gateway.getMessages).toEqual([
    {
      to: PHONE_E164,
      text: renderSignInCode('482913'),
      coding: 'gsm7',
      segmentCount: 1,
    },
  ]);
});

it.each([
  ['a long alert', 'gsm7', buildContent('alert')],
  [
    'a name from the GSM-7 extension table',
    'gsm7',
    buildContent('alert', { travellerName: 'José {{1}} [€] 100%d' }),
  ],
  [
    'a non-Latin name',
    'ucs2',
    buildContent('alert', { travellerName: 'ليلى 李梅' }),
  ],
  [
    'a name with a newline and an emoji',
    'ucs2',
    buildContent('resolved', { travellerName: 'Maya\n🦊' }),
  ],
  [
    'the longest possible message',
    'ucs2',
    buildContent('start', {
      travellerName: '🦊'.repeat(MAX_NAME_LENGTH),
      destinationLabel: '🏠'.repeat(MAX_PLACE_LABEL_LENGTH),
    }),
  ],
])('sends %s whole, as %s', async (_description, coding, content) => {
  const { gateway, recipient } = await startAppWithGateway();

  await recipient.enqueueMessages(content);

  await expect
    .poll(gateway.getMessages)
    .toMatchObject([
      { to: PHONE_E164, text: renderMessage(content).text, coding },
    ]);
});

it('marks a message delivered on its delivery report', async () => {
  const { recipient } = await startAppWithGateway();

  await recipient.enqueueMessages('alert');

  await expect
    .poll(recipient.getStatus)
    .toMatchObject({ kind: 'alert', status: 'delivered' });
});

it.each([
  ['STOP', 'text STOP'],
  ['"Arrêt" in UCS-2', 'ucs2 %00A%00r%00r%00%EA%00t'],
])(
  'confirms an inbound %s, and sends that number nothing more',
  async (_description, content) => {
    const { gateway, recipient } = await startAppWithGateway();
    gateway.sendInboundMessage(PHONE_E164, content);
    await expect.poll(gateway.getMessages).toHaveLength(1);

    await recipient.enqueueMessages('alert');

    await expect
      .poll(recipient.getStatus)
      .toMatchObject({ status: 'optedOut' });
    expect(gateway.getMessages()).toMatchObject([
      { to: PHONE_E164, text: REPLY_TEXTS.stop },
    ]);
  },
);

it('fails a message when Kannel refuses the password', async () => {
  const { recipient } = await startAppWithGateway({
    KANNEL_PASSWORD: 'wrong-password',
  });

  await recipient.enqueueMessages('start');

  await expect.poll(recipient.getStatus).toMatchObject({ status: 'failed' });
});

it("keeps numbers, text and credentials out of Kannel's log", async () => {
  const { gateway, recipient } = await startAppWithGateway();

  await recipient.enqueueMessages('alert');

  await expect.poll(recipient.getStatus).toMatchObject({ status: 'delivered' });
  expect(gateway.getLog()).not.toMatch(
    /5550100001|Maya|test-send-password|test-webhook-secret/,
  );
});
