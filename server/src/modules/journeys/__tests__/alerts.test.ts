import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildAppWithJourney,
  createJourney,
  DESTINATION,
} from '../../../../test/support/journey.factory.ts';
import { buildTestApp } from '../../../../test/support/test-app.ts';

describe('POST /journeys/:id/alert', () => {
  it('sends every recipient the position, the battery level and the number to call', async () => {
    const { journey } = await buildAppWithJourney({ recipientCount: 2 });

    await journey.sendCommand('alert', {
      point: journey.buildPoint({ accuracyM: 12 }),
      batteryLevel: 0.64,
    });

    const text = expect.stringMatching(
      /may need help.*\+44.*28\.10*, ?-15\.430*.*within 12 m.*64%/s,
    );
    expect(await journey.listMessages()).toMatchObject([{ text }, { text }]);
  });

  it("states the position's age at the time of sending for an alert that syncs late", async () => {
    const { journey, clock } = await buildAppWithJourney();
    const occurredAt = clock.getCurrentTime().toISOString();
    clock.advanceTime(60_000);
    const point = journey.buildPoint();
    clock.advanceTime(7 * 60_000);

    await journey.sendCommand('alert', { occurredAt, point });

    expect(await journey.listMessages()).toMatchObject([
      { text: expect.stringContaining('7 min old') },
    ]);
  });

  it('escalates with no body and no position', async () => {
    const { journey } = await buildAppWithJourney();

    const response = await journey.user.sendRequest(
      'POST',
      `${journey.url}/alert`,
    );

    expect(response.json()).toMatchObject({
      state: 'escalated',
      alert: { cause: 'manual' },
    });
    expect(await journey.listMessages()).toMatchObject([{ kind: 'alert' }]);
  });

  it('sends one alert for parallel requests with one id', async () => {
    const { journey } = await buildAppWithJourney();
    const id = randomUUID();

    await Promise.all(
      Array.from({ length: 5 }, () => journey.sendCommand('alert', { id })),
    );

    expect(await journey.listMessages()).toHaveLength(1);
  });

  it('sends again for a new alert', async () => {
    const { journey } = await buildAppWithJourney();

    await journey.sendCommand('alert');
    await journey.sendCommand('alert');

    expect(await journey.listMessages()).toMatchObject([
      { kind: 'alert' },
      { kind: 'alert' },
    ]);
  });

  it('returns the state of an ended journey and sends no alert', async () => {
    const { journey } = await buildAppWithJourney();
    await journey.sendCommand('arrive');

    expect((await journey.sendCommand('alert')).state).toBe('arrived');
    expect(await journey.listMessages()).toMatchObject([{ kind: 'arrived' }]);
  });

  it('is exempt from the request limit', async () => {
    const journey = await createJourney(
      await buildTestApp({ settings: { REQUESTS_PER_MINUTE: 2 } }),
    );
    await expect(journey.uploadPoint()).rejects.toThrow('429');

    expect((await journey.sendCommand('alert')).state).toBe('escalated');
  });

  it('commits neither the state nor the event when the outbox refuses the message', async () => {
    const { journey, pool } = await buildAppWithJourney();
    await pool.query(
      `alter table outbound_messages add check (kind <> 'alert')`,
    );

    await expect(journey.sendCommand('alert')).rejects.toThrow('500');

    expect(await journey.getDetail()).toMatchObject({
      state: 'active',
      events: [{ type: 'started' }],
    });
  });
});

describe('an open alert', () => {
  async function buildAppWithAlert() {
    const testApp = await buildAppWithJourney();
    await testApp.journey.sendCommand('alert');
    return testApp;
  }

  it('is resolved by "I\'m safe"', async () => {
    const { journey } = await buildAppWithAlert();

    expect(await journey.sendCommand('alert/resolve')).toMatchObject({
      state: 'active',
      alert: null,
    });
    expect(await journey.listMessages()).toMatchObject([
      { kind: 'alert' },
      { kind: 'resolved' },
    ]);
  });

  it('stays open after an "I\'m safe" that precedes it', async () => {
    const { journey } = await buildAppWithAlert();

    const status = await journey.sendCommand('alert/resolve', {
      occurredAt: '2027-01-07T21:59:59.999Z',
    });

    expect(status.state).toBe('escalated');
  });

  it('stays open at the destination', async () => {
    const { journey } = await buildAppWithAlert();

    expect(
      (await journey.uploadStationaryPoints(DESTINATION, 120_000)).state,
    ).toBe('escalated');
  });

  it('stays open after an automatic arrival that the phone reports late', async () => {
    const { journey } = await buildAppWithAlert();

    expect(
      (await journey.sendCommand('arrive', { isAutomatic: true })).state,
    ).toBe('escalated');
  });

  it('is resolved at once by "I\'ve arrived", before the selfie', async () => {
    const { journey } = await buildAppWithAlert();

    await journey.sendCommand('arrive', { awaitSelfie: true });

    expect(await journey.listMessages()).toMatchObject([
      { kind: 'alert' },
      { kind: 'resolved' },
    ]);
  });

  it('is mentioned in the message for a cancellation', async () => {
    const { journey } = await buildAppWithAlert();

    await journey.sendCommand('cancel');

    expect((await journey.listMessages()).at(-1)).toMatchObject({
      kind: 'ended',
      text: expect.stringMatching(/alert.*Call/s),
    });
  });
});
