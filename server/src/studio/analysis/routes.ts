import { Router } from 'express';
import { waitForAnalysis } from '../../analysis/completion';
import { assertAnalysisQueueHasRoom } from '../../analysis/queueLimit';
import { createAnalysisResult } from '../../analysis/result';
import { createBookingsClosedError } from '../../booking/errors';
import { DAY_MS } from '../../booking/timeZone';
import { runTransaction } from '../../database/transaction';
import type { Handler } from '../../http/handler';
import { requireFound } from '../../http/HttpError';
import { createRateLimiter, getClientAddress, SECONDS_PER_HOUR } from '../../http/rateLimit';
import { enqueueJob } from '../../jobs/enqueue';
import { getMediaFilePath } from '../../media/files';
import { getUploadedFile, storeImage } from '../../media/storage';
import { generateToken } from '../../security/tokens';
import type { PublicAnalysis } from '../../types/api.generated';
import type { Dependencies } from '../../types/dependencies';
import { findStyle } from '../publicStudio';
import { selectPublishedStudio } from '../queries';
import { drawStyleOnPhoto } from '../styleImages';
import {
  deleteVisitorAnalysis,
  insertVisitorAnalysis,
  selectVisitorAnalysisByToken,
  type VisitorAnalysis,
} from './queries';

function toPublicAnalysis(token: string, analysis: VisitorAnalysis): PublicAnalysis {
  const { status, error, eyeAnalysis } = analysis;
  const result = eyeAnalysis && createAnalysisResult(eyeAnalysis, {});
  return {
    token,
    status,
    error,
    eyeShape: result?.eyeShape ?? null,
    features: result?.features ?? [],
    recommendations: (result?.recommendations ?? []).map(({ styleId, reason }) => ({
      styleId,
      name: requireFound(findStyle(styleId)).name,
      reason,
      imageUrl: `/public/analyses/${token}/styles/${styleId}`,
    })),
  };
}

export function createVisitorAnalysisRouter(dependencies: Dependencies): Router {
  const { config, pool } = dependencies;
  const limitAnalysesByAddress = createRateLimiter(dependencies, {
    name: 'visitor-analysis-ip',
    limit: 10,
    windowSeconds: SECONDS_PER_HOUR,
    message: "That's a lot of photos. Please try again in an hour.",
  });

  async function requireAnalysis(token: string) {
    return requireFound(await selectVisitorAnalysisByToken(pool, token));
  }

  const createAnalysis: Handler<'createPublicAnalysis'> = async (request, response) => {
    const studio = requireFound(await selectPublishedStudio(pool, request.params.slug));
    if (!studio.acceptingBookings) throw createBookingsClosedError();
    await assertAnalysisQueueHasRoom(pool);
    await limitAnalysesByAddress(getClientAddress(request));

    const { ownerId } = studio;
    const { mediaId } = await storeImage(dependencies, ownerId, getUploadedFile(request));
    const token = generateToken();
    const id = await runTransaction(pool, async (transaction) => {
      const payload = { id: await insertVisitorAnalysis(transaction, { ownerId, mediaId, token }) };
      await enqueueJob(transaction, 'analyze_visitor_photo', payload, { maxAttempts: 3 });
      const runAt = new Date(Date.now() + DAY_MS);
      await enqueueJob(transaction, 'delete_visitor_analysis', payload, { runAt });
      return payload.id;
    });
    const analysis = await waitForAnalysis(id, () => selectVisitorAnalysisByToken(pool, token));
    response.status(201).json(toPublicAnalysis(token, requireFound(analysis)));
  };

  const getAnalysis: Handler<'getPublicAnalysis'> = async ({ params: { token } }, response) => {
    const analysis = await requireAnalysis(token);
    response.set('Cache-Control', 'no-store').json(toPublicAnalysis(token, analysis));
  };

  const deleteAnalysis: Handler<'deletePublicAnalysis'> = async ({ params }, response) => {
    const analysis = await selectVisitorAnalysisByToken(pool, params.token);
    if (analysis) await deleteVisitorAnalysis(pool, analysis.id);
    response.status(204).end();
  };

  const getStyleImage: Handler<'getPublicAnalysisImage'> = async ({ params }, response) => {
    const { mediaId, width, height, ...analysis } = await requireAnalysis(params.token);
    const eyeAnalysis = requireFound(analysis.eyeAnalysis);
    const { recommendations } = createAnalysisResult(eyeAnalysis, {});
    const { zones } = requireFound(recommendations.find(({ styleId }) => styleId === params.style));
    const image = await drawStyleOnPhoto(
      { ...requireFound(findStyle(params.style)), zones },
      { filePath: getMediaFilePath(config, mediaId), eyes: eyeAnalysis.eyes, width, height },
    );
    response.type('jpeg').set('Cache-Control', 'private, max-age=3600').end(image);
  };

  return Router()
    .post('/public/studio/:slug/analyses', createAnalysis)
    .get('/public/analyses/:token', getAnalysis)
    .delete('/public/analyses/:token', deleteAnalysis)
    .get('/public/analyses/:token/styles/:style', getStyleImage);
}
