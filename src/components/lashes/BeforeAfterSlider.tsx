import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { Icon } from '../Icon';
import { PhotoLabel } from '../PhotoLabel';

interface BeforeAfterSliderProps {
  /** Sets the slider's size. */
  before: ReactNode;
  /** Laid over before, right of the divider. It may be transparent. */
  after: ReactNode;
  afterLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Moves the row of labels, which lies along the bottom edge. */
  labelRowStyle?: StyleProp<ViewStyle>;
}

const INITIAL_RATIO = 0.5;
const ACCESSIBILITY_STEP = 0.25;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DIVIDER_WIDTH = 2;
/** The horizontal distance that starts a drag. Vertical drags are left to an enclosing scroll view. */
const ACTIVATION_DISTANCE = 6;

export function BeforeAfterSlider({
  before,
  after,
  afterLabel,
  style,
  labelRowStyle,
}: BeforeAfterSliderProps) {
  const [width, setWidth] = useState(0);
  const [settledRatio, setSettledRatio] = useState(INITIAL_RATIO);
  const ratio = useSharedValue(INITIAL_RATIO);

  const dragGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: (event) => ratio.set(clamp(event.x / width, 0, 1)),
    onDeactivate: () => scheduleOnRN(setSettledRatio, ratio.value),
  });
  // Opposite translations move the clipping edge without a layout pass.
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ratio.value * width }],
  }));
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: ratio.value * width }] }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -ratio.value * width }],
  }));

  function stepRatio(step: number) {
    const nextRatio = clamp(settledRatio + step, 0, 1);
    ratio.set(nextRatio);
    setSettledRatio(nextRatio);
  }

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={[styles.frame, style]}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {before}
        <Animated.View style={[styles.clip, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>{after}</Animated.View>
        </Animated.View>
        <View style={[styles.labelRow, labelRowStyle]}>
          <PhotoLabel label="Before" />
          <PhotoLabel label={afterLabel} style={styles.afterLabel} />
        </View>
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View
            accessible
            role="slider"
            accessibilityLabel="Before and after"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(settledRatio * 100)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              stepRatio(
                nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP,
              )
            }
            style={styles.handle}
          >
            <Icon name="unfold-more-vertical" color="onAccent" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  labelRow: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  afterLabel: { maxWidth: '45%' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -DIVIDER_WIDTH / 2,
    width: DIVIDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.selected,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
});
