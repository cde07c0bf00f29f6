import { type Static, Type } from 'typebox';
import { createTextSchema } from '../../../schemas/common.schema.ts';
import { unixTimeSchema } from '../webhook.ts';

const identifierSchema = createTextSchema(512);
const providerErrorSchema = Type.Object({ code: Type.Integer() });

export const sendReplySchema = Type.Object({
  contacts: Type.Optional(
    Type.Array(Type.Object({ wa_id: Type.Optional(identifierSchema) })),
  ),
  messages: Type.Array(
    Type.Object({
      id: identifierSchema,
      message_status: Type.Optional(Type.String()),
    }),
    { minItems: 1 },
  ),
});

export const errorReplySchema = Type.Object({ error: providerErrorSchema });

const statusSchema = Type.Object({
  status: Type.String(),
  biz_opaque_callback_data: Type.Optional(Type.String()),
  recipient_user_id: Type.Optional(identifierSchema),
  errors: Type.Optional(Type.Array(providerErrorSchema)),
});

const messageSchema = Type.Object({
  id: Type.String(),
  timestamp: unixTimeSchema,
  from: Type.Optional(Type.String()),
  from_user_id: Type.Optional(identifierSchema),
  text: Type.Optional(Type.Object({ body: Type.String() })),
  button: Type.Optional(Type.Object({ text: Type.String() })),
});

/** Every property is optional, because other webhook fields have other shapes. */
const changeValueSchema = Type.Partial(
  Type.Object({
    metadata: Type.Object({ phone_number_id: Type.Optional(Type.String()) }),
    statuses: Type.Array(statusSchema),
    messages: Type.Array(messageSchema),
  }),
);

export const notificationSchema = Type.Object({
  entry: Type.Array(
    Type.Object({
      changes: Type.Array(
        Type.Object({ field: Type.String(), value: changeValueSchema }),
      ),
    }),
  ),
});

export const subscriptionQuerySchema = Type.Object({
  'hub.mode': Type.Literal('subscribe'),
  'hub.verify_token': Type.Optional(Type.String()),
  'hub.challenge': Type.String(),
});

export type WhatsAppStatus = Static<typeof statusSchema>;
export type WhatsAppNotification = Static<typeof notificationSchema>;
