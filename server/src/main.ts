import { once } from 'node:events';
import { createApp } from './app';
import { loadConfig } from './config';
import { requireReachableDatabase } from './database/reachability';
import { createDependencies } from './dependencies';
import { startServer } from './server';

const config = loadConfig(process.env);
await requireReachableDatabase(config.databaseUrl);
const dependencies = createDependencies(config);
const stopServer = await startServer(dependencies, createApp(dependencies));
dependencies.logger.info({ port: config.port }, 'Listening');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await stopServer();
