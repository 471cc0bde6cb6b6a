import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { GradientFill } from '../../../components/GradientFill';
import { colors, durations } from '../../../config/theme';

interface ScanIndicatorProps {
  /** The height of the parent, which must have `overflow: 'hidden'`. */
  height: number;
}

const TRAIL_HEIGHT = 72;

/** A line with a fading trail that sweeps down its parent. With Reduce Motion it rests midway. */
export function ScanIndicator({ height }: ScanIndicatorProps) {
  const gradientId = useId();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 0.5 : 0);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.value * (height + TRAIL_HEIGHT) - TRAIL_HEIGHT }],
  }));

  useEffect(() => {
    if (isMotionReduced) return;
    const timing = { duration: durations.scanLoop, easing: Easing.inOut(Easing.sin) };
    progress.set(withRepeat(withTiming(1, timing), -1));
  }, [isMotionReduced, progress]);

  return (
    <Animated.View aria-hidden style={[styles.sweep, sweepStyle]}>
      <Svg width="100%" height={TRAIL_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0.5} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={TRAIL_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.line}>
        <GradientFill />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sweep: { position: 'absolute', top: 0, left: 0, right: 0 },
  line: { height: 3, overflow: 'hidden' },
});
