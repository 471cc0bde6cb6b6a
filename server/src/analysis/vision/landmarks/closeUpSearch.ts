import { createFrame, getDistance, mapToPhoto } from '../geometry';
import { isInsidePhoto, type Photo } from '../photo';
import {
  estimateEyeLandmarks,
  type EyeCorners,
  type EyeLandmarks,
  fitEyeLandmarks,
  getEyeFrame,
  getEyeWidth,
  getOtherSide,
  REGION_SIZE_IN_EYE_WIDTHS,
} from './eyeLandmarks';
import {
  isFeatureless,
  isOpenCloseUpEye,
  measureScleraContrast,
  selectOpenEyes,
} from './eyeValidity';
import type { Networks } from './networks';
import type { SearchResult } from './searchResult';

/** Where an eye's corners may be, in photo widths from the photo's centre. */
const SEEDS = [
  { side: 'right', outerX: -0.18, innerX: 0.18 },
  { side: 'right', outerX: -0.33, innerX: -0.13 },
  { side: 'left', outerX: 0.24, innerX: -0.24 },
  { side: 'left', outerX: 0.33, innerX: 0.13 },
] as const;
/** A turned close-up is rare, so only the first seeds are tried. */
const TURNED_SEED_COUNT = 2;
/** In a region of the usual size, the network's contour shrinks with each iteration. */
const TRACKING_REGION_SIZE_IN_EYE_WIDTHS = 3;
const MAX_ITERATION_COUNT = 4;
/** In eye widths. */
const CONVERGED_MOVEMENT = 0.1;
/** Tracking stops early where the supposed iris is not darker than its surroundings. */
const MIN_TRACKING_CONTRAST = 0.1;
/** An eye that is fitted as the wrong side stays below this spread. */
const MAX_CANDIDATE_SPREAD = 0.075;
/** From one outer corner to the other eye's inner corner, in eye widths. */
const EYE_DISTANCES = [2.3, 3];
/** In photo widths. A smaller eye would have the other eye beside it; a nostril does not. */
const MIN_SINGLE_EYE_WIDTH = 0.25;

function swapSide({ side, outerCorner, innerCorner }: EyeCorners): EyeCorners {
  return { side: getOtherSide(side), outerCorner: innerCorner, innerCorner: outerCorner };
}

function fitEye(networks: Networks, photo: Photo, corners: EyeCorners) {
  const regionSize = REGION_SIZE_IN_EYE_WIDTHS * getEyeWidth(corners);
  return fitEyeLandmarks(networks, photo, corners, regionSize);
}

/** Crops again from the network's own corners until they stop moving, which they do on an eye. */
async function trackCorners(networks: Networks, photo: Photo, seed: EyeCorners) {
  if (isFeatureless(photo, seed)) return undefined;
  let corners = seed;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const regionSize = TRACKING_REGION_SIZE_IN_EYE_WIDTHS * getEyeWidth(corners);
    const estimate = await estimateEyeLandmarks(networks, photo, corners, regionSize);
    const movement = Math.max(
      getDistance(estimate.outerCorner, corners.outerCorner),
      getDistance(estimate.innerCorner, corners.innerCorner),
    );
    const hasConverged = movement < CONVERGED_MOVEMENT * getEyeWidth(estimate);
    const isNearTarget = iteration > 0 || hasConverged;
    if (isNearTarget && measureScleraContrast(photo, estimate) < MIN_TRACKING_CONTRAST)
      return undefined;
    if (hasConverged) return estimate;
    corners = estimate;
  }
  return undefined;
}

/** Searches beyond the inner corner of `eye`, and resolves to both eyes if both are open. */
async function findPair(networks: Networks, photo: Photo, eye: EyeLandmarks) {
  const frame = getEyeFrame(eye);
  for (const distance of EYE_DISTANCES) {
    const seed = {
      side: getOtherSide(eye.side),
      innerCorner: mapToPhoto(frame, { x: distance, y: 0 }),
      outerCorner: mapToPhoto(frame, { x: distance + 1, y: 0 }),
    };
    const corners =
      isInsidePhoto(photo, seed.innerCorner) && (await trackCorners(networks, photo, seed));
    if (!corners) continue;
    const candidates = [eye, await fitEye(networks, photo, corners)];
    const eyes = selectOpenEyes(photo, candidates, isOpenCloseUpEye);
    if (eyes.length === 2) return { eyes };
  }
  return undefined;
}

/** The network also fits an eye as the wrong side, so `corners` are tried as each side. */
async function fitCloseUp(
  networks: Networks,
  photo: Photo,
  corners: EyeCorners,
  viewWidth: number,
): Promise<SearchResult | undefined> {
  const first = await fitEye(networks, photo, corners);
  if (first.contourSpread > MAX_CANDIDATE_SPREAD) return undefined;
  const firstPair = await findPair(networks, photo, first);
  if (firstPair) return firstPair;

  const second = await fitEye(networks, photo, swapSide(corners));
  const secondPair = await findPair(networks, photo, second);
  if (secondPair) return secondPair;

  const [eye, swappedEye] =
    first.contourSpread <= second.contourSpread ? [first, second] : [second, first];
  const isLarge = getEyeWidth(eye) >= MIN_SINGLE_EYE_WIDTH * viewWidth;
  return isLarge && isOpenCloseUpEye(photo, eye) ? { eyes: [eye], swappedEye } : undefined;
}

/** Finds one or two eyes, with a roll near `angleRadians`, in a photo without a whole face. */
export async function searchCloseUp(
  networks: Networks,
  photo: Photo,
  angleRadians: number,
): Promise<SearchResult | undefined> {
  const viewWidth = Math.abs(Math.cos(angleRadians)) > 0.5 ? photo.width : photo.height;
  const view = createFrame({ x: photo.width / 2, y: photo.height / 2 }, viewWidth, angleRadians);
  const seeds = angleRadians === 0 ? SEEDS : SEEDS.slice(0, TURNED_SEED_COUNT);

  for (const { side, outerX, innerX } of seeds) {
    const corners = await trackCorners(networks, photo, {
      side,
      outerCorner: mapToPhoto(view, { x: outerX, y: 0 }),
      innerCorner: mapToPhoto(view, { x: innerX, y: 0 }),
    });
    const result = corners && (await fitCloseUp(networks, photo, corners, viewWidth));
    if (result) return result;
  }
  return undefined;
}
