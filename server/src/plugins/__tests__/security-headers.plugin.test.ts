import { expect, it } from 'vitest';
import { buildTestApp } from '../../../test/support/test-app.ts';

async function listPolicyOrigins(settings) {
  const { app } = await buildTestApp({ settings });
  const { headers } = await app.inject('/t/token');
  return headers['content-security-policy'].match(/\*|https?:[^ ;]*/g) ?? [];
}

it.each(['/t/token/state', '/s/token', '/me', '/unknown'])(
  'sets the security headers on %s',
  async url => {
    const { app } = await buildTestApp();

    const { headers } = await app.inject(url);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex',
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age='),
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });
  },
);

it('allows no third-party origin by default', async () => {
  expect(await listPolicyOrigins()).toEqual([]);
});

it("allows the origin of an operator's map style", async () => {
  const settings = { MAP_STYLE_URL_LIGHT: 'https://tiles.test/light.json' };

  expect(await listPolicyOrigins(settings)).toEqual(['https://tiles.test']);
});
