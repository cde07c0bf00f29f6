import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { EmergencyDisclaimer } from '../../../shared/components';
import { useIsLargeText } from '../../../shared/hooks/use-is-large-text.hook';
import {
  createThemedStyles,
  spacing,
  useTheme,
  type ColorName,
} from '../../../shared/theme';

interface CheckInLayoutProps {
  gradientColor: ColorName;
  actions: ReactNode;
  children: ReactNode;
}

export function CheckInLayout({
  gradientColor,
  actions,
  children,
}: CheckInLayoutProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // With large text the disclaimer scrolls, so that the question stays in view.
  const isDisclaimerFixed = !useIsLargeText();

  return (
    <View style={styles.screen}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient
            id="check-in-gradient"
            cx={50}
            cy={28}
            fx={50}
            fy={28}
            r={62}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={colors[gradientColor]} />
            <Stop offset={1} stopColor={colors.background} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill="url(#check-in-gradient)" />
      </Svg>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        {children}
        {!isDisclaimerFixed && <EmergencyDisclaimer />}
      </ScrollView>
      <View style={[styles.actions, { marginBottom: insets.bottom }]}>
        {actions}
        {isDisclaimerFixed && <EmergencyDisclaimer />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  actions: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
}));
