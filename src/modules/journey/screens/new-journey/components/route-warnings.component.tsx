import type { ReactElement } from 'react';
import {
  isAtDestination,
  MINUTE_MS,
  NO_SIGNAL_TIMEOUT_MS,
} from '../../../../../core/domain';
import { Banner } from '../../../../../shared/components';
import { NoRouteBanner } from '../../../components/no-route-banner.component';
import type { NewJourneyViewModel } from '../new-journey.view-model';

type RouteWarningsProps = Pick<
  NewJourneyViewModel,
  'mode' | 'destination' | 'fixQuery' | 'routeQuery'
>;

export function RouteWarnings({
  mode,
  destination,
  fixQuery,
  routeQuery,
}: RouteWarningsProps): ReactElement {
  if (
    fixQuery.data &&
    destination &&
    isAtDestination(fixQuery.data, destination)
  ) {
    return (
      <Banner
        tone="warning"
        icon="flag"
        title="You're already there"
        message="This journey would end by itself in about a minute."
      />
    );
  }
  return (
    <>
      {mode === 'transit' && (
        <Banner
          tone="warning"
          icon="subway"
          title="Going underground?"
          message={`After ${NO_SIGNAL_TIMEOUT_MS / MINUTE_MS} minutes without signal we alert your people. Transit routes and times are approximate.`}
        />
      )}
      {routeQuery.data?.routeGeometry.length === 0 && <NoRouteBanner />}
    </>
  );
}
