import { useEffect, useState } from 'react';
import { usePermissions } from '../../../shared/hooks/use-permissions.hook';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../auth/store/session.selector';

type OnboardingStatus = 'required' | 'skipped' | 'finished';

interface OnboardingState {
  onboardingStatus: OnboardingStatus;
  finishOnboarding(): void;
}

/** Onboarding is required for a new account, and after a sign-in on a phone without location permission. */
export function useOnboardingStatus(): OnboardingState {
  const user = useAppSelector(selectUser);
  const locationStatus = usePermissions().statuses?.location;
  const [status, setStatus] = useState<OnboardingStatus>('skipped');
  const isSignedOut = user === null;
  const isNewAccount =
    user !== null && !(user.displayName && user.disclaimerAcceptedAt);

  useEffect(() => {
    if (isNewAccount) {
      setStatus('required');
    } else if (isSignedOut && locationStatus) {
      setStatus(locationStatus === 'granted' ? 'skipped' : 'required');
    }
  }, [isNewAccount, isSignedOut, locationStatus]);

  return {
    onboardingStatus: isNewAccount ? 'required' : status,
    finishOnboarding: () => setStatus('finished'),
  };
}
