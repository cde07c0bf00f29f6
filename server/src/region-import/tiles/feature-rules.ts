import type {
  KindsByLayer,
  TileLayer,
} from '../../modules/tiles/tile.types.ts';
import type { OsmTags } from '../osm/osm.types.ts';

interface FeatureRule<Layer extends TileLayer = TileLayer> {
  kind: KindsByLayer[Layer];
  minZoom: number;
  /** The rule applies when the value of any one of these keys matches its pattern. */
  tags: Record<string, RegExp>;
}

/** The first matching rule of a layer applies. */
const RULES: { [Layer in TileLayer]: FeatureRule<Layer>[] } = {
  areas: [
    { kind: 'building', minZoom: 14, tags: { building: /^(?!no$)/ } },
    {
      kind: 'water',
      minZoom: 0,
      tags: {
        natural: /^water$/,
        waterway: /^(riverbank|dock)$/,
        landuse: /^reservoir$/,
      },
    },
    { kind: 'sand', minZoom: 10, tags: { natural: /^(beach|sand)$/ } },
    {
      kind: 'pitch',
      minZoom: 13,
      tags: { leisure: /^(pitch|playground|stadium)$/ },
    },
    {
      kind: 'park',
      minZoom: 9,
      tags: {
        leisure: /^(park|garden|golf_course|common)$/,
        landuse: /^(grass|recreation_ground|village_green|cemetery)$/,
      },
    },
    {
      kind: 'wood',
      minZoom: 8,
      tags: { natural: /^wood$/, landuse: /^forest$/ },
    },
    {
      kind: 'field',
      minZoom: 10,
      tags: {
        natural: /^(grassland|heath|scrub|wetland)$/,
        landuse: /^(meadow|farmland|orchard|vineyard|allotments)$/,
      },
    },
    {
      kind: 'pier',
      minZoom: 12,
      tags: { man_made: /^(pier|breakwater|groyne)$/ },
    },
    {
      kind: 'plaza',
      minZoom: 14,
      tags: { highway: /^(pedestrian|footway)$/, place: /^square$/ },
    },
    { kind: 'hospital', minZoom: 12, tags: { amenity: /^hospital$/ } },
    {
      kind: 'campus',
      minZoom: 12,
      tags: { amenity: /^(school|college|university)$/ },
    },
    {
      kind: 'urban',
      minZoom: 8,
      tags: { landuse: /^(residential|commercial|retail|industrial)$/ },
    },
  ],
  lines: [
    { kind: 'motorway', minZoom: 6, tags: { highway: /^(motorway|trunk)$/ } },
    { kind: 'primary', minZoom: 8, tags: { highway: /^primary$/ } },
    {
      kind: 'ramp',
      minZoom: 12,
      tags: { highway: /^(motorway|trunk|primary)_link$/ },
    },
    {
      kind: 'secondary',
      minZoom: 10,
      tags: { highway: /^(secondary|tertiary)$/ },
    },
    {
      kind: 'street',
      minZoom: 12,
      tags: {
        highway:
          /^(residential|unclassified|living_street|pedestrian|road|busway|.*_link)$/,
      },
    },
    { kind: 'service', minZoom: 14, tags: { highway: /^(service|track)$/ } },
    {
      kind: 'path',
      minZoom: 14,
      tags: { highway: /^(footway|path|cycleway|steps|bridleway)$/ },
    },
    {
      kind: 'rail',
      minZoom: 10,
      tags: { railway: /^(rail|light_rail|narrow_gauge|subway|tram)$/ },
    },
    { kind: 'river', minZoom: 9, tags: { waterway: /^(river|canal)$/ } },
    { kind: 'stream', minZoom: 13, tags: { waterway: /^stream$/ } },
    {
      kind: 'pier',
      minZoom: 13,
      tags: { man_made: /^(pier|breakwater|groyne)$/ },
    },
    { kind: 'runway', minZoom: 10, tags: { aeroway: /^runway$/ } },
  ],
  labels: [
    { kind: 'town', minZoom: 4, tags: { place: /^(city|town)$/ } },
    {
      kind: 'district',
      minZoom: 11,
      tags: { place: /^(borough|suburb|village)$/ },
    },
    {
      kind: 'neighbourhood',
      minZoom: 13,
      tags: { place: /^(quarter|neighbourhood|hamlet)$/ },
    },
    {
      kind: 'station',
      minZoom: 12,
      tags: {
        railway: /^(station|halt)$/,
        amenity: /^(bus_station|ferry_terminal)$/,
        aeroway: /^aerodrome$/,
      },
    },
    {
      kind: 'landmark',
      minZoom: 15,
      tags: {
        amenity:
          /^(hospital|police|townhall|library|theatre|arts_centre|cinema|university|marketplace|place_of_worship)$/,
        tourism: /^museum$/,
        leisure: /^stadium$/,
        shop: /^mall$/,
      },
    },
    {
      kind: 'park',
      minZoom: 13,
      tags: {
        leisure: /^park$/,
        natural: /^(beach|wood)$/,
        landuse: /^(cemetery|forest)$/,
      },
    },
    { kind: 'water', minZoom: 12, tags: { natural: /^(water|bay)$/ } },
    {
      kind: 'venue',
      minZoom: 15,
      tags: {
        amenity:
          /^(cafe|restaurant|fast_food|pub|bar|nightclub|pharmacy|fuel|school)$/,
        tourism: /^(hotel|hostel)$/,
        shop: /^(supermarket|convenience)$/,
      },
    },
  ],
};

export function findRule(
  layer: TileLayer,
  tags: OsmTags,
): FeatureRule | undefined {
  const rules: FeatureRule[] = RULES[layer];
  return rules.find(rule =>
    Object.keys(rule.tags).some(
      key => key in tags && rule.tags[key]!.test(tags[key]!),
    ),
  );
}
