import { expect, it } from 'vitest';
import { buildTestApp } from '../../../test/support/test-app.ts';

const BODY_LIMIT_BYTES = 256 * 1024;
const CODE_REQUEST = '{"phoneNumber":"+447700900123"}';

function postCodeRequest(app, payload, contentType = 'application/json') {
  return app.inject({
    method: 'POST',
    url: '/auth/code',
    headers: { 'content-type': contentType },
    payload,
  });
}

it('accepts a body of exactly 256 kB', async () => {
  const { app } = await buildTestApp();

  const response = await postCodeRequest(
    app,
    CODE_REQUEST.padEnd(BODY_LIMIT_BYTES),
  );

  expect(response.statusCode).toBe(204);
});

it.each([
  ['bodyTooLarge', 413, CODE_REQUEST.padEnd(BODY_LIMIT_BYTES + 1), undefined],
  ['unsupportedMediaType', 415, CODE_REQUEST, 'application/xml'],
  ['invalidRequest', 400, '{"phoneNumber":', undefined],
])('answers %s with %i', async (code, statusCode, payload, contentType) => {
  const { app } = await buildTestApp();

  const response = await postCodeRequest(app, payload, contentType);

  expect([response.json().code, response.statusCode]).toEqual([
    code,
    statusCode,
  ]);
});

it('hides the cause of an internal error from the client', async () => {
  const { app, pool } = await buildTestApp();
  await pool.query('drop table rate_limits');

  const response = await postCodeRequest(app, CODE_REQUEST);

  expect(response.json()).toEqual({
    code: 'internalError',
    message: 'Something went wrong on our side. Try again.',
  });
});
