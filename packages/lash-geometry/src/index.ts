export {
  getEyeCrop,
  getHeadRoll,
  getLidCenter,
  getPixelsPerMm,
  IDENTITY_TRANSFORM,
  IDENTITY_TRANSFORMS,
  transformEye,
} from './eyes';
export {
  buildEyeLashes,
  buildLashes,
  DEFAULT_SEED,
  getEyeZones,
  transformLashes,
} from './lashes/buildLashes';
export type { LashOptions } from './lashes/buildLashes';
export { buildCurlProfilePath } from './lashes/curls';
export { expandToAspectRatio, getBounds } from './math';
export { buildCurvePath, formatViewBox } from './paths';
export { renderEyeSvg, renderLashesSvg } from './svg';
export type * from './types';
export { createDefaultEyes, createVectorEye } from './vectorEye/anatomy';
export { buildVectorEye } from './vectorEye/buildVectorEye';
export { buildZoneFan, findNearestSectorIndex } from './vectorEye/zoneFan';
export type { ZoneSector } from './vectorEye/zoneFan';
