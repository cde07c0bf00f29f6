import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildPlace,
  buildPlaceResult,
} from '../../../../test/factories/location.factory';
import { buildTestApp } from '../../../../test/factories/services.factory';
import { buildUser } from '../../../../test/factories/user.factory';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/render';
import type { PermissionStatuses } from '../../../core/interfaces/permissions.interface';
import { withholdReply } from '../../journey/__tests__/journey-screen.support';

async function openSettings({
  user = buildUser(),
  statuses = {} as Partial<PermissionStatuses>,
} = {}) {
  const app = await buildTestApp({ user });
  Object.assign(app.adapters.permissions.statuses, statuses);
  app.server.setReply('PATCH /me', ({ body }) => Object.assign(user, body));
  await renderApp(app);
  await pressControl('tab', 'Settings');
  return app;
}

describe('profile', () => {
  it('shows a changed name', async () => {
    await openSettings();
    await pressButton(/Edit your name/);

    await enterText('Your name', 'Amaya');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: /Edit your name: Amaya/ }),
    ).toBeOnTheScreen();
  });

  it('saves the picked Home place', async () => {
    const { server } = await openSettings();
    server.setReply('POST /places/search', {
      places: [buildPlaceResult({ label: '12 Elm Street' })],
    });

    await pressButton(/Home place/);
    await pressButton(/12 Elm Street/);

    expect(
      await screen.findByRole('button', { name: /Home place/ }),
    ).toHaveTextContent(/12 Elm Street/);
  });

  it('ignores the Done key while the name is being saved', async () => {
    const { server } = await openSettings();
    server.setReply('PATCH /me', withholdReply);
    await pressButton(/Edit your name/);
    await pressButton('Save');

    await act(async () =>
      fireEvent(screen.getByLabelText('Your name'), 'submitEditing'),
    );

    expect(server.getRequestBodies('PATCH /me')).toHaveLength(1);
  });

  it('ignores a second press while the Home place is being saved', async () => {
    const { server } = await openSettings();
    server.setReply('PATCH /me', withholdReply);
    server.setReply('POST /places/search', { places: [buildPlaceResult()] });
    await pressButton(/Home place/);
    await pressButton(/Central Station/);

    await pressButton(/Central Station/);

    expect(server.getRequestBodies('PATCH /me')).toHaveLength(1);
  });

  it('removes the Home place', async () => {
    const { server } = await openSettings({
      user: buildUser({ homePlace: buildPlace() }),
    });

    await pressButton(/Home place/);
    await pressButton('Remove Home place');

    expect(server.getRequestBodies('PATCH /me')).toEqual([{ homePlace: null }]);
  });
});

describe('selfie default', () => {
  it('is saved when switched on', async () => {
    const { server } = await openSettings();

    await pressControl('switch', /Arrival selfie/);

    expect(
      await screen.findByRole('switch', { checked: true }),
    ).toBeOnTheScreen();
    expect(server.getRequestBodies('PATCH /me')).toEqual([
      { selfieDefault: true },
    ]);
  });

  it('switches back when the phone is offline', async () => {
    const { server } = await openSettings();
    server.isReachable = false;

    await pressControl('switch', /Arrival selfie/);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(
      await screen.findByRole('switch', { checked: false }),
    ).toBeOnTheScreen();
  });

  it('is hidden without camera permission', async () => {
    await openSettings({ statuses: { camera: 'denied' } });
    await screen.findByText(/won't be offered an arrival selfie/);

    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('permissions', () => {
  it('prompts for a denied permission', async () => {
    const { adapters } = await openSettings({
      statuses: { backgroundLocation: 'denied' },
    });

    await pressButton(/Tracking may pause/);

    expect(adapters.permissions.requestedNames).toEqual(['backgroundLocation']);
  });

  it('opens the system settings for a blocked permission', async () => {
    const { adapters } = await openSettings({
      statuses: { notifications: 'blocked' },
    });

    await pressButton(/Notifications/);

    expect(adapters.permissions.openedSettings).toEqual(['notifications']);
  });

  it('does not offer background location before location', async () => {
    await openSettings({
      statuses: { location: 'denied', backgroundLocation: 'denied' },
    });
    await screen.findByText('Location is off');

    expect(screen.queryByText(/Tracking may pause/)).toBeNull();
  });

  it('says where to go when the system prompt fails', async () => {
    const { adapters } = await openSettings({ statuses: { camera: 'denied' } });
    adapters.permissions.requestPermission = () =>
      Promise.reject(new Error('No activity'));

    await pressButton(/The camera is off/);

    expect(
      await screen.findByText(/Change it in your phone's Settings/),
    ).toBeOnTheScreen();
  });
});

describe('test ring', () => {
  it('rings', async () => {
    const { adapters } = await openSettings();

    await pressButton(/Test the check-in ring/);

    expect(adapters.checkInNotifier.activeRing).not.toBeNull();
  });

  it('stops on a second press', async () => {
    const { adapters } = await openSettings();
    await pressButton(/Test the check-in ring/);

    await pressButton(/Stop the test ring/);

    expect(adapters.checkInNotifier.activeRing).toBeNull();
  });

  it('explains that it needs notifications', async () => {
    await openSettings({ statuses: { notifications: 'denied' } });

    await pressButton(/Test the check-in ring/);

    expect(
      await screen.findByText(/until you allow notifications/),
    ).toBeOnTheScreen();
  });
});

it('shows the privacy summary with the map credits', async () => {
  await openSettings();

  await pressButton(/Privacy and map credits/);

  expect(screen.getByText('Only during a journey')).toBeOnTheScreen();
  expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
});
