import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../theme';

/** Keeps the rest of the focused field, and a two-line error, above the footer. */
const CARET_CLEARANCE = 64;

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, and above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The frame of a screen: safe areas, padding, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = hasTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const isScrollable = Math.round(contentHeight - viewportHeight) > spacing.lg;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      {header ? (
        <View style={[styles.header, isScrolled && styles.dividedHeader]}>
          {header}
        </View>
      ) : null}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={[
          styles.content,
          Boolean(header) && styles.belowHeader,
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: paddingBottom }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, isScrollable && styles.dividedFooter]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { borderBottomWidth: 1, borderBottomColor: colors.background },
  dividedHeader: { borderBottomColor: colors.border },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
  },
  belowHeader: { paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.background,
    backgroundColor: colors.background,
  },
  dividedFooter: { borderTopColor: colors.border },
}));
