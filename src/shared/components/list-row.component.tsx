import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/use-is-large-text.hook';
import { useIsNarrow } from '../hooks/use-is-narrow.hook';
import { spacing, type ColorName } from '../theme';
import { AppText } from './app-text.component';
import { Icon } from './icon.component';
import { Touchable, type TouchableProps } from './touchable.component';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled' | 'style'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Stands beside the text, or below it when a narrow row has no room. */
  badge?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  badge,
  trailing,
  hasChevron,
  onPress,
  disabled,
  style,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const isBadgeBelow = useIsLargeText();
  const content = (
    <>
      {leading}
      <View style={[styles.body, isNarrow && styles.wrappingBody]}>
        <View style={[styles.text, isBadgeBelow && styles.fullWidth]}>
          <AppText variant="headline" color={titleColor}>
            {title}
          </AppText>
          {typeof subtitle === 'string' ? (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          ) : (
            subtitle
          )}
        </View>
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
      {trailing}
      {hasChevron && (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      )}
    </>
  );
  return onPress ? (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, style]}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={[styles.row, style]} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  badge: { maxWidth: '100%' },
  fullWidth: { width: '100%' },
  wrappingBody: { flexWrap: 'wrap' },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
});
