// Usage: npm run evaluate -- PHOTO_DIRECTORY. docs/analysis.md explains the rows.
import { loadNetworks } from '../../src/analysis/vision/landmarks/networks';
import { reportEdgeCases } from './edgeCaseReport';
import { printRows } from './metrics';
import {
  HELD_OUT_SET_NAME,
  listPortraits,
  LONDON_SET_NAME,
  readPhotoDirectoryArgument,
} from './photoSets';
import { printPortraitReport, TRANSFORM_NAMES } from './portraitReport';
import { measureFittingSamples, measureSamples } from './samples';

const photoDirectory = readPhotoDirectoryArgument();
const networks = await loadNetworks();
const londonPortraits = await listPortraits(photoDirectory, LONDON_SET_NAME);
const transformedPortraits = londonPortraits.filter(
  ({ expression, lidLabel }) => expression === 'neutral' || lidLabel === 'monolid',
);

console.error('Analysing about 1,300 images on one thread; this takes a few minutes');
await printPortraitReport([
  ...(await measureFittingSamples(networks, photoDirectory)),
  ...(await measureSamples(networks, transformedPortraits, TRANSFORM_NAMES)),
  ...(await measureSamples(networks, await listPortraits(photoDirectory, HELD_OUT_SET_NAME), [
    'original',
  ])),
]);
printRows('Other inputs', await reportEdgeCases(networks, photoDirectory));
