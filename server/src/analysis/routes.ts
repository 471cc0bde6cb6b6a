import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { runOwnerTransaction } from '../database/transaction';
import { getOwnerId } from '../http/authentication';
import type { Handler } from '../http/handler';
import { createNotFoundError, HttpError, requireFound } from '../http/HttpError';
import { createRateLimiter, SECONDS_PER_HOUR } from '../http/rateLimit';
import { enqueueJob } from '../jobs/enqueue';
import { movePhotoToClient } from '../library/photoQueries';
import { listStyleFits } from '../recommendations/styleFits';
import { deriveTraits } from '../recommendations/traits';
import type { Analysis, ConsultationAnswers, EyeShape } from '../types/api.generated';
import type { Dependencies } from '../types/dependencies';
import type { EyeAnalysis } from '../types/eyeAnalyzer';
import { waitForAnalysis } from './completion';
import * as queries from './queries';
import { assertAnalysisQueueHasRoom } from './queueLimit';
import { createAnalysisResult, getEyeAnalysis } from './result';

/** The second attempt covers a process that was killed during the first. */
const JOB_ATTEMPT_COUNT = 2;

function requireEyeAnalysis(analysis: Analysis): EyeAnalysis {
  const eyeAnalysis = getEyeAnalysis(analysis);
  if (!eyeAnalysis) throw new HttpError(409, 'no_result', 'This analysis has no result.');
  return eyeAnalysis;
}

function rerankAnalysis(
  analysis: Analysis,
  answers: ConsultationAnswers,
  eyeShape: EyeShape | undefined,
): Analysis {
  // The job of a pending analysis ranks with the answers that are stored when it ends.
  if (analysis.status !== 'done' && !eyeShape) return { ...analysis, answers };
  const shape = eyeShape ?? analysis.eyeShape ?? undefined;
  return { ...analysis, ...createAnalysisResult(requireEyeAnalysis(analysis), answers, shape) };
}

export function createAnalysisRouter(dependencies: Dependencies): Router {
  const { pool } = dependencies;
  const limitAnalysesByOwner = createRateLimiter(dependencies, {
    name: 'analysis-owner',
    limit: 120,
    windowSeconds: SECONDS_PER_HOUR,
    message: "That's a lot of analyses in one hour. Please try again later.",
  });

  const listAnalyses: Handler<'listAnalyses'> = async (request, response) => {
    response.json({ items: await queries.selectAnalyses(pool, getOwnerId(request)) });
  };

  const createAnalysis: Handler<'createAnalysis'> = async (request, response) => {
    const ownerId = getOwnerId(request);
    const { photoId, answers = {}, eyeSide } = request.body;
    const id = request.body.id?.toLowerCase() ?? randomUUID();
    const selectAnalysis = () => queries.selectAnalysis(pool, ownerId, id);

    if (!(await selectAnalysis())) {
      await assertAnalysisQueueHasRoom(pool);
      await limitAnalysesByOwner(ownerId);
      await runOwnerTransaction(pool, ownerId, async (transaction) => {
        if (!(await queries.insertAnalysis(transaction, ownerId, { id, photoId, answers }))) return;
        const payload = { ownerId, analysisId: id, eyeSide };
        await enqueueJob(transaction, 'analyze_photo', payload, { maxAttempts: JOB_ATTEMPT_COUNT });
      });
    }

    const analysis = requireFound(await waitForAnalysis(id, selectAnalysis));
    if (analysis.photoId !== photoId.toLowerCase()) {
      throw new HttpError(409, 'id_in_use', 'That id belongs to the analysis of another photo.');
    }
    response.status(201).json(analysis);
  };

  const getAnalysis: Handler<'getAnalysis'> = async (request, response) => {
    response.json(
      requireFound(await queries.selectAnalysis(pool, getOwnerId(request), request.params.id)),
    );
  };

  const updateAnalysis: Handler<'updateAnalysis'> = async (request, response) => {
    const ownerId = getOwnerId(request);
    const { answers, eyeShape, clientId } = request.body;
    const updatedAnalysis = await runOwnerTransaction(pool, ownerId, async (transaction) => {
      let analysis = requireFound(
        await queries.selectAnalysis(transaction, ownerId, request.params.id),
      );
      if (answers || eyeShape) {
        analysis = rerankAnalysis(analysis, answers ?? analysis.answers, eyeShape);
      }
      if (clientId !== undefined) {
        analysis = { ...analysis, clientId };
        await movePhotoToClient(transaction, analysis);
      }
      return queries.updateAnalysis(transaction, analysis);
    });
    response.json(updatedAnalysis);
  };

  const deleteAnalysis: Handler<'deleteAnalysis'> = async (request, response) => {
    const ownerId = getOwnerId(request);
    const isDeleted = await runOwnerTransaction(pool, ownerId, (transaction) =>
      queries.deleteAnalysis(transaction, ownerId, request.params.id),
    );
    if (!isDeleted) throw createNotFoundError();
    response.status(204).end();
  };

  const getStyleFits: Handler<'listStyleFits'> = async (request, response) => {
    const analysis = requireFound(
      await queries.selectAnalysis(pool, getOwnerId(request), request.params.id),
    );
    const traits = deriveTraits(requireEyeAnalysis(analysis), analysis.eyeShape ?? undefined);
    response.json({ items: listStyleFits(traits, analysis.answers) });
  };

  return Router()
    .get('/analyses', listAnalyses)
    .post('/analyses', createAnalysis)
    .get('/analyses/:id', getAnalysis)
    .patch('/analyses/:id', updateAnalysis)
    .delete('/analyses/:id', deleteAnalysis)
    .get('/analyses/:id/styles', getStyleFits);
}
