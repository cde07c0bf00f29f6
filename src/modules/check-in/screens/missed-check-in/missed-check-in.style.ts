import { StyleSheet } from 'react-native';
import { spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  centered: { alignSelf: 'center', paddingBottom: spacing.sm },
  flexibleMargin: { marginTop: 'auto' },
  contactActions: { gap: spacing.sm, paddingTop: spacing.md },
});
