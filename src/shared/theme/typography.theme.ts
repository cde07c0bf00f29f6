import type { TextStyle } from 'react-native';

// Android selects a font by file name and iOS by PostScript name, so each
// weight is its own family and no style sets fontWeight.
const MEDIUM = 'PlusJakartaSans-Medium';
const SEMI_BOLD = 'PlusJakartaSans-SemiBold';
const BOLD = 'PlusJakartaSans-Bold';
const EXTRA_BOLD = 'PlusJakartaSans-ExtraBold';

export const typography = {
  countdown: {
    fontFamily: EXTRA_BOLD,
    fontSize: 56,
    lineHeight: 64,
    fontVariant: ['tabular-nums'],
  },
  hero: {
    fontFamily: EXTRA_BOLD,
    fontSize: 36,
    lineHeight: 44,
    letterSpacing: -0.6,
  },
  display: {
    fontFamily: EXTRA_BOLD,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.4,
  },
  title: {
    fontFamily: EXTRA_BOLD,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.2,
  },
  subtitle: { fontFamily: BOLD, fontSize: 18, lineHeight: 24 },
  headline: { fontFamily: BOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 21 },
  // A lineHeight shifts the text of an iOS TextInput off centre.
  input: { fontFamily: MEDIUM, fontSize: 17 },
  label: { fontFamily: BOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: BOLD, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Large styles scale less, as system styles do, so that a word fits 320 pt. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  countdown: 1.2,
  hero: 1.3,
  display: 1.4,
  title: 1.6,
  subtitle: 1.8,
};
