import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';
import {
  Backdrop,
  CheckMark,
  Moon,
  Phone,
  Pin,
  Placement,
  PositionDot,
  Star,
  Stroke,
} from './parts.illustration';
import { Person } from './person.illustration';
import { Skyline, StreetMap } from './street-parts.illustration';

export function GreetingScene(): ReactElement {
  const { artColors } = useTheme();
  return (
    <>
      <Backdrop>
        <Skyline x={0} y={78} />
        <Moon x={-56} y={-42} scale={0.8} />
        <Person character="traveller" x={-8} y={6} scale={1.35} />
      </Backdrop>
      <Placement x={72} y={-50}>
        <Path
          d="M-30-24H36A14 14 0 0 1 50-10V10A14 14 0 0 1 36 24H-20L-36 36L-34 23A14 14 0 0 1-44 10V-10A14 14 0 0 1-30-24Z"
          fill={artColors.blue}
        />
        <Stroke d="M-28-7H0" stroke={artColors.yellow} strokeWidth={7} />
        <Stroke
          d="M12-7H34M-28 8H20"
          stroke={artColors.white}
          strokeWidth={6}
          opacity={0.85}
        />
      </Placement>
    </>
  );
}

export function LocationScene(): ReactElement {
  const { artColors } = useTheme();
  return (
    <>
      <Backdrop>
        <StreetMap />
      </Backdrop>
      <Stroke
        d="M-40 44L8 36L1-8L48-15L46-34"
        stroke={artColors.brightBlue}
        strokeWidth={7}
      />
      <PositionDot x={-40} y={44} scale={1.2} />
      <Pin x={46} y={-32} scale={1.25} />
    </>
  );
}

export function LockedPhoneScene(): ReactElement {
  const { artColors } = useTheme();
  return (
    <>
      <Backdrop />
      <Stroke
        d="M-88 42C-50 70-40 20 0 20S80 40 86-6"
        stroke={artColors.brightBlue}
        strokeDasharray="0.1 10"
      />
      <Phone x={0} y={0} rotation={-6}>
        <Circle cy={-16} r={28} fill={artColors.brightBlue} opacity={0.2} />
        <Stroke
          d="M-8-20V-26A8 8 0 0 1 8-26V-20"
          stroke={artColors.white}
          strokeWidth={4}
        />
        <Rect
          x={-14}
          y={-22}
          width={28}
          height={22}
          rx={5}
          fill={artColors.yellow}
        />
        <Stroke d="M0-13V-9" stroke={artColors.navy} strokeWidth={4} />
        <Rect
          x={-31}
          y={30}
          width={62}
          height={26}
          rx={8}
          fill={artColors.white}
        />
        <Circle cx={-19} cy={43} r={5} fill={artColors.green} />
        <Stroke
          d="M-7 39H22M-7 47H10"
          stroke={artColors.greyHair}
          strokeWidth={3.5}
        />
      </Phone>
      <PositionDot x={-88} y={42} />
      <Pin x={86} y={-8} />
    </>
  );
}

export function RingScene(): ReactElement {
  const { artColors } = useTheme();
  return (
    <>
      <Backdrop />
      <Stroke
        d="M-56-30Q-68-8-61 16M61-16Q68 8 56 30"
        stroke={artColors.brightBlue}
      />
      <Stroke
        d="M-69-41Q-85-10-76 24M76-24Q85 10 69 41"
        stroke={artColors.near}
      />
      <Phone x={0} y={0} rotation={6}>
        <Circle
          cy={-20}
          r={25}
          fill="none"
          stroke={artColors.white}
          strokeWidth={4}
          opacity={0.15}
        />
        <Stroke
          d="M0-45A25 25 0 1 1-25-20"
          stroke={artColors.yellow}
          strokeWidth={4}
        />
        <Path
          d="M-12-12L-9-17V-24A9 9 0 0 1 9-24V-17L12-12ZM-4-10H4A4 4 0 0 1-4-10Z"
          fill={artColors.white}
        />
        <Rect
          x={-29}
          y={20}
          width={58}
          height={18}
          rx={6}
          fill={artColors.white}
        />
        <Stroke d="M-5 29L-1 33L6 25" stroke={artColors.navy} strokeWidth={3} />
        <Rect
          x={-29}
          y={43}
          width={58}
          height={18}
          rx={6}
          fill={artColors.blue}
        />
        <Stroke d="M-10 52H10" stroke={artColors.white} strokeWidth={3} />
      </Phone>
    </>
  );
}

export function SelfieScene(): ReactElement {
  const { artColors } = useTheme();
  return (
    <>
      <Backdrop />
      <Placement x={-10} y={0} rotation={-12}>
        <Rect
          x={-54}
          y={-64}
          width={108}
          height={128}
          rx={10}
          fill={artColors.near}
        />
      </Placement>
      <Placement x={6} y={0} rotation={6}>
        <Rect
          x={-56}
          y={-68}
          width={112}
          height={136}
          rx={10}
          fill={artColors.paper}
        />
        <Rect
          x={-47}
          y={-59}
          width={94}
          height={98}
          rx={5}
          fill={artColors.yellow}
        />
        <Circle cy={-14} r={39} fill={artColors.white} opacity={0.3} />
        <Person character="traveller" x={0} y={-14} />
        <Rect x={-47} y={39} width={94} height={22} fill={artColors.paper} />
        <Stroke d="M-42 53H4" stroke={artColors.paperDetail} strokeWidth={6} />
      </Placement>
      <Star x={74} y={-64} scale={2.2} fill={artColors.brightBlue} />
      <CheckMark x={56} y={58} scale={1.25} />
    </>
  );
}

export function EmergencyCallScene(): ReactElement {
  const { artColors } = useTheme();
  return (
    <>
      <Backdrop />
      <Phone x={-14} y={0} rotation={-6}>
        <Stroke
          d="M-20-38h.1M0-38h.1M20-38h.1M-20-17h.1M0-17h.1M20-17h.1M-20 4h.1M0 4h.1M20 4h.1"
          stroke={artColors.white}
          strokeWidth={15}
          opacity={0.28}
        />
        <Circle cy={42} r={18} fill={artColors.green} />
        <Path
          d="M-8 35L-5 33L-1 38L-3 41Q-1 44 2 45L4 43L9 47L7 50C0 53-11 42-8 35Z"
          fill={artColors.white}
        />
      </Phone>
      <Placement x={58} y={-30} rotation={6}>
        <Path
          d="M0-26L29 24H-29Z"
          fill={artColors.white}
          stroke={artColors.white}
          strokeWidth={19}
          strokeLinejoin="round"
        />
        <Path
          d="M0-26L29 24H-29Z"
          fill={artColors.yellow}
          stroke={artColors.yellow}
          strokeWidth={12}
          strokeLinejoin="round"
        />
        <Stroke d="M0-9V6M0 17v.1" stroke={artColors.navy} strokeWidth={6.5} />
      </Placement>
    </>
  );
}
