import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './icon.component';

interface IconCircleProps {
  icon: IconName;
  /** `alert` is a solid red circle; the other tones are tinted. */
  tone?: Tone | 'alert';
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = sizes.iconCircle,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const isAlert = tone === 'alert';
  const backgroundColor = isAlert ? colors.danger : colors[`${tone}Tint`];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.48)}
        color={isAlert ? 'onFill' : `${tone}Text`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
