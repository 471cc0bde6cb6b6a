import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { runBuild, runServer } from 'metro';
import { loadPreviewMetroConfig } from './metroConfig';
import { sendPreviewPage } from './previewPage';

const HOST = '127.0.0.1';

/**
 * Serves the preview from Metro, which rebuilds on each page load. It avoids `react-native start`,
 * which also serves the project's other files regardless of resolver.blockList.
 */
export async function startDevelopmentPreview(
  port: number,
  apiUrl: string,
  { watch = true } = {},
): Promise<Server> {
  function servePage(request: IncomingMessage, response: ServerResponse, next: () => void) {
    if (request.url === '/') sendPreviewPage(response, apiUrl);
    else next();
  }
  const { httpServer } = await runServer(await loadPreviewMetroConfig(port), {
    host: HOST,
    watch,
    unstable_extraMiddleware: [servePage],
  });
  return httpServer;
}

/** Builds a release bundle once and serves it from memory, so that each page loads quickly. */
export async function startReleasePreview(port: number, apiUrl: string): Promise<Server> {
  const silentConfig = { ...(await loadPreviewMetroConfig(port)), reporter: { update() {} } };
  const { code } = await runBuild(silentConfig, {
    entry: 'dev/index.tsx',
    platform: 'web',
    dev: false,
    minify: false,
  });
  const bundle = Buffer.from(code);
  const server = createServer((request, response) => {
    if (request.url === '/') sendPreviewPage(response, apiUrl);
    else response.writeHead(200, { 'Content-Type': 'text/javascript; charset=utf-8' }).end(bundle);
  });
  await once(server.listen(port, HOST), 'listening');
  return server;
}
