import type { ConsultationAnswers, StyleFit } from '../types/api.generated';
import { fitZones } from './fitting/fitZones';
import { type RankedStyle, rankStyles, RECOMMENDATION_COUNT } from './ranking';
import { measureStyle } from './styleProfile';
import type { EyeTraits } from './traits';
import { listCautions } from './wording/cautions';
import {
  type Benefit,
  fillTemplate,
  listBenefits,
  listDrawbacks,
  omitFlattenedWing,
} from './wording/explanations';
import {
  pickSupportingReasons,
  pickUnusedReason,
  pickVariedReason,
} from './wording/reasonSelection';

const MAX_WARNING_COUNT = 3;
/** Below this score the contributions against a style outweigh those in its favour. */
const MIN_GOOD_SCORE = 0.5;

/** For a style with no clear contribution to state. */
function createGeneralReason({ style, isSuitable }: RankedStyle, { eyeShape }: EyeTraits): string {
  const verdict = isSuitable ? 'a familiar choice' : 'not a usual choice';
  return `${style.name} is ${verdict} for ${eyeShape} eyes.`;
}

/** Ranks the catalogue and gives each style its reasons, warnings and fitted map. */
export function listStyleFits(traits: EyeTraits, answers: ConsultationAnswers): StyleFit[] {
  const usedTemplates: string[] = [];

  return rankStyles(traits, answers).map((rankedStyle, rankIndex) => {
    const { style, score, isSuitable, contributions } = rankedStyle;
    const { zones, fitNotes } = fitZones(style.zones, { traits, answers });
    const design = { zones, texture: style.texture, method: answers.method ?? 'extensions' };
    const formatBenefit = ({ template }: Benefit) => fillTemplate(template, design);
    const fittedProfile = measureStyle({ ...style, zones });
    const statedContributions = omitFlattenedWing(contributions, design);
    const benefits = listBenefits(statedContributions, fittedProfile);
    const drawbacks = listDrawbacks(statedContributions, fittedProfile);

    let benefit: Benefit | undefined;
    let reason = createGeneralReason(rankedStyle, traits);
    if (rankIndex < RECOMMENDATION_COUNT) {
      benefit = pickUnusedReason(benefits, usedTemplates);
    } else if (isSuitable && score >= MIN_GOOD_SCORE) {
      benefit = pickVariedReason(benefits, usedTemplates);
    } else {
      reason = drawbacks[0]?.text ?? reason;
    }
    if (benefit) {
      usedTemplates.push(benefit.template);
      reason = formatBenefit(benefit);
    }

    const warnings = [
      ...drawbacks.map(({ text }) => text).filter((text) => text !== reason),
      ...listCautions(traits, drawbacks),
    ];
    return {
      styleId: style.id,
      score,
      isSuitable,
      reason,
      supportingReasons: pickSupportingReasons(benefits, benefit).map(formatBenefit),
      zones,
      fitNotes,
      warnings: warnings.slice(0, MAX_WARNING_COUNT),
    };
  });
}
