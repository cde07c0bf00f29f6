import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { JourneyDetail } from '../../../../../core/api/api.types';
import { formatTime } from '../../../../../core/domain';
import { AppText, IconCircle } from '../../../../../shared/components';
import { useIsLargeText } from '../../../../../shared/hooks/use-is-large-text.hook';
import { createThemedStyles, spacing } from '../../../../../shared/theme';
import { describeEvent } from '../../../utils/journey-event.util';

export function JourneyTimeline({
  journey,
}: {
  journey: JourneyDetail;
}): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <View role="list" style={styles.timeline}>
      {journey.events.map((event, index) => {
        const { icon, tone, title, detail } = describeEvent(event, journey);
        return (
          <View key={event.id} accessible role="listitem" style={styles.event}>
            <View style={styles.marker}>
              <IconCircle icon={icon} tone={tone} size={34} />
              {index < journey.events.length - 1 && (
                <View style={styles.connector} />
              )}
            </View>
            <View style={[styles.content, !isLargeText && styles.row]}>
              <View style={styles.text}>
                <AppText variant="headline">{title}</AppText>
                {detail ? (
                  <AppText variant="caption" color="textMuted">
                    {detail}
                  </AppText>
                ) : null}
              </View>
              <AppText variant="caption" color="textMuted" style={styles.time}>
                {formatTime(event.at)}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  timeline: { paddingTop: spacing.xs },
  event: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: {
    flex: 1,
    paddingTop: spacing.xs + spacing.xxs,
    paddingBottom: spacing.screen,
  },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  text: { flexShrink: 1, gap: spacing.xxs },
  time: { flexShrink: 0, paddingTop: spacing.xxs },
}));
