import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../../shared/components';
import {
  createThemedStyles,
  radii,
  spacing,
} from '../../../../../shared/theme';

interface SelfieFrameProps {
  label: string;
  children: ReactNode;
}

export function SelfieFrame({
  label,
  children,
}: SelfieFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
      <View style={styles.label}>
        <AppText variant="badge" color="onFill">
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'flex-start',
    width: '80%',
    minHeight: 160,
    maxHeight: 400,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.neutralTint,
  },
  label: {
    margin: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
}));
