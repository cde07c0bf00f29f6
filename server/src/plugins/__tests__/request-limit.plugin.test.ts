import { expect, it } from 'vitest';
import { buildTestApp } from '../../../test/support/test-app.ts';
import { createUser } from '../../../test/support/user.factory.ts';

const TRUSTED_PROXIES = '10.0.0.0/8, 127.0.0.1';

/** Sends one request from 127.0.0.1 for each X-Forwarded-For value, at a limit of one a minute. */
async function listStatuses(forwardedForValues, settings) {
  const { app } = await buildTestApp({
    settings: { REQUESTS_PER_MINUTE: 1, ...settings },
  });
  const statuses = [];
  for (const value of forwardedForValues) {
    const response = await app.inject({
      url: '/t/token/state',
      headers: { 'x-forwarded-for': value },
    });
    statuses.push(response.statusCode);
  }
  return statuses;
}

it('ignores X-Forwarded-For by default', async () => {
  expect(await listStatuses(['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
});

it('counts each client of a trusted proxy separately', async () => {
  expect(
    await listStatuses(['192.0.2.1', '192.0.2.2'], { TRUSTED_PROXIES }),
  ).toEqual([200, 200]);
});

it('ignores an address that the client of a trusted proxy prepends', async () => {
  expect(
    await listStatuses(['192.0.2.1', '192.0.2.2, 192.0.2.1'], {
      TRUSTED_PROXIES,
    }),
  ).toEqual([200, 429]);
});

it('counts an IPv6 /64 network as one client', async () => {
  expect(
    await listStatuses(['2001:db8::1', '2001:db8::2'], { TRUSTED_PROXIES }),
  ).toEqual([200, 429]);
});

it('counts the users behind one address separately', async () => {
  const testApp = await buildTestApp({ settings: { REQUESTS_PER_MINUTE: 1 } });
  const user = await createUser(testApp);
  const otherUser = await createUser(testApp);
  await user.sendRequest('GET', '/me');

  const responses = [
    await user.sendRequest('GET', '/me'),
    await otherUser.sendRequest('GET', '/me'),
  ];

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([429, 200]);
});
