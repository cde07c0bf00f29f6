import type { ReactElement } from 'react';
import type { Simulator } from '../simulator/simulator';
import {
  BATTERY_LEVELS,
  type Movement,
  useSimulatorState,
} from '../simulator/simulator.store';
import { Checkbox, PanelCard, SegmentedControl } from './controls.component';

const MOVEMENTS: [Movement, string][] = [
  ['followRoute', 'Follow the route'],
  ['standStill', 'Stand still'],
  ['leaveRoute', 'Leave the route'],
];
const CLOCK_SPEEDS = [1, 10, 60, 300];

export function SimulatorCard({
  simulator: { store, skipTime },
}: {
  simulator: Simulator;
}): ReactElement {
  const state = useSimulatorState(store);

  return (
    <PanelCard
      title="Simulator"
      hint="Moves the traveller during a journey. Stand still at 60× to get a check-in; the clock returns to 1× when it rings."
    >
      <SegmentedControl
        label="Movement"
        options={MOVEMENTS}
        value={state.movement}
        onChange={movement => store.update({ movement })}
      />
      <SegmentedControl
        label="Clock speed"
        options={CLOCK_SPEEDS.map(speed => [speed, `${speed}×`])}
        value={state.clockSpeed}
        onChange={clockSpeed => store.update({ clockSpeed })}
      />
      <div className="control-row">
        <Checkbox
          label="Airplane mode"
          isChecked={!state.isOnline}
          onChange={isChecked => store.update({ isOnline: !isChecked })}
        />
        <Checkbox
          label="Lose GPS"
          isChecked={!state.hasGps}
          onChange={isChecked => store.update({ hasGps: !isChecked })}
        />
        <Checkbox
          label="Low battery"
          isChecked={state.batteryLevel === BATTERY_LEVELS.low}
          onChange={isChecked =>
            store.update({
              batteryLevel: isChecked
                ? BATTERY_LEVELS.low
                : BATTERY_LEVELS.normal,
            })
          }
        />
      </div>
      <div className="control-row">
        <button onClick={() => skipTime(60)}>Skip 1 minute</button>
        <button
          disabled={state.isTracking}
          onClick={() => store.update({ position: state.startLocation })}
        >
          Return to the town centre
        </button>
      </div>
    </PanelCard>
  );
}
