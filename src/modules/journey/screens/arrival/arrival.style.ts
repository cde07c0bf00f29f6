import { StyleSheet } from 'react-native';
import { spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
  spaciousHeading: { gap: spacing.md, paddingTop: spacing.lg },
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  actions: { gap: spacing.sm },
});
