import { STYLES } from '../catalogue/styles';
import type { ConsultationAnswers, Style } from '../types/api.generated';
import { scoreFactors } from './factors';
import { computeScore, type Contribution, listContributions } from './scoring';
import type { EyeTraits } from './traits';

export const RECOMMENDATION_COUNT = 3;

export interface RankedStyle {
  style: Style;
  isSuitable: boolean;
  score: number;
  contributions: Contribution[];
}

/** Orders styles: those that suit the shape first, then by score, then alphabetically. */
export function rankStyles(
  traits: EyeTraits,
  answers: ConsultationAnswers,
  styles: Style[] = STYLES,
): RankedStyle[] {
  const factorScores = scoreFactors(traits, answers);
  return styles
    .map((style) => {
      const contributions = listContributions(style, factorScores, traits.eyeShape);
      const isSuitable = style.suitableShapes.includes(traits.eyeShape);
      return { style, isSuitable, score: computeScore(contributions), contributions };
    })
    .sort(
      (first, second) =>
        Number(second.isSuitable) - Number(first.isSuitable) ||
        second.score - first.score ||
        first.style.name.localeCompare(second.style.name, 'en'),
    );
}
