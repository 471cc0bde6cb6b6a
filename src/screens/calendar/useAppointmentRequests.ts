import type { AxiosInstance } from 'axios';
import { useState } from 'react';
import { showToast } from '../../components/ToastBanner';
import { useAppDispatch } from '../../hooks/useStore';
import { resendAppointmentEmails, updateAppointment } from '../../services/api/booking';
import { getErrorMessage } from '../../services/api/errors';
import { waitUntilUploaded, writeOnline } from '../../store';
import type { Appointment, AppointmentChanges } from '../../types/api.generated';

/** Requests that change an appointment and report their outcome in a toast. */
export function useAppointmentRequests(appointmentId: string) {
  const dispatch = useAppDispatch();
  const [isPending, setIsPending] = useState(false);

  async function sendRequest(
    request: (api: AxiosInstance) => Promise<Appointment>,
    successMessage: string,
  ): Promise<void> {
    setIsPending(true);
    try {
      await dispatch(writeOnline('appointments', request));
      showToast(successMessage);
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    } finally {
      setIsPending(false);
    }
  }

  function changeAppointment(changes: AppointmentChanges, successMessage: string) {
    return sendRequest(async (api) => {
      await dispatch(waitUntilUploaded('looks', changes.lookId ?? null));
      await dispatch(waitUntilUploaded('maps', changes.mapId ?? null));
      return updateAppointment(api, appointmentId, changes);
    }, successMessage);
  }

  return {
    isPending,
    changeAppointment,
    resendEmails: () =>
      sendRequest((api) => resendAppointmentEmails(api, appointmentId), 'Sending again'),
  };
}
