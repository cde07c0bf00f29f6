import type { ReactElement } from 'react';
import { DisclaimerStep } from '../../components/disclaimer-step.component';
import { NameStep } from '../../components/name-step.component';
import { PermissionStep } from '../../components/permission-step.component';
import { StepProgress } from '../../components/step-progress.component';
import { PERMISSION_STEPS } from '../../constants/permission-steps.constant';
import { useOnboardingViewModel } from './onboarding.view-model';

export function OnboardingScreen({
  onFinish,
}: {
  onFinish(): void;
}): ReactElement {
  const { step, stepIndex, stepCount, showNextStep, showPreviousStep } =
    useOnboardingViewModel();
  const header = (
    <StepProgress
      stepIndex={stepIndex}
      stepCount={stepCount}
      onBack={showPreviousStep}
    />
  );
  switch (step) {
    case 'name':
      return <NameStep header={header} onDone={showNextStep} />;
    case 'disclaimer':
      return <DisclaimerStep header={header} onDone={onFinish} />;
    default:
      return (
        <PermissionStep
          key={step}
          content={PERMISSION_STEPS[step]}
          header={header}
          onDone={showNextStep}
        />
      );
  }
}
