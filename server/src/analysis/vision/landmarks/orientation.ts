import { mapToFrame, type Point } from '../geometry';
import { createLumaSampler, toLogLuma } from '../lumaSampler';
import type { Photo } from '../photo';
import { getMean } from '../statistics';
import { type EyeLandmarks, getEyeFrame } from './eyeLandmarks';
import { getMeanSpread } from './searchResult';

/** An upside-down eye does not fit this well. */
const UPRIGHT_SPREAD = 0.024;
const MIN_LASH_CONTRAST = 0.2;
const PATCH_SIZE_PIXELS = 40;
/** Distances outside the lid margin, in eye widths. */
const LASH_OFFSETS = [0.02, 0.05];

/** How much darker the upper lash line is than the lower, in log luma. */
function getLashContrast(photo: Photo, eye: EyeLandmarks): number {
  const frame = getEyeFrame(eye);
  const sampleLuma = createLumaSampler(photo, eye, PATCH_SIZE_PIXELS);
  const getLashLogLuma = (lid: Point[], direction: 1 | -1) => {
    const points = lid.slice(1, -1).map((point) => mapToFrame(frame, point));
    const lumas = points.flatMap(({ x, y }) =>
      LASH_OFFSETS.map((offset) => sampleLuma({ x, y: y + direction * offset })),
    );
    return toLogLuma(getMean(lumas));
  };
  return getLashLogLuma(eye.lowerLid, -1) - getLashLogLuma(eye.upperLid, 1);
}

/** The networks also fit an upside-down face or eye, with the two lids exchanged. */
export function isClearlyUpright(photo: Photo, eyes: EyeLandmarks[]): boolean {
  return (
    getMeanSpread(eyes) <= UPRIGHT_SPREAD ||
    getMean(eyes.map((eye) => getLashContrast(photo, eye))) >= MIN_LASH_CONTRAST
  );
}
