import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { openCheckInOnServer } from '../../../../test/factories/simulation';
import { pressButton } from '../../../../test/render';
import type { CheckInReason, JourneyMode } from '../../../core/domain';
import {
  advanceTime,
  renderJourney,
} from '../../journey/__tests__/journey-screen.support';

async function renderCheckIn(
  reason: CheckInReason = 'stop',
  mode: JourneyMode = 'walk',
) {
  const app = await renderJourney({ mode });
  app.adapters.clock.setTimeMs(app.adapters.clock.getTimeMs() + 15_000);
  openCheckInOnServer(app, reason);
  await advanceTime(app, 0);
  await screen.findByText('Are you OK?');
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('a ringing check-in', () => {
  it.each([
    ['stop', 'walk', "You haven't moved for 5 minutes."],
    ['stop', 'taxi', "You haven't moved for 8 minutes."],
    ['offRoute', 'walk', "You've left your route."],
    ['overdue', 'walk', "You're taking longer than expected."],
  ] as const)(
    'explains the reason %s in mode %s',
    async (reason, mode, expectedText) => {
      await renderCheckIn(reason, mode);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('leaves only its two answers accessible', async () => {
    await renderCheckIn();

    expect(screen.getAllByRole('button')).toHaveLength(2);
  });

  it('shows the emergency disclaimer', async () => {
    await renderCheckIn();

    expect(screen.getByText(/not an emergency service/)).toBeOnTheScreen();
  });

  it('counts down', async () => {
    await advanceTime(await renderCheckIn(), 18_000);

    expect(
      screen.getByRole('timer', { name: '42 seconds left' }),
    ).toBeOnTheScreen();
  });

  it('warns in words from 10 s', async () => {
    const app = await renderCheckIn();
    await advanceTime(app, 49_000);
    expect(screen.queryByText(/about to send/)).toBeNull();

    await advanceTime(app, 1000);

    expect(
      screen.getByText("We're about to send your location to Mum and Jo."),
    ).toBeOnTheScreen();
  });

  it('says when the phone is offline', async () => {
    const app = await renderCheckIn();
    app.server.isReachable = false;

    await advanceTime(app, 15_000);

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  it("consumes Android's Back", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderCheckIn();
    const handleBack = addListener.mock.lastCall?.[1] as () => boolean;

    expect(handleBack()).toBe(true);
    expect(screen.getByText('Are you OK?')).toBeOnTheScreen();
  });

  it('resumes the journey on "I\'m OK"', async () => {
    const { api } = await renderCheckIn();

    await pressButton("I'm OK");

    expect(screen.queryByText('Are you OK?')).toBeNull();
    expect(api.journey.state).toBe('active');
  });

  it('alerts on "I need help"', async () => {
    await renderCheckIn();

    await pressButton('I need help');

    expect(screen.getByText('Your people were alerted')).toBeOnTheScreen();
  });
});

describe('a missed check-in', () => {
  it('says who was alerted', async () => {
    await advanceTime(await renderCheckIn(), 60_000);

    expect(
      screen.getByText(/You didn't answer, so we .* Mum and Jo/),
    ).toBeOnTheScreen();
  });

  it('offers the SMS composer while its alert is unsent', async () => {
    const app = await renderCheckIn();
    app.server.isReachable = false;

    await advanceTime(app, 60_000);
    await advanceTime(app, 5000);

    expect(screen.getByText('Alert not sent yet')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Text my location to my people' }),
    ).toBeOnTheScreen();
  });

  it('ends the alert on "I\'m safe"', async () => {
    const app = await renderCheckIn();
    await advanceTime(app, 60_000);

    await pressButton("I'm safe, tell my people");

    expect(app.api.journey.state).toBe('active');
  });

  it('can be closed without ending the alert', async () => {
    await advanceTime(await renderCheckIn(), 60_000);

    await pressButton('Keep the alert on');

    expect(
      screen.getByRole('button', { name: 'Alert again' }),
    ).toBeOnTheScreen();
  });
});
