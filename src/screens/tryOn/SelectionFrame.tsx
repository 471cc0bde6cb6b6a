import { getBounds, getPixelsPerMm, type Eye } from '@lashline/lash-geometry';
import { Circle, G, Rect } from 'react-native-svg';
import { colors } from '../../config/theme';

interface SelectionFrameProps {
  eye: Eye;
  /** Photo pixels per screen point, which keeps the line width independent of the zoom. */
  pixelsPerPoint: number;
}

const MARGINS_MM = { side: 6, top: 11, bottom: 3 };
const HANDLE_RADIUS = 4.5;

/** Marks the eye that gestures act on. It is drawn inside an Svg, in photo pixels. */
export function SelectionFrame({ eye, pixelsPerPoint }: SelectionFrameProps) {
  const lids = getBounds([...eye.upperLidPoints, ...eye.lowerLidPoints]);
  const pixelsPerMm = getPixelsPerMm(eye);
  const x = lids.x - MARGINS_MM.side * pixelsPerMm;
  const y = lids.y - MARGINS_MM.top * pixelsPerMm;
  const width = lids.width + 2 * MARGINS_MM.side * pixelsPerMm;
  const height = lids.height + (MARGINS_MM.top + MARGINS_MM.bottom) * pixelsPerMm;
  const corners = [x, x + width].flatMap((cx) => [y, y + height].map((cy) => ({ cx, cy })));
  return (
    <G strokeWidth={1.5 * pixelsPerPoint}>
      <Rect x={x} y={y} width={width} height={height} fill="none" stroke={colors.selected} />
      {corners.map((corner, index) => (
        <Circle
          key={index}
          {...corner}
          r={HANDLE_RADIUS * pixelsPerPoint}
          fill={colors.selected}
          stroke={colors.accent}
        />
      ))}
    </G>
  );
}
