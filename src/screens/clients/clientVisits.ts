import { createSelector } from '@reduxjs/toolkit';
import { type RootState, selectUnsortedRecords } from '../../store';
import type { Appointment } from '../../types/api.generated';
import { isActive, sortByStart } from '../../utils/appointments';

const NO_APPOINTMENTS: Appointment[] = [];

const selectAppointmentsByClientId = createSelector(
  (state: RootState) => selectUnsortedRecords(state, 'appointments'),
  (appointments) => {
    const appointmentsByClientId = new Map<string | null, Appointment[]>();
    for (const appointment of sortByStart(appointments)) {
      const earlierAppointments = appointmentsByClientId.get(appointment.clientId) ?? [];
      appointmentsByClientId.set(appointment.clientId, [...earlierAppointments, appointment]);
    }
    return appointmentsByClientId;
  },
);

/** Returns the client's appointments, earliest first. */
export function selectClientAppointments(state: RootState, clientId: string): Appointment[] {
  return selectAppointmentsByClientId(state).get(clientId) ?? NO_APPOINTMENTS;
}

export function isUpcoming(appointment: Appointment): boolean {
  return isActive(appointment) && Date.parse(appointment.end) > Date.now();
}

export function findLastVisit(appointments: Appointment[]): Appointment | undefined {
  return appointments
    .filter(({ status }) => status === 'done' || status === 'confirmed')
    .filter((appointment) => !isUpcoming(appointment))
    .at(-1);
}
