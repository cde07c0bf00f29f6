import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../hooks/use-hardware-back.hook';
import { createThemedStyles, radii, spacing } from '../theme';

interface SheetProps {
  /** The accessible name. */
  label: string;
  isOpen: boolean;
  /** The user dismissed the sheet by a drag, the backdrop or Android's Back. */
  onClose(): void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function ModalContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View aria-modal style={useStyles().container}>
      {children}
    </View>
  );
}

/** A modal bottom sheet that fits its content, and scrolls when that exceeds the screen. */
export function Sheet({
  label,
  isOpen,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  useHardwareBack(isOpen, onClose);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible sheet would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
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
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 40, backgroundColor: colors.controlBorder },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
}));
