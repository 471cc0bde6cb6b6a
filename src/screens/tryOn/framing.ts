import {
  expandToAspectRatio,
  getEyeCrop,
  transformEye,
  type Eye,
  type EyeTransforms,
  type Rect,
  type Size,
} from '@lashline/lash-geometry';
import { selectEyes, type EyeSelection } from './adjustment';

export type ZoomLevel = 'photo' | 'eyes' | 'eye';

/** What the stage shows. transform is fixed at the time of zooming, so gestures never move the photo. */
export interface Framing {
  level: ZoomLevel;
  transform: EyeTransforms;
}

/** Raises the eyes above the stage's center, clear of the buttons along its bottom. */
const EYE_LIFT_POINTS = 36;

export function getNextZoomLevel(level: ZoomLevel, eyeCount: number): ZoomLevel {
  if (level === 'photo') return 'eyes';
  return level === 'eyes' && eyeCount > 1 ? 'eye' : 'photo';
}

/** Returns the part of the photo to show, in photo pixels. */
export function getFramingCrop(
  { level, transform }: Framing,
  eyes: readonly Eye[],
  selection: EyeSelection,
  photoSize: Size,
  stageSize: Size,
): Rect {
  const aspectRatio = stageSize.width / stageSize.height;
  if (level === 'photo') {
    return expandToAspectRatio(
      { x: 0, y: 0, width: photoSize.width, height: photoSize.height },
      aspectRatio,
    );
  }
  const framedEyes = level === 'eye' ? selectEyes(eyes, selection).slice(0, 1) : eyes;
  const crop = getEyeCrop(
    framedEyes.map((eye) => transformEye(eye, transform[eye.side])),
    photoSize,
    aspectRatio,
  );
  const availableLift = Math.max(photoSize.height - crop.y - crop.height, 0);
  const lift = Math.min((EYE_LIFT_POINTS * crop.width) / stageSize.width, availableLift);
  return { ...crop, y: crop.y + lift };
}
