import { expect, it } from 'vitest';
import { buildContent } from '../../../../../test/support/message-content.factory.ts';
import { buildMessagingApp } from '../../../../../test/support/messaging-app.ts';

it.each([
  ['Maya\nLee', 'Maya Lee', '0'],
  ['{{1}}', '{{1}}', '0'],
  ['A&to=+15550100002#%d', 'A&to=+15550100002#%d', '0'],
  ['Maya 🦊', 'Maya 🦊', '2'],
  ['李梅', '李梅', '2'],
])(
  'delivers the name %j as %j, with coding %s',
  async (travellerName, expectedName, coding) => {
    const { kannel, createRecipient } = await buildMessagingApp();
    const recipient = await createRecipient('sms');

    await recipient.sendMessages(buildContent('alert', { travellerName }));

    expect(kannel.messages).toMatchObject([
      {
        to: recipient.phoneE164,
        text: expect.stringContaining(`${expectedName} may need help`),
        query: { coding, charset: 'UTF-8' },
      },
    ]);
  },
);

it.each([
  [202, '0: Accepted for delivery', 'sent', 1],
  [202, '3: Queued for later delivery', 'queued', 1],
  [400, 'Missing receiver number, rejected', 'failed', 1],
  [403, 'Authorization failed for sendsms', 'failed', 1],
  [503, 'Temporal failure, try again later.', 'queued', 2],
])(
  'after %i %j has the status %s and makes %i attempt(s)',
  async (status, body, expectedStatus, attemptCount) => {
    const { kannel, createRecipient, advanceTime } = await buildMessagingApp();
    const recipient = await createRecipient('sms');
    kannel.setBehavior({ status, body });

    await recipient.sendMessages('start');
    await advanceTime(600_000);

    expect(await recipient.getStatus()).toMatchObject({
      status: expectedStatus,
    });
    expect(kannel.attempts).toHaveLength(attemptCount);
  },
);

it('makes no request for a number that Kannel would read as two recipients', async () => {
  const { messaging, kannel } = await buildMessagingApp();

  messaging.sendSignInCode('+15550100001 +15550100002', '482913');
  await messaging.drain();

  expect(kannel.attempts).toEqual([]);
});
