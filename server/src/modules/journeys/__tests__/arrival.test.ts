import { describe, expect, it } from 'vitest';
import {
  buildAppWithJourney,
  DESTINATION,
} from '../../../../test/support/journey.factory.ts';
import { MINUTE_MS } from '../../../domain/index.ts';

describe('POST /journeys/:id/arrive', () => {
  it('sends one arrival message at once for a request and its retry', async () => {
    const { journey } = await buildAppWithJourney();

    await journey.sendCommand('arrive');
    await journey.sendCommand('arrive');

    expect(await journey.listMessages()).toMatchObject([{ kind: 'arrived' }]);
  });

  it('holds the message for a selfie, also on a retry', async () => {
    const { journey, clock } = await buildAppWithJourney();
    await journey.sendCommand('arrive', { awaitSelfie: true });
    clock.advanceTime(MINUTE_MS);

    const retry = await journey.sendCommand('arrive', { awaitSelfie: true });

    expect(retry.selfieDeadlineAt).toBe('2027-01-07T22:02:00.000Z');
    expect(await journey.listMessages()).toEqual([]);
  });

  it('sends the held message when the selfie is skipped', async () => {
    const { journey } = await buildAppWithJourney();
    await journey.sendCommand('arrive', { awaitSelfie: true });

    await journey.sendCommand('arrive', { awaitSelfie: false });

    expect(await journey.listMessages()).toMatchObject([{ kind: 'arrived' }]);
  });

  it('ends a pending check-in without an alert', async () => {
    const { journey, advanceClock } = await buildAppWithJourney();
    await journey.reportCheckIn('pending');

    await journey.sendCommand('arrive');
    await advanceClock(MINUTE_MS);

    expect(await journey.listMessages()).toMatchObject([{ kind: 'arrived' }]);
  });

  it('dates an arrival that syncs late by its occurredAt', async () => {
    const { journey, clock } = await buildAppWithJourney();
    const occurredAt = '2027-01-07T22:03:00.000Z';
    clock.advanceTime(5 * MINUTE_MS);

    expect((await journey.sendCommand('arrive', { occurredAt })).endedAt).toBe(
      occurredAt,
    );
  });
});

describe('an automatic arrival', () => {
  it('says that the phone reached the destination', async () => {
    const { journey } = await buildAppWithJourney();

    await journey.uploadStationaryPoints(DESTINATION, MINUTE_MS);

    expect(await journey.listMessages()).toMatchObject([
      { text: expect.stringContaining('phone reached Harbour Park') },
    ]);
  });

  it('waits for a selfie when selfies are on by default', async () => {
    const { journey } = await buildAppWithJourney({
      userFields: { selfieDefault: true },
    });

    const status = await journey.uploadStationaryPoints(DESTINATION, MINUTE_MS);

    expect(status).toMatchObject({
      isArrivalAutomatic: true,
      selfieDeadlineAt: '2027-01-07T22:03:00.000Z',
    });
    expect(await journey.listMessages()).toEqual([]);
  });
});

describe('POST /journeys/:id/cancel', () => {
  it('sends one message for a request and its retry', async () => {
    const { journey } = await buildAppWithJourney();

    await journey.sendCommand('cancel');
    await journey.sendCommand('cancel');

    expect(await journey.listMessages()).toMatchObject([{ kind: 'ended' }]);
  });

  it('sends no location', async () => {
    const { journey } = await buildAppWithJourney();
    await journey.uploadPoint();

    await journey.sendCommand('cancel');

    expect(await journey.listMessages()).toMatchObject([
      { kind: 'ended', text: expect.not.stringMatching(/28\.1|https:/) },
    ]);
  });
});
