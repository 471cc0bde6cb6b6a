export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const JPEG_QUALITY = 0.9;

/** Scales a size down, never up, until its longer edge is at most MAX_PHOTO_EDGE_PIXELS. */
export function fitWithinPhotoLimit(width: number, height: number) {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
