import { SECOND_MS } from '../../../core/domain';
import { formatDuration } from '../../../shared/utils/date.util';

export function formatElapsedTime(
  startedAt: string,
  endedAt: string | null,
): string {
  return formatDuration(
    (Date.parse(endedAt ?? startedAt) - Date.parse(startedAt)) / SECOND_MS,
  );
}
