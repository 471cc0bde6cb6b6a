import { type Benefit, isTraitBenefit } from './explanations';

/** Each earlier use of a sentence in the list makes it count this much less. */
const REPETITION_DISCOUNT = 0.5;
const MAX_SUPPORTING_REASON_COUNT = 3;

/** Picks the strongest statement about the wearer's eyes that is not in usedTemplates. */
export function pickUnusedReason(
  benefits: Benefit[],
  usedTemplates: string[],
): Benefit | undefined {
  return benefits.filter(isTraitBenefit).find(({ template }) => !usedTemplates.includes(template));
}

/** Picks a strong statement about the wearer's eyes, preferring the less used ones. */
export function pickVariedReason(
  benefits: Benefit[],
  usedTemplates: string[],
): Benefit | undefined {
  function getPriority({ template, priority }: Benefit): number {
    const useCount = usedTemplates.filter((usedTemplate) => usedTemplate === template).length;
    return priority * REPETITION_DISCOUNT ** useCount;
  }
  return benefits
    .filter(isTraitBenefit)
    .sort((first, second) => getPriority(second) - getPriority(first))[0];
}

/** Picks further statements, each about another factor and another attribute. */
export function pickSupportingReasons(benefits: Benefit[], reason: Benefit | undefined): Benefit[] {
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
