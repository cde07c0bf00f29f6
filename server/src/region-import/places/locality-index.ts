import { getDistanceM, type LatLng } from '../../domain/index.ts';
import { getBoundsAround } from '../../modules/regions/bounds.ts';
import { getRepresentativePosition } from '../osm/geometry.ts';
import type { OsmFeature } from '../osm/osm.types.ts';
import { createSpatialIndex } from '../spatial-index.ts';
import { readTagText } from './feature-names.ts';

type RadiusByPlaceTag = Partial<Record<string, number>>;

// Most localities are mapped as a point, so each kind is given a typical radius.
const DISTRICT_RADII_M: RadiusByPlaceTag = {
  village: 1200,
  suburb: 1200,
  quarter: 700,
  neighbourhood: 500,
  hamlet: 400,
};
const TOWN_RADII_M: RadiusByPlaceTag = { city: 15_000, town: 5000 };

type FindLocalityName = (location: LatLng) => string | undefined;

export interface LocalityIndex {
  findDistrict: FindLocalityName;
  findTown: FindLocalityName;
}

function indexLocalities(
  features: OsmFeature[],
  radiiM: RadiusByPlaceTag,
): FindLocalityName {
  const localities = features.flatMap(({ tags, geometry }) => {
    const radiusM = radiiM[tags.place ?? ''];
    if (!radiusM || !tags.name) {
      return [];
    }
    const [lng, lat] = getRepresentativePosition(geometry);
    return { name: readTagText(tags, 'name'), lat, lng, radiusM };
  });
  const findLocalities = createSpatialIndex(localities, locality =>
    getBoundsAround(locality, locality.radiusM),
  );

  return location => {
    const [nearest] = findLocalities(getBoundsAround(location, 0))
      .map(locality => ({
        name: locality.name,
        relativeDistance: getDistanceM(location, locality) / locality.radiusM,
      }))
      .sort(
        (first, second) => first.relativeDistance - second.relativeDistance,
      );
    return nearest && nearest.relativeDistance <= 1 ? nearest.name : undefined;
  };
}

export function createLocalityIndex(features: OsmFeature[]): LocalityIndex {
  return {
    findDistrict: indexLocalities(features, DISTRICT_RADII_M),
    findTown: indexLocalities(features, TOWN_RADII_M),
  };
}
