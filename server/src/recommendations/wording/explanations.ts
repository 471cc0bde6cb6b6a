import type { Texture, Zone } from '../../types/api.generated';
import type { Contribution } from '../scoring';
import { getPeakZone } from '../zoneStatistics';
import { ANSWER_PHRASES } from './answerPhrases';
import type { Phrases } from './phrases';
import { TRAIT_PHRASES } from './traitPhrases';

const FIBRE_NAMES: Record<Texture, string> = {
  classic: 'Fine single lashes',
  hybrid: 'Light, mixed fans',
  volume: 'Full, dense fans',
  wispy: 'Feathery spikes',
  wet: 'Slim, glossy fans',
};

/** A smaller penalty is not worth a warning. */
const MAX_DRAWBACK_VALUE = -0.15;
/** Each alternative wording counts this much less, so another clear contribution can win. */
const ALTERNATIVE_DISCOUNT = 0.6;

/** One way of stating a positive contribution. */
export interface Benefit {
  contribution: Contribution;
  template: string;
  priority: number;
}

function findPhrases({ factor, attribute, isClear }: Contribution): Phrases {
  return (isClear && (TRAIT_PHRASES[factor] ?? ANSWER_PHRASES[factor])?.[attribute]) || {};
}

/** Returns the statements in the style's favour, strongest first. */
export function listBenefits(contributions: Contribution[]): Benefit[] {
  return contributions
    .filter(({ value }) => value > 0)
    .flatMap((contribution) =>
      (findPhrases(contribution).benefits ?? []).map((template, alternativeIndex) => ({
        contribution,
        template,
        priority: contribution.value * ALTERNATIVE_DISCOUNT ** alternativeIndex,
      })),
    )
    .sort((first, second) => second.priority - first.priority);
}

/** Returns the statements against the style, strongest first. */
export function listDrawbacks(contributions: Contribution[]): string[] {
  return contributions
    .filter(({ value }) => value <= MAX_DRAWBACK_VALUE)
    .sort((first, second) => first.value - second.value)
    .flatMap((contribution) => findPhrases(contribution).drawback ?? []);
}

export function isTraitBenefit({ contribution }: Benefit): boolean {
  return contribution.factor in TRAIT_PHRASES;
}

export function fillTemplate(template: string, zones: Zone[], texture: Texture): string {
  const { lengthMm, curl } = getPeakZone(zones);
  const article = [8, 11, 18].includes(lengthMm) ? 'An' : 'A';
  return template
    .replace('A {length}', `${article} {length}`)
    .replace('{length}', `${lengthMm}\u00a0mm`)
    .replace('{curl}', curl)
    .replace('{fibres}', FIBRE_NAMES[texture]);
}
