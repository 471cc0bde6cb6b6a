import type { EyeSide } from '../../../types/api.generated';
import type { Photo } from '../photo';
import { findCloseUpEyes } from './closeUpSearch';
import type { EyeLandmarks } from './eyeLandmarks';
import type { FaceMesh } from './faceMesh';
import { findFace } from './faceSearch';
import type { Networks } from './networks';

export interface FoundEyes {
  /** One or two open eyes. */
  eyes: EyeLandmarks[];
  /** Absent for a close-up. */
  mesh?: FaceMesh;
}

export async function findEyes(
  networks: Networks,
  photo: Photo,
  eyeSide?: EyeSide,
): Promise<FoundEyes | null> {
  const face = await findFace(networks, photo);
  if (face?.isConfident || face?.eyes.length === 2) return face.eyes.length > 0 ? face : null;

  const eyes = await findCloseUpEyes(networks, photo, eyeSide);
  if (face && face.eyes.length > 0 && face.eyes.length >= eyes.length) return face;
  return eyes.length > 0 ? { eyes } : null;
}
