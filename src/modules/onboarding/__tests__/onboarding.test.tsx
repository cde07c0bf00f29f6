import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import {
  buildTestApp,
  signInUser,
} from '../../../../test/factories/services.factory';
import { buildUser } from '../../../../test/factories/user.factory';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/render';
import type { UserUpdate } from '../../../core/api/api.types';
import type { PermissionStatuses } from '../../../core/interfaces/permissions.interface';

const LOCATION_TITLE = 'Show your people where you are';
const BACKGROUND_TITLE = 'Keep sharing while your phone is locked';
const NOTIFICATIONS_TITLE = 'Hear us when we check in';

async function openOnboarding(statuses: Partial<PermissionStatuses> = {}) {
  const app = await buildTestApp({
    user: buildUser({ displayName: '', disclaimerAcceptedAt: null }),
  });
  Object.assign(app.adapters.permissions.statuses, statuses);
  app.server.setReply('GET /trusted-people', { trustedPeople: [] });
  app.server.setReply('PATCH /me', ({ body }) =>
    buildUser(
      (body as UserUpdate).disclaimerAccepted
        ? {}
        : { disclaimerAcceptedAt: null },
    ),
  );
  await renderApp(app);
  return app;
}

async function openStep(
  stepNumber: number,
  statuses: Partial<PermissionStatuses> = {},
) {
  const app = await openOnboarding(statuses);
  await enterText('Your name', 'Maya');
  for (let nextNumber = 2; nextNumber <= stepNumber; nextNumber++) {
    await pressButton('Continue');
    await screen.findByLabelText(`Step ${nextNumber} of 6`);
  }
  return app;
}

describe('name step', () => {
  it('requires a name', async () => {
    await openOnboarding();

    await pressButton('Continue');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  it('keeps the name when saving fails', async () => {
    const { server } = await openStep(1);
    server.isReachable = false;

    await pressButton('Continue');

    expect(await screen.findByText(/Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya');
  });

  it('shows the saved name after Back', async () => {
    await openStep(2);

    await pressButton('Back');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya');
  });
});

describe.each([
  { name: 'location', stepNumber: 2, warning: 'Location is off' },
  {
    name: 'backgroundLocation',
    stepNumber: 3,
    warning: 'Tracking may pause in the background',
  },
  { name: 'notifications', stepNumber: 4, warning: 'Notifications are off' },
  { name: 'camera', stepNumber: 5, warning: 'The camera is off' },
] as const)('$name step', ({ name, stepNumber, warning }) => {
  it('explains a denial and offers the prompt again', async () => {
    const { adapters } = await openStep(stepNumber, { [name]: 'denied' });
    adapters.permissions.promptAnswers[name] = 'denied';

    await pressButton('Continue');

    expect(await screen.findByText(warning)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Ask me again' })).toBeEnabled();
  });

  it('opens the system settings when blocked', async () => {
    const { adapters } = await openStep(stepNumber, { [name]: 'blocked' });

    await pressButton('Open Settings');

    expect(adapters.permissions.openedSettings).toEqual([name]);
  });
});

describe('permissions', () => {
  it('gives the reason before any system prompt', async () => {
    const { adapters } = await openStep(2, { location: 'denied' });

    expect(screen.getByText(LOCATION_TITLE)).toBeOnTheScreen();
    expect(adapters.permissions.requestedNames).toEqual([]);
  });

  it('asks for While Using, Always, notifications and the camera in that order', async () => {
    const { adapters } = await openStep(6, {
      location: 'denied',
      backgroundLocation: 'denied',
      notifications: 'denied',
      camera: 'denied',
    });

    expect(adapters.permissions.requestedNames).toEqual([
      'location',
      'backgroundLocation',
      'notifications',
      'camera',
    ]);
  });

  it('says what to choose in the system settings when blocked', async () => {
    await openStep(3, { backgroundLocation: 'blocked' });

    expect(
      await screen.findByText(/open Location and choose “Always”/),
    ).toBeOnTheScreen();
  });

  it('skips Always without location permission', async () => {
    await openStep(2, { location: 'blocked' });

    await pressButton('Not now');

    expect(screen.getByText(NOTIFICATIONS_TITLE)).toBeOnTheScreen();
  });

  it('also skips Always on the way back', async () => {
    await openStep(2, { location: 'blocked' });
    await pressButton('Not now');

    await pressButton('Back');

    expect(screen.getByText(LOCATION_TITLE)).toBeOnTheScreen();
  });

  it('warns when the granted location is approximate', async () => {
    await openStep(2, { location: 'denied', preciseLocation: 'denied' });

    await pressButton('Continue');

    expect(
      await screen.findByText('Your location is only approximate'),
    ).toBeOnTheScreen();
  });

  it('warns when full-screen alerts are blocked', async () => {
    await openStep(4, { fullScreenAlerts: 'blocked' });

    expect(screen.getByText('Full-screen check-ins are off')).toBeOnTheScreen();
  });

  it('remembers a block that only the request reported', async () => {
    const { adapters } = await openStep(2, { location: 'denied' });
    adapters.permissions.requestPermission = async () => 'blocked';

    await pressButton('Continue');

    expect(
      await screen.findByRole('button', { name: 'Open Settings' }),
    ).toBeOnTheScreen();
  });

  it('continues after a grant in the system settings', async () => {
    const { adapters } = await openStep(2, { location: 'blocked' });

    adapters.permissions.statuses.location = 'granted';
    await act(async () => focusManager.onFocus());
    await pressButton('Continue');

    expect(screen.getByText(BACKGROUND_TITLE)).toBeOnTheScreen();
  });
});

describe('disclaimer step', () => {
  it('cannot be left before it is acknowledged', async () => {
    await openStep(6);

    expect(screen.getByText(/not an emergency service/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Choose my people' }),
    ).toBeDisabled();
  });

  it('leads to Trusted People', async () => {
    await openStep(6);

    await pressControl('checkbox', /I understand/);
    await pressButton('Choose my people');

    expect(await screen.findByRole('tab', { name: 'People' })).toBeSelected();
  });
});

it('runs for an existing account on a phone without location permission', async () => {
  const app = await buildTestApp({ user: null });
  app.adapters.permissions.statuses.location = 'denied';
  await renderApp(app);

  await act(() => signInUser(app, buildUser()));

  expect(await screen.findByLabelText('Step 1 of 6')).toBeOnTheScreen();
});
