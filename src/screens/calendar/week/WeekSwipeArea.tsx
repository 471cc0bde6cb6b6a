import type { ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '../../../config/theme';

interface WeekSwipeAreaProps {
  children: ReactNode;
  /** weekOffset is 1 for the next week and -1 for the previous one. */
  onSwipe(weekOffset: number): void;
}

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
/** The content moves by this fraction of the finger's travel. */
const DRAG_RATIO = 0.25;

/** Reports horizontal swipes, and leaves vertical ones to the enclosing ScrollView. */
export function WeekSwipeArea({ children, onSwipe }: WeekSwipeAreaProps) {
  const translateX = useSharedValue(0);
  const swipeGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => translateX.set(translationX * DRAG_RATIO),
    onDeactivate: ({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) scheduleOnRN(onSwipe, -Math.sign(translationX));
      translateX.set(withTiming(0, { duration: durations.fade }));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.value }] }));

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Animated.View style={dragStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
