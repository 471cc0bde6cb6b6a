import { createEyeAnalysis } from '../../src/analysis/vision/traits/eyeAnalysis';
import type { TraitModels } from '../../src/analysis/vision/traits/traitModels';
import type { EyeAnalysis } from '../../src/types/eyeAnalyzer';
import { measureRankingDistribution } from '../rankingDistribution';
import { createRateRow, formatPercent, getAreaUnderCurve, type ReportRow } from './metrics';
import type { AcceptedSample } from './samples';

export type AnalyzedSample = AcceptedSample & { analysis: EyeAnalysis };

export function analyzeSamples(samples: AcceptedSample[], models: TraitModels): AnalyzedSample[] {
  return samples.map((sample) => ({
    ...sample,
    analysis: createEyeAnalysis(sample.features, models),
  }));
}

function isHooded({ analysis }: AnalyzedSample): boolean {
  return analysis.measurements.lidType === 'hooded';
}

function isMonolid({ analysis }: AnalyzedSample): boolean {
  return analysis.measurements.lidType === 'monolid';
}

function hasVisibleCrease({ analysis: { measurements } }: AnalyzedSample): boolean {
  return measurements.lidType === 'crease' || measurements.lidType === 'deep-set';
}

export function reportHooded(name: string, samples: AnalyzedSample[]): ReportRow[] {
  const hooded = samples.filter(({ lidLabel }) => lidLabel === 'hooded');
  const creased = samples.filter(({ lidLabel }) => lidLabel === 'visible_crease');
  const listScores = (group: AnalyzedSample[]) =>
    group.map(({ analysis }) => analysis.shapeScores.hooded);
  return [
    {
      measure: `AUC, ${name}`,
      result: getAreaUnderCurve(listScores(hooded), listScores(creased)).toFixed(3),
      samples: `${hooded.length} hooded, ${creased.length} crease`,
      target: '>= 0.90',
    },
    createRateRow(`Hooded recall, ${name}`, hooded.map(isHooded), '>= 80%'),
    createRateRow(`Visible-crease recall, ${name}`, creased.map(hasVisibleCrease), '>= 80%'),
  ];
}

export function reportMonolidRecall(
  name: string,
  samples: AnalyzedSample[],
  target = '',
): ReportRow {
  const monolids = samples.filter(({ lidLabel }) => lidLabel === 'monolid');
  return createRateRow(`Monolids found, ${name}`, monolids.map(isMonolid), target);
}

export function reportFalseMonolids(name: string, samples: AnalyzedSample[]): ReportRow {
  const others = samples.filter(
    ({ lidLabel, analysis }) => lidLabel !== 'monolid' && analysis.measurements.lidType !== null,
  );
  return createRateRow(`Crease or hood read as monolid, ${name}`, others.map(isMonolid), '<= 1%');
}

/** Compares each of `others` with the same person's entry in `references`. A missing one differs. */
export function compareShapes(references: AnalyzedSample[], others: AnalyzedSample[]): boolean[] {
  return references.map(({ personId, analysis }) => {
    const other = others.find((sample) => sample.personId === personId);
    return other?.analysis.detectedEyeShape === analysis.detectedEyeShape;
  });
}

export function reportDistribution(samples: AnalyzedSample[]): ReportRow[] {
  const analyses = samples.map(({ analysis }) => analysis);
  const shapes = analyses.map(({ detectedEyeShape }) => detectedEyeShape);
  const ranking = measureRankingDistribution(analyses);
  const createShareRow = (measure: string, share: number, target: string) => ({
    measure,
    result: formatPercent(share),
    samples: String(ranking.sampleCount),
    target,
  });
  return [
    ...[...new Set(shapes)].sort().map((shape) =>
      createRateRow(
        `Primary shape ${shape}`,
        shapes.map((other) => other === shape),
        '<= 40%',
      ),
    ),
    createShareRow(
      `Most frequent first style (${ranking.mostFrequentStyleName})`,
      ranking.mostFrequentStyleShare,
      '<= 25%',
    ),
    createShareRow('Top three span two or more categories', ranking.mixedCategoryShare, '>= 95%'),
  ];
}
