import type { OsmTags } from '../../src/region-import/osm/osm.types.ts';
import type { Point } from './plane-geometry.ts';

/** A park or an institution that takes the whole block at `position`. */
export interface Site {
  position: Point;
  /** Subdivision stops when the block fits into a circle of this radius. */
  radiusM: number;
  tags: OsmTags;
}

type SiteRow = [
  name: string,
  key: string,
  value: string,
  x: number,
  y: number,
  radiusM: number,
];

const SITE_ROWS: SiteRow[] = [
  ['Riverside Park', 'leisure', 'park', -850, -500, 340],
  ['Jubilee Gardens', 'leisure', 'park', 130, 190, 130],
  ['Beacon Hill Park', 'leisure', 'park', 250, 1500, 330],
  ['Saltmarsh Common', 'leisure', 'park', 1150, -1050, 300],
  ['Abbey Green', 'leisure', 'park', -200, 700, 190],
  ['Seaview Gardens', 'leisure', 'park', 1400, 700, 200],
  ['Southfield Park', 'leisure', 'park', -450, -1150, 220],
  ['Larkhaven General Hospital', 'amenity', 'hospital', 700, 1150, 200],
  ['Larkhaven College', 'amenity', 'university', -1250, 850, 220],
  ['Eastcliff Academy', 'amenity', 'school', 1250, -150, 170],
  ['Millbrook Primary School', 'amenity', 'school', -1500, -250, 160],
  ['Town Hall', 'amenity', 'townhall', -90, 60, 100],
  ["St Anne's Church", 'amenity', 'place_of_worship', 120, -170, 100],
  ['Corn Exchange', 'amenity', 'arts_centre', 930, 420, 160],
  ['Larkhaven Library', 'amenity', 'library', 180, -900, 160],
];

export const SITES: Site[] = SITE_ROWS.map(
  ([name, key, value, x, y, radiusM]) => ({
    position: { x, y },
    radiusM,
    tags: { name, [key]: value },
  }),
);
