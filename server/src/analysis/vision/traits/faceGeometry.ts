import { toDegrees } from '../geometry';
import { averageLandmarks, type FaceMesh, type MeshPointName } from '../landmarks/faceMesh';
import type { Landmark } from '../landmarks/networks';

/** Lengths are in the head's own axes, relative to the distance between the outer eye corners. */
export interface FaceGeometry {
  yawDegrees: number;
  /** Grows as the chin lifts. A level head does not give 0. */
  pitchDegrees: number;
  /** How far the brow ridge is in front of the eye. */
  browProjection: number;
  mouth: MouthShape;
}

export const MOUTH_FEATURE_NAMES = ['width', 'cornerLift', 'cornerHeight', 'opening'] as const;
export type MouthShape = Record<(typeof MOUTH_FEATURE_NAMES)[number], number>;

function subtractVectors(first: Landmark, second: Landmark): Landmark {
  return { x: first.x - second.x, y: first.y - second.y, z: first.z - second.z };
}

function scaleVector({ x, y, z }: Landmark, factor: number): Landmark {
  return { x: x * factor, y: y * factor, z: z * factor };
}

function getLength({ x, y, z }: Landmark): number {
  return Math.hypot(x, y, z);
}

function normalizeVector(vector: Landmark): Landmark {
  return scaleVector(vector, 1 / getLength(vector));
}

function projectVector(vector: Landmark, axis: Landmark): number {
  return vector.x * axis.x + vector.y * axis.y + vector.z * axis.z;
}

function getCrossProduct(first: Landmark, second: Landmark): Landmark {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

export function measureFaceGeometry({ right, left }: FaceMesh): FaceGeometry {
  const getSpan = (name: MeshPointName) => subtractVectors(left[name], right[name]);
  const getMidpoint = (name: MeshPointName) => averageLandmarks([left[name], right[name]]);

  const sideAxis = normalizeVector(averageLandmarks([getSpan('outerCorner'), getSpan('faceEdge')]));
  const midline = subtractVectors(getMidpoint('foreheadTop'), getMidpoint('noseBase'));
  const forwardAxis = normalizeVector(getCrossProduct(sideAxis, midline));
  const upAxis = getCrossProduct(forwardAxis, sideAxis);
  const faceSize = getLength(getSpan('outerCorner'));
  const getOffset = (name: MeshPointName, originName: MeshPointName, axis: Landmark) =>
    projectVector(subtractVectors(getMidpoint(name), getMidpoint(originName)), axis) / faceSize;

  return {
    yawDegrees: Math.abs(toDegrees(Math.asin(sideAxis.z))),
    pitchDegrees: toDegrees(Math.asin(upAxis.z)),
    browProjection:
      (getOffset('browRidge', 'upperLid', forwardAxis) +
        getOffset('browRidge', 'lowerLid', forwardAxis)) /
      2,
    mouth: {
      width: getLength(getSpan('mouthCorner')) / faceSize,
      cornerLift: getOffset('mouthCorner', 'upperLip', upAxis),
      cornerHeight: getOffset('mouthCorner', 'noseBase', upAxis),
      opening: getOffset('upperLip', 'lowerLip', upAxis),
    },
  };
}
