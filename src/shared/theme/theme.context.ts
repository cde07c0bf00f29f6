import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors.theme';
import {
  darkArtColors,
  lightArtColors,
  type ArtColors,
} from './art-colors.theme';

type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  artColors: ArtColors;
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: lightColors,
    artColors: lightArtColors,
  },
  dark: { colorScheme: 'dark', colors: darkColors, artColors: darkArtColors },
};

/** `<ColorSchemeOverride value="dark">` replaces the system setting for its children. */
export const ColorSchemeOverride = createContext<ColorScheme | null>(null);

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const colorScheme = useContext(ColorSchemeOverride) ?? systemScheme;
  return colorScheme === 'dark' ? themes.dark : themes.light;
}

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().colorScheme];
  };
}
