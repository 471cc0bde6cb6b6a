import { readFile } from 'node:fs/promises';
import { getDistance, type Point } from '../../src/analysis/vision/geometry';
import { getMean } from '../../src/analysis/vision/statistics';
import type { EyeSide } from '../../src/types/api.generated';

/** The human-placed upper lid of each eye, from the outer to the inner corner. */
export type ReferenceLids = Record<EyeSide, Point[]>;

const UPPER_LID_INDICES = { right: [18, 19, 20, 21, 22], left: [27, 26, 25, 24, 23] };

/** Reads the `.tem` file beside a neutral photo of the Face Research Lab London Set. */
export async function readReferenceLids(photoPath: string): Promise<ReferenceLids> {
  const [, ...pointLines] = (await readFile(photoPath.replace(/jpg$/, 'tem'), 'utf8')).split('\n');
  const getPoint = (index: number) => {
    const [x, y] = pointLines[index]!.trim().split(/\s+/).map(Number);
    return { x: x!, y: y! };
  };
  return {
    right: UPPER_LID_INDICES.right.map(getPoint),
    left: UPPER_LID_INDICES.left.map(getPoint),
  };
}

function getSegmentDistance(point: Point, start: Point, end: Point): number {
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const projection = ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy);
  const fraction = Math.min(1, Math.max(0, projection));
  return getDistance(point, { x: start.x + fraction * dx, y: start.y + fraction * dy });
}

/** The mean distance from the reference points between the corners to `lid`, in % of eye width. */
export function getLidError(referenceLid: Point[], lid: Point[]): number {
  const distances = referenceLid
    .slice(1, -1)
    .map((point) =>
      Math.min(...lid.slice(1).map((end, index) => getSegmentDistance(point, lid[index]!, end))),
    );
  return (100 * getMean(distances)) / getDistance(referenceLid[0]!, referenceLid.at(-1)!);
}
