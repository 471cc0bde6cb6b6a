import { middleware } from 'express-openapi-validator';
import { MAX_UPLOAD_BYTES } from '../media/limits';
import { resolveServerPath } from '../serverPaths';
import type { Dependencies } from '../types/dependencies';
import { checkAuthenticated } from './authentication';

/** Checks each request against openapi.yaml, including its need for a session. */
export function createContractValidator({ config }: Dependencies) {
  return middleware({
    apiSpec: resolveServerPath('openapi.yaml'),
    $refParser: { mode: 'dereference' },
    ajvFormats: { mode: 'full' },
    validateResponses: config.validateResponses,
    validateSecurity: {
      handlers: { sessionToken: checkAuthenticated },
    },
    fileUploader: { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10 } },
  });
}
