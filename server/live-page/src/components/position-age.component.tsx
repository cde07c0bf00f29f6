import type { VNode } from 'preact';
import { useServerTime } from '../hooks/use-server-time.hook.ts';
import { formatAge } from '../status/format.ts';

export function PositionAge({ recordedAt }: { recordedAt: string }): VNode {
  return (
    <time dateTime={recordedAt}>
      {formatAge(useServerTime() - Date.parse(recordedAt))}
    </time>
  );
}
