import { type Static, Type } from 'typebox';
import {
  allowNull,
  createTextSchema,
  nullableReplyTimeSchema,
  placeSchema,
  replyTimeSchema,
} from '../../schemas/common.schema.ts';

export const userSchema = Type.Object(
  {
    id: Type.String(),
    phoneE164: Type.String(),
    displayName: Type.String({ description: 'Empty until the user sets it' }),
    homePlace: allowNull(placeSchema),
    selfieDefault: Type.Boolean(),
    disclaimerAcceptedAt: nullableReplyTimeSchema,
    createdAt: replyTimeSchema,
  },
  { title: 'User' },
);

export const userUpdateSchema = Type.Object(
  {
    displayName: Type.Optional(createTextSchema(400)),
    homePlace: Type.Optional(allowNull(placeSchema)),
    selfieDefault: Type.Optional(Type.Boolean()),
    disclaimerAccepted: Type.Optional(Type.Literal(true)),
  },
  { title: 'UserUpdate' },
);

export type User = Static<typeof userSchema>;
export type UserUpdate = Static<typeof userUpdateSchema>;
