import { type EyeTraits, hasTrait, type Trait } from './traits';

type FeatureLabels = [Trait, string][];

/** The traits that change the styling, in display order. */
const DISTINCTIVE_LABELS: FeatureLabels = [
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
];

const NEUTRAL_LABELS: FeatureLabels = [
  ['almond', 'Almond outline'],
  ['visibleCrease', 'Visible crease'],
  ['neutralTilt', 'Neutral tilt'],
  ['evenSpacing', 'Even spacing'],
];

const CHIPS_PER_ROW = 3;

/** Returns a chip for each distinctive trait beside the shape. Neutral traits fill up one row. */
export function listFeatures(traits: EyeTraits): string[] {
  const listLabels = (labels: FeatureLabels) =>
    labels
      .filter(([trait]) => trait !== traits.eyeShape && hasTrait(traits, trait))
      .map(([, label]) => label);
  const distinctiveLabels = listLabels(DISTINCTIVE_LABELS);
  const freeChipCount = Math.max(0, CHIPS_PER_ROW - distinctiveLabels.length);
  return [...distinctiveLabels, ...listLabels(NEUTRAL_LABELS).slice(0, freeChipCount)];
}
