import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DevicePreferences } from '../../services/device/preferences';
import type { BusyBlock, CalendarConnections } from '../../types/api.generated';
import { closeSession } from '../actions';

export interface ConnectionsState {
  /** null until loaded from the phone. */
  preferences: DevicePreferences | null;
  /** null until loaded from the server. */
  calendars: CalendarConnections | null;
  busyBlocks: BusyBlock[];
  /** Whether the phone's calendar is connected but its permission has been withdrawn. */
  isDeviceAccessRevoked: boolean;
  /** The message of each step's last failure. */
  loadError: string | null;
  googleError: string | null;
  deviceError: string | null;
}

const initialState: ConnectionsState = {
  preferences: null,
  calendars: null,
  busyBlocks: [],
  isDeviceAccessRevoked: false,
  loadError: null,
  googleError: null,
  deviceError: null,
};

export const connectionsSlice = createSlice({
  name: 'connections',
  initialState,
  reducers: {
    updateConnections(state, { payload }: PayloadAction<Partial<ConnectionsState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(closeSession, () => initialState),
});

export const { updateConnections } = connectionsSlice.actions;
