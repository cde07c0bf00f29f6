import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type Tone } from '../theme';
import { AppText } from './app-text.component';

interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="badge" color={`${tone}Text`}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
});
