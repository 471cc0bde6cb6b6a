import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createEyeAnalysis } from '../../test/eyeAnalyses';
import { answersArbitrary, traitsArbitrary } from '../../test/rankingArbitraries';
import type { StyleFit } from '../types/api.generated';
import { listFeatures } from './features';
import { listStyleFits } from './styleFits';
import { deriveTraits, type EyeTraits } from './traits';

function assertForEveryWearer(check: (fits: StyleFit[]) => void) {
  fc.assert(
    fc.property(traitsArbitrary, answersArbitrary, (traits, answers) =>
      check(listStyleFits(traits, answers)),
    ),
  );
}

function joinSentences(fits: StyleFit[]): string {
  return fits
    .flatMap((fit) => [fit.reason, ...fit.supportingReasons, ...fit.fitNotes, ...fit.warnings])
    .join(' ');
}

function joinAllTexts(traits: EyeTraits): string {
  return `${listFeatures(traits).join(' ')} ${joinSentences(listStyleFits(traits, {}))}`;
}

describe('reasons', () => {
  test('every shape and answer gives three suitable styles with different reasons', () => {
    assertForEveryWearer((fits) => {
      const topFits = fits.slice(0, 3);
      const reasonsWithoutLengths = topFits.map(({ reason }) => reason.replace(/\d+/g, ''));

      expect(topFits.map(({ isSuitable }) => isSuitable)).toEqual([true, true, true]);
      expect(new Set(reasonsWithoutLengths).size).toBe(3);
    });
  });

  test("a reason fits two lines of the app's card", () => {
    assertForEveryWearer((fits) => {
      expect(fits.filter(({ reason }) => reason.length > 70)).toEqual([]);
    });
  });

  test('no sentence keeps a placeholder or addresses the reader', () => {
    assertForEveryWearer((fits) => {
      expect(joinSentences(fits)).not.toMatch(/[{}]|\byour?\b/i);
    });
  });

  test.each([
    ['almond', /almond/],
    ['round', /round/],
    ['hooded', /hood/],
    ['monolid', /monolid/],
    ['upturned', /lift|upward/],
    ['downturned', /dips|downturn/],
    ['deep-set', /deep-set/],
    ['close-set', /close-set/],
    ['wide-set', /wide-set/],
  ] as const)('the first reason for %s eyes names that feature', (eyeShape, expectedPattern) => {
    const [fit] = listStyleFits(deriveTraits(createEyeAnalysis(eyeShape)), {});

    expect(fit?.reason).toMatch(expectedPattern);
  });

  test('a reason quotes the fitted length', () => {
    const traits = deriveTraits(createEyeAnalysis('downturned'));

    const [fit] = listStyleFits(traits, { wearsGlasses: true });

    expect(fit?.reason).toContain('11\u00a0mm');
  });

  test('a wing that fitting removed is not given as a reason', () => {
    const traits = deriveTraits(createEyeAnalysis('close-set', { downturned: 0.6 }));

    const fits = listStyleFits(traits, {}).filter(({ styleId }) => styleId === 'wispy');

    expect(fits).toHaveLength(1);
    expect(joinSentences(fits)).not.toMatch(/\bwing|outwards|sweep/i);
  });

  test('a cluster map that is described as a wing is longer at the corner than at the centre', () => {
    fc.assert(
      fc.property(traitsArbitrary, answersArbitrary, (traits, answers) => {
        const flatFits = listStyleFits(traits, { ...answers, method: 'clusters' }).filter(
          ({ zones }) => zones[4]?.lengthMm === zones[2]?.lengthMm,
        );
        const reasons = flatFits.flatMap((fit) => [fit.reason, ...fit.supportingReasons]);

        expect(reasons.filter((reason) => /\bwing|sweep/i.test(reason))).toEqual([]);
      }),
    );
  });

  test('a relaxed curl that fitting replaced is not warned of', () => {
    const traits = deriveTraits(createEyeAnalysis('hooded'));

    const fits = listStyleFits(traits, { method: 'clusters' });

    expect(joinSentences(fits.filter(({ zones }) => zones[0]?.curl === 'D'))).not.toMatch(
      /relaxed curl/,
    );
  });

  test('an unsuitable style is explained by its drawback', () => {
    const fits = listStyleFits(deriveTraits(createEyeAnalysis('downturned')), {});

    expect(fits.find(({ styleId }) => styleId === 'fox')?.reason).toBe(
      'Long outer lashes can pull downturned corners lower.',
    );
  });

  test('a wing on wide-set eyes is warned of once', () => {
    const fits = listStyleFits(deriveTraits(createEyeAnalysis('round', { 'wide-set': 0.9 })), {});
    const fit = fits.filter(({ styleId }) => styleId === 'kitten');

    expect(joinSentences(fit).match(/further apart/g)).toHaveLength(1);
  });

  test("a style's length is warned of once", () => {
    const traits = deriveTraits(createEyeAnalysis('hooded', {}, { browGapMm: 7 }));
    const fits = listStyleFits(traits, { wearsGlasses: true, intensity: 'bold' });
    const fit = fits.filter(({ styleId }) => styleId === 'manga');

    expect(joinSentences(fit).match(/relies on length/g)).toHaveLength(1);
  });

  test('a recommendation warns what to avoid for a secondary trait', () => {
    const [fit] = listStyleFits(deriveTraits(createEyeAnalysis('round', { downturned: 0.6 })), {});

    expect(fit?.warnings).toContain(
      'Avoid extra length in the last zone: it pulls the corner down.',
    );
  });
});

describe('stated traits', () => {
  test('chips list the clear traits other than the shape', () => {
    const eyes = createEyeAnalysis('hooded', { upturned: 0.6 }, { lidType: 'hooded' });

    expect(listFeatures(deriveTraits(eyes))).toEqual([
      'Lifted corners',
      'Almond outline',
      'Even spacing',
    ]);
  });

  test('nothing is said about tilt or spacing for one eye', () => {
    const eyes = createEyeAnalysis(
      'almond',
      { upturned: 0, downturned: 0, 'close-set': 0, 'wide-set': 0 },
      { canthalTiltDegrees: null, spacingRatio: null },
    );

    expect(joinAllTexts(deriveTraits(eyes))).not.toMatch(
      /spac(ed|ing)|-set|tilt|turned|downturn|lifted corners/i,
    );
  });

  test('a small opening counts as slender only without a smile', () => {
    const eyes = createEyeAnalysis('almond', {}, { apertureRatio: 0.28 });
    const smilingTraits = deriveTraits({ ...eyes, photoQualityWarnings: ['smile'] });

    expect(listFeatures(deriveTraits(eyes))).toContain('Slender opening');
    expect(listFeatures(smilingTraits)).not.toContain('Slender opening');
  });

  test('a trait below the threshold is never named', () => {
    const traits = deriveTraits(createEyeAnalysis('almond', { hooded: 0.49 }));

    expect(joinAllTexts(traits)).not.toMatch(/hood/i);
  });
});

describe('a corrected shape', () => {
  test('replaces the detected shape in every text', () => {
    const texts = joinAllTexts(deriveTraits(createEyeAnalysis('hooded'), 'round'));

    expect(texts).toMatch(/round eyes/);
    expect(texts).not.toMatch(/hood/i);
  });

  test('removes the chip that contradicts it', () => {
    const features = listFeatures(deriveTraits(createEyeAnalysis('almond'), 'monolid'));

    expect(features).toEqual(['Neutral tilt', 'Even spacing']);
  });

  test('overrules the opposite trait', () => {
    const eyes = createEyeAnalysis('round', { upturned: 0.7 });

    expect(listFeatures(deriveTraits(eyes, 'downturned'))).not.toContain('Lifted corners');
  });
});
