import compression from 'compression';
import express, { type Express } from 'express';
import { createAccountPageRouter } from './accounts/pageRoutes';
import { createAccountRouter } from './accounts/routes';
import { createAnalysisRouter } from './analysis/routes';
import { createBookingRouter } from './booking/routes';
import { createCalendarPageRouter } from './calendars/pageRoutes';
import { createCalendarRouter } from './calendars/routes';
import { createCatalogueRouter } from './catalogue/routes';
import { createSessionLoader } from './http/authentication';
import { createContractValidator } from './http/contractValidator';
import { createErrorHandler } from './http/errorHandler';
import { createHealthRouter } from './http/healthRoutes';
import { createSecurityHeaders } from './http/securityHeaders';
import { rejectUnstorableText } from './http/storableText';
import { createRequestLogger } from './logger';
import { createMediaRouter } from './media/routes';
import { createStudioPageRouter } from './studio/pageRoutes';
import { createStudioRouter } from './studio/routes';
import { createSyncRouter } from './sync/routes';
import type { Dependencies } from './types/dependencies';

/** HTML pages and their assets, which openapi.yaml does not describe. */
const PAGE_ROUTERS = [createStudioPageRouter, createAccountPageRouter, createCalendarPageRouter];

const API_ROUTERS = [
  createHealthRouter,
  createAccountRouter,
  createMediaRouter,
  createSyncRouter,
  createCatalogueRouter,
  createAnalysisRouter,
  createBookingRouter,
  createCalendarRouter,
  createStudioRouter,
];

export function createApp(dependencies: Dependencies): Express {
  const { config, logger, pool } = dependencies;
  return express()
    .set('trust proxy', config.trustedProxyCount)
    .use(createRequestLogger(logger))
    .use(createSecurityHeaders(config))
    .use(compression())
    .use(express.json({ limit: '500kb' }))
    .use(rejectUnstorableText)
    .use(PAGE_ROUTERS.map((createRouter) => createRouter(dependencies)))
    .use(createSessionLoader(pool))
    .use(createContractValidator(dependencies))
    .use(API_ROUTERS.map((createRouter) => createRouter(dependencies)))
    .use(createErrorHandler(logger));
}
