import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CachedStyleFits } from '../../types/records';
import { applyServerChanges, closeSession, openSession } from '../actions';

/** An entry is about 16 kB, and all are read before the first screen. */
const MAX_ENTRY_COUNT = 20;

const styleFitsAdapter = createEntityAdapter<CachedStyleFits>({
  sortComparer: (first, second) => second.loadedAt - first.loadedAt,
});
const initialState = styleFitsAdapter.getInitialState();

/** Every style's fit for the analyses that were loaded last. It is persisted and never sent. */
export const styleFitsSlice = createSlice({
  name: 'styleFits',
  initialState,
  reducers: {
    setStyleFits(state, { payload }: PayloadAction<CachedStyleFits>) {
      styleFitsAdapter.setOne(state, payload);
      styleFitsAdapter.removeMany(state, state.ids.slice(MAX_ENTRY_COUNT));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(applyServerChanges, (state, { payload: { deletions = [] } }) =>
        styleFitsAdapter.removeMany(
          state,
          deletions.map(({ id }) => id),
        ),
      )
      .addCase(openSession, (state, { payload }) =>
        styleFitsAdapter.setAll(state, payload.userData.styleFits),
      )
      .addCase(closeSession, () => initialState),
});

export const { setStyleFits } = styleFitsSlice.actions;
