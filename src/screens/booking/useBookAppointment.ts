import { useSaveAvailability } from '../../hooks/useSaveAvailability';
import { useAppDispatch, useAvailability } from '../../hooks/useStore';
import { createAppointment } from '../../services/api/booking';
import { waitUntilUploaded, writeOnline } from '../../store';
import type { Appointment, AppointmentInput } from '../../types/api.generated';

export function useBookAppointment() {
  const dispatch = useAppDispatch();
  const availability = useAvailability();
  const saveAvailability = useSaveAvailability();

  return async (input: AppointmentInput): Promise<Appointment> => {
    // The mails state the time in the studio's zone, so the server needs the zone first.
    if (!availability) await saveAvailability({});
    await dispatch(waitUntilUploaded('clients', input.clientId));
    await dispatch(waitUntilUploaded('looks', input.lookId ?? null));
    await dispatch(waitUntilUploaded('maps', input.mapId ?? null));
    await dispatch(waitUntilUploaded('consultations', input.consultationId ?? null));
    return dispatch(writeOnline('appointments', (api) => createAppointment(api, input)));
  };
}
