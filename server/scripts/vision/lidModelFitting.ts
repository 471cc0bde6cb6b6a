import { getPercentile } from '../../../scripts/timing';
import {
  BAND_COUNT,
  TEXTURE_CHANNEL_NAMES,
  ZONE_COUNT,
} from '../../src/analysis/vision/traits/lidTexture';
import type { LidModel } from '../../src/analysis/vision/traits/traitModels';
import { splitByPerson } from './folds';
import type { LidLabel } from './photoSets';
import { type Example, fitLogistic, type LinearModel, predictLinear } from './regression';
import type { AcceptedSample } from './samples';

const PENALTY = 0.3;
const UNSURE_LABEL_WEIGHT = 0.5;
/** The share of lids with a sure crease or hood that cross-validation may call a monolid. */
const MONOLID_FALSE_ALARM_RATE = 0.01;

function createExample(sample: AcceptedSample, label: LidLabel): Example {
  return {
    inputs: sample.features.lidTexture,
    target: Number(sample.lidLabel === label),
    weight: sample.isLabelSure ? 1 : UNSURE_LABEL_WEIGHT,
  };
}

/** Returns the model for all samples, and each sample's logit from a model that never saw it. */
function fitWithCrossValidation(samples: AcceptedSample[], label: LidLabel) {
  const fitSubset = (subset: AcceptedSample[]) =>
    fitLogistic(
      subset.map((sample) => createExample(sample, label)),
      PENALTY,
    );
  const predictions = splitByPerson(samples).flatMap(({ training, test }) => {
    const model = fitSubset(training);
    return test.map((sample) => ({
      sample,
      logit: predictLinear(model, sample.features.lidTexture),
    }));
  });
  // The penalty makes the logits too small. This factor restores calibrated probabilities.
  const calibration = fitLogistic(
    predictions.map(({ sample, logit }) => ({ ...createExample(sample, label), inputs: [logit] })),
    0,
  );
  return { model: fitSubset(samples), predictions, logitScale: calibration.weights[0]! };
}

function toLidModel(model: LinearModel, logitScale: number, thresholdLogit: number): LidModel {
  const weights = model.weights.map((weight) => weight * logitScale);
  const getChannelWeights = (channelIndex: number) =>
    Array.from({ length: BAND_COUNT }, (_, band) => {
      const offset = (channelIndex * BAND_COUNT + band) * ZONE_COUNT;
      return weights.slice(offset, offset + ZONE_COUNT);
    });
  return {
    intercept: (model.intercept - thresholdLogit) * logitScale,
    weights: Object.fromEntries(
      TEXTURE_CHANNEL_NAMES.map((name, index) => [name, getChannelWeights(index)]),
    ) as LidModel['weights'],
  };
}

/** Separates hooded lids from visible creases, with equal weight on both. */
function fitHoodedModel(samples: AcceptedSample[]): LidModel {
  const creasedSamples = samples.filter(({ lidLabel }) => lidLabel !== 'monolid');
  const { model, logitScale } = fitWithCrossValidation(creasedSamples, 'hooded');
  return toLidModel(model, logitScale, 0);
}

/** Monolids are rare, so the threshold comes from the false-alarm rate. */
function fitMonolidModel(samples: AcceptedSample[]): LidModel {
  const { model, predictions, logitScale } = fitWithCrossValidation(samples, 'monolid');
  const otherLogits = predictions
    .filter(({ sample }) => sample.isLabelSure && sample.lidLabel !== 'monolid')
    .map(({ logit }) => logit);
  return toLidModel(model, logitScale, getPercentile(otherLogits, 1 - MONOLID_FALSE_ALARM_RATE));
}

export function fitLidModels(samples: AcceptedSample[]) {
  return { hooded: fitHoodedModel(samples), monolid: fitMonolidModel(samples) };
}
