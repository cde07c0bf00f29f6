import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../core/domain';
import { AppText } from '../../../shared/components';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../../../shared/theme';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  isDisabled: boolean;
  onChangeText(text: string): void;
}

/** One transparent input covers the cells, so that autofill and paste insert the whole code. */
export function CodeInput({
  code,
  isInvalid,
  isDisabled,
  onChangeText,
}: CodeInputProps): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !isDisabled ? code.length : null;
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalid,
              index === activeIndex && styles.active,
              isDisabled && styles.disabled,
            ]}
          >
            {index === activeIndex ? (
              <View style={styles.caret} />
            ) : (
              <AppText variant="title">{code[index]}</AppText>
            )}
          </View>
        ))}
      </View>
      <TextInput
        aria-label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        value={code}
        readOnly={isDisabled}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={colorScheme}
        style={styles.input}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  active: {
    borderColor: colors.focus,
    boxShadow: `0 0 0 3px ${colors.primaryTint}`,
  },
  invalid: { borderColor: colors.dangerText },
  disabled: { backgroundColor: colors.background, opacity: 0.6 },
  caret: { width: 2, height: 24, backgroundColor: colors.focus },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.surface },
}));
