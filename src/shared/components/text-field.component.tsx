import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../theme';
import { AppText } from './app-text.component';
import { FieldMessage } from './field-message.component';
import { Icon, type IconName } from './icon.component';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus'
> {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  error,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && (
          <Icon
            name={icon}
            color={isFocused && !error ? 'primaryText' : 'textMuted'}
          />
        )}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.focus}
          style={styles.input}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.focus,
    boxShadow: `0 0 0 3px ${colors.primaryTint}`,
  },
  invalid: {
    borderColor: colors.dangerText,
    boxShadow: `0 0 0 3px ${colors.dangerTint}`,
  },
  input: {
    ...typography.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.textPrimary,
  },
}));
