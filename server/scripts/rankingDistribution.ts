import { rankStyles, RECOMMENDATION_COUNT } from '../src/recommendations/ranking';
import { deriveTraits, type MeasuredEyes } from '../src/recommendations/traits';

export interface RankingDistribution {
  sampleCount: number;
  /** The style that is ranked first most often. */
  mostFrequentStyleName: string;
  mostFrequentStyleShare: number;
  /** The share of analyses whose top three span two or more categories. */
  mixedCategoryShare: number;
}

/** Measures how varied the recommendations are over a set of analyses, without answers. */
export function measureRankingDistribution(analyses: MeasuredEyes[]): RankingDistribution {
  const firstCounts = new Map<string, number>();
  let mixedCategoryCount = 0;
  for (const analysis of analyses) {
    const styles = rankStyles(deriveTraits(analysis), {})
      .slice(0, RECOMMENDATION_COUNT)
      .map(({ style }) => style);
    const firstName = styles[0]?.name ?? '';
    firstCounts.set(firstName, (firstCounts.get(firstName) ?? 0) + 1);
    if (new Set(styles.map(({ category }) => category)).size >= 2) mixedCategoryCount += 1;
  }
  const [name = '', count = 0] = [...firstCounts].sort((a, b) => b[1] - a[1])[0] ?? [];
  return {
    sampleCount: analyses.length,
    mostFrequentStyleName: name,
    mostFrequentStyleShare: count / analyses.length,
    mixedCategoryShare: mixedCategoryCount / analyses.length,
  };
}
