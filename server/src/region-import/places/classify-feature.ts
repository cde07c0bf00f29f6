import { area } from '@turf/area';
import type { PlaceCategory } from '../../modules/places/place-category.ts';
import type { OsmFeature } from '../osm/osm.types.ts';

type TagRule = [
  key: string,
  values: string,
  category: PlaceCategory,
  importance: number,
];

const ANY_VALUE = '*';

/** The first matching rule applies. A feature that matches none is not a destination. */
const TAG_RULES: TagRule[] = [
  ['place', 'city', 'locality', 0.9],
  ['place', 'town', 'locality', 0.7],
  ['place', 'village borough suburb', 'locality', 0.45],
  ['place', 'quarter neighbourhood hamlet', 'locality', 0.35],
  ['aeroway', 'aerodrome terminal', 'airport', 0.7],
  ['railway', 'station halt', 'station', 0.6],
  ['amenity', 'bus_station ferry_terminal', 'station', 0.45],
  ['railway', 'tram_stop subway_entrance', 'station', 0.25],
  ['highway', 'bus_stop', 'busStop', 0.05],
  ['natural', 'beach', 'beach', 0.6],
  ['leisure', 'park', 'park', 0.45],
  ['place', 'square', 'street', 0.4],
  ['highway', 'motorway trunk primary secondary pedestrian', 'street', 0.4],
  [
    'highway',
    'tertiary residential living_street unclassified road',
    'street',
    0.3,
  ],
  [
    'highway',
    'service track footway path cycleway bridleway steps',
    'street',
    0.2,
  ],
  ['building', 'cathedral', 'worship', 0.6],
  ['amenity', 'place_of_worship monastery', 'worship', 0.35],
  ['amenity', 'hospital', 'health', 0.55],
  ['amenity', 'clinic doctors dentist pharmacy', 'health', 0.3],
  ['amenity', 'police', 'police', 0.4],
  ['amenity', 'university college library', 'education', 0.4],
  ['amenity', 'school kindergarten', 'education', 0.3],
  [
    'amenity',
    'theatre cinema arts_centre concert_hall conference_centre',
    'culture',
    0.45,
  ],
  ['tourism', 'museum attraction zoo aquarium theme_park', 'culture', 0.45],
  [
    'tourism',
    'hotel hostel motel guest_house apartment camp_site',
    'lodging',
    0.3,
  ],
  ['amenity', 'restaurant fast_food food_court', 'restaurant', 0.3],
  ['amenity', 'cafe ice_cream', 'cafe', 0.3],
  ['amenity', 'bar pub biergarten nightclub casino', 'nightlife', 0.3],
  ['amenity', 'parking parking_entrance', 'parking', 0.15],
  ['amenity', 'fuel charging_station', 'fuel', 0.2],
  ['amenity', 'bicycle_rental', 'other', 0.05],
  ['amenity', 'marketplace', 'shop', 0.45],
  ['shop', 'mall department_store', 'shop', 0.45],
  ['shop', ANY_VALUE, 'shop', 0.25],
  ['leisure', 'stadium', 'sport', 0.5],
  [
    'leisure',
    'sports_centre fitness_centre pitch swimming_pool golf_course',
    'sport',
    0.25,
  ],
  ['leisure', 'garden playground dog_park nature_reserve', 'park', 0.25],
  ['tourism', 'viewpoint', 'nature', 0.25],
  ['tourism', 'gallery artwork', 'culture', 0.2],
  ['historic', ANY_VALUE, 'culture', 0.2],
  ['healthcare', ANY_VALUE, 'health', 0.25],
  ['natural', ANY_VALUE, 'nature', 0.2],
  ['waterway', ANY_VALUE, 'nature', 0.15],
  ...['amenity', 'tourism', 'leisure', 'office', 'craft', 'club'].map(
    (key): TagRule => [key, ANY_VALUE, 'other', 0.2],
  ),
  ...['building', 'man_made', 'landuse', 'place', 'addr:housenumber'].map(
    (key): TagRule => [key, ANY_VALUE, 'other', 0.15],
  ),
];

const RULES = TAG_RULES.map(([key, values, category, importance]) => ({
  key,
  values: values.split(' '),
  category,
  importance,
}));

/** What people type for a tag value, where that differs from the value. */
const KEYWORDS_BY_TAG: Partial<Record<string, string>> = {
  'railway=station': 'train railway station',
  'railway=halt': 'train railway station',
  'railway=subway_entrance': 'subway metro underground station',
  'aeroway=aerodrome': 'airport',
  'amenity=fuel': 'fuel petrol gas station',
  'amenity=police': 'police station',
  'amenity=pharmacy': 'pharmacy chemist drugstore',
};

interface Classification {
  category: PlaceCategory;
  importance: number;
  /** Searchable words for the kind of place, such as "museum". */
  kindKeywords: string;
}

/** OSM has no measure of popularity. An encyclopedia entry and a large area correlate with it. */
function getProminenceBonus({ tags, geometry }: OsmFeature): number {
  const hectares = area(geometry) / 10_000;
  return (
    (tags.wikipedia ? 0.15 : 0) +
    (tags.wikidata ? 0.1 : 0) +
    Math.min(0.15, 0.1 * Math.sqrt(hectares))
  );
}

export function classifyFeature(
  feature: OsmFeature,
): Classification | undefined {
  for (const { key, values, category, importance } of RULES) {
    const value = feature.tags[key];
    if (value && (values.includes(value) || values.includes(ANY_VALUE))) {
      return {
        category,
        kindKeywords: KEYWORDS_BY_TAG[`${key}=${value}`] ?? value,
        importance: Math.min(1, importance + getProminenceBonus(feature)),
      };
    }
  }
  return undefined;
}
