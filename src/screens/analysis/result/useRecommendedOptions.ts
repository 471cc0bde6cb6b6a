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
  const { fits } = useStyleFits(extraStyleId ? analysis : undefined);

  return useMemo(() => {
    const styleIds = recommendations.map(({ styleId }) => styleId);
    if (extraStyleId) styleIds.push(extraStyleId);
    const allFits = [...recommendations, ...(fits ?? [])];
    return createStyleOptions(styleIds, catalogue, allFits, answers.method);
  }, [answers.method, catalogue, extraStyleId, fits, recommendations]);
}
