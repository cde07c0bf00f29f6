import { DISTRICTS } from './names.ts';
import {
  type Axis,
  CENTER,
  createRectangle,
  getChord,
  getPoint,
  getRange,
  type Point,
  projectPoint,
  type Range,
  shiftAxis,
} from './plane-geometry.ts';
import {
  RAILWAY,
  RIVER,
  RIVER_MARGIN_M,
  type Shape,
  type TownPlan,
} from './town-plan.ts';

const CURVE_STEP_M = 40;

/** The coast, the river, the railway and the names of the town and its districts. */
export function createLandscape(plan: TownPlan): Shape[] {
  return [
    ...createCoast(plan),
    ...createRiver(plan),
    ...createRailway(plan),
    {
      type: 'point',
      points: [{ ...CENTER, y: 20 }],
      tags: { place: 'town', name: 'Larkhaven', population: '42000' },
    },
    ...DISTRICTS.map(({ name, ...position }): Shape => ({
      type: 'point',
      points: [position],
      tags: { place: 'suburb', name },
    })),
  ];
}

function createCoast({ seafront, outline }: TownPlan): Shape[] {
  const riverMouthM = projectPoint(
    seafront,
    getChord(outline, RIVER).end,
  ).alongM;
  const getShoreOffset = (alongM: number): number =>
    -95 + 65 * Math.cos((alongM - riverMouthM) / 300);
  const beach: Range = [riverMouthM + 120, riverMouthM + 1880];
  return [
    {
      type: 'line',
      points: traceCurve(seafront, getRange(outline, seafront), getShoreOffset),
      tags: { natural: 'coastline' },
    },
    {
      type: 'area',
      points: [
        ...traceCurve(seafront, beach, getShoreOffset),
        ...traceCurve(seafront, beach, () => -14).reverse(),
      ],
      tags: { natural: 'beach', name: 'Silver Sands' },
    },
    {
      type: 'rectangle',
      points: createRectangle(seafront, [412, 430], [-10, -380]),
      tags: { man_made: 'pier', tourism: 'attraction', name: 'Victoria Pier' },
    },
  ];
}

function createRiver({ outline }: TownPlan): Shape[] {
  const { start, end } = getChord(outline, RIVER);
  const [sourceM, mouthM] = getRange([start, end], RIVER);
  const getHalfWidth = (alongM: number): number =>
    32 + 7 * Math.sin(alongM / 190) + 28 * Math.exp((alongM - mouthM) / 300);
  const course: Range = [sourceM, mouthM + 120];
  return [
    {
      type: 'area',
      points: createRectangle(
        RIVER,
        [sourceM, mouthM],
        [-RIVER_MARGIN_M, RIVER_MARGIN_M],
      ),
      tags: { landuse: 'grass' },
    },
    {
      type: 'area',
      points: [
        ...traceCurve(RIVER, course, alongM => -getHalfWidth(alongM)),
        ...traceCurve(RIVER, course, getHalfWidth).reverse(),
      ],
      tags: { natural: 'water', water: 'river' },
    },
    {
      type: 'line',
      points: [start, getPoint(RIVER, course[1])],
      tags: { waterway: 'river', name: 'River Wend' },
    },
  ];
}

function createRailway({ outline }: TownPlan): Shape[] {
  const tracks = [6, 14].map((leftM): Shape => {
    const { start, end } = getChord(outline, shiftAxis(RAILWAY, leftM));
    return {
      type: 'line',
      points: [start, end],
      tags: { railway: 'rail', bridge: 'viaduct', layer: '2' },
    };
  });
  return [
    ...tracks,
    {
      type: 'rectangle',
      points: createRectangle(RAILWAY, [-85, 85], [-28, 2]),
      tags: {
        building: 'train_station',
        railway: 'station',
        public_transport: 'station',
        name: 'Larkhaven Station',
      },
    },
  ];
}

function traceCurve(
  axis: Axis,
  [startM, endM]: Range,
  getLeftOffset: (alongM: number) => number,
): Point[] {
  const stepCount = Math.ceil((endM - startM) / CURVE_STEP_M);
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const alongM = startM + ((endM - startM) * step) / stepCount;
    return getPoint(axis, alongM, getLeftOffset(alongM));
  });
}
