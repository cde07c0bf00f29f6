import type { VNode } from 'preact';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): VNode {
  return (
    <div
      class="progress-bar"
      role="progressbar"
      aria-label={label}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <div style={{ width: `${fraction * 100}%` }} />
    </div>
  );
}
