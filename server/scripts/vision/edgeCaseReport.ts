import path from 'node:path';
import sharp from 'sharp';
import { analyzePhoto } from '../../src/analysis/vision/analyzePhoto';
import type { Networks } from '../../src/analysis/vision/landmarks/networks';
import type { EyeAnalysis } from '../../src/types/eyeAnalyzer';
import { createTexturedWallImage } from '../../test/eyeImages';
import { createWallImage } from '../../test/images';
import { createRateRow, type ReportRow } from './metrics';
import { listJpegPaths } from './photoSets';

type Source = string | Buffer;

const EDITED_FACE_COUNT = 12;

/** Covers photos without an open eye, large rotations and poor photos. */
export async function reportEdgeCases(
  networks: Networks,
  photoDirectory: string,
): Promise<ReportRow[]> {
  const listPaths = (directory: string) => listJpegPaths(path.join(photoDirectory, directory));
  const facePaths = (await listPaths('london/neutral')).slice(0, EDITED_FACE_COUNT);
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
  ];
  const closeUpPaths = await listPaths('edge-cases/close-up');
  const checkCloseUps = (suffix: string, eyeCount: number) =>
    checkEyeCount(
      closeUpPaths.filter((filePath) => filePath.endsWith(suffix)),
      eyeCount,
    );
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
    createRateRow(
      'Walls and photos without a face rejected',
      await checkEyeCount(nonEyeSources, 0),
      '100%',
    ),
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
    createRateRow('Close-up files found', [
      ...(await checkCloseUps('one_eye.jpg', 1)),
      ...(await checkCloseUps('both_eyes.jpg', 2)),
    ]),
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
