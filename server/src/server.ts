import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { promisify } from 'node:util';
import { closeDependencies } from './dependencies';
import { startJobRunners } from './jobs/runner';
import type { Dependencies } from './types/dependencies';

/** Serves the app and runs jobs. The returned function finishes current work, then stops. */
export async function startServer(
  dependencies: Dependencies,
  app: RequestListener,
): Promise<() => Promise<void>> {
  const { host, port } = dependencies.config;
  const stopJobRunners = await startJobRunners(dependencies);
  const httpServer = createServer(app).listen(port, host);
  await once(httpServer, 'listening');

  return async () => {
    // close() ends only idle connections, and a proxy can keep one busy indefinitely.
    httpServer.prependListener('request', (_request, response) => {
      response.setHeader('Connection', 'close');
    });
    await promisify(httpServer.close).call(httpServer);
    await stopJobRunners();
    await closeDependencies(dependencies);
  };
}
