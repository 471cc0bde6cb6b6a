import { applySigmoid, getDotProduct, getSum } from '../statistics';
import { MOUTH_FEATURE_NAMES, type MouthShape } from './faceGeometry';
import { TEXTURE_CHANNEL_NAMES, type TextureChannel } from './lidTexture';
import type { PhotoFeatures, Proportions } from './photoFeatures';

export type ProportionName = keyof Proportions;

/** What changes the proportions of one person between photos. All are 0 in a typical photo. */
export interface Covariates {
  smile: number;
  /** How far a smile has raised the lower lid. People differ in this more than in their mouths. */
  squint: number;
  pitchDegrees: number;
  aperture: number;
}

/** A logistic model with one weight per channel, band and zone of the lid texture. */
export interface LidModel {
  intercept: number;
  weights: Record<TextureChannel, number[][]>;
}

export interface Norm {
  median: number;
  deviation: number;
}

/** The contents of traitModels.json, which `npm run fit` writes. */
export interface TraitModels {
  smile: { intercept: number; weights: MouthShape };
  typicalPhoto: { pitchDegrees: number; aperture: number; lowerLidGap: number };
  /** The change in each proportion per unit of each covariate. */
  slopes: Record<ProportionName, Partial<Covariates>>;
  norms: Record<ProportionName, Norm>;
  hooded: LidModel;
  monolid: LidModel;
  /** Whether the texture's first zone really is the outer corner. */
  direction: LidModel;
}

export function predictLidLogit({ intercept, weights }: LidModel, lidTexture: number[]): number {
  const flatWeights = TEXTURE_CHANNEL_NAMES.flatMap((channel) => weights[channel].flat());
  return intercept + getDotProduct(flatWeights, lidTexture);
}

export function predictLidProbability(model: LidModel, lidTexture: number[]): number {
  return applySigmoid(predictLidLogit(model, lidTexture));
}

function predictSmileProbability({ intercept, weights }: TraitModels['smile'], mouth: MouthShape) {
  return applySigmoid(
    intercept + getSum(MOUTH_FEATURE_NAMES.map((name) => weights[name] * mouth[name])),
  );
}

export function getCovariates(
  { face, proportions, lowerLidGap }: PhotoFeatures,
  { smile, typicalPhoto }: Pick<TraitModels, 'smile' | 'typicalPhoto'>,
): Covariates {
  const smileProbability = face ? predictSmileProbability(smile, face.mouth) : 0;
  return {
    smile: smileProbability,
    squint: smileProbability * (typicalPhoto.lowerLidGap - lowerLidGap),
    pitchDegrees: face ? face.pitchDegrees - typicalPhoto.pitchDegrees : 0,
    aperture: proportions.aperture - typicalPhoto.aperture,
  };
}

/** Estimates the proportions that a level head with a relaxed face would show. */
export function correctProportions(
  proportions: Proportions,
  covariates: Covariates,
  slopes: TraitModels['slopes'],
): Proportions {
  const getShift = (name: ProportionName) => {
    const { smile = 0, squint = 0, pitchDegrees = 0, aperture = 0 } = slopes[name];
    return (
      smile * covariates.smile +
      squint * covariates.squint +
      pitchDegrees * covariates.pitchDegrees +
      aperture * covariates.aperture
    );
  };
  const correctValue = (name: ProportionName) => {
    const value = proportions[name];
    return value === null ? null : value - getShift(name);
  };
  return {
    aperture: proportions.aperture - getShift('aperture'),
    tiltDegrees: correctValue('tiltDegrees'),
    spacing: correctValue('spacing'),
    browGap: correctValue('browGap'),
    browProjection: correctValue('browProjection'),
  };
}
