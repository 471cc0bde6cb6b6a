import type { AxiosInstance } from 'axios';
import { showToast } from '../../components/ToastBanner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../hooks/useStore';
import { resendAppointmentEmails, updateAppointment } from '../../services/api/booking';
import { waitUntilUploaded, writeOnline } from '../../store';
import type { Appointment, AppointmentChanges } from '../../types/api.generated';

/** Requests that change an appointment and report their outcome in a toast. */
export function useAppointmentRequests(appointmentId: string) {
  const dispatch = useAppDispatch();
  const { isRunning, runAction } = useAsyncAction();

  function sendRequest(
    request: (api: AxiosInstance) => Promise<Appointment>,
    successMessage: string,
  ) {
    return runAction(async () => {
      await dispatch(writeOnline('appointments', request));
      showToast(successMessage);
    });
  }

  function changeAppointment(changes: AppointmentChanges, successMessage: string) {
    return sendRequest(async (api) => {
      await dispatch(waitUntilUploaded('looks', changes.lookId));
      await dispatch(waitUntilUploaded('maps', changes.mapId));
      return updateAppointment(api, appointmentId, changes);
    }, successMessage);
  }

  return {
    isPending: isRunning,
    changeAppointment,
    resendEmails: () =>
      sendRequest((api) => resendAppointmentEmails(api, appointmentId), 'Sending again'),
  };
}
