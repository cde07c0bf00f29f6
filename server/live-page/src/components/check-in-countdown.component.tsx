import type { VNode } from 'preact';
import { CHECK_IN_TIMEOUT_MS } from '../../../src/domain/thresholds.ts';
import { SECOND_MS } from '../../../src/domain/time.ts';
import { useServerTime } from '../hooks/use-server-time.hook.ts';
import { ProgressBar } from './progress-bar.component.tsx';

export function CheckInCountdown({
  deadlineAt,
}: {
  deadlineAt: string;
}): VNode {
  const remainingMs = Math.max(0, Date.parse(deadlineAt) - useServerTime());
  return (
    <div class="countdown tone-warning">
      <p>
        <strong>
          {remainingMs > 0
            ? `They have ${Math.ceil(remainingMs / SECOND_MS)} s to answer`
            : 'Checking for an answer…'}
        </strong>{' '}
        If they don't, we'll message their trusted people straight away.
      </p>
      <ProgressBar
        label="Time left to answer"
        fraction={remainingMs / CHECK_IN_TIMEOUT_MS}
      />
    </div>
  );
}
