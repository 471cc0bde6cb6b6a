import type { AxiosInstance } from 'axios';
import type {
  Appointment,
  AppointmentChanges,
  AppointmentInput,
  Availability,
  AvailabilityInput,
  operations,
  Slot,
  SlotList,
} from '../../types/api.generated';

export type SlotQuery = operations['listOwnSlots']['parameters']['query'];

export async function putAvailability(api: AxiosInstance, input: AvailabilityInput) {
  return (await api.put<Availability>('/availability', input)).data;
}

export async function listAvailabilityConflicts(api: AxiosInstance, input: AvailabilityInput) {
  return (await api.post<{ items: Appointment[] }>('/availability/conflicts', input)).data.items;
}

export async function listSlots(api: AxiosInstance, query: SlotQuery): Promise<Slot[]> {
  return (await api.get<SlotList>('/slots', { params: query })).data.slots;
}

export async function createAppointment(api: AxiosInstance, input: AppointmentInput) {
  return (await api.post<Appointment>('/appointments', input)).data;
}

export async function updateAppointment(
  api: AxiosInstance,
  id: string,
  changes: AppointmentChanges,
) {
  return (await api.patch<Appointment>(`/appointments/${id}`, changes)).data;
}

export async function resendAppointmentEmails(api: AxiosInstance, id: string) {
  return (await api.post<Appointment>(`/appointments/${id}/resend-emails`)).data;
}
