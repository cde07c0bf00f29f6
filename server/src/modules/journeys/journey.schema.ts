import { type Static, type TObject, type TUnsafe, Type } from 'typebox';
import {
  ALERT_CAUSES,
  CHANNELS,
  CHECK_IN_REASONS,
  JOURNEY_EVENT_TYPES,
  JOURNEY_STATES,
  MAX_DRIVER_NAME_LENGTH,
  MAX_PLATE_LENGTH,
  MAX_VEHICLE_DESCRIPTION_LENGTH,
  MESSAGE_KINDS,
  RECIPIENT_STATUSES,
} from '../../domain/index.ts';
import {
  allowNull,
  createTextSchema,
  journeyModeSchema,
  latLngSchema,
  nullableReplyTimeSchema,
  placeSchema,
  replyTimeSchema,
} from '../../schemas/common.schema.ts';

/** `allowNull` without a union, which the serializer would validate on every upload reply. */
function createNullableObjectSchema<Schema extends TObject>(
  schema: Schema,
): TUnsafe<Static<Schema> | null> {
  return Type.Unsafe<Static<Schema> | null>({
    ...schema,
    type: ['object', 'null'],
  });
}

export const timestampSchema = Type.String({ format: 'date-time' });

export const vehicleSchema = Type.Object(
  {
    plate: createTextSchema(MAX_PLATE_LENGTH),
    description: createTextSchema(MAX_VEHICLE_DESCRIPTION_LENGTH),
    driverName: createTextSchema(MAX_DRIVER_NAME_LENGTH),
  },
  { title: 'Vehicle' },
);

const recipientSchema = Type.Object(
  {
    id: Type.String(),
    trustedPersonId: Type.Unsafe<string | null>({ type: ['string', 'null'] }),
    name: Type.String(),
    phoneE164: Type.String(),
    channel: Type.Enum(CHANNELS),
    lastMessageKind: Type.Enum(MESSAGE_KINDS),
    lastMessageStatus: Type.Enum(RECIPIENT_STATUSES),
    hasSmsFallback: Type.Boolean({
      description: 'WhatsApp failed, so messages go by SMS',
    }),
    optedOut: Type.Boolean(),
    revoked: Type.Boolean({
      description: 'The person was deleted, or their number was changed',
    }),
  },
  { title: 'JourneyRecipient' },
);

/** The domain's `SafetyState`, to which the phone applies its unsent commands. */
const safetyStateProperties = {
  state: Type.Enum(JOURNEY_STATES),
  pendingCheckIn: createNullableObjectSchema(
    Type.Object({
      sequenceNumber: Type.Integer(),
      reason: Type.Enum(CHECK_IN_REASONS),
      openedAt: timestampSchema,
      deadlineAt: timestampSchema,
    }),
  ),
  alert: createNullableObjectSchema(
    Type.Object({
      cause: Type.Enum(ALERT_CAUSES),
      occurredAt: timestampSchema,
      missedSequenceNumber: allowNull(Type.Integer()),
    }),
  ),
  lastSequenceNumber: Type.Integer(),
  answeredSequenceNumber: Type.Integer(),
  answeredAt: Type.Unsafe<string | null>({
    type: ['string', 'null'],
    format: 'date-time',
  }),
  commandKeys: Type.Array(Type.String()),
};

export const journeyStatusSchema = Type.Object(
  {
    ...safetyStateProperties,
    etaAt: nullableReplyTimeSchema,
    remainingDistanceM: Type.Number(),
    overdueAt: nullableReplyTimeSchema,
    routeVersion: Type.Integer(),
    recipients: Type.Array(recipientSchema),
    endedAt: nullableReplyTimeSchema,
    // Set while the arrival message waits for a selfie.
    selfieDeadlineAt: nullableReplyTimeSchema,
    isArrivalAutomatic: Type.Boolean(),
    serverTime: replyTimeSchema,
  },
  { title: 'JourneyStatus' },
);

const journeyProperties = {
  id: Type.String(),
  mode: journeyModeSchema,
  destinationLabel: Type.String(),
  // Null once the journey's position data has expired.
  destination: allowNull(placeSchema),
  startedAt: replyTimeSchema,
};

export const journeySummarySchema = Type.Object(
  {
    ...journeyProperties,
    state: Type.Enum(JOURNEY_STATES),
    endedAt: nullableReplyTimeSchema,
    hadAlert: Type.Boolean(),
  },
  { title: 'JourneySummary' },
);

export const journeySchema = Type.Object(
  {
    ...journeyProperties,
    ...journeyStatusSchema.properties,
    userId: Type.String(),
    timeZone: Type.String(),
    vehicle: allowNull(vehicleSchema),
    routeGeometry: Type.Array(latLngSchema, {
      description: 'Empty when there is no route',
    }),
    distanceM: Type.Number({
      description: 'The planned distance of the current route',
    }),
    durationS: Type.Number({
      description: 'The planned duration of the current route',
    }),
    totalDistanceM: Type.Number({
      description: 'distanceM plus the distance travelled on earlier routes',
    }),
    shareToken: Type.String(),
    shareUrl: Type.String({
      description: 'The link that the traveller shares by hand',
    }),
    selfieUrl: allowNull(Type.String()),
    hasPosition: Type.Boolean({
      description: 'A phone has uploaded a point of this open journey',
    }),
    isPositionDataExpired: Type.Boolean(),
  },
  { title: 'Journey' },
);

const eventDetailsSchema = Type.Partial(
  Type.Object({
    cause: Type.Enum(ALERT_CAUSES, {
      description: 'On manualAlert, checkInMissed and signalLost',
    }),
    isAutomatic: Type.Boolean({ description: 'On arrived' }),
    vehicle: vehicleSchema,
    recipientName: Type.String({ description: 'On messageFailed' }),
    channel: Type.Enum(CHANNELS, { description: 'On messageFailed' }),
    messageKind: Type.Enum(MESSAGE_KINDS, { description: 'On messageFailed' }),
  }),
);

const journeyEventSchema = Type.Object(
  {
    id: Type.String(),
    type: Type.Enum(JOURNEY_EVENT_TYPES),
    at: replyTimeSchema,
    lat: allowNull(Type.Number()),
    lng: allowNull(Type.Number()),
    details: eventDetailsSchema,
  },
  { title: 'JourneyEvent' },
);

export const journeyDetailSchema = Type.Object(
  { ...journeySchema.properties, events: Type.Array(journeyEventSchema) },
  { title: 'JourneyDetail' },
);

export type Vehicle = Static<typeof vehicleSchema>;
export type JourneyRecipient = Static<typeof recipientSchema>;
export type JourneyStatus = Static<typeof journeyStatusSchema>;
export type JourneySummary = Static<typeof journeySummarySchema>;
export type Journey = Static<typeof journeySchema>;
export type JourneyEventDetails = Static<typeof eventDetailsSchema>;
export type JourneyEvent = Static<typeof journeyEventSchema>;
export type JourneyDetail = Static<typeof journeyDetailSchema>;
