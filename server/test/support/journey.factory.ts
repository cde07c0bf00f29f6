import {
  type LatLng,
  type LocationPoint,
  movePosition,
  SAMPLING_INTERVAL_MS,
} from '../../src/domain/index.ts';
import type { StartJourneyRequest } from '../../src/modules/journeys/journey-request.schema.ts';
import type {
  Journey,
  JourneyDetail,
  JourneyStatus,
} from '../../src/modules/journeys/journey.schema.ts';
import type { User } from '../../src/modules/users/user.schema.ts';
import { parseReply } from './parse-reply.ts';
import { buildTestApp, type TestApp } from './test-app.ts';
import { createTrustedPerson, createUser } from './user.factory.ts';

export const ORIGIN = { lat: 28.1, lng: -15.43 };

/** 3 km north of `ORIGIN`. */
export const DESTINATION = {
  label: 'Harbour Park',
  formatted: '1 Quay Street',
  ...movePosition(ORIGIN, 0, 3_000),
};

type CommandPath =
  'points' | 'checkin' | 'alert' | 'alert/resolve' | 'arrive' | 'cancel';

interface JourneyOptions extends Partial<StartJourneyRequest> {
  userFields?: Partial<User>;
  recipientCount?: number;
}

export function buildStartRequest(
  fields: Partial<StartJourneyRequest> = {},
): StartJourneyRequest {
  return {
    mode: 'walk',
    origin: ORIGIN,
    destination: DESTINATION,
    trustedPersonIds: [],
    timeZone: 'Europe/London',
    ...fields,
  };
}

export type TestJourney = Awaited<ReturnType<typeof createJourney>>;

/** A new user's walk from `ORIGIN` to `DESTINATION`, whose start messages have been sent. */
export async function createJourney(
  testApp: TestApp,
  { userFields, recipientCount = 1, ...fields }: JourneyOptions = {},
) {
  const user = await createUser(testApp, userFields);
  const trustedPeople = [];
  for (let index = 0; index < recipientCount; index++) {
    trustedPeople.push(await createTrustedPerson(user));
  }
  const startRequest = buildStartRequest({
    trustedPersonIds: trustedPeople.map(({ id }) => id),
    ...fields,
  });
  const journey = parseReply<Journey>(
    await user.sendRequest('POST', '/journeys', startRequest),
  );
  await testApp.services.messaging.drain();
  const url = `/journeys/${journey.id}`;

  /** A point recorded now, at a standstill. */
  function buildPoint(fields: Partial<LocationPoint> = {}): LocationPoint {
    return {
      ...ORIGIN,
      accuracyM: 10,
      speedMps: 0,
      recordedAt: testApp.clock.getCurrentTime().toISOString(),
      ...fields,
    };
  }

  async function sendCommand(path: CommandPath, body: object = {}) {
    return parseReply<JourneyStatus>(
      await user.sendRequest('POST', `${url}/${path}`, body),
    );
  }

  async function getDetail() {
    return parseReply<JourneyDetail>(await user.sendRequest('GET', url));
  }

  return {
    ...journey,
    url,
    user,
    trustedPeople,
    startRequest,
    buildPoint,
    sendCommand,
    getDetail,
    uploadPoint: (point: Partial<LocationPoint> = {}) =>
      sendCommand('points', { points: [buildPoint(point)] }),
    reportCheckIn: (outcome: string, body: object = {}) =>
      sendCommand('checkin', { outcome, sequenceNumber: 1, ...body }),
    getState: async () => (await getDetail()).state,
    listEventTypes: async () =>
      (await getDetail()).events.map(({ type }) => type),

    /** Advances the clock by `durationMs`, then uploads the points sampled at `position` in that time. */
    uploadStationaryPoints({ lat, lng }: LatLng, durationMs: number) {
      const points = [buildPoint({ lat, lng })];
      for (
        let elapsedMs = 0;
        elapsedMs < durationMs;
        elapsedMs += SAMPLING_INTERVAL_MS
      ) {
        testApp.clock.advanceTime(
          Math.min(SAMPLING_INTERVAL_MS, durationMs - elapsedMs),
        );
        points.push(buildPoint({ lat, lng }));
      }
      return sendCommand('points', { points });
    },

    /** Dispatches the outbox, then returns this journey's messages after its start messages. */
    async listMessages() {
      await testApp.services.messaging.drain();
      return testApp.messageSender.messages.filter(
        ({ to, kind }) =>
          kind !== 'start' &&
          journey.recipients.some(({ phoneE164 }) => phoneE164 === to),
      );
    },

    listStoredPoints: () =>
      testApp.database
        .selectFrom('locationPoints')
        .selectAll()
        .where('journeyId', '=', journey.id)
        .orderBy('recordedAt')
        .execute(),
  };
}

export async function buildAppWithJourney(options?: JourneyOptions) {
  const testApp = await buildTestApp();
  return { ...testApp, journey: await createJourney(testApp, options) };
}

export async function getShareState(
  { app }: Pick<TestApp, 'app'>,
  shareToken: string,
) {
  return parseReply<Record<string, unknown>>(
    await app.inject(`/t/${shareToken}/state`),
  );
}

/** The token of the link in the start message to `phoneE164`. */
export function getRecipientToken(
  { messageSender }: Pick<TestApp, 'messageSender'>,
  phoneE164: string,
) {
  const startMessage = messageSender.messages.findLast(
    ({ to, kind }) => to === phoneE164 && kind === 'start',
  );
  const token = startMessage?.text.match(/\/t\/([\w-]{32})/)?.[1];
  if (!token) {
    throw new Error('No start message with a link was sent to phoneE164');
  }
  return token;
}
