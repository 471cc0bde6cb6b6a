import { getPixelsPerMm, type Eye, type EyeTransform } from '@lashline/lash-geometry';

function describeOffset(offsetMm: number, negativeName: string, positiveName: string): string {
  const distanceText = Math.abs(offsetMm).toFixed(1);
  if (Number(distanceText) === 0) return '';
  return `${distanceText} mm ${offsetMm < 0 ? negativeName : positiveName}`;
}

/** Returns an eye's adjustment in the user's words, such as "0.3 mm up, 103% size, 2° turn". */
export function describeFit(eye: Eye, { x, y, scale, rotation }: EyeTransform): string {
  const pixelsPerMm = getPixelsPerMm(eye) * scale;
  return [
    describeOffset(x / pixelsPerMm, 'left', 'right'),
    describeOffset(y / pixelsPerMm, 'up', 'down'),
    `${Math.round(scale * 100)}% size`,
    `${Math.round(rotation)}° turn`,
  ]
    .filter(Boolean)
    .join(', ');
}
