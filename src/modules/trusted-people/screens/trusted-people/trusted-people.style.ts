import { StyleSheet } from 'react-native';
import { spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
  count: { marginTop: 'auto', marginBottom: -spacing.md },
});
