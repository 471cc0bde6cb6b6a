import sharp, { type Region } from 'sharp';
import { createPortraitImage } from './images';

export const BOTH_EYES_CROP = { left: 130, top: 370, width: 620, height: 260 };

async function cropPortrait(region: Region): Promise<Buffer> {
  return sharp(await createPortraitImage())
    .extract(region)
    .jpeg({ quality: 95 })
    .toBuffer();
}

export function createBothEyesImage(): Promise<Buffer> {
  return cropPortrait(BOTH_EYES_CROP);
}

/** The wearer's right eye. */
export function createOneEyeImage(): Promise<Buffer> {
  return cropPortrait({ left: 130, top: 400, width: 340, height: 240 });
}

export function createMouthImage(): Promise<Buffer> {
  return cropPortrait({ left: 310, top: 700, width: 380, height: 260 });
}

/** A brick wall. Unlike a plain wall, it has enough contrast to make every search run. */
export function createTexturedWallImage(): Promise<Buffer> {
  const bricks = `<svg width="1200" height="1600">
    <pattern id="bricks" width="240" height="160" patternUnits="userSpaceOnUse">
      <rect width="240" height="160" fill="#9c5540"/>
      <path d="M0 6H240M0 86H240M6 0V86M126 86V160" stroke="#d8cfc4" stroke-width="12"/>
    </pattern>
    <rect width="1200" height="1600" fill="url(#bricks)"/>
  </svg>`;
  return sharp(Buffer.from(bricks)).jpeg().toBuffer();
}
