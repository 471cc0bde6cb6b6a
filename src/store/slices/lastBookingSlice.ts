import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Appointment } from '../../types/api.generated';
import { closeSession } from '../actions';

type LastBooking = Pick<Appointment, 'start'> | null;

/** The appointment last booked or moved on this phone, until the Calendar shows its week. */
export const lastBookingSlice = createSlice({
  name: 'lastBooking',
  initialState: null as LastBooking,
  reducers: {
    setLastBooking: (_state, { payload }: PayloadAction<LastBooking>) => payload,
  },
  extraReducers: (builder) => builder.addCase(closeSession, () => null),
});

export const { setLastBooking } = lastBookingSlice.actions;
