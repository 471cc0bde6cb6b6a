import { getMean } from '../../src/analysis/vision/statistics';

export interface ReportRow {
  measure: string;
  result: string;
  samples: string;
  target: string;
}

/** The probability that a positive scores above a negative. A tie counts as half. */
export function getAreaUnderCurve(positiveScores: number[], negativeScores: number[]): number {
  return getMean(
    positiveScores.flatMap((positive) =>
      negativeScores.map((negative) => (Math.sign(positive - negative) + 1) / 2),
    ),
  );
}

export function formatPercent(share: number): string {
  return `${(100 * share).toFixed(1)}%`;
}

/** Reports the share of `outcomes` that are true. */
export function createRateRow(measure: string, outcomes: boolean[], target = ''): ReportRow {
  const count = outcomes.filter(Boolean).length;
  return {
    measure,
    result: formatPercent(count / outcomes.length),
    samples: `${count} of ${outcomes.length}`,
    target,
  };
}

export function printRows(title: string, rows: ReportRow[]): void {
  console.log(
    `\n## ${title}\n\n| Measure | Result | Samples | Target |\n| --- | --- | --- | --- |`,
  );
  for (const { measure, result, samples, target } of rows) {
    console.log(`| ${measure} | ${result} | ${samples} | ${target} |`);
  }
}
