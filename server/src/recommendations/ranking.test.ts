import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createEyeAnalysis } from '../../test/eyeAnalyses';
import {
  answersArbitrary,
  eyeAnalysisArbitrary,
  scoreArbitrary,
  traitsArbitrary,
} from '../../test/rankingArbitraries';
import { STYLES } from '../catalogue/styles';
import type { ConsultationAnswers, EyeShape, StyleCategory } from '../types/api.generated';
import { rankStyles } from './ranking';
import { measureStyle } from './styleProfile';
import { deriveTraits, EYE_SHAPES, type MeasuredEyes } from './traits';

function listTopStyles(eyes: MeasuredEyes, answers: ConsultationAnswers = {}) {
  return rankStyles(deriveTraits(eyes), answers)
    .slice(0, 3)
    .map(({ style }) => style);
}

function listTopCategories(eyeShape: EyeShape, answers?: ConsultationAnswers) {
  return listTopStyles(createEyeAnalysis(eyeShape), answers).map(({ category }) => category);
}

describe('order', () => {
  test('the top three suit the shape and are its highest scores, in order', () => {
    fc.assert(
      fc.property(traitsArbitrary, answersArbitrary, (traits, answers) => {
        const ranking = rankStyles(traits, answers);
        const suitableStyles = ranking
          .filter(({ style }) => style.suitableShapes.includes(traits.eyeShape))
          .sort((first, second) => second.score - first.score);

        expect(ranking.slice(0, 3)).toEqual(suitableStyles.slice(0, 3));
      }),
    );
  });

  test('equal scores are ordered alphabetically', () => {
    const twins = STYLES.slice(0, 1).flatMap((style) =>
      ['Zest', 'Amber', 'Mist'].map((name) => ({ ...style, name })),
    );

    const ranking = rankStyles(deriveTraits(createEyeAnalysis()), {}, twins);

    expect(ranking.map(({ style }) => style.name)).toEqual(['Amber', 'Mist', 'Zest']);
  });

  test('a score depends on the map and not on the category', () => {
    const traits = deriveTraits(createEyeAnalysis('round'));
    const relabelledStyles = STYLES.map((style) => ({ ...style, category: 'doll' as const }));

    expect(rankStyles(traits, {}, relabelledStyles).map(({ score }) => score)).toEqual(
      rankStyles(traits, {}).map(({ score }) => score),
    );
  });
});

describe('traits', () => {
  test('more downturn never raises the score of an outer-heavy style', () => {
    const outerHeavyStyles = STYLES.filter((style) => measureStyle(style).outerWeight > 0.6);
    expect(outerHeavyStyles.map(({ id }) => id)).toContain('cat-eye');

    fc.assert(
      fc.property(
        eyeAnalysisArbitrary,
        answersArbitrary,
        fc.constantFrom(...outerHeavyStyles),
        fc.tuple(scoreArbitrary, scoreArbitrary),
        (eyes, answers, style, downturns) => {
          const getScore = (downturned: number) => {
            const shapeScores = { ...eyes.shapeScores, downturned };
            return rankStyles(deriveTraits({ ...eyes, shapeScores }), answers, [style])[0]?.score;
          };

          expect(getScore(Math.max(...downturns))).toBeLessThanOrEqual(
            getScore(Math.min(...downturns)) ?? NaN,
          );
        },
      ),
    );
  });

  test('a secondary trait changes the first choice for the same shape', () => {
    const [closeSetChoice] = listTopStyles(createEyeAnalysis('almond', { 'close-set': 0.6 }));
    const [wideSetChoice] = listTopStyles(createEyeAnalysis('almond', { 'wide-set': 0.6 }));

    expect(closeSetChoice?.category).toBe('cat-eye');
    expect(['open-eye', 'doll']).toContain(wideSetChoice?.category);
  });
});

describe('agreement with lash guides', () => {
  test.each<[EyeShape, StyleCategory[]]>([
    ['almond', ['cat-eye', 'doll']],
    ['round', ['cat-eye']],
    ['hooded', ['open-eye', 'doll', 'squirrel', 'wispy']],
    ['monolid', ['cat-eye', 'doll', 'squirrel']],
    ['upturned', ['cat-eye', 'natural']],
    ['downturned', ['squirrel']],
    ['deep-set', ['open-eye']],
    ['close-set', ['cat-eye']],
    ['wide-set', ['open-eye', 'doll']],
  ])('the first choice for %s eyes is one of %j', (eyeShape, expectedCategories) => {
    expect(expectedCategories).toContain(listTopCategories(eyeShape)[0]);
  });

  test.each<[EyeShape, StyleCategory]>([
    ['round', 'doll'],
    ['hooded', 'natural'],
    ['monolid', 'natural'],
    ['downturned', 'cat-eye'],
    ['wide-set', 'cat-eye'],
  ])('%s eyes are not offered a %s style', (eyeShape, category) => {
    expect(listTopCategories(eyeShape)).not.toContain(category);
  });

  test('upturned eyes get a cat-eye for lift and a natural set for balance', () => {
    expect(listTopCategories('upturned', { goal: 'lift' })[0]).toBe('cat-eye');
    expect(listTopCategories('upturned', { goal: 'balance' })[0]).toBe('natural');
  });
});

describe('answers', () => {
  test('without answers, a wide-set monolid does not start with a bold style', () => {
    const eyes = createEyeAnalysis(
      'monolid',
      { monolid: 1, 'wide-set': 1 },
      { apertureRatio: 0.32, browGapMm: 15 },
    );

    expect(listTopStyles(eyes)[0]?.intensity).not.toBe('bold');
  });

  test.each(['subtle', 'medium', 'bold'] as const)(
    'asking for %s puts such a style first for every shape',
    (intensity) => {
      const firstIntensities = EYE_SHAPES.map(
        (shape) => listTopStyles(createEyeAnalysis(shape), { intensity })[0]?.intensity,
      );

      expect(firstIntensities).toEqual(EYE_SHAPES.map(() => intensity));
    },
  );

  test.each(EYE_SHAPES)('weak lashes keep volume fans from first place on %s eyes', (shape) => {
    const [style] = listTopStyles(createEyeAnalysis(shape), { naturalLashStrength: 'weak' });

    expect(style?.texture).not.toBe('volume');
  });
});
