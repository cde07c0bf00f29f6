import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { CHECK_IN_TIMEOUT_MS, SECOND_MS } from '../../../core/domain';
import { AppText } from '../../../shared/components';
import { useTheme } from '../../../shared/theme';

const VIEW_BOX = '-120 -120 240 240';
const RADIUS = 78;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MIN_REGULAR_SIZE = 200;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function PulsingHalo({
  color,
  isFast,
}: {
  color: string;
  isFast: boolean;
}): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(0.9);
    scale.set(
      withRepeat(
        withTiming(1, { duration: isFast ? SECOND_MS / 2 : SECOND_MS }),
        -1,
        true,
      ),
    );
  }, [isFast, scale]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Circle r={120} fill={color} opacity={0.07} />
        <Circle r={101} fill={color} opacity={0.12} />
      </Svg>
    </Animated.View>
  );
}

interface CountdownRingProps {
  remainingS: number;
  isUrgent: boolean;
  size: number;
}

export function CountdownRing({
  remainingS,
  isUrgent,
  size,
}: CountdownRingProps): ReactElement {
  const { colors } = useTheme();
  const color = isUrgent ? colors.danger : colors.accent;
  const unit = remainingS === 1 ? 'second' : 'seconds';
  const elapsedLength =
    CIRCUMFERENCE * (1 - (remainingS * SECOND_MS) / CHECK_IN_TIMEOUT_MS);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(elapsedLength, {
      duration: SECOND_MS,
      easing: Easing.linear,
    }),
  }));

  return (
    <View
      accessible
      role="timer"
      aria-label={`${remainingS} ${unit} left`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <PulsingHalo color={color} isFast={isUrgent} />
      <Svg
        width="100%"
        height="100%"
        viewBox={VIEW_BOX}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          r={RADIUS}
          fill={colors.background}
          stroke={colors.border}
          strokeWidth={9}
        />
        <AnimatedCircle
          r={RADIUS}
          fill="none"
          stroke={color}
          strokeWidth={9}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          transform="rotate(-90)"
          animatedProps={arcProps}
        />
      </Svg>
      <AppText
        variant={size < MIN_REGULAR_SIZE ? 'hero' : 'countdown'}
        style={styles.number}
      >
        {remainingS}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
      >
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  number: { marginVertical: -6, fontVariant: ['tabular-nums'] },
});
