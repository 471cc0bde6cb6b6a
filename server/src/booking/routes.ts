import { Router } from 'express';
import type { Dependencies } from '../types/dependencies';
import { createAppointmentRouter } from './appointmentRoutes';
import { createAvailabilityRouter } from './availabilityRoutes';

export function createBookingRouter(dependencies: Dependencies): Router {
  return Router().use(
    createAvailabilityRouter(dependencies),
    createAppointmentRouter(dependencies),
  );
}
