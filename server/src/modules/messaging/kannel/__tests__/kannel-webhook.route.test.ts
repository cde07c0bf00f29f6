import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildMessagingApp } from '../../../../../test/support/messaging-app.ts';
import { PROVIDER_CREDENTIALS } from '../../../../../test/support/provider-credentials.ts';

const SECRET_QUERY = `secret=${PROVIDER_CREDENTIALS.KANNEL_WEBHOOK_SECRET}`;

async function sendStartMessage() {
  const { app, kannel, createRecipient } = await buildMessagingApp();
  const recipient = await createRecipient('sms');
  await recipient.sendMessages('start');
  const postReport = (type: number, secretQuery = SECRET_QUERY) =>
    app.inject(
      `/webhooks/sms/status?${secretQuery}&id=${kannel.messages[0]?.id}&type=${type}`,
    );
  return { recipient, postReport };
}

function buildStopRequest(from: string, secretQuery = SECRET_QUERY) {
  return {
    method: 'POST' as const,
    url: `/webhooks/sms/inbound?${secretQuery}&id=${randomUUID()}&time=1799000000`,
    headers: { 'content-type': 'text/plain', 'x-kannel-from': from },
    body: 'STOP',
  };
}

it.each([
  [[8, 4], 'sent'],
  [[8, 1], 'delivered'],
  [[1, 8], 'delivered'],
  [[8, 2], 'failed'],
  [[16, 8], 'failed'],
])(
  'turns the report types %j into the status %s',
  async (types, expectedStatus) => {
    const { recipient, postReport } = await sendStartMessage();

    for (const type of types) {
      await postReport(type);
    }

    expect(await recipient.getStatus()).toMatchObject({
      status: expectedStatus,
    });
  },
);

it('answers 200 to a report about an unknown message, so that Kannel does not repeat it', async () => {
  const { app } = await buildMessagingApp();

  const response = await app.inject(
    `/webhooks/sms/status?${SECRET_QUERY}&id=${randomUUID()}&type=1`,
  );

  expect(response.statusCode).toBe(200);
});

it.each(['+15550100001', '15550100001', '0015550100001'])(
  'accepts STOP from %s',
  async from => {
    const { app, listOptedOutNumbers } = await buildMessagingApp();

    const response = await app.inject(buildStopRequest(from));

    expect(response.statusCode).toBe(200);
    expect(await listOptedOutNumbers()).toEqual(['+15550100001']);
  },
);

describe.each(['', 'secret=', 'secret=wrong', 'secret=a&secret=b'])(
  'with the query %j in place of the secret',
  secretQuery => {
    it('refuses a report and changes nothing', async () => {
      const { recipient, postReport } = await sendStartMessage();

      const response = await postReport(2, secretQuery);

      expect(response.statusCode).toBe(401);
      expect(await recipient.getStatus()).toMatchObject({ status: 'sent' });
    });

    it('refuses STOP and changes nothing', async () => {
      const { app, listOptedOutNumbers } = await buildMessagingApp();

      const response = await app.inject(
        buildStopRequest('+15550100001', secretQuery),
      );

      expect(response.statusCode).toBe(401);
      expect(await listOptedOutNumbers()).toEqual([]);
    });
  },
);
