import { isClockwise } from '../osm/geometry.ts';
import type { OsmFeature } from '../osm/osm.types.ts';

/** A shorter way is straight, so it has no direction of rotation. */
const MIN_ARC_VERTEX_COUNT = 3;

/**
 * A city extract has no country boundary to look up, but roundabouts run clockwise exactly where
 * traffic keeps left. An extract without roundabouts is taken to have right-hand traffic.
 */
export function hasRightHandTraffic(features: OsmFeature[]): boolean {
  const arcs = features
    .flatMap(({ tags, geometry }) =>
      tags.junction === 'roundabout' && geometry.type === 'LineString'
        ? [geometry.coordinates]
        : [],
    )
    .filter(line => line.length >= MIN_ARC_VERTEX_COUNT);
  return arcs.filter(isClockwise).length <= arcs.length / 2;
}
