import { type EyeTraits, hasTrait, type Trait } from './traits';

/** In display order: the traits that change the styling come before the neutral ones. */
const FEATURE_LABELS: [Trait, string][] = [
  ['monolid', 'Monolid'],
  ['hooded', 'Hooded lid'],
  ['deep-set', 'Deep-set'],
  ['upturned', 'Lifted corners'],
  ['downturned', 'Downturned corners'],
  ['close-set', 'Close-set'],
  ['wide-set', 'Wide-set'],
  ['round', 'Round outline'],
  ['narrow', 'Slender opening'],
  ['lowBrow', 'Low brow'],
  ['highBrow', 'High brow'],
  ['almond', 'Almond outline'],
  ['visibleCrease', 'Visible crease'],
  ['neutralTilt', 'Neutral tilt'],
  ['evenSpacing', 'Even spacing'],
];

/** Returns a chip label for each clear trait other than the primary shape. */
export function listFeatures(traits: EyeTraits): string[] {
  return FEATURE_LABELS.filter(
    ([trait]) => trait !== traits.eyeShape && hasTrait(traits, trait),
  ).map(([, label]) => label);
}
