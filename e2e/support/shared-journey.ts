import type { DevApi } from '../../dev/dev-api';
import type { Journey, Vehicle } from '../../src/core/api/api.types';
import {
  getPositionAlongRoute,
  type JourneyMode,
  type LatLng,
  type LocationPoint,
  movePosition,
  type Place,
  prepareRoute,
  toTimestamp,
} from '../../src/core/domain';
import type { Account } from './account';
import { createInbox } from './inbox';

export interface SharedJourneyOptions {
  travellerName?: string;
  mode?: JourneyMode;
  vehicle?: Vehicle;
  /** Defaults to the town centre. */
  origin?: LatLng;
  destination?: Partial<Place>;
  timeZone?: string;
}

export type SharedJourney = Awaited<ReturnType<typeof startSharedJourney>>;

/** A journey of about 1 km that a test drives through the API, with no app. */
export async function startSharedJourney(
  account: Account,
  devApi: DevApi,
  { travellerName = 'Maya', ...options }: SharedJourneyOptions = {},
) {
  const { api } = account;
  await api.patch('/me', { displayName: travellerName });
  const recipient = await account.addTrustedPerson();
  const origin =
    options.origin ?? (await devApi.getEnvironment()).startLocation;
  const { data: place } = await api.post<Place>(
    '/places/reverse',
    movePosition(origin, 28, 760),
  );
  const { data: journey } = await api.post<Journey>('/journeys', {
    mode: 'walk',
    timeZone: 'Europe/London',
    ...options,
    origin,
    destination: { ...place, ...options.destination },
    trustedPersonIds: [recipient.id],
  });
  const route =
    prepareRoute(journey.routeGeometry) ?? prepareRoute([origin, place])!;

  function sendCommand(command: string, body: object = {}) {
    return api.post(`/journeys/${journey.id}/${command}`, body);
  }

  /** Advances the clock by a minute, and uploads a point `fraction` of the way along the route. */
  async function moveTo(
    fraction: number,
    {
      batteryLevel = 0.64,
      ...point
    }: Partial<LocationPoint> & { batteryLevel?: number } = {},
  ) {
    const recordedAt = toTimestamp(await devApi.advanceClock(60));
    const location = getPositionAlongRoute(route, fraction * route.lengthM);
    await sendCommand('points', {
      points: [
        { ...location, accuracyM: 12, speedMps: 1.4, recordedAt, ...point },
      ],
      batteryLevel,
    });
    return location;
  }

  const shareUrl = await createInbox(devApi).waitForShareLink(recipient);
  return { ...journey, shareUrl, sendCommand, moveTo };
}
