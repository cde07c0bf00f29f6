import { beforeEach, describe, expect, it } from 'vitest';
import { createJourney } from '../../../../test/support/journey.factory.ts';
import { consumeAllUsesButOne } from '../../../../test/support/rate-limit.ts';
import { findTablesContaining } from '../../../../test/support/table-reader.ts';
import {
  buildPeerApp,
  buildTestApp,
  type TestApp,
} from '../../../../test/support/test-app.ts';
import { createUser } from '../../../../test/support/user.factory.ts';
import { HOUR_MS, MINUTE_MS } from '../../../domain/index.ts';

const PHONE_NUMBER = '+447700900123';

let testApp: TestApp;

beforeEach(async () => {
  testApp = await buildTestApp();
});

function postCodeRequest(phoneNumber = PHONE_NUMBER, { app } = testApp) {
  return app.inject({
    method: 'POST',
    url: '/auth/code',
    payload: { phoneNumber },
  });
}

async function requestCode(phoneNumber = PHONE_NUMBER) {
  await postCodeRequest(phoneNumber);
  await testApp.processDueWork();
  return testApp.messageSender.messages.at(-1).text.match(/\d{6}/)[0];
}

function verifyCode(code, phoneNumber = PHONE_NUMBER) {
  return testApp.app.inject({
    method: 'POST',
    url: '/auth/verify',
    payload: { phoneNumber, code },
  });
}

function verifyWrongCodes(code, tryCount) {
  const wrongCode = code === '000000' ? '111111' : '000000';
  return Promise.all(
    Array.from({ length: tryCount }, () => verifyCode(wrongCode)),
  );
}

describe('POST /auth/code', () => {
  it('sends a 6-digit code by SMS', async () => {
    await requestCode();

    expect(testApp.messageSender.messages).toMatchObject([
      {
        to: PHONE_NUMBER,
        channel: 'sms',
        text: expect.stringMatching(/\b\d{6}\b/),
      },
    ]);
  });

  it('does not store the code', async () => {
    const code = await requestCode();

    expect(await findTablesContaining(testApp.pool, [code])).toEqual([]);
  });

  it('names the cause when the country code is missing', async () => {
    const response = await postCodeRequest('07700 900123');

    expect(response.json()).toEqual({
      code: 'invalidPhoneNumber',
      message: expect.stringContaining('country code'),
    });
  });

  it.each([
    ['signInCodesPerNumber', PHONE_NUMBER],
    ['dailySignInCodesPerNumber', PHONE_NUMBER],
    ['signInCodesPerAddress', '127.0.0.1'],
  ])('enforces %s across processes', async (limitName, subject) => {
    await consumeAllUsesButOne(testApp, limitName, subject);

    const lastAllowed = await postCodeRequest();
    const firstRefused = await postCodeRequest(
      PHONE_NUMBER,
      await buildPeerApp(testApp),
    );

    expect([lastAllowed.statusCode, firstRefused.statusCode]).toEqual([
      204, 429,
    ]);
  });

  it('sends codes again once the window has passed', async () => {
    await consumeAllUsesButOne(testApp, 'signInCodesPerNumber', PHONE_NUMBER);
    await postCodeRequest();

    await testApp.advanceClock(HOUR_MS);

    expect((await postCodeRequest()).statusCode).toBe(204);
  });
});

describe('POST /auth/verify', () => {
  it('returns a token that authenticates the user', async () => {
    const { token } = (await verifyCode(await requestCode())).json();

    const response = await testApp.app.inject({
      url: '/me',
      headers: { authorization: `Bearer ${token}` },
    });

    expect(response.json().phoneE164).toBe(PHONE_NUMBER);
  });

  it('does not store the token', async () => {
    const { token } = (await verifyCode(await requestCode())).json();

    expect(await findTablesContaining(testApp.pool, [token])).toEqual([]);
  });

  it('opens the same account for another spelling of the number', async () => {
    const user = await createUser(testApp, { phoneE164: PHONE_NUMBER });

    const response = await verifyCode(
      await requestCode('0044 (0)7700-900.123'),
      '+44 7700 900123',
    );

    expect(response.json().user.id).toBe(user.id);
  });

  it('accepts a code pasted with spaces', async () => {
    const code = await requestCode();

    expect(
      (await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).statusCode,
    ).toBe(200);
  });

  it('accepts a code only once', async () => {
    const code = await requestCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code)]);

    expect(responses.map(response => response.statusCode).sort()).toEqual([
      200, 400,
    ]);
  });

  it('accepts a code just before 10 minutes', async () => {
    const code = await requestCode();

    await testApp.advanceClock(10 * MINUTE_MS - 1);

    expect((await verifyCode(code)).statusCode).toBe(200);
  });

  it('refuses a code at 10 minutes', async () => {
    const code = await requestCode();

    await testApp.advanceClock(10 * MINUTE_MS);

    expect((await verifyCode(code)).json().code).toBe('codeExpired');
  });

  it('states the remaining tries after a wrong code', async () => {
    const [response] = await verifyWrongCodes(await requestCode(), 1);

    expect(response.json()).toEqual({
      code: 'wrongCode',
      message: "That code isn't right. 4 tries left.",
    });
  });

  it('accepts the right code on the fifth try', async () => {
    const code = await requestCode();
    await verifyWrongCodes(code, 4);

    expect((await verifyCode(code)).statusCode).toBe(200);
  });

  it('refuses the right code on the sixth try', async () => {
    const code = await requestCode();
    await verifyWrongCodes(code, 5);

    expect((await verifyCode(code)).json().code).toBe('tooManyTries');
  });
});

describe('POST /auth/logout', () => {
  it('revokes the token', async () => {
    const user = await createUser(testApp);

    await user.sendRequest('POST', '/auth/logout');

    expect((await user.sendRequest('GET', '/me')).statusCode).toBe(401);
  });

  it('is refused during a journey', async () => {
    const { user } = await createJourney(testApp);

    const response = await user.sendRequest('POST', '/auth/logout');

    expect(response.json().code).toBe('journeyOpen');
    expect((await user.sendRequest('GET', '/me')).statusCode).toBe(200);
  });
});
