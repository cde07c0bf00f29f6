import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type IconName, InlineIcon } from '../../../shared/components';
import { spacing } from '../../../shared/theme';

interface WarningLineProps {
  icon: IconName;
  text: string;
}

export function WarningLine({ icon, text }: WarningLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <InlineIcon
        name={icon}
        textVariant="caption"
        size={16}
        color="warningText"
      />
      <AppText variant="captionStrong" color="warningText" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
