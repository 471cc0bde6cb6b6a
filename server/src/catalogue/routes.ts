import { Router } from 'express';
import type { Dependencies } from '../types/dependencies';

export function createCatalogueRouter(_dependencies: Dependencies): Router {
  return Router();
}
