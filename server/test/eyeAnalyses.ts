import { createDefaultEyes } from '@lashline/lash-geometry';
import type { EyeMeasurements, EyeShape, ShapeScores } from '../src/types/api.generated';
import type { EyeAnalysis, EyeAnalyzer } from '../src/types/eyeAnalyzer';

const AVERAGE_SCORES: ShapeScores = {
  almond: 0.9,
  round: 0.1,
  hooded: 0.1,
  monolid: 0,
  upturned: 0.1,
  downturned: 0.1,
  'deep-set': 0.1,
  'close-set': 0.1,
  'wide-set': 0.1,
};

const AVERAGE_MEASUREMENTS: EyeMeasurements = {
  eyeWidthMm: 26,
  eyeHeightMm: 9.6,
  apertureRatio: 0.37,
  canthalTiltDegrees: 2.4,
  spacingRatio: 1.36,
  browGapMm: 12.8,
  lidType: 'crease',
};

/** The model's output for average eyes with one clear shape. */
export function createEyeAnalysis(
  detectedEyeShape: EyeShape = 'almond',
  shapeScores: Partial<ShapeScores> = {},
  measurements: Partial<EyeMeasurements> = {},
): EyeAnalysis {
  return {
    eyes: createDefaultEyes({ width: 600, height: 800 }),
    detectedEyeShape,
    shapeScores: { ...AVERAGE_SCORES, [detectedEyeShape]: 0.85, ...shapeScores },
    measurements: { ...AVERAGE_MEASUREMENTS, ...measurements },
    photoQualityWarnings: [],
  };
}

/** Finds average eyes in every photo, without loading the model. */
export const fixedEyeAnalyzer: EyeAnalyzer = {
  analyzePhoto: async () => createEyeAnalysis(),
  close: async () => {},
};
