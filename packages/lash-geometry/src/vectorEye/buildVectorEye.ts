import { IRIS_DIAMETER_MM } from '../eyes';
import { buildEyeLashes } from '../lashes/buildLashes';
import { buildAreaPath, buildCurvePath, buildEllipsePath, sampleCurve } from '../paths';
import type { EyeSide, LashDesign, LevelOfDetail, Point, Rect, Shape, ShapeGroup } from '../types';
import {
  BROW_BOTTOM,
  BROW_TOP,
  CREASE,
  createVectorEye,
  getSideSign,
  IRIS_CENTER,
  LOWER_LID,
  UPPER_LID,
} from './anatomy';
import { buildBrowHairs, buildIrisFibres, buildLowerLashes, LOWER_LASH_OFFSET_MM } from './hairs';
import { PALETTE } from './palette';

const VIEW_WITH_BROW: Rect = { x: -22, y: -24.5, width: 50, height: 35 };
const VIEW_WITHOUT_BROW: Rect = { x: -19.5, y: -16.5, width: 48, height: 27 };
/** Stacked translucent strokes stand in for a blurred shadow under the upper lid. */
const LID_SHADOW_WIDTHS_MM = [5.2, 4.2, 3.2, 2.2, 1.3];

/** Returns a line along points that swells upwards to widthMm in the middle. */
function buildTaperedLine(points: Point[], widthMm: number): string {
  const edge = sampleCurve(points);
  const getSwell = (index: number) => widthMm * Math.sin((Math.PI * index) / (edge.length - 1));
  return buildAreaPath(
    edge,
    edge.map(({ x, y }, index) => ({ x, y: y - getSwell(index) })),
  );
}

function buildBrow(): ShapeGroup {
  return {
    shapes: [
      { d: buildAreaPath(sampleCurve(BROW_BOTTOM), sampleCurve(BROW_TOP)), fill: PALETTE.browFill },
      { d: buildBrowHairs(), fill: PALETTE.browHair, fillOpacity: 0.72 },
    ],
  };
}

function buildBareEye(): ShapeGroup[] {
  const opening = buildAreaPath(sampleCurve(UPPER_LID), sampleCurve(LOWER_LID));
  const upperLidPath = buildCurvePath(UPPER_LID);
  const lowerLashLine = LOWER_LID.map(({ x, y }) => ({ x, y: y + LOWER_LASH_OFFSET_MM }));
  const skin: Shape[] = [
    { d: buildEllipsePath({ x: 3, y: -4 }, 22, 11), fill: PALETTE.lidShade },
    { d: buildEllipsePath({ x: 3, y: 4 }, 17, 5.5), fill: PALETTE.lidShade, fillOpacity: 0.5 },
    { d: buildEllipsePath({ x: -2, y: -6 }, 8, 2.6), fill: PALETTE.highlight },
    { d: buildEllipsePath({ x: -15.5, y: 2.6 }, 3.4, 3), fill: PALETTE.highlight },
    { d: buildTaperedLine(CREASE, 0.35), fill: PALETTE.crease, fillOpacity: 0.6 },
    { d: opening, fill: 'none', stroke: PALETTE.waterline, strokeWidth: 1 },
  ];
  const eyeball: Shape[] = [
    { d: opening, fill: PALETTE.sclera },
    { d: buildEllipsePath({ x: -13.6, y: 2.3 }, 2, 1.8), fill: PALETTE.tearDuct, fillOpacity: 0.8 },
    { d: buildEllipsePath(IRIS_CENTER, IRIS_DIAMETER_MM / 2), fill: PALETTE.iris },
    { d: buildIrisFibres(), fill: PALETTE.irisFibre, fillOpacity: 0.4 },
    { d: buildEllipsePath(IRIS_CENTER, 2.2), fill: PALETTE.pupil },
    ...LID_SHADOW_WIDTHS_MM.map((strokeWidth) => ({
      d: upperLidPath,
      fill: 'none',
      stroke: PALETTE.lidShadow,
      strokeOpacity: 0.075,
      strokeWidth,
    })),
    { d: buildEllipsePath({ x: 1.8, y: -2 }, 0.95), fill: PALETTE.catchlight, fillOpacity: 0.95 },
    { d: buildEllipsePath({ x: -2.2, y: 1.9 }, 0.4), fill: PALETTE.catchlight, fillOpacity: 0.5 },
  ];
  const lids: Shape[] = [
    { d: buildTaperedLine(lowerLashLine, -0.22), fill: PALETTE.lowerLidLine, fillOpacity: 0.55 },
    { d: buildLowerLashes(), fill: PALETTE.lowerLash, fillOpacity: 0.7 },
    {
      d: buildTaperedLine(UPPER_LID, 0.7),
      fill: PALETTE.upperLidLine,
      stroke: PALETTE.lidShadow,
      strokeWidth: 0.18,
    },
  ];
  return [{ shapes: skin }, { shapes: eyeball, clipPath: opening }, { shapes: lids }];
}

let cachedBareEye: ShapeGroup[] | undefined;
let cachedBrow: ShapeGroup | undefined;

export interface VectorEyeOptions {
  /** null leaves the upper lid bare. */
  design: LashDesign | null;
  side?: EyeSide;
  hasBrow?: boolean;
  detail?: LevelOfDetail;
}

/** Mirrors a rectangle of the left eye's frame for side. */
function orientRect(rect: Rect, side: EyeSide): Rect {
  return side === 'left' ? rect : { ...rect, x: -rect.x - rect.width };
}

/** Returns the vector eye's shapes and the area that they cover, in millimetres. */
export function buildVectorEye(options: VectorEyeOptions): { groups: ShapeGroup[]; bounds: Rect } {
  const { design, side = 'left', hasBrow = true, detail } = options;
  cachedBareEye ??= buildBareEye();
  const anatomy = hasBrow ? [...cachedBareEye, (cachedBrow ??= buildBrow())] : cachedBareEye;
  const transform = `scale(${getSideSign(side)} 1)`;
  const lashes = design ? [buildEyeLashes({ eye: createVectorEye(side), design, detail })] : [];
  return {
    groups: [...anatomy.map((group) => ({ ...group, transform })), ...lashes],
    bounds: orientRect(hasBrow ? VIEW_WITH_BROW : VIEW_WITHOUT_BROW, side),
  };
}
