import { useAvailabilityInput } from '../../hooks/useSaveAvailability';
import { useAppDispatch, useAvailability } from '../../hooks/useStore';
import { createAppointment, putAvailability } from '../../services/api/booking';
import { waitUntilUploaded, writeOnline } from '../../store';
import type { Appointment, AppointmentInput } from '../../types/api.generated';

/** Loses to any hours that the server has and this phone has not pulled yet. */
const OLDEST_UPDATED_AT = new Date(0).toISOString();

export function useBookAppointment() {
  const dispatch = useAppDispatch();
  const availability = useAvailability();
  const availabilityInput = useAvailabilityInput();

  return async (input: AppointmentInput): Promise<Appointment> => {
    // The mails state the time in the studio's zone, so the server needs the zone first.
    if (!availability) {
      const defaults = { ...availabilityInput, updatedAt: OLDEST_UPDATED_AT };
      await dispatch(writeOnline('availability', (api) => putAvailability(api, defaults)));
    }
    await dispatch(waitUntilUploaded('clients', input.clientId));
    await dispatch(waitUntilUploaded('looks', input.lookId));
    await dispatch(waitUntilUploaded('maps', input.mapId));
    await dispatch(waitUntilUploaded('consultations', input.consultationId));
    return dispatch(writeOnline('appointments', (api) => createAppointment(api, input)));
  };
}
