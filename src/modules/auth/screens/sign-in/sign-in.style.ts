import { StyleSheet } from 'react-native';
import { spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  content: { gap: spacing.screen },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefits: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  benefit: { flexDirection: 'row', gap: spacing.md },
  benefitText: { flex: 1 },
});
