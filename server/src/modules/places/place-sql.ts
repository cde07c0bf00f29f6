import { type RawBuilder, sql } from 'kysely';
import type { LatLng } from '../../domain/index.ts';
import { METERS_PER_DEGREE } from '../regions/bounds.ts';

export const RESULT_COLUMNS = [
  'label',
  'formatted',
  'category',
  'lat',
  'lng',
] as const;

// Each condition is the predicate of a partial index on `places`.
export const IS_NAMED_IN_REGION = sql<boolean>`region_id is not null and category <> 'address'`;
export const IS_ADDRESS = sql<boolean>`category = 'address'`;
export const IS_WORLD_TOWN = sql<boolean>`region_id is null`;

/** The great-circle distance from a row to `location`, by the spherical law of cosines. */
export function buildDistanceM(location: LatLng): RawBuilder<number> {
  // PostgreSQL raises an underflow error for values such as 1e-320, which the rounding removes.
  const lat = sql`radians(${location.lat.toFixed(7)}::float8)`;
  const lng = sql`radians(${location.lng.toFixed(7)}::float8)`;
  return sql`round(${sql.lit(METERS_PER_DEGREE)} * acosd(greatest(-1, least(1,
    sin(radians(lat)) * sin(${lat}) + cos(radians(lat)) * cos(${lat}) * cos(radians(lng) - ${lng})
  ))))`;
}
