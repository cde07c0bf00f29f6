import { Presets, SingleBar } from 'cli-progress';
import type { ImportStage, ProgressListener } from './import-region.ts';

/** Each stage's range of the bar, in percent, follows its typical share of the import time. */
const STAGES: Record<
  ImportStage,
  { label: string; start: number; end: number }
> = {
  reading: { label: 'Reading the extract', start: 0, end: 12 },
  routing: { label: 'Building the routing graph', start: 12, end: 40 },
  places: { label: 'Indexing places', start: 40, end: 78 },
  tiles: { label: 'Building tiles', start: 78, end: 100 },
};

/** Shows a progress bar on standard error, from the first report of `operation` until it settles. */
export async function withProgressDisplay<Result>(
  operation: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar(
    {
      format: '{bar} {percentage}% {label}',
      noTTYOutput: true,
      notTTYSchedule: 5000,
      linewrap: true,
    },
    Presets.shades_classic,
  );
  try {
    return await operation((stage, completedFraction) => {
      const { label, start, end } = STAGES[stage];
      if (!bar.isActive) {
        bar.start(100, 0, { label });
      }
      bar.update(start + (end - start) * completedFraction, { label });
    });
  } finally {
    bar.stop();
  }
}
