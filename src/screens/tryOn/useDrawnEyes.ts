import { buildEyeLashes, getHeadRoll, type Eye, type ShapeGroup } from '@lashline/lash-geometry';
import { useMemo } from 'react';
import type { TryOnSession } from './useTryOnSession';

export interface DrawnEye {
  eye: Eye;
  /** Before the user's move, scale and turn. */
  lashes: ShapeGroup;
}

/** Draws the lashes once for both the stage and the saved picture. A gesture does not redraw them. */
export function useDrawnEyes({ state, seed }: TryOnSession): DrawnEye[] {
  const { eyes, source, transform } = state;
  const { design } = source;
  const isLeftMirrored = transform.left.mirror;
  const isRightMirrored = transform.right.mirror;
  return useMemo(() => {
    const headRoll = getHeadRoll(eyes);
    return eyes.map((eye) => {
      const isMirrored = eye.side === 'left' ? isLeftMirrored : isRightMirrored;
      return { eye, lashes: buildEyeLashes({ eye, design, seed, headRoll, isMirrored }) };
    });
  }, [eyes, design, seed, isLeftMirrored, isRightMirrored]);
}
