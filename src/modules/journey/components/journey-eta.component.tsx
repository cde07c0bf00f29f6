import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {
  formatDistance,
  formatDuration,
  formatTime,
  isolateName,
  type LocationPoint,
  MINUTE_MS,
  SECOND_MS,
} from '../../../core/domain';
import { AppText } from '../../../shared/components';
import { createThemedStyles, radii, spacing } from '../../../shared/theme';
import { useAppSelector } from '../../../store/hooks';
import { useServerTime } from '../../sync/hooks/use-server-time.hook';
import type { JourneyDetails } from '../store/journey-record.model';
import { selectIsTracking } from '../store/journey.selector';
import {
  selectPosition,
  selectProgress,
  selectRoute,
} from '../store/progress.selector';
import { isEtaApproximate } from '../utils/journey-mode.util';
import { WarningLine } from './warning-line.component';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;
const STALE_POSITION_AGE_MS = 2 * MINUTE_MS;

function getGpsWarning(
  position: LocationPoint | null,
  nowMs: number,
): string | null {
  if (!position) {
    return 'Waiting for GPS…';
  }
  const ageMs = nowMs - Date.parse(position.recordedAt);
  return ageMs >= STALE_POSITION_AGE_MS
    ? `No GPS signal for ${formatDuration(ageMs / SECOND_MS)}`
    : null;
}

function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Journey progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

/** Subscribes to the position itself, so that its parent does not rerender. */
export function JourneyEta({
  journey,
}: {
  journey: JourneyDetails;
}): ReactElement | null {
  const styles = useStyles();
  const nowMs = useServerTime(REFRESH_INTERVAL_MS);
  const route = useAppSelector(selectRoute);
  const progress = useAppSelector(selectProgress);
  const isTracking = useAppSelector(selectIsTracking);
  const gpsWarning = getGpsWarning(useAppSelector(selectPosition), nowMs);
  if (!route || !progress) {
    return null;
  }
  const prefix = isEtaApproximate(journey.mode, route.routeGeometry)
    ? 'About '
    : '';
  const etaTime = formatTime(nowMs + progress.remainingDurationMs);

  return (
    <View style={styles.eta}>
      <View accessible>
        <View style={styles.row}>
          <AppText variant="display">
            {prefix + formatDuration(progress.remainingDurationMs / SECOND_MS)}
          </AppText>
          <AppText variant="headline" aria-label={`Arriving at ${etaTime}`}>
            {etaTime}
          </AppText>
        </View>
        <View style={styles.row}>
          <AppText color="textSecondary">
            to {isolateName(journey.destinationLabel)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatDistance(progress.remainingDistanceM)} left
          </AppText>
        </View>
      </View>
      <ProgressBar fraction={progress.fraction} />
      {isTracking && gpsWarning && (
        <WarningLine icon="locate" text={gpsWarning} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  eta: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: {
    height: 6,
    minWidth: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.routeLine,
  },
}));
