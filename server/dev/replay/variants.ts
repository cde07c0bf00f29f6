import { createHash } from 'node:crypto';
import {
  getLaterTimestamp,
  movePosition,
  SAMPLING_INTERVAL_MS,
  SECOND_MS,
  toTimestamp,
  type LocationPoint,
} from '../../src/domain/index.ts';
import type { Recording } from './recordings.ts';

const NOISE_SEED_COUNT = 20;
const POSITION_SIGMA_M = 5;
const OUTLIER_PROBABILITY = 0.01;
const OUTLIER_DISTANCE_M = 200;
const SPEED_SPIKE_PROBABILITY = 0.02;
const SPEED_SPIKE_MPS = 3;

function getStartMs({ fixes }: Pick<Recording, 'fixes'>): number {
  return fixes[0] ? Date.parse(fixes[0].recordedAt) : 0;
}

/** A stop that is already under way is timed from the first remaining fix. */
function delayStart(recording: Recording, delayMs: number): Recording {
  const cutoffMs = getStartMs(recording) + delayMs;
  const fixes = recording.fixes.filter(
    fix => Date.parse(fix.recordedAt) >= cutoffMs,
  );
  const startAt = toTimestamp(getStartMs({ fixes }));
  const stops = recording.stops.map(stop => ({
    ...stop,
    startAt: getLaterTimestamp(stop.startAt, startAt),
  }));
  return { ...recording, fixes, stops };
}

/** Returns one variant per second of the sampling interval. */
export function createPhaseVariants(recording: Recording): Recording[] {
  return Array.from({ length: SAMPLING_INTERVAL_MS / SECOND_MS }, (_, delayS) =>
    delayStart(recording, delayS * SECOND_MS),
  );
}

function addNoise(fix: LocationPoint, seed: number): LocationPoint {
  const digest = createHash('sha256')
    .update(`${seed}:${fix.recordedAt}`)
    .digest();
  const getUniform = (index: number): number =>
    digest.readUInt32BE(index * 4) / 2 ** 32;
  // A Rayleigh distance at a uniform bearing is Gaussian noise on both axes.
  const errorM =
    getUniform(0) < OUTLIER_PROBABILITY
      ? OUTLIER_DISTANCE_M
      : POSITION_SIGMA_M * Math.sqrt(-2 * Math.log(1 - getUniform(1)));
  return {
    ...fix,
    ...movePosition(fix, getUniform(2) * 360, errorM),
    speedMps:
      getUniform(3) < SPEED_SPIKE_PROBABILITY ? SPEED_SPIKE_MPS : fix.speedMps,
  };
}

/** Returns variants with seeded position noise, outliers and speed spikes. */
export function createNoiseVariants(recording: Recording): Recording[] {
  return Array.from({ length: NOISE_SEED_COUNT }, (_, seed) => ({
    ...recording,
    fixes: recording.fixes.map(fix => addNoise(fix, seed)),
  }));
}
