export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
};

export const radii = { control: 14, card: 16, sheet: 24, pill: 999 };

export const sizes = {
  touchTarget: 44,
  iconCircle: 42,
  appBar: 52,
  control: 54,
  largeControl: 68,
};

/** Values for `boxShadow`. */
export const shadows = {
  primaryButton: '0 6px 14px rgba(12, 116, 168, 0.22)',
  floating: '0 2px 12px rgba(2, 6, 23, 0.18)',
};
