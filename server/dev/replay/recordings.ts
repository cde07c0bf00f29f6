import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { Type, type Static, type TSchema } from 'typebox';
import { Value } from 'typebox/value';
import {
  JOURNEY_MODES,
  selectUsablePoints,
  type JourneyMode,
  type LatLng,
  type LocationPoint,
} from '../../src/domain/index.ts';

const timestampSchema = Type.String({ format: 'date-time' });
const latSchema = Type.Number({ minimum: -90, maximum: 90 });
const lngSchema = Type.Number({ minimum: -180, maximum: 180 });

const labelSchema = Type.Object({
  id: Type.Optional(Type.String()),
  mode: Type.Optional(Type.String()),
  startAt: timestampSchema,
  endAt: timestampSchema,
});

const entrySchema = Type.Object({
  file: Type.String(),
  mode: Type.Enum([...JOURNEY_MODES, 'car', 'stationary']),
  sections: Type.Optional(Type.Array(labelSchema)),
  labelledStops: Type.Optional(Type.Array(labelSchema)),
  groundTruthRoute: Type.Optional(
    Type.Array(Type.Tuple([latSchema, lngSchema])),
  ),
});

const fixSchema = Type.Object({
  lat: latSchema,
  lng: lngSchema,
  accuracyM: Type.Number({ minimum: 0 }),
  speedMps: Type.Optional(Type.Union([Type.Number(), Type.Null()])),
  recordedAt: timestampSchema,
});

export type Label = Static<typeof labelSchema>;
type IndexEntry = Static<typeof entrySchema>;

export interface Recording {
  name: string;
  mode: JourneyMode;
  routeGeometry: LatLng[];
  /** Unsampled, oldest first. */
  fixes: LocationPoint[];
  stops: Label[];
  travelSections: Label[];
}

export class RecordingError extends Error {}

function readJsonList<Schema extends TSchema>(
  path: string,
  itemSchema: Schema,
): Static<Schema>[] {
  let value: unknown;
  try {
    // TextDecoder drops a byte order mark, which JSON.parse rejects.
    value = JSON.parse(new TextDecoder().decode(readFileSync(path)));
  } catch (error) {
    throw new RecordingError(
      `Cannot read ${path} as JSON: ${(error as Error).message}`,
    );
  }
  const [error] = Value.Errors(Type.Array(itemSchema, { minItems: 1 }), value);
  if (error) {
    const allowedValues =
      error.keyword === 'enum'
        ? `: ${error.params.allowedValues.join(', ')}`
        : '';
    throw new RecordingError(
      `${path}: ${error.instancePath || 'the top level'} ${error.message}${allowedValues}`,
    );
  }
  return value as Static<Schema>[];
}

function getJourneyMode(mode: IndexEntry['mode']): JourneyMode {
  if (mode === 'stationary') {
    return 'walk';
  }
  return mode === 'car' ? 'rideHail' : mode;
}

function loadRecording(directory: string, entry: IndexEntry): Recording {
  const {
    file,
    groundTruthRoute = [],
    labelledStops = [],
    sections = [],
  } = entry;
  const path = join(directory, file);
  const fixes = selectUsablePoints(
    readJsonList(path, fixSchema),
    -Infinity,
    Infinity,
  );
  if (fixes.length === 0) {
    throw new RecordingError(`${path} has no usable point`);
  }
  return {
    name: file.replace(/\.json$/, ''),
    mode: getJourneyMode(entry.mode),
    routeGeometry: groundTruthRoute.map(([lat, lng]) => ({ lat, lng })),
    fixes,
    stops: labelledStops,
    travelSections: sections.filter(section => section.mode !== 'STOPPED'),
  };
}

/** Loads the recordings that `index.json` in `directory` lists. */
export function loadRecordings(directory: string): Recording[] {
  if (!existsSync(directory) || !statSync(directory).isDirectory()) {
    throw new RecordingError(`${directory} is not a directory`);
  }
  return readJsonList(join(directory, 'index.json'), entrySchema).map(entry =>
    loadRecording(directory, entry),
  );
}
