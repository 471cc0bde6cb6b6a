import { getPercentile } from '../../../scripts/timing';
import {
  MOUTH_FEATURE_NAMES,
  type MouthShape,
} from '../../src/analysis/vision/traits/faceGeometry';
import type { PhotoFeatures } from '../../src/analysis/vision/traits/photoFeatures';
import {
  correctProportions,
  type Covariates,
  getCovariates,
  type ProportionName,
  type TraitModels,
} from '../../src/analysis/vision/traits/traitModels';
import { fitLidModels } from './lidModelFitting';
import { fitLeastSquares, fitLogistic, getDeviation } from './regression';
import type { AcceptedSample } from './samples';

type CovariateModels = Pick<TraitModels, 'smile' | 'typicalPhoto'>;

interface ExpressionPair {
  neutral: PhotoFeatures;
  smiling: PhotoFeatures;
}

/** The network shortens the contour of a narrowed eye, which makes the eyes look further apart. */
const COVARIATE_NAMES: Record<ProportionName, (keyof Covariates)[]> = {
  aperture: ['smile', 'squint'],
  tiltDegrees: ['smile', 'pitchDegrees'],
  spacing: ['pitchDegrees', 'aperture'],
  browGap: ['smile', 'pitchDegrees'],
  browProjection: ['smile'],
};
const SMILE_PENALTY = 0.02;

function mapProportions<Value>(getValue: (name: ProportionName) => Value) {
  const names = Object.keys(COVARIATE_NAMES) as ProportionName[];
  return Object.fromEntries(names.map((name) => [name, getValue(name)])) as Record<
    ProportionName,
    Value
  >;
}

/** Returns each person's neutral and smiling original, where both show a face with two eyes. */
function listExpressionPairs(samples: AcceptedSample[]): ExpressionPair[] {
  const originals = samples.filter(
    ({ variantName, features }) =>
      variantName === 'original' && features.face && features.eyes.length === 2,
  );
  return originals
    .filter(({ expression }) => expression === 'neutral')
    .flatMap(({ personId, features }) => {
      const other = originals.find(
        (sample) => sample.personId === personId && sample.expression === 'smiling',
      );
      return other ? [{ neutral: features, smiling: other.features }] : [];
    });
}

function fitSmileModel(pairs: ExpressionPair[]): TraitModels['smile'] {
  const examples = pairs.flatMap(({ neutral, smiling }) =>
    [neutral, smiling].map(({ face }, target) => ({
      inputs: MOUTH_FEATURE_NAMES.map((name) => face!.mouth[name]),
      target,
      weight: 1,
    })),
  );
  const { intercept, weights } = fitLogistic(examples, SMILE_PENALTY);
  const entries = MOUTH_FEATURE_NAMES.map((name, index) => [name, weights[index]]);
  return { intercept, weights: Object.fromEntries(entries) as MouthShape };
}

/** Regresses on differences within a person, so differences between people do not enter. */
function fitSlopes(pairs: ExpressionPair[], name: ProportionName, models: CovariateModels) {
  const covariateNames = COVARIATE_NAMES[name];
  const createExample = (from: PhotoFeatures, to: PhotoFeatures) => ({
    inputs: covariateNames.map(
      (key) => getCovariates(to, models)[key] - getCovariates(from, models)[key],
    ),
    target: to.proportions[name]! - from.proportions[name]!,
    weight: 1,
  });
  // Each pair enters in both directions, which makes the intercept 0.
  const { weights } = fitLeastSquares(
    pairs.flatMap(({ neutral, smiling }) => [
      createExample(neutral, smiling),
      createExample(smiling, neutral),
    ]),
  );
  return Object.fromEntries(covariateNames.map((key, index) => [key, weights[index]]));
}

/** Only real photos give the corrections and norms. The lid models use every sample. */
export function fitTraitModels(samples: AcceptedSample[]): TraitModels {
  const pairs = listExpressionPairs(samples);
  const neutrals = pairs.map(({ neutral }) => neutral);
  const getNeutralMedian = (getValue: (features: PhotoFeatures) => number) =>
    getPercentile(neutrals.map(getValue), 0.5);
  const covariateModels = {
    smile: fitSmileModel(pairs),
    typicalPhoto: {
      pitchDegrees: getNeutralMedian(({ face }) => face!.pitchDegrees),
      aperture: getNeutralMedian(({ proportions }) => proportions.aperture),
      lowerLidGap: getNeutralMedian(({ lowerLidGap }) => lowerLidGap),
    },
  };
  const slopes = mapProportions((name) => fitSlopes(pairs, name, covariateModels));
  const correctedNeutrals = neutrals.map((features) =>
    correctProportions(features.proportions, getCovariates(features, covariateModels), slopes),
  );
  const norms = mapProportions((name) => {
    const values = correctedNeutrals.map((proportions) => proportions[name]!);
    return { median: getPercentile(values, 0.5), deviation: getDeviation(values) };
  });
  return {
    ...covariateModels,
    slopes,
    norms,
    ...fitLidModels(samples),
  };
}
