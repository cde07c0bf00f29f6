import { screen } from '@testing-library/react-native';
import {
  buildFix,
  buildPlannedRoute,
  getPosition,
  ORIGIN,
} from '../../../../test/factories/location.factory';
import type { TestApp } from '../../../../test/factories/services.factory';
import { pressButton, pressControl } from '../../../../test/render';
import { renderHomeWithPeople, submitJourney } from './new-journey.support';

let app: TestApp;

beforeEach(async () => {
  app = await renderHomeWithPeople();
});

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
    expect(await submitJourney(app)).toBeDefined();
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

  expect(await submitJourney(app)).toBeDefined();
});

it('reads the location again after a failure', async () => {
  app.adapters.locationTracker.currentFix = null;
  await pressButton('Go home');
  await screen.findByText("We can't find your location");
  app.adapters.locationTracker.currentFix = buildFix();

  await pressButton('Try again');

  expect(await submitJourney(app)).toMatchObject({ origin: ORIGIN });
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
  app.server.setReply('POST /routes', buildPlannedRoute({ routeGeometry: [] }));

  await pressButton('Go home');

  expect(
    await screen.findByText('No route for this journey'),
  ).toBeOnTheScreen();
});

describe('several warnings', () => {
  beforeEach(async () => {
    app.adapters.permissions.statuses.backgroundLocation = 'denied';
    app.adapters.permissions.statuses.notifications = 'blocked';
    await pressButton('Go home');
  });

  it('share one banner that names each', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent(
      /2 things to check.*may pause in the background.*Notifications are off/,
    );
  });

  it('can be resolved from the sheet', async () => {
    await pressButton('Review');

    await pressButton(/Notifications are off/);

    expect(app.adapters.permissions.openedSettings).toEqual(['notifications']);
  });
});
