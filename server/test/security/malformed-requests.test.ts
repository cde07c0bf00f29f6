import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOUR_MS } from '../../src/domain/index.ts';
import { startWorkers, stopWorkers } from '../../src/services.ts';
import { PROVIDER_CREDENTIALS } from '../support/provider-credentials.ts';
import { createTemporaryDirectory } from '../support/temporary-directory.ts';
import { buildTestApp } from '../support/test-app.ts';
import { signWhatsAppBody } from '../support/whatsapp-stub.ts';
import { takeSnapshot } from './database-snapshot.ts';
import { buildMutatedRequest, createMutationArbitrary } from './mutations.ts';
import { encodeRequest, OPERATIONS } from './operations.ts';
import { INPUT_FACTORIES } from './valid-inputs.ts';

const SEED = 20270108;
const TOTAL_REQUEST_COUNT = 5_000;
const ERROR_LOG_LEVEL = 50;

/** Divides `TOTAL_REQUEST_COUNT` by the number of fields, counting the encoding as one more. */
function getRequestCount({ fields }) {
  const totalWeight =
    OPERATIONS.flatMap(operation => operation.fields).length +
    OPERATIONS.length;
  return Math.ceil((TOTAL_REQUEST_COUNT * (fields.length + 1)) / totalWeight);
}

async function buildAppWithEveryRoute() {
  const livePageDirectory = await createTemporaryDirectory();
  await writeFile(
    path.join(livePageDirectory, 'index.html'),
    '<!doctype html>',
  );
  const testApp = await buildTestApp({
    settings: { LIVE_PAGE_DIRECTORY: livePageDirectory },
    providerSettings: PROVIDER_CREDENTIALS,
  });
  // One run makes /health pass. Later runs would change tables in the background.
  startWorkers(testApp.services);
  await stopWorkers(testApp.services);
  return {
    ...testApp,
    // Signed after the mutation, so that a malformed webhook gets past the signature check.
    sendSignedRequest: request =>
      testApp.app.inject({
        ...request,
        headers: {
          ...request.headers,
          'x-hub-signature-256': signWhatsAppBody(request.payload),
        },
      }),
  };
}

/** An accepted value must not fail a later reply or deadline. */
async function processStoredData({ app, clock, services }, { header }) {
  await app.inject({ url: '/journeys/current', headers: header });
  clock.advanceTime(HOUR_MS);
  await services.monitor.processDueDeadlines();
  clock.advanceTime(-HOUR_MS);
}

it('accepts the valid request of every operation', async () => {
  const testApp = await buildAppWithEveryRoute();

  for (const operation of OPERATIONS) {
    const inputs = await INPUT_FACTORIES[operation.id](testApp);
    const response = await testApp.sendSignedRequest(
      await encodeRequest(operation, inputs),
    );

    expect.soft(response.statusCode, operation.id).toBeLessThan(300);
  }
});

it.each(OPERATIONS)(
  '$id gives no 5xx and stores nothing from a refused request',
  { timeout: 180_000 },
  async operation => {
    const testApp = await buildAppWithEveryRoute();
    const inputs = await INPUT_FACTORIES[operation.id](testApp);
    const snapshot = await takeSnapshot(testApp.pool);

    const property = fc.asyncProperty(
      createMutationArbitrary(operation),
      async mutation => {
        const request = await buildMutatedRequest(operation, inputs, mutation);
        const { statusCode, body } = await testApp.sendSignedRequest(request);
        const hasChangedTables = await snapshot.hasChanged();
        if (hasChangedTables) {
          await processStoredData(testApp, inputs);
          await snapshot.restoreTables();
        }

        const errorLines = testApp.logLines
          .splice(0)
          .filter(line => JSON.parse(line).level >= ERROR_LOG_LEVEL);
        expect(errorLines).toEqual([]);
        expect(statusCode).toBeLessThan(500);
        // A wrong sign-in code counts as a try.
        const isRefused = statusCode >= 400 && !body.includes('"wrongCode"');
        expect({ isRefused, hasChangedTables }).not.toEqual({
          isRefused: true,
          hasChangedTables: true,
        });
      },
    );

    await fc.assert(property, {
      seed: SEED,
      numRuns: getRequestCount(operation),
      unbiased: true,
      endOnFailure: true,
    });
  },
);
