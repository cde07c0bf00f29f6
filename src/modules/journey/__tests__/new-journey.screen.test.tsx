import { screen } from '@testing-library/react-native';
import {
  buildJourney,
  buildJourneySummary,
} from '../../../../test/factories/journey.factory';
import {
  buildFix,
  buildPlace,
  buildPlannedRoute,
  getPosition,
  ORIGIN,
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
import { buildErrorReply } from '../../../../test/fakes/fake-server';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/render';
import { withholdReply } from './journey-screen.support';

const HOME_PLACE = buildPlace({ label: '12 Mill Lane' });
const OPTED_OUT_PERSON = buildTrustedPerson({ name: 'Alex', optedOut: true });

let app: TestApp;

beforeEach(async () => {
  app = await buildTestApp({ user: buildUser({ homePlace: HOME_PLACE }) });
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
});

async function submitJourney() {
  await pressButton(/^Start and tell/);
  await screen.findByRole('button', { name: "I've arrived" });
  return app.server.getRequestBodies('POST /journeys')[0];
}

describe('destination', () => {
  it('suggests Home and each recent destination once', async () => {
    await pressButton('Start journey');

    expect(screen.getAllByText('Library')).toHaveLength(1);
    expect(screen.getAllByText('12 Mill Lane')).toHaveLength(1);
  });

  it('previews the route', async () => {
    await pressButton('Go home');

    expect(await screen.findByText(/^17 min · .* · arrive/)).toBeOnTheScreen();
  });

  it('keeps the other choices when the destination changes', async () => {
    await pressButton('Go home');
    await pressControl('radio', 'Taxi');
    await pressButton(/Add the vehicle/);
    await enterText('Plate', '4821 KLM');

    await pressButton(/Change/);
    await pressButton(/Library/);

    expect(await submitJourney()).toMatchObject({
      mode: 'taxi',
      destination: { label: 'Library' },
      vehicle: { plate: '4821 KLM' },
    });
  });
});

it('asks before discarding typed vehicle details', async () => {
  await pressButton('Go home');
  await pressControl('radio', 'Taxi');
  await pressButton(/Add the vehicle/);
  await enterText('Plate', '4821 KLM');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('recipients', () => {
  it.each([
    ['the list is empty', []],
    ['everyone opted out', [OPTED_OUT_PERSON]],
  ])('disables Start with a prompt when %s', async (_, trustedPeople) => {
    app.server.setReply('GET /trusted-people', { trustedPeople });

    await pressButton('Start journey');

    expect(await screen.findByText('Add someone you trust')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('disables an opted-out person', async () => {
    await pressButton('Go home');

    expect(
      screen.getByRole('checkbox', { name: /Alex/, checked: false }),
    ).toBeDisabled();
  });

  it('leaves out a deselected person', async () => {
    await pressButton('Go home');

    await pressControl('checkbox', /Mum/);

    expect(await submitJourney()).toMatchObject({
      trustedPersonIds: ['person-Jo'],
    });
  });

  it('disables Start when nobody is selected', async () => {
    await pressButton('Go home');

    await pressControl('checkbox', /Mum/);
    await pressControl('checkbox', /Jo/);

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });
});

describe('warnings', () => {
  it.each([
    ['backgroundLocation', /may pause in the background/],
    ['preciseLocation', /approximate/],
    ['notifications', /Notifications are off/],
  ] as const)(
    'warns without %s and still allows Start',
    async (name, warning) => {
      app.adapters.permissions.statuses[name] = 'denied';

      await pressButton('Go home');

      expect(await screen.findByText(warning)).toBeOnTheScreen();
      expect(await submitJourney()).toBeDefined();
    },
  );

  it('disables Start until location is allowed', async () => {
    app.adapters.permissions.statuses.location = 'denied';
    await pressButton('Go home');
    await screen.findByText('Location is off');
    expect(
      screen.getByRole('button', { name: /^Start and tell/ }),
    ).toBeDisabled();

    await pressButton('Allow location');

    expect(await submitJourney()).toBeDefined();
  });

  it('reads the location again after a failure', async () => {
    app.adapters.locationTracker.currentFix = null;
    await pressButton('Go home');
    await screen.findByText("We can't find your location");
    app.adapters.locationTracker.currentFix = buildFix();

    await pressButton('Try again');

    expect(await submitJourney()).toMatchObject({ origin: ORIGIN });
  });

  it('warns at 19% battery', async () => {
    app.adapters.locationTracker.currentFix = buildFix({ batteryLevel: 0.19 });

    await pressButton('Go home');

    expect(await screen.findByText('Your battery is at 19%')).toBeOnTheScreen();
  });

  it('does not warn at 20% battery', async () => {
    app.adapters.locationTracker.currentFix = buildFix({ batteryLevel: 0.2 });

    await pressButton('Go home');

    await screen.findByText(/arrive/);
    expect(screen.queryByText(/battery/)).toBeNull();
  });

  it('warns at the destination', async () => {
    app.adapters.locationTracker.currentFix = buildFix(getPosition(1390));

    await pressButton('Go home');

    expect(await screen.findByText("You're already there")).toBeOnTheScreen();
  });

  it('warns about signal underground for transit', async () => {
    await pressButton('Go home');

    await pressControl('radio', 'Transit');

    expect(screen.getByText('Going underground?')).toBeOnTheScreen();
  });

  it('says when there is no route', async () => {
    app.server.setReply(
      'POST /routes',
      buildPlannedRoute({ routeGeometry: [] }),
    );

    await pressButton('Go home');

    expect(
      await screen.findByText('No route for this journey'),
    ).toBeOnTheScreen();
  });
});

describe('start', () => {
  it('takes two taps from "Go home", with every active person', async () => {
    await pressButton('Go home');

    expect(await submitJourney()).toMatchObject({
      mode: 'walk',
      destination: { label: 'Home', lat: HOME_PLACE.lat },
      trustedPersonIds: ['person-Mum', 'person-Jo'],
    });
  });

  it('sends no vehicle after a change back to walking', async () => {
    await pressButton('Go home');
    await pressControl('radio', 'Ride');
    await pressButton(/Add the vehicle/);
    await enterText('Plate', '4821 KLM');

    await pressControl('radio', 'Walk');

    expect(await submitJourney()).not.toHaveProperty('vehicle');
  });

  it('ignores presses while starting', async () => {
    app.server.setReply('POST /journeys', withholdReply);
    await pressButton('Go home');

    await pressButton(/^Start and tell/);

    expect(
      await screen.findByRole('button', { name: 'Starting…' }),
    ).toBeDisabled();
  });

  it('says "Can\'t start offline" after a failed request', async () => {
    app.server.isReachable = false;
    await pressButton('Go home');

    await pressButton(/^Start and tell/);

    expect(await screen.findByText("Can't start offline")).toBeOnTheScreen();
  });

  it("shows the server's reason for a refusal", async () => {
    app.server.setReply(
      'POST /journeys',
      buildErrorReply(429, 'rateLimited', 'Try again tomorrow.'),
    );
    await pressButton('Go home');

    await pressButton(/^Start and tell/);

    expect(await screen.findByText('Try again tomorrow.')).toBeOnTheScreen();
  });
});
