import type { ReactElement } from 'react';
import { Button } from '../../../shared/components';
import { NameField } from '../../auth/components/name-field.component';
import { useNameForm } from '../../auth/hooks/use-name-form.hook';
import { StepLayout, type StepProps } from './step-layout.component';

export function NameStep({ header, onDone }: StepProps): ReactElement {
  const form = useNameForm(onDone);
  return (
    <StepLayout
      header={header}
      illustration="greeting"
      title="What's your name?"
      message="Use the one your people know you by."
      footer={
        <Button
          label="Continue"
          isLoading={form.isSaving}
          onPress={form.saveName}
        />
      }
    >
      <NameField form={form} />
    </StepLayout>
  );
}
