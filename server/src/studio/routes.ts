import { Router } from 'express';
import { runOwnerTransaction } from '../database/transaction';
import { getOwnerId } from '../http/authentication';
import type { Handler } from '../http/handler';
import { requireFound } from '../http/HttpError';
import { getMediaFilePath } from '../media/files';
import type { Dependencies } from '../types/dependencies';
import { createVisitorAnalysisRouter } from './analysis/routes';
import { createVisitorBookingRouter } from './booking/routes';
import { toPublicStudio } from './publicStudio';
import {
  replaceShowcase,
  selectPublishedStudio,
  selectShowcaseMediaId,
  selectSlugOwnerId,
  selectStudio,
  upsertStudio,
} from './queries';

export function createStudioRouter(dependencies: Dependencies): Router {
  const { config, pool } = dependencies;

  const getStudio: Handler<'getStudio'> = async (request, response) => {
    response.json(requireFound(await selectStudio(pool, getOwnerId(request), config.publicUrl)));
  };

  const putStudio: Handler<'putStudio'> = async (request, response) => {
    const ownerId = getOwnerId(request);
    const studio = await runOwnerTransaction(pool, ownerId, async (transaction) => {
      if (await upsertStudio(transaction, ownerId, request.body)) {
        await replaceShowcase(transaction, ownerId, request.body.showcaseLookIds ?? []);
      }
      return selectStudio(transaction, ownerId, config.publicUrl);
    });
    response.json(requireFound(studio));
  };

  const getSlugAvailability: Handler<'getSlugAvailability'> = async (request, response) => {
    const slugOwnerId = await selectSlugOwnerId(pool, request.query.slug);
    response.json({ isAvailable: !slugOwnerId || slugOwnerId === getOwnerId(request) });
  };

  const getPublicStudio: Handler<'getPublicStudio'> = async ({ params }, response) => {
    response.json(toPublicStudio(requireFound(await selectPublishedStudio(pool, params.slug))));
  };

  const getShowcaseImage: Handler<'getShowcaseImage'> = async ({ params }, response) => {
    const mediaId = requireFound(await selectShowcaseMediaId(pool, params.slug, params.mediaId));
    response.sendFile(getMediaFilePath(config, mediaId), {
      dotfiles: 'allow',
      // Caches revalidate, so a withdrawn look disappears at once. Link previews embed the image.
      headers: { 'Cache-Control': 'no-cache', 'Cross-Origin-Resource-Policy': 'cross-origin' },
    });
  };

  return Router()
    .get('/studio', getStudio)
    .put('/studio', putStudio)
    .get('/studio/slug-availability', getSlugAvailability)
    .get('/public/studio/:slug', getPublicStudio)
    .get('/public/studio/:slug/showcase/:mediaId', getShowcaseImage)
    .use(createVisitorBookingRouter(dependencies), createVisitorAnalysisRouter(dependencies));
}
