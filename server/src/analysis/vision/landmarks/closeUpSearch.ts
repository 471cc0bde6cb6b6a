import type { EyeSide } from '../../../types/api.generated';
import { getDistance, mapToPhoto } from '../geometry';
import type { Photo } from '../photo';
import { findMaximum } from '../statistics';
import {
  averagePredictions,
  CROPS,
  type EyeCorners,
  type EyeLandmarks,
  getEyeFrame,
  getEyeRegion,
  getEyeWidth,
  predictCrops,
} from './eyeLandmarks';
import { isOpenEye } from './eyeValidity';
import type { Networks } from './networks';

/** Where an eye may be, in fractions of the photo's width. */
const SEEDS = [
  { centerX: 0.5, eyeWidth: 0.42 },
  { centerX: 0.27, eyeWidth: 0.22 },
  { centerX: 0.73, eyeWidth: 0.22 },
  { centerX: 0.5, eyeWidth: 0.65 },
];
const REGION_SIZE_IN_EYE_WIDTHS = 2.5;
const MAX_ITERATION_COUNT = 5;
const CONVERGED_MOVEMENT = 0.06;
const EYE_DISTANCE_IN_EYE_WIDTHS = 2.3;

function swapSide({ side, outerCorner, innerCorner }: EyeCorners): EyeCorners {
  return {
    side: side === 'right' ? 'left' : 'right',
    outerCorner: innerCorner,
    innerCorner: outerCorner,
  };
}

function getOtherEyeCorners(eye: EyeCorners): EyeCorners {
  const frame = getEyeFrame(eye);
  return swapSide({
    side: eye.side,
    outerCorner: mapToPhoto(frame, { x: EYE_DISTANCE_IN_EYE_WIDTHS, y: 0 }),
    innerCorner: mapToPhoto(frame, { x: EYE_DISTANCE_IN_EYE_WIDTHS + 1, y: 0 }),
  });
}

/** Crops again from the network's own corners until they stop moving. */
async function trackEye(networks: Networks, photo: Photo, seed: EyeCorners) {
  let corners = seed;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const region = getEyeRegion(corners, REGION_SIZE_IN_EYE_WIDTHS);
    const next = averagePredictions(
      seed.side,
      await predictCrops(networks, photo, region, CROPS.slice(0, 1)),
    );
    const movement = Math.max(
      getDistance(next.outerCorner, corners.outerCorner),
      getDistance(next.innerCorner, corners.innerCorner),
    );
    corners = next;
    if (movement < CONVERGED_MOVEMENT * getEyeWidth(next)) break;
  }
  const region = getEyeRegion(corners, REGION_SIZE_IN_EYE_WIDTHS);
  const eye = averagePredictions(seed.side, await predictCrops(networks, photo, region, CROPS));
  return isOpenEye(photo, eye) ? eye : undefined;
}

/** Finds one or two eyes in a photo without a whole face. */
export async function findCloseUpEyes(
  networks: Networks,
  photo: Photo,
  eyeSide?: EyeSide,
): Promise<EyeLandmarks[]> {
  for (const { centerX, eyeWidth } of SEEDS) {
    const getCorner = (offset: number) => ({
      x: (centerX + offset * eyeWidth) * photo.width,
      y: photo.height / 2,
    });
    const seed = {
      side: 'right',
      outerCorner: getCorner(-0.5),
      innerCorner: getCorner(0.5),
    } as const;
    const firstEye = await trackEye(networks, photo, seed);
    if (!firstEye) continue;

    const swappedEye = await trackEye(networks, photo, swapSide(firstEye));
    const candidates = swappedEye ? [firstEye, swappedEye] : [firstEye];
    for (const eye of candidates) {
      const otherEye = await trackEye(networks, photo, getOtherEyeCorners(eye));
      if (otherEye) return [eye, otherEye];
    }
    const requestedEye = candidates.find(({ side }) => side === eyeSide);
    return [requestedEye ?? findMaximum(candidates, (eye) => -eye.contourSpread)!];
  }
  return [];
}
