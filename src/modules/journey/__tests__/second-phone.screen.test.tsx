import { pressButton } from '../../../../test/render';
import { renderJourney } from './journey-screen.support';

it('starts tracking on "Share from this phone"', async () => {
  const { adapters } = await renderJourney({ hasPosition: true });

  await pressButton('Share from this phone');

  expect(adapters.locationTracker.isTracking).toBe(true);
});
