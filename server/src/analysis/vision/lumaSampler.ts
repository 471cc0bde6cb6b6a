import { composeFrames, createFrame, type Point } from './geometry';
import { type EyeCorners, getEyeFrame } from './landmarks/eyeLandmarks';
import type { Photo } from './photo';
import { sampleRegion } from './regionSampling';
import { clampValue } from './statistics';

/** Returns luma from 0 to 255 at a point in the eye's frame. */
export type LumaSampler = (point: Point) => number;

const PATCH_CENTER = { x: 0.5, y: 0.2 };
const PATCH_SIZE_IN_EYE_WIDTHS = 1.2;

/** Resamples an eye and its lid to `sizePixels` squared, whatever their size in the photo. */
export function createLumaSampler(photo: Photo, eye: EyeCorners, sizePixels: number): LumaSampler {
  const region = composeFrames(
    getEyeFrame(eye),
    createFrame(PATCH_CENTER, PATCH_SIZE_IN_EYE_WIDTHS, 0),
  );
  const planes = sampleRegion(photo, region, sizePixels);
  const planeLength = sizePixels ** 2;
  const lumas = new Float32Array(planeLength);
  for (let index = 0; index < planeLength; index += 1) {
    const red = planes[index]!;
    const green = planes[planeLength + index]!;
    const blue = planes[2 * planeLength + index]!;
    lumas[index] = 255 * (0.299 * red + 0.587 * green + 0.114 * blue);
  }
  const toPatchPixels = (offset: number) =>
    clampValue((offset / PATCH_SIZE_IN_EYE_WIDTHS + 0.5) * sizePixels - 0.5, 0, sizePixels - 2);

  return (point) => {
    const x = toPatchPixels(point.x - PATCH_CENTER.x);
    const y = toPatchPixels(point.y - PATCH_CENTER.y);
    const column = Math.floor(x);
    const row = Math.floor(y);
    const near = row * sizePixels + column;
    const far = near + sizePixels;
    const nearLuma = lumas[near]! + (lumas[near + 1]! - lumas[near]!) * (x - column);
    const farLuma = lumas[far]! + (lumas[far + 1]! - lumas[far]!) * (x - column);
    return nearLuma + (farLuma - nearLuma) * (y - row);
  };
}

/** Differences of this value do not depend on exposure. The offset limits noise in shadows. */
export function toLogLuma(luma: number): number {
  return Math.log(luma + 8);
}
