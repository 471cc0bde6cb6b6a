import { randomUUID } from 'node:crypto';
import { insertAnalysis, updateAnalysis } from '../../analysis/queries';
import { createAnalysisResult } from '../../analysis/result';
import type { Transaction } from '../../database/transaction';
import { requireFound } from '../../http/HttpError';
import { enqueueJob } from '../../jobs/enqueue';
import type { Consultation } from '../../types/api.generated';
import { deleteVisitorAnalysis, lockVisitorAnalysisByToken } from '../analysis/queries';
import { insertPhoto } from './queries';

/**
 * Turns a visitor's photo and analysis into the client's. An expired or failed analysis, or one
 * made for another studio, is ignored: it never blocks a booking.
 */
export async function transferVisitorPhoto(
  transaction: Transaction,
  analysisToken: string | undefined,
  { ownerId, clientId, answers }: Pick<Consultation, 'ownerId' | 'clientId' | 'answers'>,
): Promise<Pick<Consultation, 'photoId' | 'analysisId'>> {
  const source = analysisToken && (await lockVisitorAnalysisByToken(transaction, analysisToken));
  if (!source || source.ownerId !== ownerId || source.status === 'failed') {
    return { photoId: null, analysisId: null };
  }

  const photoId = await insertPhoto(transaction, { ...source, clientId });
  const analysisId = randomUUID();
  const analysis = await insertAnalysis(transaction, ownerId, { id: analysisId, photoId, answers });
  if (source.eyeAnalysis) {
    const result = createAnalysisResult(source.eyeAnalysis, answers);
    await updateAnalysis(transaction, { ...requireFound(analysis), ...result });
  } else {
    await enqueueJob(transaction, 'analyze_photo', { ownerId, analysisId }, { maxAttempts: 3 });
  }
  await deleteVisitorAnalysis(transaction, source.id);
  return { photoId, analysisId };
}
