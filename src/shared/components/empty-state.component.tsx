import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Illustration,
  type IllustrationName,
} from '../illustrations/illustration.component';
import { spacing } from '../theme';
import { AppText } from './app-text.component';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** Smaller, for one section of a screen. */
  isCompact?: boolean;
  /** An action below the message. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  isCompact,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration
        name={illustration}
        size={isCompact ? 'small' : 'regular'}
      />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={isCompact ? 'headline' : 'title'}
          align="center"
        >
          {title}
        </AppText>
        <AppText
          variant={isCompact ? 'caption' : 'body'}
          color="textSecondary"
          align="center"
        >
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
  },
  text: { gap: spacing.sm, width: '100%', maxWidth: 310 },
});
