// Usage: npm run fit -- PHOTO_DIRECTORY. The result is deterministic; see docs/analysis.md.
import { writeFile } from 'node:fs/promises';
import { loadNetworks } from '../../src/analysis/vision/landmarks/networks';
import { resolveServerPath } from '../../src/serverPaths';
import { formatTraitModels } from './modelFormat';
import { FITTING_SET_NAMES, readPhotoDirectoryArgument, requireSets } from './photoSets';
import { isAccepted, measureFittingSamples } from './samples';
import { fitTraitModels } from './traitModelFitting';

const OUTPUT_PATH = 'src/analysis/vision/traits/traitModels.json';

const photoDirectory = readPhotoDirectoryArgument();
requireSets(photoDirectory, FITTING_SET_NAMES);
const samples = await measureFittingSamples(
  await loadNetworks(),
  photoDirectory,
  FITTING_SET_NAMES,
);
const acceptedSamples = samples.filter(isAccepted);
await writeFile(resolveServerPath(OUTPUT_PATH), formatTraitModels(fitTraitModels(acceptedSamples)));
console.log(`Fitted ${OUTPUT_PATH} on ${acceptedSamples.length} of ${samples.length} images`);
