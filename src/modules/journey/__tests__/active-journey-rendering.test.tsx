import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import {
  buildTestApp,
  startTestJourney,
} from '../../../../test/factories/services.factory';
import { renderOnPhone } from '../../../../test/render';
import { App } from '../../../app/app.component';
import * as etaModule from '../components/journey-eta.component';
import * as mapModule from '../screens/active-journey/components/journey-map.component';
import { emitPosition } from './journey-screen.support';

/** The number of commits in the whole app during three new positions and their uploads. */
async function countCommits() {
  const app = await buildTestApp();
  app.server.setReply('GET /journeys', { journeys: [] });
  await startTestJourney(app);
  const handleRender = jest.fn();
  await renderOnPhone(
    <Profiler id="app" onRender={handleRender}>
      <App services={app.services} />
    </Profiler>,
    app,
  );
  await screen.findByRole('button', { name: 'Cancel journey' });
  await screen.findByText('No journeys yet', { includeHiddenElements: true });
  handleRender.mockClear();

  for (const northM of [20, 40, 60]) {
    await emitPosition(app, northM);
  }
  return handleRender.mock.calls.length;
}

afterEach(() => jest.restoreAllMocks());

it('rerenders on each new position', async () => {
  expect(await countCommits()).toBeGreaterThanOrEqual(3);
});

it('rerenders nothing but the map and the ETA on a new position', async () => {
  jest.spyOn(mapModule, 'JourneyMap').mockReturnValue(<></>);
  jest.spyOn(etaModule, 'JourneyEta').mockReturnValue(null);

  expect(await countCommits()).toBe(0);
});
