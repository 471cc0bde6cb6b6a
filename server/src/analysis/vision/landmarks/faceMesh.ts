import type { EyeSide } from '../../../types/api.generated';
import {
  composeFrames,
  createFrame,
  type Frame,
  getDirectionRadians,
  mapToFrame,
} from '../geometry';
import { isInsidePhoto, type Photo } from '../photo';
import { mirrorPlanes, normalizeExposure } from '../planes';
import { interpolateRegion } from '../regionSampling';
import { getMean } from '../statistics';
import { getOtherSide } from './eyeLandmarks';
import { createLandmarkDecoder, type Landmark, MESH_INPUT_SIZE, type Networks } from './networks';

/** Indices into MediaPipe's 468-point mesh. A point on the midline is in both halves. */
const MESH_INDICES = {
  foreheadTop: { right: 10, left: 10 },
  noseBase: { right: 2, left: 2 },
  upperLip: { right: 13, left: 13 },
  lowerLip: { right: 14, left: 14 },
  chin: { right: 152, left: 152 },
  mouthCorner: { right: 61, left: 291 },
  faceEdge: { right: 234, left: 454 },
  outerCorner: { right: 33, left: 263 },
  innerCorner: { right: 133, left: 362 },
  upperLid: { right: 159, left: 386 },
  lowerLid: { right: 145, left: 374 },
  outerLowerBrow: { right: 52, left: 282 },
  innerLowerBrow: { right: 65, left: 295 },
  browRidge: { right: 66, left: 296 },
};

export type MeshPointName = keyof typeof MESH_INDICES;
export type HalfFace = Record<MeshPointName, Landmark>;
/** The halves are named from the wearer's view. */
export type FaceMesh = Record<EyeSide, HalfFace>;

const POINT_NAMES = Object.keys(MESH_INDICES) as MeshPointName[];
const REGION_SIZE = 1.5;
const REGION = createFrame({ x: 0, y: 0 }, REGION_SIZE, 0);
const MIRRORED_REGION = { ...REGION, xAxis: { x: -REGION_SIZE, y: 0 } };
const MIN_FACE_PROBABILITY = 0.5;

export function averageLandmarks(landmarks: Landmark[]): Landmark {
  const getAxisMean = (axis: keyof Landmark) => getMean(landmarks.map((point) => point[axis]));
  return { x: getAxisMean('x'), y: getAxisMean('y'), z: getAxisMean('z') };
}

/** Returns the square around `landmarks`, turned by `rollRadians`. */
function getBoundingBox(landmarks: Landmark[], rollRadians: number): Frame {
  const levelFrame = createFrame({ x: 0, y: 0 }, 1, rollRadians);
  const points = landmarks.map((landmark) => mapToFrame(levelFrame, landmark));
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  const center = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
  return composeFrames(levelFrame, createFrame(center, Math.max(maxX - minX, maxY - minY), 0));
}

function createMesh(getLandmark: (name: MeshPointName, side: EyeSide) => Landmark): FaceMesh {
  const createHalfFace = (side: EyeSide) =>
    Object.fromEntries(POINT_NAMES.map((name) => [name, getLandmark(name, side)])) as HalfFace;
  return { right: createHalfFace('right'), left: createHalfFace('left') };
}

function decodeMesh(values: Float32Array, region: Frame): FaceMesh {
  const decodeLandmark = createLandmarkDecoder(values, region, MESH_INPUT_SIZE);
  return createMesh((name, side) => decodeLandmark(MESH_INDICES[name][side]));
}

function sampleFace(photo: Photo, region: Frame): Float32Array {
  return normalizeExposure(interpolateRegion(photo, region, MESH_INPUT_SIZE));
}

async function estimateMesh(networks: Networks, photo: Photo, box: Frame): Promise<FaceMesh> {
  const region = composeFrames(box, REGION);
  const [output] = await networks.runMesh([sampleFace(photo, region)]);
  return decodeMesh(output!.landmarks, region);
}

/** The network is not symmetric, so this is its mean over the face and the mirrored face. */
async function predictSymmetricMesh(networks: Networks, photo: Photo, box: Frame) {
  const region = composeFrames(box, REGION);
  const planes = sampleFace(photo, region);
  const outputs = await networks.runMesh([planes, mirrorPlanes(planes, MESH_INPUT_SIZE)]);
  const direct = decodeMesh(outputs[0]!.landmarks, region);
  const mirrored = decodeMesh(outputs[1]!.landmarks, composeFrames(box, MIRRORED_REGION));
  return {
    mesh: createMesh((name, side) =>
      averageLandmarks([direct[side][name], mirrored[getOtherSide(side)][name]]),
    ),
    probability: getMean(outputs.map(({ probability }) => probability[0]!)),
  };
}

/** Resolves to null when `box` holds no face, or when the mouth is cut off. */
export async function fitFaceMesh(
  networks: Networks,
  photo: Photo,
  box: Frame,
): Promise<FaceMesh | null> {
  const { right, left } = await estimateMesh(networks, photo, box);
  if (!isInsidePhoto(photo, right.upperLip)) return null;

  const meshBox = getBoundingBox(
    [...Object.values(right), ...Object.values(left)],
    getDirectionRadians(right.outerCorner, left.outerCorner),
  );
  const { mesh, probability } = await predictSymmetricMesh(networks, photo, meshBox);
  return probability >= MIN_FACE_PROBABILITY ? mesh : null;
}
