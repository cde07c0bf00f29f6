import { act, screen } from '@testing-library/react-native';
import {
  buildTestApp,
  startTestJourney,
} from '../../../../test/factories/services.factory';
import { StatusReply } from '../../../../test/fakes/fake-server';
import { pressButton, pressControl, renderApp } from '../../../../test/render';
import { renderJourney } from '../../journey/__tests__/journey-screen.support';

describe.each([
  {
    label: 'Sign out',
    title: 'Sign out?',
    confirmLabel: 'Sign out',
    route: 'POST /auth/logout',
  },
  {
    label: 'Delete account',
    title: 'Delete your account?',
    confirmLabel: 'Delete everything',
    route: 'DELETE /me',
  },
])('$label', ({ label, title, confirmLabel, route }) => {
  async function openConfirmation({ hasOpenJourney = false } = {}) {
    const app = await buildTestApp();
    app.server.setReply(route, new StatusReply(204));
    await renderApp(app);
    await pressControl('tab', 'Settings');
    if (hasOpenJourney) {
      await act(() => startTestJourney(app));
    }
    await pressButton(label);
    await screen.findByText(hasOpenJourney ? 'End your journey first?' : title);
    return app;
  }

  it('sends nothing before the confirmation', async () => {
    const { server } = await openConfirmation();

    expect(server.getRequestBodies(route)).toHaveLength(0);
  });

  it('returns to Sign-in once confirmed', async () => {
    const { server } = await openConfirmation();

    await pressButton(confirmLabel);

    expect(await screen.findByLabelText('Your phone number')).toBeOnTheScreen();
    expect(server.getRequestBodies(route)).toHaveLength(1);
  });

  it('ends an open journey first', async () => {
    const { server } = await openConfirmation({ hasOpenJourney: true });
    const expectedRoutes = ['POST /journeys/journey-1/cancel', route];

    await pressButton(/^End journey and/);
    await screen.findByLabelText('Your phone number');

    const routes = server.requests.map(request => request.route);
    expect(
      routes.filter(sentRoute => expectedRoutes.includes(sentRoute)),
    ).toEqual(expectedRoutes);
  });

  it('warns of an open alert', async () => {
    const app = await renderJourney();
    await act(() => app.services.journey.sendAlert());
    await pressButton('Back to Home');
    await pressControl('tab', 'Settings');

    await pressButton(label);

    expect(await screen.findByText(/your alert is still on/)).toBeOnTheScreen();
  });

  it("is refused while the journey's end is unsent", async () => {
    const { server } = await openConfirmation({ hasOpenJourney: true });
    server.isReachable = false;

    await pressButton(/^End journey and/);

    expect(
      await screen.findByRole('alert', { name: /can't reach Waylight/ }),
    ).toBeOnTheScreen();
    expect(server.getRequestBodies(route)).toHaveLength(0);
  });
});
