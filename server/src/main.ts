import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createApp } from './app';
import { loadConfig } from './config';
import { listPendingMigrations } from './database/pendingMigrations';
import { requireReachableDatabase } from './database/reachability';
import { createDependencies } from './dependencies';
import { startServer } from './server';
import { resolveServerPath } from './serverPaths';

const config = loadConfig(process.env);
await requireReachableDatabase(config.databaseUrl);
const dependencies = createDependencies(config, {
  studioScript: await readFile(resolveServerPath('dist/studio.js'), 'utf8'),
});
if ((await listPendingMigrations(dependencies.pool)).length > 0) {
  process.stderr.write(
    'The database at DATABASE_URL has pending migrations. Run npm run migrate.\n',
  );
  process.exit(1);
}
const stopServer = await startServer(dependencies, createApp(dependencies));
dependencies.logger.info({ port: config.port }, 'Listening');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await stopServer();
