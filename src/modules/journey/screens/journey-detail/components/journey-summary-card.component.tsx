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

const MIN_FIGURE_WIDTH = 80;

export function JourneySummaryCard({
  journey,
}: {
  journey: JourneyDetail;
}): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_FIGURE_WIDTH * useWindowDimensions().fontScale;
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
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={[styles.figure, { flexBasis }]}>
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
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    // Hides the left border of the first figure in each row.
    marginLeft: -1,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
