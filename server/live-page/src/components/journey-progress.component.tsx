import type { VNode } from 'preact';
import { formatDistance } from '../../../src/domain/format/distance.ts';
import { LOW_BATTERY_LEVEL } from '../../../src/domain/thresholds.ts';
import {
  addMilliseconds,
  isBefore,
  MINUTE_MS,
} from '../../../src/domain/time.ts';
import type { OpenShareState } from '../api/api.types.ts';
import { formatJourneyTime, formatPercentage } from '../status/format.ts';
import { ProgressBar } from './progress-bar.component.tsx';

interface FigureProps {
  label: string;
  value: string;
  isWarning?: boolean;
}

function Figure({ label, value, isWarning }: FigureProps): VNode {
  return (
    <div class={isWarning ? 'figure is-warning' : 'figure'}>
      <dt>{label}</dt>
      <dd>{value}</dd>
    </div>
  );
}

export function JourneyProgress({
  journey,
}: {
  journey: OpenShareState;
}): VNode {
  const { etaAt, serverTime, timeZone, batteryLevel } = journey;
  const hasEtaPassed = isBefore(addMilliseconds(etaAt, MINUTE_MS), serverTime);
  const isBatteryLow =
    batteryLevel !== null && batteryLevel < LOW_BATTERY_LEVEL;

  return (
    <>
      <ProgressBar
        label="Journey progress"
        fraction={journey.progressFraction}
      />
      <dl class="figures">
        <Figure
          label={hasEtaPassed ? 'Was due' : 'Arrives about'}
          value={formatJourneyTime(etaAt, timeZone)}
        />
        <Figure
          label="To go"
          value={formatDistance(journey.remainingDistanceM)}
        />
        {batteryLevel !== null && (
          <Figure
            label={isBatteryLow ? 'Battery low' : 'Phone battery'}
            value={formatPercentage(batteryLevel)}
            isWarning={isBatteryLow}
          />
        )}
      </dl>
    </>
  );
}
