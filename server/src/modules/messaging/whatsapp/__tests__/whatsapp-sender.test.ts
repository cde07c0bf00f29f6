import { describe, expect, it, onTestFinished } from 'vitest';
import { buildContent } from '../../../../../test/support/message-content.factory.ts';
import { buildMessagingApp } from '../../../../../test/support/messaging-app.ts';
import { startProviderStubs } from '../../../../../test/support/provider-stubs.ts';
import type { StubBehavior } from '../../../../../test/support/stub-server.ts';
import {
  buildWhatsAppAcceptance,
  buildWhatsAppError,
} from '../../../../../test/support/whatsapp-stub.ts';
import {
  MESSAGE_KINDS,
  type MessageContent,
  renderMessage,
} from '../../../../domain/index.ts';
import { sendWhatsAppMessage } from '../whatsapp-sender.ts';

async function sendToStub(
  content: MessageContent,
  behavior: StubBehavior = 'accept',
) {
  const { whatsApp, settings, close } = await startProviderStubs();
  onTestFinished(close);
  whatsApp.setBehavior(behavior);
  const result = await sendWhatsAppMessage(
    settings,
    {
      id: 'message-id',
      to: '+15550100001',
      channel: 'whatsapp',
      kind: content.kind,
      ...renderMessage(content),
    },
    new AbortController().signal,
  );
  return { result, messages: whatsApp.messages };
}

it.each(MESSAGE_KINDS)(
  'sends the %s message as a template that reads like the SMS',
  async kind => {
    const content = buildContent(kind);

    const { messages } = await sendToStub(content);

    expect(messages).toMatchObject([
      {
        id: 'message-id',
        to: '+15550100001',
        templateName: `waylight_${kind}`,
        text: `Waylight: ${renderMessage(content).text}`,
      },
    ]);
  },
);

it('sends no empty value for an alert without a position', async () => {
  const { result } = await sendToStub(
    buildContent('alert', { position: null, batteryLevel: null }),
  );

  expect(result).toEqual({
    status: 'sent',
    providerId: expect.stringMatching(/^wamid\./),
  });
});

it.each([
  ['Maya\r\nSTOP', 'Maya STOP'],
  ['Maya\t      Lee', 'Maya Lee'],
  ['Maya 👩‍🚀', 'Maya 👩‍🚀'],
  ['{{1}}', '{{1}}'],
  ['"Maya" \\ {{2}}', '"Maya" \\ {{2}}'],
])('delivers the name %j as text', async (travellerName, expectedName) => {
  const { messages } = await sendToStub(
    buildContent('alert', { travellerName }),
  );

  expect(messages[0]?.text).toContain(
    `Waylight: ${expectedName} may need help.`,
  );
});

it('reports a message that Meta holds for assessment as queued', async () => {
  const { result } = await sendToStub(
    buildContent('start'),
    buildWhatsAppAcceptance('15550100001', 'held_for_quality_assessment'),
  );

  expect(result.status).toBe('queued');
});

it('treats an HTML error page as transient', async () => {
  const { result } = await sendToStub(buildContent('start'), {
    status: 502,
    body: '<html>Bad Gateway</html>',
  });

  expect(result).toEqual({
    status: 'failed',
    error: 'whatsapp:http502',
    errorClass: 'transient',
  });
});

describe.each([
  {
    errorClass: 'transient',
    nextChannel: 'whatsapp',
    logLevel: 40,
    codes: [1, 2, 131000, 131016, 131057, 133004, 4, 80007, 130429, 131056],
  },
  {
    errorClass: 'recipient',
    nextChannel: 'sms',
    logLevel: 40,
    codes: [131026, 131047, 131049, 131050, 130472, 130497, 131021],
  },
  {
    errorClass: 'operator',
    nextChannel: 'sms',
    logLevel: 50,
    codes: [
      0, 190, 131005, 368, 131031, 131042, 131048, 133010, 100, 131008, 131009,
      135000, 132000, 132001, 132005, 132007, 132012, 132015, 132016, 132018,
    ],
  },
] as const)(
  'the error class $errorClass',
  ({ errorClass, nextChannel, logLevel, codes }) => {
    async function sendWithError() {
      const server = await buildMessagingApp();
      server.whatsApp.setBehavior(buildWhatsAppError(codes[0]));
      await (await server.createRecipient('whatsapp')).sendMessages('start');
      return server;
    }

    it.each(codes)('includes the code %i', async code => {
      const { result } = await sendToStub(
        buildContent('start'),
        buildWhatsAppError(code),
      );

      expect(result).toEqual({
        status: 'failed',
        error: `whatsapp:${code}`,
        errorClass,
      });
    });

    it(`leads to an attempt by ${nextChannel}`, async () => {
      const { whatsApp, advanceTime, listOutboxRows } = await sendWithError();

      whatsApp.setBehavior('accept');
      await advanceTime(1000);

      expect(await listOutboxRows()).toMatchObject([
        { channel: nextChannel, status: 'sent' },
      ]);
    });

    it(`is logged at level ${logLevel}`, async () => {
      const { context } = await sendWithError();

      expect(context.logLines.map(line => JSON.parse(line))).toContainEqual(
        expect.objectContaining({
          level: logLevel,
          error: `whatsapp:${codes[0]}`,
        }),
      );
    });
  },
);
