import { resolveArgumentPath } from '../../src/region-import/argument-path.ts';
import {
  loadRecordings,
  RecordingError,
  type Recording,
} from './recordings.ts';
import { createNoiseVariants, createPhaseVariants } from './variants.ts';
import { evaluateRecording, type Verdict } from './verdicts.ts';

interface ReportRow extends Verdict {
  recording: string;
  phases: string;
  noise: string;
}

function formatPassCount(
  variantVerdicts: Verdict[][],
  labelIndex: number,
): string {
  const statuses = variantVerdicts
    .map(verdicts => verdicts[labelIndex]?.status)
    .filter(status => status !== 'skipped');
  const passCount = statuses.filter(status => status === 'pass').length;
  return statuses.length === 0 ? '' : `${passCount}/${statuses.length}`;
}

function createReportRows(recording: Recording): ReportRow[] {
  const phaseVerdicts = createPhaseVariants(recording).map(evaluateRecording);
  const noiseVerdicts = createNoiseVariants(recording).map(evaluateRecording);
  return evaluateRecording(recording).map((verdict, labelIndex) => ({
    recording: recording.name,
    ...verdict,
    phases: formatPassCount(phaseVerdicts, labelIndex),
    noise: formatPassCount(noiseVerdicts, labelIndex),
  }));
}

try {
  const [directory, ...extraArguments] = process.argv.slice(2);
  if (!directory || directory.startsWith('-') || extraArguments.length > 0) {
    throw new RecordingError('Usage: npm run replay -- DIRECTORY');
  }
  const rows = loadRecordings(resolveArgumentPath(directory)).flatMap(
    createReportRows,
  );
  const passCount = rows.filter(row => row.status === 'pass').length;
  const failCount = rows.filter(row => row.status === 'fail').length;
  console.table(rows);
  console.log(`${passCount} passed, ${failCount} failed`);
  process.exitCode = failCount > 0 ? 1 : 0;
} catch (error) {
  if (!(error instanceof RecordingError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 2;
}
