import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../hooks/use-hardware-back.hook';
import { createThemedStyles, radii, spacing } from '../theme';
import { useSheetRegistration } from './sheet-host.component';

const EXIT_ANIMATION = FadeOut.duration(150);

interface SheetProps {
  /** The accessible name. */
  label: string;
  isOpen: boolean;
  /** A drag, the backdrop or Android's Back dismissed the sheet, or its screen lost focus. */
  onClose(): void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      style={[props.style, styles.backdrop]}
    />
  );
}

// The library's background and handle announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** A modal bottom sheet that fits its content, and scrolls when that exceeds the screen. */
export function Sheet({
  label,
  isOpen,
  onClose,
  children,
}: SheetProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  useHardwareBack(isOpen, onClose);
  useSheetRegistration(isOpen);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    return navigation?.addListener('blur', onClose);
  }, [isOpen, navigation, onClose]);

  if (!isOpen) {
    return null;
  }
  return (
    <Portal>
      <Animated.View
        aria-modal
        exiting={EXIT_ANIMATION}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          // An accessible sheet would hide its children from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + spacing.sm}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View
              role="dialog"
              aria-label={label}
              onAccessibilityEscape={onClose}
              style={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: spacing.xs,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
}));
