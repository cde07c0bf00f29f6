import { describe, expect, it } from 'vitest';
import { buildAppWithJourney } from '../../../../test/support/journey.factory.ts';

const VEHICLE = {
  plate: '4821 KLM',
  description: 'White Toyota',
  driverName: 'Luis',
};

async function updateVehicle(journey, vehicle) {
  return (
    await journey.user.sendRequest('PUT', `${journey.url}/vehicle`, vehicle)
  ).json();
}

describe('PUT /journeys/:id/vehicle', () => {
  it('stores each field as one trimmed line', async () => {
    const { journey } = await buildAppWithJourney({ mode: 'taxi' });

    const { vehicle } = await updateVehicle(journey, {
      plate: ' 4821 KLM ',
      description: 'White\nToyota',
    });

    expect(vehicle).toEqual({ ...VEHICLE, driverName: '' });
  });

  it('records one event for a request and its retry', async () => {
    const { journey } = await buildAppWithJourney({ mode: 'taxi' });

    await updateVehicle(journey, VEHICLE);
    await updateVehicle(journey, VEHICLE);

    expect(await journey.listEventTypes()).toEqual([
      'started',
      'vehicleUpdated',
    ]);
  });

  it('removes the vehicle when every field is blank', async () => {
    const { journey } = await buildAppWithJourney({
      mode: 'taxi',
      vehicle: VEHICLE,
    });

    expect((await updateVehicle(journey, { plate: ' ' })).vehicle).toBeNull();
  });

  it('changes nothing on an ended journey', async () => {
    const { journey } = await buildAppWithJourney({
      mode: 'taxi',
      vehicle: VEHICLE,
    });
    await journey.sendCommand('arrive');

    expect(await updateVehicle(journey, { plate: 'OTHER' })).toMatchObject({
      state: 'arrived',
      vehicle: VEHICLE,
    });
  });
});
