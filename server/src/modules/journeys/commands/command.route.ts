import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { idParamsSchema } from '../../../schemas/common.schema.ts';
import { discardInvalidOptionalFields } from '../../../schemas/optional-fields.ts';
import type { JourneyRouteOptions } from '../journey-context.ts';
import { getJourneyKey } from '../journey-key.ts';
import {
  alertRequestSchema,
  arriveRequestSchema,
  cancelRequestSchema,
  checkInRequestSchema,
} from '../journey-request.schema.ts';
import { journeyStatusSchema } from '../journey.schema.ts';
import { executeCommand } from './command.service.ts';

// The phone sends commands in order, so a limit on any of them could delay an alert.
const commandConfig = { rateLimit: false } as const;

const commandSchema = {
  params: idParamsSchema,
  response: { 200: journeyStatusSchema },
};

export const commandRoutes: FastifyPluginAsyncTypebox<
  JourneyRouteOptions
> = async (app, { journeyContext }) => {
  // A command whose fields are all optional needs no body.
  app.addHook('preValidation', async request => {
    request.body ??= {};
  });

  app.post(
    '/journeys/:id/checkin',
    {
      config: commandConfig,
      preValidation: discardInvalidOptionalFields,
      schema: {
        ...commandSchema,
        operationId: 'reportCheckIn',
        summary: 'Report that a check-in opened, was answered or was missed',
        body: checkInRequestSchema,
      },
    },
    request =>
      executeCommand(journeyContext, getJourneyKey(request), {
        ...request.body,
        type: 'checkIn',
      }),
  );

  app.post(
    '/journeys/:id/alert',
    {
      config: commandConfig,
      preValidation: discardInvalidOptionalFields,
      schema: {
        ...commandSchema,
        operationId: 'sendAlert',
        summary: 'Alert the recipients',
        body: alertRequestSchema,
      },
    },
    request =>
      executeCommand(journeyContext, getJourneyKey(request), {
        ...request.body,
        type: 'alert',
      }),
  );

  app.post(
    '/journeys/:id/alert/resolve',
    {
      config: commandConfig,
      schema: {
        ...commandSchema,
        operationId: 'resolveAlert',
        summary: 'Tell the recipients that the traveller is safe',
        body: alertRequestSchema,
      },
    },
    request =>
      executeCommand(journeyContext, getJourneyKey(request), {
        ...request.body,
        type: 'resolve',
      }),
  );

  app.post(
    '/journeys/:id/arrive',
    {
      config: commandConfig,
      schema: {
        ...commandSchema,
        operationId: 'reportArrival',
        summary: 'End the journey as arrived',
        body: arriveRequestSchema,
      },
    },
    request =>
      executeCommand(journeyContext, getJourneyKey(request), {
        ...request.body,
        type: 'arrive',
      }),
  );

  app.post(
    '/journeys/:id/cancel',
    {
      config: commandConfig,
      schema: {
        ...commandSchema,
        operationId: 'cancelJourney',
        summary: 'End the journey as cancelled',
        body: cancelRequestSchema,
      },
    },
    request =>
      executeCommand(journeyContext, getJourneyKey(request), {
        occurredAt: request.body.occurredAt,
        type: 'cancel',
      }),
  );
};
