const fixedColors = {
  primary: '#0C74A8',
  danger: '#DC2626',
  /** Text and icons on a `primary` or `danger` fill. */
  onFill: '#FFFFFF',
  focus: '#1B9BD7',
  routeLine: '#1B9BD7',
  travelledLine: '#94A3B8',
  accent: '#F4C24B',
  onAccent: '#0F172A',
  scrim: '#020617',
};

export const lightColors = {
  ...fixedColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  controlBorder: '#CBD5E1',
  textPrimary: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#64748B',
  primaryText: '#0C74A8',
  primaryTint: '#E6F4FB',
  dangerText: '#B91C1C',
  dangerTint: '#FEECEC',
  successText: '#1F7A38',
  successTint: '#E7F4EB',
  warningText: '#92400E',
  warningTint: '#FFF6DB',
  neutralText: '#475569',
  neutralTint: '#E2E8F0',
  mapLand: '#F1F3F5',
  mapWater: '#B5DDF2',
  mapPark: '#CFE9CD',
  mapBuilding: '#E5E8EC',
  mapRoad: '#FFFFFF',
  mapLabel: '#5B6778',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** Selects the pair `${tone}Text` and `${tone}Tint`. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0B1220',
  surface: '#151F31',
  border: '#27344B',
  controlBorder: '#3A4A66',
  textPrimary: '#F1F5F9',
  textSecondary: '#B6C2D4',
  textMuted: '#94A3B8',
  primaryText: '#5CC2F2',
  primaryTint: '#12304A',
  dangerText: '#FCA5A5',
  dangerTint: '#3D1A22',
  successText: '#6EDC93',
  successTint: '#14342A',
  warningText: '#FCD34D',
  warningTint: '#382C12',
  neutralText: '#B6C2D4',
  neutralTint: '#27344B',
  mapLand: '#121B2C',
  mapWater: '#0A2438',
  mapPark: '#15302C',
  mapBuilding: '#19253A',
  mapRoad: '#2B3A55',
  mapLabel: '#9FB0C8',
};
