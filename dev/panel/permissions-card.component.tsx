import type { ReactElement } from 'react';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/core/interfaces/permissions.interface';
import { changePermissionInSettings } from '../fakes/fake-permissions';
import {
  type SimulatorStore,
  useSimulatorState,
} from '../simulator/simulator.store';
import { Checkbox, PanelCard, SegmentedControl } from './controls.component';

const PERMISSIONS: [PermissionName, string][] = [
  ['location', 'While Using'],
  ['backgroundLocation', 'Always'],
  ['preciseLocation', 'Precise'],
  ['notifications', 'Notifications'],
  ['fullScreenAlerts', 'Full screen'],
  ['camera', 'Camera'],
];
const PROMPT_ANSWERS: [PermissionStatus, string][] = [
  ['granted', 'Granted'],
  ['denied', 'Denied'],
  ['blocked', 'Blocked'],
];

export function PermissionsCard({
  store,
}: {
  store: SimulatorStore;
}): ReactElement {
  const { permissions, promptAnswer } = useSimulatorState(store);

  return (
    <PanelCard
      title="Permissions"
      hint="Clear one to revoke it, as in the phone's settings."
    >
      <div className="control-row">
        {PERMISSIONS.map(([name, label]) => (
          <Checkbox
            key={name}
            label={label}
            isChecked={permissions[name] === 'granted'}
            onChange={isChecked =>
              changePermissionInSettings(
                store,
                name,
                isChecked ? 'granted' : 'denied',
              )
            }
          />
        ))}
      </div>
      <SegmentedControl
        label="Result of the next system prompt"
        options={PROMPT_ANSWERS}
        value={promptAnswer}
        onChange={answer => store.update({ promptAnswer: answer })}
      />
    </PanelCard>
  );
}
