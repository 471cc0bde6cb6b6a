import path from 'node:path';
import sharp from 'sharp';
import { analyzePhoto } from '../../src/analysis/vision/analyzePhoto';
import { getCentroid, getDistance } from '../../src/analysis/vision/geometry';
import type { Networks } from '../../src/analysis/vision/landmarks/networks';
import type { EyeAnalysis } from '../../src/types/eyeAnalyzer';
import { createTexturedWallImage } from '../../test/eyeImages';
import { createWallImage } from '../../test/images';
import { readReferenceLids } from './londonLandmarks';
import { createRateRow, type ReportRow } from './metrics';
import { listJpegPaths } from './photoSets';

type Source = string | Buffer;

/** The centre and width of a crop, in eye widths from the midpoint between the eyes. */
const FACE_PARTS = {
  mouth: { x: 0, y: 2.7, width: 2.4 },
  nose: { x: 0, y: 1.4, width: 2.4 },
  ear: { x: 2.9, y: 0.9, width: 2.4 },
  brow: { x: -1.2, y: -1.2, width: 2 },
  oneEye: { x: -1.2, y: -0.1, width: 2.4 },
  bothEyes: { x: 0, y: -0.1, width: 4.4 },
};
const CROP_ASPECT_RATIO = 0.6;
const CROPPED_FACE_COUNT = 12;

async function cropFacePart(filePath: string, partName: keyof typeof FACE_PARTS): Promise<Buffer> {
  const { right, left } = await readReferenceLids(filePath);
  const eyeWidth = getDistance(right[0]!, right.at(-1)!);
  const midpoint = getCentroid([right.at(-1)!, left.at(-1)!]);
  const { x, y, width } = FACE_PARTS[partName];
  const height = width * CROP_ASPECT_RATIO;
  return sharp(filePath)
    .extract({
      left: Math.round(midpoint.x + (x - width / 2) * eyeWidth),
      top: Math.round(midpoint.y + (y - height / 2) * eyeWidth),
      width: Math.round(width * eyeWidth),
      height: Math.round(height * eyeWidth),
    })
    .resize(900)
    .toBuffer();
}

/** Covers photos without an open eye, close-ups, large rotations and poor photos. */
export async function reportEdgeCases(
  networks: Networks,
  photoDirectory: string,
): Promise<ReportRow[]> {
  const listPaths = (directory: string) => listJpegPaths(path.join(photoDirectory, directory));
  const facePaths = (await listPaths('london/neutral')).slice(0, CROPPED_FACE_COUNT);
  const cropFaces = (...partNames: (keyof typeof FACE_PARTS)[]) =>
    Promise.all(
      partNames.flatMap((name) => facePaths.map((filePath) => cropFacePart(filePath, name))),
    );
  const checkSources = async (
    sources: Source[],
    isExpected: (analysis: EyeAnalysis | null) => boolean,
  ) => {
    const outcomes: boolean[] = [];
    for (const source of sources) outcomes.push(isExpected(await analyzePhoto(networks, source)));
    return outcomes;
  };
  const checkEyeCount = (sources: Source[], eyeCount: number) =>
    checkSources(sources, (analysis) => (analysis?.eyes.length ?? 0) === eyeCount);

  const nonEyeSources = [
    await createWallImage(),
    await createTexturedWallImage(),
    ...(await listPaths('file-variants/no-face')),
    ...(await cropFaces('mouth', 'nose', 'ear', 'brow')),
  ];
  const turnedFaces = await Promise.all(
    facePaths.map((filePath, index) =>
      sharp(filePath)
        .rotate(45 * (1 + (index % 7)))
        .toBuffer(),
    ),
  );
  const darkFaces = await Promise.all(
    facePaths.map((filePath) => sharp(filePath).linear(0.3).toBuffer()),
  );
  const blurredFaces = await Promise.all(
    facePaths.map((filePath) => sharp(filePath).blur(4).toBuffer()),
  );

  return [
    createRateRow('Non-eye photos rejected', await checkEyeCount(nonEyeSources, 0), '100%'),
    createRateRow(
      'Closed eyes rejected',
      await checkEyeCount(await listPaths('edge-cases/eyes-closed'), 0),
      '>= 97%',
    ),
    createRateRow(
      'Open eyes of the same source found',
      await checkEyeCount(await listPaths('edge-cases/eyes-open'), 2),
    ),
    createRateRow(
      'Profiles rejected',
      await checkEyeCount(await listPaths('edge-cases/profile'), 0),
    ),
    createRateRow('One-eye close-ups found', await checkEyeCount(await cropFaces('oneEye'), 1)),
    createRateRow('Both-eye close-ups found', await checkEyeCount(await cropFaces('bothEyes'), 2)),
    createRateRow('Faces turned by 45 to 315 degrees found', await checkEyeCount(turnedFaces, 2)),
    createRateRow(
      'Warned as dark at 30% exposure',
      await checkSources(
        darkFaces,
        (analysis) => !!analysis?.photoQualityWarnings.includes('dark'),
      ),
    ),
    createRateRow(
      'Warned as blurred at sigma 4 px',
      await checkSources(
        blurredFaces,
        (analysis) => !!analysis?.photoQualityWarnings.includes('blur'),
      ),
    ),
  ];
}
