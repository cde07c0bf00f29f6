import { describe, expect, it } from 'vitest';
import { buildContent } from '../../../../../test/support/message-content.factory.ts';
import {
  buildMessagingApp,
  listKinds,
} from '../../../../../test/support/messaging-app.ts';
import {
  buildWhatsAppAcceptance,
  buildWhatsAppError,
} from '../../../../../test/support/whatsapp-stub.ts';
import { DAY_MS } from '../../../../domain/index.ts';
import {
  deleteRecipientMessages,
  deleteExpiredMessages,
} from '../outbox.repository.ts';

describe.each(['journeys', 'users'] as const)(
  'after a deletion from %s',
  table => {
    it('erases sent messages and aliases at once', async () => {
      const { context, whatsApp, createRecipient, listOutboxRows } =
        await buildMessagingApp();
      whatsApp.setBehavior(buildWhatsAppAcceptance('15550109999'));
      await (await createRecipient('whatsapp')).sendMessages('alert', 'ended');

      await context.database.deleteFrom(table).execute();

      expect(await listOutboxRows()).toEqual([]);
      expect(
        await context.database
          .selectFrom('whatsappAliases')
          .selectAll()
          .execute(),
      ).toEqual([]);
    });

    it('sends an undelivered request for help by SMS, and then erases it', async () => {
      const { context, kannel, createRecipient, advanceTime, listOutboxRows } =
        await buildMessagingApp();
      const recipient = await createRecipient('whatsapp');
      await recipient.sendMessages(
        'alert',
        buildContent('ended', { hasUnresolvedAlert: true }),
      );

      await context.database.deleteFrom(table).execute();
      await advanceTime(30_000);

      expect(kannel.messages).toMatchObject([
        { text: expect.stringContaining('may still need help') },
      ]);
      expect(await listOutboxRows()).toEqual([]);
    });

    it('sends queued messages in order, with their fallback, and then erases them', async () => {
      const {
        context,
        messaging,
        whatsApp,
        kannel,
        createRecipient,
        listOutboxRows,
      } = await buildMessagingApp();
      whatsApp.setBehavior(buildWhatsAppError(131026));
      await (
        await createRecipient('whatsapp')
      ).enqueueMessages('alert', 'ended');

      await context.database.deleteFrom(table).execute();
      await messaging.drain();

      expect(listKinds(kannel.messages)).toEqual(['alert', 'ended']);
      expect(await listOutboxRows()).toEqual([]);
    });
  },
);

describe('deleteRecipientMessages', () => {
  it("cancels only the given recipients' messages", async () => {
    const { context, messaging, kannel, createRecipient } =
      await buildMessagingApp();
    const [revoked, remaining] = [
      await createRecipient('sms'),
      await createRecipient('sms'),
    ];
    await revoked.enqueueMessages('alert');
    await remaining.enqueueMessages('alert');

    await deleteRecipientMessages(context.database, [revoked.id]);
    await messaging.drain();

    expect(kannel.messages).toMatchObject([{ to: remaining.phoneE164 }]);
  });

  it('prevents the SMS fallback of an undelivered alert', async () => {
    const { context, kannel, createRecipient, advanceTime } =
      await buildMessagingApp();
    const recipient = await createRecipient('whatsapp');
    await recipient.sendMessages('alert');

    await deleteRecipientMessages(context.database, [recipient.id]);
    await advanceTime(30_000);

    expect(kannel.messages).toEqual([]);
  });
});

describe('deleteExpiredMessages', () => {
  it.each([
    [7 * DAY_MS - 1, ['start', 'ended']],
    [7 * DAY_MS, ['ended']],
  ])(
    'after %i ms keeps %j, of a sent start and an unsent ended message',
    async (ageMs, expectedKinds) => {
      const { context, createRecipient, listOutboxRows } =
        await buildMessagingApp();
      const recipient = await createRecipient('sms');
      await recipient.sendMessages('start');
      await recipient.enqueueMessages('ended');
      context.clock.advanceTime(ageMs);

      await deleteExpiredMessages(
        context.database,
        context.clock.getCurrentTime(),
        100,
      );

      expect((await listOutboxRows()).map(row => row.kind)).toEqual(
        expectedKinds,
      );
    },
  );
});
