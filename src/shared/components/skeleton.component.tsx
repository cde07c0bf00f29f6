import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, sizes, spacing, useTheme } from '../theme';
import { ListCard } from './card.component';

const PULSE_DURATION_MS = 800;
const LIST_ROW_COUNT = 3;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  borderRadius = radii.sheet,
}: SkeletonProps): ReactElement {
  const backgroundColor = useTheme().colors.neutralTint;
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);
  return (
    <Animated.View
      style={{ width, height, borderRadius, backgroundColor, opacity }}
    />
  );
}

interface ListSkeletonProps {
  /** The accessible name, such as "Loading journeys". */
  label: string;
}

export function ListSkeleton({ label }: ListSkeletonProps): ReactElement {
  return (
    <ListCard accessible role="progressbar" aria-label={label}>
      {Array.from({ length: LIST_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={sizes.iconCircle} height={sizes.iconCircle} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '45%' : '32%'} height={14} />
            <Skeleton width="70%" height={10} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
