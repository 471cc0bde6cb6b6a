import { Router } from 'express';
import type { Dependencies } from '../types/dependencies';

export function createBookingRouter(_dependencies: Dependencies): Router {
  return Router();
}
