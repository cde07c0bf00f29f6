import { buildTestApp } from '../../../../test/factories/services.factory';
import type { RequestHandler } from '../../../../test/fakes/fake-server';
import { pressControl, renderApp } from '../../../../test/render';
import type { TrustedPerson } from '../../../core/api/api.types';

export async function openPeopleTab(reply: TrustedPerson[] | RequestHandler) {
  const app = await buildTestApp();
  app.server.setReply(
    'GET /trusted-people',
    Array.isArray(reply) ? { trustedPeople: reply } : reply,
  );
  app.server.setReply('GET /journeys', { journeys: [] });
  await renderApp(app);
  await pressControl('tab', 'People');
  return app;
}
