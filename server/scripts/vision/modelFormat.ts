import type { TraitModels } from '../../src/analysis/vision/traits/traitModels';

const SIGNIFICANT_DIGIT_COUNT = 4;

/** Returns JSON with one line per array of numbers, so that a weight map reads as a grid. */
export function formatTraitModels(models: TraitModels): string {
  const roundNumber = (_key: string, value: unknown) =>
    typeof value === 'number' ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)) : value;
  const json = JSON.stringify(models, roundNumber, 2);
  return `${json.replace(/\[[^[\]]+\]/g, (array) => `[${JSON.parse(array).join(', ')}]`)}\n`;
}
