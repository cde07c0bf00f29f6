import { expect, it } from 'vitest';
import { buildMessagingApp } from '../../../../test/support/messaging-app.ts';
import { buildWhatsAppError } from '../../../../test/support/whatsapp-stub.ts';

const PHONE_E164 = '+15550100001';

it('sends a sign-in code without storing it', async () => {
  const { messaging, kannel, listOutboxRows } = await buildMessagingApp();
  kannel.setBehavior('hang');

  messaging.sendSignInCode(PHONE_E164, '482913');

  await expect
    .poll(() => kannel.attempts)
    .toMatchObject([
      { to: PHONE_E164, text: expect.stringContaining('482913') },
    ]);
  expect(await listOutboxRows()).toEqual([]);
});

it.each([
  { status: 400, body: `Rejected ${PHONE_E164}: Maya, test-send-password` },
  'disconnect' as const,
])(
  'keeps numbers, text and credentials out of logs and stored errors after %j',
  async kannelBehavior => {
    const {
      context,
      messaging,
      whatsApp,
      kannel,
      createRecipient,
      listOutboxRows,
    } = await buildMessagingApp();
    whatsApp.setBehavior(
      buildWhatsAppError(
        190,
        `Token test-access-token cannot send Maya to ${PHONE_E164}`,
      ),
    );
    kannel.setBehavior(kannelBehavior);

    messaging.sendSignInCode(PHONE_E164, '482913');
    await (await createRecipient('whatsapp', PHONE_E164)).sendMessages('alert');

    const storedErrors = (await listOutboxRows()).map(row => row.error);
    expect(
      context.logLines.filter(line => line.includes('Send attempt failed')),
    ).toHaveLength(3);
    expect([...context.logLines, ...storedErrors].join()).not.toMatch(
      /5550100001|Maya|28\.141|\b482913\b|test-access-token|test-send-password|test-webhook-secret/,
    );
  },
);
