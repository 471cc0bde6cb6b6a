import { IRIS_DIAMETER_MM } from '../eyes';
import type { Eye, EyeSide, Point, Size } from '../types';

// The vector eye is the wearer's left eye, in millimetres, with y down and the inner corner at
// negative x. Its mirror image about x = 0 is the right eye.

function createPoints(...coordinates: [number, number][]): Point[] {
  return coordinates.map(([x, y]) => ({ x, y }));
}

export const UPPER_LID = createPoints(
  [-14.5, 2.6],
  [-8.6, -2.7],
  [-0.5, -4.9],
  [8, -3.6],
  [14.5, 0.2],
);
export const LOWER_LID = createPoints([-14.5, 2.6], [-8.5, 3.7], [0, 4.8], [8.5, 3.6], [14.5, 0.2]);
export const CREASE = createPoints([-14, -1.2], [-8.6, -6], [0, -8.3], [9, -6.9], [16.4, -2.6]);
export const BROW_BOTTOM = createPoints(
  [-18, -13.6],
  [-7, -16.2],
  [5, -18.2],
  [13, -17.6],
  [23, -12.4],
);
export const BROW_TOP = createPoints(
  [-17.4, -17.6],
  [-7, -20.2],
  [5, -21.6],
  [13.6, -20],
  [23, -12.4],
);
export const IRIS_CENTER: Point = { x: 0, y: -0.6 };

export function getSideSign(side: EyeSide): number {
  return side === 'left' ? 1 : -1;
}

/** Returns the vector eye's landmarks, scaled by pixelsPerMm and centred on center. */
export function createVectorEye(
  side: EyeSide,
  center: Point = { x: 0, y: 0 },
  pixelsPerMm = 1,
): Eye {
  const transformPoint = ({ x, y }: Point) => ({
    x: center.x + x * getSideSign(side) * pixelsPerMm,
    y: center.y + y * pixelsPerMm,
  });
  return {
    side,
    upperLidPoints: UPPER_LID.map(transformPoint),
    lowerLidPoints: LOWER_LID.map(transformPoint),
    irisCenter: transformPoint(IRIS_CENTER),
    irisDiameterPixels: IRIS_DIAMETER_MM * pixelsPerMm,
  };
}

/** The framing of a typical selfie. */
const SELFIE = { widthMm: 210, eyeHeightRatio: 0.43, irisDistanceMm: 63 };

/** Returns a pair of eyes where a selfie usually has them, as a start for fitting by hand. */
export function createDefaultEyes({ width, height }: Size): Eye[] {
  const pixelsPerMm = Math.min(width, height) / SELFIE.widthMm;
  return (['left', 'right'] as const).map((side) => {
    const offsetX = (getSideSign(side) * SELFIE.irisDistanceMm * pixelsPerMm) / 2;
    const center = { x: width / 2 + offsetX, y: height * SELFIE.eyeHeightRatio };
    return createVectorEye(side, center, pixelsPerMm);
  });
}
