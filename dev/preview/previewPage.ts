import { readFileSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import path from 'node:path';
import { colors, fonts } from '../../src/config/theme';
import { PROJECT_ROOT } from './metroConfig';

const FONT_PATHS = [
  ...Object.values(fonts).map((name) => path.join(PROJECT_ROOT, `src/assets/fonts/${name}.ttf`)),
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
];

function renderFontFace(fontPath: string): string {
  const source = `data:font/ttf;base64,${readFileSync(fontPath, 'base64')}`;
  return `@font-face { font-family: '${path.parse(fontPath).name}'; src: url(${source}); }`;
}

/** The page that loads the web bundle. A wide window shows the app at a phone's width. */
export function sendPreviewPage(response: ServerResponse, apiUrl: string): void {
  response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(`<!doctype html>
<html lang="en-GB">
<title>Lashline</title>
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<link rel="icon" href="data:,">
<style>
  ${FONT_PATHS.map(renderFontFace).join('\n')}
  html, body, #root { height: 100%; margin: 0; overflow: hidden; }
  html { background: ${colors.background}; color-scheme: dark; }
  #root { display: flex; max-width: 430px; margin: auto; }
  input, textarea { outline: none; }
  * { scrollbar-width: none; }
  /* A covered screen keeps its layout, as on a phone. Without one, FlashList mounts every row. */
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
</style>
<div id="root" data-api-url="${apiUrl}"></div>
<script src="/dev/index.bundle?platform=web&dev=true"></script>`);
}
