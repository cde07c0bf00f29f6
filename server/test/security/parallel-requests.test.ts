import { describe, expect, it } from 'vitest';
import { requestSignInCode } from '../../src/modules/auth/auth.service.ts';
import { buildStartRequest } from '../support/journey.factory.ts';
import { buildPeerApp, buildTestApp } from '../support/test-app.ts';
import {
  createTrustedPerson,
  createUser,
  generatePhoneNumber,
} from '../support/user.factory.ts';

const REQUEST_COUNT = 30;

/** Posts to two server instances at once, and counts the replies by error code. */
async function postInParallel(testApp, { url, headers, buildPayload }) {
  const apps = [testApp.app, (await buildPeerApp(testApp)).app];
  await Promise.all(apps.map(app => app.ready()));
  const responses = await Promise.all(
    Array.from({ length: REQUEST_COUNT }, (_item, index) =>
      apps[index % apps.length].inject({
        method: 'POST',
        url,
        headers,
        payload: buildPayload(),
      }),
    ),
  );
  const replyCounts = {};
  for (const response of responses) {
    const { code = 'accepted' } = response.json();
    replyCounts[code] = (replyCounts[code] ?? 0) + 1;
  }
  return replyCounts;
}

describe('30 parallel requests to two instances', () => {
  it('get 5 code tries', async () => {
    const testApp = await buildTestApp();
    const phoneNumber = generatePhoneNumber();
    await requestSignInCode(
      testApp,
      testApp.services.messaging,
      phoneNumber,
      '127.0.0.1',
    );

    const replyCounts = await postInParallel(testApp, {
      url: '/auth/verify',
      buildPayload: () => ({ phoneNumber, code: '1' }),
    });

    // The fifth wrong try is already answered with tooManyTries.
    expect(replyCounts).toEqual({ wrongCode: 4, tooManyTries: 26 });
  });

  it('add 10 trusted people', async () => {
    const testApp = await buildTestApp();
    const { headers } = await createUser(testApp);

    const replyCounts = await postInParallel(testApp, {
      url: '/trusted-people',
      headers,
      buildPayload: () => ({
        name: 'Jo',
        phoneNumber: generatePhoneNumber(),
        channel: 'sms',
      }),
    });

    expect(replyCounts).toEqual({ accepted: 10, trustedPeopleLimit: 20 });
  });

  it('open one journey', async () => {
    const testApp = await buildTestApp();
    const user = await createUser(testApp);
    const trustedPersonIds = [(await createTrustedPerson(user)).id];

    const replyCounts = await postInParallel(testApp, {
      url: '/journeys',
      headers: user.headers,
      buildPayload: () => buildStartRequest({ trustedPersonIds }),
    });

    expect(replyCounts).toEqual({ accepted: 1, journeyOpen: 29 });
  });
});
