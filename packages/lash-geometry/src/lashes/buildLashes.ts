import { getHeadRoll, getLidCenter, IDENTITY_TRANSFORMS } from '../eyes';
import { smoothStep, tabulate } from '../math';
import { buildAreaPath } from '../paths';
import { createRandom } from '../random';
import type {
  Eye,
  EyeSide,
  EyeTransform,
  EyeTransforms,
  LashDesign,
  LevelOfDetail,
  Shape,
  ShapeGroup,
  Zone,
} from '../types';
import { PATH_UNITS_PER_MM } from './fibre';
import { createFibreField } from './fibreField';
import { createLashLine, type LashLine } from './lashLine';
import { buildClusterPieces, buildFanRows, buildFillers, buildSpikes } from './strands';
import { getTextureProfile } from './textures';

export const DEFAULT_SEED = 1;
const LASH_COLOR = '#0C0708';
const BAND_CENTER_MM = 0.25;

const DETAIL_PROFILES = {
  full: { density: 1, widthScale: 1, bandSegmentCount: 28, hasSoftEdges: true },
  thumbnail: { density: 0.45, widthScale: 2, bandSegmentCount: 12, hasSoftEdges: false },
};

/** A faint stroke on the same path softens the vector edge without a blur filter. */
interface LayerStyle {
  fillOpacity: number;
  strokeOpacity: number;
  strokeMm: number;
}

const LAYER_STYLES = {
  shadow: { fillOpacity: 0.13, strokeOpacity: 0.06, strokeMm: 0.8 },
  line: { fillOpacity: 0.66, strokeOpacity: 0.24, strokeMm: 0.36 },
  backRow: { fillOpacity: 0.62, strokeOpacity: 0.05, strokeMm: 0.2 },
  middleRow: { fillOpacity: 0.78, strokeOpacity: 0.06, strokeMm: 0.16 },
  frontRow: { fillOpacity: 0.92, strokeOpacity: 0.07, strokeMm: 0.14 },
  bundles: { fillOpacity: 0.86, strokeOpacity: 0.08, strokeMm: 0.14 },
} satisfies Record<string, LayerStyle>;

export interface EyeLashOptions {
  eye: Eye;
  design: LashDesign;
  /** Radians, from getHeadRoll. */
  headRoll?: number;
  isMirrored?: boolean;
  seed?: number;
  detail?: LevelOfDetail;
}

export function getEyeZones(design: LashDesign, side: EyeSide): Zone[] {
  return side === 'right' && design.rightEyeZones ? design.rightEyeZones : design.zones;
}

/** Returns a band along the lash line, between two offsets, that tapers at both ends. */
function buildBand(lashLine: LashLine, lowerMm: number, upperMm: number, segmentCount: number) {
  const buildEdge = (offsetMm: number) =>
    tabulate(segmentCount, (position) => {
      const taper = smoothStep(-0.02, 0.4, position) * (1 - smoothStep(0.9, 1.02, position));
      const { x, y } = lashLine.getPoint(position, BAND_CENTER_MM + offsetMm * taper);
      return { x: Math.round(x * PATH_UNITS_PER_MM), y: Math.round(y * PATH_UNITS_PER_MM) };
    });
  return buildAreaPath(buildEdge(upperMm), buildEdge(lowerMm));
}

/** Draws one eye's lashes as at most six paths, placed in photo pixels. Equal options give equal paths. */
export function buildEyeLashes(options: EyeLashOptions): ShapeGroup {
  const { eye, design, headRoll = 0, isMirrored = false } = options;
  const { seed = DEFAULT_SEED, detail = 'full' } = options;
  const { density, widthScale, bandSegmentCount, hasSoftEdges } = DETAIL_PROFILES[detail];
  const profile = getTextureProfile(design);
  const { lineWidthMm, sweepDegrees, spikes } = profile;
  const zones = getEyeZones(design, eye.side);
  const random = createRandom(eye.side === 'left' ? seed : seed + 1);
  const lashLine = createLashLine(eye, headRoll, isMirrored);
  const createFibre = createFibreField({ lashLine, zones, random, sweepDegrees, widthScale });
  const context = { lashLine, createFibre, random, density };

  const [backRow = '', middleRow = '', frontRow = ''] = buildFanRows(context, profile);
  const fillers = buildFillers(context, profile);
  const spikePath = spikes ? buildSpikes(context, spikes) : '';
  const clusterPath =
    design.method === 'clusters' ? buildClusterPieces(context, zones, design.texture) : '';

  const createLayer = (d: string, { fillOpacity, strokeOpacity, strokeMm }: LayerStyle): Shape => ({
    d,
    fill: LASH_COLOR,
    fillOpacity,
    ...(hasSoftEdges && {
      stroke: LASH_COLOR,
      strokeOpacity,
      strokeWidth: Math.round(strokeMm * PATH_UNITS_PER_MM),
    }),
  });
  const shadow = buildBand(lashLine, -0.8, lineWidthMm + 0.5, bandSegmentCount);
  const line = buildBand(lashLine, -BAND_CENTER_MM, lineWidthMm - BAND_CENTER_MM, bandSegmentCount);
  const shapes = [
    createLayer(shadow, LAYER_STYLES.shadow),
    createLayer(line, LAYER_STYLES.line),
    createLayer(backRow + fillers, LAYER_STYLES.backRow),
    createLayer(middleRow, LAYER_STYLES.middleRow),
    createLayer(frontRow, LAYER_STYLES.frontRow),
    createLayer(spikePath + clusterPath, LAYER_STYLES.bundles),
  ];
  return { shapes: shapes.filter((shape) => shape.d), transform: lashLine.photoTransform };
}

/** Moves, scales and turns the result of buildEyeLashes. Its shapes are reused. */
export function transformLashes(
  lashes: ShapeGroup,
  eye: Eye,
  { x, y, scale, rotation }: EyeTransform,
): ShapeGroup {
  const pivot = getLidCenter(eye);
  const transform =
    `translate(${pivot.x + x} ${pivot.y + y}) rotate(${rotation}) scale(${scale}) ` +
    `translate(${-pivot.x} ${-pivot.y}) ${lashes.transform}`;
  return { ...lashes, transform };
}

export interface LashOptions extends Pick<EyeLashOptions, 'design' | 'seed' | 'detail'> {
  eyes: readonly Eye[];
  transform?: EyeTransforms;
  /** Draws only this eye. The other still determines the head roll. */
  side?: EyeSide;
}

/** Draws the lashes of a photo's eyes, with the user's adjustments applied. */
export function buildLashes(options: LashOptions): ShapeGroup[] {
  const { eyes, side, transform = IDENTITY_TRANSFORMS, ...eyeOptions } = options;
  const headRoll = getHeadRoll(eyes);
  return eyes
    .filter((eye) => !side || eye.side === side)
    .map((eye) => {
      const eyeTransform = transform[eye.side];
      const group = buildEyeLashes({
        ...eyeOptions,
        eye,
        headRoll,
        isMirrored: eyeTransform.mirror,
      });
      return transformLashes(group, eye, eyeTransform);
    });
}
