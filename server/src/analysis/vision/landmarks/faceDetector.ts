import {
  createFrame,
  type Frame,
  getDirectionRadians,
  getDistance,
  getFrameSize,
  mapToPhoto,
} from '../geometry';
import type { Photo } from '../photo';
import { toSignedRange } from '../planes';
import { interpolateRegion } from '../regionSampling';
import { applySigmoid } from '../statistics';
import type { Networks } from './networks';

export interface FaceDetection {
  /** Centred on the face, as large as the face, and turned to the line through the eyes. */
  box: Frame;
  probability: number;
}

interface AnchorGrid {
  cellsPerSide: number;
  anchorsPerCell: number;
  logits: Float32Array;
  boxes: Float32Array;
}

/** Half the trained size: a quarter of the work, and it also finds a face that fills the photo. */
const INPUT_SIZE = 128;
const VALUES_PER_BOX = 16;
/** Two boxes whose centres are closer than this, in box sizes, are the same face. */
const SAME_FACE_DISTANCE = 0.5;

function decodeDetection(grid: AnchorGrid, anchorIndex: number, region: Frame): FaceDetection {
  const { cellsPerSide, anchorsPerCell, logits, boxes } = grid;
  const cellIndex = Math.floor(anchorIndex / anchorsPerCell);
  const anchorX = ((cellIndex % cellsPerSide) + 0.5) / cellsPerSide - 0.5;
  const anchorY = (Math.floor(cellIndex / cellsPerSide) + 0.5) / cellsPerSide - 0.5;
  const getValue = (offset: number) => boxes[anchorIndex * VALUES_PER_BOX + offset]! / INPUT_SIZE;
  const getPoint = (offset: number) =>
    mapToPhoto(region, { x: anchorX + getValue(offset), y: anchorY + getValue(offset + 1) });

  const size = Math.max(getValue(2), getValue(3)) * getFrameSize(region);
  return {
    box: createFrame(getPoint(0), size, getDirectionRadians(getPoint(4), getPoint(6))),
    probability: applySigmoid(logits[anchorIndex]!),
  };
}

function decodeGrid(grid: AnchorGrid, region: Frame): FaceDetection[] {
  return [...grid.logits].flatMap((logit, anchorIndex) =>
    logit >= 0 ? [decodeDetection(grid, anchorIndex, region)] : [],
  );
}

function isSameFace(first: Frame, second: Frame): boolean {
  const size = Math.max(getFrameSize(first), getFrameSize(second));
  return getDistance(first.origin, second.origin) < SAME_FACE_DISTANCE * size;
}

/** Returns the roughly upright faces in `region`, largest first. */
export async function detectFaces(
  networks: Networks,
  photo: Photo,
  region: Frame,
): Promise<FaceDetection[]> {
  const planes = interpolateRegion({ ...photo, fillColor: [0, 0, 0] }, region, INPUT_SIZE);
  const [outputs] = await networks.runDetector([toSignedRange(planes)]);
  const { fineLogits, fineBoxes, coarseLogits, coarseBoxes } = outputs!;

  const detections = [
    { cellsPerSide: INPUT_SIZE / 16, anchorsPerCell: 2, logits: fineLogits, boxes: fineBoxes },
    { cellsPerSide: INPUT_SIZE / 32, anchorsPerCell: 6, logits: coarseLogits, boxes: coarseBoxes },
  ]
    .flatMap((grid) => decodeGrid(grid, region))
    .sort((first, second) => second.probability - first.probability);
  return detections
    .filter(
      ({ box }, index) => !detections.slice(0, index).some((other) => isSameFace(other.box, box)),
    )
    .sort((first, second) => getFrameSize(second.box) - getFrameSize(first.box));
}
