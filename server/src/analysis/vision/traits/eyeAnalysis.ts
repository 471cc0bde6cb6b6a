import type { EyeAnalysis } from '../../../types/eyeAnalyzer';
import { getMean, roundValue } from '../statistics';
import { createDrawnEye } from './drawnEye';
import type { PhotoFeatures } from './photoFeatures';
import { isLidReadable, listQualityWarnings } from './photoQuality';
import { scoreShapes, selectLidType, selectPrimaryShape } from './shapeScores';
import { correctProportions, getCovariates, type TraitModels } from './traitModels';

/** Nearly the same in all adults, so it gives the photo's scale. */
const IRIS_DIAMETER_MM = 11.7;

export function createEyeAnalysis(features: PhotoFeatures, models: TraitModels): EyeAnalysis {
  const covariates = getCovariates(features, models);
  const proportions = correctProportions(features.proportions, covariates, models.slopes);
  const lidTexture = isLidReadable(features) ? features.lidTexture : null;
  const shapeScores = scoreShapes(proportions, lidTexture, models);
  const lidType = lidTexture && selectLidType(shapeScores);

  const { aperture, tiltDegrees, spacing, browGap } = proportions;
  const irisDiameterPixels = getMean(features.eyes.map((eye) => eye.irisDiameter));
  const eyeWidthMm = (IRIS_DIAMETER_MM * features.eyeWidthPixels) / irisDiameterPixels;
  const hasVisibleCrease = lidType === 'crease' || lidType === 'deep-set';

  return {
    eyes: features.eyes.map((eye) => createDrawnEye(eye, hasVisibleCrease)),
    measurements: {
      eyeWidthMm: roundValue(eyeWidthMm, 1),
      eyeHeightMm: roundValue(eyeWidthMm * aperture, 1),
      apertureRatio: roundValue(aperture, 3),
      canthalTiltDegrees: tiltDegrees === null ? null : roundValue(tiltDegrees, 1),
      spacingRatio: spacing === null ? null : roundValue(spacing, 2),
      browGapMm: browGap === null ? null : roundValue(eyeWidthMm * browGap, 1),
      lidType,
    },
    shapeScores,
    detectedEyeShape: selectPrimaryShape(shapeScores),
    photoQualityWarnings: listQualityWarnings(features, covariates),
  };
}
