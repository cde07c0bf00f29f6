import { act, screen } from '@testing-library/react-native';
import {
  buildJourneyDetail,
  buildJourneyEvent,
  buildJourneySummary,
} from '../../../../test/factories/journey.factory';
import { buildTestApp } from '../../../../test/factories/services.factory';
import { ROUTES, setOnline } from '../../../../test/factories/simulation';
import { LOST_REPLY, StatusReply } from '../../../../test/fakes/fake-server';
import { pressButton, renderApp } from '../../../../test/render';
import { JOURNEY_EVENT_TYPES } from '../../../core/domain';
import { advanceTime, withholdReply } from './journey-screen.support';

async function renderDetail(reply: object = buildJourneyDetail()) {
  const app = await buildTestApp();
  app.server.setReply('GET /journeys', { journeys: [buildJourneySummary()] });
  app.server.setReply(ROUTES.journey, reply);
  await renderApp(app);
  await pressButton(/Central Station/);
  return app;
}

it('shows a skeleton while loading', async () => {
  await renderDetail(withholdReply);

  expect(screen.getByLabelText('Loading the journey')).toBeOnTheScreen();
});

it('loads on Retry after a server error', async () => {
  const { server } = await renderDetail(new StatusReply(500));
  await screen.findByText("Couldn't load this journey");
  server.setReply(ROUTES.journey, buildJourneyDetail());

  await pressButton('Retry');

  expect(await screen.findByText('Journey started')).toBeOnTheScreen();
});

it('loads on reconnection', async () => {
  const app = await renderDetail(LOST_REPLY);
  await screen.findByText("You're offline");
  await advanceTime(app, 1000);
  app.server.setReply(ROUTES.journey, buildJourneyDetail());

  await act(() => setOnline(app, true));

  expect(await screen.findByText('Journey started')).toBeOnTheScreen();
});

it('shows a timeline entry for every event type', async () => {
  await renderDetail(
    buildJourneyDetail({
      events: JOURNEY_EVENT_TYPES.map(type => buildJourneyEvent({ type })),
    }),
  );

  expect(await screen.findAllByRole('listitem')).toHaveLength(
    JOURNEY_EVENT_TYPES.length,
  );
});

it.each([
  [{ type: 'stopDetected' }, 'You stopped for 8 minutes'],
  [
    { type: 'arrived', details: { isAutomatic: true } },
    'Your phone reached the destination',
  ],
  [
    {
      type: 'messageFailed',
      details: { channel: 'whatsapp', recipientName: 'Jo' },
    },
    "WhatsApp didn't reach Jo",
  ],
  [
    {
      type: 'vehicleUpdated',
      details: {
        vehicle: { plate: '4821 KLM', description: '', driverName: 'Luis' },
      },
    },
    '4821 KLM · Luis',
  ],
] as const)(
  'describes %j of a taxi journey as "%s"',
  async (event, expectedText) => {
    await renderDetail(
      buildJourneyDetail({ mode: 'taxi', events: [buildJourneyEvent(event)] }),
    );

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('explains the missing map once position data has expired', async () => {
  await renderDetail(
    buildJourneyDetail({
      destination: null,
      routeGeometry: [],
      isPositionDataExpired: true,
    }),
  );

  expect(await screen.findByText('The map has been deleted')).toBeOnTheScreen();
});

it('removes the journey from the history once deletion is confirmed', async () => {
  const { server } = await renderDetail();
  server.setReply('DELETE /journeys/journey-1', new StatusReply(204));
  server.setReply('GET /journeys', withholdReply);
  await pressButton('Delete journey');

  await pressButton('Delete');

  expect(await screen.findByText('No journeys yet')).toBeOnTheScreen();
});

it('shows why a deletion failed', async () => {
  const { server } = await renderDetail();
  await pressButton('Delete journey');
  server.isReachable = false;

  await pressButton('Delete');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});
