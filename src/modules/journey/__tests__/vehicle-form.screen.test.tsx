import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../../test/render';
import { renderJourney } from './journey-screen.support';

describe('vehicle', () => {
  it('is not offered on a walk', async () => {
    await renderJourney();

    expect(screen.queryByText('Edit vehicle')).toBeNull();
  });

  it('shows the saved plate in capitals', async () => {
    await renderJourney({ mode: 'taxi' });
    await pressButton(/Edit vehicle/);
    await enterText('Plate', ' 4821  klm ');

    await pressButton('Save');

    expect(await screen.findByText('4821 KLM')).toBeOnTheScreen();
  });

  it('refuses a plate of 13 characters', async () => {
    const { api } = await renderJourney({ mode: 'taxi' });
    await pressButton(/Edit vehicle/);
    await enterText('Plate', 'A'.repeat(13));

    await pressButton('Save');

    expect(screen.getByText('Use 12 characters or fewer.')).toBeOnTheScreen();
    expect(api.journey.vehicle).toBeNull();
  });

  it('keeps the typed text when saving fails', async () => {
    const { server } = await renderJourney({ mode: 'taxi' });
    await pressButton(/Edit vehicle/);
    await enterText('Plate', '4821 KLM');
    server.isReachable = false;

    await pressButton('Save');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('4821 KLM');
  });
});
