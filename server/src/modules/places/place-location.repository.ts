import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { LatLng } from '../../domain/index.ts';
import { getBoundsAround } from '../regions/bounds.ts';
import type { PlaceCategory } from './place-category.ts';
import { buildDistanceM, RESULT_COLUMNS } from './place-sql.ts';
import type { PlaceResult } from './place.schema.ts';
import type { PlaceShape } from './place.types.ts';

interface LocatedPlace extends PlaceResult {
  distanceM: number;
}

export interface ShapedPlace extends LocatedPlace {
  shape: PlaceShape | null;
}

function buildBoundsOverlap(
  location: LatLng,
  radiusM: number,
): RawBuilder<boolean> {
  const { west, south, east, north } = getBoundsAround(location, radiusM);
  return sql`bounds && box(point(${west}, ${south}), point(${east}, ${north}))`;
}

/** Places of the region whose bounds reach within `radiusM` of `location`, smallest first. */
export function findPlacesAround(
  database: Database,
  location: LatLng,
  radiusM: number,
): Promise<ShapedPlace[]> {
  return database
    .selectFrom('places')
    .select([
      ...RESULT_COLUMNS,
      'shape',
      buildDistanceM(location).as('distanceM'),
    ])
    .where(buildBoundsOverlap(location, radiusM))
    .orderBy(sql`area(bounds)`)
    .execute();
}

interface NotablePlaceFilter {
  location: LatLng;
  radiusM: number;
  excludedCategories: PlaceCategory[];
  limit: number;
}

/** Orders by importance, weighted from 1 at `location` to 1/3 at `radiusM`. */
export function findNotablePlaces(
  database: Database,
  { location, radiusM, excludedCategories, limit }: NotablePlaceFilter,
): Promise<LocatedPlace[]> {
  const distanceM = buildDistanceM(location);
  return database
    .selectFrom('places')
    .select([...RESULT_COLUMNS, distanceM.as('distanceM')])
    .where(buildBoundsOverlap(location, radiusM))
    .where('category', 'not in', excludedCategories)
    .orderBy(sql`importance / (1 + 2 * ${distanceM} / ${radiusM})`, 'desc')
    .limit(limit)
    .execute();
}

/** The nearest district or town within `radiusM`, from the region or the world towns. */
export function findNearestLocality(
  database: Database,
  location: LatLng,
  radiusM: number,
): Promise<LocatedPlace | undefined> {
  const distanceM = buildDistanceM(location);
  const { south, north } = getBoundsAround(location, radiusM);
  return (
    database
      .selectFrom('places')
      .select([...RESULT_COLUMNS, distanceM.as('distanceM')])
      .where('category', '=', 'locality')
      // A range of latitudes, unlike a box, needs no special case at the antimeridian.
      .where(sql<boolean>`lat between ${south} and ${north}`)
      .where(distanceM, '<=', radiusM)
      .orderBy('distanceM')
      .limit(1)
      .executeTakeFirst()
  );
}
