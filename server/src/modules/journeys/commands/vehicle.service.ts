import { isDeepStrictEqual } from 'node:util';
import { isOpenState, normalizeText } from '../../../domain/index.ts';
import { changeJourney } from '../changes/change.service.ts';
import { createChange } from '../changes/journey-change.ts';
import { getJourney } from '../history/history.service.ts';
import type { JourneyContext } from '../journey-context.ts';
import type { JourneyKey } from '../journey-key.ts';
import type { VehicleRequest } from '../journey-request.schema.ts';
import type { Journey, Vehicle } from '../journey.schema.ts';

/** Returns null when every field is blank. */
export function normalizeVehicle({
  plate = '',
  description = '',
  driverName = '',
}: VehicleRequest): Vehicle | null {
  const vehicle = {
    plate: normalizeText(plate),
    description: normalizeText(description),
    driverName: normalizeText(driverName),
  };
  return Object.values(vehicle).some(Boolean) ? vehicle : null;
}

export async function updateVehicle(
  context: JourneyContext,
  key: JourneyKey,
  request: VehicleRequest,
): Promise<Journey> {
  const vehicle = normalizeVehicle(request);
  await changeJourney(context, key, (journey, { now }) => {
    if (
      !isOpenState(journey.safety.state) ||
      isDeepStrictEqual(journey.vehicle, vehicle)
    ) {
      return createChange(journey);
    }
    return {
      journey: { ...journey, vehicle },
      events: [
        {
          type: 'vehicleUpdated',
          at: now,
          position: journey.detection.latestPoint,
          details: vehicle ? { vehicle } : {},
        },
      ],
      messages: [],
    };
  });
  return getJourney(context, key);
}
