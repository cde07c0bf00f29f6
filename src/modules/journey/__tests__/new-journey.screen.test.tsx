import { screen } from '@testing-library/react-native';
import type { TestApp } from '../../../../test/factories/services.factory';
import { buildErrorReply } from '../../../../test/fakes/fake-server';
import { enterText, pressButton, pressControl } from '../../../../test/render';
import { withholdReply } from './journey-screen.support';
import {
  HOME_PLACE,
  OPTED_OUT_PERSON,
  renderHomeWithPeople,
  submitJourney,
} from './new-journey.support';

let app: TestApp;

beforeEach(async () => {
  app = await renderHomeWithPeople();
});

describe('destination', () => {
  it('suggests Home and each recent destination once', async () => {
    await pressButton('Start journey');

    expect(screen.getAllByText('Library')).toHaveLength(1);
    expect(screen.getAllByText('12 Mill Lane')).toHaveLength(1);
  });

  it('previews the route', async () => {
    await pressButton('Go home');

    expect(await screen.findByText(/^17 min · .* · arrive/)).toBeOnTheScreen();
  });

  it('keeps the other choices when the destination changes', async () => {
    await pressButton('Go home');
    await pressControl('radio', 'Taxi');
    await pressButton(/Add the vehicle/);
    await enterText('Plate', '4821 KLM');

    await pressButton(/Change/);
    await pressButton(/Library/);

    expect(await submitJourney(app)).toMatchObject({
      mode: 'taxi',
      destination: { label: 'Library' },
      vehicle: { plate: '4821 KLM' },
    });
  });
});

it('asks before discarding typed vehicle details', async () => {
  await pressButton('Go home');
  await pressControl('radio', 'Taxi');
  await pressButton(/Add the vehicle/);
  await enterText('Plate', '4821 KLM');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('recipients', () => {
  it.each([
    ['the list is empty', []],
    ['everyone opted out', [OPTED_OUT_PERSON]],
  ])('disables Start with a prompt when %s', async (_, trustedPeople) => {
    app.server.setReply('GET /trusted-people', { trustedPeople });

    await pressButton('Start journey');

    expect(await screen.findByText('Add someone you trust')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('disables an opted-out person', async () => {
    await pressButton('Go home');

    expect(
      screen.getByRole('checkbox', { name: /Alex/, checked: false }),
    ).toBeDisabled();
  });

  it('leaves out a deselected person', async () => {
    await pressButton('Go home');

    await pressControl('checkbox', /Mum/);

    expect(await submitJourney(app)).toMatchObject({
      trustedPersonIds: ['person-Jo'],
    });
  });

  it('disables Start when nobody is selected', async () => {
    await pressButton('Go home');

    await pressControl('checkbox', /Mum/);
    await pressControl('checkbox', /Jo/);

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });
});

describe('start', () => {
  it('takes two taps from "Go home", with every active person', async () => {
    await pressButton('Go home');

    expect(await submitJourney(app)).toMatchObject({
      mode: 'walk',
      destination: { label: 'Home', lat: HOME_PLACE.lat },
      trustedPersonIds: ['person-Mum', 'person-Jo'],
    });
  });

  it('sends no vehicle after a change back to walking', async () => {
    await pressButton('Go home');
    await pressControl('radio', 'Ride');
    await pressButton(/Add the vehicle/);
    await enterText('Plate', '4821 KLM');

    await pressControl('radio', 'Walk');

    expect(await submitJourney(app)).not.toHaveProperty('vehicle');
  });

  it('ignores presses while starting', async () => {
    app.server.setReply('POST /journeys', withholdReply);
    await pressButton('Go home');

    await pressButton(/^Start and tell/);

    expect(
      await screen.findByRole('button', { name: 'Starting…' }),
    ).toBeDisabled();
  });

  it('says "Can\'t start offline" after a failed request', async () => {
    app.server.isReachable = false;
    await pressButton('Go home');

    await pressButton(/^Start and tell/);

    expect(await screen.findByText("Can't start offline")).toBeOnTheScreen();
  });

  it("shows the server's reason for a refusal", async () => {
    app.server.setReply(
      'POST /journeys',
      buildErrorReply(429, 'rateLimited', 'Try again tomorrow.'),
    );
    await pressButton('Go home');

    await pressButton(/^Start and tell/);

    expect(await screen.findByText('Try again tomorrow.')).toBeOnTheScreen();
  });
});
