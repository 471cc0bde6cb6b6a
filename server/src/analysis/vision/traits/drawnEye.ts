import type { Eye } from '../../../types/api.generated';
import { mapToFrame, mapToPhoto, type Point } from '../geometry';
import { getEyeFrame } from '../landmarks/eyeLandmarks';
import { roundValue } from '../statistics';
import type { TracedEye } from './photoFeatures';

/** In the eye's frame. The network places the inner corner too high and too far from the nose. */
const INNER_CORNER_CORRECTION = { x: 0.026, y: -0.029 };
/** The correction fades towards the outer corner with this power of x. */
const CORRECTION_FALLOFF_EXPONENT = 4;

function roundPoint({ x, y }: Point): Point {
  return { x: roundValue(x, 1), y: roundValue(y, 1) };
}

/** Returns the lines that lashes are drawn on, from the inner to the outer corner. */
export function createDrawnEye(eye: TracedEye, hasVisibleCrease: boolean): Eye {
  const frame = getEyeFrame(eye);
  const correctPoint = (point: Point) => {
    const { x, y } = mapToFrame(frame, point);
    const weight = x ** CORRECTION_FALLOFF_EXPONENT;
    return { x: x + weight * INNER_CORNER_CORRECTION.x, y: y + weight * INNER_CORNER_CORRECTION.y };
  };
  const toDrawnLine = (line: Point[]) =>
    line.map((point) => roundPoint(mapToPhoto(frame, point))).reverse();

  return {
    side: eye.side,
    upperLidPoints: toDrawnLine(eye.upperLid.map(correctPoint)),
    lowerLidPoints: toDrawnLine(eye.lowerLid.map(correctPoint)),
    ...(hasVisibleCrease && { creasePoints: toDrawnLine(eye.creaseLine) }),
    irisCenter: roundPoint(eye.irisCenter),
    irisDiameterPixels: roundValue(eye.irisDiameter, 1),
  };
}
