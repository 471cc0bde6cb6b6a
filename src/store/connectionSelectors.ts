import { createSelector } from '@reduxjs/toolkit';
import type { NamedAppointment } from '../types/namedAppointment';
import type { RootState } from './rootReducer';
import { selectRecords } from './selectors';

export const selectConnections = (state: RootState) => state.connections;
export const selectPreferences = (state: RootState) => state.connections.preferences;

export const selectNamedAppointments = createSelector(
  [
    (state: RootState) => selectRecords(state, 'appointments'),
    (state: RootState) => selectRecords(state, 'clients'),
  ],
  (appointments, clients): NamedAppointment[] => {
    const namesById = new Map(clients.map(({ id, name }) => [id, name]));
    return appointments.map((appointment) => ({
      ...appointment,
      clientName: namesById.get(appointment.clientId ?? ''),
    }));
  },
);
