import type { EyeShape, Style } from '../types/api.generated';
import type { Factor } from './factors';
import { type Attribute, measureStyle } from './styleProfile';
import { PRESENT_SCORE } from './traits';
import { PRIMARY_SHAPE_EMPHASIS, WEIGHTS } from './weights';

/** One term of a style's score: weight x factor score x attribute value. */
export interface Contribution {
  factor: Factor;
  attribute: Attribute;
  attributeValue: number;
  value: number;
  /** Whether the factor and the attribute are both clear enough to be stated in a sentence. */
  isClear: boolean;
}

const MIN_CLEAR_ATTRIBUTE_VALUE = 0.3;

/** Returns the style's contributions, largest first. */
export function listContributions(
  style: Style,
  factorScores: Record<Factor, number>,
  eyeShape: EyeShape,
): Contribution[] {
  const profile = measureStyle(style);
  const getEmphasis = (factor: Factor) => (factor === eyeShape ? PRIMARY_SHAPE_EMPHASIS : 1);
  return (Object.keys(WEIGHTS) as Factor[])
    .flatMap((factor) =>
      (Object.entries(WEIGHTS[factor]) as [Attribute, number][]).map(([attribute, weight]) => ({
        factor,
        attribute,
        attributeValue: profile[attribute],
        value: weight * getEmphasis(factor) * factorScores[factor] * profile[attribute],
        isClear:
          factorScores[factor] >= PRESENT_SCORE &&
          Math.abs(profile[attribute]) >= MIN_CLEAR_ATTRIBUTE_VALUE,
      })),
    )
    .sort((first, second) => second.value - first.value);
}

const SCORE_STEEPNESS = 1.1;

/** Maps the sum of the contributions to 0 to 1, keeping their order. A sum of 0 scores 0.5. */
export function computeScore(contributions: Contribution[]): number {
  const sum = contributions.reduce((total, { value }) => total + value, 0);
  return Number((1 / (1 + Math.exp(-SCORE_STEEPNESS * sum))).toFixed(3));
}
