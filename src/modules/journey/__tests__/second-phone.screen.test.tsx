import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/render';
import { renderJourney } from './journey-screen.support';

it('starts tracking on "Share from this phone"', async () => {
  const { adapters } = await renderJourney({ hasPosition: true });

  await pressButton('Share from this phone');

  expect(adapters.locationTracker.isTracking).toBe(true);
});

it('says in the sharing notice that this phone does not share', async () => {
  await renderJourney({ hasPosition: true });

  expect(await screen.findByText('Not from this phone')).toBeOnTheScreen();
});
