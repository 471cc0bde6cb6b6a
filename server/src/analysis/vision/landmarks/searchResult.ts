import { getMean } from '../statistics';
import type { EyeLandmarks } from './eyeLandmarks';
import type { FaceDetection } from './faceDetector';
import type { FaceMesh } from './faceMesh';

export interface SearchResult {
  /** The open eyes: none, one or two. */
  eyes: EyeLandmarks[];
  /** Only for a close-up of one eye: the same eye, fitted as the wearer's other side. */
  swappedEye?: EyeLandmarks;
  /** Absent for a close-up. */
  mesh?: FaceMesh;
  /** Absent when the eyes were found without the face detector. */
  detection?: FaceDetection;
}

export function getMeanSpread(eyes: EyeLandmarks[]): number {
  return getMean(eyes.map((eye) => eye.contourSpread));
}
