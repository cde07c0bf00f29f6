import { StyleSheet } from 'react-native';
import { spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  logo: {
    flexGrow: 1,
    maxHeight: 96,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
  },
  benefits: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    paddingBottom: spacing.sm,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
