import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './app-text.component';

interface SectionProps {
  label: string;
  children: ReactNode;
}

export function Section({ label, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="sectionLabel" color="textMuted">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
});
