import { describe, expect, it, vi } from 'vitest';
import { withLockedJourney } from '../../../../test/support/journey-lock.ts';
import {
  buildAppWithJourney,
  createJourney,
} from '../../../../test/support/journey.factory.ts';
import { hashToken } from '../../../tokens.ts';
import { uploadPoints } from '../uploads/upload.service.ts';

/** Calls the service directly: calls made in one tick always share a batch. */
function uploadDirectly(
  { services },
  journey,
  { token = journey.user.token, point = journey.buildPoint() } = {},
) {
  return uploadPoints(
    services.journeyContext,
    { tokenHash: hashToken(token), journeyId: journey.id },
    { points: [point] },
  );
}

/** Each has uploaded once, so that its route is cached. */
async function buildAppWithTwoJourneys() {
  const testApp = await buildAppWithJourney();
  const journeys = [testApp.journey, await createJourney(testApp)];
  await Promise.all(
    journeys.map(journey => journey.sendCommand('points', { points: [] })),
  );
  return { ...testApp, journeys };
}

/** Runs `operation` between the batched read and the batched write of the next upload. */
function interceptWrite({ services }, operation) {
  const { uploadStatements } = services.journeyContext;
  const { writeUpload } = uploadStatements;
  vi.spyOn(uploadStatements, 'writeUpload').mockImplementationOnce(
    async upload => {
      await operation();
      return writeUpload(upload);
    },
  );
}

describe('concurrent uploads', () => {
  it('share one read and one write', async () => {
    const testApp = await buildAppWithTwoJourneys();
    const connect = vi.spyOn(testApp.pool, 'connect');

    await Promise.all(
      testApp.journeys.map(journey => uploadDirectly(testApp, journey)),
    );

    expect(connect).toHaveBeenCalledTimes(2);
  });

  it('are each checked against their own session', async () => {
    const testApp = await buildAppWithTwoJourneys();
    const [journey, otherJourney] = testApp.journeys;

    const results = await Promise.allSettled(
      ['unknown', otherJourney.user.token, journey.user.token].map(token =>
        uploadDirectly(testApp, journey, { token }),
      ),
    );

    expect(results).toMatchObject([
      { reason: { code: 'unauthorized' } },
      { reason: { code: 'notFound' } },
      { value: { recipients: [{ id: journey.recipients[0].id }] } },
    ]);
  });

  it('succeed beside one that the database rejects', async () => {
    const testApp = await buildAppWithTwoJourneys();
    const [rejectedJourney, acceptedJourney] = testApp.journeys;
    await testApp.pool.query(
      `alter table location_points add check (journey_id <> '${rejectedJourney.id}')`,
    );

    const results = await Promise.allSettled(
      testApp.journeys.map(journey => uploadDirectly(testApp, journey)),
    );

    expect(results.map(({ status }) => status)).toEqual([
      'rejected',
      'fulfilled',
    ]);
    expect(await acceptedJourney.listStoredPoints()).toHaveLength(1);
  });

  it('do not wait for a locked journey in their batch', async () => {
    const testApp = await buildAppWithTwoJourneys();
    const [lockedJourney, journey] = testApp.journeys;
    let blockedUpload;

    const status = await withLockedJourney(
      testApp.database,
      lockedJourney.id,
      () => {
        blockedUpload = uploadDirectly(testApp, lockedJourney);
        return uploadDirectly(testApp, journey);
      },
    );
    await blockedUpload;

    expect(status.state).toBe('active');
  });

  it('of one journey lose no point', async () => {
    const testApp = await buildAppWithTwoJourneys();
    const { journey } = testApp;
    const points = [1, 2, 3, 4].map(second =>
      journey.buildPoint({ recordedAt: `2027-01-07T22:00:0${second}Z` }),
    );

    await Promise.all(
      points.map(point => uploadDirectly(testApp, journey, { point })),
    );

    expect(await journey.listStoredPoints()).toHaveLength(4);
  });
});

describe('a batched write', () => {
  it('does not undo an answer that committed after its read', async () => {
    const testApp = await buildAppWithJourney();
    const { journey } = testApp;
    await journey.uploadStationaryPoints(journey.buildPoint(), 300_000);
    interceptWrite(testApp, () => journey.reportCheckIn('ok'));

    await journey.uploadStationaryPoints(journey.buildPoint(), 15_000);

    // The stop timer from before the answer would open a second check-in here.
    expect(await journey.uploadPoint()).toMatchObject({
      state: 'active',
      lastSequenceNumber: 1,
    });
  });

  it("does not outlive the journey's end", async () => {
    const testApp = await buildAppWithJourney();
    const { journey } = testApp;
    interceptWrite(testApp, () => journey.sendCommand('cancel'));

    expect((await journey.uploadPoint()).state).toBe('cancelled');
    expect(await journey.listStoredPoints()).toEqual([]);
  });
});
