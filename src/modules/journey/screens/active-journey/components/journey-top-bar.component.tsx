import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon, IconButton } from '../../../../../shared/components';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../../../../shared/theme';
import {
  MAX_OVERLAY_FONT_SCALE,
  SharingNotice,
} from '../../../components/sharing-notice.component';
import { useSharingProblem } from '../../../hooks/use-sharing-problem.hook';

export function JourneyTopBar({
  onHeightChange,
}: {
  onHeightChange(height: number): void;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const problem = useSharingProblem();

  return (
    <View
      style={[styles.bar, { paddingTop }]}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      <IconButton
        isFloating
        icon="chevron-down"
        label="Back to Home"
        onPress={navigation.goBack}
      />
      <View style={styles.notices}>
        <View style={styles.sharing}>
          <SharingNotice />
        </View>
        {problem && (
          <View accessible role="alert" style={styles.problem}>
            <Icon name={problem.icon} size={16} color="warningText" />
            <AppText
              variant="badge"
              color="warningText"
              maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
              style={styles.problemText}
            >
              {problem.text}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  notices: {
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.sheet,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  sharing: {
    minHeight: sizes.touchTarget - 2,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  problem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  problemText: { flexShrink: 1 },
}));
