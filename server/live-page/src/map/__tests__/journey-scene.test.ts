import { expect, it } from 'vitest';
import { getDistanceM, prepareRoute } from '../../../../src/domain/index.ts';
import {
  createAlertState,
  createOpenState,
} from '../../__tests__/share-state.factory.ts';
import { buildJourneyScene } from '../journey-scene.ts';

const ROUTE = prepareRoute([
  { lat: 51.49, lng: 0 },
  { lat: 51.51, lng: 0 },
])!;

function getMinLatitude({
  visibleCoordinates,
}: ReturnType<typeof buildJourneyScene>) {
  return Math.min(...visibleCoordinates!.map(({ lat }) => lat));
}

it('fits the whole route before the first position', () => {
  const scene = buildJourneyScene(createOpenState({ position: null }), ROUTE);

  expect(getMinLatitude(scene)).toBeCloseTo(51.49, 4);
});

it('leaves the travelled part of the route out of the fit', () => {
  const scene = buildJourneyScene(
    createOpenState({ travelledM: ROUTE.lengthM / 2 }),
    ROUTE,
  );

  expect(getMinLatitude(scene)).toBeCloseTo(51.5, 4);
});

it('fits the position and the destination when there is no route', () => {
  const journey = createOpenState();

  expect(buildJourneyScene(journey, null).visibleCoordinates).toEqual([
    journey.position,
    journey.destination,
  ]);
});

it('fits only the accuracy circle during an alert', () => {
  const journey = createAlertState();

  const distancesM = buildJourneyScene(journey, ROUTE).visibleCoordinates!.map(
    location => Math.round(getDistanceM(location, journey.position!)),
  );

  expect(distancesM).toEqual([12, 12, 12, 12]);
});
