import cors from '@fastify/cors';
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { fastifyPlugin } from 'fastify-plugin';
import { Type } from 'typebox';
import {
  CHANNELS,
  type LatLng,
  MESSAGE_STATUSES,
  SECOND_MS,
} from '../src/domain/index.ts';
import { idParamsSchema } from '../src/schemas/common.schema.ts';
import { requirePhoneE164 } from '../src/schemas/user-input.ts';
import type { Services } from '../src/services.ts';
import type { FakeClock } from '../test/support/fake-clock.ts';
import type { FakeMessageSender } from '../test/support/fake-message-sender.ts';
import { TEST_PHONE_NUMBER } from './test-account.ts';

/** The preview's simulator makes a shorter advance every second. */
const MIN_RETENTION_ADVANCE_S = 60;
const MAX_ADVANCE_S = 365 * 24 * 3600;
const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

interface DevRouteOptions {
  services: Services;
  clock: FakeClock;
  messageSender: FakeMessageSender;
  /** Absent without map data. */
  startLocation?: LatLng;
}

const registerDevRoutes: FastifyPluginAsyncTypebox<DevRouteOptions> = async (
  app,
  { services, clock, messageSender, startLocation },
) => {
  const { messaging, monitor, retention } = services;
  const channel = Type.Enum(CHANNELS);

  // The browser preview has its own origin.
  await app.register(cors, {
    origin: PREVIEW_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  // The plugin's hook runs after authentication, so it never sees a 401.
  app.addHook('onError', async ({ headers: { origin = '' } }, reply) => {
    if (PREVIEW_ORIGIN_PATTERN.test(origin)) {
      void reply.header('access-control-allow-origin', origin);
    }
  });

  app.get('/dev/test-account', () => ({
    testPhoneNumber: TEST_PHONE_NUMBER,
    startLocation,
  }));

  app.get('/dev/messages', () => ({ messages: messageSender.messages }));

  app.get(
    '/dev/journeys/:id/points',
    { schema: { params: idParamsSchema } },
    async ({ params }) => ({
      points: await services.context.database
        .selectFrom('locationPoints')
        .select('recordedAt')
        .where('journeyId', '=', params.id)
        .orderBy('recordedAt')
        .execute(),
    }),
  );

  app.post(
    '/dev/inbound',
    {
      schema: {
        body: Type.Object({
          from: Type.String(),
          channel,
          text: Type.String(),
        }),
      },
    },
    async ({ body }, reply) => {
      await messaging.receiveMessage({
        ...body,
        from: requirePhoneE164(body.from),
      });
      await messaging.drain();
      return reply.code(204).send();
    },
  );

  app.post(
    '/dev/delivery',
    {
      schema: {
        body: Type.Object({
          to: Type.String(),
          channel,
          status: Type.Enum(MESSAGE_STATUSES),
        }),
      },
    },
    ({ body }, reply) => {
      messageSender.setStatus(
        requirePhoneE164(body.to),
        body.channel,
        body.status,
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/dev/clock/advance',
    {
      config: { rateLimit: false },
      schema: {
        body: Type.Object({
          seconds: Type.Number({ minimum: 0, maximum: MAX_ADVANCE_S }),
        }),
      },
    },
    async ({ body }) => {
      clock.advanceTime(body.seconds * SECOND_MS);
      await monitor.processDueDeadlines();
      await messaging.drain();
      if (body.seconds >= MIN_RETENTION_ADVANCE_S) {
        await retention.deleteExpiredData();
      }
      return { now: clock.getCurrentTime() };
    },
  );
};

/** Not encapsulated, so that its CORS headers apply to every route. */
export const devRoutes = fastifyPlugin(registerDevRoutes);
