import type { EyeSide } from '../../../types/api.generated';
import type { EyeLandmarks } from '../landmarks/eyeLandmarks';
import type { SearchResult } from '../landmarks/searchResult';
import type { Photo } from '../photo';
import { findMaximum } from '../statistics';
import { measureEye } from './photoFeatures';
import { type LidModel, predictLidProbability } from './traitModels';

/**
 * Chooses between the two fits of a close-up of one eye. Without `requestedSide`, the fit whose lid
 * texture runs most clearly from an outer to an inner corner wins.
 */
export function resolveEyeSide(
  photo: Photo,
  found: SearchResult,
  directionModel: LidModel,
  requestedSide?: EyeSide,
): SearchResult {
  if (!found.swappedEye) return found;
  const fits = [...found.eyes, found.swappedEye];
  const scoreDirection = (fit: EyeLandmarks) =>
    predictLidProbability(directionModel, measureEye(photo, fit).texture);
  const eye = fits.find(({ side }) => side === requestedSide) ?? findMaximum(fits, scoreDirection)!;
  return { eyes: [eye] };
}
