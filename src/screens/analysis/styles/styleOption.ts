import type { Analysis, Recommendation, Style, StyleFit } from '../../../types/api.generated';
import type { DesignSource } from '../../../types/navigation';
import { createStyleSource } from '../../../utils/designSource';

/** A catalogue style with what an analysis says about it. */
export interface StyleOption {
  style: Style;
  /** Absent for a style outside the top three until the fits have loaded. */
  fit?: Recommendation | StyleFit;
  source: DesignSource;
}

/** Joins styleIds, in order, to the catalogue and to their fits. */
export function createStyleOptions(
  styleIds: string[],
  catalogue: readonly Style[],
  fits: Recommendation[],
  method: Analysis['answers']['method'],
): StyleOption[] {
  return styleIds.flatMap((styleId) => {
    const style = catalogue.find(({ id }) => id === styleId);
    if (!style) return [];
    const fit = fits.find((candidate) => candidate.styleId === styleId);
    return [{ style, fit, source: createStyleSource(style, fit, method) }];
  });
}

export function formatMatch(score: number): string {
  return `${Math.round(score * 100)}% match`;
}
