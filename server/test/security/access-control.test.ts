import { expect, it } from 'vitest';
import { generateToken } from '../../src/tokens.ts';
import { createJourney } from '../support/journey.factory.ts';
import { buildTestApp } from '../support/test-app.ts';
import { createUser } from '../support/user.factory.ts';
import { takeSnapshot } from './database-snapshot.ts';
import { encodeRequest, OPERATIONS } from './operations.ts';
import { INPUT_FACTORIES } from './valid-inputs.ts';

const PRIVATE_OPERATIONS = OPERATIONS.filter(({ isPrivate }) => isPrivate);
const PUBLIC_PATH_PATTERN =
  /^\/(auth\/code$|auth\/verify$|health$|map\/|[st]\/\{token\}|webhooks\/)/;

/** Sends the owner's valid request for each of `operations`, with `header` in place of the owner's. */
async function expectRefusals(testApp, operations, header, expectedStatus) {
  expect(operations).not.toEqual([]);
  for (const operation of operations) {
    const inputs = await INPUT_FACTORIES[operation.id](testApp);
    const snapshot = await takeSnapshot(testApp.pool);

    const response = await testApp.app.inject(
      await encodeRequest(operation, { ...inputs, header }),
    );

    expect.soft(response.statusCode, operation.id).toBe(expectedStatus);
    expect.soft(await snapshot.hasChanged(), operation.id).toBe(false);
  }
}

it('makes only sign-in, health, maps, links and webhooks public', () => {
  const unexpectedPaths = OPERATIONS.filter(({ isPrivate }) => !isPrivate)
    .map(({ pathTemplate }) => pathTemplate)
    .filter(pathTemplate => !PUBLIC_PATH_PATTERN.test(pathTemplate));

  expect(unexpectedPaths).toEqual([]);
});

it.each([
  ['no token', {}],
  ['an unknown token', { authorization: `Bearer ${generateToken()}` }],
])('refuses %s on every private operation', async (_name, header) => {
  await expectRefusals(await buildTestApp(), PRIVATE_OPERATIONS, header, 401);
});

it("refuses another user's id on every private operation that takes one", async () => {
  const testApp = await buildTestApp();
  const otherUser = await createUser(testApp);
  const operations = PRIVATE_OPERATIONS.filter(({ pathTemplate }) =>
    pathTemplate.includes('{'),
  );

  await expectRefusals(testApp, operations, otherUser.headers, 404);
});

it("returns none of another user's records from any private GET without an id", async () => {
  const testApp = await buildTestApp();
  const { id, user, trustedPeople } = await createJourney(testApp);
  const otherUser = await createUser(testApp);
  const operations = PRIVATE_OPERATIONS.filter(
    ({ method, fields }) => method === 'get' && fields.length === 0,
  );

  const responses = await Promise.all(
    operations.map(({ pathTemplate }) =>
      otherUser.sendRequest('GET', pathTemplate),
    ),
  );

  const bodies = responses.map(({ body }) => body).join();
  expect(bodies).toContain(otherUser.id);
  expect(bodies).not.toMatch(
    new RegExp([id, user.id, trustedPeople[0].id].join('|')),
  );
});
