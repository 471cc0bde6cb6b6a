import type { LashDesign, LashMethod, Texture } from '../../types/api.generated';
import type { Contribution } from '../scoring';
import type { StyleProfile } from '../styleProfile';
import { getMaxLengthMm, getPeakZone } from '../zoneStatistics';
import { ANSWER_PHRASES } from './answerPhrases';
import type { Phrases } from './phrases';
import { TRAIT_PHRASES } from './traitPhrases';

const FIBRE_NAMES: Record<Texture, Record<LashMethod, string>> = {
  classic: { extensions: 'Fine single lashes', clusters: 'Light clusters' },
  hybrid: { extensions: 'Light, mixed fans', clusters: 'Soft clusters' },
  volume: { extensions: 'Full, dense fans', clusters: 'Dense clusters' },
  wispy: { extensions: 'Feathery spikes', clusters: 'Spiky clusters' },
  wet: { extensions: 'Slim, glossy fans', clusters: 'Glossy clusters' },
};

/** A smaller penalty is not worth a warning. */
const MAX_DRAWBACK_VALUE = -0.15;
/** Fitting can remove what a style is known for, such as its wing on a downturned eye. */
const MIN_FITTED_ATTRIBUTE_VALUE = 0.15;
/** Each alternative wording counts this much less, so another clear contribution can win. */
const ALTERNATIVE_DISCOUNT = 0.75;

/** One way of stating a positive contribution. */
export interface Benefit {
  contribution: Contribution;
  template: string;
  priority: number;
}

/** A negative contribution and its statement. */
export interface Drawback extends Contribution {
  text: string;
}

function findPhrases({ factor, attribute, isClear }: Contribution): Phrases {
  return (isClear && (TRAIT_PHRASES[factor] ?? ANSWER_PHRASES[factor])?.[attribute]) || {};
}

function holdsAfterFitting(
  { attribute, attributeValue }: Contribution,
  fittedProfile: StyleProfile,
): boolean {
  return fittedProfile[attribute] * Math.sign(attributeValue) >= MIN_FITTED_ATTRIBUTE_VALUE;
}

/** Omits a style's wing when tray sizes leave the outer cluster no longer than the centre one. */
export function omitFlattenedWing(
  contributions: Contribution[],
  { zones, method }: Pick<LashDesign, 'zones' | 'method'>,
): Contribution[] {
  const innerHalfZones = zones.slice(0, Math.ceil(zones.length / 2));
  const hasWing = getMaxLengthMm(zones.slice(-1)) > getMaxLengthMm(innerHalfZones);
  if (method !== 'clusters' || hasWing) return contributions;
  return contributions.filter(
    ({ attribute, attributeValue }) => attribute !== 'outerWeight' || attributeValue < 0,
  );
}

/** Returns the statements in the style's favour that still hold after fitting, strongest first. */
export function listBenefits(
  contributions: Contribution[],
  fittedProfile: StyleProfile,
): Benefit[] {
  return contributions
    .filter(
      (contribution) => contribution.value > 0 && holdsAfterFitting(contribution, fittedProfile),
    )
    .flatMap((contribution) =>
      (findPhrases(contribution).benefits ?? []).map((template, alternativeIndex) => ({
        contribution,
        template,
        priority: contribution.value * ALTERNATIVE_DISCOUNT ** alternativeIndex,
      })),
    )
    .sort((first, second) => second.priority - first.priority);
}

/**
 * Returns the statements against the style, strongest first and one per attribute. A fitted curl
 * removes its drawback, whereas a fitted length or outline costs the style its character.
 */
export function listDrawbacks(
  contributions: Contribution[],
  fittedProfile: StyleProfile,
): Drawback[] {
  return contributions
    .filter(({ value }) => value <= MAX_DRAWBACK_VALUE)
    .filter(
      (contribution) =>
        contribution.attribute !== 'lift' || holdsAfterFitting(contribution, fittedProfile),
    )
    .sort((first, second) => first.value - second.value)
    .flatMap((contribution) => {
      const text = findPhrases(contribution).drawback;
      return text ? [{ ...contribution, text }] : [];
    })
    .filter(
      ({ attribute }, index, drawbacks) =>
        index === drawbacks.findIndex((drawback) => drawback.attribute === attribute),
    );
}

export function isTraitBenefit({ contribution }: Benefit): boolean {
  return contribution.factor in TRAIT_PHRASES;
}

export function fillTemplate(
  template: string,
  { zones, texture, method }: Omit<LashDesign, 'rightEyeZones'>,
): string {
  const { lengthMm, curl } = getPeakZone(zones);
  const article = [8, 11, 18].includes(lengthMm) ? 'An' : 'A';
  return template
    .replace('A {length}', `${article} {length}`)
    .replace('{length}', `${lengthMm}\u00a0mm`)
    .replace('{curl}', curl)
    .replace('{fibres}', FIBRE_NAMES[texture][method]);
}
