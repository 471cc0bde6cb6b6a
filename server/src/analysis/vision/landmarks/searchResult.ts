import { getMean } from '../statistics';
import type { EyeLandmarks } from './eyeLandmarks';
import type { FaceMesh } from './faceMesh';

export interface SearchResult {
  /** The open eyes: none, one or two. */
  eyes: EyeLandmarks[];
  /** Only for a close-up of one eye: the same eye, fitted as the wearer's other side. */
  swappedEye?: EyeLandmarks;
  /** Absent for a close-up. */
  mesh?: FaceMesh;
  /** The face detector's output; absent when the eyes were found without it. */
  faceProbability?: number;
}

export function getMeanSpread(eyes: EyeLandmarks[]): number {
  return getMean(eyes.map((eye) => eye.contourSpread));
}
