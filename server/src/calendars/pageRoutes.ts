import { Router } from 'express';
import type { Dependencies } from '../types/dependencies';

export function createCalendarPageRouter(_dependencies: Dependencies): Router {
  return Router();
}
