import { mapToFrame, mapToPhoto } from '../geometry';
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
const MAX_CLOSE_UP_SPREAD_IN_EYE_HEIGHTS = 0.11;
const MIN_CLOSE_UP_SCLERA_CONTRAST = 0.4;
/** In the eye's frame: the skin just above the upper lid and just below the lower lid. */
const LID_SKIN_POINTS = [
  { x: 0.5, y: 0.35 },
  { x: 0.5, y: -0.25 },
];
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

/** How much brighter the sclera is than the iris, in log luma. */
export function measureScleraContrast(photo: Photo, eye: EyeLandmarks): number {
  const { iris, sclera } = measureEyeLuma(createLumaSampler(photo, eye, PATCH_SIZE_PIXELS), eye);
  return toLogLuma(sclera) - toLogLuma(iris);
}

export function isOpenEye(photo: Photo, eye: EyeLandmarks): boolean {
  return (
    eye.contourSpread <= MAX_CONTOUR_SPREAD &&
    eye.irisSpread <= MAX_IRIS_SPREAD &&
    hasOpenOutline(photo, eye) &&
    measureScleraContrast(photo, eye) >= MIN_SCLERA_CONTRAST
  );
}

/** Without a face around it, a brow, a nostril or a closed lid can pass isOpenEye. */
export function isOpenCloseUpEye(photo: Photo, eye: EyeLandmarks): boolean {
  return (
    isOpenEye(photo, eye) &&
    LID_SKIN_POINTS.every((point) => isInsidePhoto(photo, mapToPhoto(getEyeFrame(eye), point))) &&
    eye.contourSpread <= MAX_CLOSE_UP_SPREAD_IN_EYE_HEIGHTS * getAperture(eye) &&
    measureScleraContrast(photo, eye) >= MIN_CLOSE_UP_SCLERA_CONTRAST
  );
}

/** Beside an open eye, the other may be in shadow or behind a reflection, so it needs less proof. */
function isOpenSecondEye(photo: Photo, eye: EyeLandmarks, openEye: EyeLandmarks): boolean {
  return (
    eye.contourSpread <= MAX_SECOND_EYE_CONTOUR_SPREAD &&
    hasOpenOutline(photo, eye) &&
    getAperture(eye) >= MIN_SECOND_EYE_APERTURE_RATIO * getAperture(openEye)
  );
}

/** Returns the open eyes of a pair, of which at least one must pass `isClearlyOpen`. */
export function selectOpenEyes(
  photo: Photo,
  eyes: EyeLandmarks[],
  isClearlyOpen: typeof isOpenEye,
): EyeLandmarks[] {
  const openEye = eyes.find((eye) => isClearlyOpen(photo, eye));
  return openEye ? eyes.filter((eye) => isOpenSecondEye(photo, eye, openEye)) : [];
}
