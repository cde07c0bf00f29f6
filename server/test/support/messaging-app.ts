import { expect, onTestFinished } from 'vitest';
import type { ServerContext } from '../../src/context.ts';
import {
  type Channel,
  MESSAGE_KINDS,
  type MessageContent,
  type MessageKind,
  renderMessage,
} from '../../src/domain/index.ts';
import {
  createMessaging,
  type Messaging,
} from '../../src/modules/messaging/messaging.service.ts';
import { enqueueMessages } from '../../src/modules/messaging/outbox/outbox.service.ts';
import { createProviderSender } from '../../src/modules/messaging/provider-sender.ts';
import type { ProviderSettings } from '../../src/modules/messaging/provider-settings.schema.ts';
import { buildContent } from './message-content.factory.ts';
import { startProviderStubs } from './provider-stubs.ts';
import { insertRecipients, type RecipientRow } from './recipient.factory.ts';
import { buildTestApp } from './test-app.ts';
import { createTestContext } from './test-database.ts';
import { buildWhatsAppWebhook } from './whatsapp-stub.ts';

/** A kind stands for its default content. */
type Content = MessageKind | MessageContent;

/** Returns the kind of each stub message that has default content. */
export function listKinds(messages: { text: string }[]) {
  return messages.map(({ text }) =>
    MESSAGE_KINDS.find(kind =>
      text.endsWith(renderMessage(buildContent(kind)).text),
    ),
  );
}

function enqueueContents(
  { database, clock }: ServerContext,
  recipients: RecipientRow[],
  contents: Content[],
) {
  const messages = recipients.flatMap(recipient =>
    contents.map(content => ({
      ...recipient,
      recipientId: recipient.id,
      content: typeof content === 'string' ? buildContent(content) : content,
    })),
  );
  return database
    .transaction()
    .execute(transaction =>
      enqueueMessages(transaction, messages, clock.getCurrentTime()),
    );
}

async function createTestRecipient(
  context: ServerContext,
  messaging: Messaging,
  channel: Channel,
  phoneE164: string,
) {
  const [row] = (await insertRecipients(context.database, channel, [
    phoneE164,
  ])) as [RecipientRow];
  return {
    ...row,
    enqueueMessages: (...contents: Content[]) =>
      enqueueContents(context, [row], contents),
    async sendMessages(...contents: Content[]) {
      await enqueueContents(context, [row], contents);
      await messaging.drain();
    },
    getStatus: () =>
      context.database
        .selectFrom('journeyRecipients')
        .select([
          'lastMessageKind as kind',
          'lastMessageStatus as status',
          'hasSmsFallback',
        ])
        .where('id', '=', row.id)
        .executeTakeFirstOrThrow(),
  };
}

function createQueries({ database }: ServerContext) {
  return {
    listOutboxRows: () =>
      database
        .selectFrom('outboundMessages')
        .selectAll()
        .orderBy('sortOrder')
        .execute(),
    async listFailureEvents() {
      const events = await database
        .selectFrom('journeyEvents')
        .select('details')
        .where('type', '=', 'messageFailed')
        .orderBy('sortOrder')
        .execute();
      return events.map(event => event.details);
    },
    async listOptedOutNumbers() {
      const optOuts = await database
        .selectFrom('optOuts')
        .select('phoneE164')
        .where('isOptedOut', '=', true)
        .execute();
      return optOuts.map(optOut => optOut.phoneE164);
    },
  };
}

/** Messaging with the production senders and webhooks, against the provider stubs. */
export async function buildMessagingApp(
  options: {
    settings?: Record<string, unknown>;
    providerSettings?: Partial<ProviderSettings>;
  } = {},
) {
  const { whatsApp, kannel, ...stubs } = await startProviderStubs();
  const settings = { ...stubs.settings, ...options.providerSettings };
  const sender = createProviderSender(settings);
  const { app, services, ...context } = await buildTestApp({
    // As long as a test may take, so that a slow machine causes no timeout.
    settings: { MESSAGE_TIMEOUT_MS: 60_000, ...options.settings },
    messageSender: sender,
    providerSettings: settings,
  });
  const { messaging } = services;
  // Runs before the app's own teardown, which waits for hanging requests.
  onTestFinished(stubs.close);

  let phoneNumberCount = 0;
  const generatePhoneNumber = () => `+${15550200000 + phoneNumberCount++}`;

  return {
    app,
    context,
    messaging,
    whatsApp,
    kannel,
    ...createQueries(context),
    createRecipient: (channel: Channel, phoneE164 = generatePhoneNumber()) =>
      createTestRecipient(context, messaging, channel, phoneE164),
    async enqueueBacklog(
      channel: Channel,
      kind: MessageKind,
      messageCount: number,
    ) {
      const phoneNumbers = Array.from(
        { length: messageCount },
        generatePhoneNumber,
      );
      await enqueueContents(
        context,
        await insertRecipients(context.database, channel, phoneNumbers),
        [kind],
      );
    },
    /** Resolves while WhatsApp holds the request. `completion` resolves once the outbox has drained. */
    async startHangingAttempt(recipient: RecipientRow, kind: MessageKind) {
      whatsApp.setBehavior('hang');
      await enqueueContents(context, [recipient], [kind]);
      const completion = messaging.drain();
      await expect.poll(() => whatsApp.attempts).toHaveLength(1);
      return { completion };
    },
    async advanceTime(durationMs: number) {
      context.clock.advanceTime(durationMs);
      await messaging.drain();
    },
    /** Posts each WhatsApp status in a webhook of its own. */
    async postStatuses(
      message: { id: string } | undefined,
      ...statuses: string[]
    ) {
      for (const status of statuses) {
        const response = await app.inject(
          buildWhatsAppWebhook({
            statuses: [{ status, biz_opaque_callback_data: message?.id }],
          }),
        );
        expect(response.statusCode).toBe(200);
        await messaging.drain();
      }
    },
    createSecondProcess: async () =>
      createMessaging(
        await createTestContext({
          settings: context.config,
          clock: context.clock,
        }),
        sender,
      ),
  };
}
