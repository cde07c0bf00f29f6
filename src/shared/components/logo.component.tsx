import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Waylight">
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={colors.primary} />
        <Circle cx={49} cy={19} r={11} fill={colors.accent} opacity={0.25} />
        <Path
          d="M13 25l9 22 9-16 9 16 5-14"
          fill="none"
          stroke={colors.onFill}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={49} cy={19} r={6} fill={colors.accent} />
      </Svg>
    </View>
  );
}
