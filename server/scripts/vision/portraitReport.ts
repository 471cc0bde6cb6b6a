import traitModels from '../../src/analysis/vision/traits/traitModels.json';
import { splitByPerson } from './folds';
import { reportLidError } from './landmarkReport';
import { createRateRow, printRows } from './metrics';
import { FITTING_SET_NAMES, HELD_OUT_SET_NAME, LONDON_SET_NAME } from './photoSets';
import {
  type AcceptedSample,
  FITTING_VARIANT_NAMES,
  isAccepted,
  type Sample,
  type VariantName,
} from './samples';
import { fitLidModels } from './lidModelFitting';
import { fitTraitModels } from './traitModelFitting';
import {
  type AnalyzedSample,
  analyzeSamples,
  compareShapes,
  reportDistribution,
  reportFalseMonolids,
  reportHooded,
  reportMonolidRecall,
} from './traitReport';

export const TRANSFORM_NAMES: VariantName[] = ['mirrored', 'rotated', 'rescaled'];
const DISTRIBUTION_SET_NAMES = [LONDON_SET_NAME, 'synthetic-portraits'];

function selectSamples<Item extends Sample>(samples: Item[], criteria: Partial<Sample>): Item[] {
  const keys = Object.keys(criteria) as (keyof Sample)[];
  return samples.filter((sample) => keys.every((key) => sample[key] === criteria[key]));
}

function selectOriginals<Item extends Sample>(samples: Item[], criteria: Partial<Sample> = {}) {
  return selectSamples(samples, { ...criteria, variantName: 'original' });
}

function listMeasuredSets(samples: Sample[], setNames: string[]): string[] {
  return setNames.filter((setName) => selectSamples(samples, { setName }).length > 0);
}

function selectFittingSamples(samples: AcceptedSample[]): AcceptedSample[] {
  return samples.filter(
    ({ setName, variantName }) =>
      FITTING_SET_NAMES.includes(setName) && FITTING_VARIANT_NAMES.includes(variantName),
  );
}

/** Analyses one fitting set with lid models that are refitted on the other sets. */
function analyzeLeftOutSet(samples: AcceptedSample[], setName: string): AnalyzedSample[] {
  const training = selectFittingSamples(samples).filter((sample) => sample.setName !== setName);
  return analyzeSamples(selectSamples(samples, { setName }), {
    ...traitModels,
    ...fitLidModels(training),
  });
}

function printHeldOutLidTypes(samples: AnalyzedSample[]): void {
  const heldOut = selectOriginals(samples, { setName: HELD_OUT_SET_NAME });
  if (heldOut.length === 0) return;
  printRows(
    `Lid type against model labels: committed models on the held-out ${HELD_OUT_SET_NAME}`,
    [
      ...reportHooded('sure labels', selectSamples(heldOut, { isLabelSure: true })),
      ...reportHooded('all labels', heldOut),
      reportFalseMonolids('sure labels', selectSamples(heldOut, { isLabelSure: true })),
      reportFalseMonolids('all labels', heldOut),
    ],
  );
}

function printLidTypes(samples: AnalyzedSample[]): void {
  for (const setName of listMeasuredSets(samples, FITTING_SET_NAMES)) {
    const leftOut = analyzeLeftOutSet(samples, setName);
    const originals = selectOriginals(leftOut);
    printRows(`Lid type against model labels: ${setName}, with models refitted without it`, [
      ...reportHooded('sure labels', selectSamples(originals, { isLabelSure: true })),
      ...reportHooded('all labels', originals),
      reportMonolidRecall('all labels', originals),
      reportFalseMonolids('all labels', originals),
    ]);
  }
  const london = selectSamples(samples, { setName: LONDON_SET_NAME });
  printRows('Monolid: committed models on the London set, which they are fitted on', [
    reportMonolidRecall('neutral, smiling and transformed', london, '100%'),
    reportFalseMonolids('neutral and smiling', selectOriginals(london)),
  ]);
}

function printStability(samples: AnalyzedSample[]): void {
  const compareExpressions = (group: AnalyzedSample[]) =>
    compareShapes(
      selectOriginals(group, { expression: 'neutral' }),
      selectOriginals(group, { expression: 'smiling' }),
    );
  const crossValidated = splitByPerson(samples).flatMap(({ training, test }) =>
    analyzeSamples(test, fitTraitModels(selectFittingSamples(training))),
  );
  const neutrals = selectSamples(samples, { expression: 'neutral' });
  const compareVariant = (variantName: VariantName) =>
    compareShapes(selectOriginals(neutrals), selectSamples(neutrals, { variantName }));

  printRows('Same primary shape, London set', [
    createRateRow(
      'Mirrored, rotated or rescaled',
      TRANSFORM_NAMES.flatMap(compareVariant),
      '>= 95%',
    ),
    ...TRANSFORM_NAMES.map((name) => createRateRow(`Only ${name}`, compareVariant(name), '>= 95%')),
    createRateRow('Side shadow and soft focus', compareVariant('degraded')),
    createRateRow(
      'Neutral against smiling, committed models',
      compareExpressions(samples),
      '>= 85%',
    ),
    createRateRow(
      'Neutral against smiling, cross-validated',
      compareExpressions(crossValidated),
      '>= 85%',
    ),
    // A correction could raise the agreement by making every smiling face almond.
    ...(['neutral', 'smiling'] as const).map((expression) =>
      createRateRow(
        `Almond among the ${expression} photos`,
        selectOriginals(samples, { expression }).map(
          ({ analysis }) => analysis.detectedEyeShape === 'almond',
        ),
      ),
    ),
  ]);
}

function printWarnings(samples: AnalyzedSample[]): void {
  const listWarnings = (expression: Sample['expression']) =>
    selectOriginals(samples, { expression }).map(({ analysis }) => analysis.photoQualityWarnings);
  printRows('Photo warnings, London set', [
    createRateRow(
      'Neutral photos with any warning',
      listWarnings('neutral').map((list) => list.length > 0),
    ),
    createRateRow(
      'Smiling photos warned as a smile',
      listWarnings('smiling').map((list) => list.includes('smile')),
    ),
  ]);
}

export async function printPortraitReport(samples: Sample[]): Promise<void> {
  const analyzed = analyzeSamples(samples.filter(isAccepted), traitModels);
  printRows(
    'Landmarks against human-placed points, London set',
    await reportLidError(selectOriginals(analyzed, { expression: 'neutral' })),
  );
  printRows(
    'Portraits accepted',
    listMeasuredSets(samples, [...FITTING_SET_NAMES, HELD_OUT_SET_NAME]).flatMap((setName) => {
      const originals = selectOriginals(samples, { setName });
      return [
        createRateRow(setName, originals.map(isAccepted), '>= 99%'),
        createRateRow(
          `${setName}, with both eyes`,
          originals.map(({ features }) => features?.eyes.length === 2),
        ),
      ];
    }),
  );
  printHeldOutLidTypes(analyzed);
  printLidTypes(analyzed);
  printStability(analyzed);
  printWarnings(analyzed);
  printRows(
    `Distribution over ${DISTRIBUTION_SET_NAMES.join(' and ')}, one photo per person`,
    reportDistribution(
      selectOriginals(analyzed).filter(
        ({ setName, expression }) =>
          DISTRIBUTION_SET_NAMES.includes(setName) && expression !== 'smiling',
      ),
    ),
  );
}
