import type { EyeSide } from '../../../types/api.generated';
import { createFrame } from '../geometry';
import type { Photo } from '../photo';
import { findMaximum, getSum } from '../statistics';
import {
  averagePredictions,
  CROPS,
  type EyeLandmarks,
  getEyeRegion,
  predictCrops,
} from './eyeLandmarks';
import { isOpenEye } from './eyeValidity';
import { detectFaces } from './faceDetector';
import { type FaceMesh, fitFaceMesh, getMeshEyeCorners } from './faceMesh';
import type { Networks } from './networks';

export interface Face {
  mesh: FaceMesh;
  /** The open eyes only. */
  eyes: EyeLandmarks[];
  isConfident: boolean;
}

const SEARCH_VIEWS = [
  { angleDegrees: 0, padding: 1 },
  { angleDegrees: 180, padding: 1 },
  { angleDegrees: 90, padding: 1 },
  { angleDegrees: 270, padding: 1 },
  // The detector misses a face that fills the photo.
  { angleDegrees: 0, padding: 2 },
];
const REGION_SIZE_IN_MESH_EYE_WIDTHS = 2.3;
const CONFIDENT_DETECTOR_PROBABILITY = 0.8;
const CONFIDENT_MESH_PROBABILITY = 0.9;
const MISSING_EYE_SPREAD = 0.06;

async function fitEye(networks: Networks, photo: Photo, mesh: FaceMesh, side: EyeSide) {
  const region = getEyeRegion(getMeshEyeCorners(mesh, side), REGION_SIZE_IN_MESH_EYE_WIDTHS);
  return averagePredictions(side, await predictCrops(networks, photo, region, CROPS));
}

function getTotalSpread({ eyes }: Face): number {
  return getSum(eyes.map((eye) => eye.contourSpread)) + (2 - eyes.length) * MISSING_EYE_SPREAD;
}

/** Finds the largest face, at any rotation. */
export async function findFace(networks: Networks, photo: Photo): Promise<Face | undefined> {
  const center = { x: photo.width / 2, y: photo.height / 2 };
  const faces: Face[] = [];
  for (const { angleDegrees, padding } of SEARCH_VIEWS) {
    const size = Math.max(photo.width, photo.height) * padding;
    const view = createFrame(center, size, (angleDegrees * Math.PI) / 180);
    const [detection] = await detectFaces(networks, photo, view);
    const mesh = detection && (await fitFaceMesh(networks, photo, detection.box));
    if (!mesh) continue;

    const eyes = [
      await fitEye(networks, photo, mesh, 'right'),
      await fitEye(networks, photo, mesh, 'left'),
    ].filter((eye) => isOpenEye(photo, eye));
    const isConfident =
      detection.probability >= CONFIDENT_DETECTOR_PROBABILITY &&
      mesh.probability >= CONFIDENT_MESH_PROBABILITY;
    faces.push({ mesh, eyes, isConfident });
    if (isConfident) break;
  }
  return findMaximum(faces, (face) => -getTotalSpread(face));
}
