import type { EyeSide } from '../../../types/api.generated';
import type { EyeLandmarks } from '../landmarks/eyeLandmarks';
import type { SearchResult } from '../landmarks/searchResult';
import type { Photo } from '../photo';
import { findMaximum } from '../statistics';
import { measureEye } from './photoFeatures';
import { type LidModel, predictLidLogit } from './traitModels';

/** In logits of the direction model, per unit of log spread. */
const SPREAD_WEIGHT = 2;

/**
 * Chooses between the two fits of a close-up of one eye. Without `requestedSide`, it prefers a lid
 * texture that runs from an outer to an inner corner, and crops that agree.
 */
export function resolveEyeSide(
  photo: Photo,
  result: SearchResult,
  directionModel: LidModel,
  requestedSide?: EyeSide,
): SearchResult {
  if (!result.swappedEye) return result;
  const fits = [...result.eyes, result.swappedEye];
  const scoreFit = (fit: EyeLandmarks) =>
    predictLidLogit(directionModel, measureEye(photo, fit).texture) -
    SPREAD_WEIGHT * Math.log(fit.contourSpread);
  const eye = fits.find(({ side }) => side === requestedSide) ?? findMaximum(fits, scoreFit)!;
  return { eyes: [eye] };
}
