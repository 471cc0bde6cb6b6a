import path from 'node:path';
import { Piscina } from 'piscina';
import { resolveServerPath } from './serverPaths';

/**
 * Starts a thread pool for a worker module, given by its path in src/ without the extension.
 * From source the threads load TypeScript through tsx; a build has one bundle per worker.
 * Threads beyond idleThreadCount start on demand and end when they have no task.
 */
export function createWorkerPool<Task, Result>(
  modulePath: string,
  threadCount: number,
  idleThreadCount = threadCount,
) {
  const moduleOptions = import.meta.url.endsWith('.ts')
    ? {
        filename: resolveServerPath(`src/${modulePath}.ts`),
        execArgv: ['--import', resolveServerPath('scripts/registerTsx.mjs')],
      }
    : { filename: resolveServerPath(`dist/${path.basename(modulePath)}.js`) };
  return new Piscina<Task, Result>({
    ...moduleOptions,
    minThreads: idleThreadCount,
    maxThreads: threadCount,
    // On Linux, request handling takes priority over the workers.
    niceIncrement: 10,
    // V8 would grow each thread's young generation to 48 MB, and so keep decoded images longer.
    resourceLimits: { maxYoungGenerationSizeMb: 12 },
  });
}
