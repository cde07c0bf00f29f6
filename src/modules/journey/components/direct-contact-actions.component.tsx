import type { ReactElement } from 'react';
import { Section } from '../../../shared/components';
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
    <Section label="Need help now?">
      <SmsButton kind="alert" />
      <CallButton />
    </Section>
  );
}
