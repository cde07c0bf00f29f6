import type { ReactElement } from 'react';
import {
  isAtDestination,
  LOW_BATTERY_LEVEL,
  MINUTE_MS,
  NO_SIGNAL_TIMEOUT_MS,
} from '../../../../../core/domain';
import { Banner } from '../../../../../shared/components';
import { NoRouteBanner } from '../../../components/no-route-banner.component';
import { PermissionBanners } from '../../../components/permission-banners.component';
import type { NewJourneyViewModel } from '../new-journey.view-model';

export function DeviceWarnings({
  fixQuery,
}: Pick<NewJourneyViewModel, 'fixQuery'>): ReactElement {
  const batteryLevel = fixQuery.data?.batteryLevel ?? 1;

  return (
    <>
      <PermissionBanners
        names={[
          'location',
          'preciseLocation',
          'backgroundLocation',
          'notifications',
        ]}
      />
      {fixQuery.isLoadingError && fixQuery.isEnabled && (
        <Banner
          tone="warning"
          icon="locate"
          title="We can't find your location"
          message="Check that location is switched on, or step outside."
          action={{ label: 'Try again', onPress: fixQuery.refetch }}
        />
      )}
      {batteryLevel < LOW_BATTERY_LEVEL && (
        <Banner
          tone="warning"
          icon="battery-dead"
          title={`Your battery is at ${Math.round(batteryLevel * 100)}%`}
          message="If your phone switches off, we'll alert your people with your last location."
        />
      )}
    </>
  );
}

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
