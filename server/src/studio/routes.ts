import { Router } from 'express';
import type { Dependencies } from '../types/dependencies';

export function createStudioRouter(_dependencies: Dependencies): Router {
  return Router();
}
