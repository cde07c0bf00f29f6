import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement.hook';
import { spacing } from '../theme';
import { AppText } from './app-text.component';
import { InlineIcon } from './inline-icon.component';

interface FieldMessageProps {
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function FieldMessage({
  hint,
  error,
}: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  if (error) {
    return (
      <View style={styles.row}>
        <InlineIcon
          name="alert-circle"
          textVariant="caption"
          size={18}
          color="dangerText"
        />
        <AppText
          role="alert"
          variant="caption"
          color="dangerText"
          style={styles.error}
        >
          {error}
        </AppText>
      </View>
    );
  }
  return hint ? (
    <AppText variant="caption" color="textMuted">
      {hint}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  error: { flex: 1 },
});
