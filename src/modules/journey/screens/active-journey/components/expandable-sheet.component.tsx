import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Touchable } from '../../../../../shared/components';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../../../../shared/theme';

const HANDLE_HEIGHT = 24;
const MIN_DRAG_DISTANCE = 10;

interface ExpandableSheetProps {
  /** Always visible, above `children`. */
  summary: ReactNode;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
  onCollapsedHeightChange(height: number): void;
  children: ReactNode;
}

/**
 * Flex layout sizes this sheet, not snap points: `summary` and the space around
 * it change together on an alert, and a stale snap point would hide that alert.
 */
export function ExpandableSheet({
  summary,
  isExpanded,
  onExpandedChange,
  onCollapsedHeightChange,
  children,
}: ExpandableSheetProps): ReactElement {
  const styles = useStyles();
  const [detailsHeight, setDetailsHeight] = useState(0);
  const [isFullHeight, setIsFullHeight] = useState(false);
  const revealedHeight = useSharedValue(0);
  const revealStyle = useAnimatedStyle(() => ({
    height: revealedHeight.get(),
  }));

  useEffect(() => {
    revealedHeight.set(withTiming(isExpanded ? detailsHeight : 0));
  }, [isExpanded, detailsHeight, revealedHeight]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    // At full height the content scrolls, so only the top edge drags.
    .hitSlop(isFullHeight ? { top: 0, height: sizes.touchTarget } : 0)
    .onChange(({ changeY }) => {
      revealedHeight.set(
        clamp(revealedHeight.get() - changeY, 0, detailsHeight),
      );
    })
    .onEnd(({ translationY }) => {
      const shouldExpand = translationY < 0;
      revealedHeight.set(withTiming(shouldExpand ? detailsHeight : 0));
      scheduleOnRN(onExpandedChange, shouldExpand);
    });

  return (
    <>
      <View
        style={styles.spacer}
        onLayout={event => setIsFullHeight(event.nativeEvent.layout.height < 1)}
      />
      <GestureDetector gesture={dragGesture}>
        <View style={[styles.sheet, isFullHeight && styles.fullHeight]}>
          <Touchable
            aria-label="Journey details"
            aria-expanded={isExpanded}
            style={styles.handle}
            onPress={() => onExpandedChange(!isExpanded)}
          >
            <View style={styles.indicator} />
          </Touchable>
          <ScrollView alwaysBounceVertical={false}>
            <View
              style={styles.section}
              onLayout={event =>
                onCollapsedHeightChange(
                  event.nativeEvent.layout.height + HANDLE_HEIGHT,
                )
              }
            >
              {summary}
            </View>
            <Animated.View
              aria-hidden={!isExpanded}
              style={[styles.reveal, revealStyle]}
            >
              <View
                style={[styles.section, styles.details]}
                onLayout={event =>
                  setDetailsHeight(event.nativeEvent.layout.height)
                }
              >
                {children}
              </View>
            </Animated.View>
          </ScrollView>
        </View>
      </GestureDetector>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  spacer: { flex: 1, pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    paddingTop: HANDLE_HEIGHT,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderBottomWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    // The first shadow is the top edge, since the second is invisible on a dark map.
    boxShadow: `0 -1px 0 ${colors.border}, ${shadows.floating}`,
  },
  fullHeight: { borderColor: colors.border },
  handle: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
  },
  indicator: {
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  section: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  reveal: { overflow: 'hidden' },
  details: { position: 'absolute', width: '100%' },
}));
