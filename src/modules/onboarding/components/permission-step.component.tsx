import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Banner, Button } from '../../../shared/components';
import { PERMISSION_DESCRIPTIONS } from '../../../shared/constants/permissions.constant';
import type { PermissionStepContent } from '../constants/permission-steps.constant';
import { usePermissionStep } from '../hooks/use-permission-step.hook';
import { StepLayout, type StepProps } from './step-layout.component';

interface PermissionStepProps extends StepProps {
  content: PermissionStepContent;
}

export function PermissionStep({
  content,
  header,
  onDone,
}: PermissionStepProps): ReactElement {
  const { isGranted, refusal, isBusy, submitStep } = usePermissionStep(
    content.permissionNames,
    onDone,
  );
  const warning = refusal && PERMISSION_DESCRIPTIONS[refusal.permissionName];
  const retryLabel = refusal?.isBlocked ? 'Open Settings' : 'Ask me again';
  // App Review rejects an explanation that can be left without showing the system prompt.
  const canSkip = !isGranted && (refusal !== null || Platform.OS !== 'ios');
  return (
    <StepLayout
      header={header}
      illustration={content.illustration}
      title={content.title}
      message={content.reason}
      footer={
        <>
          {canSkip && (
            <Button
              label="Not now"
              variant="plain"
              size="small"
              onPress={onDone}
            />
          )}
          <Button
            label={refusal ? retryLabel : 'Continue'}
            isLoading={isBusy}
            onPress={submitStep}
          />
        </>
      }
    >
      {isGranted && (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title={content.grantedTitle}
        />
      )}
      {warning && (
        <Banner
          tone="warning"
          icon="warning"
          title={warning.missingTitle}
          message={
            refusal.isBlocked
              ? `${warning.consequence} ${warning.settingsHint}`
              : warning.consequence
          }
        />
      )}
      {!isGranted && !warning && (
        <Banner
          tone="primary"
          icon="information-circle"
          title={`Next, choose “${content.promptAnswer}”`}
        />
      )}
    </StepLayout>
  );
}
