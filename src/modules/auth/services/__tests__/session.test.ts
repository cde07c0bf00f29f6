import {
  buildTestApp,
  openJourneyOnServer,
  signInUser,
  type TestApp,
} from '../../../../../test/factories/services.factory';
import {
  buildTestJourney,
  emitFix,
  getRequestedRoutes,
  getStoredText,
  getUpdateTitles,
  relaunchApp,
  ROUTES,
  selectState,
  setOnline,
  triggerStopCheckIn,
} from '../../../../../test/factories/simulation';
import { buildUser } from '../../../../../test/factories/user.factory';
import {
  buildErrorReply,
  StatusReply,
} from '../../../../../test/fakes/fake-server';
import { queryKeys } from '../../../../config/query-keys';
import { selectIsJourneyOpen } from '../../../journey/store/journey.selector';
import {
  selectIsSessionExpired,
  selectUser,
} from '../../store/session.selector';

jest.useFakeTimers();

async function expireSession({ server, services }: TestApp) {
  server.setReply('GET /me', buildErrorReply(401, 'unauthorized'));
  await Promise.allSettled([services.session.refreshUser()]);
  server.requests.length = 0;
}

describe('sign-in', () => {
  it('keeps the token only in secure storage', async () => {
    const app = await buildTestApp();

    expect(await app.adapters.secureStorage.getToken()).toBe('token-1');
    expect(getStoredText(app)).not.toContain('token-1');
  });

  it('opens offline with the cached user', async () => {
    const app = await buildTestApp();
    await setOnline(app, false);

    expect(selectState(await relaunchApp(app), selectUser)).toEqual(
      buildUser(),
    );
  });

  it('caches a profile change', async () => {
    const app = await buildTestApp();
    app.server.setReply('PATCH /me', buildUser({ displayName: 'May' }));

    await app.services.session.updateUser({ displayName: 'May' });

    expect(selectState(app, selectUser)?.displayName).toBe('May');
  });
});

describe('after a 401', () => {
  it('asks the user to sign in again', async () => {
    const app = await buildTestApp();

    await expireSession(app);

    expect(selectState(app, selectUser)).toBeNull();
    expect(selectState(app, selectIsSessionExpired)).toBe(true);
  });

  it('sends nothing', async () => {
    const app = await buildTestJourney();
    await expireSession(app);

    await emitFix(app, 60_000);

    expect(app.server.requests).toEqual([]);
  });

  it('notifies a traveller who is on a journey', async () => {
    const app = await buildTestJourney();
    await expireSession(app);

    await emitFix(app, 0);

    expect(getUpdateTitles(app)).toEqual(['Sign in again']);
  });

  it('still rings a check-in', async () => {
    const app = await buildTestJourney();
    await expireSession(app);

    await triggerStopCheckIn(app);

    expect(app.adapters.checkInNotifier.activeRing).not.toBeNull();
  });

  it('sends the refused command when the same user signs in', async () => {
    const app = await buildTestJourney();
    const handler = app.server.setReply(
      ROUTES.alert,
      buildErrorReply(401, 'unauthorized'),
    );
    await app.services.journey.sendAlert();
    app.server.setReply(ROUTES.alert, handler);

    await signInUser(app, buildUser(), 'token-2');

    expect(app.api.journey.state).toBe('escalated');
  });
});

describe('sign-in of another user after a 401', () => {
  async function switchUserDuringJourney() {
    const app = await buildTestJourney();
    await expireSession(app);
    await emitFix(app, 0);
    await signInUser(app, buildUser({ id: 'user-2' }), 'token-2');
    return app;
  }

  it('uploads none of the queued points', async () => {
    const app = await switchUserDuringJourney();

    expect(getRequestedRoutes(app)).not.toContain(ROUTES.points);
  });

  it('erases the stored journey', async () => {
    const app = await switchUserDuringJourney();

    expect(getStoredText(app)).not.toMatch(/journey-1|lng/);
  });

  it('stops tracking', async () => {
    const app = await switchUserDuringJourney();

    expect(app.adapters.locationTracker.isTracking).toBe(false);
  });
});

describe.each([
  ['signOut', 'POST /auth/logout'],
  ['deleteAccount', 'DELETE /me'],
] as const)('%s', (method, route) => {
  it("erases the phone's data", async () => {
    const app = await buildTestApp();
    app.server.setReply(route, new StatusReply(204));
    app.services.queryClient.setQueryData(queryKeys.trustedPeople, []);

    await app.services.session[method]();

    expect(await app.adapters.secureStorage.getToken()).toBeNull();
    expect(getStoredText(app)).not.toContain('Maya');
    expect(
      app.services.queryClient.getQueryData(queryKeys.trustedPeople),
    ).toBeUndefined();
  });

  it('is refused during a journey', async () => {
    const app = await buildTestJourney();

    await expect(app.services.session[method]()).rejects.toMatchObject({
      code: 'journeyOpen',
    });
  });

  it("is refused while the journey's end is unsent", async () => {
    const app = await buildTestJourney();
    await setOnline(app, false);
    await app.services.journey.cancelJourney();

    await expect(app.services.session[method]()).rejects.toMatchObject({
      code: 'offline',
    });
  });

  it('loads an open journey that only the server knew, so that it can be ended', async () => {
    const app = await buildTestApp();
    openJourneyOnServer(app);
    app.server.setReply(route, buildErrorReply(409, 'journeyOpen'));

    await Promise.allSettled([app.services.session[method]()]);

    expect(selectState(app, selectIsJourneyOpen)).toBe(true);
  });
});

it('signs out offline', async () => {
  const app = await buildTestApp();
  await setOnline(app, false);

  await app.services.session.signOut();

  expect(selectState(app, selectUser)).toBeNull();
});

it('stays signed in when the account could not be deleted', async () => {
  const app = await buildTestApp();
  await setOnline(app, false);

  await Promise.allSettled([app.services.session.deleteAccount()]);

  expect(selectState(app, selectUser)).not.toBeNull();
});
