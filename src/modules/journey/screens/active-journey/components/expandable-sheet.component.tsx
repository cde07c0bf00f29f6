import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  shadows,
  spacing,
} from '../../../../../shared/theme';

const HANDLE_HEIGHT = 24;

export interface SheetLayout {
  topInset: number;
  collapsedHeight: number;
  onCollapsedHeightChange(height: number): void;
}

interface ExpandableSheetProps {
  layout: SheetLayout;
  /** Always visible. Its height is the collapsed height. */
  summary: ReactNode;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
  children: ReactNode;
}

// Unlike the library's defaults, this handle and background are not focused by screen readers.
function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function ExpandableSheet({
  layout,
  summary,
  isExpanded,
  onExpandedChange,
  children,
}: ExpandableSheetProps): ReactElement {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const snapPoints = useMemo(
    () => [Math.max(layout.collapsedHeight, HANDLE_HEIGHT)],
    [layout.collapsedHeight],
  );

  useEffect(() => {
    if (isExpanded) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.collapse();
    }
  }, [isExpanded]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animateOnMount={false}
      enableOverDrag={false}
      topInset={layout.topInset}
      snapPoints={snapPoints}
      handleComponent={Handle}
      backgroundComponent={Background}
      onChange={index => onExpandedChange(index > 0)}
    >
      <BottomSheetScrollView>
        <View
          style={styles.section}
          onLayout={event =>
            layout.onCollapsedHeightChange(
              event.nativeEvent.layout.height + HANDLE_HEIGHT,
            )
          }
        >
          {summary}
        </View>
        <View style={styles.section}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  section: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
}));
