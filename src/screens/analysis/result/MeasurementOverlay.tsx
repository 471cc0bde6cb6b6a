import { buildCurvePath, type Point } from '@lashline/lash-geometry';
import { useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, G, Path } from 'react-native-svg';
import { colors, durations } from '../../../config/theme';
import type { Eye } from '../../../types/api.generated';

interface MeasurementOverlayProps {
  eye: Eye;
  /** Photo pixels per point on screen. */
  pixelsPerPoint: number;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The spline through a lid's points is slightly longer than the polyline. */
const SPLINE_LENGTH_RATIO = 1.05;

function estimateCurveLength(points: Point[]): number {
  const polylineLength = points.reduce((length, point, index) => {
    const previousPoint = points[index - 1] ?? point;
    return length + Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y);
  }, 0);
  return polylineLength * SPLINE_LENGTH_RATIO;
}

/** The measured lids and crease of one eye, in photo pixels. The lids are drawn in on mount. */
export function MeasurementOverlay({ eye, pixelsPerPoint }: MeasurementOverlayProps) {
  const { upperLidPoints, lowerLidPoints, creasePoints = [] } = eye;
  const dashLength = Math.max(
    estimateCurveLength(upperLidPoints),
    estimateCurveLength(lowerLidPoints),
  );
  const corners = [...upperLidPoints.slice(0, 1), ...upperLidPoints.slice(-1)];
  const progress = useSharedValue(0);
  const getDashProps = () => {
    'worklet';
    return { strokeDashoffset: (1 - progress.value) * dashLength };
  };
  const upperLidProps = useAnimatedProps(getDashProps, [dashLength]);
  const lowerLidProps = useAnimatedProps(getDashProps, [dashLength]);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.lidLine }));
  }, [progress]);

  return (
    <G fill="none" strokeLinecap="round">
      {creasePoints.length > 2 && (
        <Path
          d={buildCurvePath(creasePoints)}
          stroke={colors.textPrimary}
          strokeWidth={1.5 * pixelsPerPoint}
          strokeDasharray={[0.1, 4 * pixelsPerPoint]}
        />
      )}
      <AnimatedPath
        d={buildCurvePath(lowerLidPoints)}
        stroke={colors.textPrimary}
        strokeWidth={1.25 * pixelsPerPoint}
        strokeDasharray={[dashLength, dashLength]}
        animatedProps={lowerLidProps}
      />
      <AnimatedPath
        d={buildCurvePath(upperLidPoints)}
        stroke={colors.accent}
        strokeWidth={2 * pixelsPerPoint}
        strokeDasharray={[dashLength, dashLength]}
        animatedProps={upperLidProps}
      />
      {corners.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={2.5 * pixelsPerPoint} fill={colors.textPrimary} />
      ))}
    </G>
  );
}
