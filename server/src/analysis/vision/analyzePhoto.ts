import type { EyeSide } from '../../types/api.generated';
import type { EyeAnalysis } from '../../types/eyeAnalyzer';
import { findEyes } from './landmarks/findEyes';
import type { Networks } from './landmarks/networks';
import { decodePhoto } from './photo';
import { createEyeAnalysis } from './traits/eyeAnalysis';
import { resolveEyeSide } from './traits/eyeSide';
import { measurePhotoFeatures, type PhotoFeatures } from './traits/photoFeatures';
import traitModels from './traits/traitModels.json';

/** `source` is a file path or an encoded image. Resolves to null without an open eye. */
export async function readPhotoFeatures(
  networks: Networks,
  source: string | Buffer,
  eyeSide?: EyeSide,
): Promise<PhotoFeatures | null> {
  const photo = await decodePhoto(source);
  const result = await findEyes(networks, photo);
  if (!result) return null;
  return measurePhotoFeatures(photo, resolveEyeSide(photo, result, traitModels.direction, eyeSide));
}

export async function analyzePhoto(
  networks: Networks,
  source: string | Buffer,
  eyeSide?: EyeSide,
): Promise<EyeAnalysis | null> {
  const features = await readPhotoFeatures(networks, source, eyeSide);
  return features && createEyeAnalysis(features, traitModels);
}
