import {
  getCentroid,
  getDirectionRadians,
  getDistance,
  mapToFrame,
  type Point,
  toDegrees,
} from '../geometry';
import {
  type EyeLandmarks,
  getAperture,
  getEyeFrame,
  getEyeWidth,
} from '../landmarks/eyeLandmarks';
import { measureEyeLuma } from '../landmarks/eyeValidity';
import type { FaceMesh } from '../landmarks/faceMesh';
import type { SearchResult } from '../landmarks/searchResult';
import { createLumaSampler, type LumaSampler, toLogLuma } from '../lumaSampler';
import type { Photo } from '../photo';
import { createRange, getMean } from '../statistics';
import { traceCreaseLine } from './creaseLine';
import { type FaceGeometry, measureFaceGeometry } from './faceGeometry';
import { sampleLidStrip } from './lidStrip';
import { measureLidTexture } from './lidTexture';

/** Lengths are in eye widths, except browProjection. null marks what the photo cannot show. */
export interface Proportions {
  aperture: number;
  tiltDegrees: number | null;
  spacing: number | null;
  browGap: number | null;
  browProjection: number | null;
}

export interface TracedEye extends EyeLandmarks {
  /** In the eye's frame. It follows some other line when the lid has no crease. */
  creaseLine: Point[];
}

/** Everything that is read from a photo before any fitted model applies. */
export interface PhotoFeatures {
  eyes: TracedEye[];
  proportions: Proportions;
  /** From the iris centre down to the lower lid, in eye widths. */
  lowerLidGap: number;
  lidTexture: number[];
  face: FaceGeometry | null;
  eyeWidthPixels: number;
  /** The luma of the sclera or of the brightest skin, so a dark skin tone does not lower it. */
  brightness: number;
  /** About 1/3 for smooth gradients; sharp edges and fine detail raise it. */
  sharpness: number;
}

const PATCH_SIZE_PIXELS = 120;
/** In the eye's frame. */
const SHARPNESS_POINTS = createRange(-0.2, 0.3, 26).flatMap((y) =>
  createRange(0.1, 0.9, 41).map((x) => ({ x, y })),
);

/** The angle against the line through both eyes, which removes the roll of the head. */
function getTiltDegrees(eye: EyeLandmarks, otherEye: EyeLandmarks): number {
  const otherCenter = getCentroid([otherEye.outerCorner, otherEye.innerCorner]);
  return toDegrees(
    getDirectionRadians({ x: 0.5, y: 0 }, mapToFrame(getEyeFrame(eye), otherCenter)),
  );
}

function getBrowGap(eye: EyeLandmarks, mesh: FaceMesh): number {
  const frame = getEyeFrame(eye);
  const { outerLowerBrow, innerLowerBrow } = mesh[eye.side];
  const lidTop = Math.max(...eye.upperLid.map((point) => mapToFrame(frame, point).y));
  return mapToFrame(frame, getCentroid([outerLowerBrow, innerLowerBrow])).y - lidTop;
}

function getLowerLidGap(eye: EyeLandmarks): number {
  const frame = getEyeFrame(eye);
  const lidBottom = Math.min(...eye.lowerLid.map((point) => mapToFrame(frame, point).y));
  return mapToFrame(frame, eye.irisCenter).y - lidBottom;
}

function measureProportions({ eyes, mesh }: SearchResult, face: FaceGeometry | null): Proportions {
  // A turned head shortens the eye's width, which every height is divided by.
  const yawFactor = Math.cos(((face?.yawDegrees ?? 0) * Math.PI) / 180);
  const [first, second] = eyes;
  const isPair = first !== undefined && second !== undefined;
  return {
    aperture: yawFactor * getMean(eyes.map(getAperture)),
    tiltDegrees: isPair
      ? yawFactor * getMean([getTiltDegrees(first, second), getTiltDegrees(second, first)])
      : null,
    spacing: isPair
      ? getDistance(first.innerCorner, second.innerCorner) / getMean(eyes.map(getEyeWidth))
      : null,
    browGap: mesh ? yawFactor * getMean(eyes.map((eye) => getBrowGap(eye, mesh))) : null,
    browProjection: face?.browProjection ?? null,
  };
}

function measureBrightness(sampleLuma: LumaSampler, eye: EyeLandmarks): number {
  const skinLumas = [-0.35, 0.4, 0.55, 0.7].map((y) =>
    getMean(createRange(0.1, 0.9, 9).map((x) => sampleLuma({ x, y }))),
  );
  return Math.max(measureEyeLuma(sampleLuma, eye).sclera, ...skinLumas);
}

/** Compares the luma steps over a short and a long distance. Blur weakens the short ones more. */
function measureSharpness(sampleLuma: LumaSampler): number {
  const logLumas = SHARPNESS_POINTS.map((point) => toLogLuma(sampleLuma(point)));
  const getStepEnergy = (xStep: number, yStep: number) =>
    getMean(
      SHARPNESS_POINTS.map(({ x, y }, index) => {
        const nextLuma = sampleLuma({ x: x + xStep, y: y + yStep });
        return (toLogLuma(nextLuma) - logLumas[index]!) ** 2;
      }),
    );
  const horizontal = getStepEnergy(0.03, 0) / getStepEnergy(0.09, 0);
  const vertical = getStepEnergy(0, 0.03) / getStepEnergy(0, 0.09);
  return Math.sqrt(Math.min(horizontal, vertical));
}

export function measureEye(photo: Photo, eye: EyeLandmarks) {
  const sampleLuma = createLumaSampler(photo, eye, PATCH_SIZE_PIXELS);
  const strip = sampleLidStrip(sampleLuma, eye);
  return {
    eye: { ...eye, creaseLine: traceCreaseLine(strip) },
    texture: measureLidTexture(strip),
    brightness: measureBrightness(sampleLuma, eye),
    sharpness: measureSharpness(sampleLuma),
  };
}

export function measurePhotoFeatures(photo: Photo, result: SearchResult): PhotoFeatures {
  const face = result.mesh ? measureFaceGeometry(result.mesh) : null;
  const measuredEyes = result.eyes.map((eye) => measureEye(photo, eye));

  return {
    eyes: measuredEyes.map(({ eye }) => eye),
    proportions: measureProportions(result, face),
    lowerLidGap: getMean(result.eyes.map(getLowerLidGap)),
    lidTexture: measuredEyes[0]!.texture.map((_, index) =>
      getMean(measuredEyes.map(({ texture }) => texture[index]!)),
    ),
    face,
    eyeWidthPixels: getMean(result.eyes.map(getEyeWidth)),
    brightness: Math.max(...measuredEyes.map(({ brightness }) => brightness)),
    sharpness: Math.max(...measuredEyes.map(({ sharpness }) => sharpness)),
  };
}
