import { existsSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { createPortraitImage, createWallImage, uploadImage } from '../../../test/images';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createOpenStudio, type OpenStudio } from '../../../test/visitors';
import { listWaitingJobs, runWaitingJobs } from '../../../test/waitingJobs';
import { MAX_QUEUED_ANALYSIS_COUNT } from '../../analysis/queueLimit';
import { createEyeAnalyzerPool } from '../../analysis/vision/eyeAnalyzerPool';
import { DAY_MS } from '../../booking/timeZone';
import { getMediaFilePath } from '../../media/files';
import type { PublicAnalysis } from '../../types/api.generated';
import { insertVisitorAnalysis, selectVisitorAnalysisByToken } from './queries';

const server = await setUpTestServer({ eyeAnalyzer: createEyeAnalyzerPool(1) });
const portrait = await createPortraitImage();

function postPhoto({ slug }: OpenStudio, image = portrait) {
  return server.api.post(`/public/studio/${slug}/analyses`).attach('file', image, 'photo.jpg');
}

async function analyzeVisitorPhoto(image = portrait) {
  const studio = await createOpenStudio(server);
  const { token } = (await postPhoto(studio, image).field('consent', 'true').expect(201)).body;
  await runWaitingJobs(server, 'analyze_visitor_photo');
  const analysis: PublicAnalysis = (await server.api.get(`/public/analyses/${token}`)).body;
  const { mediaId = '' } = (await selectVisitorAnalysisByToken(server.pool, token)) ?? {};
  async function checkFileExists() {
    await runWaitingJobs(server, 'delete_media_files');
    return existsSync(getMediaFilePath(server.dependencies.config, mediaId));
  }
  return { studio, analysis, mediaId, checkFileExists };
}

test('a photo without consent is refused', async () => {
  await postPhoto(await createOpenStudio(server)).expect(400);
});

test('a closed studio refuses a photo', async () => {
  const studio = await createOpenStudio(server, { acceptingBookings: false });

  const response = await postPhoto(studio).field('consent', 'true');

  expect(response).toMatchObject({ status: 409, body: { code: 'bookings_closed' } });
});

test('visitors’ pending analyses fill the queue', async ({ onTestFinished }) => {
  const studio = await createOpenStudio(server);
  const { mediaId } = await uploadImage(studio);
  for (let index = 0; index < MAX_QUEUED_ANALYSIS_COUNT; index += 1) {
    await insertVisitorAnalysis(server.pool, {
      ownerId: studio.user.id,
      mediaId,
      token: `${index}`,
    });
  }
  onTestFinished(async () => {
    await studio.api.delete('/account').expect(204);
  });

  expect((await postPhoto(studio).field('consent', 'true')).status).toBe(503);
});

test('three styles are drawn on the visitor’s eyes, each differently', async () => {
  const { analysis } = await analyzeVisitorPhoto();

  const responses = await Promise.all(
    analysis.recommendations.map(({ imageUrl }) => server.api.get(imageUrl).expect(200)),
  );

  expect(new Set(responses.map(({ body }) => body.toString('base64'))).size).toBe(3);
});

test('a photo of a wall fails with the no-eye message', async () => {
  const { analysis } = await analyzeVisitorPhoto(await createWallImage());

  expect(analysis).toMatchObject({
    status: 'failed',
    error: 'No eye found—use a front-facing, well-lit photo.',
  });
});

describe('without a booking', () => {
  test('the artist has no record of the photo', async () => {
    const { studio } = await analyzeVisitorPhoto();

    expect(await studio.listRecords('photos')).toEqual([]);
  });

  test('the photo is deleted after 24 hours', async () => {
    const { checkFileExists } = await analyzeVisitorPhoto();
    const [job] = await listWaitingJobs(server, 'delete_visitor_analysis');

    await runWaitingJobs(server, 'delete_visitor_analysis');

    expect(Date.parse(job?.runAt ?? '') - Date.now()).toBeCloseTo(DAY_MS, -6);
    expect(await checkFileExists()).toBe(false);
  });

  test('the visitor can delete the photo at once', async () => {
    const { analysis, checkFileExists } = await analyzeVisitorPhoto();

    await server.api.delete(`/public/analyses/${analysis.token}`).expect(204);

    expect(await checkFileExists()).toBe(false);
  });

  test('the photo goes with the artist’s account', async () => {
    const { studio, checkFileExists } = await analyzeVisitorPhoto();

    await studio.api.delete('/account').expect(204);

    expect(await checkFileExists()).toBe(false);
  });
});

describe('a booking', () => {
  test('gives the client the photo and the analysis that the visitor saw', async () => {
    const { studio, analysis, mediaId } = await analyzeVisitorPhoto();

    await studio.bookAsVisitor({ analysisToken: analysis.token });

    const [{ clientId, photoId, analysisId }] = await studio.listRecords('consultations');
    expect(await studio.listRecords('photos')).toMatchObject([{ id: photoId, clientId, mediaId }]);
    expect(await studio.listRecords('analyses')).toMatchObject([
      {
        id: analysisId,
        clientId,
        eyeShape: analysis.eyeShape,
        recommendations: analysis.recommendations.map(({ styleId }) => ({ styleId })),
      },
    ]);
  });

  test('keeps the photo beyond 24 hours', async () => {
    const { studio, analysis, checkFileExists } = await analyzeVisitorPhoto();
    await studio.bookAsVisitor({ analysisToken: analysis.token });

    await runWaitingJobs(server, 'delete_visitor_analysis');

    expect(await checkFileExists()).toBe(true);
  });

  test('finishes an analysis that is still pending', async () => {
    const { studio, analysis } = await analyzeVisitorPhoto();
    await server.pool.query("UPDATE visitor_analyses SET status = 'pending', eye_analysis = NULL");

    await studio.bookAsVisitor({ analysisToken: analysis.token });

    await runWaitingJobs(server, 'analyze_photo');
    expect(await studio.listRecords('analyses')).toMatchObject([{ status: 'done' }]);
  });

  test('does not keep a photo whose analysis failed', async () => {
    const { studio, analysis } = await analyzeVisitorPhoto(await createWallImage());

    await studio.bookAsVisitor({ analysisToken: analysis.token });

    expect(await studio.listRecords('photos')).toEqual([]);
  });

  test('succeeds with an expired token', async () => {
    await (await createOpenStudio(server)).postBooking({ analysisToken: 'expired' }).expect(201);
  });

  test('at another studio does not get the photo', async () => {
    const { analysis } = await analyzeVisitorPhoto();
    const otherStudio = await createOpenStudio(server);

    await otherStudio.bookAsVisitor({ analysisToken: analysis.token });

    expect(await otherStudio.listRecords('photos')).toEqual([]);
  });
});
