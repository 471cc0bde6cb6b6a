import { getDistance, mapToFrame } from '../geometry';
import { isInsidePhoto, type Photo, sampleLuma, toLogLuma } from '../photo';
import { createRange, getMean } from '../statistics';
import { type EyeLandmarks, getEyeFrame, getEyeWidth } from './eyeLandmarks';

const MAX_CONTOUR_SPREAD = 0.045;
const MAX_IRIS_SPREAD = 0.03;
const MIN_APERTURE = 0.2;
const MIN_WIDTH_PIXELS = 20;
const MIN_SCLERA_CONTRAST = 0.3;

/** The largest opening between the lids, in eye widths. */
export function getAperture(eye: EyeLandmarks): number {
  const openings = eye.upperLid.map((point, index) => getDistance(point, eye.lowerLid[index]!));
  return Math.max(...openings) / getEyeWidth(eye);
}

/** The log ratio of the luma of the sclera, on its brighter side, to that of the iris. */
export function getScleraContrast(photo: Photo, eye: EyeLandmarks): number {
  const frame = getEyeFrame(eye);
  const center = mapToFrame(frame, eye.irisCenter);
  const radius = eye.irisDiameter / getEyeWidth(eye) / 2;
  const getLogLuma = (firstRadius: number, lastRadius: number) => {
    const lumas = createRange(firstRadius, lastRadius, 7).flatMap((offset) =>
      [-0.25, -0.1, 0.05].map((rise) =>
        sampleLuma(photo, frame, { x: center.x + offset * radius, y: center.y + rise * radius }),
      ),
    );
    return toLogLuma(getMean(lumas));
  };
  return Math.max(getLogLuma(-1.5, -1.15), getLogLuma(1.15, 1.5)) - getLogLuma(-0.7, 0.7);
}

/**
 * The network has no confidence output. On an open eye its predictions for different crops
 * agree; on other content they follow the crop.
 */
export function isOpenEye(photo: Photo, eye: EyeLandmarks): boolean {
  return (
    eye.contourSpread <= MAX_CONTOUR_SPREAD &&
    eye.irisSpread <= MAX_IRIS_SPREAD &&
    getAperture(eye) >= MIN_APERTURE &&
    getEyeWidth(eye) >= MIN_WIDTH_PIXELS &&
    isInsidePhoto(photo, eye.outerCorner) &&
    isInsidePhoto(photo, eye.innerCorner) &&
    getScleraContrast(photo, eye) >= MIN_SCLERA_CONTRAST
  );
}
