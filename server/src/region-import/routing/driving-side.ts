import type { OsmFeature, Position } from '../osm/osm.types.ts';

/** The shoelace sum, which is positive when `line` curves counterclockwise. */
function getSignedArea(line: Position[]): number {
  return line.reduce((sum, [lng, lat], index) => {
    const [nextLng, nextLat] = line[(index + 1) % line.length]!;
    return sum + (lng - nextLng) * (lat + nextLat);
  }, 0);
}

/**
 * A city extract has no country boundary to look up, but roundabouts run clockwise exactly where
 * traffic keeps left. An extract without roundabouts is taken to have right-hand traffic.
 */
export function hasRightHandTraffic(features: OsmFeature[]): boolean {
  let counterclockwiseMargin = 0;
  for (const { tags, geometry } of features) {
    if (tags.junction === 'roundabout' && geometry.type === 'LineString') {
      counterclockwiseMargin += Math.sign(getSignedArea(geometry.coordinates));
    }
  }
  return counterclockwiseMargin >= 0;
}
