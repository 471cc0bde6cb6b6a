import type { PhotoQualityWarning } from '../../../types/api.generated';
import type { PhotoFeatures } from './photoFeatures';
import type { Covariates } from './traitModels';

/** A gentle smile is corrected for. Beyond this, the primary shape often changes. */
const MAX_SMILE_PROBABILITY = 0.98;
const MAX_YAW_DEGREES = 18;
const MAX_PITCH_DEGREES = 20;
const MIN_SHARPNESS = 0.4;
const MIN_LID_SHARPNESS = 0.37;
const MIN_BRIGHTNESS = 70;
const MIN_EYE_WIDTH_PIXELS = 40;

/** In a very blurred photo a crease disappears, which would read as a monolid. */
export function isLidReadable({ sharpness }: PhotoFeatures): boolean {
  return sharpness >= MIN_LID_SHARPNESS;
}

export function listQualityWarnings(
  features: PhotoFeatures,
  covariates: Covariates,
): PhotoQualityWarning[] {
  const { face, eyes, eyeWidthPixels, brightness, sharpness } = features;
  const isSmall = eyeWidthPixels < MIN_EYE_WIDTH_PIXELS;
  const checks: [PhotoQualityWarning, boolean][] = [
    ['smile', covariates.smile > MAX_SMILE_PROBABILITY],
    [
      'pose',
      (face?.yawDegrees ?? 0) > MAX_YAW_DEGREES ||
        Math.abs(covariates.pitchDegrees) > MAX_PITCH_DEGREES,
    ],
    // A small eye always lacks detail, and the remedy is to move closer.
    ['blur', sharpness < MIN_SHARPNESS && !isSmall],
    ['dark', brightness < MIN_BRIGHTNESS],
    ['small', isSmall],
    ['one-eye', eyes.length === 1],
  ];
  return checks.filter(([, applies]) => applies).map(([warning]) => warning);
}
