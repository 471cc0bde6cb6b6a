import { listFeatures } from '../recommendations/features';
import { RECOMMENDATION_COUNT } from '../recommendations/ranking';
import { listStyleFits } from '../recommendations/styleFits';
import { deriveTraits } from '../recommendations/traits';
import type { Analysis, ConsultationAnswers, EyeShape } from '../types/api.generated';
import type { EyeAnalysis } from '../types/eyeAnalyzer';

export const NO_EYE_MESSAGE = 'No eye found—use a front-facing, well-lit photo.';
export const ANALYSIS_FAULT_MESSAGE = "We couldn't analyse this photo. Please try again.";

export type AnalysisResult = Omit<
  Analysis,
  'id' | 'ownerId' | 'clientId' | 'photoId' | 'createdAt' | 'updatedAt'
>;

/** Builds the fields of a finished analysis. eyeShape is the user's correction, if any. */
export function createAnalysisResult(
  eyeAnalysis: EyeAnalysis,
  answers: ConsultationAnswers,
  eyeShape: EyeShape = eyeAnalysis.detectedEyeShape,
): AnalysisResult {
  const traits = deriveTraits(eyeAnalysis, eyeShape);
  const styleFits = listStyleFits(traits, answers);
  return {
    ...eyeAnalysis,
    status: 'done',
    error: null,
    eyeShape,
    answers,
    features: listFeatures(traits),
    recommendations: styleFits
      .slice(0, RECOMMENDATION_COUNT)
      .map(({ isSuitable: _isSuitable, ...recommendation }) => recommendation),
    rankedStyleIds: styleFits.map(({ styleId }) => styleId),
  };
}

/** Returns the model's output as stored, or undefined unless the analysis is done. */
export function getEyeAnalysis(analysis: Analysis): EyeAnalysis | undefined {
  const { eyes, measurements, shapeScores, detectedEyeShape, photoQualityWarnings } = analysis;
  if (!measurements || !shapeScores || !detectedEyeShape) return undefined;
  return { eyes, measurements, shapeScores, detectedEyeShape, photoQualityWarnings };
}
