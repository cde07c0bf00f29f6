import { StyleSheet } from 'react-native';
import { spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  explanation: { gap: spacing.xs },
  notice: { alignSelf: 'center' },
});
