import type { PlaceCategory } from '../../modules/places/place-category.ts';
import type { Bounds } from '../../modules/regions/region.types.ts';
import { getBounds, listPositions } from '../osm/geometry.ts';
import type { OsmFeature, OsmTags } from '../osm/osm.types.ts';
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

/** The fields in which the places of one feature differ. */
type PlaceIdentity = Pick<
  SourcePlace,
  'label' | 'names' | 'category' | 'importance' | 'keywords'
>;

function usesNumberFirst(features: OsmFeature[]): boolean {
  const streetNames = features.flatMap(({ tags }) => tags['addr:street'] ?? []);
  return (
    streetNames.filter(name => NUMBER_FIRST_STREET.test(name)).length >
    streetNames.length * MIN_NUMBER_FIRST_SHARE
  );
}

function readStreet(tags: OsmTags): string {
  return readTagText(tags, 'addr:street') || readTagText(tags, 'addr:place');
}

function formatAddress(
  street: string,
  tags: OsmTags,
  isNumberFirst: boolean,
): string {
  const houseNumber = readTagText(tags, 'addr:housenumber');
  const parts = isNumberFirst ? [houseNumber, street] : [street, houseNumber];
  return street && parts.join(' ').trim();
}

function readNamedPlace(feature: OsmFeature): PlaceIdentity | undefined {
  const label = readTagText(feature.tags, 'name');
  const classification = label && classifyFeature(feature);
  if (!classification) {
    return undefined;
  }
  const { category, importance, kindKeywords } = classification;
  // A name with no letter, such as "5", does not identify a building or an entrance.
  if (category === 'other' && !/\p{Letter}/u.test(label)) {
    return undefined;
  }
  const names = listNames(feature.tags);
  return { label, names, category, importance, keywords: [kindKeywords] };
}

function readAddress(
  tags: OsmTags,
  isNumberFirst: boolean,
): PlaceIdentity | undefined {
  const street = readStreet(tags);
  if (!street || !readTagText(tags, 'addr:housenumber')) {
    return undefined;
  }
  return {
    label: formatAddress(street, tags, isNumberFirst),
    names: listNames({ name: street }).map(name =>
      formatAddress(name, tags, isNumberFirst),
    ),
    category: 'address',
    importance: ADDRESS_IMPORTANCE,
    keywords: [],
  };
}

/** A shop with a house number gives two places: the shop and the address. */
function readFeature(
  feature: OsmFeature,
  isNumberFirst: boolean,
): SourcePlace[] {
  const { tags, geometry } = feature;
  return [readNamedPlace(feature), readAddress(tags, isNumberFirst)]
    .filter(identity => identity !== undefined)
    .map(identity => ({
      ...feature,
      ...identity,
      keywords: [readTagText(tags, 'addr:postcode'), ...identity.keywords],
      streetAddress: formatAddress(readStreet(tags), tags, isNumberFirst),
      bounds: getBounds(listPositions(geometry)),
    }));
}

export function readSourcePlaces(features: OsmFeature[]): SourcePlace[] {
  const isNumberFirst = usesNumberFirst(features);
  return features
    .filter(({ tags }) => tags.name || tags['addr:housenumber'])
    .flatMap(feature => readFeature(feature, isNumberFirst));
}
