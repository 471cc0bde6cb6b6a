import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { LostEdit } from '../../types/records';
import { closeSession, openSession } from '../actions';

export const lostEditsAdapter = createEntityAdapter({
  selectId: (lostEdit: LostEdit) => lostEdit.mutationId,
});

export const lostEditsSlice = createSlice({
  name: 'lostEdits',
  initialState: lostEditsAdapter.getInitialState(),
  reducers: { addLostEdit: lostEditsAdapter.setOne, dismissLostEdit: lostEditsAdapter.removeOne },
  extraReducers: (builder) =>
    builder
      .addCase(openSession, (state, { payload }) =>
        lostEditsAdapter.setAll(state, payload.userData.lostEdits),
      )
      .addCase(closeSession, (state) => lostEditsAdapter.removeAll(state)),
});

export const { addLostEdit, dismissLostEdit } = lostEditsSlice.actions;
