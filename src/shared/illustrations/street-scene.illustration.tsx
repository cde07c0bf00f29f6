import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../theme';
import { Moon, PositionDot, Star, Stroke } from './parts.illustration';
import { House, Skyline, StreetLamp, Tree } from './street-parts.illustration';

/** A full-width picture that takes the position of a map. */
export function StreetScene({ height }: { height: number }): ReactElement {
  const { artColors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={height}
        viewBox="0 0 400 150"
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={400} height={150} fill={artColors.backdrop} />
        <Skyline x={100} y={110} />
        <Skyline x={300} y={110} />
        <Moon x={228} y={28} />
        <Star x={60} y={26} scale={0.7} fill={artColors.yellow} />
        <Star x={262} y={18} scale={0.5} fill={artColors.near} />
        <Star x={350} y={28} scale={0.7} fill={artColors.near} />
        <Tree x={62} y={112} scale={0.9} />
        <StreetLamp x={156} y={112} scale={0.85} />
        <House x={290} y={112} />
        <Tree x={342} y={112} />
        <Stroke
          d="M96 129C150 140 200 122 240 131S278 128 279 120"
          stroke={artColors.white}
          strokeWidth={4.5}
          strokeDasharray="0.1 10"
        />
        <PositionDot x={96} y={128} scale={0.8} />
      </Svg>
    </View>
  );
}
