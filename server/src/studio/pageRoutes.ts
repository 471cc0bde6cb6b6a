import { Router } from 'express';
import type { Dependencies } from '../types/dependencies';

export function createStudioPageRouter(_dependencies: Dependencies): Router {
  return Router();
}
