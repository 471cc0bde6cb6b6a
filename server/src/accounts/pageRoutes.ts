import { Router } from 'express';
import type { Dependencies } from '../types/dependencies';

export function createAccountPageRouter(_dependencies: Dependencies): Router {
  return Router();
}
