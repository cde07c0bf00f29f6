import { envSchema } from 'env-schema';
import { type Static, type TObject, Type } from 'typebox';

export const configSchema = Type.Object({
  DATABASE_URL: Type.String({
    pattern: '^postgres(ql)?://',
    default: 'postgres://localhost/waylight_dev',
  }),
  DATABASE_POOL_SIZE: Type.Integer({ minimum: 4, default: 10 }),
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ minimum: 0, maximum: 65535, default: 3000 }),
  PUBLIC_URL: Type.Optional(Type.String({ pattern: '^https?://[^/]+/?$' })),
  DATA_DIRECTORY: Type.String({ default: 'data' }),
  LIVE_PAGE_DIRECTORY: Type.String({ default: 'dist/live-page' }),
  TRUSTED_PROXIES: Type.Optional(Type.String()),
  REQUESTS_PER_MINUTE: Type.Integer({ minimum: 1, default: 3000 }),
  MESSAGE_TIMEOUT_MS: Type.Integer({ minimum: 1, default: 8000 }),
  MAP_STYLE_URL_LIGHT: Type.Optional(Type.String({ pattern: '^https?://' })),
  MAP_STYLE_URL_DARK: Type.Optional(Type.String({ pattern: '^https?://' })),
  LOG_LEVEL: Type.Enum(['debug', 'info', 'warn', 'error', 'silent'], {
    default: 'info',
  }),
});

export type Config = Static<typeof configSchema> & {
  /** The origin of links in messages, with no trailing slash. */
  PUBLIC_URL: string;
};

/** Validates the variables of `schema` from the environment and `.env`. */
export function readSettings<Schema extends TObject>(
  schema: Schema,
): Static<Schema> {
  return envSchema<Static<Schema>>({ schema, dotenv: true });
}

/** Validates `variables` and applies the defaults. */
export function createConfig(variables: Record<string, unknown>): Config {
  const settings = envSchema<Static<typeof configSchema>>({
    schema: configSchema,
    data: variables,
    env: false,
  });
  const publicUrl = settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`;
  return { ...settings, PUBLIC_URL: new URL(publicUrl).origin };
}

export function loadConfig(): Config {
  return createConfig(readSettings(configSchema));
}
