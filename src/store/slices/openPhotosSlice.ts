import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { OpenPhoto } from '../../types/records';
import { closeSession, openSession } from '../actions';

const openPhotosAdapter = createEntityAdapter<OpenPhoto>();
const initialState = openPhotosAdapter.getInitialState();

/** The photos that screens have open. It is persisted, so it outlives a killed app. */
export const openPhotosSlice = createSlice({
  name: 'openPhotos',
  initialState,
  reducers: {
    addOpenPhoto: openPhotosAdapter.addOne,
    removeOpenPhoto: openPhotosAdapter.removeOne,
  },
  extraReducers: (builder) =>
    builder
      .addCase(openSession, (state, { payload }) =>
        openPhotosAdapter.setAll(state, payload.userData.openPhotos),
      )
      .addCase(closeSession, () => initialState),
});

export const { addOpenPhoto, removeOpenPhoto } = openPhotosSlice.actions;
