import sharp, { type Sharp } from 'sharp';
import { readPhotoFeatures } from '../../src/analysis/vision/analyzePhoto';
import type { Networks } from '../../src/analysis/vision/landmarks/networks';
import type { PhotoFeatures } from '../../src/analysis/vision/traits/photoFeatures';
import { type LabelledPortrait, listPortraits } from './photoSets';

const SIDE_SHADOW = Buffer.from(
  `<svg viewBox="0 0 1 1"><linearGradient id="g"><stop offset="0.3" stop-opacity="0.2"/>
  <stop offset="0.7" stop-opacity="0.75"/></linearGradient>
  <rect width="1" height="1" fill="url(#g)"/></svg>`,
);

const VARIANTS = {
  original: (image) => image,
  mirrored: (image) => image.flop(),
  rotated: (image) => image.rotate(17, { background: 'gray' }),
  rescaled: (image, width) => image.resize(Math.round(width * 0.6)),
  /** Dim light from one side, and a softer focus. */
  degraded: async (image, width) => {
    const shadow = await sharp(SIDE_SHADOW, { density: 72 * 64 })
      .resize(width, 1, { fit: 'fill' })
      .png()
      .toBuffer();
    return image.blur(Math.max(0.5, width / 900)).composite([{ input: shadow, tile: true }]);
  },
} satisfies Record<string, (image: Sharp, width: number) => Sharp | Promise<Sharp>>;

export type VariantName = keyof typeof VARIANTS;

export const FITTING_VARIANT_NAMES: VariantName[] = ['original', 'degraded'];

export interface Sample extends LabelledPortrait {
  variantName: VariantName;
  /** null when the photo was rejected. */
  features: PhotoFeatures | null;
}

export type AcceptedSample = Sample & { features: PhotoFeatures };

export function isAccepted(sample: Sample): sample is AcceptedSample {
  return sample.features !== null;
}

async function createVariant(filePath: string, variantName: VariantName) {
  if (variantName === 'original') return filePath;
  const { width } = await sharp(filePath).metadata();
  return (await VARIANTS[variantName](sharp(filePath), width)).jpeg({ quality: 90 }).toBuffer();
}

export async function measureSamples(
  networks: Networks,
  portraits: LabelledPortrait[],
  variantNames: VariantName[],
): Promise<Sample[]> {
  const samples: Sample[] = [];
  for (const portrait of portraits) {
    for (const variantName of variantNames) {
      const source = await createVariant(portrait.filePath, variantName);
      samples.push({
        ...portrait,
        variantName,
        features: await readPhotoFeatures(networks, source),
      });
    }
  }
  return samples;
}

export async function measureFittingSamples(
  networks: Networks,
  photoDirectory: string,
  setNames: string[],
) {
  const sets = await Promise.all(setNames.map((name) => listPortraits(photoDirectory, name)));
  return measureSamples(networks, sets.flat(), FITTING_VARIANT_NAMES);
}
