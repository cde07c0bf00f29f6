export const RADIAL_ROAD_NAMES = [
  'Pier Road',
  'Beacon Road',
  'Abbey Road',
  'Westgate',
  'Mill Road',
  'Bridge Street',
  'Harbour Road',
];

/** The sections of the inner ring, then those of the outer ring. */
export const RING_ROAD_NAMES = [
  'Castle Street',
  'North Wall',
  'Priory Street',
  'West Wall',
  'Friars Street',
  'Custom House Street',
  'East Wall',
  'Exchange Avenue',
  'Highfield Avenue',
  'College Avenue',
  'Millbrook Avenue',
  'Southfield Avenue',
  'Saltmarsh Avenue',
  'Eastcliff Avenue',
];

export const DISTRICTS = [
  { name: 'Old Town', x: -120, y: -210 },
  { name: 'Eastcliff', x: 1200, y: 100 },
  { name: 'Highfield', x: 420, y: 820 },
  { name: 'Abbey Fields', x: -800, y: 1300 },
  { name: 'Millbrook', x: -1050, y: -60 },
  { name: 'Southfield', x: -350, y: -1480 },
  { name: 'Saltmarsh', x: 650, y: -1150 },
];

const STREET_STEMS = `
  Acacia Albion Alder Alma Anchor Ash Aspen Barley Beech Birch Bramble Brewery Brook Cable Canal Cedar
  Chandler Chapel Cherry Chestnut Clarence Clover Compass Cooper Cromwell Curlew Dove Draper Elder Elm
  Fern Ferry Finch Forge Foundry Garden Glebe Granary Hawthorn Hazel Heather Heron Holly Ivy Juniper
  Kestrel Kiln Lantern Laurel Lavender Linden Linnet Maple Mariner Mason Meadow Mulberry Myrtle Nelson
  Oak Orchard Osprey Pilot Plover Poplar Primrose Quarry Raven Rope Rose Rowan Saddler Sandpiper Spring
  Swallow Sycamore Tanner Teal Thistle Union Vine Walnut Weaver Willow Windmill Wren Yew`;

const STREET_SUFFIXES = ['Street', 'Road', 'Lane', 'Terrace', 'Way', 'Grove'];

export function listStreetNames(): string[] {
  return STREET_STEMS.trim()
    .split(/\s+/)
    .flatMap(stem => STREET_SUFFIXES.map(suffix => `${stem} ${suffix}`));
}
