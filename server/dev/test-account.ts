import type { InjectOptions } from 'fastify';
import { Registry } from 'prom-client';
import { buildApp } from '../src/app.ts';
import { addMilliseconds } from '../src/clock.ts';
import type { ServerContext } from '../src/context.ts';
import {
  DAY_MS,
  type JourneyMode,
  type LatLng,
  MINUTE_MS,
  movePosition,
  type Place,
  SECOND_MS,
} from '../src/domain/index.ts';
import { createLogger } from '../src/logger.ts';
import { insertSession } from '../src/modules/auth/session.repository.ts';
import { createValhallaRoutePlanner } from '../src/modules/routing/valhalla-route-planner.ts';
import { findOrCreateUser } from '../src/modules/users/user.repository.ts';
import { createServices } from '../src/services.ts';
import { generateToken, hashToken } from '../src/tokens.ts';
import { createFakeClock, type FakeClock } from '../test/support/fake-clock.ts';
import { createFakeMessageSender } from '../test/support/fake-message-sender.ts';
import { createFakePushGateway } from './fake-push-gateway.ts';

/** Like the numbers below, from a range that Ofcom reserves for fiction. */
export const TEST_PHONE_NUMBER = '+447700900123';

const TRUSTED_PEOPLE = [
  { name: 'Mum', phoneNumber: '+447700900456', channel: 'whatsapp' },
  { name: 'Jo', phoneNumber: '+447700900210', channel: 'whatsapp' },
  { name: 'Sam', phoneNumber: '+447700900871', channel: 'sms' },
];

interface PastJourney {
  mode: JourneyMode;
  /** The other end of the journey is the place nearest to this offset from home. */
  bearingDeg: number;
  distanceM: number;
  isHomeward?: boolean;
  hasCheckIn?: boolean;
  isCancelled?: boolean;
}

const PAST_JOURNEYS: PastJourney[] = [
  { mode: 'walk', bearingDeg: 20, distanceM: 1100, hasCheckIn: true },
  { mode: 'transit', bearingDeg: 160, distanceM: 1300, isCancelled: true },
  { mode: 'taxi', bearingDeg: 290, distanceM: 1500 },
  { mode: 'walk', bearingDeg: 220, distanceM: 1000, isHomeward: true },
];

interface SeedClient {
  clock: FakeClock;
  sendRequest<Reply>(
    method: InjectOptions['method'],
    url: string,
    payload?: object,
  ): Promise<Reply>;
}

/** Calls the real API as `userId`, on a clock that starts one day per past journey ago. */
async function createSeedClient(
  serverContext: ServerContext,
  userId: string,
): Promise<SeedClient> {
  const clock = createFakeClock(
    addMilliseconds(
      serverContext.clock.getCurrentTime(),
      -PAST_JOURNEYS.length * DAY_MS,
    ),
  );
  const context = {
    ...serverContext,
    clock,
    logger: createLogger('error'),
    metricsRegistry: new Registry(),
  };
  const services = createServices(context, {
    messageSender: createFakeMessageSender(),
    pushGateway: createFakePushGateway(context.logger),
    routePlanner: createValhallaRoutePlanner(context),
  });
  const app = await buildApp(services);
  const token = generateToken();
  await insertSession(context.database, {
    tokenHash: hashToken(token),
    userId,
    createdAt: clock.getCurrentTime(),
  });

  return {
    clock,
    async sendRequest(method, url, payload) {
      const response = await app.inject({
        method,
        url,
        payload,
        headers: { authorization: `Bearer ${token}` },
      });
      if (response.statusCode >= 400) {
        throw new Error(
          `${method} ${url} answered ${response.statusCode}: ${response.body}`,
        );
      }
      await services.messaging.drain();
      return response.json();
    },
  };
}

async function seedJourney(
  { clock, sendRequest }: SeedClient,
  journey: PastJourney,
  home: Place,
  trustedPersonIds: string[],
): Promise<void> {
  const { places } = await sendRequest<{ places: Place[] }>(
    'POST',
    '/places/search',
    {
      query: '',
      referenceLocation: movePosition(
        home,
        journey.bearingDeg,
        journey.distanceM,
      ),
    },
  );
  const [place] = places;
  if (!place) {
    return;
  }
  const { id, durationS } = await sendRequest<{
    id: string;
    durationS: number;
  }>('POST', '/journeys', {
    mode: journey.mode,
    origin: journey.isHomeward ? place : home,
    destination: journey.isHomeward ? { ...home, label: 'Home' } : place,
    trustedPersonIds,
    timeZone: 'UTC',
  });
  const halfDurationMs = (durationS * SECOND_MS) / 2;
  clock.advanceTime(halfDurationMs);
  if (journey.hasCheckIn) {
    clock.advanceTime(5 * MINUTE_MS);
    await sendRequest('POST', `/journeys/${id}/checkin`, {
      outcome: 'ok',
      sequenceNumber: 1,
      reason: 'stop',
    });
  }
  clock.advanceTime(halfDurationMs);
  await sendRequest(
    'POST',
    `/journeys/${id}/${journey.isCancelled ? 'cancel' : 'arrive'}`,
  );
  clock.advanceTime(DAY_MS - 2 * halfDurationMs);
}

/** Gives the test login a profile, trusted people and past journeys, unless it has a profile. */
export async function seedTestAccount(
  context: ServerContext,
  townCenter: LatLng,
): Promise<void> {
  const user = await findOrCreateUser(
    context.database,
    TEST_PHONE_NUMBER,
    context.clock.getCurrentTime(),
  );
  if (user.displayName) {
    return;
  }
  const client = await createSeedClient(context, user.id);
  const home = await client.sendRequest<Place>(
    'POST',
    '/places/reverse',
    movePosition(townCenter, 315, 700),
  );
  await client.sendRequest('PATCH', '/me', {
    displayName: 'Maya',
    homePlace: home,
    disclaimerAccepted: true,
  });

  const trustedPersonIds = [];
  for (const person of TRUSTED_PEOPLE) {
    const { id } = await client.sendRequest<{ id: string }>(
      'POST',
      '/trusted-people',
      person,
    );
    trustedPersonIds.push(id);
  }
  for (const journey of PAST_JOURNEYS) {
    await seedJourney(client, journey, home, trustedPersonIds);
  }
}
