import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../../../shared/theme';

const CHECK_PATH = 'M22 37l10 10 19-21';
const CHECK_LENGTH = 44;
const DRAW_DELAY_MS = 150;
const DRAW_DURATION_MS = 450;

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function ArrivalMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const hiddenLength = useSharedValue(CHECK_LENGTH);
  const pathProps = useAnimatedProps(() => ({
    strokeDashoffset: hiddenLength.get(),
  }));

  useEffect(() => {
    hiddenLength.set(
      withDelay(DRAW_DELAY_MS, withTiming(0, { duration: DRAW_DURATION_MS })),
    );
  }, [hiddenLength]);

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Circle cx={36} cy={36} r={36} fill={colors.successTint} />
        <AnimatedPath
          d={CHECK_PATH}
          fill="none"
          stroke={colors.successText}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={[CHECK_LENGTH, CHECK_LENGTH]}
          animatedProps={pathProps}
        />
      </Svg>
    </View>
  );
}
