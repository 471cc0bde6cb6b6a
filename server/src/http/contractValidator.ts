import { middleware } from 'express-openapi-validator';
import { MAX_UPLOAD_BYTES } from '../media/limits';
import { resolveServerPath } from '../serverPaths';
import type { Dependencies } from '../types/dependencies';
import { authenticateRequest } from './authentication';

/** Authenticates and validates each request against openapi.yaml. */
export function createContractValidator({ config, pool }: Dependencies) {
  return middleware({
    apiSpec: resolveServerPath('openapi.yaml'),
    $refParser: { mode: 'dereference' },
    ajvFormats: { mode: 'full' },
    validateResponses: config.validateResponses,
    validateSecurity: {
      handlers: { sessionToken: (request) => authenticateRequest(pool, request) },
    },
    fileUploader: { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10 } },
  });
}
