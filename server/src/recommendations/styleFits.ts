import type { ConsultationAnswers, StyleFit } from '../types/api.generated';
import { fitZones } from './fitting/fitZones';
import { type RankedStyle, rankStyles, RECOMMENDATION_COUNT } from './ranking';
import type { EyeTraits } from './traits';
import { listCautions } from './wording/cautions';
import {
  type Benefit,
  fillTemplate,
  isTraitBenefit,
  listBenefits,
  listDrawbacks,
} from './wording/explanations';

const MAX_SUPPORTING_REASON_COUNT = 3;
const MAX_WARNING_COUNT = 3;

/**
 * Picks the strongest statement about the wearer's own features that no better-ranked style has
 * used. Below the recommendations a statement can repeat, the least used first.
 */
function pickReason(
  benefits: Benefit[],
  usedTemplates: string[],
  isRecommended: boolean,
): Benefit | undefined {
  const countUses = ({ template }: Benefit) =>
    usedTemplates.filter((usedTemplate) => usedTemplate === template).length;
  return benefits
    .filter((benefit) => isTraitBenefit(benefit) && !(isRecommended && countUses(benefit) > 0))
    .sort((first, second) => countUses(first) - countUses(second))[0];
}

/** Picks further statements, each about another factor and another attribute. */
function pickSupportingReasons(benefits: Benefit[], reason: Benefit | undefined): Benefit[] {
  const statedBenefits = reason ? [reason] : [];
  for (const benefit of benefits) {
    const { factor, attribute } = benefit.contribution;
    const isRepetition = statedBenefits.some(
      ({ contribution }) => contribution.factor === factor || contribution.attribute === attribute,
    );
    if (!isRepetition) statedBenefits.push(benefit);
  }
  return statedBenefits
    .filter((benefit) => benefit !== reason)
    .slice(0, MAX_SUPPORTING_REASON_COUNT);
}

function createGeneralReason({ style, isSuitable }: RankedStyle, { eyeShape }: EyeTraits): string {
  const verdict = isSuitable ? 'an easy style to wear on' : 'not a usual choice for';
  return `${style.name} is ${verdict} ${eyeShape} eyes.`;
}

/** Ranks the catalogue and gives each style its reasons, warnings and fitted map. */
export function listStyleFits(traits: EyeTraits, answers: ConsultationAnswers): StyleFit[] {
  const cautions = listCautions(traits);
  const usedTemplates: string[] = [];

  return rankStyles(traits, answers).map((rankedStyle, rankIndex) => {
    const { style, score, isSuitable, contributions } = rankedStyle;
    const { zones, fitNotes } = fitZones(style.zones, { traits, answers });
    const formatBenefit = ({ template }: Benefit) => fillTemplate(template, zones, style.texture);
    const benefits = listBenefits(contributions);
    const drawbacks = listDrawbacks(contributions);

    // A poor match is explained by what speaks against it.
    const objection = !isSuitable || score < 0.5 ? drawbacks[0] : undefined;
    const isRecommended = rankIndex < RECOMMENDATION_COUNT;
    const benefit =
      isRecommended || (isSuitable && !objection)
        ? pickReason(benefits, usedTemplates, isRecommended)
        : undefined;
    if (benefit) usedTemplates.push(benefit.template);
    const reason = benefit
      ? formatBenefit(benefit)
      : (!isRecommended && objection) || createGeneralReason(rankedStyle, traits);

    return {
      styleId: style.id,
      score,
      isSuitable,
      reason,
      supportingReasons: pickSupportingReasons(benefits, benefit).map(formatBenefit),
      zones,
      fitNotes,
      warnings: [...drawbacks.filter((drawback) => drawback !== reason), ...cautions].slice(
        0,
        MAX_WARNING_COUNT,
      ),
    };
  });
}
