import type { EyeMeasurements, EyeShape, ShapeScores } from '../../../types/api.generated';
import { applySigmoid, findMaximum } from '../statistics';
import type { Proportions } from './photoFeatures';
import { predictLidProbability, type ProportionName, type TraitModels } from './traitModels';

const PRESENT_SCORE = 0.5;
/** How many deviations from the median make a trait present. */
const THRESHOLDS = { round: 1.3, tilt: 1.15, spacing: 1.3, socketDepth: 0.9 };
const LOGITS_PER_DEVIATION = 2.5;

/** These limit the choice of lashes the most, so they come before any other trait. */
const DOMINANT_SHAPES = ['monolid', 'hooded'] as const;
/** Tilt varies most between photos of one person, so it must be clearer to be the primary shape. */
const MIN_PRIMARY_SCORES: [EyeShape, number][] = [
  ['round', PRESENT_SCORE],
  ['deep-set', PRESENT_SCORE],
  ['close-set', PRESENT_SCORE],
  ['wide-set', PRESENT_SCORE],
  ['upturned', 0.7],
  ['downturned', 0.7],
];

function scoreDeviation(
  deviationCount: number | null,
  threshold: number,
  direction: 1 | -1 = 1,
): number {
  if (deviationCount === null) return 0;
  return applySigmoid(LOGITS_PER_DEVIATION * (direction * deviationCount - threshold));
}

/** `lidTexture` is null when the lid cannot be read. */
export function scoreShapes(
  proportions: Proportions,
  lidTexture: number[] | null,
  models: TraitModels,
): ShapeScores {
  const standardize = (name: ProportionName) => {
    const value = proportions[name];
    const { median, deviation } = models.norms[name];
    return value === null ? null : (value - median) / deviation;
  };
  const browProjection = standardize('browProjection');
  const browGap = standardize('browGap');
  // A deep-set eye lies under a brow that is both prominent and low. Shadows are not used.
  const socketDepth =
    browProjection === null || browGap === null ? null : (browProjection - browGap) / 2;

  // The lid types exclude each other: each takes its share of what the previous ones left.
  const monolid = lidTexture ? predictLidProbability(models.monolid, lidTexture) : 0;
  const hooded = lidTexture ? (1 - monolid) * predictLidProbability(models.hooded, lidTexture) : 0;
  const deepSet = lidTexture
    ? (1 - monolid - hooded) * scoreDeviation(socketDepth, THRESHOLDS.socketDepth)
    : 0;
  const round = scoreDeviation(standardize('aperture'), THRESHOLDS.round);

  return {
    almond: 1 - round,
    round,
    hooded,
    monolid,
    upturned: scoreDeviation(standardize('tiltDegrees'), THRESHOLDS.tilt),
    downturned: scoreDeviation(standardize('tiltDegrees'), THRESHOLDS.tilt, -1),
    'deep-set': deepSet,
    'close-set': scoreDeviation(standardize('spacing'), THRESHOLDS.spacing, -1),
    'wide-set': scoreDeviation(standardize('spacing'), THRESHOLDS.spacing),
  };
}

/** A monolid or hood if present, else the clearest other trait, else almond. */
export function selectPrimaryShape(scores: ShapeScores): EyeShape {
  const candidates = MIN_PRIMARY_SCORES.filter(([shape, minScore]) => scores[shape] >= minScore);
  return (
    DOMINANT_SHAPES.find((shape) => scores[shape] >= PRESENT_SCORE) ??
    findMaximum(candidates, ([shape, minScore]) => scores[shape] - minScore)?.[0] ??
    'almond'
  );
}

export function selectLidType(scores: ShapeScores): NonNullable<EyeMeasurements['lidType']> {
  const lidShapes = [...DOMINANT_SHAPES, 'deep-set'] as const;
  return lidShapes.find((shape) => scores[shape] >= PRESENT_SCORE) ?? 'crease';
}
