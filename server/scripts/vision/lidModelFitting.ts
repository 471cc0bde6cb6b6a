import { getPercentile } from '../../../scripts/timing';
import {
  BAND_COUNT,
  TEXTURE_CHANNEL_NAMES,
  type TextureChannel,
  ZONE_COUNT,
} from '../../src/analysis/vision/traits/lidTexture';
import type { LidModel } from '../../src/analysis/vision/traits/traitModels';
import { splitByPerson } from './folds';
import type { LidLabel } from './photoSets';
import { type Example, fitLogistic, type LinearModel, predictLinear } from './regression';
import type { AcceptedSample } from './samples';

/** L2 strengths, chosen by cross-validation on the fitting sets. */
const PENALTY = 0.3;
const MONOLID_PENALTY = 0.05;
const UNSURE_LABEL_WEIGHT = 0.5;
/** The share of lids with a crease or hood that cross-validation may call a monolid. */
const MONOLID_FALSE_ALARM_RATE = 0.01;
const MIRRORED_CHANNELS: Partial<Record<TextureChannel, TextureChannel>> = {
  brighterInward: 'darkerInward',
  darkerInward: 'brighterInward',
};

function createExample(sample: AcceptedSample, label: LidLabel): Example {
  return {
    inputs: sample.features.lidTexture,
    target: Number(sample.lidLabel === label),
    weight: sample.isLabelSure ? 1 : UNSURE_LABEL_WEIGHT,
  };
}

/** Returns the model for all samples, and each sample's logit from a model that never saw it. */
function fitWithCrossValidation(samples: AcceptedSample[], label: LidLabel, penalty: number) {
  const fitSubset = (subset: AcceptedSample[]) =>
    fitLogistic(
      subset.map((sample) => createExample(sample, label)),
      penalty,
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

/** Splits one value per texture feature into a grid of bands and zones per channel. */
function toChannelGrids(values: number[]): LidModel['weights'] {
  const getGrid = (channelIndex: number) =>
    Array.from({ length: BAND_COUNT }, (_, band) => {
      const offset = (channelIndex * BAND_COUNT + band) * ZONE_COUNT;
      return values.slice(offset, offset + ZONE_COUNT);
    });
  return Object.fromEntries(
    TEXTURE_CHANNEL_NAMES.map((name, index) => [name, getGrid(index)]),
  ) as LidModel['weights'];
}

function toLidModel(model: LinearModel, logitScale: number, thresholdLogit: number): LidModel {
  return {
    intercept: (model.intercept - thresholdLogit) * logitScale,
    weights: toChannelGrids(model.weights.map((weight) => weight * logitScale)),
  };
}

/** Separates hooded lids from visible creases, with equal weight on both. */
function fitHoodedModel(samples: AcceptedSample[]): LidModel {
  const creasedSamples = samples.filter(({ lidLabel }) => lidLabel !== 'monolid');
  const { model, logitScale } = fitWithCrossValidation(creasedSamples, 'hooded', PENALTY);
  return toLidModel(model, logitScale, 0);
}

/** Monolids are rare, so the threshold comes from the false-alarm rate. */
function fitMonolidModel(samples: AcceptedSample[]): LidModel {
  const { model, predictions, logitScale } = fitWithCrossValidation(
    samples,
    'monolid',
    MONOLID_PENALTY,
  );
  const otherLogits = predictions
    .filter(({ sample }) => sample.lidLabel !== 'monolid')
    .map(({ logit }) => logit);
  return toLidModel(model, logitScale, getPercentile(otherLogits, 1 - MONOLID_FALSE_ALARM_RATE));
}

/** Returns the texture that the same lid gives when its corners are exchanged. */
function mirrorTexture(texture: number[]): number[] {
  const grids = toChannelGrids(texture);
  return TEXTURE_CHANNEL_NAMES.flatMap((name) =>
    grids[MIRRORED_CHANNELS[name] ?? name].flatMap((band) => band.toReversed()),
  );
}

/** Separates lids from their mirror images, so it needs no labels. */
function fitDirectionModel(samples: AcceptedSample[]): LidModel {
  const examples = samples.flatMap(({ features: { lidTexture } }) => [
    { inputs: lidTexture, target: 1, weight: 1 },
    { inputs: mirrorTexture(lidTexture), target: 0, weight: 1 },
  ]);
  return toLidModel(fitLogistic(examples, PENALTY), 1, 0);
}

export function fitLidModels(samples: AcceptedSample[]) {
  return {
    hooded: fitHoodedModel(samples),
    monolid: fitMonolidModel(samples),
    direction: fitDirectionModel(samples),
  };
}
