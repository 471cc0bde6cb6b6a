import { Router } from 'express';
import type { Dependencies } from '../types/dependencies';

export function createAnalysisRouter(_dependencies: Dependencies): Router {
  return Router();
}
