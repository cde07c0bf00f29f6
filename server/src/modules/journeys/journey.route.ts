import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import {
  idParamsSchema,
  noContentSchema,
} from '../../schemas/common.schema.ts';
import { commandRoutes } from './commands/command.route.ts';
import { updateVehicle } from './commands/vehicle.service.ts';
import { deleteEndedJourney } from './history/deletion.service.ts';
import { listRecentJourneys } from './history/history.repository.ts';
import {
  findCurrentJourney,
  getJourneyDetail,
} from './history/history.service.ts';
import type { JourneyRouteOptions } from './journey-context.ts';
import { getJourneyKey } from './journey-key.ts';
import {
  startJourneyRequestSchema,
  uploadRequestSchema,
  vehicleRequestSchema,
} from './journey-request.schema.ts';
import {
  journeyDetailSchema,
  journeySchema,
  journeyStatusSchema,
  journeySummarySchema,
} from './journey.schema.ts';
import { startJourney } from './commands/start.service.ts';
import { uploadPoints } from './uploads/upload.service.ts';

export const journeyRoutes: FastifyPluginAsyncTypebox<
  JourneyRouteOptions
> = async (app, { journeyContext }) => {
  app.post(
    '/journeys',
    {
      schema: {
        operationId: 'startJourney',
        summary: 'Start a journey and send each recipient a link',
        body: startJourneyRequestSchema,
        response: { 201: journeySchema },
      },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(await startJourney(journeyContext, request.userId, request.body)),
  );

  app.get(
    '/journeys',
    {
      schema: {
        operationId: 'listJourneys',
        summary: 'List the last 10 journeys, newest first',
        response: {
          200: Type.Object({ journeys: Type.Array(journeySummarySchema) }),
        },
      },
    },
    async request => ({
      journeys: await listRecentJourneys(
        journeyContext.database,
        request.userId,
      ),
    }),
  );

  app.get(
    '/journeys/current',
    {
      schema: {
        operationId: 'getCurrentJourney',
        summary: 'Get the open journey; 204 when there is none',
        response: { 200: journeySchema, 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const journey = await findCurrentJourney(journeyContext, request.userId);
      return journey ?? reply.code(204).send(null);
    },
  );

  app.get(
    '/journeys/:id',
    {
      schema: {
        operationId: 'getJourney',
        summary: 'Get a journey with its timeline',
        params: idParamsSchema,
        response: { 200: journeyDetailSchema },
      },
    },
    request => getJourneyDetail(journeyContext, getJourneyKey(request)),
  );

  app.delete(
    '/journeys/:id',
    {
      schema: {
        operationId: 'deleteJourney',
        summary: 'Delete an ended journey',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteEndedJourney(journeyContext, getJourneyKey(request));
      return reply.code(204).send(null);
    },
  );

  app.put(
    '/journeys/:id/vehicle',
    {
      schema: {
        operationId: 'updateVehicle',
        summary:
          'Replace the vehicle details; with every field empty, remove them',
        params: idParamsSchema,
        body: vehicleRequestSchema,
        response: { 200: journeySchema },
      },
    },
    request =>
      updateVehicle(journeyContext, getJourneyKey(request), request.body),
  );

  app.post(
    '/journeys/:id/points',
    {
      config: { verifiesSession: true },
      schema: {
        operationId: 'uploadPoints',
        summary: 'Store a batch of points and run the detection rules',
        params: idParamsSchema,
        body: uploadRequestSchema,
        response: { 200: journeyStatusSchema },
      },
    },
    ({ tokenHash, params, body }) =>
      uploadPoints(journeyContext, { tokenHash, journeyId: params.id }, body),
  );

  await app.register(commandRoutes, { journeyContext });
};
