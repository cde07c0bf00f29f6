import type { Theme as NavigationTheme } from '@react-navigation/native';
import { themes, typography, type Theme } from '../shared/theme';

function createNavigationTheme({
  colorScheme,
  colors,
}: Theme): NavigationTheme {
  const font = {
    fontFamily: typography.body.fontFamily,
    fontWeight: 'normal',
  } as const;
  return {
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.danger,
    },
    fonts: { regular: font, medium: font, bold: font, heavy: font },
  };
}

export const navigationThemes = {
  light: createNavigationTheme(themes.light),
  dark: createNavigationTheme(themes.dark),
};
