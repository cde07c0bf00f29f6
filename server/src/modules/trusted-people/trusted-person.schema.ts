import { type Static, Type } from 'typebox';
import { CHANNELS } from '../../domain/index.ts';
import {
  createTextSchema,
  nullableReplyTimeSchema,
  phoneNumberInputSchema,
  replyTimeSchema,
} from '../../schemas/common.schema.ts';

export const trustedPersonSchema = Type.Object(
  {
    id: Type.String(),
    userId: Type.String(),
    name: Type.String(),
    phoneE164: Type.String(),
    channel: Type.Enum(CHANNELS),
    optedOut: Type.Boolean(),
    optedOutAt: nullableReplyTimeSchema,
    createdAt: replyTimeSchema,
  },
  { title: 'TrustedPerson' },
);

export const trustedPersonInputSchema = Type.Object(
  {
    name: createTextSchema(400),
    phoneNumber: phoneNumberInputSchema,
    channel: Type.Enum(CHANNELS),
  },
  { title: 'TrustedPersonInput' },
);

export type TrustedPerson = Static<typeof trustedPersonSchema>;
export type TrustedPersonInput = Static<typeof trustedPersonInputSchema>;
