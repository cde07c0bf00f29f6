import { useState, type ReactElement } from 'react';
import { EMERGENCY_DISCLAIMER } from '../../../core/domain';
import { Button, Card, Icon, ListRow } from '../../../shared/components';
import { useUserUpdate } from '../../auth/hooks/use-user-update.hook';
import { StepLayout, type StepProps } from './step-layout.component';

export function DisclaimerStep({ header, onDone }: StepProps): ReactElement {
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const userUpdate = useUserUpdate();
  return (
    <StepLayout
      header={header}
      illustration="emergencyCall"
      title="One important thing"
      message={EMERGENCY_DISCLAIMER}
      footer={
        <Button
          label="Choose my people"
          isDisabled={!isAcknowledged}
          isLoading={userUpdate.isPending}
          onPress={() =>
            userUpdate.mutate(
              { disclaimerAccepted: true },
              { onSuccess: onDone },
            )
          }
        />
      }
    >
      <Card>
        <ListRow
          role="checkbox"
          aria-checked={isAcknowledged}
          title="I understand"
          subtitle="Waylight tells my people. It never contacts emergency services."
          leading={
            <Icon
              name={isAcknowledged ? 'checkbox' : 'square-outline'}
              size={28}
              color={isAcknowledged ? 'primaryText' : 'textMuted'}
            />
          }
          onPress={() => setIsAcknowledged(!isAcknowledged)}
        />
      </Card>
    </StepLayout>
  );
}
