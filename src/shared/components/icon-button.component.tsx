import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  type ColorName,
} from '../theme';
import { Icon, type IconName } from './icon.component';
import { Touchable } from './touchable.component';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Draws a raised circle, for use over a map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFloating,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isFloating && styles.floating, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  floating: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
