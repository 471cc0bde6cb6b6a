import {
  getLidCenter,
  type Eye,
  type EyeSide,
  type EyeTransforms,
  type Point,
  type Size,
} from '@lashline/lash-geometry';
import { clamp } from 'react-native-reanimated';

export type EyeSelection = EyeSide | 'both';

/** One step of a gesture or a nudge: photo pixels, a scale factor and clockwise degrees. */
export interface Adjustment {
  x?: number;
  y?: number;
  scale?: number;
  rotation?: number;
}

/** What an adjustment acts on. It is plain data, so that worklets can capture it. */
export interface AdjustmentTarget {
  lids: { side: EyeSide; center: Point }[];
  /** True scales and turns the lids together about their midpoint; false, each about its center. */
  isRigid: boolean;
  photoSize: Size;
}

export const MINIMUM_SCALE = 0.3;
export const MAXIMUM_SCALE = 6;

export function selectEyes(eyes: readonly Eye[], selection: EyeSelection): Eye[] {
  return eyes.filter((eye) => selection === 'both' || eye.side === selection);
}

export function createAdjustmentTarget(
  eyes: readonly Eye[],
  isRigid: boolean,
  { width, height }: Size,
): AdjustmentTarget {
  const lids = eyes.map((eye) => ({ side: eye.side, center: getLidCenter(eye) }));
  return { lids, isRigid, photoSize: { width, height } };
}

/** Returns transforms after adjustment. Each lid's center stays inside the photo. */
export function applyAdjustment(
  transforms: EyeTransforms,
  adjustment: Adjustment,
  { lids, isRigid, photoSize }: AdjustmentTarget,
): EyeTransforms {
  'worklet';
  const { x = 0, y = 0, scale = 1, rotation = 0 } = adjustment;
  const midpoint = { x: 0, y: 0 };
  let scaleFactor = scale;
  for (const { side, center } of lids) {
    const transform = transforms[side];
    midpoint.x += (center.x + transform.x) / lids.length;
    midpoint.y += (center.y + transform.y) / lids.length;
    scaleFactor = clamp(
      scaleFactor,
      MINIMUM_SCALE / transform.scale,
      MAXIMUM_SCALE / transform.scale,
    );
  }
  const cos = Math.cos((rotation * Math.PI) / 180) * scaleFactor;
  const sin = Math.sin((rotation * Math.PI) / 180) * scaleFactor;

  const result = { ...transforms };
  for (const { side, center } of lids) {
    const transform = transforms[side];
    const armX = isRigid ? center.x + transform.x - midpoint.x : 0;
    const armY = isRigid ? center.y + transform.y - midpoint.y : 0;
    const nextX = transform.x + x + armX * (cos - 1) - armY * sin;
    const nextY = transform.y + y + armX * sin + armY * (cos - 1);
    result[side] = {
      x: clamp(nextX, -center.x, photoSize.width - center.x),
      y: clamp(nextY, -center.y, photoSize.height - center.y),
      scale: transform.scale * scaleFactor,
      rotation: (transform.rotation + rotation) % 360,
      mirror: transform.mirror,
    };
  }
  return result;
}

export function checkMirrored(transforms: EyeTransforms, eyes: readonly Eye[]): boolean {
  return eyes.every((eye) => transforms[eye.side].mirror);
}

/** Mirrors all of eyes, or restores them when all are mirrored already. */
export function toggleMirror(transforms: EyeTransforms, eyes: readonly Eye[]): EyeTransforms {
  const mirror = !checkMirrored(transforms, eyes);
  const result = { ...transforms };
  for (const { side } of eyes) result[side] = { ...transforms[side], mirror };
  return result;
}
