import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import {
  COORDINATE_PREFIXES,
  RECIPIENTS,
  TRAVELLER,
} from '../support/journey-scenario.ts';
import {
  buildAppWithJourney,
  createJourney,
} from '../support/journey.factory.ts';
import { PROVIDER_CREDENTIALS } from '../support/provider-credentials.ts';
import { listTableNames } from '../support/table-reader.ts';
import { buildWhatsAppError } from '../support/whatsapp-stub.ts';
import { startAppAfterJourney, startProviderApp } from './provider-app.ts';

const POSITION = { lat: 28.10234, lng: -15.43012 };

function findLeakingLines(logLines, secrets) {
  const values = [...secrets, ...Object.values(PROVIDER_CREDENTIALS)].map(
    secret => String(secret).replace(/^\+/, ''),
  );
  return logLines.filter(line => values.some(value => line.includes(value)));
}

function listSecrets({ user, shareToken, recipients }) {
  return [
    user.token,
    user.phoneE164,
    shareToken,
    recipients[0].phoneE164,
    POSITION.lat,
    POSITION.lng,
  ];
}

describe('the logs hold no token, code, phone number or coordinate', () => {
  it('after a whole journey', async () => {
    const { logLines, code, token, journey, linkPath, selfiePath } =
      await startAppAfterJourney();
    // Six digits of a timestamp or a process id can equal the code.
    const lines = logLines.map(line => line.replace(/"(time|pid)":\d+/g, ''));

    const leakingLines = findLeakingLines(lines, [
      code,
      token,
      journey.shareToken,
      ...[linkPath, selfiePath].map(path => path.split('/').at(-1)),
      ...[TRAVELLER, ...RECIPIENTS].map(person => person.phoneNumber),
      ...COORDINATE_PREFIXES,
    ]);

    expect(leakingLines).toEqual([]);
  });

  it('when requests are refused', async () => {
    const { app, journey, logLines } = await buildAppWithJourney();
    const { user, shareToken } = journey;

    await app.inject(`/t/${shareToken}/unknown?phone=${user.phoneE164}`);
    await app.inject(`/t/${shareToken}/%zz`);
    await user.sendRequest('POST', '/auth/verify', {
      phoneNumber: user.phoneE164,
      code: '',
    });
    await user.sendRequest('POST', `${journey.url}/points`, {
      points: [POSITION],
    });

    expect(
      logLines.filter(line => line.includes('Request refused')),
    ).toHaveLength(4);
    expect(findLeakingLines(logLines, listSecrets(journey))).toEqual([]);
  });

  it('when a WebSocket upgrade is requested on a share link', async () => {
    const { app, journey, logLines } = await buildAppWithJourney();

    await once(await app.injectWS(`/t/${journey.shareToken}/state`), 'close');

    expect(logLines.join()).toContain('no websocket handler');
    expect(findLeakingLines(logLines, listSecrets(journey))).toEqual([]);
  });

  it('when a query fails with its row in the error message', async () => {
    const { pool, journey, logLines } = await buildAppWithJourney();
    for (const table of await listTableNames(pool)) {
      await pool.query(
        `alter table ${table} add check (${table}::text::integer = 0) not valid`,
      );
    }
    const { sendRequest, phoneE164 } = journey.user;
    const point = journey.buildPoint(POSITION);

    await sendRequest('POST', '/auth/code', { phoneNumber: phoneE164 });
    await sendRequest('PATCH', '/me', {
      homePlace: { label: 'Home', formatted: '', ...POSITION },
    });
    await sendRequest('POST', `${journey.url}/points`, { points: [point] });
    await sendRequest('POST', `${journey.url}/alert`);
    await sendRequest(
      'DELETE',
      `/trusted-people/${journey.trustedPeople[0].id}`,
    );

    expect(
      logLines.filter(line => line.includes('Request failed')),
    ).toHaveLength(5);
    expect(
      findLeakingLines(logLines, [
        ...listSecrets(journey),
        journey.destinationLabel,
      ]),
    ).toEqual([]);
  });

  it.each(['echo', 'hang', 'disconnect'])(
    'when the providers %s',
    async fault => {
      const testApp = await startProviderApp({ MESSAGE_TIMEOUT_MS: 200 });
      const { providers, logLines } = testApp;
      const journey = await createJourney(testApp);
      const behavior =
        fault === 'echo'
          ? buildWhatsAppError(131026, listSecrets(journey).join())
          : fault;
      providers.whatsApp.setBehavior(behavior);
      providers.kannel.setBehavior(behavior);

      await journey.sendCommand('alert', {
        point: journey.buildPoint(POSITION),
      });
      await testApp.processDueWork();
      await testApp.advanceClock(30_000);

      expect(logLines.join()).toMatch(
        /"whatsapp".*Send attempt failed.*"sms".*Send attempt failed/s,
      );
      expect(findLeakingLines(logLines, listSecrets(journey))).toEqual([]);
    },
  );

  it('when a library logs an error as the message', async () => {
    const { app, journey, logLines } = await buildAppWithJourney();

    app.log.error(
      new Error(`Failed for ${listSecrets(journey).join(' and ')}`),
    );

    expect(logLines.at(-1)).toContain('"msg":"Failed for [token]');
    expect(findLeakingLines(logLines, listSecrets(journey))).toEqual([]);
  });
});
