import { Router } from 'express';
import { createAssetRouter } from '../pages/assetRoutes';
import type { Dependencies } from '../types/dependencies';
import { createBookingPageRouter } from './pages/bookingPageRoutes';
import { createIllustrationRouter } from './pages/illustrationRoutes';
import { createBookPageRouter } from './pages/studioPageRoutes';

export function createStudioPageRouter(dependencies: Dependencies): Router {
  return Router().use(
    createAssetRouter(dependencies),
    createIllustrationRouter(),
    createBookPageRouter(dependencies),
    createBookingPageRouter(dependencies),
  );
}
