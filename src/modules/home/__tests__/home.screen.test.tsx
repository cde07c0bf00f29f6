import { screen } from '@testing-library/react-native';
import { buildJourneySummary } from '../../../../test/factories/journey.factory';
import { buildPlace } from '../../../../test/factories/location.factory';
import { buildTestApp } from '../../../../test/factories/services.factory';
import { buildUser } from '../../../../test/factories/user.factory';
import { LOST_REPLY, StatusReply } from '../../../../test/fakes/fake-server';
import { pressButton, renderApp } from '../../../../test/render';
import {
  activateAlertButton,
  emitPosition,
  renderJourney,
  withholdReply,
} from '../../journey/__tests__/journey-screen.support';

async function renderHome(historyReply: object = { journeys: [] }) {
  const app = await buildTestApp();
  app.server.setReply('GET /journeys', historyReply);
  await renderApp(app);
  await screen.findByText('Recent journeys');
  return app;
}

describe('history', () => {
  it('shows a skeleton while loading', async () => {
    await renderHome(withholdReply);

    expect(screen.getByLabelText('Loading journeys')).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await renderHome();

    expect(await screen.findByText('No journeys yet')).toBeOnTheScreen();
  });

  it('shows the date, duration and outcome of a journey', async () => {
    await renderHome({
      journeys: [buildJourneySummary({ state: 'cancelled' })],
    });

    expect(
      await screen.findByRole('button', { name: /Central Station/ }),
    ).toHaveTextContent(/Today · 18 min.*Cancelled/);
  });

  it('leaves out the open journey', async () => {
    await renderHome({ journeys: [buildJourneySummary({ state: 'active' })] });

    expect(await screen.findByText('No journeys yet')).toBeOnTheScreen();
  });

  it('says when the phone is offline', async () => {
    await renderHome(LOST_REPLY);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const { server } = await renderHome(new StatusReply(500));
    await screen.findByText("Couldn't load your journeys");
    server.setReply('GET /journeys', { journeys: [buildJourneySummary()] });

    await pressButton('Retry');

    expect(await screen.findByText('Central Station')).toBeOnTheScreen();
  });
});

describe('Home place', () => {
  it('is shown on the map without reading the location', async () => {
    const app = await buildTestApp({
      user: buildUser({ homePlace: buildPlace() }),
    });
    const getCurrentFix = jest.spyOn(
      app.adapters.locationTracker,
      'getCurrentFix',
    );

    await renderApp(app);

    await screen.findByText('Go home');
    expect(app.adapters.mapRenders.at(-1)?.destination?.lat).toBe(
      buildPlace().lat,
    );
    expect(getCurrentFix).not.toHaveBeenCalled();
  });

  it('can be set from Home', async () => {
    await renderHome();

    await pressButton('Set home');

    expect(screen.getByLabelText('Search for a place')).toBeOnTheScreen();
  });
});

describe('open-journey banner', () => {
  it('leads to the journey', async () => {
    await renderJourney();
    await pressButton('Back to Home');

    await pressButton('Open journey');

    expect(
      screen.getByRole('button', { name: "I've arrived" }),
    ).toBeOnTheScreen();
  });

  it('says why sharing is paused', async () => {
    const app = await buildTestApp();
    app.adapters.permissions.statuses.location = 'blocked';
    await renderJourney({}, app);

    await pressButton('Back to Home');

    expect(screen.getByText('Paused until location is on')).toBeOnTheScreen();
  });

  it('shows an alert', async () => {
    await renderJourney();
    await activateAlertButton();

    await pressButton('Back to Home');

    expect(screen.getByText('Your people were alerted')).toBeOnTheScreen();
  });
});

describe('unsent work', () => {
  it('shows unsent points', async () => {
    const app = await renderJourney();
    await pressButton('Back to Home');
    app.server.isReachable = false;

    await emitPosition(app, 20);

    expect(screen.getByText('Your location is not sent yet')).toBeOnTheScreen();
  });

  it('sends an unsent cancellation on "Try now"', async () => {
    const { server, api } = await renderJourney();
    server.isReachable = false;
    await pressButton('Cancel journey');
    await pressButton('Yes, cancel it');
    await screen.findByText('Cancellation not sent yet');
    server.isReachable = true;

    await pressButton('Try now');

    expect(api.journey.state).toBe('cancelled');
  });
});
