import { buildJourney } from '../../../../../test/factories/journey.factory';
import { startTestJourney } from '../../../../../test/factories/services.factory';
import {
  buildTestJourney,
  selectState,
} from '../../../../../test/factories/simulation';
import { selectJourney } from '../../store/journey.selector';

jest.useFakeTimers();

const VEHICLE = {
  plate: 'AB12 CDE',
  description: 'Blue Prius',
  driverName: '',
};

it('stores the edited vehicle', async () => {
  const app = await buildTestJourney({ mode: 'taxi' });

  await app.services.journey.updateVehicle(VEHICLE);

  expect(selectState(app, selectJourney)?.vehicle).toEqual(VEHICLE);
});

it('ignores a reply that arrives after the next journey has started', async () => {
  const app = await buildTestJourney({ mode: 'taxi' });
  app.server.setReply('PUT /journeys/journey-1/vehicle', async () => {
    await app.services.journey.cancelJourney();
    await startTestJourney(app, buildJourney({ id: 'journey-2' }));
    return buildJourney({ vehicle: VEHICLE });
  });

  await app.services.journey.updateVehicle(VEHICLE);

  expect(selectState(app, selectJourney)).toMatchObject({
    id: 'journey-2',
    vehicle: null,
  });
});
