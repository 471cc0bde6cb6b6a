import type { LashDesign, OverlayPreset, Texture } from '../types';

/** Closed fans whose fibres meet in one tip. */
export interface SpikeProfile {
  count: number;
  fibreCount: number;
  /** Half the width of the base, as a fraction of the lash line. */
  halfWidth: number;
  /** Added to the mapped length; the values repeat along the lid. */
  extraLengthsMm: number[];
}

export interface TextureProfile {
  fanCount: number;
  /** Fibres per fan; the values repeat along the lid. */
  fanSizes: number[];
  fanSpreadDegrees: number;
  /** Length of the fans relative to the map. */
  lengthScale: number;
  /** The largest fraction by which a fan is randomly shortened. */
  lengthVariation: number;
  /** Short fibres that darken the lash line and roughen its edge. */
  fillerCount: number;
  lineWidthMm: number;
  /** Extra sweep towards the outer corner, reached at the last zone. */
  sweepDegrees: number;
  spikes?: SpikeProfile;
}

const CLASSIC: TextureProfile = {
  fanCount: 100,
  fanSizes: [1],
  fanSpreadDegrees: 0,
  lengthScale: 1,
  lengthVariation: 0.2,
  fillerCount: 70,
  lineWidthMm: 0.45,
  sweepDegrees: 0,
};
const HYBRID: TextureProfile = {
  ...CLASSIC,
  fanCount: 88,
  fanSizes: [1, 3, 4, 1, 3],
  fanSpreadDegrees: 24,
  lengthVariation: 0.28,
  lineWidthMm: 0.62,
};
const VOLUME: TextureProfile = {
  ...CLASSIC,
  fanCount: 78,
  fanSizes: [4],
  fanSpreadDegrees: 26,
  lineWidthMm: 0.8,
};
const WISPY: TextureProfile = {
  ...VOLUME,
  fanCount: 70,
  fanSizes: [3],
  lengthScale: 0.84,
  lineWidthMm: 0.7,
  spikes: { count: 10, fibreCount: 5, halfWidth: 0.018, extraLengthsMm: [2.4, 1.2] },
};
const WET: TextureProfile = {
  ...CLASSIC,
  fanCount: 50,
  lengthScale: 0.75,
  lineWidthMm: 0.65,
  spikes: { count: 27, fibreCount: 5, halfWidth: 0.014, extraLengthsMm: [0.6, -0.5, 0.2, -0.9] },
};
/** The wearer's own lashes, which show between and above the cluster pieces. */
const CLUSTER_BASE: TextureProfile = {
  ...CLASSIC,
  fanCount: 56,
  lengthScale: 0.62,
  fillerCount: 50,
  lineWidthMm: 0.55,
};

const TEXTURE_PROFILES: Record<Texture, TextureProfile> = {
  classic: CLASSIC,
  hybrid: HYBRID,
  volume: VOLUME,
  wispy: WISPY,
  wet: WET,
};

const PRESET_OVERRIDES = new Map<string | undefined, Partial<TextureProfile>>(
  Object.entries({
    standard: {},
    manga: {
      fanCount: 60,
      fanSizes: [2, 3],
      lengthScale: 0.74,
      spikes: { count: 9, fibreCount: 8, halfWidth: 0.034, extraLengthsMm: [1.2, 0.4] },
    },
    'kim-k': {
      lengthScale: 0.9,
      spikes: { count: 12, fibreCount: 6, halfWidth: 0.018, extraLengthsMm: [3, 1.2] },
    },
    eyeliner: { fillerCount: 150, lengthVariation: 0.1, lineWidthMm: 1.35, sweepDegrees: 10 },
    fox: { sweepDegrees: 16 },
    'mega-volume': { fanCount: 80, fanSizes: [6], fanSpreadDegrees: 32, lineWidthMm: 1.15 },
  } satisfies Record<OverlayPreset, Partial<TextureProfile>>),
);

export function getTextureProfile(design: LashDesign): TextureProfile {
  if (design.method === 'clusters') return CLUSTER_BASE;
  return { ...TEXTURE_PROFILES[design.texture], ...PRESET_OVERRIDES.get(design.overlayAsset) };
}
