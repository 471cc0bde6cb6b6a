import sharp from 'sharp';
import type { EyeSide } from '../../types/api.generated';
import { analyzePhoto } from './analyzePhoto';
import { loadNetworks } from './landmarks/networks';

export interface AnalysisTask {
  filePath: string;
  eyeSide?: EyeSide;
}

// Each photo is decoded once, so the cache of libvips would only hold memory.
sharp.cache(false);
const networks = await loadNetworks();

/** A task that resolves once this module has loaded. */
export function confirmStart(): void {}

export default function runAnalysisTask({ filePath, eyeSide }: AnalysisTask) {
  return analyzePhoto(networks, filePath, eyeSide);
}
