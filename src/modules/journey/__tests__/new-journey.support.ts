import { screen } from '@testing-library/react-native';
import {
  buildJourney,
  buildJourneySummary,
} from '../../../../test/factories/journey.factory';
import {
  buildPlace,
  buildPlannedRoute,
  getPosition,
} from '../../../../test/factories/location.factory';
import {
  buildTestApp,
  type TestApp,
} from '../../../../test/factories/services.factory';
import {
  buildTrustedPerson,
  buildUser,
} from '../../../../test/factories/user.factory';
import { serveJourney } from '../../../../test/fakes/fake-journey-api';
import { pressButton, renderApp } from '../../../../test/render';

export const HOME_PLACE = buildPlace({ label: '12 Mill Lane' });
export const OPTED_OUT_PERSON = buildTrustedPerson({
  name: 'Alex',
  optedOut: true,
});

export async function renderHomeWithPeople() {
  const app = await buildTestApp({
    user: buildUser({ homePlace: HOME_PLACE }),
  });
  const library = buildPlace({ ...getPosition(500), label: 'Library' });
  app.server.setReply('GET /trusted-people', {
    trustedPeople: [
      buildTrustedPerson(),
      buildTrustedPerson({ name: 'Jo' }),
      OPTED_OUT_PERSON,
    ],
  });
  app.server.setReply('GET /journeys', {
    journeys: [library, HOME_PLACE, library].map((destination, index) =>
      buildJourneySummary({ id: `past-${index}`, destination }),
    ),
  });
  app.server.setReply('POST /routes', buildPlannedRoute());
  serveJourney(app.server, app.adapters.clock, buildJourney());
  await renderApp(app);
  await screen.findByText('Mum and Jo can follow along');
  return app;
}

/** Presses Start, and resolves with the body of its request. */
export async function submitJourney(app: TestApp) {
  await pressButton(/^Start and tell/);
  await screen.findByRole('button', { name: "I've arrived" });
  return app.server.getRequestBodies('POST /journeys')[0];
}
