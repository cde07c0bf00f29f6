import { useId, type ReactElement, type ReactNode } from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  G,
  Path,
  Rect,
  type PathProps,
} from 'react-native-svg';
import { useTheme } from '../theme';

export interface PlacementProps {
  x: number;
  y: number;
  scale?: number;
  rotation?: number;
  children?: ReactNode;
}

/** Moves the origin of its children to (`x`, `y`). */
export function Placement({
  x,
  y,
  scale = 1,
  rotation = 0,
  children,
}: PlacementProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}>
      {children}
    </G>
  );
}

export function Stroke(pathProps: PathProps): ReactElement {
  return (
    <Path
      fill="none"
      strokeWidth={5}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}

interface DiscProps {
  radius: number;
  fill: string;
  children?: ReactNode;
}

/** A circle around the origin that clips its children. */
export function Disc({ radius, fill, children }: DiscProps): ReactElement {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Circle r={radius} />
        </ClipPath>
      </Defs>
      <Circle r={radius} fill={fill} />
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </>
  );
}

export function Star({
  fill,
  ...placement
}: PlacementProps & { fill: string }): ReactElement {
  return (
    <Placement {...placement}>
      <Path d="M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7Z" fill={fill} />
    </Placement>
  );
}

export function Backdrop({ children }: { children?: ReactNode }): ReactElement {
  const { artColors } = useTheme();
  return (
    <>
      <Circle r={100} fill={artColors.backdrop} opacity={0.45} />
      <Star x={-116} y={-62} fill={artColors.yellow} />
      <Star x={120} y={56} scale={0.8} fill={artColors.near} />
      <Circle cx={-126} cy={-38} r={2} fill={artColors.near} />
      <Circle cx={104} cy={78} r={2.5} fill={artColors.yellow} />
      <Disc radius={90} fill={artColors.backdrop}>
        {children}
      </Disc>
    </>
  );
}

export function Moon(placement: PlacementProps): ReactElement {
  return (
    <Placement {...placement}>
      <Path
        d="M0-11A11 11 0 1 0 11 2A9 9 0 0 1 0-11Z"
        fill={useTheme().artColors.yellow}
      />
    </Placement>
  );
}

/** A map pin whose tip is the origin. */
export function Pin(placement: PlacementProps): ReactElement {
  const { artColors } = useTheme();
  return (
    <Placement {...placement}>
      <Path
        d="M0 0C-6-8-17-17-17-29A17 17 0 0 1 17-29C17-17 6-8 0 0Z"
        fill={artColors.yellow}
        stroke={artColors.white}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Circle cy={-29} r={6.5} fill={artColors.navy} />
    </Placement>
  );
}

export function PositionDot(placement: PlacementProps): ReactElement {
  const { artColors } = useTheme();
  return (
    <Placement {...placement}>
      <Circle r={21} fill={artColors.brightBlue} opacity={0.22} />
      <Circle
        r={9.5}
        fill={artColors.blue}
        stroke={artColors.white}
        strokeWidth={4}
      />
    </Placement>
  );
}

/** An 80 by 148 phone centred on the origin. Its children draw on the screen. */
export function Phone({
  children,
  ...placement
}: PlacementProps): ReactElement {
  const { artColors } = useTheme();
  return (
    <Placement {...placement}>
      <Rect
        x={-40}
        y={-74}
        width={80}
        height={148}
        rx={16}
        fill={artColors.navy}
        stroke={artColors.outline}
        strokeWidth={3}
      />
      <Stroke
        d="M-8-65H8"
        stroke={artColors.white}
        strokeWidth={4}
        opacity={0.3}
      />
      {children}
    </Placement>
  );
}

export function CheckMark(placement: PlacementProps): ReactElement {
  const { artColors } = useTheme();
  return (
    <Placement {...placement}>
      <Circle
        r={15}
        fill={artColors.green}
        stroke={artColors.white}
        strokeWidth={3}
      />
      <Stroke d="M-6 0L-2 5L6-5" stroke={artColors.white} strokeWidth={3.5} />
    </Placement>
  );
}
