import type { ReactElement } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectIsJourneyOpen } from '../store/journey.selector';
import { CallButton } from './call-button.component';
import { SmsButton } from './sms-button.component';

/** Lets a traveller whose session expired during a journey ask for help without the server. */
export function DirectContactActions(): ReactElement | null {
  if (!useAppSelector(selectIsJourneyOpen)) {
    return null;
  }
  return (
    <>
      <SmsButton kind="alert" />
      <CallButton />
    </>
  );
}
