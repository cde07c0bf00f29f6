import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { AppText } from './app-text.component';
import { IconButton } from './icon-button.component';

interface AppBarProps {
  title?: string;
  /** Shows the Back button of a pushed screen. */
  onBack?(): void;
  /** Shows the Close button of a modal. */
  onClose?(): void;
}

export function AppBar({ title, onBack, onClose }: AppBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      )}
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      {title ? (
        <AppText role="heading" variant="subtitle" style={styles.title}>
          {title}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.appBar,
    paddingLeft: spacing.sm,
    paddingRight: spacing.screen,
  },
  title: { flex: 1 },
});
