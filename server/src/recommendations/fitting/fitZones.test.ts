import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createEyeAnalysis } from '../../../test/eyeAnalyses';
import { answersArbitrary, traitsArbitrary } from '../../../test/rankingArbitraries';
import { STYLES } from '../../catalogue/styles';
import type { ConsultationAnswers, Zone } from '../../types/api.generated';
import { deriveTraits, type MeasuredEyes } from '../traits';
import { getMaxLengthMm } from '../zoneStatistics';
import type { Wearer } from './adjustment';
import { fitZones } from './fitZones';

function assertForEveryWearer(check: (catalogueZones: Zone[], wearer: Wearer) => void) {
  fc.assert(
    fc.property(
      fc.constantFrom(...STYLES),
      traitsArbitrary,
      answersArbitrary,
      (style, traits, answers) => check(style.zones, { traits, answers }),
    ),
    { numRuns: 1000 },
  );
}

function fitStyle(styleId: string, eyes: MeasuredEyes, answers: ConsultationAnswers = {}) {
  const catalogueZones = STYLES.find(({ id }) => id === styleId)?.zones ?? [];
  const { zones, fitNotes } = fitZones(catalogueZones, { traits: deriveTraits(eyes), answers });
  return {
    lengthsMm: zones.map(({ lengthMm }) => lengthMm),
    curls: zones.map(({ curl }) => curl),
    thicknessMm: zones[0]?.thicknessMm,
    fitNotes,
  };
}

describe('safety limits', () => {
  test('no zone is more than 3 mm longer than the natural lashes', () => {
    assertForEveryWearer((catalogueZones, wearer) => {
      const naturalLengthMm = { short: 8, medium: 10, long: 12 }[
        wearer.answers.naturalLashLength ?? 'medium'
      ];

      expect(getMaxLengthMm(fitZones(catalogueZones, wearer).zones)).toBeLessThanOrEqual(
        naturalLengthMm + 3,
      );
    });
  });

  test('no zone is under 6 mm or steps more than 3 mm from its neighbour', () => {
    assertForEveryWearer((catalogueZones, wearer) => {
      const lengthsMm = fitZones(catalogueZones, wearer).zones.map(({ lengthMm }) => lengthMm);
      const stepsMm = lengthsMm.map((length, index) => length - (lengthsMm[index - 1] ?? length));

      expect(Math.min(...lengthsMm)).toBeGreaterThanOrEqual(6);
      expect(Math.max(...stepsMm.map(Math.abs))).toBeLessThanOrEqual(3);
    });
  });

  test('glasses never lengthen a zone', () => {
    assertForEveryWearer((catalogueZones, { traits, answers }) => {
      const fit = (wearsGlasses: boolean) =>
        fitZones(catalogueZones, { traits, answers: { ...answers, wearsGlasses } }).zones;
      const zonesWithoutGlasses = fit(false);

      fit(true).forEach(({ lengthMm }, index) => {
        expect(lengthMm).toBeLessThanOrEqual(zonesWithoutGlasses[index]?.lengthMm ?? NaN);
      });
    });
  });

  test('deep-set eyes never get D or L curl', () => {
    assertForEveryWearer((catalogueZones, { traits, answers }) => {
      const deepSetTraits = { ...traits, scores: { ...traits.scores, 'deep-set': 0.8 } };
      const { zones } = fitZones(catalogueZones, { traits: deepSetTraits, answers });

      expect(zones.filter(({ curl }) => curl === 'D' || curl === 'L')).toEqual([]);
    });
  });

  test('clusters are five tray sizes in C or D curl', () => {
    assertForEveryWearer((catalogueZones, { traits, answers }) => {
      const wearer: Wearer = { traits, answers: { ...answers, method: 'clusters' } };
      const { zones } = fitZones(catalogueZones, wearer);

      expect(zones).toHaveLength(5);
      for (const { lengthMm, curl } of zones) {
        expect([8, 10, 12, 14]).toContain(lengthMm);
        expect(['C', 'D']).toContain(curl);
      }
    });
  });
});

describe('adjustments', () => {
  test('all clusters come from a tray of one curl', () => {
    assertForEveryWearer((catalogueZones, { traits, answers }) => {
      const wearer: Wearer = { traits, answers: { ...answers, method: 'clusters' } };
      const { zones } = fitZones(catalogueZones, wearer);

      expect(new Set(zones.map(({ curl }) => curl)).size).toBe(1);
    });
  });

  test('average almond eyes keep the catalogue map', () => {
    expect(fitStyle('cat-eye', createEyeAnalysis())).toMatchObject({
      lengthsMm: [7, 8, 9, 10, 11, 12, 11],
      fitNotes: [],
    });
  });

  test('the curl is stronger only under a hood', () => {
    const { curls } = fitStyle('natural', createEyeAnalysis('hooded'));

    expect(curls).toEqual(['C', 'C', 'C', 'CC', 'CC', 'CC', 'C']);
  });

  test('straight lashes on a monolid get L curl', () => {
    const { curls } = fitStyle('doll', createEyeAnalysis('monolid'), {
      naturalLashDirection: 'straight',
    });

    expect(curls).toContain('L');
  });

  test('the peak moves before a downturn', () => {
    const { lengthsMm } = fitStyle('cat-eye', createEyeAnalysis('downturned'));

    expect(lengthsMm).toEqual([7, 8, 9, 10, 11, 10, 9]);
  });

  test('a small brow gap shortens the map and says so', () => {
    expect(fitStyle('cat-eye', createEyeAnalysis('almond', {}, { browGapMm: 8 }))).toMatchObject({
      lengthsMm: [6, 7, 8, 9, 10, 11, 10],
      fitNotes: ['Kept to 11 mm to stay clear of the brow.'],
    });
  });

  test('weak lashes get a finer diameter', () => {
    const fittedMap = fitStyle('cat-eye', createEyeAnalysis(), { naturalLashStrength: 'weak' });

    expect(fittedMap.thicknessMm).toBe(0.05);
  });

  test('an adjustment that a limit undoes leaves no note', () => {
    const { fitNotes } = fitStyle('mascara', createEyeAnalysis('deep-set'), {
      naturalLashDirection: 'downward',
    });

    expect(fitNotes).not.toContain('A stronger curl lifts lashes that point downwards.');
  });

  test.each([
    ['cat-eye', [8, 10, 10, 12, 12]],
    ['open-eye', [8, 10, 12, 10, 8]],
    ['squirrel', [8, 10, 10, 12, 10]],
  ])('clusters keep the outline of %s', (styleId, expectedSizesMm) => {
    const { lengthsMm } = fitStyle(styleId, createEyeAnalysis(), { method: 'clusters' });

    expect(lengthsMm).toEqual(expectedSizesMm);
  });
});
