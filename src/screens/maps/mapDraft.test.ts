import fc from 'fast-check';
import { createZones } from '../../../dev/inMemoryApi/fixedCatalogue';
import type { Zone } from '../../types/api.generated';
import { CLUSTER_SIZES_MM, countClusterPieces } from './clusters';
import { createMapDraft, reduceMapDraft, type MapDraftAction } from './mapDraft';
import { findSteepSteps, resampleZones } from './zones';

const getLengths = (zones: Zone[] | null) => zones?.map(({ lengthMm }) => lengthMm);

function editDraft(lengthsMm: number[], ...actions: MapDraftAction[]) {
  const zones = createZones(lengthsMm);
  const design = { zones, rightEyeZones: null, texture: 'classic', method: 'extensions' } as const;
  return actions.reduce(reduceMapDraft, createMapDraft('almond', { name: 'Bridal', design }));
}

const CAT_EYE = [7, 8, 9, 10, 12, 14, 13];
const template = { id: 'doll', name: 'Doll', design: editDraft([8, 10, 12]).design };
const validLengths = fc.array(fc.integer({ min: 6, max: 18 }), { minLength: 3, maxLength: 10 });

test('a new map has seven zones', () => {
  expect(createMapDraft('almond').design.zones).toHaveLength(7);
});

test('resampling keeps both corners and interpolates between them', () => {
  expect(getLengths(resampleZones(createZones([8, 14, 10]), 5))).toEqual([8, 11, 14, 12, 10]);
});

test('resampled zones are numbered from 1', () => {
  fc.assert(
    fc.property(validLengths, fc.integer({ min: 3, max: 10 }), (lengthsMm, zoneCount) => {
      expect(resampleZones(createZones(lengthsMm), zoneCount).map(({ index }) => index)).toEqual(
        Array.from({ length: zoneCount }, (_, position) => position + 1),
      );
    }),
  );
});

test('lowering and restoring the zone count restores the lengths', () => {
  const { design } = editDraft(
    CAT_EYE,
    { type: 'setZoneCount', zoneCount: 3 },
    { type: 'setZoneCount', zoneCount: 7 },
  );

  expect(getLengths(design.zones)).toEqual(CAT_EYE);
});

test('any map converts to five clusters in tray sizes', () => {
  fc.assert(
    fc.property(validLengths, (lengthsMm) => {
      const { zones } = editDraft(lengthsMm, { type: 'setMethod', method: 'clusters' }).design;
      expect(zones.filter(({ lengthMm }) => CLUSTER_SIZES_MM.includes(lengthMm))).toHaveLength(5);
    }),
  );
});

test('switching to clusters and back restores the zones', () => {
  const { design } = editDraft(
    CAT_EYE,
    { type: 'setMethod', method: 'clusters' },
    { type: 'setMethod', method: 'extensions' },
  );

  expect(getLengths(design.zones)).toEqual(CAT_EYE);
});

test('a new zone count applies to both separate eyes', () => {
  const { design } = editDraft(
    CAT_EYE,
    { type: 'setSeparateEyes', hasSeparateEyes: true },
    { type: 'setZoneCount', zoneCount: 4 },
  );

  expect([design.zones.length, design.rightEyeZones?.length]).toEqual([4, 4]);
});

test('an edit without a position changes every zone', () => {
  const { design } = editDraft([8, 9, 10], {
    type: 'editZone',
    side: 'left',
    changes: { curl: 'D' },
  });

  expect(design.zones.map(({ curl }) => curl)).toEqual(['D', 'D', 'D']);
});

test('editing a copied template leaves the template unchanged', () => {
  editDraft(
    CAT_EYE,
    { type: 'applyTemplate', template },
    { type: 'editZone', side: 'left', position: 0, changes: { lengthMm: 18 } },
  );

  expect(getLengths(template.design.zones)).toEqual([8, 10, 12]);
});

test('a template keeps the name of a map that has one', () => {
  const draft = editDraft(CAT_EYE, { type: 'applyTemplate', template });

  expect(draft.name).toBe('Bridal');
});

test.each([
  [[8, 11, 8], []],
  [[7.3, 10.3, 10], []],
  [
    [8, 12, 8.5],
    [1, 2],
  ],
])('the lengths %j step steeply after the zones %j', (lengthsMm, expectedIndexes) => {
  expect(findSteepSteps(createZones(lengthsMm))).toEqual(expectedIndexes);
});

test('cluster pieces are counted over two different eyes', () => {
  const design = { ...editDraft([8, 10, 10]).design, rightEyeZones: createZones([10, 12, 8]) };

  expect(countClusterPieces(design)).toEqual([
    { lengthMm: 8, curl: 'C', pieceCount: 2 },
    { lengthMm: 10, curl: 'C', pieceCount: 3 },
    { lengthMm: 12, curl: 'C', pieceCount: 1 },
  ]);
});

test('cluster pieces of one length are counted by curl', () => {
  const { design } = editDraft([10, 10, 10], {
    type: 'editZone',
    side: 'left',
    position: 2,
    changes: { curl: 'D' },
  });

  expect(countClusterPieces(design)).toEqual([
    { lengthMm: 10, curl: 'C', pieceCount: 4 },
    { lengthMm: 10, curl: 'D', pieceCount: 2 },
  ]);
});
