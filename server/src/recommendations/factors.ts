import type { ConsultationAnswers } from '../types/api.generated';
import type { EyeTraits, Trait } from './traits';

type AnswerFactor =
  | 'prefersSubtle'
  | 'prefersMedium'
  | 'prefersBold'
  | 'noIntensityPreference'
  | 'prefersLift'
  | 'prefersBalance'
  | 'glasses'
  | 'shortLashes'
  | 'longLashes'
  | 'upwardLashes'
  | 'straightLashes'
  | 'downwardLashes'
  | 'weakLashes'
  | 'strongLashes'
  | 'clusters';

/** Something true of the wearer that makes a style more or less suitable. */
export type Factor = Trait | AnswerFactor;

/** Returns each factor's score: 0 to 1 for a trait, 0 or 1 for an answer. */
export function scoreFactors(
  traits: EyeTraits,
  answers: ConsultationAnswers,
): Record<Factor, number> {
  return {
    ...traits.scores,
    prefersSubtle: Number(answers.intensity === 'subtle'),
    prefersMedium: Number(answers.intensity === 'medium'),
    prefersBold: Number(answers.intensity === 'bold'),
    noIntensityPreference: Number(answers.intensity === undefined),
    prefersLift: Number(answers.goal === 'lift'),
    prefersBalance: Number(answers.goal === 'balance'),
    glasses: Number(answers.wearsGlasses === true),
    shortLashes: Number(answers.naturalLashLength === 'short'),
    longLashes: Number(answers.naturalLashLength === 'long'),
    upwardLashes: Number(answers.naturalLashDirection === 'upward'),
    straightLashes: Number(answers.naturalLashDirection === 'straight'),
    downwardLashes: Number(answers.naturalLashDirection === 'downward'),
    weakLashes: Number(answers.naturalLashStrength === 'weak'),
    strongLashes: Number(answers.naturalLashStrength === 'strong'),
    clusters: Number(answers.method === 'clusters'),
  };
}
