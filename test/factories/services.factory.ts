import { createServices, type Services } from '../../src/app/create-services';
import type { Journey, User } from '../../src/core/api/api.types';
import { createFakeAdapters, type FakeAdapters } from '../fakes/fake-adapters';
import { type FakeJourneyApi, serveJourney } from '../fakes/fake-journey-api';
import type { FakeServer } from '../fakes/fake-server';
import { buildJourney } from './journey.factory';
import { buildPlace, ORIGIN } from './location.factory';
import { buildUser } from './user.factory';

export interface TestApp {
  services: Services;
  adapters: FakeAdapters;
  server: FakeServer;
}

export async function signInUser(
  { services, server }: TestApp,
  user: User,
  token = 'token-1',
): Promise<void> {
  server.setReply('POST /auth/verify', { token, user });
  server.setReply('GET /me', user);
  await services.session.signIn(user.phoneE164, '123456');
  await services.journey.retrySync();
}

/** The real services on fake adapters, launched, and signed in unless `user` is null. */
export async function buildTestApp({
  user = buildUser(),
  adapters = createFakeAdapters(),
}: { user?: User | null; adapters?: FakeAdapters } = {}): Promise<TestApp> {
  const app = {
    services: createServices(adapters),
    adapters,
    server: adapters.server,
  };
  await app.services.launch();
  if (user) {
    await signInUser(app, user);
  }
  app.server.requests.length = 0;
  return app;
}

/** Opens `journey` on the server only. The app finds it at its next reconciliation. */
export function openJourneyOnServer(
  { adapters, server }: TestApp,
  journey: Journey = buildJourney(),
  serverClock = adapters.clock,
): FakeJourneyApi {
  server.setReply('GET /journeys/current', journey);
  return serveJourney(server, serverClock, journey);
}

/** Starts `journey` through the real service, against a fake API. */
export async function startTestJourney(
  { services, adapters, server }: TestApp,
  journey: Journey = buildJourney(),
): Promise<FakeJourneyApi> {
  const api = serveJourney(server, adapters.clock, journey);
  await services.journey.startJourney({
    mode: journey.mode,
    origin: ORIGIN,
    destination: buildPlace(),
    trustedPersonIds: [],
  });
  await adapters.clock.advanceTime(0);
  server.requests.length = 0;
  return api;
}
