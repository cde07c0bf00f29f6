import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ALERT_HOLD_DURATION_MS } from '../../../../../core/domain';
import { AppText, Icon } from '../../../../../shared/components';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../../../../../shared/theme';

const LABEL = 'Alert my people';
const RELEASE_DURATION_MS = 180;
/** A thumb drifts while its owner walks; the default of 10 pt would cancel the hold. */
const MAX_DRIFT = 80;

function HoldLabel({
  hint,
  color,
}: {
  hint: string;
  color: ColorName;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <Icon name="alert-circle" size={22} color={color} />
      <View style={styles.text}>
        <AppText variant="headline" color={color}>
          {LABEL}
        </AppText>
        <AppText variant="caption" color={color}>
          {hint}
        </AppText>
      </View>
    </View>
  );
}

export function AlertHoldButton({
  onAlert,
}: {
  onAlert(): void;
}): ReactElement {
  const styles = useStyles();
  const [phase, setPhase] = useState<'idle' | 'holding' | 'released'>('idle');
  const progress = useSharedValue(0);
  const hint = {
    idle: 'Press and hold',
    holding: 'Keep holding',
    released: 'Hold for a full second',
  }[phase];

  const holdGesture = Gesture.LongPress()
    .withTestId('alert-hold')
    .minDuration(ALERT_HOLD_DURATION_MS)
    .maxDistance(MAX_DRIFT)
    .shouldCancelWhenOutside(false)
    .onBegin(() => {
      progress.set(
        withTiming(1, {
          duration: ALERT_HOLD_DURATION_MS,
          easing: Easing.linear,
        }),
      );
      scheduleOnRN(setPhase, 'holding');
    })
    .onStart(() => scheduleOnRN(onAlert))
    .onFinalize((_, isComplete) => {
      progress.set(withTiming(0, { duration: RELEASE_DURATION_MS }));
      scheduleOnRN(setPhase, isComplete ? 'idle' : 'released');
    });

  // The fill slides in while its label slides the other way, so the label stays still.
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(progress.get() - 1) * 100}%` }],
  }));
  const fillLabelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(1 - progress.get()) * 100}%` }],
  }));

  return (
    <GestureDetector gesture={holdGesture}>
      <View
        accessible
        focusable
        role="button"
        aria-label={LABEL}
        accessibilityHint="Tells your people that you may need help, and where you are"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onAlert}
        // VoiceOver's double tap calls only this handler; TalkBack's calls the action.
        onAccessibilityTap={onAlert}
        style={styles.button}
      >
        <HoldLabel hint={hint} color="dangerText" />
        <Animated.View aria-hidden style={[styles.fill, fillStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, fillLabelStyle]}>
            {phase === 'holding' && <HoldLabel hint={hint} color="onFill" />}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.dangerTint,
  },
  fill: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.danger,
  },
  label: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  text: { flexShrink: 1 },
}));
