import { clamp, interpolate } from '../math';
import { getJitter, type Random } from '../random';
import type { Texture, Zone } from '../types';
import { bendCubic, buildFibreOutline, projectFibre, type Fibre } from './fibre';
import type { FibreField } from './fibreField';
import type { LashLine } from './lashLine';
import type { SpikeProfile, TextureProfile } from './textures';

/** What every kind of strand is drawn from. Each function here returns path data. */
export interface StrandContext {
  lashLine: LashLine;
  createFibre: FibreField;
  random: Random;
  /** The fraction of the fibres that the level of detail keeps. */
  density: number;
}

/** Height of each row of roots above the lid, from back to front. */
const ROW_OFFSETS_MM = [0.7, 0.43, 0.16];
/** Below 1, positions crowd towards the outer corner. */
const DISTRIBUTION_EXPONENT = 0.82;
/** A single fibre among fans is a heavier, classic extension. */
const SINGLE_FIBRE_WIDTH_SCALE = 1.45;
const FILLER = { maximumWidthMm: 0.12, dropDegrees: 7, minimumLength: 0.35, maximumLength: 0.65 };
const BUNDLE_ROOT_OFFSET_MM = 0.4;
const BUNDLE_SPREAD_DEGREES = 7;
const SPIKE_RANGE = { start: 0.1, end: 0.97 };

/** Returns one path per row, from back to front. */
export function buildFanRows(context: StrandContext, profile: TextureProfile): string[] {
  const { createFibre, random, density } = context;
  const fanCount = Math.round(profile.fanCount * density);
  const singleWidthScale = profile.fanSizes.length > 1 ? SINGLE_FIBRE_WIDTH_SCALE : 1;
  return ROW_OFFSETS_MM.map((rowOffsetMm, rowIndex) => {
    let path = '';
    for (let fanIndex = rowIndex; fanIndex < fanCount; fanIndex += ROW_OFFSETS_MM.length) {
      const position = ((fanIndex + random()) / fanCount) ** DISTRIBUTION_EXPONENT;
      const fibre = createFibre(position, rowOffsetMm + getJitter(random, 0.12), 1);
      const fanSize = profile.fanSizes[fanIndex % profile.fanSizes.length] ?? 1;
      const lengthScale = profile.lengthScale * (1 - profile.lengthVariation * random() ** 2);
      const widthMm = fibre.widthMm * (fanSize === 1 ? singleWidthScale : 1);
      const stepDegrees = profile.fanSpreadDegrees / Math.max(fanSize - 1, 1);
      for (let index = 0; index < fanSize; index += 1) {
        const spreadDegrees = (index - (fanSize - 1) / 2) * stepDegrees;
        const cubic = projectFibre(fibre, spreadDegrees, lengthScale * (0.95 + 0.1 * random()));
        path += buildFibreOutline(fibre.root, cubic, widthMm);
      }
    }
    return path;
  });
}

export function buildFillers(context: StrandContext, profile: TextureProfile): string {
  const { createFibre, random, density } = context;
  const fillerCount = Math.round(profile.fillerCount * density * density);
  let path = '';
  for (let index = 0; index < fillerCount; index += 1) {
    const position = ((index + random()) / fillerCount) ** DISTRIBUTION_EXPONENT;
    const fibre = createFibre(position, interpolate(0.1, 0.7, random()), 2);
    fibre.elevationDegrees -= FILLER.dropDegrees;
    const lengthScale = interpolate(FILLER.minimumLength, FILLER.maximumLength, random());
    const cubic = projectFibre(fibre, 0, lengthScale * profile.lengthScale);
    path += buildFibreOutline(fibre.root, cubic, Math.min(fibre.widthMm, FILLER.maximumWidthMm));
  }
  return path;
}

interface Bundle {
  position: number;
  /** Half the width of the base, as a fraction of the lash line. */
  halfWidth: number;
  fibreCount: number;
  /** 1 joins the tips, 0 keeps the fibres parallel. */
  convergence: number;
  /** Length of the outermost fibres relative to the middle one. */
  edgeLengthScale: number;
}

/** Draws copies of fibre side by side along the lid, bent towards its tip. */
function buildBundle(context: StrandContext, fibre: Fibre, bundle: Bundle): string {
  const { lashLine, random, density } = context;
  const fibreCount = Math.max(Math.round(bundle.fibreCount * density), 2);
  let path = '';
  for (let index = 0; index < fibreCount; index += 1) {
    const offset = (2 * index) / (fibreCount - 1) - 1;
    const position = clamp(bundle.position + offset * bundle.halfWidth, 0, 1);
    const root = lashLine.getPoint(position, BUNDLE_ROOT_OFFSET_MM);
    const edgeRatio = Math.abs(offset) * interpolate(0.5, 1, random());
    const lengthScale = interpolate(1, bundle.edgeLengthScale, edgeRatio);
    const spreadDegrees = getJitter(random, BUNDLE_SPREAD_DEGREES * (1 - bundle.convergence));
    const cubic = bendCubic(projectFibre(fibre, spreadDegrees, lengthScale), {
      x: (fibre.root.x - root.x) * bundle.convergence,
      y: (fibre.root.y - root.y) * bundle.convergence,
    });
    path += buildFibreOutline(root, cubic, fibre.widthMm);
  }
  return path;
}

export function buildSpikes(context: StrandContext, spikes: SpikeProfile): string {
  const { count, fibreCount, halfWidth, extraLengthsMm } = spikes;
  let path = '';
  for (let index = 0; index < count; index += 1) {
    const ratio = (index + getJitter(context.random, 0.2)) / (count - 1);
    const position = interpolate(SPIKE_RANGE.start, SPIKE_RANGE.end, ratio);
    const fibre = context.createFibre(position, BUNDLE_ROOT_OFFSET_MM, 0.35);
    fibre.lengthMm += extraLengthsMm[index % extraLengthsMm.length] ?? 0;
    const bundle = { position, halfWidth, fibreCount, convergence: 0.92, edgeLengthScale: 0.74 };
    path += buildBundle(context, fibre, bundle);
  }
  return path;
}

/** A piece is a row of tufts on one band; the middle tuft is the longest. */
const PIECE = { coverage: 0.8, tuftsPerLid: 20, edgeLengthScale: 0.8, flareDegrees: 9 };
const TUFT_PROFILES: Record<Texture, Pick<Bundle, 'fibreCount' | 'convergence'>> = {
  classic: { fibreCount: 5, convergence: -0.2 },
  hybrid: { fibreCount: 8, convergence: 0.1 },
  volume: { fibreCount: 11, convergence: -0.3 },
  wispy: { fibreCount: 9, convergence: 0.55 },
  wet: { fibreCount: 7, convergence: 0.95 },
};

/** Draws one cluster piece per zone, each at that zone's own length. */
export function buildClusterPieces(
  context: StrandContext,
  zones: readonly Zone[],
  texture: Texture,
): string {
  const sideTuftCount = Math.max(Math.round((PIECE.tuftsPerLid / zones.length - 1) / 2), 1);
  const tuftSpacing = PIECE.coverage / zones.length / (2 * sideTuftCount + 1);
  let path = '';
  zones.forEach((_zone, zoneIndex) => {
    const piecePosition = (zoneIndex + 0.5) / zones.length;
    const pieceLengthMm = context.createFibre(piecePosition, 0, 0).lengthMm;
    for (let tuftIndex = -sideTuftCount; tuftIndex <= sideTuftCount; tuftIndex += 1) {
      const offset = tuftIndex / sideTuftCount;
      const position = piecePosition + tuftIndex * tuftSpacing;
      const fibre = context.createFibre(position, BUNDLE_ROOT_OFFSET_MM, 0.3);
      fibre.lengthMm = pieceLengthMm * interpolate(1.04, PIECE.edgeLengthScale, Math.abs(offset));
      fibre.azimuthDegrees += offset * PIECE.flareDegrees * 0.5;
      const halfWidth = tuftSpacing / 2;
      const tuft = { ...TUFT_PROFILES[texture], position, halfWidth, edgeLengthScale: 0.78 };
      path += buildBundle(context, fibre, tuft);
    }
  });
  return path;
}
