import { type Static, Type } from 'typebox';
import {
  ALERT_CAUSES,
  CHECK_IN_REASONS,
  OPEN_JOURNEY_STATES,
} from '../../domain/index.ts';
import {
  allowNull,
  journeyModeSchema,
  latLngSchema,
  placeSchema,
} from '../../schemas/common.schema.ts';
import { timestampSchema, vehicleSchema } from '../journeys/journey.schema.ts';

const openStateSchema = Type.Object(
  {
    state: Type.Enum(OPEN_JOURNEY_STATES),
    travellerName: Type.String(),
    mode: journeyModeSchema,
    destination: placeSchema,
    vehicle: allowNull(vehicleSchema),
    timeZone: Type.String(),
    position: allowNull(
      Type.Object({
        ...latLngSchema.properties,
        accuracyM: Type.Number(),
        recordedAt: timestampSchema,
      }),
    ),
    batteryLevel: allowNull(Type.Number({ description: 'From 0 to 1' })),
    etaAt: timestampSchema,
    remainingDistanceM: Type.Number(),
    travelledM: Type.Number({
      description: 'The distance along the current route',
    }),
    progressFraction: Type.Number({ description: 'From 0 to 1' }),
    routeVersion: Type.Integer(),
    pendingCheckIn: allowNull(
      Type.Object({
        reason: Type.Enum(CHECK_IN_REASONS),
        deadlineAt: timestampSchema,
      }),
    ),
    alert: allowNull(
      Type.Object({
        cause: Type.Enum(ALERT_CAUSES),
        occurredAt: timestampSchema,
        travellerPhoneE164: Type.String(),
      }),
    ),
    alertResolvedAt: allowNull(timestampSchema),
    serverTime: timestampSchema,
  },
  { title: 'OpenShareState' },
);

const arrivedStateSchema = Type.Object(
  {
    state: Type.Literal('arrived'),
    travellerName: Type.String(),
    destinationLabel: Type.String(),
    timeZone: Type.String(),
    arrivedAt: timestampSchema,
    isAutomatic: Type.Boolean(),
  },
  {
    title: 'ArrivedShareState',
    description: 'While the arrival message waits for a selfie',
  },
);

const endedStateSchema = Type.Object(
  { state: Type.Literal('ended') },
  {
    title: 'EndedShareState',
    description: 'For an ended, deleted, revoked or unknown link',
  },
);

export const shareStateSchema = Type.Union([
  openStateSchema,
  arrivedStateSchema,
  endedStateSchema,
]);

export const sharedRouteSchema = Type.Object(
  {
    polyline: Type.String({
      description:
        'An encoded polyline of precision 6; empty when there is no route',
    }),
  },
  { title: 'SharedRoute' },
);

export type OpenShareState = Static<typeof openStateSchema>;
export type ShareState = Static<typeof shareStateSchema>;
export type SharedRoute = Static<typeof sharedRouteSchema>;
