import type { Appointment } from '../../../types/api.generated';
import type { RootStackParamList } from '../../../types/navigation';

/** Returns the Booking route's parameters for the same client, service, look and map. */
export function createRebookingParams(appointment: Appointment): RootStackParamList['Booking'] {
  return {
    clientId: appointment.clientId ?? undefined,
    serviceId: appointment.serviceId ?? undefined,
    lookId: appointment.lookId ?? undefined,
    mapId: appointment.mapId ?? undefined,
  };
}
