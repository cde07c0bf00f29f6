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
import type { RootState } from '../../../../../store';
import { useAppSelector } from '../../../../../store/hooks';
import {
  selectIsOffline,
  selectUnsentWork,
} from '../../../../sync/store/sync.selector';
import {
  MAX_OVERLAY_FONT_SCALE,
  SharingNotice,
} from '../../../components/sharing-notice.component';

function selectConnectionLabel(state: RootState): string | null {
  if (selectIsOffline(state)) {
    return 'Offline';
  }
  return selectUnsentWork(state) ? 'Reconnecting' : null;
}

export function JourneyTopBar({
  onHeightChange,
}: {
  onHeightChange(height: number): void;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const connectionLabel = useAppSelector(selectConnectionLabel);

  return (
    <View
      style={[styles.bar, { paddingTop }]}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      <IconButton
        isFloating
        icon="chevron-down"
        label="Back to Home"
        style={styles.outline}
        onPress={navigation.goBack}
      />
      <View style={[styles.notices, styles.outline]}>
        <View style={styles.sharing}>
          <SharingNotice />
        </View>
        {connectionLabel && (
          <View accessible role="alert" style={styles.connection}>
            <Icon name="cloud-offline-outline" size={16} color="warningText" />
            <AppText
              variant="badge"
              color="warningText"
              maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
              style={styles.connectionText}
            >
              {`${connectionLabel} · your route is being saved`}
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
  outline: { borderWidth: 1, borderColor: colors.border },
  notices: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  sharing: {
    minHeight: sizes.touchTarget - 2,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  connection: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  connectionText: { flexShrink: 1 },
}));
