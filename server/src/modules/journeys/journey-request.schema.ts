import { type Static, Type } from 'typebox';
import {
  CHECK_IN_OUTCOMES,
  CHECK_IN_REASONS,
  MAX_BATCH_SIZE,
  MAX_TRUSTED_PEOPLE,
} from '../../domain/index.ts';
import {
  allowNull,
  createTextSchema,
  journeyModeSchema,
  latLngSchema,
  placeSchema,
  requestTimeSchema,
  uuidSchema,
} from '../../schemas/common.schema.ts';
import { vehicleSchema } from './journey.schema.ts';

const EARTH_CIRCUMFERENCE_M = 40_075_000;
const MAX_SEQUENCE_NUMBER = 1_000_000;
const ID_DESCRIPTION = 'Makes a retry idempotent';

const occurredAtSchema = Type.Optional(
  Type.String({ ...requestTimeSchema, description: 'Defaults to now' }),
);
const batteryLevelSchema = Type.Optional(
  allowNull(
    Type.Number({ description: 'From 0 to 1; any other value is unknown' }),
  ),
);

const reportedPointSchema = Type.Object(
  {
    ...latLngSchema.properties,
    accuracyM: Type.Number({
      maximum: EARTH_CIRCUMFERENCE_M,
      description: 'Negative for an invalid fix, which is skipped',
    }),
    speedMps: Type.Optional(
      allowNull(Type.Number({ description: 'Negative when unknown' })),
    ),
    recordedAt: requestTimeSchema,
  },
  { title: 'ReportedPoint' },
);

const commandProperties = {
  occurredAt: occurredAtSchema,
  point: Type.Optional(allowNull(reportedPointSchema)),
  batteryLevel: batteryLevelSchema,
};

export const vehicleRequestSchema = Type.Partial(vehicleSchema, {
  title: 'VehicleRequest',
});

export const startJourneyRequestSchema = Type.Object(
  {
    id: Type.Optional(
      Type.String({ ...uuidSchema, description: ID_DESCRIPTION }),
    ),
    mode: journeyModeSchema,
    origin: latLngSchema,
    destination: placeSchema,
    trustedPersonIds: Type.Array(uuidSchema, { maxItems: MAX_TRUSTED_PEOPLE }),
    vehicle: Type.Optional(allowNull(vehicleRequestSchema)),
    timeZone: Type.String({
      ...createTextSchema(64),
      description: 'An IANA time zone',
    }),
  },
  { title: 'StartJourneyRequest' },
);

export const uploadRequestSchema = Type.Object(
  {
    points: Type.Array(reportedPointSchema, { maxItems: MAX_BATCH_SIZE }),
    batteryLevel: batteryLevelSchema,
  },
  { title: 'UploadRequest' },
);

export const checkInRequestSchema = Type.Object(
  {
    outcome: Type.Enum(CHECK_IN_OUTCOMES),
    sequenceNumber: Type.Integer({ minimum: 1, maximum: MAX_SEQUENCE_NUMBER }),
    reason: Type.Optional(Type.Enum(CHECK_IN_REASONS)),
    ...commandProperties,
  },
  { title: 'CheckInRequest' },
);

export const alertRequestSchema = Type.Object(
  {
    id: Type.Optional(
      Type.String({
        ...createTextSchema(64),
        minLength: 1,
        description: ID_DESCRIPTION,
      }),
    ),
    ...commandProperties,
  },
  { title: 'AlertRequest' },
);

export const arriveRequestSchema = Type.Object(
  {
    awaitSelfie: Type.Optional(
      Type.Boolean({
        description:
          'Holds the arrival message for a selfie; repeat the request with false to skip it. ' +
          "Defaults to false, or for an automatic arrival to the user's selfieDefault",
      }),
    ),
    isAutomatic: Type.Optional(
      Type.Boolean({ description: 'Defaults to false' }),
    ),
    ...commandProperties,
  },
  { title: 'ArriveRequest' },
);

export const cancelRequestSchema = Type.Object(
  { occurredAt: occurredAtSchema },
  { title: 'CancelRequest' },
);

export type VehicleRequest = Static<typeof vehicleRequestSchema>;
export type StartJourneyRequest = Static<typeof startJourneyRequestSchema>;
export type UploadRequest = Static<typeof uploadRequestSchema>;
export type CheckInRequest = Static<typeof checkInRequestSchema>;
export type AlertRequest = Static<typeof alertRequestSchema>;
export type ArriveRequest = Static<typeof arriveRequestSchema>;
