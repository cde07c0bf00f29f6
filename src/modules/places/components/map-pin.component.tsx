import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { Icon } from '../../../shared/components';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../../shared/theme';

/** Points at the centre of its parent. */
export function MapPin({ isRaised }: { isRaised: boolean }): ReactElement {
  const styles = useStyles();
  const offsetY = isRaised ? -spacing.md : 0;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(offsetY) }],
  }));

  return (
    <View style={styles.overlay}>
      <View style={styles.target} />
      <Animated.View style={[styles.pin, offsetStyle]}>
        <View style={styles.head}>
          <Icon name="flag" color="onAccent" />
        </View>
        <View style={styles.stem} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  target: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
  pin: { position: 'absolute', bottom: '50%', alignItems: 'center' },
  head: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.onFill,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
  stem: { width: 2, height: spacing.lg, backgroundColor: colors.textPrimary },
}));
