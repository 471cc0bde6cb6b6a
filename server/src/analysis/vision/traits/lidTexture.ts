import { getMean } from '../statistics';
import { getDerivatives, type LidStrip } from './lidStrip';

type Derivatives = ReturnType<typeof getDerivatives>;

/** Each channel responds to one kind of edge or line. Negative responses count as 0. */
export const TEXTURE_CHANNELS = {
  brighterAbove: ({ upward }: Derivatives) => upward,
  darkerAbove: ({ upward }: Derivatives) => -upward,
  brighterInward: ({ inward }: Derivatives) => inward,
  darkerInward: ({ inward }: Derivatives) => -inward,
  darkLine: ({ curvature }: Derivatives) => curvature,
  brightLine: ({ curvature }: Derivatives) => -curvature,
};

export type TextureChannel = keyof typeof TEXTURE_CHANNELS;
export const TEXTURE_CHANNEL_NAMES = Object.keys(TEXTURE_CHANNELS) as TextureChannel[];

/** Bands run upwards from the lash line, and zones from the outer to the inner corner. */
export const BAND_COUNT = 8;
export const ZONE_COUNT = 4;
const FIRST_ROW = 4;
const ROWS_PER_BAND = 4;
const COLUMNS_PER_ZONE = 10;
/** Keeps the noise on a featureless lid from being amplified. */
const CONTRAST_OFFSET = 0.01;

function getCellDerivatives(strip: LidStrip, cellIndex: number): Derivatives[] {
  const firstRow = FIRST_ROW + Math.floor(cellIndex / ZONE_COUNT) * ROWS_PER_BAND;
  const firstColumn = (cellIndex % ZONE_COUNT) * COLUMNS_PER_ZONE;
  return Array.from({ length: ROWS_PER_BAND * COLUMNS_PER_ZONE }, (_, index) =>
    getDerivatives(
      strip,
      firstColumn + (index % COLUMNS_PER_ZONE),
      firstRow + Math.floor(index / COLUMNS_PER_ZONE),
    ),
  );
}

/**
 * Returns the mean response per channel, band and zone, flattened in that order. Responses are
 * relative to the lid's own contrast, so they describe its folds and not the lighting.
 */
export function measureLidTexture(strip: LidStrip): number[] {
  const cells = Array.from({ length: BAND_COUNT * ZONE_COUNT }, (_, cellIndex) =>
    getCellDerivatives(strip, cellIndex),
  );
  const contrast = getMean(cells.flat().map(({ upward, inward }) => Math.hypot(upward, inward)));
  return Object.values(TEXTURE_CHANNELS).flatMap((getResponse) =>
    cells.map(
      (cell) =>
        getMean(cell.map((derivatives) => Math.max(0, getResponse(derivatives)))) /
        (contrast + CONTRAST_OFFSET),
    ),
  );
}
