import polylineCodec from '@mapbox/polyline';
import type { Database } from '../../../database/connection.ts';
import { type LatLng, POLYLINE_PRECISION } from '../../../domain/index.ts';

interface RouteKey {
  /** The journey's id. */
  id: string;
  routeVersion: number;
}

export async function insertRoute(
  transaction: Database,
  { id, routeVersion }: RouteKey,
  routeGeometry: LatLng[],
): Promise<void> {
  const polyline = polylineCodec.encode(
    routeGeometry.map(({ lat, lng }) => [lat, lng]),
    POLYLINE_PRECISION,
  );
  await transaction
    .insertInto('journeyRoutes')
    .values({ journeyId: id, routeVersion, polyline })
    .execute();
}

/** Returns '' when the journey has no route or its position data has expired. */
export async function getRoutePolyline(
  database: Database,
  { id, routeVersion }: RouteKey,
): Promise<string> {
  const route = await database
    .selectFrom('journeyRoutes')
    .select('polyline')
    .where('journeyId', '=', id)
    .where('routeVersion', '=', routeVersion)
    .executeTakeFirst();
  return route?.polyline ?? '';
}

export async function getRouteGeometry(
  database: Database,
  key: RouteKey,
): Promise<LatLng[]> {
  const polyline = await getRoutePolyline(database, key);
  return polylineCodec
    .decode(polyline, POLYLINE_PRECISION)
    .map(([lat, lng]) => ({ lat, lng }));
}
