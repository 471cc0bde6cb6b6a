import { mapToFrame } from '../geometry';
import { createLumaSampler, type LumaSampler, toLogLuma } from '../lumaSampler';
import { isInsidePhoto, type Photo } from '../photo';
import { createRange, getMean } from '../statistics';
import {
  type EyeCorners,
  type EyeLandmarks,
  getAperture,
  getEyeFrame,
  getEyeWidth,
} from './eyeLandmarks';

/**
 * The network has no confidence output. On an open eye its predictions for different crops
 * agree; on other content they follow the crop.
 */
const MAX_CONTOUR_SPREAD = 0.045;
const MAX_IRIS_SPREAD = 0.03;
const MAX_SECOND_EYE_CONTOUR_SPREAD = 0.06;
const MIN_SECOND_EYE_APERTURE_RATIO = 0.75;
const MIN_APERTURE = 0.2;
const MIN_WIDTH_PIXELS = 20;
const MIN_SCLERA_CONTRAST = 0.3;
const PATCH_SIZE_PIXELS = 40;
const COARSE_PATCH_SIZE_PIXELS = 12;

/** Returns the mean luma of the iris, and of the sclera on its brighter side. */
export function measureEyeLuma(sampleLuma: LumaSampler, eye: EyeLandmarks) {
  const center = mapToFrame(getEyeFrame(eye), eye.irisCenter);
  const radius = eye.irisDiameter / getEyeWidth(eye) / 2;
  const getLuma = (firstRadius: number, lastRadius: number) =>
    getMean(
      createRange(firstRadius, lastRadius, 7).flatMap((offset) =>
        [-0.25, -0.1, 0.05].map((rise) =>
          sampleLuma({ x: center.x + offset * radius, y: center.y + rise * radius }),
        ),
      ),
    );
  return { iris: getLuma(-0.7, 0.7), sclera: Math.max(getLuma(-1.5, -1.15), getLuma(1.15, 1.5)) };
}

function hasOpenOutline(photo: Photo, eye: EyeLandmarks): boolean {
  return (
    getAperture(eye) >= MIN_APERTURE &&
    getEyeWidth(eye) >= MIN_WIDTH_PIXELS &&
    isInsidePhoto(photo, eye.outerCorner) &&
    isInsidePhoto(photo, eye.innerCorner)
  );
}

/** A region without any contrast cannot hold an iris, which saves running the network on it. */
export function isFeatureless(photo: Photo, corners: EyeCorners): boolean {
  const sampleLuma = createLumaSampler(photo, corners, COARSE_PATCH_SIZE_PIXELS);
  const logLumas = createRange(-0.4, 0.8, COARSE_PATCH_SIZE_PIXELS).flatMap((y) =>
    createRange(0, 1, COARSE_PATCH_SIZE_PIXELS).map((x) => toLogLuma(sampleLuma({ x, y }))),
  );
  return Math.max(...logLumas) - Math.min(...logLumas) < MIN_SCLERA_CONTRAST;
}

export function hasDarkIris(photo: Photo, eye: EyeLandmarks): boolean {
  const { iris, sclera } = measureEyeLuma(createLumaSampler(photo, eye, PATCH_SIZE_PIXELS), eye);
  return toLogLuma(sclera) - toLogLuma(iris) >= MIN_SCLERA_CONTRAST;
}

export function isOpenEye(photo: Photo, eye: EyeLandmarks): boolean {
  return (
    eye.contourSpread <= MAX_CONTOUR_SPREAD &&
    eye.irisSpread <= MAX_IRIS_SPREAD &&
    hasOpenOutline(photo, eye) &&
    hasDarkIris(photo, eye)
  );
}

/** Beside an open eye, the other may be in shadow or behind a reflection, so it needs less proof. */
export function isOpenSecondEye(photo: Photo, eye: EyeLandmarks, openEye: EyeLandmarks): boolean {
  return (
    eye.contourSpread <= MAX_SECOND_EYE_CONTOUR_SPREAD &&
    hasOpenOutline(photo, eye) &&
    getAperture(eye) >= MIN_SECOND_EYE_APERTURE_RATIO * getAperture(openEye)
  );
}
