import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import cors from 'cors';
import express from 'express';
import type { GoogleConfig } from '../../src/config';
import { createAccounts } from './accounts';
import { createEventRouter } from './eventRoutes';
import { createOAuthRouter } from './oauthRoutes';

const CLIENT = { clientId: 'lashline-dev', clientSecret: 'lashline-dev-secret' };

/** Serves Google's OAuth and Calendar endpoints on loopback, from memory. */
export async function startGoogleStandIn() {
  const accounts = createAccounts();
  const server = express()
    .use(cors(), express.json())
    .use(createOAuthRouter(accounts, CLIENT))
    .use('/calendar/v3/calendars/primary/events', createEventRouter(accounts))
    // Tests read and set an account through these two routes.
    .get('/accounts/:name', (request, response) => {
      response.json(accounts.getOrCreate(request.params.name));
    })
    .patch('/accounts/:name', (request, response) => {
      response.json(Object.assign(accounts.getOrCreate(request.params.name), request.body));
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  const { port } = server.address() as AddressInfo;
  const config: GoogleConfig = { ...CLIENT, origin: `http://127.0.0.1:${port}` };
  return { config, close: () => server.close() };
}
