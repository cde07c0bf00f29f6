import type { ReactElement } from 'react';
import {
  Card,
  EmptyState,
  ErrorState,
  IconCircle,
  ListCard,
  ListRow,
  ListSkeleton,
} from '../../../shared/components';
import { formatRelativeDate } from '../../../shared/utils/date.util';
import { OutcomeBadge } from '../../journey/components/outcome-badge.component';
import { useJourneyHistory } from '../../journey/hooks/use-journey-history.hook';
import { formatElapsedTime } from '../../journey/utils/elapsed-time.util';
import { MODE_APPEARANCES } from '../../journey/utils/journey-mode.util';

interface JourneyHistoryProps {
  nowMs: number;
  onSelect(journeyId: string): void;
}

export function JourneyHistory({
  nowMs,
  onSelect,
}: JourneyHistoryProps): ReactElement {
  const { data: journeys, error, refetch } = useJourneyHistory();

  if (!journeys) {
    return error ? (
      <Card isPadded>
        <ErrorState
          isCompact
          title="Couldn't load your journeys"
          error={error}
          onRetry={refetch}
        />
      </Card>
    ) : (
      <ListSkeleton label="Loading journeys" />
    );
  }
  if (journeys.length === 0) {
    return (
      <Card isPadded>
        <EmptyState
          isCompact
          illustration="location"
          title="No journeys yet"
          message="Once you finish one, it appears here. Only you can see this list."
        />
      </Card>
    );
  }
  return (
    <ListCard>
      {journeys.map(
        ({
          id,
          mode,
          state,
          destinationLabel,
          startedAt,
          endedAt,
          hadAlert,
        }) => (
          <ListRow
            key={id}
            title={destinationLabel}
            subtitle={`${formatRelativeDate(startedAt, nowMs)} · ${formatElapsedTime(startedAt, endedAt)}${hadAlert ? ' · Alert' : ''}`}
            leading={
              <IconCircle
                icon={MODE_APPEARANCES[mode].icon}
                tone={hadAlert ? 'danger' : 'primary'}
              />
            }
            badge={<OutcomeBadge state={state} />}
            onPress={() => onSelect(id)}
          />
        ),
      )}
    </ListCard>
  );
}
