import type { Gradient } from '../types';

type Stop = [offset: number, color: string, opacity?: number];

function createGradient(kind: Gradient['kind'], ...stops: Stop[]): Gradient {
  return { kind, stops: stops.map(([offset, color, opacity = 1]) => ({ offset, color, opacity })) };
}

function createGlow(color: string, opacity: number): Gradient {
  return createGradient(
    'radial',
    [0, color, opacity],
    [0.55, color, opacity * 0.55],
    [1, color, 0],
  );
}

/** The background of the vector eye. Black lashes need a light one. */
export const SKIN_GRADIENT = createGradient('diagonal', [0, '#FBD5D6'], [1, '#F9C0A2']);

export const PALETTE = {
  lidShade: createGlow('#D0625E', 0.62),
  highlight: createGlow('#FFF3EA', 0.75),
  crease: '#9C4F48',
  browFill: createGradient(
    'linear',
    [0, '#6B4034', 0],
    [0.25, '#6B4034', 0.45],
    [1, '#6B4034', 0.6],
  ),
  browHair: '#3A2019',
  sclera: createGradient(
    'linear',
    [0, '#E3A9A6'],
    [0.2, '#FBF1EE'],
    [0.72, '#FFFAF7'],
    [1, '#CDB0AE'],
  ),
  waterline: '#EFA9A2',
  tearDuct: '#EE9A98',
  iris: createGradient(
    'radial',
    [0.3, '#5A2C14'],
    [0.58, '#B67434'],
    [0.84, '#6E4426'],
    [1, '#24140F'],
  ),
  irisFibre: '#F3C27C',
  pupil: '#120A0A',
  catchlight: '#FFFFFF',
  lidShadow: '#4A1A14',
  lowerLidLine: '#7C3B36',
  lowerLash: '#2B1512',
  upperLidLine: '#1B0D0D',
};
