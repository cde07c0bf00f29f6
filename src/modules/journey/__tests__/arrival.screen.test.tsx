import { screen } from '@testing-library/react-native';
import { buildRecipient } from '../../../../test/factories/journey.factory';
import { buildTestApp } from '../../../../test/factories/services.factory';
import { ROUTES } from '../../../../test/factories/simulation';
import { buildUser } from '../../../../test/factories/user.factory';
import { LOST_REPLY } from '../../../../test/fakes/fake-server';
import { pressButton } from '../../../../test/render';
import {
  advanceTime,
  renderJourney,
  withholdReply,
} from './journey-screen.support';

async function renderWithSelfieDefault() {
  return renderJourney(
    {},
    await buildTestApp({ user: buildUser({ selfieDefault: true }) }),
  );
}

async function renderReview() {
  const app = await renderWithSelfieDefault();
  await pressButton("I've arrived");
  await pressButton('Take a selfie');
  await screen.findByText('Your selfie');
  return app;
}

describe('selfie offer', () => {
  it('opens the camera at once when selfies are on by default', async () => {
    await renderWithSelfieDefault();

    await pressButton("I've arrived");

    expect(screen.getByText('Front camera')).toBeOnTheScreen();
  });

  it('opens the camera only on request when selfies are off by default', async () => {
    await renderJourney();
    await pressButton("I've arrived");
    expect(screen.queryByText('Front camera')).toBeNull();

    await pressButton('Add a selfie');

    expect(screen.getByText('Front camera')).toBeOnTheScreen();
  });

  it('is hidden without camera permission', async () => {
    const app = await buildTestApp();
    app.adapters.permissions.statuses.camera = 'denied';
    await renderJourney({}, app);

    await pressButton("I've arrived");

    expect(await screen.findByText('Your people were told')).toBeOnTheScreen();
    expect(screen.queryByText(/selfie/)).toBeNull();
  });

  it('is withdrawn when the camera fails to start', async () => {
    const { adapters } = await renderWithSelfieDefault();
    adapters.camera.isAvailable = false;

    await pressButton("I've arrived");

    expect(
      screen.getByRole('button', { name: 'Tell my people' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/selfie/)).toBeNull();
  });

  it('releases the arrival message when skipped', async () => {
    const { api } = await renderWithSelfieDefault();
    await pressButton("I've arrived");
    expect(api.journey.selfieDeadlineAt).not.toBeNull();

    await pressButton('Skip and tell my people');

    expect(api.journey.selfieDeadlineAt).toBeNull();
  });
});

describe('selfie review', () => {
  it('uploads the selfie', async () => {
    const { server } = await renderReview();

    await pressButton('Send selfie');

    expect(await screen.findByText('Your people were told')).toBeOnTheScreen();
    expect(server.getRequestBodies(ROUTES.selfie)).toHaveLength(1);
  });

  it('returns to the camera on Retake', async () => {
    await renderReview();

    await pressButton('Retake');

    expect(await screen.findByText('Front camera')).toBeOnTheScreen();
  });

  it('disables Retake during the upload', async () => {
    const { server } = await renderReview();
    server.setReply(ROUTES.selfie, withholdReply);

    await pressButton('Send selfie');

    expect(
      await screen.findByRole('button', { name: 'Retake', disabled: true }),
    ).toBeOnTheScreen();
  });

  it('retries a failed upload', async () => {
    const { server } = await renderReview();
    const acceptSelfie = server.setReply(ROUTES.selfie, LOST_REPLY);
    await pressButton('Send selfie');
    await screen.findByText("The selfie didn't send");
    server.setReply(ROUTES.selfie, acceptSelfie);

    await pressButton('Try again');

    expect(await screen.findByText('Your people were told')).toBeOnTheScreen();
  });
});

describe('delivery', () => {
  it('is not shown as told while the server has not confirmed', async () => {
    const { server } = await renderJourney();
    server.isReachable = false;
    await pressButton("I've arrived");

    await pressButton('Tell my people');

    expect(screen.getByText('Telling your people…')).toBeOnTheScreen();
  });

  it('offers the SMS composer after 5 s without confirmation', async () => {
    const app = await renderJourney();
    app.server.isReachable = false;
    await pressButton("I've arrived");
    await advanceTime(app, 5000);

    await pressButton('Text my people');

    expect(app.adapters.shareSheet.composedMessages[0]?.text).toContain(
      'Central Station',
    );
  });

  it('says when every arrival message failed', async () => {
    await renderJourney({
      recipients: [
        buildRecipient({
          lastMessageKind: 'arrived',
          lastMessageStatus: 'failed',
        }),
      ],
    });
    await pressButton("I've arrived");

    await pressButton('Tell my people');

    expect(
      await screen.findByText("We couldn't reach your people"),
    ).toBeOnTheScreen();
  });

  it('follows a later delivery status', async () => {
    const app = await renderJourney({
      recipients: [buildRecipient({ lastMessageStatus: 'queued' })],
    });
    await pressButton("I've arrived");
    await pressButton('Tell my people');
    app.api.journey.recipients = [
      buildRecipient({ lastMessageStatus: 'delivered' }),
    ];

    await advanceTime(app, 5000);

    expect(screen.getByRole('listitem')).toHaveTextContent(/Delivered/);
  });

  it('leads to Home', async () => {
    await renderJourney();
    await pressButton("I've arrived");
    await pressButton('Tell my people');

    await pressButton('Done');

    expect(
      await screen.findByRole('button', { name: 'Start journey' }),
    ).toBeOnTheScreen();
  });
});
