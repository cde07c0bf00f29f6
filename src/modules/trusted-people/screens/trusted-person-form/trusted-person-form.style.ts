import { StyleSheet } from 'react-native';
import { spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  content: { gap: spacing.screen },
  field: { gap: spacing.sm },
});
