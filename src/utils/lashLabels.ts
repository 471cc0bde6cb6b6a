import type {
  EyeShape,
  Intensity,
  LashMethod,
  StyleCategory,
  Texture,
} from '../types/api.generated';

export const EYE_SHAPE_LABELS: Record<EyeShape, string> = {
  almond: 'Almond',
  round: 'Round',
  hooded: 'Hooded',
  monolid: 'Monolid',
  upturned: 'Upturned',
  downturned: 'Downturned',
  'deep-set': 'Deep-set',
  'close-set': 'Close-set',
  'wide-set': 'Wide-set',
};

export const EYE_SHAPES = Object.keys(EYE_SHAPE_LABELS) as EyeShape[];

export const CATEGORY_LABELS: Record<StyleCategory, string> = {
  natural: 'Natural',
  'cat-eye': 'Cat-eye',
  doll: 'Doll',
  squirrel: 'Squirrel',
  'open-eye': 'Open-eye',
  wispy: 'Wispy',
};

export const TEXTURE_LABELS: Record<Texture, string> = {
  classic: 'Classic',
  hybrid: 'Hybrid',
  volume: 'Volume',
  wispy: 'Wispy',
  wet: 'Wet',
};

/** Cluster trays are sold by finish, not by the extension artist's terms. */
export const CLUSTER_TEXTURE_LABELS: Record<Texture, string> = {
  classic: 'Light',
  hybrid: 'Soft',
  volume: 'Dense',
  wispy: 'Spiky',
  wet: 'Glossy',
};

export const INTENSITY_LABELS: Record<Intensity, string> = {
  subtle: 'Subtle',
  medium: 'Medium',
  bold: 'Bold',
};

export const METHOD_LABELS: Record<LashMethod, string> = {
  extensions: 'Extensions',
  clusters: 'Clusters',
};
