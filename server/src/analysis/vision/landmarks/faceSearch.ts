import type { EyeSide } from '../../../types/api.generated';
import { createFrame } from '../geometry';
import { isInsidePhoto, type Photo } from '../photo';
import {
  averagePredictions,
  CROPS,
  getEyeRegion,
  predictCrops,
  REGION_SIZE_IN_EYE_WIDTHS,
} from './eyeLandmarks';
import { isOpenEye, isOpenSecondEye } from './eyeValidity';
import { detectFaces } from './faceDetector';
import { type FaceMesh, fitFaceMesh } from './faceMesh';
import type { Networks } from './networks';
import type { SearchResult } from './searchResult';

const REGION_SIZE_IN_MESH_EYE_WIDTHS = 2.3;
const MAX_DETECTION_COUNT = 3;

/**
 * Crops around the mesh's corners, then around the corners that this gave. The second round makes
 * the result less dependent on the mesh. The spreads are those of the first round.
 */
async function fitEye(networks: Networks, photo: Photo, mesh: FaceMesh, side: EyeSide) {
  const meshRegion = getEyeRegion({ ...mesh[side], side }, REGION_SIZE_IN_MESH_EYE_WIDTHS);
  const firstPredictions = await predictCrops(networks, photo, meshRegion, CROPS);
  const first = averagePredictions(side, firstPredictions);
  const region = getEyeRegion(first, REGION_SIZE_IN_EYE_WIDTHS);
  const secondPredictions = await predictCrops(networks, photo, region, CROPS.slice(1));
  const refined = averagePredictions(side, [...firstPredictions, ...secondPredictions]);
  return { first, refined: { ...refined, contourSpread: first.contourSpread } };
}

async function fitOpenEyes(networks: Networks, photo: Photo, mesh: FaceMesh) {
  const fits = [
    await fitEye(networks, photo, mesh, 'right'),
    await fitEye(networks, photo, mesh, 'left'),
  ];
  const openEye = fits.find(({ first }) => isOpenEye(photo, first))?.first;
  if (!openEye) return [];
  return fits
    .filter(({ first }) => isOpenSecondEye(photo, first, openEye))
    .map(({ refined }) => refined);
}

/** Finds the largest face whose roll is near `angleRadians`. `padding` enlarges the view. */
export async function searchFace(
  networks: Networks,
  photo: Photo,
  angleRadians: number,
  padding = 1,
): Promise<SearchResult | undefined> {
  const center = { x: photo.width / 2, y: photo.height / 2 };
  const view = createFrame(center, Math.max(photo.width, photo.height) * padding, angleRadians);
  const detections = await detectFaces(networks, photo, view);
  for (const { box, probability } of detections.slice(0, MAX_DETECTION_COUNT)) {
    const mesh = await fitFaceMesh(networks, photo, box);
    if (!mesh) continue;

    const eyes = await fitOpenEyes(networks, photo, mesh);
    const isWholeFace = [mesh.right, mesh.left].every((half) =>
      isInsidePhoto(photo, half.outerCorner),
    );
    return {
      eyes,
      mesh: isWholeFace ? mesh : undefined,
      faceProbability: probability,
    };
  }
  return undefined;
}
