import type { EyeMeasurements } from '../../../types/api.generated';

export function formatEyeSize({ eyeWidthMm, eyeHeightMm }: EyeMeasurements): string {
  return `${Math.round(eyeWidthMm)} × ${Math.round(eyeHeightMm)} mm`;
}

export function formatTilt(tiltDegrees: number): string {
  const degrees = Math.round(tiltDegrees);
  if (degrees === 0) return '0°';
  return `${degrees > 0 ? '+' : '−'}${Math.abs(degrees)}°`;
}
