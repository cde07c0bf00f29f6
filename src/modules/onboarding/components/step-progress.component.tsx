import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../shared/components';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
} from '../../../shared/theme';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
  onBack(): void;
}

export function StepProgress({
  stepIndex,
  stepCount,
  onBack,
}: StepProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {stepIndex > 0 && (
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        style={styles.segments}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index <= stepIndex && styles.reached]}
          />
        ))}
      </View>
      <View style={styles.side} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    height: sizes.appBar,
    paddingHorizontal: spacing.sm,
  },
  side: { width: sizes.touchTarget },
  segments: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.focus },
}));
