import { Router } from 'express';
import type { Dependencies } from '../types/dependencies';

export function createCalendarRouter(_dependencies: Dependencies): Router {
  return Router();
}
