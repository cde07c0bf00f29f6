import type { PlaceCategory } from '../../modules/places/place-category.ts';
import type { Bounds } from '../../modules/regions/region.types.ts';
import { getBounds, listPositions } from '../osm/geometry.ts';
import type { OsmFeature } from '../osm/osm.types.ts';
import { classifyFeature } from './classify-feature.ts';
import { listNames, readTagText } from './feature-names.ts';

const ADDRESS_IMPORTANCE = 0.2;

/** English and French addresses start with the house number. Most others end with it. */
const NUMBER_FIRST_STREET =
  /\b(street|road|avenue|lane|drive|close|way)$|^(rue|chemin|impasse|avenue) /i;
const MIN_NUMBER_FIRST_SHARE = 0.25;

/** One feature's contribution to a place. A street has one for each of its ways. */
export interface SourcePlace extends OsmFeature {
  label: string;
  names: string[];
  streetAddress: string;
  category: PlaceCategory;
  importance: number;
  keywords: string[];
  bounds: Bounds;
}

function usesNumberFirst(features: OsmFeature[]): boolean {
  const streetNames = features.flatMap(({ tags }) => tags['addr:street'] ?? []);
  return (
    streetNames.filter(name => NUMBER_FIRST_STREET.test(name)).length >
    streetNames.length * MIN_NUMBER_FIRST_SHARE
  );
}

/** A shop with a house number gives two places: the shop and the address. */
function readFeature(
  feature: OsmFeature,
  isNumberFirst: boolean,
): SourcePlace[] {
  const { tags, geometry } = feature;
  const name = readTagText(tags, 'name');
  const street =
    readTagText(tags, 'addr:street') || readTagText(tags, 'addr:place');
  const houseNumber = readTagText(tags, 'addr:housenumber');
  const addHouseNumber = (text: string): string =>
    (isNumberFirst
      ? `${houseNumber} ${text}`
      : `${text} ${houseNumber}`
    ).trim();
  const streetAddress = street && addHouseNumber(street);
  const keywords = [readTagText(tags, 'addr:postcode')];
  const common = {
    ...feature,
    streetAddress,
    keywords,
    bounds: getBounds(listPositions(geometry)),
  };

  const places: SourcePlace[] = [];
  const classification = name && classifyFeature(feature);
  // A building or an entrance that is named only "5" cannot be told from the others.
  if (
    classification &&
    (classification.category !== 'other' || /\p{Letter}/u.test(name))
  ) {
    const { kind, category, importance } = classification;
    places.push({
      ...common,
      label: name,
      names: listNames(tags),
      category,
      importance,
      keywords: [...keywords, kind],
    });
  }
  if (street && houseNumber) {
    const names = listNames({ name: street }).map(addHouseNumber);
    places.push({
      ...common,
      label: streetAddress,
      names,
      category: 'address',
      importance: ADDRESS_IMPORTANCE,
    });
  }
  return places;
}

export function readSourcePlaces(features: OsmFeature[]): SourcePlace[] {
  const isNumberFirst = usesNumberFirst(features);
  return features
    .filter(({ tags }) => tags.name || tags['addr:housenumber'])
    .flatMap(feature => readFeature(feature, isNumberFirst));
}
