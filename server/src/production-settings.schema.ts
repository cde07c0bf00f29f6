import { Type } from 'typebox';
import { configSchema, databaseUrlSchema } from './config.ts';
import { providerSettingsSchema } from './modules/messaging/provider-settings.schema.ts';
import { originSettingSchema } from './settings.ts';

export const productionSettingsSchema = Type.Object({
  ...configSchema.properties,
  // The defaults of these three suit only development.
  DATABASE_URL: databaseUrlSchema,
  DATABASE_TIMEOUT_MS: Type.Integer({ minimum: 1000, default: 10_000 }),
  PUBLIC_URL: originSettingSchema,
  METRICS_HOST: Type.String({ default: '127.0.0.1' }),
  METRICS_PORT: Type.Optional(Type.Integer({ minimum: 1, maximum: 65535 })),
  ...providerSettingsSchema.properties,
});
