import type { ReactElement } from 'react';
import {
  formatDistance,
  formatDuration,
  formatTime,
  type JourneyMode,
  MINUTE_MS,
  type PlannedRoute,
  SECOND_MS,
} from '../../../../../core/domain';
import {
  AppText,
  Card,
  IconCircle,
  ListRow,
} from '../../../../../shared/components';
import { preventLineBreaks } from '../../../../../shared/utils/text.util';
import { MapPreview } from '../../../../places/components/map-preview.component';
import { pickCoordinates } from '../../../../places/utils/place.util';
import { useServerTime } from '../../../../sync/hooks/use-server-time.hook';
import { isEtaApproximate } from '../../../utils/journey-mode.util';
import type { NewJourneyViewModel } from '../new-journey.view-model';

function RouteEstimate({
  route,
  mode,
}: {
  route: PlannedRoute;
  mode: JourneyMode;
}): ReactElement {
  const etaAtMs = useServerTime(MINUTE_MS) + route.durationS * SECOND_MS;
  const prefix = isEtaApproximate(mode, route.routeGeometry) ? 'About ' : '';
  const figures = [
    prefix + formatDuration(route.durationS),
    formatDistance(route.distanceM),
    `arrive ${formatTime(etaAtMs)}`,
  ];
  return (
    <AppText variant="caption" color="textMuted">
      {figures.map(preventLineBreaks).join(' · ')}
    </AppText>
  );
}

type RouteCardProps = Pick<
  NewJourneyViewModel,
  'mode' | 'destination' | 'fixQuery' | 'routeQuery' | 'openSearch'
>;

export function RouteCard({
  mode,
  destination,
  fixQuery,
  routeQuery,
  openSearch,
}: RouteCardProps): ReactElement {
  const route = routeQuery.data;
  const statusText =
    fixQuery.isLoading || routeQuery.isLoading
      ? 'Finding your route…'
      : destination?.formatted;
  const flag = <IconCircle icon="flag" tone="warning" />;

  if (!destination) {
    return (
      <Card>
        <ListRow
          title="Where to?"
          subtitle="Search for a place"
          leading={flag}
          hasChevron
          onPress={openSearch}
        />
      </Card>
    );
  }
  return (
    <Card>
      <MapPreview
        height={164}
        origin={fixQuery.data && pickCoordinates(fixQuery.data)}
        destination={destination}
        routeGeometry={route?.routeGeometry}
      />
      <ListRow
        title={destination.label}
        subtitle={
          route ? <RouteEstimate route={route} mode={mode} /> : statusText
        }
        leading={flag}
        badge={
          <AppText variant="label" color="primaryText">
            Change
          </AppText>
        }
        onPress={openSearch}
      />
    </Card>
  );
}
