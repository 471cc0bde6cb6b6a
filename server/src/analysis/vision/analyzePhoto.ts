import type { Eye, EyeShape, EyeSide, ShapeScores } from '../../types/api.generated';
import type { EyeAnalysis } from '../../types/eyeAnalyzer';
import {
  getCentroid,
  getDirectionRadians,
  getDistance,
  interpolatePolyline,
  mapToFrame,
} from './geometry';
import { type EyeLandmarks, getEyeFrame, getEyeWidth } from './landmarks/eyeLandmarks';
import { getAperture } from './landmarks/eyeValidity';
import { findEyes } from './landmarks/findEyes';
import type { Networks } from './landmarks/networks';
import { decodePhoto } from './photo';
import { applySigmoid, findMaximum, getMean } from './statistics';

const IRIS_DIAMETER_MM = 11.7;

function toDrawnEye(eye: EyeLandmarks): Eye {
  return {
    side: eye.side,
    upperLidPoints: eye.upperLid.toReversed(),
    lowerLidPoints: eye.lowerLid.toReversed(),
    irisCenter: eye.irisCenter,
    irisDiameterPixels: eye.irisDiameter,
  };
}

function getBrowGap(eye: EyeLandmarks): number {
  const frame = getEyeFrame(eye);
  const [brow, lid] = [eye.lowerBrow, eye.upperLid].map((line) =>
    interpolatePolyline(
      line.map((point) => mapToFrame(frame, point)),
      0.5,
    ),
  );
  return brow! - lid!;
}

function getTiltDegrees(eye: EyeLandmarks, otherEye: EyeLandmarks): number {
  const [center, otherCenter] = [eye, otherEye].map(({ outerCorner, innerCorner }) =>
    mapToFrame(getEyeFrame(eye), getCentroid([outerCorner, innerCorner])),
  );
  return (getDirectionRadians(center!, otherCenter!) * 180) / Math.PI;
}

export async function analyzePhoto(
  networks: Networks,
  source: string | Buffer,
  eyeSide?: EyeSide,
): Promise<EyeAnalysis | null> {
  const found = await findEyes(networks, await decodePhoto(source), eyeSide);
  if (!found) return null;
  const { eyes } = found;
  const [first, second] = eyes;
  const width = getMean(eyes.map(getEyeWidth));
  const eyeWidthMm = (IRIS_DIAMETER_MM * width) / getMean(eyes.map((eye) => eye.irisDiameter));
  const apertureRatio = getMean(eyes.map(getAperture));
  const browGap = getMean(eyes.map(getBrowGap));
  const tilt =
    first && second ? (getTiltDegrees(first, second) + getTiltDegrees(second, first)) / 2 : null;
  const spacing =
    first && second ? getDistance(first.innerCorner, second.innerCorner) / width : null;
  const getScore = (value: number | null, median: number, scale: number) =>
    value === null ? 0 : applySigmoid(2 * ((value - median) / scale - 1));
  const shapeScores: ShapeScores = {
    almond: 0.5,
    round: getScore(apertureRatio, 0.371, 0.026),
    hooded: getScore(browGap, 0.496, -0.102),
    monolid: 0,
    upturned: getScore(tilt, 2.4, 2.2),
    downturned: getScore(tilt, 2.4, -2.2),
    'deep-set': 0,
    'close-set': getScore(spacing, 1.357, -0.1),
    'wide-set': getScore(spacing, 1.357, 0.1),
  };
  return {
    eyes: eyes.map(toDrawnEye),
    measurements: {
      eyeWidthMm,
      eyeHeightMm: eyeWidthMm * apertureRatio,
      apertureRatio,
      canthalTiltDegrees: tilt,
      spacingRatio: spacing,
      browGapMm: browGap * eyeWidthMm,
      lidType: shapeScores.hooded >= 0.5 ? 'hooded' : 'crease',
    },
    shapeScores,
    detectedEyeShape: findMaximum(
      Object.keys(shapeScores) as EyeShape[],
      (shape) => shapeScores[shape],
    )!,
    photoQualityWarnings: second ? [] : ['one-eye'],
  };
}
