import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  maxFontScales,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align = 'left',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
