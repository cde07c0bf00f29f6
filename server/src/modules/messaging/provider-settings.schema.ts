import { type Static, Type } from 'typebox';
import { originSettingSchema } from '../../settings.ts';

const secretSchema = Type.String({ minLength: 1 });

export const providerSettingsSchema = Type.Object({
  WHATSAPP_API_URL: originSettingSchema,
  WHATSAPP_API_VERSION: Type.String({
    pattern: '^v\\d+\\.\\d+$',
    description: 'a version such as v25.0',
    default: 'v25.0',
  }),
  WHATSAPP_PHONE_NUMBER_ID: Type.String({
    pattern: '^\\d+$',
    description: 'digits only',
  }),
  WHATSAPP_ACCESS_TOKEN: secretSchema,
  WHATSAPP_APP_SECRET: secretSchema,
  WHATSAPP_VERIFY_TOKEN: secretSchema,
  KANNEL_URL: originSettingSchema,
  KANNEL_USERNAME: Type.String({ minLength: 1 }),
  KANNEL_PASSWORD: secretSchema,
  // An alphanumeric sender cannot receive STOP.
  KANNEL_SENDER_NUMBER: Type.String({
    pattern: '^\\+?\\d{3,15}$',
    description: 'a phone number or short code with no spaces',
  }),
  KANNEL_CALLBACK_URL: originSettingSchema,
  // Kannel expands `%` sequences in callback URLs, so the secret must need no encoding.
  KANNEL_WEBHOOK_SECRET: Type.String({
    pattern: '^[A-Za-z0-9_-]{24,}$',
    description: 'at least 24 letters, digits, - or _',
  }),
});

export type ProviderSettings = Static<typeof providerSettingsSchema>;
