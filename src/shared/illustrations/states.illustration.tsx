import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme';
import {
  Backdrop,
  Moon,
  Placement,
  PositionDot,
  Stroke,
} from './parts.illustration';
import { Portrait } from './person.illustration';
import {
  House,
  Skyline,
  StreetLamp,
  StreetMap,
} from './street-parts.illustration';

export function PeopleScene(): ReactElement {
  const { artColors } = useTheme();
  return (
    <>
      <Backdrop />
      <Stroke
        d="M-68-30Q-74 30-20 44M70-26Q74 30 20 44M-62-42Q0-88 62-40"
        stroke={artColors.brightBlue}
        strokeWidth={4}
        strokeDasharray="0.1 9"
      />
      <Portrait character="parent" x={-68} y={-34} scale={0.68} />
      <Portrait character="friend" x={70} y={-30} scale={0.68} />
      <Portrait character="traveller" x={0} y={34} scale={0.92} />
      <Placement x={36} y={66}>
        <Circle
          r={15}
          fill={artColors.yellow}
          stroke={artColors.paper}
          strokeWidth={4}
        />
        <Path d="M0 7C-13-1-6-11 0-4C6-11 13-1 0 7Z" fill={artColors.navy} />
      </Placement>
    </>
  );
}

export function JourneyScene(): ReactElement {
  const { artColors } = useTheme();
  return (
    <>
      <Backdrop>
        <Skyline x={0} y={34} />
        <Moon x={38} y={-58} scale={0.9} />
        <StreetLamp x={-40} y={36} scale={0.9} />
        <House x={36} y={36} />
        <Stroke
          d="M-34 64C0 74 24 64 25 44"
          stroke={artColors.white}
          strokeDasharray="0.1 10"
        />
      </Backdrop>
      <PositionDot x={-40} y={62} />
    </>
  );
}

export function SearchScene(): ReactElement {
  const { artColors } = useTheme();
  return (
    <>
      <Backdrop>
        <StreetMap />
      </Backdrop>
      <Stroke d="M26 24L62 62" stroke={artColors.outline} strokeWidth={15} />
      <Circle
        cx={-8}
        cy={-12}
        r={45}
        fill={artColors.paper}
        stroke={artColors.blue}
        strokeWidth={10}
      />
      <Stroke
        d="M-21-24C-20-40 6-39 5-23C4-14-8-14-8-4M-8 11v.1"
        stroke={artColors.yellow}
        strokeWidth={8}
      />
    </>
  );
}

export function OfflineScene(): ReactElement {
  const { artColors } = useTheme();
  return (
    <>
      <Backdrop>
        <Skyline x={0} y={80} />
        <Moon x={44} y={-48} scale={1.5} />
      </Backdrop>
      <Path
        d="M-44 28A27 27 0 0 1-44-26A39 39 0 0 1 30-26H40A27 27 0 0 1 40 28Z"
        fill={artColors.paper}
      />
      <Stroke
        d="M-29-12Q-5-32 19-12M-18 1Q-5-10 8 1M-5 13v.1"
        stroke={artColors.paperDetail}
        strokeWidth={7}
      />
      <Placement x={50} y={26}>
        <Circle
          r={20}
          fill={artColors.blue}
          stroke={artColors.white}
          strokeWidth={4}
        />
        <Stroke
          d="M-6-6L6 6M6-6L-6 6"
          stroke={artColors.white}
          strokeWidth={4.5}
        />
      </Placement>
    </>
  );
}

export function RoadworksScene(): ReactElement {
  const { artColors } = useTheme();
  return (
    <Backdrop>
      <Skyline x={0} y={50} />
      <Circle cx={-34} cy={-36} r={27} fill={artColors.glow} opacity={0.35} />
      <Circle cx={-34} cy={-36} r={18} fill={artColors.glow} opacity={0.6} />
      <Stroke
        d="M-34-26V58M34-20V58M-44 59H-24M24 59H44M-34 34H34"
        stroke={artColors.outline}
        strokeWidth={6}
      />
      <Circle cx={-34} cy={-36} r={10} fill={artColors.yellow} />
      <Path
        d="M-54-11H54V15H-54Z"
        fill={artColors.white}
        stroke={artColors.white}
        strokeWidth={8}
        strokeLinejoin="round"
      />
      <Path
        d="M-40-11h16l-14 26h-16ZM-9-11h16l-14 26h-16ZM22-11h16l-14 26h-16ZM53-11h1v26h-15Z"
        fill={artColors.blue}
      />
    </Backdrop>
  );
}
