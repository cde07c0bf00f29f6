import type { ReactElement } from 'react';
import { ActiveJourneyScreen } from '../active-journey/active-journey.screen';
import { ArrivalScreen } from '../arrival/arrival.screen';
import { RejectedAlertScreen } from '../rejected-alert/rejected-alert.screen';
import { useCurrentJourneyViewModel } from './current-journey.view-model';

/** One route for the whole journey, because its state also changes without a tap. */
export function CurrentJourneyScreen(): ReactElement | null {
  const { journey, arrival, isOpen, isAlertRejected, returnHome } =
    useCurrentJourneyViewModel();

  if (!journey) {
    return null;
  }
  if (isOpen) {
    return <ActiveJourneyScreen journey={journey} />;
  }
  if (isAlertRejected) {
    return <RejectedAlertScreen onClose={returnHome} />;
  }
  return (
    arrival && (
      <ArrivalScreen journey={journey} arrival={arrival} onDone={returnHome} />
    )
  );
}
