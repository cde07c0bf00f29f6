import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement.hook';
import { useIsNarrow } from '../hooks/use-is-narrow.hook';
import { radii, spacing, useTheme, type Tone } from '../theme';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';
import { InlineIcon } from './inline-icon.component';
import { Touchable } from './touchable.component';

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  const color = `${tone}Text` as const;
  const isNarrow = useIsNarrow();
  const isAlert = tone === 'warning' || tone === 'danger';
  useAnnouncement(isAlert ? title : undefined);
  return (
    <View
      style={[styles.banner, action && styles.withAction, { backgroundColor }]}
    >
      <InlineIcon name={icon} textVariant="label" color={color} />
      <View style={styles.content}>
        <View
          accessible
          role={isAlert ? 'alert' : undefined}
          style={styles.text}
        >
          <AppText variant="label" color={color}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          ) : null}
        </View>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <AppText
              variant="label"
              color={color}
              style={[styles.actionLabel, isNarrow && styles.underlined]}
            >
              {action.label}
            </AppText>
            {!isNarrow && <Icon name="arrow-forward" size={16} color={color} />}
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  withAction: { paddingBottom: spacing.xxs },
  content: { flex: 1 },
  text: { gap: spacing.xxs },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  actionLabel: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
