import type { ReactElement } from 'react';
import {
  AppBar,
  Banner,
  Button,
  ConfirmationSheet,
  ErrorState,
  ListSkeleton,
  Screen,
  Section,
  Skeleton,
} from '../../../../shared/components';
import { POSITION_RETENTION_TEXT } from '../../../../shared/constants/retention.constant';
import { radii } from '../../../../shared/theme';
import { formatLongDate } from '../../../../shared/utils/date.util';
import { JourneySummaryCard } from './components/journey-summary-card.component';
import { JourneyTimeline } from './components/journey-timeline.component';
import { styles } from './journey-detail.style';
import { useJourneyDetailViewModel } from './journey-detail.view-model';

export function JourneyDetailScreen(): ReactElement {
  const viewModel = useJourneyDetailViewModel();
  const { data: journey, error, refetch } = viewModel.journeyQuery;
  const header = (
    <AppBar
      title={journey ? formatLongDate(journey.startedAt) : 'Journey'}
      onBack={viewModel.closeScreen}
    />
  );

  if (!journey) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState
            title="Couldn't load this journey"
            error={error}
            onRetry={refetch}
          />
        ) : (
          <>
            <Skeleton height={296} borderRadius={radii.card} />
            <ListSkeleton label="Loading the journey" />
          </>
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <JourneySummaryCard journey={journey} />
      {journey.isPositionDataExpired && (
        <Banner
          tone="primary"
          icon="lock-closed"
          title="The map has been deleted"
          message={`We erase every location ${POSITION_RETENTION_TEXT} after a journey. The timeline stays.`}
        />
      )}
      <Section label="Timeline">
        <JourneyTimeline journey={journey} />
      </Section>
      <Button
        label="Delete journey"
        variant="dangerSecondary"
        icon="trash-outline"
        style={styles.deleteButton}
        onPress={viewModel.deletion.openSheet}
      />
      <ConfirmationSheet
        {...viewModel.deletion.sheetProps}
        isDestructive
        icon="trash"
        title="Delete this journey?"
        message="Its route and timeline will be erased for good."
        confirmLabel="Delete"
        cancelLabel="Keep it"
      />
    </Screen>
  );
}
