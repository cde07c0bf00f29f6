import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';
import { Placement, Stroke, type PlacementProps } from './parts.illustration';

// The origin of each upright part is the centre of its base.

export function Skyline(placement: PlacementProps): ReactElement {
  const { artColors } = useTheme();
  return (
    <Placement {...placement}>
      <Path
        d="M-100 0V-38H-76V-62H-48V-30H-38V-48L-22-60L-6-48V-26H6V-72H36V-42H52V-56H78V-32H100V0Z"
        fill={artColors.far}
      />
      <Stroke
        d="M-67-51v3M-57-51v3M-67-37v3M-22-42v3M16-61v3M26-61v3M16-47v3M26-33v3M65-45v3M65-31v3"
        stroke={artColors.backdrop}
        strokeWidth={4}
      />
      <Rect x={-100} y={-1} width={201} height={60} fill={artColors.near} />
    </Placement>
  );
}

export function StreetLamp(placement: PlacementProps): ReactElement {
  const { artColors } = useTheme();
  return (
    <Placement {...placement}>
      <Circle cy={-82} r={28} fill={artColors.glow} opacity={0.35} />
      <Circle cy={-82} r={19} fill={artColors.glow} opacity={0.6} />
      <Path d="M-9-91H9L6-73H-6Z" fill={artColors.yellow} />
      <Path
        d="M-12-90L0-100L12-90ZM-5 2V-12L-2-16V-71H-7V-75H7V-71H2V-16L5-12V2Z"
        fill={artColors.outline}
      />
    </Placement>
  );
}

export function House(placement: PlacementProps): ReactElement {
  const { artColors } = useTheme();
  return (
    <Placement {...placement}>
      <Rect
        x={14}
        y={-66}
        width={9}
        height={20}
        rx={1.5}
        fill={artColors.blue}
      />
      <Path d="M-29 2V-40L0-64L29-40V2Z" fill={artColors.paper} />
      <Stroke d="M-35-37L0-66L35-37" stroke={artColors.blue} strokeWidth={8} />
      <Path d="M-19 2V-20A8 8 0 0 1-3-20V2Z" fill={artColors.blue} />
      <Rect
        x={5}
        y={-28}
        width={16}
        height={16}
        rx={3}
        fill={artColors.yellow}
      />
      <Circle cy={-43} r={4.5} fill={artColors.yellow} />
    </Placement>
  );
}

export function Tree(placement: PlacementProps): ReactElement {
  const { artColors } = useTheme();
  return (
    <Placement {...placement}>
      <Rect
        x={-12}
        y={-48}
        width={24}
        height={38}
        rx={12}
        fill={artColors.green}
      />
      <Stroke
        d="M0 1V-28M0-18L5-23"
        stroke={artColors.navy}
        strokeWidth={2.5}
      />
    </Placement>
  );
}

/** A street map that covers the backdrop. */
export function StreetMap(): ReactElement {
  const { artColors } = useTheme();
  return (
    <>
      <Path d="M24 100C34 62 66 66 100 36V100Z" fill={artColors.near} />
      <Path d="M-54-42L-6-50L1-8L-47 0Z" fill={artColors.green} opacity={0.3} />
      <Path
        d="M14 2L44-3L47 20L18 25ZM-88 18L-56 13L-52 36L-84 41ZM2-88L30-92L34-67L5-62Z"
        fill={artColors.far}
      />
      <Stroke
        d="M-100-34L100-66M-100 9L100-24M-100 54L54 29M-63-100L-31 100M-14-100L18 100M38-100L54 29"
        stroke={artColors.paper}
        strokeWidth={8}
      />
    </>
  );
}
