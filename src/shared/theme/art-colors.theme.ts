import { lightColors } from './colors.theme';

const fixedArtColors = {
  blue: lightColors.primary,
  brightBlue: lightColors.routeLine,
  yellow: lightColors.accent,
  white: lightColors.onFill,
  navy: '#123A57',
  green: '#35A06B',
  lightSkin: '#F6CDB0',
  mediumSkin: '#D9A07B',
  darkSkin: '#96603F',
  darkHair: '#2A2233',
  brownHair: '#6B3E2B',
  greyHair: '#B4C0D0',
};

/** The palette of the illustrations. `backdrop`, `far` and `near` are depth layers. */
export const lightArtColors = {
  ...fixedArtColors,
  backdrop: '#E1F1FA',
  far: '#C6E3F4',
  near: '#9CCDE9',
  paper: '#FFFFFF',
  paperDetail: '#D6E1EC',
  outline: '#123A57',
  glow: '#FFE29A',
};

export type ArtColors = typeof lightArtColors;

export const darkArtColors: ArtColors = {
  ...fixedArtColors,
  backdrop: '#13304B',
  far: '#1A4162',
  near: '#245A83',
  paper: '#41658F',
  paperDetail: '#94B1D3',
  outline: '#8DB2D4',
  glow: '#F4C24B80',
};
