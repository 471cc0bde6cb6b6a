import type { EyeSide } from '../../../types/api.generated';
import {
  composeFrames,
  createFrame,
  type Frame,
  getCentroid,
  getDistance,
  type Point,
  subtractPoints,
} from '../geometry';
import type { Photo } from '../photo';
import { normalizeExposure } from '../planes';
import { sampleRegion } from '../regionSampling';
import { getMean } from '../statistics';
import {
  createLandmarkDecoder,
  IRIS_INPUT_SIZE,
  type LandmarkDecoder,
  type Networks,
} from './networks';

export interface EyeCorners {
  /** The wearer's side. */
  side: EyeSide;
  outerCorner: Point;
  innerCorner: Point;
}

/** Photo pixels. The lids run from the outer to the inner corner, and include both. */
export interface EyeLandmarks extends EyeCorners {
  upperLid: Point[];
  lowerLid: Point[];
  irisCenter: Point;
  irisDiameter: number;
  /** How far the crops' predictions are from their mean, in eye widths. */
  contourSpread: number;
  irisSpread: number;
}

/** The view that the network is trained on. */
export const REGION_SIZE_IN_EYE_WIDTHS = 2.3;
const OUTER_CORNER_INDEX = 0;
const INNER_CORNER_INDEX = 8;
const UPPER_LID_INDICES = [0, 9, 10, 11, 12, 13, 14, 15, 8];
const LOWER_LID_INDICES = [0, 1, 2, 3, 4, 5, 6, 7, 8];
const CONTOUR_INDICES = Array.from({ length: 16 }, (_, index) => index);
const IRIS_CENTER_INDEX = 71;
const IRIS_EDGE_INDICES = [72, 74] as const;

/** Shifted, scaled and turned variants of the eye's region, in region sizes. */
const CROPS = [
  createFrame({ x: 0, y: 0 }, 1, 0),
  createFrame({ x: 0.04, y: 0.04 }, 0.92, 0.06),
  createFrame({ x: -0.04, y: -0.04 }, 1.08, -0.06),
  createFrame({ x: -0.04, y: 0.04 }, 1.08, 0.06),
  createFrame({ x: 0.04, y: -0.04 }, 0.92, -0.06),
];

export function getOtherSide(side: EyeSide): EyeSide {
  return side === 'right' ? 'left' : 'right';
}

export function getEyeWidth({ outerCorner, innerCorner }: EyeCorners): number {
  return getDistance(outerCorner, innerCorner);
}

/** The largest opening between the lids, in eye widths. */
export function getAperture(eye: EyeLandmarks): number {
  const openings = eye.upperLid.map((point, index) => getDistance(point, eye.lowerLid[index]!));
  return Math.max(...openings) / getEyeWidth(eye);
}

/** In this frame the outer corner is (0, 0), the inner corner is (1, 0), and y points up. */
export function getEyeFrame({ side, outerCorner, innerCorner }: EyeCorners): Frame {
  const xAxis = subtractPoints(innerCorner, outerCorner);
  const handedness = side === 'right' ? 1 : -1;
  return {
    origin: outerCorner,
    xAxis,
    yAxis: { x: handedness * xAxis.y, y: -handedness * xAxis.x },
  };
}

/** The network knows only right eyes, so the region of a left eye is mirrored. */
function getEyeRegion(corners: EyeCorners, sizePixels: number): Frame {
  const size = sizePixels / getEyeWidth(corners);
  return composeFrames(getEyeFrame(corners), {
    origin: { x: 0.5, y: 0 },
    xAxis: { x: size, y: 0 },
    yAxis: { x: 0, y: -size },
  });
}

function averagePredictions(side: EyeSide, predictions: LandmarkDecoder[]): EyeLandmarks {
  const getPoint = (index: number) => getCentroid(predictions.map((decode) => decode(index)));
  const corners = {
    side,
    outerCorner: getPoint(OUTER_CORNER_INDEX),
    innerCorner: getPoint(INNER_CORNER_INDEX),
  };
  const getSpread = (index: number) => {
    const mean = getPoint(index);
    const distances = predictions.map((decode) => getDistance(decode(index), mean));
    return getMean(distances) / getEyeWidth(corners);
  };

  return {
    ...corners,
    upperLid: UPPER_LID_INDICES.map(getPoint),
    lowerLid: LOWER_LID_INDICES.map(getPoint),
    irisCenter: getPoint(IRIS_CENTER_INDEX),
    irisDiameter: getDistance(getPoint(IRIS_EDGE_INDICES[0]), getPoint(IRIS_EDGE_INDICES[1])),
    contourSpread: getMean(CONTOUR_INDICES.map(getSpread)),
    irisSpread: getSpread(IRIS_CENTER_INDEX),
  };
}

async function predictEye(networks: Networks, photo: Photo, side: EyeSide, regions: Frame[]) {
  const outputs = await networks.runIris(
    regions.map((region) => normalizeExposure(sampleRegion(photo, region, IRIS_INPUT_SIZE))),
  );
  const predictions = outputs.map(({ landmarks }, index) =>
    createLandmarkDecoder(landmarks, regions[index]!, IRIS_INPUT_SIZE),
  );
  return averagePredictions(side, predictions);
}

/** Improves rough `corners` with a single crop, so the spreads of the result are 0. */
export function estimateEyeLandmarks(
  networks: Networks,
  photo: Photo,
  corners: EyeCorners,
  regionSizePixels: number,
): Promise<EyeLandmarks> {
  return predictEye(networks, photo, corners.side, [getEyeRegion(corners, regionSizePixels)]);
}

/** Averages the predictions for five crops around `corners`. */
export function fitEyeLandmarks(
  networks: Networks,
  photo: Photo,
  corners: EyeCorners,
  regionSizePixels: number,
): Promise<EyeLandmarks> {
  const region = getEyeRegion(corners, regionSizePixels);
  const cropRegions = CROPS.map((crop) => composeFrames(region, crop));
  return predictEye(networks, photo, corners.side, cropRegions);
}
