// Usage: npm run evaluate -- PHOTO_DIRECTORY. docs/analysis.md explains the rows.
import { loadNetworks } from '../../src/analysis/vision/landmarks/networks';
import { isCroppable, reportCloseUps, reportNonEyeCrops } from './closeUpReport';
import { reportEdgeCases } from './edgeCaseReport';
import { printRows } from './metrics';
import {
  FITTING_SET_NAMES,
  HELD_OUT_SET_NAME,
  listMissingSets,
  listPortraits,
  LONDON_SET_NAME,
  OPTIONAL_SET_NAMES,
  readPhotoDirectoryArgument,
  REQUIRED_SET_NAMES,
  requireSets,
} from './photoSets';
import { printPortraitReport, TRANSFORM_NAMES } from './portraitReport';
import { isAccepted, measureFittingSamples, measureSamples } from './samples';

const photoDirectory = readPhotoDirectoryArgument();
requireSets(photoDirectory, REQUIRED_SET_NAMES);
const missingSetNames = listMissingSets(photoDirectory, OPTIONAL_SET_NAMES);
const fittingSetNames = FITTING_SET_NAMES.filter((name) => !missingSetNames.includes(name));
for (const setName of missingSetNames) {
  console.log(`Skipping the acceptance and lid type rows of ${setName}: the set is missing`);
}
if (fittingSetNames.length < FITTING_SET_NAMES.length) {
  console.log(
    `The refitted and cross-validated rows use only ${fittingSetNames.join(' and ')}, so they differ from docs/analysis.md`,
  );
}

const networks = await loadNetworks();
const londonPortraits = await listPortraits(photoDirectory, LONDON_SET_NAME);
const transformedPortraits = londonPortraits.filter(
  ({ expression, lidLabel }) => expression === 'neutral' || lidLabel === 'monolid',
);
const heldOutPortraits = missingSetNames.includes(HELD_OUT_SET_NAME)
  ? []
  : await listPortraits(photoDirectory, HELD_OUT_SET_NAME);

console.error('Analysing up to 2,200 images on one thread; this takes a few minutes');
const samples = [
  ...(await measureFittingSamples(networks, photoDirectory, fittingSetNames)),
  ...(await measureSamples(networks, transformedPortraits, TRANSFORM_NAMES)),
  ...(await measureSamples(networks, heldOutPortraits, ['original'])),
];
await printPortraitReport(samples);

const croppableSamples = samples.filter(isAccepted).filter(isCroppable);
for (const setName of new Set(croppableSamples.map((sample) => sample.setName))) {
  const setSamples = croppableSamples.filter((sample) => sample.setName === setName);
  printRows(`Close-ups cropped from ${setName}`, [
    ...(await reportCloseUps(networks, setSamples)),
    await reportNonEyeCrops(networks, setSamples),
  ]);
}
printRows('Other inputs', await reportEdgeCases(networks, photoDirectory));
