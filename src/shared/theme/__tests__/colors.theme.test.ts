import { themes, type ColorName } from '..';

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['textPrimary', 'background'],
  ['textSecondary', 'background'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['primaryText', 'background'],
  ['primaryText', 'primaryTint'],
  ['successText', 'successTint'],
  ['warningText', 'warningTint'],
  ['dangerText', 'dangerTint'],
  ['neutralText', 'neutralTint'],
  ['onFill', 'primary'],
  ['onFill', 'danger'],
];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

describe.each(Object.values(themes))('$colorScheme theme', ({ colors }) => {
  it.each(TEXT_PAIRS)(
    'has a contrast of at least 4.5 for %s on %s',
    (text, background) => {
      const luminances = [text, background].map(
        name => getLuminance(colors[name]) + 0.05,
      );

      expect(
        Math.max(...luminances) / Math.min(...luminances),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
