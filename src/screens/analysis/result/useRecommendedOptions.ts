import { useMemo } from 'react';
import { useStyles } from '../../../hooks/useStore';
import type { Analysis } from '../../../types/api.generated';
import { createStyleOptions, type StyleOption } from '../styles/styleOption';
import { useStyleFits } from '../styles/useStyleFits';

/** Returns the top three, followed by the preferred style when it is not among them. */
export function useRecommendedOptions(
  analysis: Analysis,
  preferredStyleId: string | null | undefined,
): StyleOption[] {
  const { recommendations, answers } = analysis;
  const catalogue = useStyles();
  const isRecommended = recommendations.some(({ styleId }) => styleId === preferredStyleId);
  const extraStyleId = isRecommended ? undefined : preferredStyleId;
  // Loading them in every case makes All styles and the try-on complete offline.
  const { fits } = useStyleFits(analysis);
  const extraFits = extraStyleId ? fits : undefined;

  return useMemo(() => {
    const styleIds = recommendations.map(({ styleId }) => styleId);
    if (extraStyleId) styleIds.push(extraStyleId);
    const allFits = [...recommendations, ...(extraFits ?? [])];
    return createStyleOptions(styleIds, catalogue, allFits, answers.method);
  }, [answers.method, catalogue, extraFits, extraStyleId, recommendations]);
}
