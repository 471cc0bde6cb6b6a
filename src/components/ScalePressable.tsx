import { useContext, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '../config/theme';
import { HapticsContext } from './HapticsContext';

export interface ScalePressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  accessibilityLabel: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Wide surfaces such as cards and rows look better at 0.98. */
  pressedScale?: number;
  hasHaptic?: boolean;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.45;

/** The base of every control. With Reduce Motion a press only fades. */
export function ScalePressable({
  pressedScale = 0.96,
  hasHaptic = false,
  disabled,
  style,
  onPress,
  ...pressableProps
}: ScalePressableProps) {
  const playHaptic = useContext(HapticsContext);
  const targetScale = useReducedMotion() ? 1 : pressedScale;
  const progress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled
      ? DISABLED_OPACITY
      : interpolate(progress.value, [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(progress.value, [0, 1], [1, targetScale]) }],
  }));

  function handlePress(event: GestureResponderEvent) {
    if (hasHaptic) playHaptic('selection');
    onPress?.(event);
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => progress.set(withTiming(1, { duration: durations.press }))}
      onPressOut={() => progress.set(withTiming(0, { duration: durations.press }))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
