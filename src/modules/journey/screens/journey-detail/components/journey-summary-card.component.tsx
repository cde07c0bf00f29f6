import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { JourneyDetail } from '../../../../../core/api/api.types';
import { formatDistance, formatTime } from '../../../../../core/domain';
import {
  AppText,
  Card,
  IconCircle,
  ListRow,
} from '../../../../../shared/components';
import { createThemedStyles, spacing } from '../../../../../shared/theme';
import { MapPreview } from '../../../../places/components/map-preview.component';
import { OutcomeBadge } from '../../../components/outcome-badge.component';
import { formatElapsedTime } from '../../../utils/elapsed-time.util';
import { MODE_APPEARANCES } from '../../../utils/journey-mode.util';

/** Above this font scale three figures do not fit side by side. */
const MAX_COLUMN_FONT_SCALE = 1.2;

export function JourneySummaryCard({
  journey,
}: {
  journey: JourneyDetail;
}): ReactElement {
  const styles = useStyles();
  const hasColumns = useWindowDimensions().fontScale <= MAX_COLUMN_FONT_SCALE;
  const { destination, routeGeometry, recipients, startedAt, endedAt } =
    journey;
  const mode = MODE_APPEARANCES[journey.mode];
  const figures = [
    { label: 'Time', value: formatElapsedTime(startedAt, endedAt) },
    {
      label: journey.state === 'arrived' ? 'Distance' : 'Planned',
      value: formatDistance(journey.totalDistanceM),
    },
    {
      label: recipients.length === 1 ? 'Person' : 'People',
      value: recipients.length,
    },
  ];

  return (
    <Card>
      {destination && (
        <MapPreview
          height={164}
          origin={routeGeometry[0]}
          destination={destination}
          routeGeometry={routeGeometry}
        />
      )}
      <ListRow
        title={journey.destinationLabel}
        subtitle={`${mode.label} · ${formatTime(startedAt)} to ${formatTime(endedAt ?? startedAt)}`}
        leading={<IconCircle icon={mode.icon} />}
        badge={<OutcomeBadge state={journey.state} />}
      />
      <View style={[styles.figures, hasColumns && styles.columns]}>
        {figures.map(({ label, value }) => (
          <View
            key={label}
            accessible
            style={hasColumns ? styles.column : styles.row}
          >
            <AppText variant="headline">{value}</AppText>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  figures: {
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  // The margin hides the left border of the first column.
  columns: { flexDirection: 'row', marginLeft: -1 },
  column: {
    flex: 1,
    alignItems: 'center',
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  row: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
}));
