// Usage: npm run fit -- PHOTO_DIRECTORY. The result is deterministic; see docs/analysis.md.
import { writeFile } from 'node:fs/promises';
import { loadNetworks } from '../../src/analysis/vision/landmarks/networks';
import { resolveServerPath } from '../../src/serverPaths';
import { formatTraitModels } from './modelFormat';
import { readPhotoDirectoryArgument } from './photoSets';
import { isAccepted, measureFittingSamples } from './samples';
import { fitTraitModels } from './traitModelFitting';

const OUTPUT_PATH = 'src/analysis/vision/traits/traitModels.json';

const samples = await measureFittingSamples(await loadNetworks(), readPhotoDirectoryArgument());
const acceptedSamples = samples.filter(isAccepted);
await writeFile(resolveServerPath(OUTPUT_PATH), formatTraitModels(fitTraitModels(acceptedSamples)));
console.log(`Fitted ${OUTPUT_PATH} on ${acceptedSamples.length} of ${samples.length} images`);
