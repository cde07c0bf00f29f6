import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../theme';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';
import { Touchable } from './touchable.component';

const LABEL_COLORS = {
  primary: 'onFill',
  secondary: 'primaryText',
  danger: 'onFill',
  dangerSecondary: 'dangerText',
  inverse: 'onAccent',
  link: 'primaryText',
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

const LABEL_VARIANTS = {
  small: 'label',
  regular: 'headline',
  large: 'subtitle',
} satisfies Record<string, TextVariant>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  size?: keyof typeof LABEL_VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  /** Replaces the icons with a spinner and ignores presses. */
  isLoading?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  const hasFrame = variant !== 'link' && variant !== 'plain';
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        hasFrame && styles[isDisabled ? 'disabled' : variant],
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <AppText
        variant={LABEL_VARIANTS[size]}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {!isLoading && trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const outline = {
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
    },
    label: { flexShrink: 1 },
    small: { minHeight: sizes.touchTarget },
    regular: { minHeight: sizes.control },
    large: { minHeight: sizes.largeControl, borderRadius: radii.card },
    primary: {
      backgroundColor: colors.primary,
      boxShadow: shadows.primaryButton,
    },
    secondary: outline,
    danger: { backgroundColor: colors.danger },
    dangerSecondary: outline,
    inverse: { backgroundColor: colors.onFill },
    disabled: { backgroundColor: colors.neutralTint },
  };
});
