import { RADIAL_ROAD_NAMES, RING_ROAD_NAMES } from './names.ts';
import {
  type Axis,
  CENTER,
  clipPolygon,
  getAxis,
  getChord,
  getPoint,
  listEdges,
  type Polygon,
  shiftAxis,
  splitPolygon,
} from './plane-geometry.ts';
import {
  RAILWAY,
  RAILWAY_MARGIN_M,
  RIVER,
  RIVER_MARGIN_M,
  type Street,
  type TownPlan,
} from './town-plan.ts';

/** The direction of each radial road, and its distances from the center at the two ring roads. */
const RADIALS = [
  { angle: 0.25, innerM: 470, outerM: 1130 },
  { angle: 1.2, innerM: 400, outerM: 1240 },
  { angle: 2.0, innerM: 450, outerM: 1480 },
  { angle: 2.95, innerM: 520, outerM: 1460 },
  { angle: 3.95, innerM: 440, outerM: 1500 },
  { angle: 4.75, innerM: 380, outerM: 1290 },
  { angle: 5.45, innerM: 440, outerM: 1380 },
];

const HIGH_STREET: Axis = { origin: CENTER, angle: 0.1 };

interface RoadLayout {
  streets: Street[];
  /** The areas between the main roads, the river and the railway. */
  districts: Polygon[];
}

export function layOutMainRoads(plan: TownPlan): RoadLayout {
  const axes = RADIALS.map(({ angle }) => ({ origin: CENTER, angle }));
  const innerRing = RADIALS.map(({ innerM }, index) =>
    getPoint(axes[index]!, innerM),
  );
  const outerRing = RADIALS.map(({ outerM }, index) =>
    getPoint(axes[index]!, outerM),
  );

  const radialRoads = axes.map((axis, index) => ({
    start: innerRing[index]!,
    end: getChord(plan.outline, axis).end,
    tags: {
      highway: index % 2 === 1 ? 'primary' : 'secondary',
      name: RADIAL_ROAD_NAMES[index],
    },
  }));
  const ringRoads = [innerRing, outerRing]
    .flatMap(listEdges)
    .map((edge, index) => ({
      ...edge,
      tags: {
        highway: index < innerRing.length ? 'primary' : 'tertiary',
        name: RING_ROAD_NAMES[index],
      },
    }));

  return {
    streets: [
      ...radialRoads,
      ...ringRoads,
      ...createStraightRoads(plan, innerRing),
    ],
    districts: [
      ...splitPolygon(innerRing, HIGH_STREET),
      ...listSectors(plan.outline, innerRing, outerRing),
    ]
      .flatMap(district => splitPolygon(district, RIVER, RIVER_MARGIN_M))
      .flatMap(district => splitPolygon(district, RAILWAY, RAILWAY_MARGIN_M)),
  };
}

function createStraightRoads(
  { outline, seafront }: TownPlan,
  innerRing: Polygon,
): Street[] {
  const roads: [name: string, highway: string, area: Polygon, axis: Axis][] = [
    ['High Street', 'tertiary', innerRing, HIGH_STREET],
    ['Marine Parade', 'secondary', outline, seafront],
    ['North Quay', 'tertiary', outline, shiftAxis(RIVER, RIVER_MARGIN_M)],
    ['South Bank', 'residential', outline, shiftAxis(RIVER, -RIVER_MARGIN_M)],
    [
      'Station Road',
      'tertiary',
      outline,
      shiftAxis(RAILWAY, -RAILWAY_MARGIN_M),
    ],
    [
      'Sidings Road',
      'residential',
      outline,
      shiftAxis(RAILWAY, RAILWAY_MARGIN_M),
    ],
  ];
  return roads.map(([name, highway, area, axis]) => ({
    ...getChord(area, axis),
    tags: { highway, name },
  }));
}

/** Between each two radial roads: the area between the rings, and the area beyond them. */
function listSectors(
  outline: Polygon,
  innerRing: Polygon,
  outerRing: Polygon,
): Polygon[] {
  const outerEdges = listEdges(outerRing);
  return listEdges(innerRing).flatMap(({ start, end }, index) => {
    const sides = [
      { start: CENTER, end: start },
      { start: end, end: CENTER },
      { start: end, end: start },
    ];
    return splitPolygon(
      sides.map(getAxis).reduce(clipPolygon, outline),
      getAxis(outerEdges[index]!),
    );
  });
}
