import type { EyeSide } from '../../../types/api.generated';
import {
  composeFrames,
  createFrame,
  type Frame,
  getDirectionRadians,
  mapToFrame,
} from '../geometry';
import { isInsidePhoto, type Photo, sampleRegion } from '../photo';
import { decodeLandmarks, type Landmark, MESH_INPUT_SIZE, type Networks } from './networks';

export interface FaceMesh {
  landmarks: Landmark[];
  probability: number;
}

/** Indices into MediaPipe's 468-point mesh. Sides are the wearer's. */
export const MESH_INDICES = {
  noseTip: 1,
  foreheadTop: 10,
  upperLipInner: 13,
  lowerLipInner: 14,
  chin: 152,
  right: { outerCorner: 33, innerCorner: 133, mouthCorner: 61, lowerBrow: [46, 53, 52, 65, 55] },
  left: {
    outerCorner: 263,
    innerCorner: 362,
    mouthCorner: 291,
    lowerBrow: [276, 283, 282, 295, 285],
  },
};

const REGION_SIZE_IN_FACE_SIZES = 1.5;
const MIN_FACE_PROBABILITY = 0.5;

export function getMeshEyeCorners({ landmarks }: FaceMesh, side: EyeSide) {
  const { outerCorner, innerCorner } = MESH_INDICES[side];
  return { side, outerCorner: landmarks[outerCorner]!, innerCorner: landmarks[innerCorner]! };
}

/** Returns the square around the mesh that is turned to the line through the eyes. */
export function getMeshBox(mesh: FaceMesh): Frame {
  const rollRadians = getDirectionRadians(
    getMeshEyeCorners(mesh, 'right').outerCorner,
    getMeshEyeCorners(mesh, 'left').outerCorner,
  );
  const levelFrame = createFrame({ x: 0, y: 0 }, 1, rollRadians);
  const points = mesh.landmarks.map((landmark) => mapToFrame(levelFrame, landmark));
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
  return composeFrames(levelFrame, createFrame(center, Math.max(right - left, bottom - top), 0));
}

async function predictMesh(networks: Networks, photo: Photo, box: Frame): Promise<FaceMesh> {
  const region = composeFrames(box, createFrame({ x: 0, y: 0 }, REGION_SIZE_IN_FACE_SIZES, 0));
  const output = await networks.runMesh(sampleRegion(photo, region, MESH_INPUT_SIZE, 2));
  return {
    landmarks: decodeLandmarks(output.landmarks, region, MESH_INPUT_SIZE),
    probability: output.probability[0]!,
  };
}

/** Resolves to null when `box` holds no face, or when the nose or mouth is cut off. */
export async function fitFaceMesh(
  networks: Networks,
  photo: Photo,
  box: Frame,
): Promise<FaceMesh | null> {
  const coarseMesh = await predictMesh(networks, photo, box);
  const mesh = await predictMesh(networks, photo, getMeshBox(coarseMesh));
  const isWholeFace = [MESH_INDICES.noseTip, MESH_INDICES.upperLipInner].every((index) =>
    isInsidePhoto(photo, mesh.landmarks[index]!),
  );
  return mesh.probability >= MIN_FACE_PROBABILITY && isWholeFace ? mesh : null;
}
