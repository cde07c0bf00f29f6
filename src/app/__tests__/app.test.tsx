import { act, screen } from '@testing-library/react-native';
import {
  buildTestApp,
  startTestJourney,
  type TestApp,
} from '../../../test/factories/services.factory';
import { openCheckInOnServer } from '../../../test/factories/simulation';
import { createFakeAdapters } from '../../../test/fakes/fake-adapters';
import { buildErrorReply } from '../../../test/fakes/fake-server';
import { pressButton, pressControl, renderApp } from '../../../test/render';
import { createServices } from '../create-services';

async function ringCheckIn(app: TestApp) {
  openCheckInOnServer({ ...app, api: await startTestJourney(app) });
  await app.services.journey.retrySync();
}

async function openSettingsDuringJourney() {
  const app = await buildTestApp();
  await renderApp(app);
  await pressControl('tab', 'Settings');
  await act(() => startTestJourney(app));
  return app;
}

it('shows the splash screen until the stored state is read', async () => {
  const adapters = createFakeAdapters();
  adapters.keyValueStorage.getItem = () => new Promise(() => {});

  await renderApp({
    services: createServices(adapters),
    adapters,
    server: adapters.server,
  });

  expect(screen.getByRole('img', { name: 'Waylight' })).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

it('opens the journey that was open at launch', async () => {
  const app = await buildTestApp();
  await startTestJourney(app);

  await renderApp(app);

  expect(
    await screen.findByRole('button', { name: "I've arrived" }),
  ).toBeOnTheScreen();
});

it('opens an arrival over another screen', async () => {
  const { services } = await openSettingsDuringJourney();

  await act(() => services.journey.confirmArrival({ awaitSelfie: false }));

  expect(await screen.findByText('You made it')).toBeOnTheScreen();
});

it('opens an alert over another screen', async () => {
  const { adapters } = await openSettingsDuringJourney();

  await act(() => adapters.checkInNotifier.emitAction({ type: 'manualAlert' }));

  expect(
    await screen.findByRole('button', { name: /I'm safe/ }),
  ).toBeOnTheScreen();
});

it('keeps a ringing check-in on screen after a 401', async () => {
  const app = await buildTestApp();
  await ringCheckIn(app);
  app.server.setReply('GET /me', buildErrorReply(401, 'unauthorized'));

  await renderApp(app);
  await screen.findByText('You were signed out', {
    includeHiddenElements: true,
  });

  expect(screen.getByRole('button', { name: "I'm OK" })).toBeOnTheScreen();
});

describe('after a render error', () => {
  const renderError = new Error('MapView failed');

  async function buildCrashingApp() {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await buildTestApp();
    app.adapters.MapView = () => {
      throw renderError;
    };
    return app;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('reports the error', async () => {
    const app = await buildCrashingApp();
    await startTestJourney(app);

    await renderApp(app);
    await screen.findByText('Something went wrong');

    expect(app.adapters.crashReporter.reportedErrors).toContain(renderError);
  });

  it('returns to the journey on Restart', async () => {
    const app = await buildCrashingApp();
    await startTestJourney(app);
    await renderApp(app);
    await screen.findByText('Something went wrong');

    app.adapters.MapView = null;
    await pressButton('Restart');

    expect(
      await screen.findByRole('button', { name: "I've arrived" }),
    ).toBeOnTheScreen();
  });

  it('still shows a ringing check-in', async () => {
    const app = await buildCrashingApp();
    await ringCheckIn(app);

    await renderApp(app);
    await screen.findByText('Something went wrong', {
      includeHiddenElements: true,
    });

    expect(screen.getByRole('button', { name: "I'm OK" })).toBeOnTheScreen();
  });
});
