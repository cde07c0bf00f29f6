import { describe, expect, it, vi } from 'vitest';
import { buildAppWithJourney } from '../../../../test/support/journey.factory.ts';
import { buildPeerApp } from '../../../../test/support/test-app.ts';
import { MINUTE_MS } from '../../../domain/index.ts';

/** Returns the journey's state 1 ms before `durationMs` from now, and at that time. */
async function getStatesAround({ journey, advanceClock }, durationMs) {
  await advanceClock(durationMs - 1);
  const stateBefore = await journey.getState();
  await advanceClock(1);
  return [stateBefore, await journey.getState()];
}

describe('the check-in deadline', () => {
  it('escalates at 60 s and not before', async () => {
    const testApp = await buildAppWithJourney();
    await testApp.journey.reportCheckIn('pending');

    expect(await getStatesAround(testApp, MINUTE_MS)).toEqual([
      'checkInPending',
      'escalated',
    ]);
  });

  it('fires in a process that started after it was due', async () => {
    const testApp = await buildAppWithJourney();
    await testApp.journey.reportCheckIn('pending');
    testApp.clock.advanceTime(MINUTE_MS);
    const restartedApp = await buildPeerApp(testApp);

    await restartedApp.processDueWork();

    expect(restartedApp.messageSender.messages).toMatchObject([
      { kind: 'alert' },
    ]);
  });

  it("sends no second alert for the phone's missed", async () => {
    const { journey, advanceClock } = await buildAppWithJourney();
    await journey.reportCheckIn('pending');
    await advanceClock(MINUTE_MS);

    await journey.reportCheckIn('missed');

    expect(await journey.listMessages()).toMatchObject([{ kind: 'alert' }]);
  });

  it('reports its lateness as a metric', async () => {
    const { journey, advanceClock, metricsRegistry } =
      await buildAppWithJourney();
    await journey.reportCheckIn('pending');

    await advanceClock(MINUTE_MS + 1_500);

    expect(await metricsRegistry.metrics()).toContain(
      'waylight_deadline_lateness_seconds_sum{type="checkInTimeout"} 1.5',
    );
  });
});

describe('the no-signal rule', () => {
  it('escalates 10 min after the start and not before', async () => {
    expect(
      await getStatesAround(await buildAppWithJourney(), 10 * MINUTE_MS),
    ).toEqual(['active', 'escalated']);
  });

  it.each([
    ['a point', journey => journey.uploadPoint()],
    [
      'an old point',
      journey => journey.uploadPoint({ recordedAt: journey.startedAt }),
    ],
    ['a coarse point', journey => journey.uploadPoint({ accuracyM: 900 })],
    ['"I\'m OK"', journey => journey.reportCheckIn('ok')],
  ])('counts from the receipt of %s', async (_name, sendSignal) => {
    const testApp = await buildAppWithJourney();
    await testApp.advanceClock(4 * MINUTE_MS);

    await sendSignal(testApp.journey);

    expect(await getStatesAround(testApp, 10 * MINUTE_MS)).toEqual([
      'active',
      'escalated',
    ]);
  });

  it.each([
    [
      'an empty batch',
      journey => journey.sendCommand('points', { points: [] }),
    ],
    [
      'a repeated point',
      journey => journey.uploadPoint({ recordedAt: journey.startedAt }),
    ],
    ['a point at (0, 0)', journey => journey.uploadPoint({ lat: 0, lng: 0 })],
  ])('does not count %s as signal', async (_name, sendUpload) => {
    const testApp = await buildAppWithJourney();
    await testApp.journey.uploadPoint();
    await testApp.advanceClock(4 * MINUTE_MS);

    await sendUpload(testApp.journey);

    expect(await getStatesAround(testApp, 6 * MINUTE_MS)).toEqual([
      'active',
      'escalated',
    ]);
  });

  it('starts again after "I\'m safe"', async () => {
    const testApp = await buildAppWithJourney();
    await testApp.advanceClock(10 * MINUTE_MS);

    await testApp.journey.sendCommand('alert/resolve');

    expect(await getStatesAround(testApp, 10 * MINUTE_MS)).toEqual([
      'active',
      'escalated',
    ]);
  });

  it('sends the last position with its age, once', async () => {
    const { journey, advanceClock } = await buildAppWithJourney();
    await journey.uploadPoint();

    await advanceClock(10 * MINUTE_MS);
    await advanceClock(10 * MINUTE_MS);

    expect(await journey.listMessages()).toMatchObject([
      { text: expect.stringMatching(/28\.1.*10 min/) },
    ]);
  });

  it('is skipped for 60 s after the process starts', async () => {
    const testApp = await buildAppWithJourney();
    testApp.clock.advanceTime(30 * MINUTE_MS);

    const restartedApp = {
      ...(await buildPeerApp(testApp)),
      journey: testApp.journey,
    };

    expect(await getStatesAround(restartedApp, MINUTE_MS)).toEqual([
      'active',
      'escalated',
    ]);
  });

  it('is skipped for 60 s after a failed poll', async () => {
    const testApp = await buildAppWithJourney();
    vi.spyOn(testApp.pool, 'connect').mockRejectedValueOnce(
      new Error('Connection refused'),
    );

    await expect(testApp.advanceClock(30 * MINUTE_MS)).rejects.toThrow(
      'Connection refused',
    );

    expect(await getStatesAround(testApp, MINUTE_MS)).toEqual([
      'active',
      'escalated',
    ]);
  });
});

describe('the selfie wait', () => {
  it('sends the arrival message at 120 s and not before', async () => {
    const { journey, advanceClock } = await buildAppWithJourney();
    await journey.sendCommand('arrive', { awaitSelfie: true });

    await advanceClock(2 * MINUTE_MS - 1);
    const messagesBefore = await journey.listMessages();
    await advanceClock(1);

    expect(messagesBefore).toEqual([]);
    expect(await journey.listMessages()).toMatchObject([{ kind: 'arrived' }]);
  });
});
