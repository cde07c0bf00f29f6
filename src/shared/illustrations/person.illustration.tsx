import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { useTheme } from '../theme';
import {
  Disc,
  Placement,
  Stroke,
  type PlacementProps,
} from './parts.illustration';

const CHARACTERS = {
  traveller: {
    skin: 'mediumSkin',
    hair: 'brownHair',
    shirt: 'blue',
    backHairPath:
      'M-25-4C-25-38 25-38 25-4C25 8 32 18 27 27C18 35-18 35-27 27C-32 18-25 8-25-4Z',
    frontHairPath: 'M-20-1C-24-32 24-32 20-1C14-4 8-9 5-15C0-7-10-3-20-1Z',
  },
  parent: {
    skin: 'lightSkin',
    hair: 'greyHair',
    shirt: 'green',
    backHairPath:
      'M-10-26A10 10 0 1 1 10-26C28-18 24 4 19 8H-19C-24 4-28-18-10-26Z',
    frontHairPath: 'M-20 0C-24-32 24-32 20 0C12-3 3-9 0-15C-3-9-12-3-20 0Z',
  },
  friend: {
    skin: 'darkSkin',
    hair: 'darkHair',
    shirt: 'yellow',
    backHairPath:
      'M-18 4A9 9 0 0 1-23-12A10 10 0 0 1-13-26A11 11 0 0 1 4-29A10 10 0 0 1 19-21A9 9 0 0 1 24-6A8 8 0 0 1 18 4Z',
    frontHairPath: 'M-19-2C-22-32 22-32 19-2L14-12Q0-15-14-12Z',
  },
} as const;

interface PersonProps extends PlacementProps {
  character: keyof typeof CHARACTERS;
}

/** Head and shoulders, with the origin at the centre of the face. */
export function Person({ character, ...placement }: PersonProps): ReactElement {
  const { artColors } = useTheme();
  const { skin, hair, shirt, backHairPath, frontHairPath } =
    CHARACTERS[character];
  return (
    <Placement {...placement}>
      <Path d={backHairPath} fill={artColors[hair]} />
      <Path
        d="M-40 72C-40 40-28 29-9 28H9C28 29 40 40 40 72Z"
        fill={artColors[shirt]}
      />
      <Path d="M-7 14H7L9 28C7 39-7 39-9 28Z" fill={artColors[skin]} />
      <Path
        d="M-7 14H7L8 22Q0 28-8 22Z"
        fill={artColors.darkHair}
        opacity={0.15}
      />
      <Ellipse rx={18} ry={21} fill={artColors[skin]} />
      <Path d={frontHairPath} fill={artColors[hair]} />
      <Stroke
        d="M-7 1v1.5M7 1v1.5"
        stroke={artColors.darkHair}
        strokeWidth={3.2}
      />
      <Stroke
        d="M-5 10Q0 14.5 5 10"
        stroke={artColors.darkHair}
        strokeWidth={1.8}
      />
    </Placement>
  );
}

export function Portrait({
  character,
  ...placement
}: PersonProps): ReactElement {
  const { artColors } = useTheme();
  return (
    <Placement {...placement}>
      <Circle r={52} fill={artColors.paper} />
      <Disc radius={47} fill={artColors.near}>
        <Person character={character} x={0} y={-3} />
      </Disc>
    </Placement>
  );
}
