import { Router } from 'express';
import type { Dependencies } from '../types/dependencies';

export function createSyncRouter(_dependencies: Dependencies): Router {
  return Router();
}
