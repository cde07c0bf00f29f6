import { describe, expect, it } from 'vitest';
import { withLockedJourney } from '../../../../test/support/journey-lock.ts';
import { createJourney } from '../../../../test/support/journey.factory.ts';
import {
  buildPeerApp,
  buildTestApp,
} from '../../../../test/support/test-app.ts';
import { MINUTE_MS } from '../../../domain/index.ts';

async function createPendingJourneys(testApp, journeyCount) {
  const journeys = [];
  while (journeys.length < journeyCount) {
    const journey = await createJourney(testApp, { recipientCount: 2 });
    await journey.reportCheckIn('pending');
    journeys.push(journey);
  }
  return journeys;
}

describe('two server instances', () => {
  async function buildDueInstances() {
    const testApp = await buildTestApp();
    const peer = await buildPeerApp(testApp, {
      messageSender: testApp.messageSender,
    });
    const journeys = await createPendingJourneys(testApp, 12);
    testApp.clock.advanceTime(MINUTE_MS);
    const processDueWork = () =>
      Promise.all([testApp.processDueWork(), peer.processDueWork()]);

    /** Returns the distinct sequences of message kinds that the recipients got. */
    function listMessageSequences() {
      const sequences = journeys
        .flatMap(({ recipients }) => recipients)
        .map(({ phoneE164 }) =>
          testApp.messageSender.messages
            .filter(({ to }) => to === phoneE164)
            .map(({ kind }) => kind)
            .join(),
        );
      return [...new Set(sequences)];
    }

    return { journeys, processDueWork, listMessageSequences };
  }

  it('fire each deadline once', async () => {
    const { processDueWork, listMessageSequences } = await buildDueInstances();

    await processDueWork();

    expect(listMessageSequences()).toEqual(['start,alert']);
  });

  it('leave no alert repeated or unresolved when "I\'m OK" races the deadline', async () => {
    const { journeys, processDueWork, listMessageSequences } =
      await buildDueInstances();
    const answers = journeys.map(journey => journey.reportCheckIn('ok'));

    await Promise.all([...answers, processDueWork()]);
    await processDueWork();

    expect(['start', 'start,alert,resolved']).toEqual(
      expect.arrayContaining(listMessageSequences()),
    );
    expect(
      await Promise.all(journeys.map(journey => journey.getState())),
    ).toEqual(Array(12).fill('active'));
  });
});

describe('the monitor', () => {
  const rejectEvents = ({ pool }, journey) =>
    pool.query(
      `alter table journey_events add constraint fault check (journey_id <> '${journey.id}') not valid`,
    );

  it('escalates the other journeys when one fails', async () => {
    const testApp = await buildTestApp();
    const journeys = await createPendingJourneys(testApp, 3);
    await rejectEvents(testApp, journeys[1]);

    await testApp.advanceClock(MINUTE_MS);

    expect(
      await Promise.all(journeys.map(journey => journey.getState())),
    ).toEqual(['escalated', 'checkInPending', 'escalated']);
  });

  it('retries a failed journey at the next poll, without suspending the no-signal rule', async () => {
    const testApp = await buildTestApp();
    const journey = await createJourney(testApp);
    await rejectEvents(testApp, journey);
    await testApp.advanceClock(10 * MINUTE_MS);

    await testApp.pool.query(
      'alter table journey_events drop constraint fault',
    );
    await testApp.processDueWork();

    expect(await journey.getState()).toBe('escalated');
  });

  it('does not wait for a locked journey', async () => {
    const testApp = await buildTestApp();
    const [lockedJourney, journey] = await createPendingJourneys(testApp, 2);

    await withLockedJourney(testApp.database, lockedJourney.id, () =>
      testApp.advanceClock(MINUTE_MS),
    );

    expect(await journey.getState()).toBe('escalated');
  });
});
