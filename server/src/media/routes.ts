import { Router } from 'express';
import { getOwnerId } from '../http/authentication';
import type { Handler } from '../http/handler';
import { requireFound } from '../http/HttpError';
import { createRateLimiter, SECONDS_PER_HOUR } from '../http/rateLimit';
import type { Dependencies } from '../types/dependencies';
import { getMediaFilePath } from './files';
import { selectMedia } from './queries';
import { getUploadedFile, storeImage } from './storage';

export function createMediaRouter(dependencies: Dependencies): Router {
  const { config, pool } = dependencies;
  const limitUploadsByOwner = createRateLimiter(dependencies, {
    name: 'upload-owner',
    limit: 600,
    windowSeconds: SECONDS_PER_HOUR,
  });

  const uploadMedia: Handler<'uploadMedia'> = async (request, response) => {
    const ownerId = getOwnerId(request);
    await limitUploadsByOwner(ownerId);
    const file = getUploadedFile(request);
    response.status(201).json(await storeImage(dependencies, ownerId, file, request.body.id));
  };

  const getMedia: Handler<'getMedia'> = async (request, response) => {
    const { mediaId } = requireFound(
      await selectMedia(pool, getOwnerId(request), request.params.id),
    );
    response.sendFile(getMediaFilePath(config, mediaId, request.query.size), {
      dotfiles: 'allow',
      headers: { 'Cache-Control': 'private, max-age=31536000, immutable', Vary: 'Authorization' },
    });
  };

  return Router().post('/media', uploadMedia).get('/media/:id', getMedia);
}
