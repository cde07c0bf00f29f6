import {
  type TNull,
  type TSchema,
  type TString,
  type TUnion,
  Type,
} from 'typebox';
import {
  JOURNEY_MODES,
  MAX_PLACE_FORMATTED_LENGTH,
  MAX_PLACE_LABEL_LENGTH,
} from '../domain/index.ts';
import { API_ERROR_CODES } from '../errors.ts';

export function allowNull<Schema extends TSchema>(
  schema: Schema,
): TUnion<[Schema, TNull]> {
  return Type.Union([schema, Type.Null()]);
}

/** Text that PostgreSQL can store: no NUL and no unpaired surrogate. */
export function createTextSchema(maxLength: number): TString {
  return Type.String({ maxLength, pattern: '^[^\\u0000\\uD800-\\uDFFF]*$' });
}

export const uuidSchema = Type.String({
  pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$',
});

/** An ISO 8601 time in a request. The pattern excludes what `Date` or PostgreSQL rejects. */
export const requestTimeSchema = Type.String({
  format: 'date-time',
  pattern:
    '^[12]\\d{3}-\\d\\d-\\d\\dT\\d\\d:\\d\\d:[0-5]\\d(\\.\\d{1,9})?(Z|[+-]\\d\\d:\\d\\d)$',
});

/** A `Date` in a reply, serialized as ISO 8601. */
export const replyTimeSchema = Type.Unsafe<Date>({
  type: 'string',
  format: 'date-time',
});

export const nullableReplyTimeSchema = Type.Unsafe<Date | null>({
  type: ['string', 'null'],
  format: 'date-time',
});

export const idParamsSchema = Type.Object({ id: uuidSchema });

export const noContentSchema = Type.Null({ description: 'No content' });

export const latLngSchema = Type.Object(
  {
    lat: Type.Number({ minimum: -90, maximum: 90 }),
    lng: Type.Number({ minimum: -180, maximum: 180 }),
  },
  { title: 'LatLng' },
);

export const placeSchema = Type.Object(
  {
    label: Type.String({
      ...createTextSchema(MAX_PLACE_LABEL_LENGTH),
      minLength: 1,
    }),
    ...latLngSchema.properties,
    formatted: createTextSchema(MAX_PLACE_FORMATTED_LENGTH),
  },
  { title: 'Place' },
);

export const errorSchema = Type.Object(
  { code: Type.Enum(API_ERROR_CODES), message: Type.String() },
  { title: 'ErrorReply', description: 'An error' },
);

/** A phone number as typed or pasted; `requirePhoneE164` validates it. */
export const phoneNumberInputSchema = createTextSchema(100);

export const journeyModeSchema = Type.Enum(JOURNEY_MODES);
