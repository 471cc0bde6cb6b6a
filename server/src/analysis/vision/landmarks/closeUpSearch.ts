import type { EyeSide } from '../../../types/api.generated';
import { createFrame, getDistance, mapToPhoto } from '../geometry';
import { isInsidePhoto, type Photo } from '../photo';
import { findMaximum } from '../statistics';
import {
  CROPS,
  type EyeCorners,
  type EyeLandmarks,
  getEyeFrame,
  fitEyeLandmarks,
  getEyeWidth,
} from './eyeLandmarks';
import { hasDarkIris, isFeatureless, isOpenEye } from './eyeValidity';
import type { Networks } from './networks';
import { getMeanSpread, type SearchResult } from './searchResult';

/** Where a right eye's corners may be, in photo widths from the photo's centre. */
const SEEDS = [
  { outerX: -0.21, innerX: 0.21 },
  { outerX: -0.34, innerX: -0.12 },
  { outerX: 0.12, innerX: 0.34 },
  { outerX: -0.33, innerX: 0.33 },
];
/** A turned close-up is rare, so only the seeds for a well-framed one are tried. */
const TURNED_SEED_COUNT = 2;
const MAX_ITERATION_COUNT = 5;
const CONVERGED_MOVEMENT = 0.06;
/** In eye widths. The second is for narrow eyes, whose contour the network draws too short. */
const EYE_DISTANCES = [2.3, 3];
/** Without a face around it, a nostril or an ear can pass the check for an eye of a face. */
const MAX_SPREAD = 0.036;

function swapSide({ side, outerCorner, innerCorner }: EyeCorners): EyeCorners {
  return {
    side: side === 'right' ? 'left' : 'right',
    outerCorner: innerCorner,
    innerCorner: outerCorner,
  };
}

function estimateOtherEye(eye: EyeCorners, distance: number): EyeCorners {
  const frame = getEyeFrame(eye);
  return swapSide({
    side: eye.side,
    outerCorner: mapToPhoto(frame, { x: distance, y: 0 }),
    innerCorner: mapToPhoto(frame, { x: distance + 1, y: 0 }),
  });
}

/** Crops again from the network's own corners until they stop moving, then checks the result. */
async function trackEye(networks: Networks, photo: Photo, seed: EyeCorners) {
  if (isFeatureless(photo, seed)) return undefined;
  let corners = seed;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const estimate = await fitEyeLandmarks(networks, photo, corners, CROPS.slice(0, 1));
    const movement = Math.max(
      getDistance(estimate.outerCorner, corners.outerCorner),
      getDistance(estimate.innerCorner, corners.innerCorner),
    );
    const hasConverged = movement < CONVERGED_MOVEMENT * getEyeWidth(estimate);
    if ((iteration > 0 || hasConverged) && !hasDarkIris(photo, estimate)) return undefined;
    corners = estimate;
    if (hasConverged) break;
  }
  const eye = await fitEyeLandmarks(networks, photo, corners);
  return isOpenEye(photo, eye) ? eye : undefined;
}

async function trackOtherEye(networks: Networks, photo: Photo, eye: EyeLandmarks) {
  for (const distance of EYE_DISTANCES) {
    const seed = estimateOtherEye(eye, distance);
    const otherEye =
      isInsidePhoto(photo, seed.innerCorner) && (await trackEye(networks, photo, seed));
    if (otherEye) return otherEye;
  }
  return undefined;
}

/** `eye` was fitted as a right eye. A second eye, `eyeSide` or the better fit decides its side. */
async function resolveEyes(networks: Networks, photo: Photo, eye: EyeLandmarks, eyeSide?: EyeSide) {
  const leftEye = await trackOtherEye(networks, photo, eye);
  if (leftEye) return [eye, leftEye];

  const swappedEye = await trackEye(networks, photo, swapSide(eye));
  const rightEye = swappedEye && (await trackOtherEye(networks, photo, swappedEye));
  if (rightEye) return [rightEye, swappedEye];

  const fits = swappedEye ? [eye, swappedEye] : [eye];
  const requestedFit = fits.find(({ side }) => side === eyeSide);
  return [requestedFit ?? findMaximum(fits, (fit) => -fit.contourSpread)!];
}

/** Finds one or two eyes, with a roll near `angleRadians`, in a photo without a whole face. */
export async function searchCloseUp(
  networks: Networks,
  photo: Photo,
  angleRadians: number,
  eyeSide?: EyeSide,
): Promise<SearchResult | undefined> {
  const viewWidth = Math.abs(Math.cos(angleRadians)) > 0.5 ? photo.width : photo.height;
  const view = createFrame({ x: photo.width / 2, y: photo.height / 2 }, viewWidth, angleRadians);
  for (const { outerX, innerX } of angleRadians === 0 ? SEEDS : SEEDS.slice(0, TURNED_SEED_COUNT)) {
    const eye = await trackEye(networks, photo, {
      side: 'right',
      outerCorner: mapToPhoto(view, { x: outerX, y: 0 }),
      innerCorner: mapToPhoto(view, { x: innerX, y: 0 }),
    });
    if (!eye) continue;
    const eyes = await resolveEyes(networks, photo, eye, eyeSide);
    if (getMeanSpread(eyes) <= MAX_SPREAD) return { eyes };
  }
  return undefined;
}
