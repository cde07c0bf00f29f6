import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useAnnouncement } from '../hooks/use-announcement.hook';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../theme';
import { AppText } from './app-text.component';
import { Icon } from './icon.component';

function ToastCard({
  type,
  text1,
  isVisible,
  hide,
}: ToastConfigParams<unknown>): ReactElement | null {
  const styles = useStyles();
  const isError = type === 'error';
  useAnnouncement(isVisible ? text1 : undefined);
  if (!text1) {
    return null;
  }
  return (
    <Pressable
      role={isError ? 'alert' : 'status'}
      aria-hidden={!isVisible}
      style={styles.card}
      onPress={() => hide()}
    >
      <Icon
        name={isError ? 'warning' : 'checkmark-circle'}
        color="background"
      />
      <AppText variant="label" color="background" style={styles.message}>
        {text1}
      </AppText>
    </Pressable>
  );
}

const toastConfig: ToastConfig = {
  success: params => <ToastCard {...params} />,
  error: params => <ToastCard {...params} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + spacing.xs} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    alignSelf: 'stretch',
    minHeight: sizes.appBar,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
