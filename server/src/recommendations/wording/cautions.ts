import { type EyeTraits, hasTrait, type Trait } from '../traits';
import type { Drawback } from './explanations';

/** What to avoid for a trait, whichever style is chosen. */
const CAUTIONS: [Trait, string][] = [
  ['round', 'Avoid extra length or D curl over the iris: it makes round eyes look surprised.'],
  ['hooded', 'Avoid going longer under the hood: the tips would rub the lid.'],
  ['monolid', 'Avoid J and B curls: they stay hidden under the fold.'],
  ['deep-set', 'Avoid D and L curls: the tips would touch the brow bone.'],
  ['downturned', 'Avoid extra length in the last zone: it pulls the corner down.'],
  ['close-set', 'Avoid long or dense inner corners: they draw the eyes together.'],
  ['wide-set', 'Avoid extending the outer corners: it sets the eyes further apart.'],
  ['lowBrow', 'Avoid going longer than this map: the tips could touch the brow.'],
];

const GENERAL_CAUTION = 'Avoid going over 2–3 mm past the natural lashes: the weight strains them.';

/**
 * Returns the cautions for the wearer's traits, the most pronounced trait first. A trait that has
 * one of the style's drawbacks gets none, because it would say the same again.
 */
export function listCautions(traits: EyeTraits, drawbacks: Drawback[]): string[] {
  const cautions = CAUTIONS.filter(([trait]) => hasTrait(traits, trait))
    .filter(([trait]) => !drawbacks.some(({ factor }) => factor === trait))
    .sort(([first], [second]) => traits.scores[second] - traits.scores[first])
    .map(([, caution]) => caution);
  return cautions.length > 0 ? cautions : [GENERAL_CAUTION];
}
