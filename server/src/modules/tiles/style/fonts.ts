export const REGULAR_FONT = 'PlusJakartaSans-Medium';
export const BOLD_FONT = 'PlusJakartaSans-Bold';

/** The module specifier of each label font's file. */
export const FONT_FILES = {
  [REGULAR_FONT]:
    '@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf',
  [BOLD_FONT]:
    '@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf',
};

export type FontName = keyof typeof FONT_FILES;
