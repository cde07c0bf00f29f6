import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { withLockedJourney } from '../../../../../test/support/journey-lock.ts';
import {
  buildMessagingApp,
  listKinds,
} from '../../../../../test/support/messaging-app.ts';
import { addMilliseconds } from '../../../../clock.ts';
import { DAY_MS, HOUR_MS } from '../../../../domain/index.ts';
import { MAX_SENDS_PER_CHANNEL } from '../dispatcher.ts';
import { claimMessages } from '../outbox.repository.ts';

describe('during an SMS outage', () => {
  async function sendAlertDuringOutage() {
    const server = await buildMessagingApp();
    const recipient = await server.createRecipient('sms');
    server.kannel.setBehavior('disconnect');
    await recipient.sendMessages('alert');
    return { ...server, recipient };
  }

  it('doubles the retry delay from 1 s up to 15 s', async () => {
    const { kannel, advanceTime } = await sendAlertDuringOutage();

    for (const [index, retryDelayS] of [1, 2, 4, 8, 15, 15].entries()) {
      await advanceTime(retryDelayS * 1000 - 1);
      expect(kannel.attempts).toHaveLength(index + 1);
      await advanceTime(1);
      expect(kannel.attempts).toHaveLength(index + 2);
    }
  });

  it('sends the alert when the provider returns after 23 hours', async () => {
    const { kannel, advanceTime } = await sendAlertDuringOutage();
    for (let hour = 0; hour < 23; hour++) {
      await advanceTime(HOUR_MS);
    }

    kannel.setBehavior('accept');
    await advanceTime(15_000);

    expect(listKinds(kannel.messages)).toEqual(['alert']);
  });

  it('fails the alert after 24 hours', async () => {
    const { recipient, advanceTime } = await sendAlertDuringOutage();

    await advanceTime(DAY_MS);

    expect(await recipient.getStatus()).toMatchObject({ status: 'failed' });
  });

  it('reports the age of the oldest unsent alert until it is sent', async () => {
    const { context, kannel, advanceTime } = await sendAlertDuringOutage();
    const readGauge = () =>
      context.metricsRegistry.getSingleMetricAsString(
        'waylight_oldest_unsent_alert_age_seconds',
      );

    await advanceTime(42_000);
    expect(await readGauge()).toMatch(/ 42$/);
    kannel.setBehavior('accept');
    await advanceTime(15_000);
    expect(await readGauge()).toMatch(/ 0$/);
  });
});

describe('with a hanging provider', () => {
  it('ends the attempt at the timeout and schedules a retry', async () => {
    const { kannel, createRecipient, listOutboxRows } = await buildMessagingApp(
      { settings: { MESSAGE_TIMEOUT_MS: 20 } },
    );
    kannel.setBehavior('hang');

    await (await createRecipient('sms')).sendMessages('alert');

    expect(await listOutboxRows()).toMatchObject([
      { error: 'timeout', isLeased: false, nextAttemptAt: expect.any(Date) },
    ]);
  });

  it('keeps the other channel sending while its own is at the request limit', async () => {
    const { messaging, whatsApp, kannel, createRecipient, enqueueBacklog } =
      await buildMessagingApp();
    whatsApp.setBehavior('hang');
    await enqueueBacklog('whatsapp', 'alert', MAX_SENDS_PER_CHANNEL + 20);
    messaging.dispatcher.start();
    await expect
      .poll(() => whatsApp.attempts)
      .toHaveLength(MAX_SENDS_PER_CHANNEL);

    await (await createRecipient('sms')).enqueueMessages('start');

    await expect.poll(() => kannel.messages).toHaveLength(1);
    expect(whatsApp.attempts).toHaveLength(MAX_SENDS_PER_CHANNEL);
  });
});

describe('with several processes', () => {
  it('sends each message once', async () => {
    const { messaging, kannel, enqueueBacklog, createSecondProcess } =
      await buildMessagingApp();
    const secondProcess = await createSecondProcess();
    await enqueueBacklog('sms', 'alert', 500);

    await Promise.all([messaging.drain(), secondProcess.drain()]);

    expect(kannel.messages).toHaveLength(500);
    expect(new Set(kannel.messages.map(message => message.id)).size).toBe(500);
  });

  it("takes over a killed process's message when its lease expires", async () => {
    const { context, kannel, createRecipient, advanceTime } =
      await buildMessagingApp();
    await (await createRecipient('sms')).enqueueMessages('alert');
    const now = context.clock.getCurrentTime();
    await claimMessages(context.database, {
      channel: 'sms',
      limit: 1,
      excludedIds: [],
      now,
      leaseExpiresAt: addMilliseconds(now, 12_000),
    });

    await advanceTime(11_999);
    expect(kannel.messages).toHaveLength(0);
    await advanceTime(1);
    expect(kannel.messages).toHaveLength(1);
  });
});

it('does not repeat a message when the connection is cut before its result is committed', async () => {
  const { context, messaging, kannel, createRecipient, advanceTime } =
    await buildMessagingApp();
  const recipient = await createRecipient('sms');
  await recipient.enqueueMessages('alert');
  const terminateBlockedConnections = async () => {
    const { rows } = await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'
    `.execute(context.database);
    return rows.length;
  };

  await withLockedJourney(context.database, recipient.journeyId, async () => {
    await Promise.all([
      expect(messaging.drain()).rejects.toThrow(),
      expect.poll(terminateBlockedConnections).toBe(1),
    ]);
  });
  await advanceTime(HOUR_MS);

  expect(kannel.messages).toHaveLength(1);
  expect(await recipient.getStatus()).toMatchObject({ status: 'sent' });
});

it("sends an alert while another message's result waits for its journey's lock", async () => {
  const { context, messaging, kannel, createRecipient } =
    await buildMessagingApp();
  const [blocked, other] = [
    await createRecipient('sms'),
    await createRecipient('sms'),
  ];
  await blocked.enqueueMessages('start');

  await withLockedJourney(context.database, blocked.journeyId, async () => {
    messaging.dispatcher.start();
    await expect.poll(() => kannel.messages).toHaveLength(1);
    await other.enqueueMessages('alert');

    await expect
      .poll(() => listKinds(kannel.messages))
      .toEqual(['start', 'alert']);
  });
});

it('stores the result of an attempt in progress before it stops', async () => {
  const { messaging, kannel, createRecipient } = await buildMessagingApp();
  const recipient = await createRecipient('sms');
  await recipient.enqueueMessages('alert');
  kannel.setBehavior('hang');
  messaging.dispatcher.start();
  await expect.poll(() => kannel.attempts).toHaveLength(1);

  const shutdown = messaging.dispatcher.stop();
  kannel.setBehavior('accept');
  await shutdown;

  expect(await recipient.getStatus()).toMatchObject({ status: 'sent' });
});
