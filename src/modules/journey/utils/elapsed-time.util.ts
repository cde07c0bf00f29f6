import { formatDuration, SECOND_MS } from '../../../core/domain';

export function formatElapsedTime(
  startedAt: string,
  endedAt: string | null,
): string {
  return formatDuration(
    (Date.parse(endedAt ?? startedAt) - Date.parse(startedAt)) / SECOND_MS,
  );
}
