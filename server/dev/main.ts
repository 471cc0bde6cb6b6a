import { once } from 'node:events';
import { parseArgs } from 'node:util';
import cors from 'cors';
import express from 'express';
import { bundleStudioScript } from '../scripts/bundleStudioScript';
import { createApp } from '../src/app';
import { loadConfig } from '../src/config';
import { migrateDatabase } from '../src/database/migrations';
import { createDependencies } from '../src/dependencies';
import { createLogger } from '../src/logger';
import { startServer } from '../src/server';
import { startAppleStandIn } from './apple/appleStandIn';
import { createDatabaseIfMissing, dropDatabase } from './databases';
import { loadDevEnvironment } from './environment';
import { startGoogleStandIn } from './google/googleStandIn';
import { createInboxApp } from './inboxPage';
import { startSmtpCatcher } from './smtpCatcher';

// --temporary starts from an empty database and drops it on exit.
const { temporary } = parseArgs({ options: { temporary: { type: 'boolean' } } }).values;

loadDevEnvironment();
const config = loadConfig(process.env);
if (temporary) await dropDatabase(config.databaseUrl);
await createDatabaseIfMissing(config.databaseUrl);
await migrateDatabase(config.databaseUrl);

const smtpCatcher = await startSmtpCatcher(Number(new URL(config.smtpUrl).port));
const inboxPort = Number(process.env.INBOX_PORT);
createInboxApp(smtpCatcher).listen(inboxPort, '127.0.0.1');
const googleStandIn = await startGoogleStandIn();
const appleStandIn = await startAppleStandIn();

const dependencies = createDependencies(
  {
    ...config,
    google: config.google ?? googleStandIn.config,
    apple: config.apple ?? appleStandIn.config,
    validateResponses: true,
  },
  { logger: createLogger('warn'), studioScript: await bundleStudioScript() },
);
// The browser preview is on another origin; a phone needs no CORS.
const app = express()
  .use(
    cors({ origin: /^http:\/\/(127\.0\.0\.1|localhost):\d+$/, exposedHeaders: '*', maxAge: 600 }),
  )
  // Stands in for Apple's sign-in sheet in the preview.
  .post('/dev/apple/authorize', express.json(), async (request, response) => {
    const claims = { sub: 'preview-apple-user', email: 'preview@privaterelay.example' };
    response.json(await appleStandIn.createCredential(request.body.nonce, claims));
  })
  .use(createApp(dependencies));
const stopServer = await startServer(dependencies, app);
console.log(`API:   ${config.publicUrl}\nInbox: http://127.0.0.1:${inboxPort}`);

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await stopServer();
if (temporary) await dropDatabase(config.databaseUrl);
process.exit(0);
