import { type Static, Type } from 'typebox';
import {
  originSettingSchema,
  readSettings,
  readVariables,
} from './settings.ts';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const mapStyleUrlSchema = Type.Optional(
  Type.String({
    pattern: '^https?://\\S+$',
    description: 'an HTTP or HTTPS URL',
  }),
);

export const databaseUrlSchema = Type.String({
  pattern: '^postgres(ql)?://',
  description: 'a URL such as postgres://USER:PASSWORD@HOST/waylight',
});

export const configSchema = Type.Object({
  DATABASE_URL: Type.String({
    ...databaseUrlSchema,
    default: 'postgres://localhost/waylight_dev',
  }),
  DATABASE_POOL_SIZE: Type.Integer({ minimum: 4, default: 10 }),
  DATABASE_TIMEOUT_MS: Type.Integer({ minimum: 0, default: 0 }),
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ minimum: 0, maximum: 65535, default: 3000 }),
  PUBLIC_URL: Type.Optional(originSettingSchema),
  DATA_DIRECTORY: Type.String({ default: 'data' }),
  LIVE_PAGE_DIRECTORY: Type.String({ default: 'dist/live-page' }),
  TRUSTED_PROXIES: Type.Optional(
    Type.String({
      pattern: '^[0-9a-fA-F]*[.:][0-9a-fA-F.:/, ]+$',
      description: 'IP addresses or CIDR ranges, separated by commas',
    }),
  ),
  REQUESTS_PER_MINUTE: Type.Integer({ minimum: 1, default: 3000 }),
  MESSAGE_TIMEOUT_MS: Type.Integer({ minimum: 1, default: 8000 }),
  ROUTING_TIMEOUT_MS: Type.Integer({ minimum: 1, default: 6000 }),
  MAP_STYLE_URL_LIGHT: mapStyleUrlSchema,
  MAP_STYLE_URL_DARK: mapStyleUrlSchema,
  LOG_LEVEL: Type.Enum(LOG_LEVELS, {
    default: 'info',
    description: `one of ${LOG_LEVELS.join(', ')}`,
  }),
});

export type Config = Static<typeof configSchema> & {
  /** The origin of links in messages, with no trailing slash. */
  PUBLIC_URL: string;
};

/** Validates `variables` and applies the defaults. */
export function createConfig(variables: Record<string, unknown>): Config {
  const settings = readSettings(configSchema, variables);
  const publicUrl = settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`;
  return { ...settings, PUBLIC_URL: new URL(publicUrl).origin };
}

export function loadConfig(): Config {
  return createConfig(readVariables());
}
