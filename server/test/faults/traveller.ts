import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { CHANNELS } from '../../src/domain/index.ts';
import { createHttpClient } from '../support/http-client.ts';
import { buildStartRequest, ORIGIN } from '../support/journey.factory.ts';
import { createTrustedPerson, createUser } from '../support/user.factory.ts';
import { type Cluster, waitForEmptyOutbox } from './cluster.ts';

const RETRY_OPTIONS = { interval: 200, timeout: 120_000 };

// The production build has no injected clock, so the 60 s are skipped in the row.
const EXPIRE_CHECK_IN_SQL = `
  update journeys set
    version = version + 1,
    check_in_deadline_at = started_at,
    safety = jsonb_set(safety::jsonb, '{pendingCheckIn,deadlineAt}', to_jsonb(started_at))
  where id = $1`;

export type Traveller = Awaited<ReturnType<typeof startTraveller>>;

/** A phone on a journey, with one recipient per channel. It retries each request on the next process. */
export async function startTraveller(
  { testApp, servers }: Cluster,
  firstServerIndex = 0,
) {
  const user = await createUser(testApp);
  const recipients = await Promise.all(
    CHANNELS.map(channel => createTrustedPerson(user, { channel })),
  );
  const journeyId = randomUUID();
  const acknowledgedPointTimes: Date[] = [];
  let serverIndex = firstServerIndex;

  function postUntilAccepted(path: string, body: object) {
    return vi.waitFor(() => {
      const { origin } = servers[serverIndex++ % servers.length];
      return createHttpClient(origin, user.token)('POST', path, body);
    }, RETRY_OPTIONS);
  }

  function reportCheckIn(outcome: 'pending' | 'ok') {
    return postUntilAccepted(`/journeys/${journeyId}/checkin`, {
      outcome,
      sequenceNumber: 1,
    });
  }

  async function expireCheckIn() {
    await testApp.pool.query(EXPIRE_CHECK_IN_SQL, [journeyId]);
  }

  await postUntilAccepted(
    '/journeys',
    buildStartRequest({
      id: journeyId,
      trustedPersonIds: recipients.map(({ id }) => id),
    }),
  );

  return {
    journeyId,
    recipientNumbers: recipients.map(({ phoneE164 }) => phoneE164),
    acknowledgedPointTimes,
    async uploadPoint() {
      const point = { ...ORIGIN, accuracyM: 10, recordedAt: new Date() };
      await postUntilAccepted(`/journeys/${journeyId}/points`, {
        points: [point],
      });
      acknowledgedPointTimes.push(point.recordedAt);
    },
    sendAlert: () =>
      postUntilAccepted(`/journeys/${journeyId}/alert`, { id: randomUUID() }),
    reportCheckIn,
    expireCheckIn,
    /** Leaves the alert to a monitor. */
    async missCheckIn() {
      await reportCheckIn('pending');
      await expireCheckIn();
    },
  };
}

export async function startTravellers(
  cluster: Cluster,
  travellerCount: number,
) {
  const travellers: Traveller[] = [];
  for (let index = 0; index < travellerCount; index++) {
    travellers.push(await startTraveller(cluster, index));
  }
  await waitForEmptyOutbox(cluster);
  return travellers;
}
