import { useState } from 'react';
import { useHardwareBack } from '../../../../shared/hooks/use-hardware-back.hook';
import { usePermissions } from '../../../../shared/hooks/use-permissions.hook';

const STEPS = [
  'name',
  'location',
  'backgroundLocation',
  'notifications',
  'camera',
  'disclaimer',
] as const;

interface OnboardingViewModel {
  step: (typeof STEPS)[number];
  stepIndex: number;
  stepCount: number;
  showNextStep(): void;
  showPreviousStep(): void;
}

export function useOnboardingViewModel(): OnboardingViewModel {
  const { statuses } = usePermissions();
  const [target, setTarget] = useState({ index: 0, direction: 1 });
  // Neither platform offers Always before While Using is granted.
  const isTargetSkipped =
    STEPS[target.index] === 'backgroundLocation' &&
    statuses?.location !== 'granted';
  const stepIndex = isTargetSkipped
    ? target.index + target.direction
    : target.index;

  function showPreviousStep(): void {
    setTarget({ index: stepIndex - 1, direction: -1 });
  }

  useHardwareBack(stepIndex > 0, showPreviousStep);

  return {
    step: STEPS[stepIndex] ?? 'name',
    stepIndex,
    stepCount: STEPS.length,
    showNextStep: () => setTarget({ index: stepIndex + 1, direction: 1 }),
    showPreviousStep,
  };
}
