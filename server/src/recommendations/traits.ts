import type { EyeShape, ShapeScores } from '../types/api.generated';
import type { EyeAnalysis } from '../types/eyeAnalyzer';

/** The nine shapes, the neutral state of three axes, and what only the measurements show. */
export type Trait =
  EyeShape | 'visibleCrease' | 'neutralTilt' | 'evenSpacing' | 'narrow' | 'lowBrow' | 'highBrow';

export interface EyeTraits {
  eyeShape: EyeShape;
  /** 0 to 1 per trait. A trait that the photo cannot show scores 0. */
  scores: Record<Trait, number>;
  browGapMm: number | null;
}

export type MeasuredEyes = Omit<EyeAnalysis, 'eyes'>;

/** A trait is named in chips, reasons and warnings from this score on. */
export const PRESENT_SCORE = 0.5;

/** The primary shape is styled for first, even when it was measured near the threshold. */
const MIN_PRIMARY_SCORE = 0.7;
const CORRECTED_SCORE = 0.9;

/** The shapes of one axis exclude each other. */
const SHAPE_AXES: EyeShape[][] = [
  ['almond', 'round'],
  ['hooded', 'monolid', 'deep-set'],
  ['upturned', 'downturned'],
  ['close-set', 'wide-set'],
];

export const EYE_SHAPES = SHAPE_AXES.flat();

type Range = [valueAtZero: number, valueAtOne: number];
const NARROW_APERTURE_RANGE: Range = [0.36, 0.29];
const LOW_BROW_GAP_RANGE_MM: Range = [12.5, 6.5];
const HIGH_BROW_GAP_RANGE_MM: Range = [12.5, 17.5];

function scoreWithinRange(value: number | null, [valueAtZero, valueAtOne]: Range): number {
  if (value === null) return 0;
  return Math.min(1, Math.max(0, (value - valueAtZero) / (valueAtOne - valueAtZero)));
}

/** The shapes that a correction rules out: the detected one, and the rest of its own axis. */
function listOverruledShapes(detectedEyeShape: EyeShape, correctedShape: EyeShape): EyeShape[] {
  const correctedAxis = SHAPE_AXES.filter((axis) => axis.includes(correctedShape)).flat();
  return [detectedEyeShape, ...correctedAxis].filter((shape) => shape !== correctedShape);
}

/** Scores every trait. An eyeShape other than the detected one is the user's correction. */
export function deriveTraits(
  {
    detectedEyeShape,
    shapeScores: measuredScores,
    measurements,
    photoQualityWarnings,
  }: MeasuredEyes,
  eyeShape: EyeShape = detectedEyeShape,
): EyeTraits {
  const isCorrected = eyeShape !== detectedEyeShape;
  const shapeScores = { ...measuredScores };
  if (isCorrected) {
    for (const shape of listOverruledShapes(detectedEyeShape, eyeShape)) shapeScores[shape] = 0;
  }
  shapeScores[eyeShape] = Math.max(
    shapeScores[eyeShape],
    isCorrected ? CORRECTED_SCORE : MIN_PRIMARY_SCORE,
  );

  // Overruling a shape is no evidence of its opposite, so the measured score still counts.
  // EPSILON keeps a score of exactly 0.5 from counting as both present and absent.
  function scoreAbsence(shapes: EyeShape[], isMeasured: boolean): number {
    const scores = shapes.flatMap((shape) => [shapeScores[shape], measuredScores[shape]]);
    return isMeasured ? Math.max(0, 1 - Math.max(...scores) - Number.EPSILON) : 0;
  }

  const { apertureRatio, browGapMm, canthalTiltDegrees, lidType, spacingRatio } = measurements;
  const isRound = shapeScores.round >= PRESENT_SCORE && eyeShape !== 'almond';
  // An almond outline needs no correcting, so beside another shape it counts the least it can.
  const maxAlmondScore = eyeShape === 'almond' ? 1 : PRESENT_SCORE;
  // A smile narrows any eye.
  const canBeNarrow = !isRound && !photoQualityWarnings.includes('smile');
  return {
    eyeShape,
    browGapMm,
    scores: {
      ...shapeScores,
      almond: isRound ? 0 : Math.min(shapeScores.almond, maxAlmondScore),
      visibleCrease: scoreAbsence(['hooded', 'monolid', 'deep-set'], lidType === 'crease'),
      neutralTilt: scoreAbsence(['upturned', 'downturned'], canthalTiltDegrees !== null),
      evenSpacing: scoreAbsence(['close-set', 'wide-set'], spacingRatio !== null),
      narrow: canBeNarrow ? scoreWithinRange(apertureRatio, NARROW_APERTURE_RANGE) : 0,
      lowBrow: scoreWithinRange(browGapMm, LOW_BROW_GAP_RANGE_MM),
      highBrow: scoreWithinRange(browGapMm, HIGH_BROW_GAP_RANGE_MM),
    },
  };
}

/** The traits of an eye of which only the shape is known. */
export function createShapeTraits(eyeShape: EyeShape): EyeTraits {
  const shapeScores = Object.fromEntries(
    EYE_SHAPES.map((shape) => [shape, shape === eyeShape ? CORRECTED_SCORE : 0]),
  ) as ShapeScores;
  return {
    eyeShape,
    browGapMm: null,
    scores: {
      ...shapeScores,
      visibleCrease: 0,
      neutralTilt: 0,
      evenSpacing: 0,
      narrow: 0,
      lowBrow: 0,
      highBrow: 0,
    },
  };
}

export function hasTrait({ scores }: EyeTraits, trait: Trait): boolean {
  return scores[trait] >= PRESENT_SCORE;
}
