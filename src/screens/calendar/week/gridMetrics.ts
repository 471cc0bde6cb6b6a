import type { MinuteRange } from './weekLayout';

export const HOUR_HEIGHT = 51;
export const BLOCK_RADIUS = 10;
/** The hour labels, and the margin at the right. They leave 44 pt columns on a 360 pt screen. */
export const GRID_INSETS = { left: 40, right: 8 };

/** Returns the absolute position of range in a column that shows bounds. */
export function getRangeFrame(range: MinuteRange, bounds: MinuteRange) {
  return {
    top: ((range.startMinute - bounds.startMinute) * HOUR_HEIGHT) / 60,
    height: ((range.endMinute - range.startMinute) * HOUR_HEIGHT) / 60,
  };
}
