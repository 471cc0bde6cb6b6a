import { clamp, expandToAspectRatio, getBounds, getCenter, RADIANS_PER_DEGREE } from './math';
import type { Eye, EyeTransform, EyeTransforms, Point, Rect, Size } from './types';

/** The adult iris varies by about 4%, so it gives the photo's scale. */
export const IRIS_DIAMETER_MM = 11.7;

export const IDENTITY_TRANSFORM: EyeTransform = {
  x: 0,
  y: 0,
  scale: 1,
  rotation: 0,
  mirror: false,
};
export const IDENTITY_TRANSFORMS: EyeTransforms = {
  left: IDENTITY_TRANSFORM,
  right: IDENTITY_TRANSFORM,
};

/** Space around the lids that a crop keeps for the lashes. */
const CROP_MARGINS_MM = { outer: 12, inner: 4, top: 11, bottom: 5 };
/** The narrowest crop, relative to the width of the lids. */
const MINIMUM_CROP_SCALE = 1.2;

export function getPixelsPerMm(eye: Eye): number {
  return eye.irisDiameterPixels / IRIS_DIAMETER_MM;
}

/** Returns the pivot of the eye's transform. */
export function getLidCenter(eye: Eye): Point {
  return getCenter(getBounds(eye.upperLidPoints));
}

/** Returns the vector from the inner to the outer corner. */
export function getLidDirection({ upperLidPoints }: Eye): Point {
  const [inner = { x: 0, y: 0 }] = upperLidPoints;
  const outer = upperLidPoints[upperLidPoints.length - 1] ?? inner;
  return { x: outer.x - inner.x, y: outer.y - inner.y };
}

/** Returns the clockwise head roll in radians: the angle between the irises, or 0 for one eye. */
export function getHeadRoll(eyes: readonly Eye[]): number {
  const [first, second] = [...eyes].sort((a, b) => a.irisCenter.x - b.irisCenter.x);
  if (!first || !second) return 0;
  return Math.atan2(
    second.irisCenter.y - first.irisCenter.y,
    second.irisCenter.x - first.irisCenter.x,
  );
}

/** Returns the eye as it lies after transform. mirror moves no point. */
export function transformEye(eye: Eye, transform: EyeTransform): Eye {
  const pivot = getLidCenter(eye);
  const cos = Math.cos(transform.rotation * RADIANS_PER_DEGREE) * transform.scale;
  const sin = Math.sin(transform.rotation * RADIANS_PER_DEGREE) * transform.scale;
  const transformPoint = ({ x, y }: Point) => ({
    x: pivot.x + transform.x + (x - pivot.x) * cos - (y - pivot.y) * sin,
    y: pivot.y + transform.y + (x - pivot.x) * sin + (y - pivot.y) * cos,
  });
  return {
    side: eye.side,
    upperLidPoints: eye.upperLidPoints.map(transformPoint),
    lowerLidPoints: eye.lowerLidPoints.map(transformPoint),
    irisCenter: transformPoint(eye.irisCenter),
    irisDiameterPixels: eye.irisDiameterPixels * transform.scale,
  };
}

/** Returns the bounds of the eyes and their lashes, in photo pixels. */
function getLashBounds(eyes: readonly Eye[]): Rect {
  const { outer, inner, top, bottom } = CROP_MARGINS_MM;
  const corners = eyes.flatMap((eye) => {
    const lids = getBounds([...eye.upperLidPoints, ...eye.lowerLidPoints]);
    const pixelsPerMm = getPixelsPerMm(eye);
    const [left, right] = getLidDirection(eye).x > 0 ? [inner, outer] : [outer, inner];
    return [
      { x: lids.x - left * pixelsPerMm, y: lids.y - top * pixelsPerMm },
      {
        x: lids.x + lids.width + right * pixelsPerMm,
        y: lids.y + lids.height + bottom * pixelsPerMm,
      },
    ];
  });
  return getBounds(corners);
}

/**
 * Returns the smallest rectangle of aspectRatio (width over height) that shows the eyes with their
 * lashes, moved inside the photo. It exceeds the photo only where the lids would not fit otherwise.
 */
export function getEyeCrop(eyes: readonly Eye[], photoSize: Size, aspectRatio: number): Rect {
  const getEnclosingWidth = (rect: Rect) => expandToAspectRatio(rect, aspectRatio).width;
  const bounds = getLashBounds(eyes);
  const lidBounds = getBounds(
    eyes.flatMap((eye) => [...eye.upperLidPoints, ...eye.lowerLidPoints]),
  );
  const maximumWidth = Math.min(photoSize.width, photoSize.height * aspectRatio);
  const minimumWidth = Math.max(
    getEnclosingWidth(lidBounds),
    Math.min(lidBounds.width * MINIMUM_CROP_SCALE, photoSize.width),
  );
  const width = Math.max(Math.min(getEnclosingWidth(bounds), maximumWidth), minimumWidth);
  const height = width / aspectRatio;
  const center = getCenter(bounds);
  const getStart = (middle: number, length: number, photoLength: number) =>
    length > photoLength
      ? (photoLength - length) / 2
      : clamp(middle - length / 2, 0, photoLength - length);
  return {
    x: getStart(center.x, width, photoSize.width),
    y: getStart(center.y, height, photoSize.height),
    width,
    height,
  };
}
