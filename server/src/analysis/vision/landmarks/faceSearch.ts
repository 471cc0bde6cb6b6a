import type { EyeSide } from '../../../types/api.generated';
import { createFrame, getFrameSize } from '../geometry';
import { isInsidePhoto, type Photo } from '../photo';
import {
  estimateEyeLandmarks,
  fitEyeLandmarks,
  getEyeWidth,
  REGION_SIZE_IN_EYE_WIDTHS,
} from './eyeLandmarks';
import { isOpenEye, selectOpenEyes } from './eyeValidity';
import { detectFaces } from './faceDetector';
import { type FaceMesh, fitFaceMesh } from './faceMesh';
import type { Networks } from './networks';
import type { SearchResult } from './searchResult';

const MAX_DETECTION_COUNT = 3;

/**
 * The mesh's corners vary between copies of one photo, so a first crop corrects their position and
 * angle. The region keeps the mesh's scale, because the iris network draws a narrow eye too short.
 */
async function fitEye(networks: Networks, photo: Photo, mesh: FaceMesh, side: EyeSide) {
  const meshCorners = { ...mesh[side], side };
  const regionSize = REGION_SIZE_IN_EYE_WIDTHS * getEyeWidth(meshCorners);
  const estimate = await estimateEyeLandmarks(networks, photo, meshCorners, regionSize);
  return fitEyeLandmarks(networks, photo, estimate, regionSize);
}

/** Finds the largest face whose roll is near `angleRadians`. */
export async function searchFace(
  networks: Networks,
  photo: Photo,
  angleRadians: number,
  minSizePixels = 0,
): Promise<SearchResult | undefined> {
  const center = { x: photo.width / 2, y: photo.height / 2 };
  const view = createFrame(center, Math.max(photo.width, photo.height), angleRadians);
  const detections = await detectFaces(networks, photo, view);
  const candidates = detections.filter(({ box }) => getFrameSize(box) >= minSizePixels);
  for (const detection of candidates.slice(0, MAX_DETECTION_COUNT)) {
    const mesh = await fitFaceMesh(networks, photo, detection.box);
    if (!mesh) continue;

    const fits = [
      await fitEye(networks, photo, mesh, 'right'),
      await fitEye(networks, photo, mesh, 'left'),
    ];
    const isWholeFace = [mesh.right, mesh.left].every((half) =>
      isInsidePhoto(photo, half.outerCorner),
    );
    return {
      eyes: selectOpenEyes(photo, fits, isOpenEye),
      mesh: isWholeFace ? mesh : undefined,
      detection,
    };
  }
  return undefined;
}
