import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useAnnouncement } from '../hooks/use-announcement.hook';
import { createThemedStyles, radii, shadows, spacing } from '../theme';
import { AppText } from './app-text.component';
import { Icon } from './icon.component';

function ToastCard({
  type,
  text1,
  isVisible,
}: ToastConfigParams<unknown>): ReactElement | null {
  const styles = useStyles();
  const isError = type === 'error';
  useAnnouncement(isVisible ? text1 : undefined);
  if (!text1) {
    return null;
  }
  return (
    <View
      accessible
      role={isError ? 'alert' : 'status'}
      aria-hidden={!isVisible}
      style={styles.card}
    >
      <Icon
        name={isError ? 'warning' : 'checkmark-circle'}
        color="background"
      />
      <AppText variant="label" color="background" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: params => <ToastCard {...params} />,
  error: params => <ToastCard {...params} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
