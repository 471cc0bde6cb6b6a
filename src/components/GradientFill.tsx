import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { gradients } from '../config/theme';

interface GradientFillProps {
  gradient?: keyof typeof gradients;
  direction?: keyof typeof END_POINTS;
}

const END_POINTS = {
  horizontal: { x2: 1, y2: 0 },
  vertical: { x2: 0, y2: 1 },
  diagonal: { x2: 1, y2: 1 },
};

/** Fills its parent. Render it first, and clip it with the parent's `overflow: 'hidden'`. */
export function GradientFill({
  gradient = 'accent',
  direction = gradient === 'accent' ? 'horizontal' : 'diagonal',
}: GradientFillProps) {
  const gradientId = useId();
  const [startColor, endColor] = gradients[gradient];
  return (
    <View style={styles.fill} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} {...END_POINTS[direction]}>
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
