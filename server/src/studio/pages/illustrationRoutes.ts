import type { Size } from '@lashline/lash-geometry';
import { type Response, Router } from 'express';
import { requireFound } from '../../http/HttpError';
import { findStyle } from '../publicStudio';
import { drawStyleOnVectorEye } from '../styleImages';

const STYLE_CARD_SIZE = { width: 480, height: 320 };
/** The size that link previews expect. */
const COVER_SIZE = { width: 1200, height: 630 };
const COVER_STYLE_ID = 'wispy';

/** Serves the catalogue's styles on the vector eye. Each image is drawn once per process. */
export function createIllustrationRouter(): Router {
  const imagesByKey = new Map<string, Promise<Buffer>>();

  async function sendIllustration(response: Response, styleId: string, size: Size) {
    const key = `${styleId}:${size.width}`;
    const image =
      imagesByKey.get(key) ?? drawStyleOnVectorEye(requireFound(findStyle(styleId)), size);
    imagesByKey.set(key, image);
    response.set({
      'Cache-Control': 'public, max-age=86400',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    response.type('jpeg').send(await image);
  }

  return Router()
    .get('/assets/eye.jpg', (_request, response) =>
      sendIllustration(response, COVER_STYLE_ID, COVER_SIZE),
    )
    .get('/assets/styles/:styleId.jpg', ({ params }, response) =>
      sendIllustration(response, params.styleId, STYLE_CARD_SIZE),
    );
}
