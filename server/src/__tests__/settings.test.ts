import { readFileSync } from 'node:fs';
import { afterEach, expect, it, vi } from 'vitest';
import { createConfig, loadConfig } from '../config.ts';
import { productionSettingsSchema } from '../production-settings.schema.ts';
import { readSettings } from '../settings.ts';

afterEach(() => {
  vi.unstubAllEnvs();
});

it('names every invalid and missing setting in one error, without their values', () => {
  const variables = {
    PORT: 'http',
    PUBLIC_URL: 'https://waylight.test/app',
    KANNEL_WEBHOOK_SECRET: 'short',
  };

  expect(() => readSettings(productionSettingsSchema, variables)).toThrow(
    new Error(
      'PORT must be integer. ' +
        'PUBLIC_URL must be an origin with no path, such as https://example.org. ' +
        'KANNEL_WEBHOOK_SECRET must be at least 24 letters, digits, - or _. ' +
        'Missing settings: DATABASE_URL, WHATSAPP_API_URL, WHATSAPP_PHONE_NUMBER_ID, ' +
        'WHATSAPP_ACCESS_TOKEN, WHATSAPP_APP_SECRET, WHATSAPP_VERIFY_TOKEN, KANNEL_URL, ' +
        'KANNEL_USERNAME, KANNEL_PASSWORD, KANNEL_SENDER_NUMBER, KANNEL_CALLBACK_URL. ' +
        'See .env.example.',
    ),
  );
});

it('treats an empty variable as unset', () => {
  vi.stubEnv('PORT', '');

  expect(loadConfig().PORT).toBe(3000);
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(
    createConfig({ PUBLIC_URL: 'https://waylight.test/' }).PUBLIC_URL,
  ).toBe('https://waylight.test');
});

it('lists every production setting in .env.example', () => {
  const example = readFileSync(
    new URL('../../.env.example', import.meta.url),
    'utf8',
  );

  const unlistedNames = Object.keys(productionSettingsSchema.properties).filter(
    name => !example.includes(`# ${name}=`),
  );

  expect(unlistedNames).toEqual([]);
});
