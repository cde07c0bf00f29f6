import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../context/adapters.context';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';
import { Touchable } from './touchable.component';

const MIN_ROW_WIDTH = 240;

interface ChoiceGroupProps<Value extends string> {
  /** The accessible name. */
  label: string;
  choices: readonly { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

/** A row of tiles of which one is selected. The row wraps at large text sizes. */
export function ChoiceGroup<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useAdapters();
  const flexBasis =
    (MIN_ROW_WIDTH / choices.length) * useWindowDimensions().fontScale;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'primaryText' : 'textSecondary';
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            style={[styles.tile, { flexBasis }, isSelected && styles.selected]}
            onPress={() => {
              haptics.playFeedback('selection');
              onChange(choice.value);
            }}
          >
            <Icon name={choice.icon} size={24} color={color} />
            <AppText variant="label" color={color} align="center">
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primaryText,
    backgroundColor: colors.primaryTint,
  },
}));
