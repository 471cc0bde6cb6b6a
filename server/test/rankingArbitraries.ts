import fc from 'fast-check';
import { deriveTraits, EYE_SHAPES } from '../src/recommendations/traits';
import type { ConsultationAnswers } from '../src/types/api.generated';
import { createEyeAnalysis } from './eyeAnalyses';

export const scoreArbitrary = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
const shapeArbitrary = fc.constantFrom(...EYE_SHAPES);

export const eyeAnalysisArbitrary = fc
  .tuple(
    shapeArbitrary,
    fc.dictionary(shapeArbitrary, scoreArbitrary),
    fc.record({
      apertureRatio: fc.double({ min: 0.2, max: 0.55, noNaN: true }),
      browGapMm: fc.option(fc.double({ min: 4, max: 22, noNaN: true })),
      canthalTiltDegrees: fc.constantFrom(2, null),
      spacingRatio: fc.constantFrom(1.36, null),
      lidType: fc.constantFrom('crease' as const, null),
    }),
  )
  .map((parameters) => createEyeAnalysis(...parameters));

/** Traits as measured, or with a corrected shape. */
export const traitsArbitrary = fc
  .tuple(eyeAnalysisArbitrary, fc.option(shapeArbitrary, { nil: undefined, freq: 2 }))
  .map(([eyeAnalysis, correctedShape]) => deriveTraits(eyeAnalysis, correctedShape));

export const answersArbitrary = fc.record<ConsultationAnswers>(
  {
    intensity: fc.constantFrom('subtle', 'medium', 'bold'),
    goal: fc.constantFrom('lift', 'balance'),
    wearsGlasses: fc.boolean(),
    naturalLashLength: fc.constantFrom('short', 'medium', 'long'),
    naturalLashDirection: fc.constantFrom('upward', 'straight', 'downward'),
    naturalLashStrength: fc.constantFrom('weak', 'normal', 'strong'),
    method: fc.constantFrom('extensions', 'clusters'),
  },
  { requiredKeys: [] },
);
