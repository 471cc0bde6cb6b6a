import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { type RequestHandler, Router } from 'express';
import { resolveServerPath } from '../serverPaths';
import type { Dependencies } from '../types/dependencies';

/** The parts of the one stylesheet, in cascade order. */
const STYLESHEET_PARTS = ['base', 'controls', 'studio', 'booking'];

const { resolve: resolveModule } = createRequire(import.meta.url);

/** The response has an ETag and is revalidated, so a page never meets an outdated script. */
function createTextHandler(type: 'css' | 'js', text: string): RequestHandler {
  return (_request, response) => {
    response.type(type).set('Cache-Control', 'no-cache').send(text);
  };
}

function createFileHandler(filePath: string): RequestHandler {
  return (_request, response) => response.sendFile(filePath, { dotfiles: 'allow', maxAge: '30d' });
}

export function createAssetRouter({ studioScript }: Dependencies): Router {
  const stylesheet = STYLESHEET_PARTS.map((name) =>
    readFileSync(resolveServerPath(`assets/styles/${name}.css`), 'utf8'),
  ).join('\n');
  const displayFontPath = resolveModule(
    '@fontsource/dm-serif-display/files/dm-serif-display-latin-400-normal.woff2',
  );
  const textFontPath = resolveModule(
    '@fontsource-variable/plus-jakarta-sans/files/plus-jakarta-sans-latin-wght-normal.woff2',
  );

  return Router()
    .get('/assets/pages.css', createTextHandler('css', stylesheet))
    .get('/assets/studio.js', createTextHandler('js', studioScript))
    .get('/assets/icon.svg', createFileHandler(resolveServerPath('assets/icon.svg')))
    .get('/assets/fonts/display.woff2', createFileHandler(displayFontPath))
    .get('/assets/fonts/text.woff2', createFileHandler(textFontPath));
}
