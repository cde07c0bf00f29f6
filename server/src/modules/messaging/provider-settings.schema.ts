import { type Static, Type } from 'typebox';

const originSchema = Type.String({ pattern: '^https?://[^/]+/?$' });
const secretSchema = Type.String({ minLength: 1 });

export const providerSettingsSchema = Type.Object({
  WHATSAPP_API_URL: originSchema,
  WHATSAPP_API_VERSION: Type.String({
    pattern: '^v\\d+\\.\\d+$',
    default: 'v25.0',
  }),
  WHATSAPP_PHONE_NUMBER_ID: Type.String({ pattern: '^\\d+$' }),
  WHATSAPP_ACCESS_TOKEN: secretSchema,
  WHATSAPP_APP_SECRET: secretSchema,
  WHATSAPP_VERIFY_TOKEN: secretSchema,
  KANNEL_URL: originSchema,
  KANNEL_USERNAME: Type.String({ minLength: 1 }),
  KANNEL_PASSWORD: secretSchema,
  // An alphanumeric sender cannot receive STOP.
  KANNEL_SENDER_NUMBER: Type.String({ pattern: '^\\+?\\d{3,15}$' }),
  KANNEL_CALLBACK_URL: originSchema,
  // Kannel expands `%` sequences in callback URLs, so the secret must need no encoding.
  KANNEL_WEBHOOK_SECRET: Type.String({ pattern: '^[A-Za-z0-9_-]{24,}$' }),
});

export type ProviderSettings = Static<typeof providerSettingsSchema>;
