import { act, screen } from '@testing-library/react-native';
import { buildRecipient } from '../../../../test/factories/journey.factory';
import { buildTestApp } from '../../../../test/factories/services.factory';
import { ROUTES } from '../../../../test/factories/simulation';
import { buildErrorReply } from '../../../../test/fakes/fake-server';
import { pressButton } from '../../../../test/render';
import {
  advanceTime,
  emitPosition,
  renderJourney,
} from './journey-screen.support';

describe('progress', () => {
  it('waits for GPS until the first fix', async () => {
    const app = await renderJourney();
    expect(screen.getByText('Waiting for GPS…')).toBeOnTheScreen();

    await emitPosition(app, 0);

    expect(screen.queryByText('Waiting for GPS…')).toBeNull();
  });

  it('shortens the ETA as the traveller moves', async () => {
    const app = await renderJourney();

    await emitPosition(app, 250);

    expect(screen.getByText('14 min')).toBeOnTheScreen();
  });

  it('warns when the last fix is 2 minutes old', async () => {
    const app = await renderJourney();
    await emitPosition(app, 0);

    await advanceTime(app, 120_000);

    expect(screen.getByText('No GPS signal for 2 min')).toBeOnTheScreen();
  });

  it('labels a transit ETA as approximate', async () => {
    await renderJourney({ mode: 'transit' });

    expect(screen.getByText('About 17 min')).toBeOnTheScreen();
  });

  it('says when the journey has no route', async () => {
    await renderJourney({ routeGeometry: [] });

    expect(screen.getByText('No route for this journey')).toBeOnTheScreen();
  });
});

describe('map', () => {
  it('stops following when the traveller pans', async () => {
    const { mapRenders } = (await renderJourney()).adapters;

    act(() => mapRenders.at(-1)?.onPanStart?.());

    expect(mapRenders.at(-1)?.visibleCoordinates).toBeNull();
  });

  it('follows again after Recentre', async () => {
    const { mapRenders } = (await renderJourney()).adapters;
    act(() => mapRenders.at(-1)?.onPanStart?.());

    await pressButton('Recentre the map');

    expect(mapRenders.at(-1)?.visibleCoordinates).not.toBeNull();
  });

  it('shows coordinates in a build without a map', async () => {
    const app = await buildTestApp();
    app.adapters.MapView = null;
    await renderJourney({}, app);

    await emitPosition(app, 0);

    expect(screen.getByText(/28\.13000, -15\.44000/)).toBeOnTheScreen();
  });
});

describe('recipients', () => {
  it('leaves an opted-out person out of the sharing notice', async () => {
    await renderJourney({
      recipients: [
        buildRecipient(),
        buildRecipient({
          name: 'Jo',
          lastMessageStatus: 'optedOut',
          optedOut: true,
        }),
      ],
    });

    expect(
      screen.getByText('Sharing location with 1 person'),
    ).toBeOnTheScreen();
  });

  it('shows a delivery row per recipient once expanded', async () => {
    await renderJourney();
    expect(screen.queryByRole('listitem')).toBeNull();

    await pressButton(/Delivery details/);

    expect(screen.getAllByRole('listitem')).toHaveLength(2);
  });

  it('shows the SMS fallback on its row', async () => {
    await renderJourney({
      recipients: [buildRecipient({ hasSmsFallback: true })],
    });

    await pressButton(/Delivery details/);

    expect(screen.getByRole('listitem')).toHaveTextContent(
      /WhatsApp failed, sent by SMS/,
    );
  });

  it('asks for direct contact when every recipient failed', async () => {
    await renderJourney({
      recipients: [buildRecipient({ lastMessageStatus: 'failed' })],
    });

    expect(screen.getByText(/Contact them directly/)).toBeOnTheScreen();
  });

  it('shares the link through the share sheet', async () => {
    const { adapters, api } = await renderJourney();
    await pressButton(/Delivery details/);

    await pressButton('Share live link');

    expect(adapters.shareSheet.sharedTexts).toEqual([
      expect.stringContaining(api.journey.shareUrl),
    ]);
  });
});

describe('connection', () => {
  it('adds the offline notice to the sharing notice', async () => {
    const app = await renderJourney();
    app.server.isReachable = false;

    await emitPosition(app, 20);

    expect(
      screen.getByText('Offline · your route is being saved'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Sharing location with 2 people'),
    ).toBeOnTheScreen();
  });

  it('shows a refused upload until it is dismissed', async () => {
    const app = await renderJourney();
    app.server.setReply(ROUTES.points, buildErrorReply(400, 'invalidRequest'));
    await emitPosition(app, 20);
    expect(screen.getByText("An update didn't go through")).toBeOnTheScreen();

    await pressButton('Got it');

    expect(screen.queryByText("An update didn't go through")).toBeNull();
  });

  it('marks the sharing notice as paused without location permission', async () => {
    const app = await buildTestApp();
    app.adapters.permissions.statuses.location = 'blocked';

    await renderJourney({}, app);

    expect(
      await screen.findByText('Paused until location is on'),
    ).toBeOnTheScreen();
  });

  it('warns when location permission is revoked', async () => {
    const app = await buildTestApp();
    app.adapters.permissions.statuses.location = 'blocked';

    await renderJourney({}, app);

    expect(
      await screen.findByText(/Your people can't see where you are/),
    ).toBeOnTheScreen();
  });
});

describe('cancellation', () => {
  it('ends the journey and returns to Home once confirmed', async () => {
    const { api } = await renderJourney();
    await pressButton('Cancel journey');

    await pressButton('Yes, cancel it');

    expect(
      await screen.findByRole('button', { name: 'Start journey' }),
    ).toBeOnTheScreen();
    expect(api.journey.state).toBe('cancelled');
  });

  it('keeps the journey when declined', async () => {
    const { api } = await renderJourney();
    await pressButton('Cancel journey');

    await pressButton('Keep sharing');

    expect(api.journey.state).toBe('active');
  });
});
